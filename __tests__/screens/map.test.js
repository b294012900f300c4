import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {MARKER_IMAGES} from '../../src/assets/markers/markerImages';
import {createRegion} from '../../src/services/map/viewport';
import {HOUR_MS} from '../../src/services/time/durations';
import {BUDVA, KOTOR, MOSCOW, moveNorth, ZABLJAK} from '../support/app/points';
import {
  expectMapCentre,
  getMap,
  listPlaceNames,
  listTileTemplates,
  openPlace,
  openTab,
  pressButton,
  pressElement,
  pressMap,
  selectOption,
  sendEvent,
  toggleSwitch,
} from '../support/app/screenActions';
import {setUpApp} from '../support/app/setUpApp';
import {waitUntilIdle} from '../support/app/waitUntilIdle';
import {buildGuide, buildPlace} from '../support/guideFactories';

const app = setUpApp();

const moveMap = (point, zoom) =>
  sendEvent(
    getMap(),
    'regionChangeComplete',
    createRegion(point, zoom, Dimensions.get('window')),
  );

async function renderMap(options) {
  await app.renderApp(options);
  await openTab('Map');
}

test('it credits OpenStreetMap', async () => {
  await renderMap();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
});

test('overlays are stacked from the grey ground to the finest level', async () => {
  await renderMap();
  for (const regionId of ['coast', 'north']) {
    app.server.publishRegion(regionId, {nativeZooms: [9, 13, 16]});
  }
  await waitUntilIdle(app.services.downloads.refreshManifest);
  await waitUntilIdle(() =>
    app.services.downloads.startAllDownloads(['coast', 'north']),
  );

  const overlays = screen
    .getAllByTestId('map-tile-overlay')
    .map(overlay => overlay.props)
    .sort((a, b) => a.zIndex - b.zIndex);
  expect(overlays.map(overlay => overlay.maximumNativeZ)).toEqual([
    undefined,
    ...[9, 13, 13, 16, 16],
  ]);
});

test('a chip filters the pins', async () => {
  await renderMap();
  await selectOption('Pharmacy');
  expect(screen.getByLabelText('Sage Pharmacy')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Falcon Fortress')).toBeNull();
});

test('a pin opens a card that leads to Place detail', async () => {
  await renderMap();
  await pressElement(screen.getByLabelText('Falcon Fortress'));
  expect(screen.getByTestId('place-row')).toHaveTextContent(/0\.4 km/);
  await pressElement(screen.getByTestId('place-row'));
  expect(screen.getByText('Its stairway has 900 steps.')).toBeVisible();
});

test('a cluster zooms in until its pins separate', async () => {
  await renderMap();
  await moveMap(BUDVA, 10);
  await pressElement(screen.getByLabelText('2 places'));
  expect(screen.getByLabelText('Seagull Beach')).toBeOnTheScreen();
});

test('at most 200 place markers are mounted', async () => {
  const places = Array.from({length: 600}, (_, index) =>
    buildPlace({
      lat: KOTOR.lat + (Math.floor(index / 20) - 15) * 0.0009,
      lon: KOTOR.lon + ((index % 20) - 10) * 0.0011,
    }),
  );
  await renderMap({guide: buildGuide({places}), permission: 'denied'});
  await moveMap(KOTOR, 16);
  await selectOption('Pharmacy');
  const markerCount = screen.getAllByTestId('map-marker').length;
  expect(markerCount).toBeGreaterThan(20);
  expect(markerCount).toBeLessThanOrEqual(200);
});

test('over a region that is not downloaded, the prompt names it and its size', async () => {
  await renderMap({itemIds: ['guide', 'coast']});
  expect(screen.queryByText('Download map')).toBeNull();
  await moveMap(ZABLJAK, 14);
  expect(screen.getByTestId('download-north')).toHaveTextContent(
    /Download map.*North.*\d+ KB/,
  );
});

test('regions that are not downloaded are greyed out at street zoom, not on the overview', async () => {
  await renderMap({itemIds: ['guide', 'coast']});
  await moveMap(ZABLJAK, 14);
  expect(screen.getAllByTestId('map-polygon')).toHaveLength(2);
  await moveMap(ZABLJAK, 7);
  expect(screen.queryAllByTestId('map-polygon')).toHaveLength(0);
});

test('the prompt downloads the region and shows its tiles', async () => {
  await renderMap();
  await pressButton('Download: Download map');
  expect(listTileTemplates()[1]).toMatch(
    /^file:\/\/.*\/coast\/.*\/{z}\/{x}\/{y}\.png$/,
  );
  expect(screen.queryByText('Download map')).toBeNull();
});

test('"Show on map" centres and selects the place', async () => {
  await app.renderApp();
  await openPlace('Chamomile Pharmacy');
  await pressButton('Show on map');
  expectMapCentre({lat: 42.2881, lon: 18.8437});
  expect(listPlaceNames()).toEqual(['Chamomile Pharmacy']);
});

test('"Show on map" returns to the same place after the map was moved', async () => {
  await app.renderApp();
  await openPlace('Chamomile Pharmacy');
  await pressButton('Show on map');
  await moveMap(ZABLJAK, 12);
  await pressElement(screen.getByTestId('place-row'));
  await pressButton('Show on map');
  expectMapCentre({lat: 42.2881, lon: 18.8437});
});

test('the map keeps its position through a visit to another tab', async () => {
  await app.renderApp();
  await openPlace('Chamomile Pharmacy');
  await pressButton('Show on map');
  await moveMap(ZABLJAK, 12);
  await openTab('Events');
  await openTab('Map');
  expectMapCentre(ZABLJAK);
});

test('the locate button centres the map on the device', async () => {
  await renderMap();
  await moveMap(ZABLJAK, 12);
  await pressButton('Show my position');
  expectMapCentre(KOTOR);
});

test('the locate button says when the device is abroad', async () => {
  await renderMap({position: MOSCOW});
  await pressButton('Show my position');
  expect(screen.getByText('You are outside Montenegro.')).toBeVisible();
});

test('a last known position is a grey dot', async () => {
  await app.renderApp();
  await app.restartApp({afterMs: 3 * HOUR_MS, position: null});
  await openTab('Map');
  expect(screen.getByLabelText('Last known position')).toHaveProp(
    'image',
    MARKER_IMAGES['position-last-known'],
  );
});

test('Measure draws a line from the device to the tapped point', async () => {
  const point = moveNorth(KOTOR, 1);
  await renderMap();
  await toggleSwitch('Measure');
  await pressMap(point);
  expect(screen.getByTestId('map-polyline')).toHaveProp('coordinates', [
    {latitude: KOTOR.lat, longitude: KOTOR.lon},
    {latitude: point.lat, longitude: point.lon},
  ]);
});

test.each([
  ['no permission', {permission: 'denied'}, /Turn on location to measure/],
  ['no fix', {position: null}, /Waiting for your position/],
])('Measure with %s says what to do', async (_, options, message) => {
  await renderMap(options);
  await toggleSwitch('Measure');
  await pressMap(BUDVA);
  expect(screen.getByText(message)).toBeVisible();
  expect(screen.queryByTestId('map-polyline')).toBeNull();
});
