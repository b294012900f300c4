import {Router} from 'express';
import {HttpError} from '../HttpError.js';
import {getLocalDate} from '../time.js';
import {buildForecasts} from '../weather/buildForecasts.js';
import {memoizeWithTtl} from './caching.js';

function serializeRow({date, tMax, tMin, weatherCode, precipProb, source}) {
  return {date, tMax, tMin, weatherCode, precipProb, source};
}

export function createForecastRouter({pool, clock}) {
  const router = Router();
  const getForecasts = memoizeWithTtl(clock, async () => {
    const today = getLocalDate(clock.now());
    const forecasts = (await buildForecasts(pool, today)).map(
      ({townId, rows}) => ({townId, rows: rows.map(serializeRow)}),
    );
    // Encoding all towns costs more than the rest of a request, so it is cached too.
    return {forecasts, jsonBytes: Buffer.from(JSON.stringify(forecasts))};
  });

  router.get('/forecast', async (request, response) => {
    const {townId} = request.query;
    const {forecasts} = await getForecasts();
    const forecast = forecasts.find(entry => entry.townId === townId);
    if (!forecast) {
      throw new HttpError(404, `No forecast exists for townId=${townId}`);
    }
    response.json(forecast.rows);
  });

  router.get('/forecasts', async (request, response) => {
    const {jsonBytes} = await getForecasts();
    response.type('json').send(jsonBytes);
  });

  return router;
}
