import pg from 'pg';

// A DATE stays `YYYY-MM-DD` text; pg would otherwise convert it in the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);

const CONNECTION_TIMEOUT_MS = 3000;

// An `error` event with no listener ends the process. A lost connection needs no
// handling here: its query rejects, and the pool connects again on demand.
function ignoreConnectionLoss() {}

export function createPool(databaseUrl, poolOptions = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...poolOptions,
  });
  pool.on('error', ignoreConnectionLoss);
  pool.on('connect', client => client.on('error', ignoreConnectionLoss));
  return pool;
}
