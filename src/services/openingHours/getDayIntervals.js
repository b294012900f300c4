import {addDays, getWeekdayIndex} from '../time/localTime';

const LOOKAHEAD_DAY_COUNT = 8;

let cachedDate;
let cachedDays;

/**
 * The calendar days from yesterday to a week after `date`, as
 * `{dayOffset, date, monthDay, weekdayIndex}`. A list looks up thousands of
 * places on one date, so the last result is cached.
 */
export function listCalendarDays(date) {
  if (date !== cachedDate) {
    cachedDays = [];
    for (let dayOffset = -1; dayOffset < LOOKAHEAD_DAY_COUNT; dayOffset++) {
      const offsetDate = addDays(date, dayOffset);
      cachedDays.push({
        dayOffset,
        date: offsetDate,
        monthDay: offsetDate.slice(5),
        weekdayIndex: getWeekdayIndex(offsetDate),
      });
    }
    cachedDate = date;
  }
  return cachedDays;
}

/** The `[openMinute, closeMinute]` pairs that begin on `calendarDay`; null when unknown. */
export function getDayIntervals(seasons, calendarDay, holidayDates) {
  const {date, monthDay, weekdayIndex} = calendarDay;
  for (const season of seasons) {
    if (season.start <= monthDay && monthDay <= season.end) {
      return season.holiday !== undefined && holidayDates.has(date)
        ? season.holiday
        : season.days[weekdayIndex];
    }
  }
  return null;
}

/**
 * The parts of `calendarDay` for which the text leaves the state unknown, as
 * after 22:00 in `08:00-22:00+`.
 */
export function getUncertainIntervals(
  openingSchedule,
  calendarDay,
  holidayDates,
) {
  const {uncertainSeasons = []} = openingSchedule;
  return getDayIntervals(uncertainSeasons, calendarDay, holidayDates) ?? [];
}
