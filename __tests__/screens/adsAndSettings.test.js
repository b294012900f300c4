import {screen} from '@testing-library/react-native';
import {
  createFakeAdProvider,
  STATIC_BANNER,
} from '../../dev/standIns/createFakeAdProvider';
import {version} from '../../package.json';
import {KOTOR, moveNorth} from '../support/app/points';
import {
  addNote,
  getPlaceRow,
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
