import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {screen} from '@testing-library/react-native';
import {logger} from '../src/services/logger';
import storedValues from './fixtures/storageFormat1/asyncStorage.json';
import {BUDVA} from './support/app/points';
import {openTab} from './support/app/screenActions';
import {setUpApp} from './support/app/setUpApp';
import {copyDeviceState} from './support/downloads/launchDownloadServices';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/storageFormat1');
const FORTRESS_ID = 'putokaz-falcon-fortress';
const TAVERN_ID = 'putokaz-lantern-tavern';
const PARTIAL_SIZE_BYTES = 200;

const app = setUpApp();

const getStoredValue = key => storedValues[key].value;
const getItem = id => app.services.downloads.getState().items[id];

/** The bytes of a file of the fixture, or null for a directory. */
function readFixtureEntry(relativePath) {
  const entryPath = path.join(FIXTURE_DIRECTORY, relativePath);
  return statSync(entryPath).isDirectory()
    ? null
    : new Uint8Array(readFileSync(entryPath));
}

function readDeviceState() {
  const paths = readdirSync(path.join(FIXTURE_DIRECTORY, 'documents'), {
    recursive: true,
  }).map(relativePath => `/documents/${relativePath}`);
  return copyDeviceState({
    files: paths.map(entryPath => [entryPath, readFixtureEntry(entryPath)]),
    entries: Object.entries(storedValues).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  });
}

beforeEach(() =>
  app.renderApp({
    deviceState: readDeviceState(),
    isoTime: '2027-07-15T11:00:00Z',
    networkType: 'none',
    position: null,
  }),
);

test('no stored value is reported as unreadable', () => {
  expect(logger.warn).not.toHaveBeenCalledWith(
    expect.stringContaining('Unreadable'),
    expect.anything(),
  );
});

test('no key or file is removed', () => {
  const {entries, files} = readDeviceState();
  expect([...app.deviceState.entries.keys()]).toEqual(
    expect.arrayContaining([...entries.keys()]),
  );
  expect([...app.deviceState.files.keys()]).toEqual(
    expect.arrayContaining([...files.keys()]),
  );
});

test('the settings are whole', () => {
  expect(app.services.settings.getState()).toMatchObject(
    getStoredValue('settings'),
  );
});

test.each(['favourites', 'notes'])('the %s are whole', collectionName => {
  expect(
    app.services.savedItems.getState()[collectionName].get(FORTRESS_ID),
  ).toMatchObject(getStoredValue(`${collectionName}/${FORTRESS_ID}`));
});

test('Saved shows the note in the stored language and units', async () => {
  await openTab('Избранное');
  expect(screen.getByTestId('note-row')).toHaveTextContent(
    /Соколиная крепость.*0,2 мили.*Подняться до жары\. Take water\./,
  );
});

test('the last position is known, with its time', () => {
  expect(app.services.location.getState()).toMatchObject({
    position: BUDVA,
    lastKnownAt: getStoredValue('lastLocation').at,
  });
});

test('an earlier permission request is remembered', async () => {
  await app.restartApp({permission: 'denied'});
  expect(app.services.location.getState().permission).toBe('denied');
});

test('the cached forecasts and reviews are whole', async () => {
  const {weather, reviews} = app.services;
  expect(await weather.readCachedForecasts()).toMatchObject(
    getStoredValue('cache/forecasts'),
  );
  expect(await reviews.readCachedReviews(TAVERN_ID)).toMatchObject(
    getStoredValue(`cache/reviews/${TAVERN_ID}`),
  );
});

test('the guide opens with its places, events, photos and reviews', async () => {
  const {guide} = app.services;
  const {photos} = await guide.getPlaceDetail(FORTRESS_ID);
  const photoPath = guide.getPhotoUri(photos[0].path).replace('file://', '');
  expect(guide.getState().places).toHaveLength(2);
  expect(guide.getState().events).toHaveLength(2);
  expect(await app.fileSystem.exists(photoPath)).toBe(true);
  expect((await guide.getPlaceDetail(TAVERN_ID)).reviews).toHaveLength(2);
});

test('each download has its state', () => {
  expect(app.services.downloads.getState().items).toMatchObject({
    guide: {state: 'downloaded'},
    coast: {state: 'downloaded'},
    central: {state: 'failed', error: {code: 'storage'}},
    north: {state: 'downloading', downloadedBytes: PARTIAL_SIZE_BYTES},
  });
});

test('the installed pack has its tiles', async () => {
  const {directory} = getItem('coast').installed;
  expect(await app.fileSystem.exists(`${directory}/6/35/23.png`)).toBe(true);
});

test('the queued review is sent under its stored id', async () => {
  const {id, text} = getStoredValue(`ownReviews/${TAVERN_ID}`);
  await app.setNetworkType('wifi');
  expect(app.server.submittedReviews).toMatchObject([{id, text}]);
});

test('the partial download completes from its remaining bytes', async () => {
  const archive = readFixtureEntry('north.zip');
  const contentRange = `bytes ${PARTIAL_SIZE_BYTES}-${archive.length - 1}/${archive.length}`;
  app.network.interceptRequests(({url}) => {
    if (url.endsWith('/manifest')) {
      return Response.json(getStoredValue('downloads/manifest'));
    }
    return url.includes('/files/')
      ? new Response(archive.slice(PARTIAL_SIZE_BYTES), {
          status: 206,
          headers: {'Content-Range': contentRange},
        })
      : undefined;
  });

  await app.setNetworkType('wifi');

  expect(getItem('north').state).toBe('downloaded');
});
