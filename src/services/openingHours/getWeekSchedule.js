import {getDayIntervals, listCalendarDays} from './getDayIntervals';

/**
 * Seven `{date, intervals}` starting at `date`. `intervals` is empty on a
 * closed day and null when the hours are unknown.
 */
export function getWeekSchedule(openingSchedule, date, holidayDates) {
  return listCalendarDays(date)
    .filter(({dayOffset}) => dayOffset >= 0 && dayOffset < 7)
    .map(calendarDay => ({
      date: calendarDay.date,
      intervals: openingSchedule
        ? getDayIntervals(openingSchedule, calendarDay, holidayDates)
        : null,
    }));
}
