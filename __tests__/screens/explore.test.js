import {screen} from '@testing-library/react-native';
import fixtureGuide from '../../dev/standInServer/fixtures/guide.json';
import {HOUR_MS, MINUTE_MS} from '../../src/services/time/durations';
import {BUDVA} from '../support/app/points';
import {
  getPlaceRow,
  listPlaceNames,
  openPlace,
  pressButton,
  pressControl,
  selectOption,
  toggleSwitch,
  typeText,
} from '../support/app/screenActions';
import {setUpApp} from '../support/app/setUpApp';
import {waitUntilIdle} from '../support/app/waitUntilIdle';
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
