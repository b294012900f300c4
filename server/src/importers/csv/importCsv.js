import {z} from 'zod';
import {runInTransaction} from '../../database/runInTransaction.js';
import {InputError} from '../../InputError.js';
import {listTowns, lockTowns} from '../../queries/towns.js';
import {quoteValue} from './rowErrors.js';
import {AD_COLUMNS, importAdRows} from './importAdRows.js';
import {EVENT_COLUMNS, importEventRows} from './importEventRows.js';
import {FORECAST_COLUMNS, importForecastRows} from './importForecastRows.js';
import {importPlaceRows, PLACE_COLUMNS} from './importPlaceRows.js';
import {importReviewRows, REVIEW_COLUMNS} from './importReviewRows.js';
import {readCsvFile} from './readCsvFile.js';

const IMPORTERS = {
  places: {columns: PLACE_COLUMNS, importRows: importPlaceRows},
  reviews: {columns: REVIEW_COLUMNS, importRows: importReviewRows},
  events: {columns: EVENT_COLUMNS, importRows: importEventRows},
  forecasts: {columns: FORECAST_COLUMNS, importRows: importForecastRows},
  ads: {columns: AD_COLUMNS, importRows: importAdRows},
};
export const RESOURCE_TYPES = Object.keys(IMPORTERS);

/**
 * Imports all rows of the file or none; docs/csv-import.md describes the columns.
 *
 * @returns {Promise<{rowCount: number}>}
 */
export async function importCsv({
  pool,
  resourceType,
  filePath,
  now = Date.now(),
}) {
  if (!RESOURCE_TYPES.includes(resourceType)) {
    throw new InputError(
      `Unknown RESOURCE_TYPE ${quoteValue(resourceType)}; expected one of ${RESOURCE_TYPES.join(', ')}`,
    );
  }
  const {columns, importRows} = IMPORTERS[resourceType];
  // `comment` is for the operator's own notes, and no query stores it.
  const rowSchema = z.object({...columns, comment: z.string().optional()});
  const rows = await readCsvFile(filePath, rowSchema);
  if (rows.length === 0) {
    throw new InputError('The file has no rows below its header');
  }

  await runInTransaction(pool, async client => {
    // Also serialises imports, so the rows are validated against data that no other import is changing.
    await lockTowns(client);
    const towns = await listTowns(client);
    if (towns.length === 0) {
      throw new InputError(
        'The database has no towns. Run "npm run import:content" first.',
      );
    }
    await importRows({client, rows, towns, now});
  });
  return {rowCount: rows.length};
}
