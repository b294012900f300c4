// Lets PostgreSQL cancel a slow statement before the client's own timeout closes the connection.
const CLIENT_TIMEOUT_MARGIN_MS = 500;

/** The `createPool` options that bound the time a request can wait for the database. */
export function getServerPoolOptions({databasePoolSize, statementTimeoutMs}) {
  return {
    max: databasePoolSize,
    statement_timeout: statementTimeoutMs,
    // Covers a connection that drops packets, where no cancellation can arrive.
    query_timeout: statementTimeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
  };
}
