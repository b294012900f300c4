/** Calls `runQueries(client)` in one transaction and returns its result; any error rolls it back. */
export async function runInTransaction(pool, runQueries) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls back, also when it can no longer run ROLLBACK.
    client.release(true);
    throw error;
  }
}
