const {importServerModule} = require('./serverProject');
const {SetupError} = require('./SetupError');

/** Creates the database at `databaseUrl` if it is absent, and returns a pool for it. */
async function openDevelopmentDatabase(databaseUrl) {
  const {createDatabaseIfAbsent} = await importServerModule(
    'test/support/createDatabaseIfAbsent.js',
  );
  const {createPool} = await importServerModule('src/database/createPool.js');
  try {
    await createDatabaseIfAbsent(databaseUrl);
  } catch (error) {
    // The address is shown without its user name and password.
    const {host, pathname} = new URL(databaseUrl);
    throw new SetupError(
      `Cannot use PostgreSQL at ${host}${pathname}: ${error.message || error.code}. ` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://user:password@host:port/database in the environment or .env.',
    );
  }
  return createPool(databaseUrl);
}

module.exports = {openDevelopmentDatabase};
