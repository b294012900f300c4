import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useLocale} from '../context/LocaleContext';
import {useServices, useServiceState} from '../context/ServicesContext';
import {MINUTE_MS} from '../services/time/durations';
import {useIsOnline} from './useIsOnline';
import {useNearestTown} from './useNearestTown';
import {useOrigin} from './useOrigin';

const AD_REFRESH_AGE_MS = 10 * MINUTE_MS;

/** The banner to show, or null when offline, on failure or with no campaign. */
export function useAd(category) {
  const {adProvider} = useServices();
  const {language} = useLocale();
  const isOnline = useIsOnline();
  const hasConsent = useServiceState(
    'settings',
    settings => settings.hasAdConsent === true,
  );
  const townId = useNearestTown(useOrigin())?.id;

  const {data, isError} = useQuery({
    queryKey: hasConsent
      ? ['ad', language, townId, category]
      : ['ad', language],
    queryFn: () => {
      adProvider.setConsent(hasConsent);
      return adProvider.load({language, townId, category});
    },
    enabled: isOnline,
    staleTime: AD_REFRESH_AGE_MS,
    placeholderData: keepPreviousData,
  });
  return isOnline && !isError && data?.url.startsWith('https://') ? data : null;
}
