import {logger} from '../logger';
import {createSearchIndexBuilder} from '../search/createSearchIndexBuilder';
import {addToTypoDictionary} from '../search/typoDictionary';
import {
  CREATE_TABLE_STATEMENTS,
  DATABASE_SCHEMA_VERSION,
} from './databaseSchema';
import {getNameSortKey} from './getNameSortKey';
import {parseRecords} from './guideSchemas';
import {encodeSummary} from './placeSummaries';

// A batch has at most five columns, which keeps it under SQLite's 999 parameters.
// The JavaScript thread is free while each batch is being written.
const BATCH_SIZE = 150;

const IN_MEMORY_COLLECTIONS = [
  'towns',
  'events',
  'climateNormals',
  'practicalFacts',
];

async function forEachBatch(items, processBatch) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await processBatch(items.slice(start, start + BATCH_SIZE), start);
  }
}

function forEachRecordBatch(guide, collection, processBatch) {
  return forEachBatch(guide[collection], (records, start) =>
    processBatch(parseRecords(collection, records, start), start),
  );
}

function insertRows(database, table, rows) {
  const placeholders = `(${rows[0].map(() => '?').join()})`;
  return database.executeSql(
    `INSERT INTO ${table} VALUES ${rows.map(() => placeholders).join()}`,
    rows.flat(),
  );
}

function insertPage(database, collection, records) {
  return database.executeSql(
    'INSERT INTO pages (collection, records_json) VALUES (?, ?)',
    [collection, JSON.stringify(records)],
  );
}

async function writePlaces(database, guide, indexBuilder) {
  const photosByPath = new Map(
    parseRecords('photos', guide.photos, 0).map(photo => [photo.path, photo]),
  );
  const addPhotos = place => ({
    ...place,
    photos: place.photoPaths.flatMap(path => photosByPath.get(path) ?? []),
  });
  const indexesByScheduleJson = new Map();

  function getScheduleIndex({openingSchedule}) {
    const scheduleJson = JSON.stringify(openingSchedule);
    if (!indexesByScheduleJson.has(scheduleJson)) {
      indexesByScheduleJson.set(scheduleJson, indexesByScheduleJson.size);
    }
    return indexesByScheduleJson.get(scheduleJson);
  }

  await forEachRecordBatch(guide, 'places', async (records, start) => {
    const places = records.map(addPhotos);
    await insertRows(
      database,
      'places',
      places.map((place, offset) => [
        start + offset,
        place.id,
        getNameSortKey(place.nameRu, 'ru'),
        getNameSortKey(place.nameEn, 'en'),
        JSON.stringify(place),
      ]),
    );
    places.forEach((place, offset) =>
      indexBuilder.addPlace(place, start + offset),
    );
    await insertPage(
      database,
      'summaries',
      places.map(place => encodeSummary(place, getScheduleIndex(place))),
    );
  });
  await forEachBatch([...indexesByScheduleJson.keys()], scheduleJsons =>
    insertPage(
      database,
      'openingSchedules',
      scheduleJsons.map(json => JSON.parse(json)),
    ),
  );
}

async function writeNameOrder(database, collection, sortColumn) {
  const rows = await database.selectRows(
    `SELECT place_index FROM places ORDER BY ${sortColumn}, place_index`,
  );
  await insertPage(
    database,
    collection,
    rows.map(row => row.place_index),
  );
}

async function writeSearchTokens(database, postingsByToken) {
  const typoDictionary = [];
  await forEachBatch([...postingsByToken.keys()], tokens => {
    tokens.forEach(token => addToTypoDictionary(typoDictionary, token));
    return insertRows(
      database,
      'search_tokens',
      tokens.map(token => [token, JSON.stringify(postingsByToken.get(token))]),
    );
  });
  for (const group of typoDictionary) {
    await insertPage(database, 'typoDictionary', [group]);
  }
}

async function writeTables(database, guide) {
  for (const statement of CREATE_TABLE_STATEMENTS) {
    await database.executeSql(statement);
  }
  for (const collection of IN_MEMORY_COLLECTIONS) {
    await forEachRecordBatch(guide, collection, records =>
      insertPage(database, collection, records),
    );
  }
  await forEachRecordBatch(guide, 'reviews', reviews =>
    insertRows(
      database,
      'reviews',
      reviews.map(({placeId, ...review}) => [placeId, JSON.stringify(review)]),
    ),
  );
  const indexBuilder = createSearchIndexBuilder();
  await writePlaces(database, guide, indexBuilder);
  await writeNameOrder(database, 'nameOrderRu', 'sort_key_ru');
  await writeNameOrder(database, 'nameOrderEn', 'sort_key_en');
  await writeSearchTokens(database, indexBuilder.postingsByToken);
  await database.executeSql(
    'INSERT INTO metadata SELECT ?, count(*) FROM pages',
    [DATABASE_SCHEMA_VERSION],
  );
}

/**
 * Validates the records of `guide` and writes them into an empty database, in
 * one transaction. The library's `transaction` cannot wait between statements,
 * so this one is explicit, on a connection that nothing else uses.
 */
export async function writeGuideDatabase(database, guide) {
  await database.executeSql('BEGIN');
  try {
    await writeTables(database, guide);
    await database.executeSql('COMMIT');
  } catch (error) {
    await database
      .executeSql('ROLLBACK')
      // SQLite has already rolled back after some errors, such as a full disk.
      .catch(rollbackError => logger.warn('No rollback', rollbackError));
    throw error;
  }
}
