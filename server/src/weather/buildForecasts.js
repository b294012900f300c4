import {listImportedForecasts, listTownNormals} from '../queries/forecasts.js';
import {listDates} from '../time.js';
import {estimateTypicalWeather} from './estimateTypicalWeather.js';

const FORECAST_DAY_COUNT = 7;

/**
 * Returns `{townId, rows}` for every town with climate normals. An imported row
 * replaces the typical weather of its date.
 */
export async function buildForecasts(pool, startDate) {
  const dates = listDates(startDate, FORECAST_DAY_COUNT);
  const [townNormals, importedRows] = await Promise.all([
    listTownNormals(pool),
    listImportedForecasts(pool, dates),
  ]);

  return townNormals.map(({townId, months}) => {
    const townRows = importedRows.filter(row => row.townId === townId);
    const rows = dates.map(date => {
      const importedRow = townRows.find(row => row.date === date);
      return importedRow
        ? {...importedRow, source: 'forecast'}
        : {...estimateTypicalWeather(months, date), date, source: 'climate'};
    });
    return {townId, rows};
  });
}
