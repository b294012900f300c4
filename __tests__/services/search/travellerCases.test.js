import {
  createInstalledService,
  searchNames,
} from '../../support/createTestGuideService';
import {SEARCH_GUIDE, TOWNS} from '../../support/searchGuide';

let guideService;
const runSearch = (query, origin = TOWNS.kotor) =>
  searchNames(guideService, query, origin);

beforeAll(async () => {
  guideService = await createInstalledService(SEARCH_GUIDE);
});

it.each([
  ['djurdjevica', 'Đurđevića Tara Bridge'],
  ['durdevica', 'Đurđevića Tara Bridge'],
  ['Ђурђевића', 'Đurđevića Tara Bridge'],
  ['zabljak', 'Žabljak'],
  ['lovcen', 'Lovćen National Park'],
  ['becici', 'Bečići'],
  ['manastir ostrog', 'Манастир Острог'],
  ['Цетиње', 'Cetinje'],
  ['Цетине', 'Cetinje'],
  ['cetinje', 'Cetinje'],
  ['черное озеро', 'Black Lake'],
  ['монастырь острог', 'Манастир Острог'],
  ['острог монастырь', 'Манастир Острог'],
  ['durmtor', 'Durmitor National Park'],
  ['Дурмитр', 'Durmitor National Park'],
])('"%s" finds %s first', async (query, expectedName) => {
  expect((await runSearch(query))[0]).toBe(expectedName);
});

it('treats и with a combining breve as й', async () => {
  const names = await runSearch('морскои\u0306 музеи\u0306');
  expect(names[0]).toBe('Maritime Museum');
  expect(names).toEqual(await runSearch('морской музей'));
});

it.each([
  ['аптека будва', ['Salvia', 'Menta']],
  ['atm kotor', ['Coin']],
  ['обменник', ['Florin', 'Lovćen Credit']],
])('"%s" lists that kind', async (query, expectedNames) => {
  expect(await runSearch(query)).toEqual(expectedNames);
});

it('finds the town Bar and bars for "bar", and no "car"', async () => {
  expect(await runSearch('bar')).toEqual(['Bar', 'Anchor', 'Lighthouse']);
});

it.each(['%', '_', "'", '"', '\\'])(
  'treats %s as text that no name contains',
  async query => {
    expect(await runSearch(query)).toEqual([]);
  },
);

it('does not read _ as a wildcard', async () => {
  expect(await runSearch('k_t_r')).not.toContain('Kotor');
});

it('finds a name typed with its apostrophe and percent sign', async () => {
  expect(await runSearch(`"Mira's 100%"`)).toEqual(["Mira's 100% Coffee"]);
});
