import path from 'node:path';
import {runner} from 'node-pg-migrate';

const MIGRATION_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../migrations',
);

/** Applies the pending migrations in the connection's current schema and returns their names. */
export async function runMigrations(pool) {
  const client = await pool.connect();
  try {
    const {rows} = await client.query('SELECT current_schema()');
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      schema: rows[0].current_schema,
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map(migration => migration.name);
  } finally {
    client.release();
  }
}
