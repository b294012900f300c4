import {createStore} from '../createStore';
import {createTaskQueue} from '../createTaskQueue';
import {logger} from '../logger';
import {validateGuideHeader} from './guideSchemas';
import {buildContent, openGuide} from './openGuide';
import {deleteDatabase, openDatabase} from './sqliteDatabase';
import {writeGuideDatabase} from './writeGuideDatabase';

const EMPTY_CONTENT = {version: null, ...buildContent({})};
const EMPTY_LIST = {places: [], unknownHoursCount: 0};

const getDatabaseName = sha256 => `guide-${sha256}.db`;

/**
 * The installed guide: its lists in memory, and its details and search index in
 * SQLite. The database is derived from the bundle's guide.json, and is rebuilt
 * whenever it cannot be read. An installation is `{version, sha256, directory}`.
 */
export function createGuideService({sqlite, readJsonFile, getFileUri}) {
  const store = createStore({status: 'loading', ...EMPTY_CONTENT});
  let activeGuide = null;
  // Building, opening and deleting databases must not interleave.
  const enqueueTask = createTaskQueue();

  const isActive = sha256 => activeGuide?.installation.sha256 === sha256;

  async function buildDatabase({sha256, directory}) {
    const databaseName = getDatabaseName(sha256);
    const guide = await readJsonFile(`${directory}/guide.json`);
    validateGuideHeader(guide);
    await deleteDatabase(sqlite, databaseName);
    try {
      const database = await openDatabase(sqlite, databaseName);
      await writeGuideDatabase(database, guide).finally(database.close);
    } catch (error) {
      await deleteDatabase(sqlite, databaseName);
      throw error;
    }
  }

  async function rebuildGuide(installation, cause) {
    logger.warn('Rebuilding the guide database', cause);
    await buildDatabase(installation);
    return openGuide(sqlite, getDatabaseName(installation.sha256));
  }

  function publishGuide(guide, installation) {
    activeGuide = {...guide, installation};
    store.setState({
      status: 'ready',
      version: installation.version,
      ...guide.content,
    });
  }

  function clearGuide(status) {
    activeGuide = null;
    store.setState({status, ...EMPTY_CONTENT});
  }

  async function deactivateGuide() {
    const previousGuide = activeGuide;
    clearGuide('absent');
    await previousGuide?.close();
  }

  async function switchGuide(installation) {
    if (isActive(installation.sha256)) {
      publishGuide(activeGuide, installation);
      return;
    }
    const previousGuide = activeGuide;
    try {
      const guide = await openGuide(
        sqlite,
        getDatabaseName(installation.sha256),
      ).catch(error => rebuildGuide(installation, error));
      publishGuide(guide, installation);
    } catch (error) {
      if (previousGuide === null) {
        clearGuide('error');
      }
      throw error;
    }
    await previousGuide?.close();
  }

  /** The lists stay usable during the rebuild. */
  async function repairActiveGuide(cause) {
    const {installation, close} = activeGuide;
    await close();
    try {
      publishGuide(await rebuildGuide(installation, cause), installation);
    } catch (error) {
      logger.warn('Could not rebuild the guide database', error);
      clearGuide('error');
    }
  }

  /** Resolves to null without a guide. A failed read is repeated once, on a repaired or newer guide. */
  async function readActiveGuide(readGuide) {
    const guide = activeGuide;
    try {
      return guide && (await readGuide(guide));
    } catch (error) {
      await enqueueTask(
        () => activeGuide === guide && repairActiveGuide(error),
      );
      return activeGuide && readGuide(activeGuide);
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    /**
     * Builds the installation's database while the active one stays usable.
     * Rejects with `code: 'appOutdated'` for a newer `formatVersion`.
     */
    prepareInstallation: installation =>
      enqueueTask(async () => {
        if (!isActive(installation.sha256)) {
          await buildDatabase(installation);
        }
      }),

    /** Switches to an installation, or to none. On rejection the previous one stays active. */
    activateInstallation: installation =>
      enqueueTask(() =>
        installation === null ? deactivateGuide() : switchGuide(installation),
      ),

    discardInstallation: sha256 =>
      enqueueTask(async () => {
        if (isActive(sha256)) {
          await deactivateGuide();
        }
        await deleteDatabase(sqlite, getDatabaseName(sha256));
      }),

    getPhotoUri: relativePath =>
      activeGuide &&
      getFileUri(`${activeGuide.installation.directory}/${relativePath}`),

    /** Resolves to the full place with `bundleVersion`, `photos` and `reviews`, or to null. */
    getPlaceDetail: id =>
      readActiveGuide(async ({content, installation, readPlace}) =>
        content.placesById.has(id)
          ? {...(await readPlace(id)), bundleVersion: installation.version}
          : null,
      ),

    /** Resolves to the `matches` of `listPlaces`, or to null for a blank query. */
    async searchPlaces(query) {
      if (query.trim() === '') {
        return null;
      }
      return readActiveGuide(async ({searchPlaces, listPlaces}) => ({
        ...(await searchPlaces(query)),
        listPlaces,
      }));
    },

    /**
     * Returns `{places, unknownHoursCount}` for
     * `{matches, chipId, filters, sort, origin, language, localTime}`.
     */
    listPlaces(options) {
      if (activeGuide === null) {
        return EMPTY_LIST;
      }
      // Matches index the places of the guide that they were found in.
      return (options.matches ?? activeGuide).listPlaces(options);
    },
  };
}
