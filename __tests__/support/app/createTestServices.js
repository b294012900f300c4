import {createFakeAppState} from '../../../dev/standIns/createFakeAppState';
import {createFakeFileSystem} from '../../../dev/standIns/createFakeFileSystem';
import {createFakeGeolocation} from '../../../dev/standIns/createFakeGeolocation';
import {createFakeNetInfo} from '../../../dev/standIns/createFakeNetInfo';
import {createFakeSqlite} from '../../../dev/standIns/createFakeSqlite';
import {createFakeStorage} from '../../../dev/standIns/createFakeStorage';
import {createFakeZipArchive} from '../../../dev/standIns/createFakeZipArchive';
import {fakeMaps} from '../../../dev/standIns/fakeMaps';
import {getFileUri} from '../../../src/platform/localFiles';
import {createServices} from '../../../src/services/createServices';
import {loadSqlJs} from '../loadSqlJs';
import {createTestNetwork} from './createTestNetwork';
import {KOTOR} from './points';

/**
 * The real services, not yet initialised, over stand-ins that keep their data in
 * `deviceState`. Resolves to `services` and the stand-ins that a test controls.
 */
export async function createTestServices({
  apiBaseUrl,
  clock,
  deviceState,
  networkType = 'wifi',
  position = KOTOR,
  permission = 'granted',
  deviceLanguage = 'en-GB',
  adProvider,
}) {
  const netInfo = createFakeNetInfo(networkType);
  const network = createTestNetwork({netInfo});
  const fileSystem = createFakeFileSystem({files: deviceState.files});
  const geolocation = createFakeGeolocation({clock, position, permission});
  const standIns = {
    appState: createFakeAppState(),
    fileSystem,
    geolocation,
    netInfo,
    storage: createFakeStorage(deviceState.entries),
    openSystemSettings: jest.fn(),
    openUrl: jest.fn(),
  };
  jest.spyOn(globalThis, 'fetch').mockImplementation(network.fetch);

  const services = createServices({
    ...standIns,
    adProvider,
    apiBaseUrl,
    clock,
    maps: fakeMaps,
    sqlite: createFakeSqlite({
      sqlJs: await loadSqlJs(),
      databases: deviceState.databases,
    }),
    zipArchive: createFakeZipArchive({fileSystem}),
    checkLocationPermission: geolocation.checkLocationPermission,
    getDeviceLanguage: () => deviceLanguage,
    getFileUri,
    readJsonFile: fileSystem.readJsonFile,
    requestLocationPermission: geolocation.requestLocationPermission,
  });
  return {...standIns, network, deviceState, services};
}
