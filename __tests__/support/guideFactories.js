let lastPlaceNumber = 0;

/** A valid Place of guide.json: a pharmacy in Kotor. `nameEn` is the default of the other names. */
export function buildPlace(overrides = {}) {
  lastPlaceNumber += 1;
  const nameEn = overrides.nameEn ?? `Place ${lastPlaceNumber}`;
  return {
    id: `putokaz-place-${lastPlaceNumber}`,
    category: 'pharmacy',
    subcategory: 'pharmacy',
    nameRu: nameEn,
    nameEn,
    nameLocal: nameEn,
    aliases: [],
    descRu: '',
    descEn: '',
    factsRu: [],
    factsEn: [],
    tipRu: '',
    tipEn: '',
    lat: 42.4247,
    lon: 18.7712,
    townId: 'kotor',
    address: '',
    phone: null,
    website: null,
    hours: null,
    openingSchedule: null,
    hasWifi: false,
    acceptsCards: null,
    isFeatured: false,
    prominence: 0,
    priceLevel: null,
    rating: null,
    ratingCount: 0,
    venueRef: null,
    photoPaths: [],
    ...overrides,
  };
}

/** A valid Town of guide.json: Kotor. */
export function buildTown(overrides = {}) {
  return {
    id: 'kotor',
    name: 'Kotor',
    nameRu: 'Котор',
    nameEn: 'Kotor',
    aliases: [],
    lat: 42.4247,
    lon: 18.7712,
    regionId: 'coast',
    isMunicipalSeat: true,
    ...overrides,
  };
}

/** A valid Event of guide.json: a one-day festival in Kotor. */
export function buildEvent(overrides = {}) {
  const startDate = overrides.startDate ?? '2027-07-20';
  return {
    id: `festival-${startDate}`,
    kind: 'festival',
    titleRu: 'Фестиваль',
    titleEn: 'Festival',
    descRu: '',
    descEn: '',
    startDate,
    endDate: startDate,
    approximateDateRu: null,
    approximateDateEn: null,
    town: 'Kotor',
    townId: 'kotor',
    placeId: null,
    lat: 42.4247,
    lon: 18.7712,
    participation: 'watch',
    isNationalHoliday: false,
    ...overrides,
  };
}

/** A valid guide.json with one town and one place. */
export function buildGuide(overrides = {}) {
  return {
    formatVersion: 1,
    places: [buildPlace()],
    towns: [buildTown()],
    events: [],
    reviews: [],
    photos: [],
    climateNormals: [],
    practicalFacts: [],
    ...overrides,
  };
}
