import {API_BASE_URL} from '@env';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, {AxiosError, getAdapter} from 'axios';
import initSqlJs from 'sql.js';
import {createFakeAppState} from '../standIns/createFakeAppState';
import {createFakeFileSystem} from '../standIns/createFakeFileSystem';
import {createFakeGeolocation} from '../standIns/createFakeGeolocation';
import {createFakeNetInfo} from '../standIns/createFakeNetInfo';
import {createFakeSqlite} from '../standIns/createFakeSqlite';
import {createFakeZipArchive} from '../standIns/createFakeZipArchive';
import {
  POSITIONS,
  readControls,
  subscribeToControls,
  updateControls,
} from './controls';
import {createLeafletMaps} from './maps/createLeafletMaps';
import {openMirroredMap} from './mirroredMap';

const DEFAULT_API_BASE_URL = 'http://127.0.0.1:3000';
const FIX_INTERVAL_MS = 5000;

/** With the network control on "None", API requests fail as they do in airplane mode. */
function failRequestsWhileOffline(isOnline) {
  const sendRequest = getAdapter(axios.defaults.adapter);
  axios.defaults.adapter = config =>
    isOnline()
      ? sendRequest(config)
      : Promise.reject(
          new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
        );
}

/** A browser cannot show a `file://` photo, so a stored JPEG gets an object URL. Tiles keep their `file://` template. */
function createFileUriResolver(fileSystem) {
  const objectUrls = new WeakMap();
  return filePath => {
    const bytes = filePath.endsWith('.jpg') && fileSystem.readBytes(filePath);
    if (bytes && !objectUrls.has(bytes)) {
      objectUrls.set(
        bytes,
        URL.createObjectURL(new Blob([bytes], {type: 'image/jpeg'})),
      );
    }
    return bytes ? objectUrls.get(bytes) : `file://${filePath}`;
  };
}

/** A phone finishes a file write before its next AsyncStorage write, and recovery after a kill relies on that order. */
function createOrderedStorage(mirroredMaps) {
  return {
    ...AsyncStorage,
    async setItem(key, text) {
      await Promise.all(mirroredMaps.map(mirroredMap => mirroredMap.flush()));
      await AsyncStorage.setItem(key, text);
    },
  };
}

/** The argument of `createServices`, made of stand-ins that follow the preview's controls. */
export async function createPreviewPlatform() {
  const [files, databases, sqlJs] = await Promise.all([
    openMirroredMap('files'),
    openMirroredMap('databases'),
    initSqlJs({
      locateFile: fileName => `/node_modules/sql.js/dist/${fileName}`,
    }),
  ]);
  let controls = readControls();
  const isOnline = () => controls.network !== 'none';
  const clock = {now: () => Date.now() + controls.clockOffsetMs};
  const appState = createFakeAppState();
  const netInfo = createFakeNetInfo();
  const fileSystem = createFakeFileSystem({
    files: files.map,
    onChange: files.onChange,
    isOnline,
  });
  const geolocation = createFakeGeolocation({
    clock,
    onPermissionChange: permission => updateControls({permission}),
  });

  function applyControls(nextControls) {
    controls = nextControls;
    netInfo.setNetworkType(controls.network);
    fileSystem.setFreeBytes(Number(controls.freeBytes));
    geolocation.setPermission(controls.permission);
    geolocation.setPosition(POSITIONS[controls.position]);
    // On a phone such changes are noticed when the app returns to the foreground.
    appState.setAppState('active');
  }

  applyControls(controls);
  subscribeToControls(applyControls);
  setInterval(
    () => geolocation.setPosition(POSITIONS[controls.position]),
    FIX_INTERVAL_MS,
  );
  failRequestsWhileOffline(isOnline);

  return {
    apiBaseUrl:
      new URLSearchParams(location.search).get('api') ??
      (API_BASE_URL || DEFAULT_API_BASE_URL),
    appState,
    clock,
    fileSystem,
    geolocation,
    netInfo,
    maps: createLeafletMaps({readBytes: fileSystem.readBytes}),
    sqlite: createFakeSqlite({
      sqlJs,
      databases: databases.map,
      onChange: databases.onChange,
      scheduleTask: task => setTimeout(task),
    }),
    storage: createOrderedStorage([files, databases]),
    zipArchive: createFakeZipArchive({fileSystem}),
    checkLocationPermission: geolocation.checkLocationPermission,
    getDeviceLanguage: () => navigator.language,
    getFileUri: createFileUriResolver(fileSystem),
    // Stands for a traveller who allows location in the system settings and comes back.
    openSystemSettings: async () => updateControls({permission: 'granted'}),
    openUrl: async url => window.open(url, '_blank', 'noopener'),
    readJsonFile: fileSystem.readJsonFile,
    requestLocationPermission: geolocation.requestLocationPermission,
  };
}
