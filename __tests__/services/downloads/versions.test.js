import {
  buildVersionedGuide,
  createFakeFileHost,
} from '../../support/downloads/createFakeFileHost';
import {
  copyDeviceState,
  waitUntilIdle,
} from '../../support/downloads/launchDownloadServices';
import {
  MIB,
  setUpDownloadFixture,
} from '../../support/downloads/setUpDownloadFixture';

const app = setUpDownloadFixture();

describe('the manifest', () => {
  test('is refreshed at start', async () => {
    app.host.publishItem('coast');

    await app.restartApp();

    expect(app.getItem('coast').remote.version).toBe(2);
  });

  test('is refreshed when the connection returns', async () => {
    await app.setNetworkType('none');
    app.host.publishItem('coast');

    await app.setNetworkType('wifi');

    expect(app.getItem('coast').remote.version).toBe(2);
  });

  test('stays known after a failed refresh', async () => {
    app.host.manifestFault = '500';

    await app.downloads.refreshManifest();

    expect(app.downloads.getState().manifestStatus).toBe('error');
    expect(app.getItem('coast').remote.version).toBe(1);
  });

  test('is fetched by a download requested before any is known', async () => {
    app.host.manifestFault = '500';
    await app.restartApp({deviceState: copyDeviceState()});
    app.host.manifestFault = null;

    await app.runDownload('guide');

    expect(app.getItem('guide').state).toBe('downloaded');
  });

  test('that cannot be fetched fails the first download', async () => {
    app.host.manifestFault = '500';
    await app.restartApp({deviceState: copyDeviceState()});

    await app.runDownload('guide');

    expect(app.getItem('guide').error).toEqual({code: 'network'});
  });

  test('without an item leaves that item not downloaded', async () => {
    app.host = createFakeFileHost();
    await app.restartApp();

    await app.runDownload('coast');

    expect(app.getItem('coast')).toMatchObject({
      state: 'not_downloaded',
      remote: null,
    });
  });
});

describe('with version 1 installed', () => {
  beforeEach(async () => {
    await app.runDownload('guide');
    await app.runDownload('coast');
    app.clearFaults();
  });

  test('a higher version marks the item update_available', async () => {
    await app.publishItem('coast');

    expect(app.getItem('coast').state).toBe('update_available');
  });

  test('a higher version with the installed bytes is no update', async () => {
    await app.publishItem('coast', {
      sha256: app.getItem('coast').installed.sha256,
    });

    expect(app.getItem('coast').state).toBe('downloaded');
  });

  test('Update replaces the files and the database', async () => {
    await app.publishItem('guide');

    await app.runDownload('guide');

    expect(app.getGuidePlaceName()).toBe('Version 2');
    expect(app.listUninstalledFiles()).toEqual([]);
    expect(app.deviceState.databases.size).toBe(1);
  });

  test('the installation stays identical while an update transfers', async () => {
    const {installed} = app.getItem('coast');
    await app.publishItem('coast', {paddingBytes: MIB});
    app.setFault('stall', MIB);

    await app.runDownload('coast');

    expect(app.getItem('coast').installed).toBe(installed);
  });

  test('Cancel after a failure at 40% keeps version 1 and no partial file', async () => {
    await app.publishItem('coast', {paddingBytes: 5 * MIB});
    app.setFault('500', 2 * MIB);
    await app.runDownload('coast');

    await app.downloads.cancelDownload('coast');

    expect(app.getItem('coast')).toMatchObject({
      state: 'update_available',
      installed: {version: 1},
    });
    expect(app.hasTiles('coast')).toBe(true);
    expect(app.listUninstalledFiles()).toEqual([]);
  });

  test('an altered byte fails the checksum and keeps version 1', async () => {
    await app.publishItem('guide');
    app.setFault('corruptByte');

    await app.runDownload('guide');

    expect(app.getItem('guide').error).toEqual({code: 'checksum'});
    expect(app.getGuidePlaceName()).toBe('Version 1');
  });

  test('Retry after a checksum failure starts from byte 0', async () => {
    await app.publishItem('guide', {paddingBytes: MIB});
    app.setFault('corruptByte', MIB);
    await app.runDownload('guide');
    app.clearFaults();

    await app.runDownload('guide');

    expect(app.listRangeStarts()).toEqual([0, MIB]);
    expect(app.getGuidePlaceName()).toBe('Version 2');
  });

  test('a newer formatVersion in the manifest is not downloaded', async () => {
    await app.publishItem('guide', {formatVersion: 2});

    await app.runDownload('guide');

    expect(app.getItem('guide').error).toEqual({code: 'appOutdated'});
    expect(app.host.fileRequests).toEqual([]);
    expect(app.getGuidePlaceName()).toBe('Version 1');
  });

  test('a newer formatVersion inside the bundle is not installed', async () => {
    app.host.publishGuide(buildVersionedGuide(2, {formatVersion: 2}), {
      formatVersion: 1,
    });
    await app.downloads.refreshManifest();

    await app.runDownload('guide');

    expect(app.getItem('guide').error).toEqual({code: 'appOutdated'});
    expect(app.getGuidePlaceName()).toBe('Version 1');
    expect(app.listUninstalledFiles()).toEqual([]);
  });

  test('appOutdated is forgotten at start, when the app may be newer', async () => {
    await app.publishItem('guide', {formatVersion: 2});
    await app.runDownload('guide');

    await app.restartApp();

    expect(app.getItem('guide').state).toBe('update_available');
  });
});

describe('a version published mid-download', () => {
  let oldEntry;
  let newEntry;

  beforeEach(async () => {
    oldEntry = await app.publishItem('coast', {paddingBytes: MIB});
    app.setFault('stall', MIB);
    await app.runDownload('coast');
    await app.setNetworkType('none');
    newEntry = app.host.publishItem('coast', {paddingBytes: MIB});
    app.clearFaults();
  });

  test('is offered as an update after the started version completes', async () => {
    await app.setNetworkType('wifi');

    expect(app.host.fileRequests).toMatchObject([
      {path: oldEntry.url, start: MIB},
    ]);
    expect(app.getItem('coast').state).toBe('update_available');
  });

  test('is downloaded from byte 0 when the started file is gone', async () => {
    app.host.pruneItem('coast');
    newEntry = app.host.publishItem('coast', {paddingBytes: MIB});

    await app.setNetworkType('wifi');

    expect(app.host.fileRequests.slice(-2)).toMatchObject([
      {path: newEntry.url, start: 0},
      {path: newEntry.url, start: MIB},
    ]);
    expect(app.getItem('coast').installed.sha256).toBe(newEntry.sha256);
    expect(app.listUninstalledFiles()).toEqual([]);
  });

  test('is what Retry downloads', async () => {
    app.setFault('500');
    await app.setNetworkType('wifi');
    app.clearFaults();

    await app.downloads.startDownload('coast');
    await waitUntilIdle();

    expect(app.host.fileRequests[0]).toMatchObject({
      path: newEntry.url,
      start: 0,
    });
  });
});
