import {MINUTES_PER_DAY} from '../services/time/durations';
import {addDays} from '../services/time/localTime';

const CLOSING_SOON_MINUTES = 60;

/** Words a result of `getOpeningStatus` as `{headline, detail, color}`, or null when it is unknown. */
export function describeOpeningStatus(
  status,
  today,
  {t, formatTime, formatShortWeekday},
) {
  function describeLimit({dayOffset, minuteOfDay}, isWeekdayOmitted) {
    const time = formatTime(minuteOfDay);
    return isWeekdayOmitted
      ? t('hours.until', {time})
      : t('hours.untilWeekday', {
          time,
          weekday: formatShortWeekday(addDays(today, dayOffset)),
        });
  }

  if (status.state === 'closed') {
    const {opensAt} = status;
    return {
      headline: t('hours.closed'),
      detail: opensAt && describeLimit(opensAt, opensAt.dayOffset === 0),
      color: 'error',
    };
  }
  if (status.state !== 'open') {
    return null;
  }
  if (status.closesAt === null) {
    return {
      headline: t('hours.open'),
      detail: t('hours.allDay'),
      color: 'success',
    };
  }
  if (status.minutesUntilClose <= CLOSING_SOON_MINUTES) {
    return {
      headline: t('hours.closesIn', {count: status.minutesUntilClose}),
      detail: null,
      color: 'warning',
    };
  }
  return {
    headline: t('hours.open'),
    detail: describeLimit(
      status.closesAt,
      status.minutesUntilClose < MINUTES_PER_DAY,
    ),
    color: 'success',
  };
}
