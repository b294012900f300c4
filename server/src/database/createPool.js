import pg from 'pg';

// A DATE stays `YYYY-MM-DD` text; pg would otherwise convert it in the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);

const CONNECTION_TIMEOUT_MS = 3000;

export function createPool(databaseUrl, poolOptions = {}) {
  return new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...poolOptions,
  });
}
