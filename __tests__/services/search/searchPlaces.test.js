import {
  createInstalledService,
  searchNames,
} from '../../support/createTestGuideService';
import {SEARCH_GUIDE, TOWNS} from '../../support/searchGuide';

let guideService;
const runSearch = (query, origin = TOWNS.kotor) =>
  searchNames(guideService, query, origin);
const searchFirst = async (query, origin) =>
  (await runSearch(query, origin))[0];

beforeAll(async () => {
  guideService = await createInstalledService(SEARCH_GUIDE);
});

describe('names', () => {
  it.each([
    ['by ear in Russian', 'джурджевича', 'Đurđevića Tara Bridge'],
    ['in English transliteration', 'zhablyak', 'Žabljak'],
    ['as a foreign name in Russian', 'каса лантерна', 'Casa Lanterna'],
    ['unfinished', 'lant', 'Casa Lanterna'],
    ['unfinished and misspelt', 'durmti', 'Durmitor National Park'],
    ['inflected', 'чёрного озера', 'Black Lake'],
    ['translated', 'святой стефан', 'Sveti Stefan'],
    ['without its space', 'svetistefan', 'Sveti Stefan'],
    ['with an extra space', 'sun rise', 'Sunrise'],
    ['with filler words', 'как добраться до Острога', 'Манастир Острог'],
    ['with an unknown word', 'lanterna terrace', 'Casa Lanterna'],
    ['with two unknown words', 'quiet lanterna terrace', 'Casa Lanterna'],
    ['with a related kind', 'кафе лантерна', 'Casa Lanterna'],
    ['with its town', 'lavanda herceg novi', 'Lavanda'],
    ['with its kind', 'ресторан дурмитор', 'Durmitor'],
  ])('finds a name typed %s', async (_, query, expectedName) => {
    expect(await searchFirst(query)).toBe(expectedName);
  });

  it('puts a famous sight before a nearer business of the same name', async () => {
    expect(await runSearch('durmitor')).toEqual([
      'Durmitor National Park',
      'Durmitor',
    ]);
  });

  it('puts an exact word before a famous name one typo away', async () => {
    expect((await runSearch('motor')).slice(0, 2)).toEqual([
      'Motor Repair Lot',
      'Kotor',
    ]);
  });

  it('orders the branches of a chain by distance, whatever generic words they add', async () => {
    expect(await searchFirst('lavanda', TOWNS.kotor)).toBe('Apoteka Lavanda');
    expect(await searchFirst('lavanda', TOWNS['herceg-novi'])).toBe('Lavanda');
  });

  it('has no matches for a blank query', async () => {
    expect(await guideService.searchPlaces('  ')).toBeNull();
  });

  it('finds nothing for one letter held down', async () => {
    expect(await runSearch('zzzz')).toEqual([]);
  });

  it('accepts a long pasted text', async () => {
    expect(await searchFirst(`lanterna ${'zzzz '.repeat(5000)}`)).toBe(
      'Casa Lanterna',
    );
  });
});

describe('typos', () => {
  it.each([
    ['one in 4 letters', 'koun', 'Coin'],
    ['a transposition', 'slavia', 'Salvia'],
    ['two in 8 letters', 'kamulisa', 'Kamilica'],
    ['one that doubles a letter', 'mennta', 'Menta'],
  ])('allows %s', async (_, query, expectedName) => {
    expect(await searchFirst(query)).toBe(expectedName);
  });

  it.each([
    ['one in 3 letters', 'rud'],
    ['two in 7 letters', 'lovunda'],
  ])('refuses %s', async (_, query) => {
    expect(await runSearch(query)).toEqual([]);
  });
});

describe('kinds', () => {
  it.each([
    ['пляжи Будвы', ['Mogren Beach', 'Pizana']],
    ['будванские пляжи', ['Mogren Beach', 'Pizana']],
    ['банкомат в Которе', ['Coin']],
    ['где снять деньги в Будве', ['Ducat']],
    ['аптека в Херцег-Нови', ['Lavanda']],
    ['apoteka u Kotoru', ['Apoteka Lavanda']],
    ['аптека бар', ['Kamilica']],
    ['бары Котора', ['Anchor']],
    ['кафе с wifi', ["Mira's 100% Coffee"]],
  ])('"%s" lists that kind there', async (query, expectedNames) => {
    expect(await runSearch(query)).toEqual(expectedNames);
  });

  it('reads one word as both the kind and the town', async () => {
    expect(await searchFirst('бары в Баре')).toBe('Lighthouse');
  });

  it('lists the nearest to a town that has none', async () => {
    expect(await searchFirst('pharmacy near Tivat', TOWNS.budva)).toBe(
      'Apoteka Lavanda',
    );
  });

  it('goes by distance from the traveller who is in that town', async () => {
    const origin = {...TOWNS.budva, lat: TOWNS.budva.lat + 0.01};
    expect(await runSearch('аптека будва', origin)).toEqual([
      'Menta',
      'Salvia',
    ]);
  });

  it('goes by distance from the centre for a traveller who is elsewhere', async () => {
    expect(await runSearch('аптека будва', TOWNS.zabljak)).toEqual([
      'Salvia',
      'Menta',
    ]);
  });

  it('lists a bare kind by distance, not by fame', async () => {
    expect(await runSearch('monastery')).toEqual([
      'Podmaine Monastery',
      'Манастир Острог',
    ]);
  });

  it('lists a bare kind before a place that has the word in its name', async () => {
    expect(await runSearch('bank')).toEqual(
      expect.arrayContaining(['Old Bank Tavern']),
    );
    expect(await searchFirst('bank')).toBe('Lovćen Credit');
  });

  it.each(['апте', 'аптка', 'pharmacies'])(
    'recognises the kind in "%s"',
    async query => {
      expect(await searchFirst(query, TOWNS.budva)).toBe('Salvia');
    },
  );

  it('puts the places named for a narrow term before the rest of the kind', async () => {
    expect((await runSearch('пицца')).slice(0, 2)).toEqual([
      'Pizzeria Vela',
      'Old Bank Tavern',
    ]);
  });

  it.each([
    ['parking near Ostrog', 'Lower Lot'],
    ['кафе у Чёрного озера', 'Sunrise'],
  ])('"%s" looks around that sight', async (query, expectedName) => {
    expect(await searchFirst(query)).toBe(expectedName);
  });
});
