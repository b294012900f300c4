import {resolveTime} from './resolveTime.js';

const MINUTES_PER_DAY = 24 * 60;
// An open end such as `18:00+` leaves the state unknown until 06:00 the next day.
const OPEN_END_LIMIT_MINUTE = MINUTES_PER_DAY + 6 * 60;

const STATE_CODES = {closed: 0, open: 1, uncertain: 2};

/** The `{start, end, state}` ranges that `rule` sets; a range belongs to the day on which it starts. */
export function listRuleRanges({timeSpans, state}, monthDay) {
  if (timeSpans.length === 0) {
    const dayCount = state === 'closed' ? 2 : 1;
    return [{start: 0, end: dayCount * MINUTES_PER_DAY, state}];
  }
  return timeSpans.flatMap(span => {
    const start = resolveTime(span.start, monthDay);
    let end = span.end ? resolveTime(span.end, monthDay) : start;
    if (span.end && end <= start) {
      end += MINUTES_PER_DAY;
    }
    const openEnd = {
      start: end,
      end: OPEN_END_LIMIT_MINUTE,
      state: state === 'closed' ? state : 'uncertain',
    };
    return [{start, end, state}, ...(span.isOpenEnded ? [openEnd] : [])];
  });
}

function replaceState(minuteStates, {start, end}, oldState, newState) {
  for (let minute = start; minute < end; minute++) {
    if (minuteStates[minute] === STATE_CODES[oldState]) {
      minuteStates[minute] = STATE_CODES[newState];
    }
  }
}

function isFullDayClosure(rule) {
  return rule.state === 'closed' && rule.timeSpans.length === 0;
}

/** `Nov-Mar off; Mo-Fr 08:00-16:00` stays closed in winter: a less specific rule does not reopen a day. */
function isSuppressed(rule, earlierRules) {
  return earlierRules.some(
    earlierRule =>
      isFullDayClosure(earlierRule) &&
      earlierRule.specificity > rule.specificity,
  );
}

function applyRule(minuteStates, rule, previousRule) {
  if (rule.isFallback) {
    for (const range of rule.ranges) {
      replaceState(minuteStates, range, 'closed', range.state);
    }
    return;
  }
  if (rule.state !== 'closed' && !rule.isAdditional) {
    if (rule.selector === previousRule?.selector) {
      // `Mo 08:00-12:00; Mo 14:00-18:00` formally replaces the morning, but more often means both.
      const allMinutes = {start: 0, end: minuteStates.length};
      replaceState(minuteStates, allMinutes, 'open', 'uncertain');
    } else if (rule.selector) {
      minuteStates.fill(STATE_CODES.closed);
    }
  }
  for (const {start, end, state} of rule.ranges) {
    minuteStates.fill(STATE_CODES[state], start, end);
  }
}

function listIntervals(minuteStates, state) {
  const intervals = [];
  let start = minuteStates.indexOf(STATE_CODES[state]);
  while (start !== -1) {
    let end = start;
    while (minuteStates[end] === STATE_CODES[state]) {
      end += 1;
    }
    intervals.push([start, end]);
    start = minuteStates.indexOf(STATE_CODES[state], end);
  }
  return intervals;
}

/**
 * Applies the `rules` that match one day, each with its `ranges`, over
 * `defaultState`. `open` is null when the whole day is unknown; `uncertain` has
 * the unknown parts of a day that is otherwise known.
 */
export function resolveDay(rules, defaultState) {
  const minuteStates = new Uint8Array(2 * MINUTES_PER_DAY);
  minuteStates.fill(STATE_CODES[defaultState], 0, MINUTES_PER_DAY);
  rules.forEach((rule, index) => {
    if (!isSuppressed(rule, rules.slice(0, index))) {
      applyRule(minuteStates, rule, rules[index - 1]);
    }
  });

  const uncertain = listIntervals(minuteStates, 'uncertain');
  const isUnknown =
    uncertain[0]?.[0] === 0 && uncertain[0][1] >= MINUTES_PER_DAY;
  return isUnknown
    ? {open: null, uncertain: []}
    : {open: listIntervals(minuteStates, 'open'), uncertain};
}
