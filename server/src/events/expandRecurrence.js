import {gregorianEaster, orthodoxEaster} from 'date-easter';
import {addDays, getDateParts, listDates} from '../time.js';
import {WEEKDAYS} from './recurrenceSchema.js';

const SUNDAY_INDEX = WEEKDAYS.indexOf('sunday');

function createDayFormat(locale, options) {
  return new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'long',
    ...options,
  });
}

const russianDayFormat = createDayFormat('ru');
const englishDayFormat = createDayFormat('en-GB');
const hebrewDayFormat = createDayFormat('en', {calendar: 'hebrew'});
const islamicDayFormat = createDayFormat('en', {
  calendar: 'islamic-umalqura',
  month: 'numeric',
});

function getWeekdayIndex(date) {
  return new Date(date).getUTCDay();
}

function createOccurrence(startDate, dayCount, approximateDate = null) {
  return {
    startDate,
    endDate: addDays(startDate, dayCount - 1),
    approximateDate,
  };
}

/** Returns the dates of `year` that are `month` and `day` in the calendar of `dayFormat`. */
function findCalendarDates(dayFormat, {month, day}, year) {
  return listDates(`${year}-01-01`, 366).filter(date => {
    const parts = getDateParts(dayFormat, new Date(date));
    return (
      date.startsWith(`${year}-`) &&
      parts.month === String(month) &&
      parts.day === String(day)
    );
  });
}

function expandFixedRule({start, dayCount, hasSundaySubstitute}, year) {
  const startDate = `${year}-${start}`;
  const hasExtraDay =
    hasSundaySubstitute &&
    listDates(startDate, dayCount).map(getWeekdayIndex).includes(SUNDAY_INDEX);
  return [createOccurrence(startDate, dayCount + (hasExtraDay ? 1 : 0))];
}

function expandWeekdayRule({month, weekday, ordinal, dayCount}, year) {
  const firstDate = `${year}-${String(month).padStart(2, '0')}-01`;
  const matchingDates = listDates(firstDate, 28).filter(
    date => WEEKDAYS[getWeekdayIndex(date)] === weekday,
  );
  return [createOccurrence(matchingDates[ordinal - 1], dayCount)];
}

function expandEasterRule({church, offsetDays, dayCount}, year) {
  const getEaster = church === 'orthodox' ? orthodoxEaster : gregorianEaster;
  const startDate = addDays(getEaster(year).toString(), offsetDays);
  return [createOccurrence(startDate, dayCount)];
}

// The Islamic Community announces the day, which can differ from the computed one.
function expandIslamicRule(rule, year) {
  return findCalendarDates(islamicDayFormat, rule, year).map(date =>
    createOccurrence(date, rule.dayCount, {
      ru: `ожидается около ${russianDayFormat.format(new Date(date))}`,
      en: `expected around ${englishDayFormat.format(new Date(date))}`,
    }),
  );
}

function expandHebrewRule(rule, year) {
  return findCalendarDates(hebrewDayFormat, rule, year).map(date =>
    createOccurrence(date, rule.dayCount),
  );
}

function expandCustomaryRule({start, end, label}, year) {
  const endYear = end < start ? year + 1 : year;
  return [
    {
      startDate: `${year}-${start}`,
      endDate: `${endYear}-${end}`,
      approximateDate: label,
    },
  ];
}

const EXPANDERS_BY_TYPE = {
  fixed: expandFixedRule,
  weekday: expandWeekdayRule,
  easter: expandEasterRule,
  islamic: expandIslamicRule,
  hebrew: expandHebrewRule,
  customary: expandCustomaryRule,
};

/**
 * Returns the occurrences of `rule` that start in `year`. An Islamic date can have two.
 *
 * @returns {{startDate: string, endDate: string, approximateDate: {ru: string, en: string}|null}[]}
 */
export function expandRecurrence(rule, year) {
  return EXPANDERS_BY_TYPE[rule.type](rule, year);
}
