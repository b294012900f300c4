import {DAY_MS, HOUR_MS, MINUTE_MS} from '../services/time/durations';
import {
  addDays,
  getDayOfMonth,
  getLocalTime,
  getMonthIndex,
  getWeekdayIndex,
} from '../services/time/localTime';

const padNumber = value => String(value).padStart(2, '0');

/** Dates are `YYYY-MM-DD`; timestamps are shown in Montenegro's time. */
export function createDateFormatters({t}) {
  const calendar = t('calendar', {returnObjects: true});

  const formatTime = minuteOfDay =>
    `${padNumber(Math.floor(minuteOfDay / 60) % 24)}:${padNumber(minuteOfDay % 60)}`;
  const formatDay = date =>
    `${getDayOfMonth(date)} ${calendar.monthsInDate[getMonthIndex(date)]}`;
  const formatDate = date => `${formatDay(date)} ${date.slice(0, 4)}`;
  const formatShortWeekday = date =>
    calendar.shortWeekdays[getWeekdayIndex(date)];

  function formatDayRange(startDate, endDate) {
    if (startDate === endDate) {
      return formatDay(startDate);
    }
    return startDate.slice(0, 7) === endDate.slice(0, 7)
      ? `${getDayOfMonth(startDate)}–${formatDay(endDate)}`
      : `${formatDay(startDate)} – ${formatDay(endDate)}`;
  }

  function formatUpdateTime(timestamp, today) {
    const {date, minuteOfDay} = getLocalTime(timestamp);
    const time = formatTime(minuteOfDay);
    if (date === today) {
      return t('time.updatedToday', {time});
    }
    return date === addDays(today, -1)
      ? t('time.updatedYesterday', {time})
      : t('time.updatedOnDay', {time, day: formatDay(date)});
  }

  function formatAge(ageMs) {
    if (ageMs < HOUR_MS) {
      return t('time.minutesAgo', {
        count: Math.max(1, Math.floor(ageMs / MINUTE_MS)),
      });
    }
    return ageMs < DAY_MS
      ? t('time.hoursAgo', {count: Math.floor(ageMs / HOUR_MS)})
      : t('time.daysAgo', {count: Math.floor(ageMs / DAY_MS)});
  }

  return {
    formatAge,
    formatDayRange,
    formatShortWeekday,
    formatTime,
    formatUpdateTime,
    formatIsoTimeAsDate: isoTime =>
      formatDate(getLocalTime(Date.parse(isoTime)).date),
    formatMonthYear: date =>
      `${calendar.months[getMonthIndex(date)]} ${date.slice(0, 4)}`,
    formatShortMonth: date => calendar.shortMonths[getMonthIndex(date)],
    formatWeekday: date => calendar.weekdays[getWeekdayIndex(date)],
    formatWeekdayAndDay: date =>
      `${formatShortWeekday(date)} ${getDayOfMonth(date)}`,
    getMonthName: monthIndex => calendar.months[monthIndex],
  };
}
