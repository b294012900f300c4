import {waitUntilIdle} from '../../support/downloads/launchDownloadServices';
import {
  MIB,
  setUpDownloadFixture,
} from '../../support/downloads/setUpDownloadFixture';

const app = setUpDownloadFixture();

function recordItemStates(id) {
  const states = [];
  app.downloads.subscribe(() => states.push(app.getItem(id)));
  return states;
}

test('the guide downloads to 100% and its places become available', async () => {
  await app.runDownload('guide');

  expect(app.getItem('guide')).toMatchObject({
    state: 'downloaded',
    activity: null,
    progress: 1,
    installed: {version: 1, installedAt: '2027-07-15T10:00:00.000Z'},
  });
  expect(app.getGuidePlaceName()).toBe('Version 1');
  expect(app.listUninstalledFiles()).toEqual([]);
});

test('a download reports each activity in order', async () => {
  const states = recordItemStates('coast');

  await app.runDownload('coast');

  const activities = new Set(states.map(({activity}) => activity));
  expect([...activities]).toEqual([
    'transferring',
    'verifying',
    'installing',
    null,
  ]);
});

test('an archive is requested in bounded 1 MiB ranges', async () => {
  const {sizeBytes} = await app.publishItem('coast', {paddingBytes: 2 * MIB});

  await app.runDownload('coast');

  expect(app.host.fileRequests).toMatchObject([
    {start: 0, end: MIB - 1},
    {start: MIB, end: 2 * MIB - 1},
    {start: 2 * MIB, end: sizeBytes - 1},
  ]);
});

test('a 10 MB pack completes, and progress never falls, when the connection drops after every 2 MB', async () => {
  await app.publishItem('coast', {paddingBytes: 10 * MIB});
  app.host.selectFault = () =>
    app.host.fileRequests.length % 3 === 2 ? 'drop' : null;
  const states = recordItemStates('coast');

  await app.runDownload('coast');

  const progressValues = states.map(({progress}) => progress);
  expect(app.getItem('coast').state).toBe('downloaded');
  expect(new Set(progressValues).size).toBeGreaterThan(5);
  expect(progressValues).toEqual([...progressValues].sort((a, b) => a - b));
});

test('chunks that arrive together are reported together', async () => {
  await app.publishItem('coast', {paddingBytes: 5 * MIB});
  const states = recordItemStates('coast');

  await app.runDownload('coast');

  const progressValues = new Set(states.map(({progress}) => progress));
  expect([...progressValues]).toEqual([0, expect.closeTo(0.2), 1]);
});

test('the progress of one item leaves the others identical', async () => {
  const otherItem = app.getItem('north');

  await app.runDownload('coast');

  expect(app.getItem('north')).toBe(otherItem);
});

test.each(['500', '416', 'refusal', 'drop', 'shortBody', 'wrongRange'])(
  'the fault %s fails the download after three retries',
  async fault => {
    await app.publishItem('coast', {paddingBytes: MIB});
    app.setFault(fault);

    await app.runDownload('coast');

    expect(app.listRangeStarts()).toEqual([0, 0, 0, 0]);
    expect(app.getItem('coast')).toMatchObject({
      state: 'failed',
      error: {code: 'network'},
    });
    expect(app.listUninstalledFiles()).toEqual([]);
  },
);

test('retries wait 1, 2 and 4 seconds', async () => {
  const requestTimes = [];
  app.host.selectFault = () => {
    requestTimes.push(Date.now());
    return '500';
  };

  await app.runDownload('coast');

  expect(requestTimes.map(time => time - requestTimes[0])).toEqual([
    0, 1000, 3000, 7000,
  ]);
});

test('the retry count resets after every chunk', async () => {
  await app.publishItem('coast', {paddingBytes: 2 * MIB});
  app.host.selectFault = () =>
    app.host.fileRequests.length % 4 === 3 ? null : '500';

  await app.runDownload('coast');

  expect(app.getItem('coast').state).toBe('downloaded');
});

test('Retry continues from the last complete chunk', async () => {
  await app.publishItem('coast', {paddingBytes: 2 * MIB});
  app.setFault('500', MIB);
  await app.runDownload('coast');
  app.clearFaults();

  await app.runDownload('coast');

  expect(app.listRangeStarts()).toEqual([MIB, 2 * MIB]);
  expect(app.getItem('coast').state).toBe('downloaded');
});

test('a chunk that never completes times out and is requested again', async () => {
  app.setFault('stall');
  await app.runDownload('coast');
  app.clearFaults();

  await jest.advanceTimersByTimeAsync(3 * 60 * 1000);

  expect(app.getItem('coast').state).toBe('downloaded');
});

test('a 200 with the whole file replaces the partial file', async () => {
  await app.publishItem('coast', {paddingBytes: 2 * MIB});
  app.setFault('ignoredRange', MIB);

  await app.runDownload('coast');

  expect(app.listRangeStarts()).toEqual([0, MIB]);
  expect(app.getItem('coast').state).toBe('downloaded');
});

test('a login page that answers 200 is neither installed nor cached', async () => {
  const {remote} = app.getItem('guide');
  app.host.manifestFault = 'loginPage';
  app.setFault('loginPage');

  await app.runDownload('guide');
  await app.restartApp({networkType: 'none'});

  expect(app.getItem('guide')).toMatchObject({
    error: {code: 'network'},
    installed: null,
    remote,
  });
  expect(app.listUninstalledFiles()).toEqual([]);
});

test('a double tap downloads once', async () => {
  app.downloads.startDownload('coast');
  app.downloads.startDownload('coast');
  await waitUntilIdle();

  expect(app.listRangeStarts()).toEqual([0]);
});

test('a request for a current item downloads nothing', async () => {
  await app.runDownload('coast');

  await app.runDownload('coast');

  expect(app.listRangeStarts()).toEqual([0]);
});

test('Download everything starts with the guide and queues the rest', async () => {
  app.setFault('stall');

  await app.downloads.startAllDownloads(['north', 'coast', 'guide']);
  await waitUntilIdle();

  expect(app.host.fileRequests).toMatchObject([{id: 'guide'}]);
  expect(app.downloads.getState().items).toMatchObject({
    guide: {activity: 'transferring'},
    coast: {state: 'downloading', activity: 'queued'},
    central: {state: 'not_downloaded'},
    north: {state: 'downloading', activity: 'queued'},
  });
});

test('one failed item does not stop the queue', async () => {
  app.host.selectFault = ({id}) => (id === 'coast' ? '500' : null);

  await app.downloads.startAllDownloads();
  await waitUntilIdle();

  expect(app.downloads.getState().items).toMatchObject({
    guide: {state: 'downloaded'},
    coast: {state: 'failed'},
    central: {state: 'downloaded'},
    north: {state: 'downloaded'},
  });
});
