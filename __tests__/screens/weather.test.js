import {screen} from '@testing-library/react-native';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/services/time/durations';
import {BUDVA, MOSCOW} from '../support/app/points';
import {
  listForecastDays,
  openTab,
  pressButton,
  selectOption,
} from '../support/app/screenActions';
import {setUpApp} from '../support/app/setUpApp';

const app = setUpApp();

async function renderWeather(options) {
  await app.renderApp(options);
  await openTab('Weather');
}

/** Opens Weather offline, `ageMs` after the forecast was fetched. */
async function renderCachedWeather(ageMs, options) {
  await app.renderApp(options);
  await app.restartApp({afterMs: ageMs, networkType: 'none'});
  await openTab('Weather');
}

/** Makes the first `rowCount` rows of each town operator forecasts, and refreshes. */
async function refreshWithOperatorRows(rowCount) {
  app.network.interceptRequests(async (request, forwardRequest) => {
    const townForecasts = await (await forwardRequest()).json();
    for (const {rows} of townForecasts) {
      rows.slice(0, rowCount).forEach(row => (row.source = 'forecast'));
    }
    return Response.json(townForecasts);
  });
  await pressButton('Refresh');
}

test.each([
  ['the nearest town', BUDVA, 'Budva · nearest town'],
  ['Podgorica from abroad', MOSCOW, 'Podgorica'],
])('it starts on %s', async (_, position, name) => {
  await renderWeather({position});
  expect(screen.getByRole('button', {name})).toBeVisible();
});

test('a town never opened online has its forecast offline', async () => {
  await renderCachedWeather(HOUR_MS);
  await pressButton(/Kotor/);
  await selectOption('Žabljak');
  expect(listForecastDays()[0]).toMatch(/11° to 21°/);
});

test('it refreshes once the forecast is 3 hours old, not before', async () => {
  await renderWeather();
  await app.advanceTime(3 * HOUR_MS - MINUTE_MS);
  expect(screen.getByText('Updated at 12:00')).toBeVisible();
  await app.advanceTime(2 * MINUTE_MS);
  expect(screen.getByText('Updated at 15:01')).toBeVisible();
});

test('the stale badge appears after 24 hours, not before', async () => {
  await renderCachedWeather(DAY_MS - MINUTE_MS);
  expect(screen.queryByText('Out of date')).toBeNull();
  await app.advanceTime(2 * MINUTE_MS);
  expect(screen.getByText('Out of date')).toBeVisible();
});

test('fetched on Monday 09:00 and opened on Wednesday 15:00, it has 5 rows from today', async () => {
  await renderCachedWeather(54 * HOUR_MS, {isoTime: '2027-07-12T07:00:00Z'});
  expect(listForecastDays().map(label => label.split(':')[0])).toEqual([
    'Today',
    'Thu 15',
    'Fri 16',
    'Sat 17',
    'Sun 18',
  ]);
  expect(screen.getByText('Out of date')).toBeVisible();
});

test('after 7 days the forecast is deleted and the climate chart remains', async () => {
  await renderCachedWeather(7 * DAY_MS + MINUTE_MS);
  expect(await app.services.persistence.listKeys('cache/')).toEqual([]);
  expect(screen.getByText(/weather needs internet/)).toBeVisible();
  expect(screen.getAllByLabelText(/wet days?$/)).toHaveLength(12);
});

test('an old forecast is refreshed on reconnection', async () => {
  await renderCachedWeather(2 * DAY_MS);
  await app.setNetworkType('wifi');
  expect(listForecastDays()).toHaveLength(7);
  expect(screen.queryByText('Out of date')).toBeNull();
});

test('a failed Refresh keeps the cached forecast, with the stale badge', async () => {
  await renderWeather();
  app.server.setMode('500', 'forecast');
  await pressButton('Refresh');
  expect(listForecastDays()).toHaveLength(7);
  expect(screen.getByText('Out of date')).toBeVisible();
  expect(screen.getByText(/Couldn’t update the weather/)).toBeVisible();
});

test('a refresh that failed is tried again when Weather is opened', async () => {
  await app.renderApp({
    beforeLaunch: () => app.server.setMode('500', 'forecast'),
  });
  app.server.setMode('normal');
  await openTab('Weather');
  expect(listForecastDays()).toHaveLength(7);
});

test('an old forecast is refreshed on return from the background', async () => {
  await renderWeather();
  await app.setAppState('background');
  app.clock.advanceTime(DAY_MS);
  await app.setAppState('active');
  expect(listForecastDays()).toHaveLength(7);
  expect(screen.getByText('Updated at 12:00')).toBeVisible();
});

test('climate rows are labelled as typical weather, with the station', async () => {
  await renderWeather();
  expect(screen.getByText(/^Typical weather .* at Kotor/)).toBeVisible();
});

test('among operator forecasts, only the climate rows are marked as typical', async () => {
  await renderWeather();
  await refreshWithOperatorRows(2);
  expect(screen.getAllByText(/^\w+ \d+\*$/)).toHaveLength(5);
  expect(screen.getByText(/^\* Typical weather/)).toBeVisible();
});

test('a week of operator forecasts has no typical-weather label', async () => {
  await renderWeather();
  await refreshWithOperatorRows(7);
  expect(screen.queryByText(/typical weather/i)).toBeNull();
});

test('sunrise and sunset are in Montenegro’s time', async () => {
  await renderWeather();
  expect(screen.getByText(/Sunrise 05:2\d · Sunset 20:2\d/)).toBeVisible();
});
