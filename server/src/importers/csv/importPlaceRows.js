import {CATEGORIES, getCategory, SUBCATEGORIES} from '../../categories.js';
import {compileOpeningHours} from '../../openingHours/compileOpeningHours.js';
import {findNearest} from '../../osm/geometry.js';
import {hasCyrillic} from '../../osm/latinName.js';
import {isInMontenegro} from '../../outline.js';
import {
  getMergedPlaceIds,
  listOperatorPlaces,
  listSourcePlaceIds,
  replaceOperatorPlaces,
} from '../../queries/operatorPlaces.js';
import {
  booleanCell,
  createEnumCell,
  createLineCell,
  createNumberCell,
  createTextCell,
  createUrlCell,
  placeIdCell,
  priceLevelCell,
} from './cells.js';
import {mapRows, RowError} from './rowErrors.js';
import {
  assertPresent,
  createTownResolver,
  createUniquenessCheck,
  deriveId,
} from './rowChecks.js';

// A spreadsheet that takes a phone number for a quantity drops its leading + or 0.
const PHONE_PATTERN = /^(\(?[+0][\d ()/-]{6,24}|\d{3,5})$/;
const TRANSLATED_NAME_COLUMNS = ['name_ru', 'name_en'];

const nameCell = createLineCell(120);

export const PLACE_COLUMNS = {
  id: placeIdCell.optional(),
  category: createEnumCell(CATEGORIES).optional(),
  subcategory: createEnumCell(SUBCATEGORIES).optional(),
  name_local: nameCell
    .refine(name => !hasCyrillic(name), 'expected Latin script')
    .optional(),
  name_ru: nameCell.optional(),
  name_en: nameCell.optional(),
  desc_ru: createTextCell(2000).optional(),
  desc_en: createTextCell(2000).optional(),
  lat: createNumberCell({min: -90, max: 90}).optional(),
  lon: createNumberCell({min: -180, max: 180}).optional(),
  town_id: nameCell.optional(),
  address: createLineCell(200).optional(),
  phone: createLineCell(30)
    .refine(
      phone => PHONE_PATTERN.test(phone),
      'expected one number that starts with + or 0. Format the column as text.',
    )
    .optional(),
  website: createUrlCell(['https', 'http']).optional(),
  hours: createLineCell(255).optional(),
  has_wifi: booleanCell.optional(),
  accepts_cards: booleanCell.optional(),
  price_level: priceLevelCell.optional(),
  is_hidden: booleanCell.optional(),
  is_reset: booleanCell.optional(),
};

function assertValidCells(row) {
  const {rowNumber, values} = row;
  const {lat, lon, category, subcategory, hours} = values;
  if (lat !== undefined || lon !== undefined) {
    assertPresent(row, ['lat', 'lon'], 'with the other coordinate');
    if (!isInMontenegro(values)) {
      const reason = `lat=${lat}, lon=${lon} is outside Montenegro`;
      throw new RowError({rowNumber, column: 'lat', reason});
    }
  }
  if (category) {
    assertPresent(row, ['subcategory'], 'with a category');
    if (category !== getCategory(subcategory)) {
      const reason = `${subcategory} belongs to ${getCategory(subcategory)}, not to ${category}`;
      throw new RowError({rowNumber, column: 'category', reason});
    }
  }
  if (hours && !compileOpeningHours(hours)) {
    const reason =
      'expected OpenStreetMap opening_hours syntax, such as "Mo-Sa 08:00-20:00; Su off"';
    throw new RowError({rowNumber, column: 'hours', reason});
  }
}

function assertKnownId({rowNumber}, id, {sourceIds, storedById, mergedIds}) {
  if (mergedIds.has(id)) {
    const reason = `${id} is listed as part of ${mergedIds.get(id)}; use that id`;
    throw new RowError({rowNumber, column: 'id', reason});
  }
  if (id.startsWith('osm-') && !sourceIds.has(id) && !storedById.has(id)) {
    const reason = `no place has the id ${id}. Leave the id empty to add a place.`;
    throw new RowError({rowNumber, column: 'id', reason});
  }
}

/** For a place of no other source. An untranslated name follows `name_local`. */
function completeOwnPlace({rowNumber, values}, stored, record) {
  assertPresent(
    {rowNumber, values: record},
    ['name_local', 'subcategory', 'lat', 'lon'],
    'for a new place',
  );
  const untranslatedColumns = TRANSLATED_NAME_COLUMNS.filter(
    column => !values[column] && stored[column] === stored.name_local,
  );
  return {
    ...record,
    ...Object.fromEntries(
      untranslatedColumns.map(column => [column, record.name_local]),
    ),
  };
}

function buildRecord(row, id, {towns, resolveTownId, sourceIds, storedById}) {
  const {values} = row;
  const stored = (!values.is_reset && storedById.get(id)) || {};
  const isMoved =
    values.lat !== undefined &&
    (values.lat !== stored.lat || values.lon !== stored.lon);
  const record = {
    ...stored,
    ...values,
    id,
    town_id:
      resolveTownId(row) ??
      (isMoved ? findNearest(values, towns).id : stored.town_id),
  };
  record.category = getCategory(record.subcategory);

  return id.startsWith('putokaz-') && !sourceIds.has(id)
    ? completeOwnPlace(row, stored, record)
    : record;
}

/** Adds places and corrects existing ones. An empty cell keeps the stored value. */
export async function importPlaceRows({client, rows, towns}) {
  const storedRecords = await listOperatorPlaces(client);
  const context = {
    towns,
    resolveTownId: createTownResolver(towns),
    sourceIds: new Set(await listSourcePlaceIds(client)),
    mergedIds: await getMergedPlaceIds(client),
    storedById: new Map(storedRecords.map(record => [record.id, record])),
  };
  const assertUnique = createUniquenessCheck('id');

  const records = mapRows(rows, row => {
    const {name_local: nameLocal, subcategory, lat, lon} = row.values;
    const id =
      row.values.id ?? deriveId('putokaz', [nameLocal, subcategory, lat, lon]);
    assertValidCells(row);
    assertKnownId(row, id, context);
    const record = buildRecord(row, id, context);
    assertUnique(row.rowNumber, id);
    return record;
  });
  await replaceOperatorPlaces(client, records);
}
