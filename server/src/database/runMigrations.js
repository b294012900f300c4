import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {runner} from 'node-pg-migrate';
import {
  getCurrentSchema,
  listAppliedMigrations,
} from '../queries/migrations.js';

const MIGRATION_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../migrations',
);

/** Applies the pending migrations in the connection's current schema and returns their names. */
export async function runMigrations(pool) {
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      schema: await getCurrentSchema(client),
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

export async function listPendingMigrations(pool) {
  const appliedNames = await listAppliedMigrations(pool);
  return (await readdir(MIGRATION_DIRECTORY))
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => path.basename(fileName, '.sql'))
    .filter(name => !appliedNames.includes(name));
}
