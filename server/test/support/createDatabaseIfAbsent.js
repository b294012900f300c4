import pg from 'pg';

const UNKNOWN_DATABASE_CODE = '3D000';
// A parallel process can create the database between the check and CREATE DATABASE.
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl) {
  const maintenanceUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(maintenanceUrl.pathname.slice(1));
  maintenanceUrl.pathname = '/postgres';
  try {
    await runStatement(
      maintenanceUrl.href,
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`,
    );
  } catch (error) {
    if (!DUPLICATE_DATABASE_CODES.includes(error.code)) {
      throw error;
    }
  }
}

export async function createDatabaseIfAbsent(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}
