import {CATEGORIES} from '../../categories.js';
import {deleteAds, insertAds} from '../../queries/ads.js';
import {
  booleanCell,
  createEnumCell,
  createLineCell,
  createUrlCell,
  slugCell,
} from './cells.js';
import {mapRows} from './rowErrors.js';
import {dateCell} from './dateCells.js';
import {
  assertDateOrder,
  createTownResolver,
  createUniquenessCheck,
  deriveId,
} from './rowChecks.js';

export const AD_COLUMNS = {
  id: slugCell.optional(),
  language: createEnumCell(['ru', 'en']),
  text: createLineCell(120),
  url: createUrlCell(['https']),
  start_date: dateCell,
  end_date: dateCell,
  town_id: createLineCell(120).optional(),
  category: createEnumCell(CATEGORIES).optional(),
  is_deleted: booleanCell.optional(),
};

/** A row replaces the campaign with the same id. */
export async function importAdRows({client, rows, towns}) {
  const resolveTownId = createTownResolver(towns);
  const assertUnique = createUniquenessCheck(
    'id',
    'Keep one of them, or give them different ids.',
  );

  const records = mapRows(rows, row => {
    const {language, text, url, start_date: startDate, category} = row.values;
    assertDateOrder(row);
    const townId = resolveTownId(row);
    const id =
      row.values.id ??
      deriveId('ad', [language, text, url, startDate, townId, category]);
    assertUnique(row.rowNumber, id);
    return {...row.values, id, town_id: townId};
  });
  await deleteAds(
    client,
    records.map(record => record.id),
  );
  await insertAds(
    client,
    records.filter(record => !record.is_deleted),
  );
}
