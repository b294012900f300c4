const localDateFormat = new Intl.DateTimeFormat('en', {
  timeZone: 'Europe/Podgorica',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** Returns the parts of `time` in `dateFormat` by type, such as `{month: '07', day: '14'}`. */
export function getDateParts(dateFormat, time) {
  return Object.fromEntries(
    dateFormat.formatToParts(time).map(part => [part.type, part.value]),
  );
}

/** Returns the `YYYY-MM-DD` date in Montenegro at `now`, a Date or a timestamp in ms. */
export function getLocalDate(now) {
  const {year, month, day} = getDateParts(localDateFormat, now);
  return `${year}-${month}-${day}`;
}

/** Returns the `YYYY-MM-DD` date `dayCount` days after `date`; `dayCount` may be negative. */
export function addDays(date, dayCount) {
  const result = new Date(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return result.toISOString().slice(0, 10);
}

export function listDates(startDate, dayCount) {
  return Array.from({length: dayCount}, (_, index) =>
    addDays(startDate, index),
  );
}
