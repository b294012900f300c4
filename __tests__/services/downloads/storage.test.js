import {waitUntilIdle} from '../../support/downloads/launchDownloadServices';
import {
  MIB,
  setUpDownloadFixture,
} from '../../support/downloads/setUpDownloadFixture';

const app = setUpDownloadFixture();

/** Calls `callback` once, when `id` reaches `activity`. */
function runOnActivity(id, activity, callback) {
  const unsubscribe = app.downloads.subscribe(() => {
    if (app.getItem(id).activity === activity) {
      unsubscribe();
      callback();
    }
  });
}

describe('free space', () => {
  test('below 1.2 × sizeBytes refuses the download and says how much to free', async () => {
    const {sizeBytes} = app.getItem('coast').remote;
    app.fileSystem.setFreeBytes(Math.ceil(1.2 * sizeBytes) - 7);

    await app.runDownload('coast');

    expect(app.getItem('coast').error).toEqual({
      code: 'storage',
      missingBytes: 7,
    });
    expect(app.host.fileRequests).toEqual([]);
  });

  test('too small to unpack keeps the archive, and freeing missingBytes is enough', async () => {
    const {sizeBytes} = await app.publishItem('coast', {paddingBytes: MIB});
    app.fileSystem.setFreeBytes(Math.round(2.1 * sizeBytes));
    await app.runDownload('coast');
    const {freeBytes} = app.downloads.getState();
    app.fileSystem.setFreeBytes(
      freeBytes + app.getItem('coast').error.missingBytes,
    );
    app.clearFaults();

    await app.runDownload('coast');

    expect(app.getItem('coast').state).toBe('downloaded');
    expect(app.host.fileRequests).toEqual([]);
  });

  test('running out during an update fails it and keeps the old data', async () => {
    await app.runDownload('guide');
    await app.publishItem('guide', {paddingBytes: 2 * MIB});
    app.host.selectFault = ({start}) => {
      if (start === MIB) {
        app.fileSystem.setFreeBytes(100);
      }
    };

    await app.runDownload('guide');

    expect(app.getItem('guide')).toMatchObject({
      state: 'failed',
      error: {code: 'storage', missingBytes: expect.any(Number)},
    });
    expect(app.getGuidePlaceName()).toBe('Version 1');
  });

  test('is read again after Delete', async () => {
    const {freeBytes} = app.downloads.getState();
    await app.runDownload('coast');

    await app.downloads.deleteItem('coast');

    expect(app.downloads.getState().freeBytes).toBe(freeBytes);
  });
});

describe('a full AsyncStorage', () => {
  const rejectWrites = () =>
    jest
      .spyOn(app.storage, 'setItem')
      .mockRejectedValue(new Error('database or disk is full'));

  test('at the switch keeps the old guide active', async () => {
    await app.runDownload('guide');
    await app.publishItem('guide');
    runOnActivity('guide', 'installing', rejectWrites);

    await app.runDownload('guide');

    expect(app.getItem('guide').error).toEqual({code: 'storage'});
    expect(app.getGuidePlaceName()).toBe('Version 1');
  });

  test('fails a download before it writes a file that a restart would discard', async () => {
    rejectWrites();

    await app.runDownload('coast');

    expect(app.getItem('coast').error).toEqual({code: 'storage'});
    expect(app.host.fileRequests).toEqual([]);
  });

  test('after a Cancel during the switch leaves a usable guide for the next start', async () => {
    await app.runDownload('guide');
    await app.publishItem('guide');
    const {setItem} = app.storage;
    runOnActivity('guide', 'installing', () =>
      rejectWrites().mockImplementationOnce((key, text) => {
        app.downloads.cancelDownload('guide');
        return setItem(key, text);
      }),
    );
    await app.runDownload('guide');

    await app.restartApp();

    expect(app.guide.getState().status).toBe('ready');
  });

  test('does not stop Delete from freeing space', async () => {
    await app.runDownload('coast');
    rejectWrites();

    await app.downloads.deleteItem('coast');

    expect(app.getItem('coast').state).toBe('not_downloaded');
    expect(app.listUninstalledFiles()).toEqual([]);
  });
});

describe.each(['transferring', 'verifying', 'installing'])(
  'while an update is %s',
  activity => {
    beforeEach(async () => {
      await app.runDownload('guide');
      await app.publishItem('guide');
    });

    test('Cancel keeps only the old version', async () => {
      runOnActivity('guide', activity, () =>
        app.downloads.cancelDownload('guide'),
      );

      await app.runDownload('guide');

      expect(app.getItem('guide').state).toBe('update_available');
      expect(app.getGuidePlaceName()).toBe('Version 1');
      expect(app.listUninstalledFiles()).toEqual([]);
    });

    test('Delete removes both versions', async () => {
      runOnActivity('guide', activity, () => app.downloads.deleteItem('guide'));

      await app.runDownload('guide');

      expect(app.getItem('guide').state).toBe('not_downloaded');
      expect(app.guide.getState().status).toBe('absent');
      expect(app.listUninstalledFiles()).toEqual([]);
      expect(app.deviceState.databases.size).toBe(0);
    });
  },
);

test('Cancel stops a stalled chunk and leaves no file', async () => {
  app.setFault('stall');
  await app.runDownload('coast');

  await app.downloads.cancelDownload('coast');
  await waitUntilIdle();

  expect(app.getItem('coast').state).toBe('not_downloaded');
  expect(app.listUninstalledFiles()).toEqual([]);
});

test('Download straight after Delete installs the item again', async () => {
  await app.runDownload('guide');

  app.downloads.deleteItem('guide');
  await app.runDownload('guide');

  expect(app.getItem('guide').state).toBe('downloaded');
  expect(app.getGuidePlaceName()).toBe('Version 1');
});

test('Delete does not wait for the transfer of another item', async () => {
  await app.runDownload('north');
  app.setFault('stall');
  await app.runDownload('coast');

  await app.downloads.deleteItem('north');

  expect(app.listUninstalledFiles()).toEqual([]);
});

test('an unpacking failure ends in the error install', async () => {
  jest.spyOn(app.zipArchive, 'unzip').mockRejectedValue(new Error('EIO'));

  await app.runDownload('coast');

  expect(app.getItem('coast').error).toEqual({code: 'install'});
});

test('the downloads directory is excluded from iOS backups', async () => {
  jest.spyOn(app.fileSystem, 'mkdir');

  await app.runDownload('coast');

  expect(app.fileSystem.mkdir).toHaveBeenCalledWith('/documents/downloads', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
