import initSqlJs from 'sql.js';

let sqlJsPromise;

/** The initialised sql.js module that `createFakeSqlite` takes. */
export function loadSqlJs() {
  sqlJsPromise ??= initSqlJs();
  return sqlJsPromise;
}
