import {isDeepStrictEqual} from 'node:util';
import {
  getWeekdayMasks,
  isWeekdayInMask,
  MONTH_DAYS,
  WEEKDAY_INDEXES,
} from './calendar.js';
import {parseRules, SPECIFICITY} from './parseRules.js';
import {listRuleRanges, resolveDay} from './resolveDay.js';

/** Groups consecutive `{start, end, value}` periods that have an equal `value`. */
function mergePeriods(periods) {
  const mergedPeriods = [];
  for (const period of periods) {
    const previousPeriod = mergedPeriods.at(-1);
    if (isDeepStrictEqual(previousPeriod?.value, period.value)) {
      previousPeriod.end = period.end;
    } else {
      mergedPeriods.push({...period});
    }
  }
  return mergedPeriods;
}

function bindRulesToDay(rules, dayIndex) {
  return rules.map(rule => ({
    ...rule,
    dateMask: getWeekdayMasks(rule.dateSelector)[dayIndex],
    holidayMask: getWeekdayMasks(rule.holidaySelector)[dayIndex],
    ranges: listRuleRanges(rule, MONTH_DAYS[dayIndex]),
  }));
}

function isSeasonal({specificity, selector, timeSpans}) {
  return (
    specificity === SPECIFICITY.monthsOrHolidays ||
    selector.includes('[') ||
    timeSpans.some(span => /[a-z]/.test(span.start + (span.end ?? '')))
  );
}

/** Divides the year into periods whose `value` is the rules as they apply throughout it. */
function listRulePeriods(rules) {
  if (!rules.some(isSeasonal)) {
    return [{start: '01-01', end: '12-31', value: bindRulesToDay(rules, 0)}];
  }
  return mergePeriods(
    MONTH_DAYS.map((monthDay, dayIndex) => ({
      start: monthDay,
      end: monthDay,
      value: bindRulesToDay(rules, dayIndex),
    })),
  );
}

function resolveWeek(rules, {isHoliday, defaultState}) {
  return WEEKDAY_INDEXES.map(weekdayIndex => {
    const matchingRules = rules.filter(
      ({dateMask, holidayMask}) =>
        isWeekdayInMask(dateMask, weekdayIndex) ||
        (isHoliday && isWeekdayInMask(holidayMask, weekdayIndex)),
    );
    return resolveDay(matchingRules, defaultState);
  });
}

/** A schedule has one holiday value, so holiday hours that depend on the weekday are unknown. */
function buildWeek(days, holidayDays) {
  if (isDeepStrictEqual(days, holidayDays)) {
    return {days};
  }
  const [holiday] = holidayDays;
  const isUniform = holidayDays.every(day => isDeepStrictEqual(day, holiday));
  return {days, holiday: isUniform ? holiday : null};
}

/** `kind` is `open` or `uncertain`. Seasons in which every day equals `emptyDay` are left out. */
function buildSeasons(periods, kind, emptyDay) {
  const selectKind = week => week.map(day => day[kind]);
  const isEmpty = ({days, holiday = emptyDay}) =>
    [...days, holiday].every(day => isDeepStrictEqual(day, emptyDay));
  return mergePeriods(
    periods.map(({start, end, week, holidayWeek}) => ({
      start,
      end,
      value: buildWeek(selectKind(week), selectKind(holidayWeek)),
    })),
  )
    .filter(({value}) => !isEmpty(value))
    .map(({start, end, value}) => ({start, end, ...value}));
}

/**
 * Compiles an OSM `opening_hours` value into an `OpeningSchedule`. Returns null
 * when the text is absent, does not compile or leaves every hour unknown. The
 * result depends on neither the current date nor the process's time zone.
 */
export function compileOpeningHours(hoursText) {
  const rules = hoursText ? parseRules(hoursText) : null;
  if (!rules) {
    return null;
  }
  // Text that only lists exceptions, such as `Nov-Mar off`, says nothing of the other days.
  const hasRegularHours = rules.some(
    rule => rule.state !== 'closed' && rule.dateSelector !== null,
  );
  const defaultState = hasRegularHours ? 'closed' : 'uncertain';
  const periods = listRulePeriods(rules).map(({start, end, value}) => ({
    start,
    end,
    week: resolveWeek(value, {isHoliday: false, defaultState}),
    holidayWeek: resolveWeek(value, {isHoliday: true, defaultState}),
  }));

  const seasons = buildSeasons(periods, 'open', null);
  if (seasons.length === 0) {
    return null;
  }
  const uncertainSeasons = buildSeasons(periods, 'uncertain', []);
  return uncertainSeasons.length > 0 ? {seasons, uncertainSeasons} : {seasons};
}
