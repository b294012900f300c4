import {MINUTES_PER_DAY} from '../time/durations';
import {
  getDayIntervals,
  getUncertainIntervals,
  listCalendarDays,
} from './getDayIntervals';

const UNKNOWN_STATUS = {state: 'unknown'};

// Minutes in this module count from today's midnight, so yesterday's are negative.
function splitMinute(minute) {
  return {
    dayOffset: Math.floor(minute / MINUTES_PER_DAY),
    minuteOfDay: minute % MINUTES_PER_DAY,
  };
}

function buildOpenStatus(closeMinute, currentMinute) {
  return closeMinute === null
    ? {state: 'open', closesAt: null, minutesUntilClose: null}
    : {
        state: 'open',
        closesAt: splitMinute(closeMinute),
        minutesUntilClose: closeMinute - currentMinute,
      };
}

function getStatusInSeasons(seasons, localTime, holidayDates) {
  const currentMinute = localTime.minuteOfDay;
  // The end of the unbroken run of intervals around currentMinute; null while none is found.
  let closeMinute = null;

  for (const calendarDay of listCalendarDays(localTime.date)) {
    const dayStart = calendarDay.dayOffset * MINUTES_PER_DAY;
    if (closeMinute !== null && closeMinute < dayStart) {
      return buildOpenStatus(closeMinute, currentMinute);
    }
    const intervals = getDayIntervals(seasons, calendarDay, holidayDates);
    if (intervals === null && calendarDay.dayOffset >= 0) {
      if (closeMinute !== null) {
        return buildOpenStatus(closeMinute, currentMinute);
      }
      return calendarDay.dayOffset === 0
        ? UNKNOWN_STATUS
        : {state: 'closed', opensAt: null};
    }

    for (const interval of intervals ?? []) {
      const start = dayStart + interval[0];
      const end = dayStart + interval[1];
      if (start > (closeMinute ?? currentMinute)) {
        return closeMinute === null
          ? {state: 'closed', opensAt: splitMinute(start)}
          : buildOpenStatus(closeMinute, currentMinute);
      }
      if (end > (closeMinute ?? currentMinute)) {
        closeMinute = end;
      }
    }
  }

  return closeMinute === null
    ? {state: 'closed', opensAt: null}
    : buildOpenStatus(null, currentMinute);
}

/** The start of the first uncertain interval that has not ended; Infinity when there is none. */
function findUncertainStart(openingSchedule, localTime, holidayDates) {
  for (const calendarDay of listCalendarDays(localTime.date)) {
    const dayStart = calendarDay.dayOffset * MINUTES_PER_DAY;
    const interval = getUncertainIntervals(
      openingSchedule,
      calendarDay,
      holidayDates,
    ).find(([, end]) => dayStart + end > localTime.minuteOfDay);
    if (interval) {
      return dayStart + interval[0];
    }
  }
  return Infinity;
}

/**
 * Whether a place is open at `localTime` (from `getLocalTime`).
 *
 * @param {Set<string>} holidayDates State holidays as `YYYY-MM-DD`.
 * @returns One of:
 * - `{state: 'unknown'}`
 * - `{state: 'open', closesAt, minutesUntilClose}`, both null when no closing time is known within a week
 * - `{state: 'closed', opensAt}`, null when no opening time is known within a week
 *
 * `closesAt` and `opensAt` are `{dayOffset, minuteOfDay}`.
 */
export function getOpeningStatus(openingSchedule, localTime, holidayDates) {
  if (!openingSchedule) {
    return UNKNOWN_STATUS;
  }
  const {seasons, uncertainSeasons} = openingSchedule;
  const status = getStatusInSeasons(seasons, localTime, holidayDates);
  if (status.state !== 'closed' || !uncertainSeasons) {
    return status;
  }

  const uncertainStart = findUncertainStart(
    openingSchedule,
    localTime,
    holidayDates,
  );
  if (uncertainStart <= localTime.minuteOfDay) {
    return UNKNOWN_STATUS;
  }
  const {opensAt} = status;
  const mayOpenEarlier =
    opensAt &&
    uncertainStart < opensAt.dayOffset * MINUTES_PER_DAY + opensAt.minuteOfDay;
  return mayOpenEarlier ? {state: 'closed', opensAt: null} : status;
}
