import {z} from 'zod';
import {createParsedCell, rejectCell} from './cells.js';

const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
// Montenegrin puts a dot after the year too. Dotted dates are day first in every locale.
const DOTTED_PATTERN = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)\.?$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/](\d\d?)[-/](\d{4})$/;
const MONTH_NAME_PATTERN = /^(\d\d?)[- ]([a-z]{3,})[- ](\d{4})$/i;
// prettier-ignore
const MONTH_NAMES = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];
const TIME_SUFFIX_PATTERN =
  /[T ]((?:[01]?\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d{1,6})?)?) ?(Z|[+-](?:0\d|1[0-4]):?[0-5]\d)?$/;
const MIDNIGHT_PATTERN = /^[0:.]+$/;
const EXPECTED_DATE = 'expected a date such as 2027-07-14 or 14.07.2027';

const isoDateSchema = z.iso.date().startsWith('20');

function formatDate(year, month, day) {
  return [
    year.padStart(4, '20'),
    month.padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
}

/** Returns every `YYYY-MM-DD` date that `text` can mean. */
function listDateReadings(text) {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) {
    return [formatDate(yearFirst[1], yearFirst[2], yearFirst[3])];
  }
  const dotted = DOTTED_PATTERN.exec(text);
  if (dotted) {
    return [formatDate(dotted[3], dotted[2], dotted[1])];
  }
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return [formatDate(year, second, first), formatDate(year, first, second)];
  }
  const named = MONTH_NAME_PATTERN.exec(text);
  if (named) {
    const [, day, monthName, year] = named;
    const monthIndex = MONTH_NAMES.findIndex(name =>
      name.startsWith(monthName.toLowerCase()),
    );
    return [formatDate(year, String(monthIndex + 1), day)];
  }
  return [];
}

function parseDate(text, context) {
  const dates = [...new Set(listDateReadings(text))].filter(
    date => isoDateSchema.safeParse(date).success,
  );
  if (dates.length > 1) {
    return rejectCell(context, `ambiguous; write ${dates.join(' or ')}`);
  }
  return dates[0] ?? rejectCell(context, EXPECTED_DATE);
}

function splitTime(text) {
  const [suffix = '', time, offset] = TIME_SUFFIX_PATTERN.exec(text) ?? [];
  return {dateText: text.slice(0, text.length - suffix.length), time, offset};
}

/** Yields `YYYY-MM-DD`. Spreadsheets may append midnight to a date. */
export const dateCell = createParsedCell((text, context) => {
  const {dateText, time} = splitTime(text);
  return time && !MIDNIGHT_PATTERN.test(time)
    ? rejectCell(context, `${EXPECTED_DATE}, with no time`)
    : parseDate(dateText, context);
});

/** Yields a PostgreSQL timestamp that starts with `YYYY-MM-DD`. The default is noon in Montenegro. */
export const timestampCell = createParsedCell((text, context) => {
  const {dateText, time = '12:00', offset} = splitTime(text);
  const date = parseDate(dateText, context);
  return `${date} ${time} ${offset ?? 'Europe/Podgorica'}`;
});
