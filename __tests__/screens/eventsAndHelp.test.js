import {screen} from '@testing-library/react-native';
import {HOUR_MS} from '../../src/services/time/durations';
import {KOTOR, moveNorth} from '../support/app/points';
import {
  expectMapCentre,
  listEventEntries,
  listPlaceNames,
  openTab,
  pressButton,
  pressElement,
  selectOption,
  toggleSwitch,
} from '../support/app/screenActions';
import {setUpApp} from '../support/app/setUpApp';
import {buildEvent, buildGuide, buildPlace} from '../support/guideFactories';

const app = setUpApp();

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

  test("an event's photo opens with its author and licence", async () => {
    const photo = {
      path: 'photos/gate.jpg',
      thumbnailPath: 'photos/thumbnails/gate.jpg',
      author: 'Putokaz',
      licence: 'CC0',
    };
    const place = buildPlace({photoPaths: [photo.path]});
    const event = buildEvent({
      placeId: place.id,
      startDate: '2027-08-01',
      endDate: '2027-08-01',
    });
    await renderEvents({
      guide: buildGuide({places: [place], events: [event], photos: [photo]}),
    });
    await pressElement(screen.getByTestId('event-row'));
    await pressButton('Open photos');
    expect(screen.getByText('Photo: Putokaz · CC0')).toBeVisible();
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
