import {EMPTY_FILTERS} from '../../../src/services/guide/chips';
import {createInstalledService} from '../../support/createTestGuideService';
import {buildGuide, buildPlace} from '../../support/guideFactories';

const SOUTH = {lat: 42, lon: 18.77};
const NORTH = {lat: 43, lon: 18.77};

const buildVenue = overrides =>
  buildPlace({category: 'food', subcategory: 'cafe', ...overrides});
const buildSchedule = (openHour, closeHour) => ({
  seasons: [
    {
      start: '01-01',
      end: '12-31',
      days: Array(7).fill([[openHour * 60, closeHour * 60]]),
    },
  ],
});

const guide = buildGuide({
  places: [
    buildVenue({
      nameEn: 'Cafe',
      lat: 42.1,
      rating: 7,
      priceLevel: 1,
      hasWifi: true,
      openingSchedule: buildSchedule(8, 20),
    }),
    buildVenue({
      nameEn: 'Bar',
      lat: 42.3,
      subcategory: 'bar',
      rating: 9.1,
      priceLevel: 3,
      openingSchedule: buildSchedule(18, 24),
    }),
    buildVenue({nameEn: 'Unrated', lat: 42.05}),
    buildPlace({nameEn: 'ATM', lat: 42.4, category: 'atm', subcategory: 'atm'}),
    buildPlace({
      nameEn: 'Exchange',
      lat: 42.2,
      category: 'exchange',
      subcategory: 'bank',
    }),
    buildPlace({
      nameEn: 'Library',
      lat: 42.5,
      category: 'wifi',
      subcategory: 'library',
    }),
  ],
});

let guideService;

function listPlaces({filters, ...options}) {
  return guideService.listPlaces({
    chipId: 'food',
    sort: 'distance',
    origin: SOUTH,
    language: 'en',
    localTime: {date: '2027-07-15', minuteOfDay: 12 * 60},
    filters: {...EMPTY_FILTERS, ...filters},
    ...options,
  });
}

const listNames = options =>
  listPlaces(options).places.map(place => place.nameEn);

beforeAll(async () => {
  guideService = await createInstalledService(guide);
});

it('sorts by distance from the current origin', () => {
  expect(listNames({origin: SOUTH})).toEqual(['Unrated', 'Cafe', 'Bar']);
  expect(listNames({origin: NORTH})).toEqual(['Bar', 'Cafe', 'Unrated']);
});

it('sorts by name when there is no origin', () => {
  expect(listNames({origin: null})).toEqual(['Bar', 'Cafe', 'Unrated']);
});

it('sorts by rating with the unrated last', () => {
  expect(listNames({sort: 'rating'})).toEqual(['Bar', 'Cafe', 'Unrated']);
});

it('lists ATMs and banks under Money', () => {
  expect(listNames({chipId: 'money'})).toEqual(['Exchange', 'ATM']);
});

it('lists venues with Wi-Fi under Wi-Fi', () => {
  expect(listNames({chipId: 'wifi'})).toEqual(['Cafe', 'Library']);
});

it('narrows a search by chip', async () => {
  const matches = await guideService.searchPlaces('wifi');
  expect(listNames({matches, chipId: 'food'})).toEqual(['Cafe']);
});

it.each([
  [{subcategories: ['bar']}, ['Bar']],
  [{priceLevels: [1, 2]}, ['Cafe']],
  [{minRating: 7}, ['Cafe', 'Bar']],
  [{isOpenNow: true}, ['Cafe']],
])('filters by %j', (filters, expectedNames) => {
  expect(listNames({filters})).toEqual(expectedNames);
});

it('counts only the selected places that "open now" hides for unknown hours', () => {
  expect(listPlaces({filters: {isOpenNow: true}}).unknownHoursCount).toBe(1);
});

it.each([
  [
    'en',
    [
      'apoteka',
      '"Bella"',
      'Čanj',
      'Cetinje',
      'Đardin',
      'Dobrota',
      'Žabljak',
      'Аптека',
      '7 Bofora',
    ],
  ],
  [
    'ru',
    [
      'аптека',
      '«Белла»',
      'Ёлка',
      'Ель',
      'Ия',
      'Йован',
      'Ярд',
      'Astoria',
      '7 Bofora',
    ],
  ],
])('sorts names A–Z in %s', async (language, expectedNames) => {
  const field = language === 'ru' ? 'nameRu' : 'nameEn';
  const service = await createInstalledService(
    buildGuide({
      places: [...expectedNames]
        .reverse()
        .map(name => buildPlace({[field]: name})),
    }),
  );
  const {places} = service.listPlaces({sort: 'name', language});
  expect(places.map(place => place[field])).toEqual(expectedNames);
});
