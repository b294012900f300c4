import {useLocale} from '../context/LocaleContext';
import {useServiceState} from '../context/ServicesContext';
import {describeOpeningStatus} from '../localization/describeOpeningStatus';
import {getOpeningStatus} from '../services/openingHours/getOpeningStatus';

/** The current opening state in words, or null when unknown. It follows the clock. */
export function useOpeningDescription(openingSchedule) {
  const locale = useLocale();
  const localTime = useServiceState('time', time =>
    openingSchedule ? time.localTime : null,
  );
  const holidayDates = useServiceState('guide', guide => guide.holidayDates);
  return (
    localTime &&
    describeOpeningStatus(
      getOpeningStatus(openingSchedule, localTime, holidayDates),
      localTime.date,
      locale,
    )
  );
}
