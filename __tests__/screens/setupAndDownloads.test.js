import {screen} from '@testing-library/react-native';
import fixtureGuide from '../../dev/standInServer/fixtures/guide.json';
import {
  listPlaceNames,
  openDownloads,
  openPlace,
  openTab,
  pressButton,
  pressLink,
  selectOption,
  toggleSwitch,
} from '../support/app/screenActions';
import {setUpApp} from '../support/app/setUpApp';
import {buildPlace} from '../support/guideFactories';

const app = setUpApp();

const getCard = itemId => screen.getByTestId(`download-${itemId}`);

describe('Setup', () => {
  test.each([
    ['ru_RU', 'Русский'],
    ['de-DE', 'English'],
  ])('a device in %s starts in %s', async (deviceLanguage, name) => {
    await app.renderApp({isFirstLaunch: true, deviceLanguage});
    expect(screen.getByRole('radio', {name})).toBeChecked();
  });

  test('the guide and the maps are offered with their sizes', async () => {
    await app.renderApp({isFirstLaunch: true});
    expect(getCard('guide')).toHaveTextContent(/Not downloaded · \d+ KB/);
    expect(getCard('coast-central-north')).toHaveTextContent(/\d+ KB/);
  });

  test('"Download maps" downloads all three regions', async () => {
    await app.renderApp({isFirstLaunch: true});
    await pressButton('Download: Download maps');
    await pressButton('Choose map regions');
    expect(screen.getByText('3 of 4 ready for the trip')).toBeVisible();
  });

  test('location is requested only after Allow', async () => {
    await app.renderApp({isFirstLaunch: true, permission: 'prompt'});
    expect(screen.getByText(/To sort places by distance/)).toBeVisible();
    expect(app.geolocation.getWatchCount()).toBe(0);
    await pressButton('Allow');
    expect(app.geolocation.getWatchCount()).toBe(1);
  });

  test('offline, the downloads are disabled with "Needs internet"', async () => {
    await app.renderApp({isFirstLaunch: true, networkType: 'none'});
    expect(getCard('guide')).toHaveTextContent(/Needs internet/);
    expect(
      screen.getByRole('button', {name: 'Download: Download guide data'}),
    ).toBeDisabled();
  });

  test('after Skip, Explore has a banner until the guide is installed', async () => {
    await app.renderApp({isFirstLaunch: true});
    await pressButton('Skip for now');
    await app.restartApp();
    expect(screen.getByText(/Download the guide once/)).toBeVisible();

    await pressButton('Download: Download guide data');

    expect(screen.queryByText(/Download the guide once/)).toBeNull();
    expect(listPlaceNames()).toHaveLength(4);
  });

  test.each([
    ['Events', /Festivals and holidays come with the guide/],
    ['Weather', /Towns and their climate come with the guide/],
  ])('%s offers the guide while it is missing', async (tabName, message) => {
    await app.renderApp({itemIds: []});
    await openTab(tabName);
    expect(screen.getByText(message)).toBeVisible();
  });
});

describe('Downloads', () => {
  test('it shows the state, size and version of an item, and the free storage', async () => {
    await app.renderApp();
    app.fileSystem.setFreeBytes(2.5e9);
    await openDownloads();
    expect(getCard('guide')).toHaveTextContent(
      /Downloaded · \d+ KB · version 1/,
    );
    expect(screen.getByText('2.5 GB free on this phone')).toBeVisible();
  });

  test('"Download everything" installs every item', async () => {
    await app.renderApp({itemIds: []});
    await openDownloads();
    await pressButton(/^Download everything/);
    expect(screen.getByText('Everything is ready for the trip')).toBeVisible();
  });

  test('Cancel returns a running download to "Not downloaded"', async () => {
    await app.renderApp();
    await openDownloads();
    app.network.interceptRequests(() => new Promise(() => {}));
    await pressButton('Download: Coast');
    await pressButton('Cancel: Coast');
    expect(getCard('coast')).toHaveTextContent(/Not downloaded/);
  });

  test('"Wait for Wi-Fi" holds a download on cellular until Wi-Fi returns', async () => {
    await app.renderApp({networkType: 'cellular'});
    await openDownloads();
    await pressButton('Download: Coast');
    await pressButton('Wait for Wi-Fi');
    expect(getCard('coast')).toHaveTextContent(/Waiting for Wi-Fi/);
    expect(app.listRequests('files')).toEqual([]);

    await app.setNetworkType('wifi');

    expect(getCard('coast')).toHaveTextContent(/Downloaded/);
  });

  test('"Use mobile data" overrides Wi-Fi only', async () => {
    await app.renderApp({networkType: 'cellular'});
    await openDownloads();
    await pressButton('Download: Coast');
    await pressButton('Use mobile data');
    expect(getCard('coast')).toHaveTextContent(/Downloaded/);
  });

  test('with Wi-Fi only off, a download on cellular starts without the dialog', async () => {
    await app.renderApp({networkType: 'cellular'});
    await pressButton('Settings');
    await toggleSwitch(/Update over Wi-Fi only/);
    await pressButton(/^Downloads/);
    await pressButton('Download: Coast');
    expect(getCard('coast')).toHaveTextContent(/Downloaded/);
  });

  test('with less than 1.2 times the size free, it says how much to free', async () => {
    await app.renderApp();
    const {sizeBytes} = app.server.publishRegion('coast', {paddingBytes: 1e5});
    app.fileSystem.setFreeBytes(sizeBytes);
    await openDownloads();
    await pressButton('Download: Coast');
    expect(getCard('coast')).toHaveTextContent(
      /Not enough storage\. Free 20 KB and retry/,
    );
    expect(app.listRequests('files')).toEqual([]);
  });

  test('Delete removes an item only after confirmation', async () => {
    await app.renderApp({itemIds: ['guide', 'coast']});
    await openDownloads();
    await pressButton('Delete: Coast');
    await pressButton('Cancel');
    expect(getCard('coast')).toHaveTextContent(/Downloaded/);
    await pressButton('Delete: Coast');
    await pressButton('Delete');
    expect(getCard('coast')).toHaveTextContent(/Not downloaded/);
  });

  test('a newer guide is announced on Explore, and Update installs it', async () => {
    await app.renderApp();
    app.server.publishGuide({
      ...fixtureGuide,
      places: [
        buildPlace({category: 'sight', subcategory: 'cave', nameEn: 'Cave'}),
      ],
    });
    await app.restartApp();
    await pressLink(/A newer guide is available/);
    await pressButton('Update: Guide data');
    await pressButton('Back');
    expect(listPlaceNames()).toEqual(['Cave']);
  });

  test('a newer formatVersion asks to update the app and keeps the old guide', async () => {
    await app.renderApp();
    app.server.publishGuide({...fixtureGuide, formatVersion: 2});
    await openDownloads();
    await pressButton('Update: Guide data');
    expect(getCard('guide')).toHaveTextContent(/Update the app/);
    await pressButton('Back');
    await pressButton('Back');
    expect(listPlaceNames()).toHaveLength(4);
  });
});

describe('a malformed API response', () => {
  const answerWithLoginPage = () =>
    app.network.interceptRequests(() => new Response('<html>Sign in</html>'));

  test('to the manifest request is reported, and "Try again" recovers', async () => {
    await app.renderApp({
      isFirstLaunch: true,
      beforeLaunch: answerWithLoginPage,
    });
    app.network.interceptRequests(() => undefined);
    await pressLink(/Couldn’t reach the server/);
    expect(getCard('guide')).toHaveTextContent(/version 1/);
  });

  test('is reported for reviews and weather, and is not cached', async () => {
    await app.renderApp({beforeLaunch: answerWithLoginPage});
    await openPlace('Lantern Tavern');
    expect(screen.getByText('Couldn’t update reviews')).toBeVisible();
    await pressButton('Back');
    await openTab('Weather');
    expect(screen.getByText('Couldn’t update the weather')).toBeVisible();
    expect(await app.services.persistence.listKeys('cache/')).toEqual([]);
  });
});

describe('failures of the app itself', () => {
  test('a failed start-up offers "Try again", which starts the app', async () => {
    await app.renderApp({
      beforeLaunch: () =>
        jest
          .spyOn(app.storage, 'getAllKeys')
          .mockRejectedValueOnce(new Error('database is locked')),
    });
    expect(screen.getByText(/Something went wrong/)).toBeVisible();
    await pressButton('Try again');
    expect(listPlaceNames()).toHaveLength(4);
  });

  test('a render error shows the failure screen, and "Try again" recovers', async () => {
    await app.renderApp();
    // React reports the error that the boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const listPlaces = jest
      .spyOn(app.services.guide, 'listPlaces')
      .mockImplementation(() => {
        throw new Error('listPlaces failed');
      });
    await selectOption('Pharmacy');
    consoleError.mockRestore();
    listPlaces.mockRestore();
    expect(screen.getByText(/Something went wrong/)).toBeVisible();

    await pressButton('Try again');

    expect(listPlaceNames()).toHaveLength(4);
  });
});
