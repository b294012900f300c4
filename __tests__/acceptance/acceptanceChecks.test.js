import {screen, within} from '@testing-library/react-native';
import fixtureGuide from '../../dev/standInServer/fixtures/guide.json';
import {CHUNK_SIZE_BYTES} from '../../src/services/downloads/chunkSize';
import {HOUR_MS} from '../../src/services/time/durations';
import {BUDVA, KOTOR} from '../support/app/points';
import {
  addNote,
  listEventEntries,
  listForecastDays,
  listPlaceNames,
  listTileTemplates,
  openDownloads,
  openPlace,
  openTab,
  pressButton,
  pressElement,
  pressMap,
  selectOption,
  toggleSwitch,
  typeText,
} from '../support/app/screenActions';
import {setUpApp} from '../support/app/setUpApp';

const app = setUpApp();

test('1. a fresh install downloads the guide, and Explore lists places', async () => {
  await app.renderApp({isFirstLaunch: true});

  await pressButton('Download: Download guide data');

  expect(app.services.downloads.getState().items.guide.progress).toBe(1);
  expect(screen.getByTestId('download-guide')).toHaveTextContent(/Downloaded/);
  await pressButton('Start exploring');
  expect(listPlaceNames()).toContain('Falcon Fortress');
});

test('2. in airplane mode, Pharmacy is sorted by distance', async () => {
  await app.renderApp({networkType: 'none'});

  await selectOption('Pharmacy');

  expect(listPlaceNames()).toEqual([
    'Sage Pharmacy',
    'Laurel Pharmacy',
    'Chamomile Pharmacy',
  ]);
  expect(screen.queryByText(/Couldn’t|went wrong/)).toBeNull();
});

test('3. with location denied, Explore sorts by name, shows no distance and links to the setting', async () => {
  await app.renderApp({permission: 'denied'});

  expect(listPlaceNames()).toEqual([
    'Falcon Fortress',
    'Mirror Lake',
    'Olive Monastery',
    'Seagull Beach',
  ]);
  expect(screen.getAllByText('—')).toHaveLength(4);
  expect(screen.getByRole('link', {name: /Enable location/})).toBeVisible();
});

test('4. offline, the map shows Coast tiles and the position, and measures within 1%', async () => {
  await app.renderApp({itemIds: ['guide', 'coast'], networkType: 'none'});

  await openTab('Map');
  await toggleSwitch('Measure');
  // 0.05° of latitude and 0.08° of longitude: 8.61 km by haversine.
  await pressMap({lat: KOTOR.lat - 0.05, lon: KOTOR.lon + 0.08});

  const tilePath = listTileTemplates()[1]
    .replace('file://', '')
    .replace('{z}/{x}/{y}', '6/35/23');
  expect(await app.fileSystem.exists(tilePath)).toBe(true);
  expect(screen.getByLabelText('Your position')).toHaveProp('coordinate', {
    latitude: KOTOR.lat,
    longitude: KOTOR.lon,
  });
  expect(
    within(screen.getByTestId('measurement')).getByText('8.6 km'),
  ).toBeVisible();
});

test('5. with no tiles, the map is grey, with pins and a download prompt', async () => {
  await app.renderApp();

  await openTab('Map');

  expect(listTileTemplates()).toEqual([app.services.blankTile.getUri()]);
  expect(screen.getByLabelText('Falcon Fortress')).toBeOnTheScreen();
  expect(screen.getByText('Download map')).toBeVisible();
});

test('6. an edited note and a deleted favourite stay so after a restart', async () => {
  await app.renderApp();
  await openPlace('Falcon Fortress');
  await pressButton('Add to favourites');
  await addNote('Go early');
  await pressButton('Back');
  await openTab('Saved');

  await pressElement(screen.getByText('Go early'));
  await typeText('Note', 'Go at sunset');
  await pressButton('Save');
  await pressButton('Delete favourite: Falcon Fortress');
  await app.restartApp();
  await openTab('Saved');

  expect(screen.getByTestId('note-row')).toHaveTextContent(/Go at sunset/);
  expect(screen.queryByTestId('favourite-row')).toBeNull();
});

test('7. online, a forecast older than 3 hours is refreshed and lists 7 days', async () => {
  await app.renderApp({isoTime: '2027-07-15T07:00:00Z'});
  await app.restartApp({afterMs: 4 * HOUR_MS});

  await openTab('Weather');

  expect(screen.getByText('Updated at 13:00')).toBeVisible();
  expect(listForecastDays()).toEqual(
    Array(7).fill(expect.stringContaining('21° to 31°')),
  );
});

test('8. offline, a 30-hour-old forecast is shown as stale, with Refresh disabled', async () => {
  await app.renderApp();
  await app.restartApp({afterMs: 30 * HOUR_MS, networkType: 'none'});

  await openTab('Weather');

  expect(listForecastDays()[0]).toMatch(/^Today: .*21° to 31°/);
  expect(screen.getByText('Out of date')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Refresh'})).toBeDisabled();
  expect(screen.getByText(/Needs internet/)).toBeVisible();
});

test('9. a download resumes from its saved progress after a kill', async () => {
  const resumeRange = expect.stringContaining(`bytes=${CHUNK_SIZE_BYTES}-`);
  await app.renderApp({itemIds: []});
  app.server.publishGuide(fixtureGuide, {paddingBytes: 1.5 * CHUNK_SIZE_BYTES});
  app.network.interceptRequests(request =>
    resumeRange.asymmetricMatch(request.headers.get('Range'))
      ? new Promise(() => {})
      : undefined,
  );
  await openDownloads();
  await pressButton('Download: Guide data');
  expect(screen.getByText('1.0 MB of 1.6 MB')).toBeVisible();
  app.server.requests.length = 0;

  await app.restartApp();

  expect(app.listRequests('files')).toMatchObject([{range: resumeRange}]);
  expect(listPlaceNames()).toContain('Falcon Fortress');
});

test('10. "Watch only" lists upcoming watch and both events by month', async () => {
  await app.renderApp();
  await openTab('Events');

  await selectOption('Watch only');

  expect(listEventEntries()).toEqual([
    'July 2027',
    'Fortress Concert',
    'Street Dance Weeks',
    'August 2027',
    'Street Dance Weeks',
  ]);
});

test('11. a 500 on Refresh keeps the cached reviews and says so', async () => {
  await app.renderApp();
  await openPlace('Lantern Tavern');
  app.server.setMode('500', 'reviews');

  await pressButton('Refresh reviews');

  expect(screen.getByText('Couldn’t update reviews')).toBeVisible();
  // Only the reviews route has this review; the guide does not.
  expect(
    screen.getByText('The new terrace has a view of the bay.'),
  ).toBeVisible();
});

test('12. in English, a Cyrillic query finds the place under its English name', async () => {
  await app.renderApp({settings: {language: 'ru'}, position: BUDVA});
  await pressButton('Настройки');
  await selectOption('English');
  await pressButton('Back');

  await typeText('Search', 'Соколиная крепость');

  expect(listPlaceNames()[0]).toBe('Falcon Fortress');
});
