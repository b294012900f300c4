import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {useServiceState} from '../context/ServicesContext';
import {
  FORECAST_MAX_AGE_MS,
  FORECAST_STALE_AGE_MS,
} from '../services/weather/createWeatherService';
import {useForecasts} from './useForecasts';

/** The rows of one town from today on, and how old they are. */
export function useTownForecast(townId) {
  const {cached, ...query} = useForecasts({isActive: useIsFocused()});
  const {timestamp, today} = useServiceState('time');
  const ageMs = cached ? timestamp - cached.fetchedAt : Infinity;
  const townForecast =
    ageMs <= FORECAST_MAX_AGE_MS &&
    cached.townForecasts.find(forecast => forecast.townId === townId);
  const rows = useMemo(
    () =>
      townForecast ? townForecast.rows.filter(row => row.date >= today) : [],
    [townForecast, today],
  );

  return {
    ...query,
    rows,
    fetchedAt: cached?.fetchedAt,
    isStale: ageMs > FORECAST_STALE_AGE_MS || query.hasRefreshFailed,
  };
}
