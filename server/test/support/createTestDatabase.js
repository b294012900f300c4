import {randomBytes} from 'node:crypto';
import {loadEnvFile} from '../../src/config.js';
import {createPool} from '../../src/database/createPool.js';
import {runMigrations} from '../../src/database/runMigrations.js';
import {createDatabaseIfAbsent} from './createDatabaseIfAbsent.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/putokaz_test';

/**
 * Creates a migrated schema of its own in the database at `DATABASE_URL`, so
 * that tests run in parallel, need no CREATEDB privilege and touch no other data.
 */
export async function createTestDatabase() {
  loadEnvFile();
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  await createDatabaseIfAbsent(url.href);

  const schemaName = `test_${randomBytes(6).toString('hex')}`;
  url.searchParams.set('options', `-csearch_path=${schemaName}`);
  const pool = createPool(url.href);
  await pool.query(`CREATE SCHEMA ${schemaName}`);
  await runMigrations(pool);

  return {
    pool,
    databaseUrl: url.href,
    async dropSchema() {
      await pool.query(`DROP SCHEMA ${schemaName} CASCADE`);
      await pool.end();
    },
  };
}
