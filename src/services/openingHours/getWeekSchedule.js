import {
  getDayIntervals,
  getUncertainIntervals,
  listCalendarDays,
} from './getDayIntervals';

function getKnownIntervals(openingSchedule, calendarDay, holidayDates) {
  if (!openingSchedule) {
    return null;
  }
  const intervals = getDayIntervals(
    openingSchedule.seasons,
    calendarDay,
    holidayDates,
  );
  const isOnlyUncertain =
    intervals?.length === 0 &&
    getUncertainIntervals(openingSchedule, calendarDay, holidayDates).length >
      0;
  return isOnlyUncertain ? null : intervals;
}

/**
 * Seven `{date, intervals}` starting at `date`. `intervals` is empty on a
 * closed day and null when the hours are unknown.
 */
export function getWeekSchedule(openingSchedule, date, holidayDates) {
  return listCalendarDays(date)
    .filter(({dayOffset}) => dayOffset >= 0 && dayOffset < 7)
    .map(calendarDay => ({
      date: calendarDay.date,
      intervals: getKnownIntervals(openingSchedule, calendarDay, holidayDates),
    }));
}
