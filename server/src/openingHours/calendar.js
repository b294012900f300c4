import OpeningHours from 'opening_hours';

export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

const LEAP_YEAR = 2028;
// The calendar repeats after 28 years, in which every date falls on every weekday.
const CYCLE_YEAR_COUNT = 28;
const ALL_WEEKDAYS_MASK = 0b1111111;

/** The 366 days of a leap year as `MM-DD`. */
export const MONTH_DAYS = Array.from({length: 366}, (_, index) =>
  new Date(Date.UTC(LEAP_YEAR, 0, index + 1)).toISOString().slice(5, 10),
);

/**
 * Seven dates, Monday first, on which `monthDay` falls on each weekday. They are
 * noons in the process's time zone, which is the zone the library reads them in.
 */
function listSampleDates(monthDay) {
  const [month, day] = monthDay.split('-').map(Number);
  const dates = [];
  for (let year = LEAP_YEAR; year < LEAP_YEAR + CYCLE_YEAR_COUNT; year++) {
    const date = new Date(year, month - 1, day, 12);
    if (date.getDate() === day) {
      dates[(date.getDay() + 6) % 7] ??= date;
    }
  }
  return dates;
}

let sampleDatesByDay;
const masksBySelector = new Map([
  [null, MONTH_DAYS.map(() => 0)],
  ['', MONTH_DAYS.map(() => ALL_WEEKDAYS_MASK)],
]);

function evaluateSelector(selector) {
  sampleDatesByDay ??= MONTH_DAYS.map(listSampleDates);
  const hours = new OpeningHours(`${selector} open`);
  const getMask = dates =>
    dates.reduce(
      (mask, date, index) => (hours.getState(date) ? mask + 2 ** index : mask),
      0,
    );
  return hours.isWeekStable()
    ? Array(MONTH_DAYS.length).fill(getMask(sampleDatesByDay[0]))
    : sampleDatesByDay.map(getMask);
}

/** For each of `MONTH_DAYS`, a bit mask of the weekdays on which `selector` matches it. */
export function getWeekdayMasks(selector) {
  if (!masksBySelector.has(selector)) {
    masksBySelector.set(selector, evaluateSelector(selector));
  }
  return masksBySelector.get(selector);
}

export function isWeekdayInMask(mask, weekdayIndex) {
  return Math.floor(mask / 2 ** weekdayIndex) % 2 === 1;
}
