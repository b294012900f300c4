import {screen} from '@testing-library/react-native';
import {
  createFakeAdProvider,
  STATIC_BANNER,
} from '../../dev/standIns/createFakeAdProvider';
import {version} from '../../package.json';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/services/time/durations';
import {BUDVA, KOTOR, MOSCOW, moveNorth} from '../support/app/points';
import {
  addNote,
  getPlaceRow,
  listForecastDays,
  listPlaceNames,
  openDownloads,
  openPlace,
  openTab,
  pressButton,
  pressElement,
  pressLink,
  pressMap,
  selectOption,
  toggleSwitch,
} from '../support/app/screenActions';
import {setUpApp} from '../support/app/setUpApp';
import {buildGuide, buildPlace} from '../support/guideFactories';

const app = setUpApp();

describe('Weather', () => {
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
});

describe('ads', () => {
  const AD_TEXT = 'Sample ad: boat trips around the bay';
  const CONSENT_QUESTION = 'Match ads to your town and category?';

  const renderWithAd = options =>
    app.renderApp({settings: {hasAdConsent: false}, ...options});
  const listAdQueries = () => app.listRequests('ad').map(({query}) => query);

  test('consent is asked once', async () => {
    await app.renderApp();
    expect(screen.getByText(CONSENT_QUESTION)).toBeVisible();
    await pressButton('No');
    await app.restartApp();
    expect(screen.queryByText(CONSENT_QUESTION)).toBeNull();
    expect(screen.getByText(AD_TEXT)).toBeVisible();
  });

  test('before an answer and after No, the request has no town or category', async () => {
    await app.renderApp();
    await pressButton('No');
    await app.restartApp();
    await selectOption('Pharmacy');
    expect(listAdQueries()).toEqual([{language: 'en'}, {language: 'en'}]);
  });

  test('after Yes, the request has the nearest town and the category', async () => {
    await app.renderApp();
    await pressButton('Yes');
    await selectOption('Pharmacy');
    expect(listAdQueries().at(-1)).toEqual({
      language: 'en',
      townId: 'kotor',
      category: 'pharmacy',
    });
  });

  test('consent withdrawn in Settings applies to the next request', async () => {
    await app.renderApp({settings: {hasAdConsent: true}});
    await pressButton('Settings');
    await toggleSwitch(/Personalised ads/);
    expect(listAdQueries().at(-1)).toEqual({language: 'en'});
  });

  test('the strip is labelled and opens its link', async () => {
    await renderWithAd();
    expect(screen.getByText('Ad')).toBeVisible();
    await pressLink(new RegExp(AD_TEXT));
    expect(app.openUrl).toHaveBeenCalledWith('https://example.com/boat-trips');
  });

  test('the strip collapses when the connection ends', async () => {
    await renderWithAd();
    await app.setNetworkType('none');
    expect(screen.queryByText('Ad')).toBeNull();
  });

  test.each([
    ['a 500', {beforeLaunch: () => app.server.setMode('500', 'ad')}],
    ['a provider with no banner', {adProvider: createFakeAdProvider(null)}],
    [
      'a link that is not HTTPS',
      {adProvider: createFakeAdProvider({...STATIC_BANNER, url: 'tel:112'})},
    ],
  ])('the strip collapses on %s', async (_, options) => {
    await renderWithAd(options);
    expect(listPlaceNames()).toHaveLength(4);
    expect(screen.queryByText('Ad')).toBeNull();
  });

  test('the strip is on the list screens, and never on Map or Downloads', async () => {
    await renderWithAd();
    const hasAd = {};
    for (const tabName of ['Events', 'Saved', 'Map', 'Explore']) {
      await openTab(tabName);
      hasAd[tabName] = screen.queryByText(AD_TEXT) !== null;
    }
    await openDownloads();
    hasAd.Downloads = screen.queryByText(AD_TEXT) !== null;
    expect(hasAd).toEqual({
      Explore: true,
      Events: true,
      Saved: true,
      Map: false,
      Downloads: false,
    });
  });
});

describe('Settings', () => {
  test('Russian applies to names, distances and compass points, and survives a restart', async () => {
    await app.renderApp();
    await pressButton('Settings');
    await selectOption('Русский');
    await app.restartApp();
    expect(getPlaceRow('Соколиная крепость')).toHaveTextContent(/0,4 км.*ЮВ/);
  });

  test('after a restart, miles apply in Explore, detail, Map, Measure and Saved', async () => {
    const point = moveNorth(KOTOR, 4.52);
    const expectMiles = element => expect(element).toHaveTextContent(/2\.8 mi/);
    await app.renderApp({
      guide: buildGuide({places: [buildPlace({nameEn: 'Mint', ...point})]}),
    });
    await pressButton('Settings');
    await selectOption('Miles');
    await app.restartApp();

    await selectOption('Pharmacy');
    expectMiles(getPlaceRow('Mint'));
    await pressElement(getPlaceRow('Mint'));
    expect(screen.getByText('2.8 mi N')).toBeVisible();
    await pressButton('Add to favourites');
    await pressButton('Show on map');
    expectMiles(getPlaceRow('Mint'));
    await toggleSwitch('Measure');
    await pressMap(point);
    expectMiles(screen.getByTestId('measurement'));
    await openTab('Saved');
    expectMiles(screen.getByTestId('favourite-row'));
  });

  test('a setting that could not be stored is reported', async () => {
    await app.renderApp();
    await pressButton('Settings');
    app.failStorageWrites();
    await selectOption('Miles');
    expect(screen.getByText(/Couldn’t save/)).toBeVisible();
  });

  test('"Clear cache" shows the size of the cache before and after', async () => {
    const getRow = () => screen.getByRole('button', {name: /Clear cache/});
    await app.renderApp();
    await pressButton('Settings');
    expect(getRow()).toHaveTextContent(/[1-9] KB/);
    await app.setNetworkType('none');
    await pressElement(getRow());
    expect(getRow()).toHaveTextContent(/\D0 KB/);
  });

  test('"Clear cache" removes forecasts and fetched reviews only', async () => {
    await app.renderApp();
    await openPlace('Lantern Tavern');
    await pressButton('Add to favourites');
    await addNote('Book a table');
    await pressButton('Back');
    await app.setNetworkType('none');
    const previousKeys = await app.storage.getAllKeys();

    await pressButton('Settings');
    await pressButton(/Clear cache/);

    expect(previousKeys.filter(key => !app.storage.entries.has(key))).toEqual([
      'cache/forecasts',
      'cache/reviews/putokaz-lantern-tavern',
    ]);
  });

  test('About has the version, the credits and what is sent', async () => {
    await app.renderApp();
    await pressButton('Settings');
    await pressButton(/About Putokaz/);
    expect(screen.getByText(`Version ${version}`)).toBeVisible();
    expect(screen.getByText(/OpenStreetMap contributors, ODbL/)).toBeVisible();
    expect(screen.getByText('What the app sends to our server')).toBeVisible();
  });
});
