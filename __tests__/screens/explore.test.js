import {screen} from '@testing-library/react-native';
import fixtureGuide from '../../dev/standInServer/fixtures/guide.json';
import {HOUR_MS, MINUTE_MS} from '../../src/services/time/durations';
import {BUDVA, KOTOR, MOSCOW, moveNorth} from '../support/app/points';
import {
  getPlaceRow,
  listPlaceNames,
  openPlace,
  pressButton,
  pressControl,
  pressLink,
  selectOption,
  toggleSwitch,
  typeText,
} from '../support/app/screenActions';
import {setUpApp} from '../support/app/setUpApp';
import {getCommitCount, waitUntilIdle} from '../support/app/waitUntilIdle';
import {buildGuide, buildPlace} from '../support/guideFactories';

const app = setUpApp();

async function applyVenueFilter(role, name) {
  await selectOption('Eat & Drink');
  await pressButton('Filters');
  await pressControl(role, name);
  await pressButton('Apply');
}

describe('chips and search', () => {
  test('Money lists ATMs, banks, exchange offices and terminals', async () => {
    await app.renderApp();
    await selectOption('Money');
    expect(listPlaceNames().sort()).toEqual([
      'Anchor Bank',
      'Ducat Exchange',
      'Harbour ATM',
      'Market Payment Terminal',
      'Promenade ATM',
    ]);
  });

  test('Wi-Fi includes the venues that have Wi-Fi', async () => {
    await app.renderApp();
    await selectOption('Wi-Fi');
    expect(listPlaceNames()).toEqual([
      'Lantern Tavern',
      'Square Hotspot',
      'Fig Café',
    ]);
  });

  test('a query searches every category, and a chip then narrows it', async () => {
    const places = [
      buildPlace({nameEn: 'Lemon Pharmacy'}),
      buildPlace({nameEn: 'Lemon Bar', category: 'food', subcategory: 'bar'}),
    ];
    await app.renderApp({guide: buildGuide({places})});
    await typeText('Search', 'lemon');
    expect(listPlaceNames().sort()).toEqual(['Lemon Bar', 'Lemon Pharmacy']);
    await selectOption('Pharmacy');
    expect(listPlaceNames()).toEqual(['Lemon Pharmacy']);
  });

  test('clearing the query brings back the chip that was being browsed', async () => {
    await app.renderApp();
    await selectOption('Pharmacy');
    await typeText('Search', 'cafe fig');
    expect(listPlaceNames()[0]).toBe('Fig Café');
    await pressButton('Clear search');
    expect(listPlaceNames()[0]).toBe('Sage Pharmacy');
  });

  test('a query with no match shows the empty state, whose action clears it', async () => {
    await app.renderApp();
    await typeText('Search', 'qqqqqq');
    expect(screen.getByText('No places match.')).toBeVisible();
    await pressButton('Clear filters');
    expect(listPlaceNames()).toHaveLength(4);
  });
});

describe('sort and filters', () => {
  test('sorting by rating puts an unrated venue last, never at 0', async () => {
    await app.renderApp({position: BUDVA});
    await selectOption('Eat & Drink');
    await pressButton('Sort: Distance');
    expect(listPlaceNames()).toEqual([
      'Lantern Tavern',
      'Fig Café',
      'Compass Bar',
      'Ear of Wheat Bakery',
    ]);
    expect(getPlaceRow('Ear of Wheat Bakery')).toHaveTextContent(
      /No ratings yet/,
    );
  });

  test('the sort toggle goes on from rating to name', async () => {
    await app.renderApp();
    await selectOption('Pharmacy');
    await pressButton('Sort: Distance');
    await pressButton('Sort: Rating');
    expect(listPlaceNames()).toEqual([
      'Chamomile Pharmacy',
      'Laurel Pharmacy',
      'Sage Pharmacy',
    ]);
  });

  test.each([
    ['subcategory', 'checkbox', 'Bar', ['Compass Bar']],
    ['price', 'checkbox', 'Inexpensive', ['Fig Café']],
    ['minimum rating', 'radio', '7 and up', ['Lantern Tavern', 'Fig Café']],
  ])('the sheet filters by %s', async (_, role, name, expectedNames) => {
    await app.renderApp();
    await applyVenueFilter(role, name);
    expect(listPlaceNames()).toEqual(expectedNames);
  });

  test('"Open now" counts the places that it hides for unknown hours', async () => {
    await app.renderApp();
    await applyVenueFilter('switch', 'Open now');
    expect(listPlaceNames()).toEqual(['Lantern Tavern', 'Fig Café']);
    expect(
      screen.getByText('1 place is hidden because its hours are unknown.'),
    ).toBeVisible();
  });

  test('closing the sheet applies nothing', async () => {
    await app.renderApp();
    await pressButton('Filters');
    await toggleSwitch('Open now');
    await pressButton('Close');
    expect(listPlaceNames()).toHaveLength(4);
  });

  test('"Clear filters" restores a list that the filters emptied', async () => {
    await app.renderApp();
    await applyVenueFilter('checkbox', 'Very expensive');
    await pressButton('Clear filters');
    expect(listPlaceNames()).toHaveLength(4);
  });
});

describe('opening hours', () => {
  test('a row follows the clock from open to closing soon to closed', async () => {
    await app.renderApp({isoTime: '2027-07-15T17:00:00Z'});
    const getRow = () => getPlaceRow('Falcon Fortress');
    expect(getRow()).toHaveTextContent(/Open until 21:00/);
    await app.advanceTime(90 * MINUTE_MS);
    expect(getRow()).toHaveTextContent(/Closes in 30 min/);
    await app.advanceTime(30 * MINUTE_MS);
    expect(getRow()).toHaveTextContent(/Closed until Fri 08:00/);
  });

  test('the holiday warning is shown until the holiday ends', async () => {
    await app.renderApp({isoTime: '2027-07-14T21:30:00Z'});
    await openPlace('Sage Pharmacy');
    expect(screen.getByText(/Today is a state holiday/)).toBeVisible();
    await app.advanceTime(HOUR_MS);
    expect(screen.queryByText(/Today is a state holiday/)).toBeNull();
  });
});

describe('location', () => {
  test('a current fix gives a distance and a compass point', async () => {
    await app.renderApp();
    expect(screen.getByText('Near you · Kotor')).toBeVisible();
    expect(getPlaceRow('Falcon Fortress')).toHaveTextContent(/0\.4 km.*SE/);
  });

  test('a 3-hour-old fix is labelled with its age until the first new fix re-sorts the list', async () => {
    await app.renderApp();
    await app.restartApp({afterMs: 3 * HOUR_MS, position: null});
    expect(screen.getByText('Last known position, 3 hours ago.')).toBeVisible();
    expect(listPlaceNames()[0]).toBe('Falcon Fortress');

    await app.setPosition(BUDVA);

    expect(screen.queryByText(/Last known/)).toBeNull();
    expect(listPlaceNames()[0]).toBe('Seagull Beach');
  });

  test('with no fix yet, it says that it is searching', async () => {
    await app.renderApp({position: null});
    expect(screen.getByText(/Finding your position/)).toBeVisible();
  });

  test('"Enable location" prompts the first time', async () => {
    await app.renderApp({permission: 'prompt'});
    await pressLink(/Enable location/);
    expect(screen.getByText('Near you · Kotor')).toBeVisible();
  });

  test('"Enable location" opens the system settings after a refusal', async () => {
    await app.renderApp({permission: 'denied'});
    await pressLink(/Enable location/);
    await pressLink(/Enable location/);
    expect(app.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('a permission given in the system settings applies on return', async () => {
    await app.renderApp({permission: 'denied'});
    await app.setAppState('background');
    app.geolocation.setPermission('granted');
    await app.setAppState('active');
    expect(screen.getByText('Near you · Kotor')).toBeVisible();
  });

  test('a stored position is not used once the permission is withdrawn', async () => {
    await app.renderApp();
    await app.restartApp({permission: 'denied'});
    expect(screen.getAllByText('—')).toHaveLength(4);
  });

  test('abroad, distances are shown with a note', async () => {
    await app.renderApp({position: MOSCOW});
    expect(screen.getByText(/You are outside Montenegro/)).toBeVisible();
    expect(getPlaceRow('Falcon Fortress')).toHaveTextContent(/\d{4} km/);
  });

  test('a chosen town becomes the origin, also after a restart', async () => {
    await app.renderApp({position: MOSCOW});
    await pressLink(/Choose a town/);
    await selectOption('Budva');
    await app.restartApp();
    expect(screen.getByText('Near Budva')).toBeVisible();
    expect(getPlaceRow('Seagull Beach')).toHaveTextContent(/1\.2 km/);
  });

  test('the chosen town is cleared at the first launch in Montenegro', async () => {
    await app.renderApp({position: MOSCOW, settings: {originTownId: 'budva'}});
    await app.restartApp({afterMs: 6 * HOUR_MS, position: KOTOR});
    expect(screen.getByText('Near you · Kotor')).toBeVisible();
  });

  test('a town chosen inside Montenegro stays while the traveller moves', async () => {
    await app.renderApp({settings: {originTownId: 'zabljak'}});
    await app.setPosition(BUDVA);
    expect(screen.getByText('Near Žabljak')).toBeVisible();
  });

  test('GPS jitter causes no render, and a real move does', async () => {
    await app.renderApp();
    const previousCommitCount = getCommitCount();
    for (const distanceKm of [0.01, -0.02, 0.025]) {
      await app.setPosition(moveNorth(KOTOR, distanceKm));
    }
    expect(getCommitCount()).toBe(previousCommitCount);
    await app.setPosition(moveNorth(KOTOR, 0.1));
    expect(getCommitCount()).toBeGreaterThan(previousCommitCount);
  });

  test('tracking stops in the background and resumes in the foreground', async () => {
    await app.renderApp();
    await app.setAppState('background');
    expect(app.geolocation.getWatchCount()).toBe(0);
    await app.setAppState('active');
    expect(app.geolocation.getWatchCount()).toBe(1);
  });
});

describe('Place detail', () => {
  test('a sight has its local name, facts, tip, coordinates and bearing', async () => {
    await app.renderApp({networkType: 'none'});
    await openPlace('Falcon Fortress');
    for (const expectedText of [
      'Sokolova tvrđava',
      'A fictional fortress above the bay.',
      'Its stairway has 900 steps.',
      'Climb before the midday heat.',
      '42.42320, 18.77520',
      '0.4 km SE',
    ]) {
      expect(screen.getByText(expectedText)).toBeVisible();
    }
  });

  test('a photo opens with its author and licence', async () => {
    await app.renderApp();
    await openPlace('Falcon Fortress');
    await pressButton('Open photos');
    expect(screen.getByText('Photo: Putokaz · CC0')).toBeVisible();
  });

  test.each([
    ['button', /^Call/, 'tel:+38232000001'],
    ['link', /^Website/, 'https://example.com/lantern-tavern'],
    ['link', /^Open in maps/, expect.stringContaining('42.4251,18.7703')],
  ])('the %s %s opens its URL', async (role, name, expectedUrl) => {
    await app.renderApp();
    await openPlace('Lantern Tavern');
    await pressControl(role, name);
    expect(app.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test('a link that no app opens is reported', async () => {
    await app.renderApp();
    app.openUrl.mockRejectedValue(new Error('No activity found'));
    await openPlace('Lantern Tavern');
    await pressButton(/^Call/);
    expect(screen.getByText(/No app on this phone/)).toBeVisible();
  });

  test('an open page says so when an update removes its place', async () => {
    await app.renderApp();
    await openPlace('Mirror Lake');
    app.server.publishGuide({
      ...fixtureGuide,
      places: fixtureGuide.places.filter(
        place => place.nameEn !== 'Mirror Lake',
      ),
    });
    await waitUntilIdle(app.services.downloads.refreshManifest);
    await waitUntilIdle(() => app.services.downloads.startDownload('guide'));
    expect(screen.getByText('Place no longer listed')).toBeVisible();
  });
});
