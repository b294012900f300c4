import OpeningHours from 'opening_hours';

// The library has no holidays for Montenegro and rejects `PH` there. Any country
// that has some passes the syntax check; its holidays are never evaluated.
const SYNTAX_CHECK_LOCATION = {
  lat: '0',
  lon: '0',
  address: {country_code: 'at'},
};
const MAX_TEXT_LENGTH = 1000;

/** What a rule's selector names, from the least to the most specific. */
export const SPECIFICITY = {everyDay: 0, weekdays: 1, monthsOrHolidays: 2};

const WEEKDAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su)';
const WEEKDAY_RANGE = `${WEEKDAY}(?:-${WEEKDAY}|\\[[^\\]]+\\])?`;
const SUN_EVENT = '(?:dawn|sunrise|sunset|dusk)';
const TIME = `(?:\\d\\d:\\d\\d|${SUN_EVENT}|\\(${SUN_EVENT}[+-]\\d\\d:\\d\\d\\))`;
const TIME_SPAN = `(${TIME})(?:-(${TIME}))?(\\+)?`;

const TIME_SPAN_PATTERN = new RegExp(`^${TIME_SPAN}$`);
const RULE_PATTERN = new RegExp(
  '^(?<fallback>\\|\\| )?(?<selector>.*?):? ?' +
    `(?<times>24/7|${TIME_SPAN}(?:,${TIME_SPAN})*)? ?` +
    '(?<modifier>open|off|closed|unknown)? ?(?<comment>"comment")?(?<separator>[;,])?$',
);
const HOLIDAY_LIST_PATTERN = new RegExp(
  `(?:${WEEKDAY_RANGE},)*PH(?:,${WEEKDAY_RANGE})*`,
);
const MISSING_SEPARATOR_PATTERN = new RegExp(
  `(?<=^${WEEKDAY}.* (?:\\S*\\d\\d:\\d\\d|off|closed)) (?=${WEEKDAY}|PH)`,
  'gm',
);
// Years, week numbers, Easter, school holidays and holiday offsets select other
// dates each year, which a schedule cannot express. The rest is misplaced syntax.
const UNSUPPORTED_SELECTOR_PATTERN =
  /\d{4}|week|easter|SH|PH [+-]|\d:\d|24\/7|"|open|off|closed|unknown|sun|dawn|dusk/;
// `9:00-5:00` more likely ends at 17:00 than at dawn.
const TWELVE_HOUR_SPAN_PATTERN =
  /(?<![\d:.])(?:0?[6-9]|1[0-2])(?:[:.]\d\d)? ?- ?[4-9](?:[:.]\d\d)?(?![\d:.]| ?[ap]\.?m)/i;

/** The library's canonical spelling of `text`, one rule per line; null when it rejects the text. */
function prettifyHours(text) {
  try {
    return new OpeningHours(text, SYNTAX_CHECK_LOCATION).prettifyValue({
      conf: {rule_sep_string: '\n'},
    });
  } catch {
    return null;
  }
}

function listRuleLines(hoursText) {
  // Leading separators make the library's check for blank text backtrack exponentially.
  const text = hoursText
    .replace(/"[^"]*"/g, '"comment"')
    .replace(/^[\s;]+/, '');
  return prettifyHours(text)
    ?.replace(MISSING_SEPARATOR_PATTERN, ';\n')
    .split('\n')
    .filter(Boolean);
}

function isValidSelector(selector) {
  return (
    !selector ||
    (!selector.includes('PH') && prettifyHours(`${selector} open`) !== null)
  );
}

function parseTimeSpans(times) {
  if (times === '24/7') {
    return [{start: '00:00', end: '24:00', isOpenEnded: false}];
  }
  return (times?.split(',') ?? []).map(span => {
    const [, start, end = null, plusSign] = span.match(TIME_SPAN_PATTERN);
    return {start, end, isOpenEnded: Boolean(plusSign)};
  });
}

/**
 * Splits `Jun-Aug Su,PH` into what selects any day (`Jun-Aug Su`) and what
 * selects a holiday (`Jun-Aug`). An empty selector selects all, and null none.
 */
function splitHolidaySelector(selector) {
  const [holidayList] = selector.match(HOLIDAY_LIST_PATTERN) ?? [];
  if (!holidayList) {
    return {dateSelector: selector, holidaySelector: null};
  }
  const weekdayList = holidayList.replace(/^PH,?|,PH/, '');
  const replaceList = text => selector.replace(holidayList, text).trim();
  return {
    dateSelector: weekdayList ? replaceList(weekdayList) : null,
    holidaySelector: replaceList(''),
  };
}

function getRuleState({modifier, comment, fallback, times}) {
  if (modifier === 'off' || modifier === 'closed') {
    return 'closed';
  }
  const isQualified = comment && (modifier !== 'open' || fallback);
  // A rule without times, such as `May-Sep`, gives the days and not the hours.
  return !times || isQualified || modifier === 'unknown' ? 'uncertain' : 'open';
}

function getSpecificity(selector) {
  if (/[A-Z][a-z]{2}|PH/.test(selector)) {
    return SPECIFICITY.monthsOrHolidays;
  }
  return selector ? SPECIFICITY.weekdays : SPECIFICITY.everyDay;
}

function parseRule(line, previousLine) {
  const {groups} = line.match(RULE_PATTERN);
  const {selector} = groups;
  const selectors = splitHolidaySelector(selector);
  const timeSpans = parseTimeSpans(groups.times);
  // `07:00-07:00` alone is 24 hours; beside another span it is a typing error.
  const hasMistypedSpan =
    timeSpans.length > 1 && timeSpans.some(span => span.start === span.end);
  if (
    hasMistypedSpan ||
    UNSUPPORTED_SELECTOR_PATTERN.test(selector) ||
    !Object.values(selectors).every(isValidSelector)
  ) {
    return null;
  }
  return {
    selector,
    ...selectors,
    specificity: getSpecificity(selector),
    timeSpans,
    state: getRuleState(groups),
    isAdditional: previousLine.endsWith(','),
    isFallback: Boolean(groups.fallback),
  };
}

/** Parses an OSM `opening_hours` value; null when it is invalid, ambiguous or differs by year. */
export function parseRules(hoursText) {
  if (
    hoursText.length > MAX_TEXT_LENGTH ||
    TWELVE_HOUR_SPAN_PATTERN.test(hoursText)
  ) {
    return null;
  }
  const lines = listRuleLines(hoursText);
  const rules = lines?.map((line, index) =>
    parseRule(line.trim(), lines[index - 1] ?? ''),
  );
  return rules?.every(Boolean) ? rules : null;
}
