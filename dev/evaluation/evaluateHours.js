// Runs the server's compiler and the app's lookup on an array of {hours, instant} and prints each state.
require('../registerBabel');
const {
  getOpeningStatus,
} = require('../../src/services/openingHours/getOpeningStatus');
const {addDays, getLocalTime} = require('../../src/services/time/localTime');
const {readJsonArgument, runScript} = require('./commandLine');

/** The editorial state holidays in and next to `years`, since a lookup reads the neighbouring days. */
async function listHolidayDates(years) {
  const {readContent} =
    await import('../../server/src/importers/content/readContent.js');
  const {expandRecurrence} =
    await import('../../server/src/events/expandRecurrence.js');
  const holidays = readContent().events.filter(
    event => event.kind === 'state_holiday',
  );
  const expandedYears = new Set(
    years.flatMap(year => [year - 1, year, year + 1]),
  );

  const dates = new Set();
  for (const year of expandedYears) {
    const occurrences = holidays.flatMap(holiday =>
      expandRecurrence(holiday.recurrence, year),
    );
    for (const {startDate, endDate} of occurrences) {
      for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
        dates.add(date);
      }
    }
  }
  return dates;
}

/** ISO 8601 text or a timestamp in ms. Text without a zone is UTC, not the process's zone. */
function parseInstant(instant, caseIndex) {
  const isZoneless =
    typeof instant === 'string' && /[T ]\d\d:[\d:.]+$/.test(instant);
  const timestamp = new Date(
    isZoneless ? `${instant}Z` : (instant ?? NaN),
  ).getTime();
  if (Number.isNaN(timestamp)) {
    throw new Error(
      `Invalid instant ${JSON.stringify(instant)} at index ${caseIndex}`,
    );
  }
  return timestamp;
}

runScript(async ([casesPath]) => {
  if (!casesPath) {
    throw new Error('Usage: npm run --silent eval:hours -- CASES_JSON');
  }
  const cases = readJsonArgument(casesPath);
  if (!Array.isArray(cases)) {
    throw new Error(`${casesPath} must be an array of {hours, instant}`);
  }
  const localTimes = cases.map((entry, index) =>
    getLocalTime(parseInstant(entry?.instant, index)),
  );
  const holidayDates = await listHolidayDates(
    localTimes.map(({date}) => Number(date.slice(0, 4))),
  );

  const {compileOpeningHours} =
    await import('../../server/src/openingHours/compileOpeningHours.js');
  const schedulesByHours = new Map(
    [...new Set(cases.map(entry => entry.hours))].map(hours => [
      hours,
      typeof hours === 'string' ? compileOpeningHours(hours) : null,
    ]),
  );
  const states = cases.map(
    ({hours}, index) =>
      getOpeningStatus(
        schedulesByHours.get(hours),
        localTimes[index],
        holidayDates,
      ).state,
  );
  console.log(JSON.stringify(states));
});
