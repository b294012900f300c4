import * as z from 'zod/mini';
import {townForecastSchema} from '../api/responseSchemas';
import {logger} from '../logger';
import {CACHE_KEY_PREFIX} from '../storage/cache';
import {DAY_MS, HOUR_MS} from '../time/durations';

export const FORECAST_REFRESH_AGE_MS = 3 * HOUR_MS;
export const FORECAST_STALE_AGE_MS = DAY_MS;
export const FORECAST_MAX_AGE_MS = 7 * DAY_MS;

const FORECASTS_KEY = `${CACHE_KEY_PREFIX}forecasts`;
const cachedForecastsSchema = z.object({
  fetchedAt: z.number(),
  townForecasts: z.array(townForecastSchema),
});

/** Fetches and caches the forecasts of all towns together, as `{fetchedAt, townForecasts}`. */
export function createWeatherService({apiClient, persistence, clock}) {
  return {
    async readCachedForecasts() {
      const forecasts = await persistence.readValue(
        FORECASTS_KEY,
        cachedForecastsSchema,
      );
      if (
        forecasts &&
        clock.now() - forecasts.fetchedAt > FORECAST_MAX_AGE_MS
      ) {
        await persistence.removeValue(FORECASTS_KEY);
        return null;
      }
      return forecasts;
    },

    async fetchForecasts() {
      const townForecasts = await apiClient.listForecasts();
      const forecasts = {fetchedAt: clock.now(), townForecasts};
      await persistence
        .writeValue(FORECASTS_KEY, forecasts)
        .catch(error => logger.warn('Failed to cache forecasts', error));
      return forecasts;
    },
  };
}
