import {useLocale} from '../context/LocaleContext';
import {useTownName} from './useTownName';

/** When and where an event is, in words. A customary date is never shown as a day. */
export function useEventTexts(event) {
  const {t, getLocalized, formatDayRange} = useLocale();
  const townName = useTownName(event.townId);
  const approximateDate = getLocalized(event, 'approximateDate');
  return {
    isApproximate: approximateDate !== null,
    dates: approximateDate
      ? approximateDate[0].toUpperCase() + approximateDate.slice(1)
      : formatDayRange(event.startDate, event.endDate),
    location: townName ?? (event.town || t('events.nationwide')),
  };
}
