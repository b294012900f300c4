const {mkdtemp, rm} = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const {resolveGuideData} = require('../../dev/scripts/guideDataDirectory');
const {
  checkServerPackages,
  createServerCommandRunner,
  importServerModule,
} = require('../../dev/scripts/serverProject');

/** Returns a context for dev/scripts/loadGuideData.js with a schema and an artifact directory of its own. */
async function createDataContext({guideDataDirectory, log = () => {}} = {}) {
  checkServerPackages();
  const guideData = resolveGuideData(guideDataDirectory);
  const {createTestDatabase} = await importServerModule(
    'test/support/createTestDatabase.js',
  );
  const {pool, databaseUrl, dropSchema} = await createTestDatabase();
  const artifactDirectory = await mkdtemp(
    path.join(os.tmpdir(), 'putokaz-artifacts-'),
  );
  const environment = {
    DATABASE_URL: databaseUrl,
    ARTIFACT_DIRECTORY: artifactDirectory,
  };

  return {
    pool,
    artifactDirectory,
    guideData,
    log,
    environment,
    runServerCommand: createServerCommandRunner({environment}),
    async dispose() {
      await dropSchema();
      await rm(artifactDirectory, {recursive: true, force: true});
    },
  };
}

module.exports = {createDataContext};
