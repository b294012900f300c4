import {copyDeviceState} from '../../support/downloads/launchDownloadServices';
import {
  MIB,
  setUpDownloadFixture,
} from '../../support/downloads/setUpDownloadFixture';

const app = setUpDownloadFixture();

function damageDatabases() {
  const {databases} = app.deviceState;
  databases.forEach((bytes, name) =>
    databases.set(name, bytes.slice().fill(7)),
  );
}

test('installed items are usable offline after a restart', async () => {
  await app.runDownload('guide');

  await app.restartApp({networkType: 'none'});

  expect(app.getItem('guide').state).toBe('downloaded');
  expect(app.getGuidePlaceName()).toBe('Version 1');
});

describe('after a kill during a transfer', () => {
  beforeEach(async () => {
    await app.publishItem('coast', {paddingBytes: 3 * MIB});
    app.setFault('stall', 2 * MIB);
    await app.runDownload('coast');
    app.clearFaults();
  });

  test('the download resumes by itself from the saved offset', async () => {
    await app.restartApp();

    expect(app.listRangeStarts()).toEqual([2 * MIB, 3 * MIB]);
    expect(app.getItem('coast').state).toBe('downloaded');
  });

  test('the saved progress shows offline', async () => {
    await app.restartApp({networkType: 'none'});

    expect(app.getItem('coast')).toMatchObject({
      activity: 'waitingForNetwork',
      downloadedBytes: 2 * MIB,
    });
  });
});

test('a complete archive is installed with no network', async () => {
  jest.spyOn(app.zipArchive, 'unzip').mockReturnValue(new Promise(() => {}));
  await app.runDownload('coast');

  await app.restartApp({networkType: 'none'});

  expect(app.getItem('coast').state).toBe('downloaded');
});

test('a failed download waits for Retry after a restart', async () => {
  app.setFault('500');
  await app.runDownload('coast');
  app.clearFaults();

  await app.restartApp();

  expect(app.getItem('coast').state).toBe('failed');
});

test('installations are found after the documents directory moves', async () => {
  await app.runDownload('coast');
  const files = [...app.deviceState.files].map(([path, value]) => [
    path.replace('/documents', '/moved'),
    value,
  ]);

  await app.restartApp({
    deviceState: copyDeviceState({...app.deviceState, files}),
    documentDirectoryPath: '/moved',
  });

  expect(app.hasTiles('coast')).toBe(true);
});

describe('a missing tile directory', () => {
  beforeEach(async () => {
    await app.runDownload('coast');
    await app.fileSystem.unlink(app.getItem('coast').installed.directory);
    await app.restartApp();
  });

  test('is reported at start', () => {
    expect(app.getItem('coast')).toMatchObject({
      state: 'failed',
      error: {code: 'missingFiles'},
      installed: null,
    });
  });

  test('is restored by Retry', async () => {
    await app.runDownload('coast');

    expect(app.hasTiles('coast')).toBe(true);
  });
});

test('a backup restored without the downloads leaves no guide and no database', async () => {
  await app.runDownload('guide');
  app.deviceState.files.clear();

  await app.restartApp();

  expect(app.getItem('guide').error).toEqual({code: 'missingFiles'});
  expect(app.guide.getState().status).toBe('absent');
  expect(app.deviceState.databases.size).toBe(0);
});

test('a damaged database is rebuilt offline from the bundle', async () => {
  await app.runDownload('guide');
  damageDatabases();

  await app.restartApp({networkType: 'none'});

  expect(app.getItem('guide').state).toBe('downloaded');
  expect(app.getGuidePlaceName()).toBe('Version 1');
});

describe('a damaged database with a damaged bundle', () => {
  beforeEach(async () => {
    await app.runDownload('guide');
    damageDatabases();
    await app.fileSystem.writeFile(
      `${app.getItem('guide').installed.directory}/guide.json`,
      '{"formatV',
    );
  });

  test('found while the app runs is replaced by a download request', async () => {
    await app.guide.getPlaceDetail('putokaz-pharmacy');

    await app.runDownload('guide');

    expect(app.getGuidePlaceName()).toBe('Version 1');
  });

  test('marks the guide failed at start', async () => {
    await app.restartApp();

    expect(app.getItem('guide')).toMatchObject({
      state: 'failed',
      error: {code: 'install'},
    });
  });

  test('is replaced by Retry with the same version', async () => {
    await app.restartApp();

    await app.runDownload('guide');

    expect(app.getItem('guide').state).toBe('downloaded');
    expect(app.getGuidePlaceName()).toBe('Version 1');
  });
});

test('a truncated record affects only its own item', async () => {
  await app.runDownload('coast');
  await app.runDownload('north');
  app.deviceState.entries.set('downloads/items/coast', '{"formatVersion":1,');

  await app.restartApp();

  expect(app.getItem('coast').state).toBe('not_downloaded');
  expect(app.getItem('north').state).toBe('downloaded');
});

test('orphan files are removed at start', async () => {
  await app.runDownload('coast');
  const orphanDirectory = `/documents/downloads/coast/${'a'.repeat(64)}`;
  await app.fileSystem.mkdir(orphanDirectory);
  await app.fileSystem.writeFile(`${orphanDirectory}/tile.png`, 'tile');
  await app.fileSystem.writeFile(`${orphanDirectory}.part`, 'archive');
  await app.fileSystem.writeFile('/documents/downloads/chunks/1-1', 'chunk');

  await app.restartApp();

  expect(app.listUninstalledFiles()).toEqual([]);
  expect(app.hasTiles('coast')).toBe(true);
});
