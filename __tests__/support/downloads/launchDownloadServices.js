import {createFakeClock} from '../../../dev/standIns/createFakeClock';
import {createFakeFileSystem} from '../../../dev/standIns/createFakeFileSystem';
import {createFakeNetInfo} from '../../../dev/standIns/createFakeNetInfo';
import {createFakeSqlite} from '../../../dev/standIns/createFakeSqlite';
import {createFakeStorage} from '../../../dev/standIns/createFakeStorage';
import {createFakeZipArchive} from '../../../dev/standIns/createFakeZipArchive';
import {createApiClient} from '../../../src/services/api/createApiClient';
import {createConnectivityService} from '../../../src/services/connectivity/createConnectivityService';
import {createDownloadManager} from '../../../src/services/downloads/createDownloadManager';
import {createGuideService} from '../../../src/services/guide/createGuideService';
import {createSavedItemsService} from '../../../src/services/savedItems/createSavedItemsService';
import {createSettingsService} from '../../../src/services/settings/createSettingsService';
import {createPersistence} from '../../../src/services/storage/createPersistence';
import {BASE_URL} from './createFakeFileHost';

const RETRY_SEQUENCE_MS = 60 * 1000;

/** A copy of everything that survives a kill; empty without an argument. */
export function copyDeviceState({files, entries, databases} = {}) {
  return {
    files: new Map(files),
    entries: new Map(entries),
    databases: new Map(databases),
  };
}

/** Needs fake timers. Runs every pending step and retry, but not the timeout of a stalled chunk. */
export const waitUntilIdle = () =>
  jest.advanceTimersByTimeAsync(RETRY_SEQUENCE_MS);

export const listFilePaths = ({files}) =>
  [...files.keys()].filter(path => files.get(path) !== null).sort();

/**
 * Starts the real services on stand-ins that keep their data in `deviceState`.
 * `prepareStandIns` may replace their methods before anything runs.
 */
export async function launchDownloadServices({
  host,
  sqlJs,
  deviceState = copyDeviceState(),
  networkType = 'wifi',
  documentDirectoryPath,
  onFileChange,
  onDatabaseChange,
  prepareStandIns = () => {},
}) {
  const clock = createFakeClock('2027-07-15T10:00:00Z');
  const netInfo = createFakeNetInfo(networkType);
  const storage = createFakeStorage(deviceState.entries);
  const fileSystem = createFakeFileSystem({
    files: deviceState.files,
    onChange: onFileChange,
    fetch: host.fetch,
    isOnline: () => netInfo.getNetworkType() !== 'none',
    documentDirectoryPath,
  });
  const zipArchive = createFakeZipArchive({fileSystem});
  const sqlite = createFakeSqlite({
    sqlJs,
    databases: deviceState.databases,
    onChange: onDatabaseChange,
  });
  const standIns = {netInfo, storage, fileSystem, zipArchive, sqlite};
  prepareStandIns(standIns);
  jest.spyOn(globalThis, 'fetch').mockImplementation(host.fetch);

  const persistence = createPersistence({storage, clock});
  const connectivity = createConnectivityService({
    netInfo,
    apiBaseUrl: BASE_URL,
  });
  const settings = createSettingsService({
    persistence,
    getDeviceLanguage: () => 'en',
  });
  const savedItems = createSavedItemsService({persistence, clock});
  const guide = createGuideService({
    sqlite,
    readJsonFile: fileSystem.readJsonFile,
    getFileUri: path => `file://${path}`,
  });
  const downloads = createDownloadManager({
    fileSystem,
    zipArchive,
    apiClient: createApiClient({baseUrl: BASE_URL}),
    persistence,
    connectivity,
    settings,
    clock,
    guideInstaller: guide,
  });

  for (const service of [connectivity, settings, savedItems, downloads]) {
    await service.initialize();
  }
  return {...standIns, deviceState, settings, savedItems, guide, downloads};
}
