import {listTownNormals, upsertForecasts} from '../../queries/forecasts.js';
import {createLineCell, createNumberCell} from './cells.js';
import {mapRows, RowError} from './rowErrors.js';
import {dateCell} from './dateCells.js';
import {createTownResolver, createUniquenessCheck} from './rowChecks.js';

const temperatureCell = createNumberCell({
  min: -50,
  max: 50,
  unitPattern: / ?°[CС]?$/,
});

export const FORECAST_COLUMNS = {
  town_id: createLineCell(120),
  date: dateCell,
  t_max: temperatureCell,
  t_min: temperatureCell,
  weather_code: createNumberCell({min: 0, max: 99, isInteger: true}),
  precip_prob: createNumberCell({
    min: 0,
    max: 100,
    isInteger: true,
    unitPattern: / ?%$/,
  }),
};

export async function importForecastRows({client, rows, towns}) {
  const resolveTownId = createTownResolver(towns);
  const townNormals = await listTownNormals(client);
  const forecastTownIds = new Set(townNormals.map(({townId}) => townId));
  const assertUnique = createUniquenessCheck('date');

  const records = mapRows(rows, row => {
    const {rowNumber, values} = row;
    const townId = resolveTownId(row);
    if (!forecastTownIds.has(townId)) {
      const reason = `${townId} has no climate normals, so the app shows no weather for it`;
      throw new RowError({rowNumber, column: 'town_id', reason});
    }
    if (values.t_min > values.t_max) {
      const reason = `${values.t_min} is above t_max ${values.t_max}`;
      throw new RowError({rowNumber, column: 't_min', reason});
    }
    assertUnique(rowNumber, `${townId} ${values.date}`);
    return {...values, town_id: townId};
  });
  await upsertForecasts(client, records);
}
