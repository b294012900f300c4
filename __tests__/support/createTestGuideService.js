import {createFakeSqlite} from '../../dev/standIns/createFakeSqlite';
import {createGuideService} from '../../src/services/guide/createGuideService';
import {loadSqlJs} from './loadSqlJs';

export function buildInstallation(version) {
  return {version, sha256: `sha${version}`, directory: `/guide/${version}`};
}

/** A guide service whose guide.json of each version is `guidesByVersion[version]`. */
export async function createTestGuideService({
  guidesByVersion,
  databases = new Map(),
  wrapSqlite = sqlite => sqlite,
}) {
  const sqlite = createFakeSqlite({sqlJs: await loadSqlJs(), databases});
  return createGuideService({
    sqlite: wrapSqlite(sqlite),
    async readJsonFile(filePath) {
      const version = filePath.match(/^\/guide\/(\d+)\/guide\.json$/)[1];
      if (!(version in guidesByVersion)) {
        throw new Error(`no file at path=${filePath}`);
      }
      return guidesByVersion[version];
    },
    getFileUri: filePath => `file://${filePath}`,
  });
}

export async function installVersion(guideService, version) {
  await guideService.prepareInstallation(buildInstallation(version));
  await guideService.activateInstallation(buildInstallation(version));
}

export async function createInstalledService(guide) {
  const guideService = await createTestGuideService({
    guidesByVersion: {1: guide},
  });
  await installVersion(guideService, 1);
  return guideService;
}

/** The English names of the results of `query`, best first. */
export async function searchNames(guideService, query, origin = null) {
  const {places} = guideService.listPlaces({
    matches: await guideService.searchPlaces(query),
    sort: 'relevance',
    origin,
    language: 'en',
  });
  return places.map(place => place.nameEn);
}
