import pg from 'pg';

/**
 * Inserts `records` with one statement. Their keys are column names: an absent
 * column becomes NULL rather than its default, and any other key is ignored.
 */
export async function insertRecords(client, tableName, records) {
  const table = pg.escapeIdentifier(tableName);
  await client.query(
    `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
    [JSON.stringify(records)],
  );
}
