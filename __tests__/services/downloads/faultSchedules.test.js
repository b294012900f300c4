import fc from 'fast-check';
import {unzipSync} from 'fflate';
import {CHUNK_SIZE_BYTES} from '../../../src/services/downloads/chunkSize';
import {
  createFakeFileHost,
  RESPONSE_FAULTS,
} from '../../support/downloads/createFakeFileHost';
import {
  copyDeviceState,
  launchDownloadServices,
  listFilePaths,
  waitUntilIdle,
} from '../../support/downloads/launchDownloadServices';
import {
  FALLIBLE_OPERATIONS,
  FAULT_ITEM_IDS,
  runFaultyLaunch,
} from '../../support/downloads/runFaultyLaunch';
import {buildPlace} from '../../support/guideFactories';
import {loadSqlJs} from '../../support/loadSqlJs';

// Small chunks keep the same steps and make a schedule take milliseconds.
jest.mock('../../../src/services/downloads/chunkSize', () => ({
  CHUNK_SIZE_BYTES: 2048,
}));

const SCHEDULE_COUNT = Number(process.env.FAULT_SCHEDULE_COUNT ?? 40);
const SEED = Number(process.env.FAULT_SEED ?? 20270715);
const PADDING_BYTES = 3 * CHUNK_SIZE_BYTES;
// A little more than the steps of a fault-free update of both items.
const STEP_COUNT = 90;

// Uniform, where fast-check would favour the ends of the range.
const stepIndexArbitrary = fc.noBias(fc.nat(STEP_COUNT));

const launchArbitrary = fc.record({
  paddingBytes: fc.constant(PADDING_BYTES),
  killStepIndex: stepIndexArbitrary,
  isLastWriteTorn: fc.boolean(),
  responseFaults: fc.array(
    fc.oneof(fc.constant('none'), fc.constantFrom(...RESPONSE_FAULTS)),
    {maxLength: 8},
  ),
  failures: fc.array(
    fc.record({
      name: fc.constantFrom(...FALLIBLE_OPERATIONS),
      callNumber: fc.oneof(
        fc.integer({min: 1, max: 6}),
        fc.integer({min: 1, max: 50}),
      ),
    }),
    {maxLength: 3},
  ),
  events: fc.array(
    fc.record({
      stepIndex: stepIndexArbitrary,
      id: fc.constantFrom(...FAULT_ITEM_IDS),
      freeBytes: fc.nat(PADDING_BYTES),
      type: fc.constantFrom(
        'fillDisk',
        'interruptNetwork',
        'republish',
        'republishAndPrune',
        'startDownload',
        'cancelDownload',
        'deleteItem',
      ),
    }),
    {maxLength: 3},
  ),
});

const scheduleArbitrary = fc.record({
  isUpdate: fc.boolean(),
  launches: fc.array(launchArbitrary, {minLength: 1, maxLength: 3}),
});

// A killed app closes no database, and sql.js can hold only about 4,000 open.
const openEngines = [];
let sqlJs;

beforeAll(async () => {
  const {Database} = await loadSqlJs();
  sqlJs = {
    Database: function TrackedDatabase(bytes) {
      const engine = new Database(bytes);
      openEngines.push(engine);
      return engine;
    },
  };
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

const publishItems = host =>
  FAULT_ITEM_IDS.map(id => host.publishItem(id, {paddingBytes: PADDING_BYTES}));

async function downloadItems(app) {
  await app.downloads.refreshManifest();
  await app.downloads.startAllDownloads(FAULT_ITEM_IDS);
  await waitUntilIdle();
}

async function prepareDevice(host, isUpdate) {
  publishItems(host);
  const app = await launchDownloadServices({host, sqlJs});
  const place = buildPlace({id: 'putokaz-pharmacy'});
  await app.savedItems.addFavourite(place);
  await app.savedItems.saveNote(place, 'Open late');
  await (isUpdate ? downloadItems(app) : waitUntilIdle());
  app.downloads.dispose();
  publishItems(host);
  return app;
}

/** The files on disk are exactly the installed archives' entries and the requested archives. */
function expectWholeDataAndNoOrphans(app, host) {
  const {files, databases} = app.deviceState;
  const {items} = app.downloads.getState();
  const expectedPaths = [];
  for (const {id, state, installed} of Object.values(items)) {
    const entries =
      installed && unzipSync(host.archivesByUrl.get(installed.url));
    for (const [name, bytes] of Object.entries(entries ?? {})) {
      const path = `${installed.directory}/${name}`;
      expect(files.get(path)?.join()).toBe(bytes.join());
      expectedPaths.push(path);
    }
    const archivePath = [...files.keys()].find(
      path => path.includes(`/${id}/`) && path.endsWith('.part'),
    );
    if (archivePath && ['downloading', 'failed'].includes(state)) {
      expectedPaths.push(archivePath);
    }
  }
  expect(listFilePaths(app.deviceState)).toEqual(expectedPaths.sort());
  expect(databases.size).toBe(items.guide.installed ? 1 : 0);
}

async function expectUsableGuide(app) {
  const {installed} = app.downloads.getState().items.guide;
  const place = await app.guide.getPlaceDetail('putokaz-pharmacy');
  expect(app.guide.getState().status).toBe(installed ? 'ready' : 'absent');
  expect(place?.nameEn).toBe(
    installed ? `Version ${installed.version}` : undefined,
  );
}

const hasCommand = ({commands}, id, types) =>
  commands.some(command => command.id === id && types.includes(command.type));

function expectNoLostInstallation(app, outcome, minimumVersions) {
  for (const id of FAULT_ITEM_IDS) {
    const versionAtKill = outcome.items?.[id].installed?.version ?? 0;
    minimumVersions[id] = hasCommand(outcome, id, ['deleteItem'])
      ? versionAtKill
      : Math.max(minimumVersions[id], versionAtKill);
    const {installed} = app.downloads.getState().items[id];
    expect(installed?.version ?? 0).toBeGreaterThanOrEqual(minimumVersions[id]);
  }
}

/** The next request for a file starts no earlier than the last one before the kill. */
function expectAtMostOneRepeatedChunk(outcome, nextRequests, corruptPaths) {
  for (const id of FAULT_ITEM_IDS) {
    const lastRequest = outcome.requests.findLast(request => request.id === id);
    const nextRequest = nextRequests.find(
      ({path}) => path === lastRequest?.path,
    );
    const isRestartExpected =
      hasCommand(outcome, id, ['cancelDownload', 'deleteItem']) ||
      corruptPaths.has(lastRequest?.path) ||
      // That one response was the whole file.
      lastRequest?.fault === 'ignoredRange';
    if (nextRequest && !isRestartExpected) {
      expect(nextRequest.start).toBeGreaterThanOrEqual(lastRequest.start);
    }
  }
}

async function expectRecoveryOnline(app) {
  app.netInfo.setNetworkType('wifi');
  await waitUntilIdle();
  // A started old version, or an archive with a corrupt byte, ends first.
  await downloadItems(app);
  await downloadItems(app);
  expect(app.downloads.getState().items).toMatchObject({
    guide: {state: 'downloaded'},
    coast: {state: 'downloaded'},
  });
}

async function runSchedule({isUpdate, launches}) {
  const host = createFakeFileHost();
  const firstApp = await prepareDevice(host, isUpdate);
  const minimumVersions = {guide: Number(isUpdate), coast: Number(isUpdate)};
  const corruptPaths = new Set();
  let {deviceState} = firstApp;

  for (const launch of launches) {
    const outcome = await runFaultyLaunch({host, sqlJs, deviceState}, launch);
    deviceState = outcome.deviceState;
    outcome.requests
      .filter(({fault}) => fault === 'corruptByte')
      .forEach(({path}) => corruptPaths.add(path));

    // The checks run on a copy, so the next launch still has to recover.
    host.fileRequests.length = 0;
    const app = await launchDownloadServices({
      host,
      sqlJs,
      deviceState: copyDeviceState(deviceState),
      networkType: 'none',
    });
    await waitUntilIdle();
    expect(app.savedItems.getState()).toEqual(firstApp.savedItems.getState());
    expectNoLostInstallation(app, outcome, minimumVersions);
    expectWholeDataAndNoOrphans(app, host);
    await expectUsableGuide(app);

    await expectRecoveryOnline(app);
    expectAtMostOneRepeatedChunk(outcome, host.fileRequests, corruptPaths);
    expectWholeDataAndNoOrphans(app, host);
    await expectUsableGuide(app);
    app.downloads.dispose();
  }
}

test(
  'after any kill or fault the old or the new data is whole, and nothing else remains',
  () =>
    fc.assert(
      fc.asyncProperty(scheduleArbitrary, runSchedule).afterEach(() => {
        jest.clearAllTimers();
        jest.clearAllMocks();
        openEngines.splice(0).forEach(engine => engine.close());
      }),
      {numRuns: SCHEDULE_COUNT, seed: SEED},
    ),
  SCHEDULE_COUNT * 5000,
);
