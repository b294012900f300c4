require('../registerBabel');
const initSqlJs = require('sql.js');
const {
  createGuideService,
} = require('../../src/services/guide/createGuideService');
const {createFakeSqlite} = require('../standIns/createFakeSqlite');

/** The app's guide service on sql.js, with `guide` (a parsed guide.json) installed. */
async function installGuide(guide) {
  const installation = {version: 1, sha256: 'evaluation', directory: ''};
  const guideService = createGuideService({
    sqlite: createFakeSqlite({sqlJs: await initSqlJs()}),
    readJsonFile: async () => guide,
    getFileUri: filePath => filePath,
  });
  await guideService.prepareInstallation(installation);
  await guideService.activateInstallation(installation);
  return guideService;
}

module.exports = {installGuide};
