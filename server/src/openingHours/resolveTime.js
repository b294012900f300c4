import OpeningHours from 'opening_hours';

// The sun rises at most five minutes earlier or later anywhere in the country.
const COUNTRY_CENTER = {lat: '42.6', lon: '19.2', address: {}};
const SAMPLE_YEAR = 2027;
// One sun time stands for each of the month's periods 1–8, 9–16, 17–24 and 25–31.
const SAMPLE_PERIOD_DAY_COUNT = 8;
const DAY_MS = 24 * 60 * 60 * 1000;

const podgoricaClockFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Podgorica',
  timeStyle: 'short',
});
const sunMinutesByKey = new Map();

function parseClockTime(text) {
  const [hour, minute] = text.split(':').map(Number);
  return hour * 60 + minute;
}

/** The library reads times in the process's zone, so the event is found as an instant and converted. */
function computeSunMinute(eventName, month, day) {
  const dayStart = Date.UTC(SAMPLE_YEAR, month - 1, day);
  const [eventDate] = new OpeningHours(`${eventName}-24:00`, COUNTRY_CENTER)
    .getOpenIntervals(new Date(dayStart - DAY_MS), new Date(dayStart + DAY_MS))
    .find(([start]) => start > dayStart);
  return parseClockTime(podgoricaClockFormat.format(eventDate));
}

function getSunMinute(eventName, monthDay) {
  const [month, day] = monthDay.split('-').map(Number);
  const periodIndex = Math.floor((day - 1) / SAMPLE_PERIOD_DAY_COUNT);
  const sampleDay = (periodIndex + 0.5) * SAMPLE_PERIOD_DAY_COUNT;
  const key = `${eventName} ${month} ${sampleDay}`;
  if (!sunMinutesByKey.has(key)) {
    sunMinutesByKey.set(key, computeSunMinute(eventName, month, sampleDay));
  }
  return sunMinutesByKey.get(key);
}

/** The minute of the day of `08:30`, `sunset` or `(sunset-01:00)` on `monthDay`. */
export function resolveTime(time, monthDay) {
  const [, eventName, sign, offset = '00:00'] =
    time.match(/([a-z]+)([+-])?(\d\d:\d\d)?/) ?? [];
  if (!eventName) {
    return parseClockTime(time);
  }
  const offsetMinutes = parseClockTime(offset) * (sign === '-' ? -1 : 1);
  return Math.max(0, getSunMinute(eventName, monthDay) + offsetMinutes);
}
