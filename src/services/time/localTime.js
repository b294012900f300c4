import {DAY_MS} from './durations';

const podgoricaFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Podgorica',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
});

/**
 * The wall-clock time in Montenegro, whatever the phone's time zone. It calls
 * into platform code, so compute it once per list, not once per row.
 *
 * @returns {{date: string, minuteOfDay: number}} `date` is `YYYY-MM-DD`.
 */
export function getLocalTime(timestamp) {
  const [day, month, year, hour, minute] = podgoricaFormat
    .format(timestamp)
    .match(/\d+/g);
  return {
    date: `${year}-${month}-${day}`,
    // Some engines format midnight as hour 24.
    minuteOfDay: (Number(hour) % 24) * 60 + Number(minute),
  };
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** 0 is Monday and 6 is Sunday. */
export function getWeekdayIndex(date) {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** 0 is January. */
export function getMonthIndex(date) {
  return Number(date.slice(5, 7)) - 1;
}

export function getDayOfMonth(date) {
  return Number(date.slice(8, 10));
}
