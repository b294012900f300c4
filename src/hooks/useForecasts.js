import {useServices} from '../context/ServicesContext';
import {FORECAST_REFRESH_AGE_MS} from '../services/weather/createWeatherService';
import {useCachedResource} from './useCachedResource';

/** The forecasts of all towns. */
export function useForecasts({isActive} = {}) {
  const {weather} = useServices();
  return useCachedResource({
    resourceKey: ['forecasts'],
    readCached: weather.readCachedForecasts,
    fetchFresh: weather.fetchForecasts,
    refreshAgeMs: FORECAST_REFRESH_AGE_MS,
    isActive,
  });
}
