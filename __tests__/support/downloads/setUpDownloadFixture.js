import {loadSqlJs} from '../loadSqlJs';
import {createFakeFileHost} from './createFakeFileHost';
import {
  copyDeviceState,
  launchDownloadServices,
  listFilePaths,
  waitUntilIdle,
} from './launchDownloadServices';

export const MIB = 1024 * 1024;

/**
 * Registers hooks that give each test a running app with nothing installed,
 * and a host with version 1 of every item. The returned object has `host` and
 * the services and stand-ins of the current launch.
 */
export function setUpDownloadFixture() {
  let sqlJs;

  async function launchApp(options) {
    const {host} = fixture;
    Object.assign(
      fixture,
      await launchDownloadServices({host, sqlJs, ...options}),
    );
    await waitUntilIdle();
  }

  const fixture = {
    getItem: id => fixture.downloads.getState().items[id],
    getGuidePlaceName: () => fixture.guide.getState().places[0]?.nameEn,
    listRangeStarts: () => fixture.host.fileRequests.map(({start}) => start),

    /** The files that are in no installed directory. */
    listUninstalledFiles() {
      const directories = Object.values(
        fixture.downloads.getState().items,
      ).flatMap(item => item.installed?.directory ?? []);
      return listFilePaths(fixture.deviceState).filter(
        path => !directories.some(directory => path.startsWith(directory)),
      );
    },

    hasTiles: id =>
      fixture.deviceState.files.has(
        `${fixture.getItem(id).installed?.directory}/6/35/23.png`,
      ),

    /** Applies `fault` to every file request from `byteOffset` on, until `clearFaults`. */
    setFault(fault, byteOffset = 0) {
      fixture.host.selectFault = ({start}) =>
        start >= byteOffset ? fault : null;
    },

    /** Also empties the request log. */
    clearFaults() {
      fixture.host.selectFault = () => null;
      fixture.host.fileRequests.length = 0;
    },

    async runDownload(id) {
      await fixture.downloads.startDownload(id);
      await waitUntilIdle();
    },

    async publishItem(id, options) {
      const entry = fixture.host.publishItem(id, options);
      await fixture.downloads.refreshManifest();
      return entry;
    },

    async setNetworkType(type) {
      fixture.netInfo.setNetworkType(type);
      await waitUntilIdle();
    },

    /** Kills the app: the next launch sees only what was on disk at this moment. */
    async restartApp(options) {
      const deviceState = copyDeviceState(fixture.deviceState);
      fixture.downloads.dispose();
      await launchApp({deviceState, ...options});
    },
  };

  beforeAll(async () => {
    sqlJs = await loadSqlJs();
  });

  beforeEach(async () => {
    jest.useFakeTimers();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    fixture.host = createFakeFileHost();
    ['guide', 'coast', 'central', 'north'].forEach(id =>
      fixture.host.publishItem(id),
    );
    await launchApp();
  });

  afterEach(() => {
    fixture.downloads.dispose();
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  return fixture;
}
