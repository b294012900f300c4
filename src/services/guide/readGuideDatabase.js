import {DATABASE_SCHEMA_VERSION} from './databaseSchema';
import {decodeSummary} from './placeSummaries';

// Under SQLite's 999 parameters.
const MAX_TOKENS_PER_QUERY = 900;
// The character after "z": tokens consist of digits and a–z.
const TOKEN_UPPER_BOUND = '{';

/** Reads everything that the app keeps in memory. Rejects for an outdated or incomplete database. */
export async function readCollections(database) {
  const [metadata] = await database.selectRows('SELECT * FROM metadata');
  if (metadata?.schema_version !== DATABASE_SCHEMA_VERSION) {
    throw new Error(
      `schema_version=${metadata?.schema_version}, expected ${DATABASE_SCHEMA_VERSION}`,
    );
  }
  const pages = await database.selectRows(
    'SELECT collection, records_json FROM pages ORDER BY page_index',
  );
  if (pages.length !== metadata.page_count) {
    throw new Error(
      `page count=${pages.length}, expected ${metadata.page_count}`,
    );
  }
  const readCollection = collection =>
    [].concat(
      ...pages
        .filter(page => page.collection === collection)
        .map(page => JSON.parse(page.records_json)),
    );
  const openingSchedules = readCollection('openingSchedules');

  return {
    places: readCollection('summaries').map(values =>
      decodeSummary(values, openingSchedules),
    ),
    towns: readCollection('towns'),
    events: readCollection('events'),
    climateNormals: readCollection('climateNormals'),
    practicalFacts: readCollection('practicalFacts'),
    typoDictionary: readCollection('typoDictionary'),
    nameOrders: {
      ru: readCollection('nameOrderRu'),
      en: readCollection('nameOrderEn'),
    },
  };
}

/** The `{token, postings}` of every token that starts with `prefix` (unless null) or is in `tokens`. */
export async function findPostings(database, {prefix, tokens}) {
  const boundTokens = tokens.slice(0, MAX_TOKENS_PER_QUERY);
  const rows = await database.selectRows(
    `SELECT token, postings_json FROM search_tokens
     WHERE (token >= ? AND token < ?) OR token IN (${boundTokens
       .map(() => '?')
       .join()})`,
    [
      ...(prefix === null ? ['', ''] : [prefix, prefix + TOKEN_UPPER_BOUND]),
      ...boundTokens,
    ],
  );
  return rows.map(row => ({
    token: row.token,
    postings: JSON.parse(row.postings_json),
  }));
}

/** The full place with its photos, and its reviews newest first. */
export async function readPlace(database, id) {
  const [placeRows, reviewRows] = await Promise.all([
    database.selectRows('SELECT place_json FROM places WHERE id = ?', [id]),
    database.selectRows('SELECT review_json FROM reviews WHERE place_id = ?', [
      id,
    ]),
  ]);
  if (placeRows.length === 0) {
    throw new Error(`no row for place id=${id}`);
  }
  const reviews = reviewRows
    .map(row => JSON.parse(row.review_json))
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  return {...JSON.parse(placeRows[0].place_json), reviews};
}
