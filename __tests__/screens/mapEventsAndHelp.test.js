import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {MARKER_IMAGES} from '../../src/assets/markers/markerImages';
import {createRegion} from '../../src/services/map/viewport';
import {HOUR_MS} from '../../src/services/time/durations';
import {BUDVA, KOTOR, MOSCOW, moveNorth, ZABLJAK} from '../support/app/points';
import {
  listEventEntries,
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

const getMap = () => screen.getByTestId('map-view');
const expectMapCentre = ({lat, lon}) =>
  expect(getMap().props.initialRegion).toMatchObject({
    latitude: lat,
    longitude: lon,
  });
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

describe('Map', () => {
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
});

describe('Events', () => {
  async function renderEvents(options) {
    await app.renderApp({networkType: 'none', ...options});
    await openTab('Events');
  }

  test('at 00:30 Moscow time, an event that ends today in Montenegro is listed', async () => {
    await renderEvents({isoTime: '2027-07-14T21:30:00Z'});
    expect(listEventEntries()).toContain('Statehood Day');
  });

  test('an event leaves the open list at midnight in Montenegro', async () => {
    await renderEvents({isoTime: '2027-07-14T21:30:00Z'});
    await app.advanceTime(HOUR_MS / 2);
    expect(listEventEntries()).not.toContain('Statehood Day');
  });

  test('"Show past" adds the events that have ended', async () => {
    await renderEvents();
    await toggleSwitch('Show past');
    expect(listEventEntries().slice(0, 4)).toEqual([
      'February 2027',
      'Mask Parade',
      'July 2027',
      'Statehood Day',
    ]);
  });

  test('an empty filter offers to show all events', async () => {
    await renderEvents();
    await selectOption('Holidays');
    expect(screen.getByText('No upcoming events of this kind.')).toBeVisible();
    await pressButton('Show all events');
    expect(listEventEntries()).toContain('Fortress Concert');
  });

  test('a customary date is shown in words, never as a day', async () => {
    await renderEvents({isoTime: '2027-08-20T10:00:00Z'});
    const row = screen.getByTestId('event-row');
    expect(row).toHaveTextContent(/usually early September/i);
    expect(row).not.toHaveTextContent(/1–10/);
  });

  test('Event detail has the date, distance, description and participation', async () => {
    await renderEvents();
    await pressElement(screen.getByText('Fortress Concert'));
    for (const expectedText of [
      '20 July',
      '0.4 km SE',
      'A fictional event.',
      'Visitors come as spectators.',
    ]) {
      expect(screen.getByText(expectedText)).toBeVisible();
    }
  });

  test('Event detail links to its place on the map', async () => {
    await renderEvents();
    await pressElement(screen.getByText('Fortress Concert'));
    await pressButton('Show on map');
    expectMapCentre({lat: 42.4232, lon: 18.7752});
  });
});

describe('Help', () => {
  test('before any download, it calls each emergency number', async () => {
    const numbers = ['112', '122', '123', '124'];
    await app.renderApp({itemIds: [], networkType: 'none'});
    await pressButton('Help');
    for (const number of numbers) {
      await pressButton(new RegExp(`^Call ${number}`));
    }
    expect(app.openUrl.mock.calls).toEqual(
      numbers.map(number => [`tel:${number}`]),
    );
  });

  test('before any download, it shows the coordinates', async () => {
    await app.renderApp({itemIds: [], networkType: 'none'});
    await pressButton('Help');
    expect(screen.getByText('42.42470, 18.77120')).toBeVisible();
  });

  test('with the guide, it lists the nearest hospital, pharmacy and police station', async () => {
    const places = ['hospital', 'pharmacy', 'police'].flatMap(subcategory =>
      [5, 1].map(distanceKm =>
        buildPlace({
          category: subcategory === 'pharmacy' ? 'pharmacy' : 'other',
          subcategory,
          nameEn: `${subcategory} ${distanceKm}`,
          ...moveNorth(KOTOR, distanceKm),
        }),
      ),
    );
    await app.renderApp({guide: buildGuide({places})});
    await pressButton('Help');
    expect(listPlaceNames()).toEqual(['hospital 1', 'pharmacy 1', 'police 1']);
  });

  test('with the guide, it shows the dated practical facts', async () => {
    await app.renderApp();
    await pressButton('Help');
    expect(screen.getByText('The currency is the euro.')).toBeVisible();
    expect(screen.getAllByText('As of 2027')).toHaveLength(2);
  });
});
