/**
 * A database with another version is rebuilt from the bundle. Raise it after any
 * change to what is stored: the tables, the summaries, the name order, or the
 * search keys and shares, which depend on the vocabulary.
 */
export const DATABASE_SCHEMA_VERSION = 4;

export const CREATE_TABLE_STATEMENTS = [
  'CREATE TABLE metadata (schema_version INTEGER NOT NULL, page_count INTEGER NOT NULL)',
  // What the app keeps in memory, as JSON arrays: the native bridge is slow per
  // row and column, and JSON.parse is fast.
  `CREATE TABLE pages (
     page_index INTEGER PRIMARY KEY,
     collection TEXT NOT NULL,
     records_json TEXT NOT NULL
   )`,
  `CREATE TABLE places (
     place_index INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     sort_key_ru TEXT NOT NULL,
     sort_key_en TEXT NOT NULL,
     place_json TEXT NOT NULL
   )`,
  'CREATE TABLE reviews (place_id TEXT NOT NULL, review_json TEXT NOT NULL)',
  'CREATE INDEX reviews_place_id ON reviews (place_id)',
  `CREATE TABLE search_tokens (
     token TEXT PRIMARY KEY,
     postings_json TEXT NOT NULL
   ) WITHOUT ROWID`,
];
