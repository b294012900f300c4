import {OUTLINE} from '../outline.js';

const CAPITAL_TOWN_ID = 'podgorica';
// The towns that the lowest zoom names, in descending importance to a traveller.
// prettier-ignore
const MAJOR_TOWN_IDS = [
  'budva', 'kotor', 'herceg-novi', 'bar', 'ulcinj', 'niksic', 'zabljak', 'kolasin',
  'cetinje', 'tivat', 'pljevlja', 'bijelo-polje', 'berane',
];
// Larger than any overview tile; with the even-odd rule it inverts the rings inside it.
const WORLD_RING = [0, 30, 40, 30, 40, 55, 0, 55, 0, 30];

// In Montenegrin, as on the road signs.
// prettier-ignore
const CONTEXT_LABELS = [
  ['sea', 'Jadransko more', 41.75, 18.4],
  ['country', 'HRVATSKA', 43.42, 17.0],
  ['country', 'BOSNA I HERCEGOVINA', 43.55, 18.1],
  ['country', 'SRBIJA', 43.55, 20.55],
  ['country', 'KOSOVO', 42.55, 20.8],
  ['country', 'ALBANIJA', 41.75, 20.05],
  ['country', 'SJEVERNA MAKEDONIJA', 41.6, 21.7],
  ['country', 'ITALIJA', 40.85, 16.3],
  ['foreignCity', 'Dubrovnik', 42.65, 18.09],
  ['foreignCity', 'Trebinje', 42.71, 18.34],
  ['foreignCity', 'Mostar', 43.34, 17.81],
  ['foreignCity', 'Sarajevo', 43.86, 18.41],
  ['foreignCity', 'Novi Pazar', 43.14, 20.52],
  ['foreignCity', 'Skadar', 42.07, 19.52],
  ['foreignCity', 'Tirana', 41.33, 19.82],
].map(([kind, text, lat, lon]) => ({kind, text, points: [{lat, lon}]}));

function getTownKind({id, isMunicipalSeat}) {
  if (id === CAPITAL_TOWN_ID) {
    return 'capital';
  }
  if (MAJOR_TOWN_IDS.includes(id)) {
    return 'majorTown';
  }
  return isMunicipalSeat ? 'seat' : 'guideTown';
}

/** The guide's `towns`, given in descending importance, and the surroundings of the country. */
export function listBaseLabels(towns) {
  const townLabels = towns.map(town => ({
    kind: getTownKind(town),
    text: town.name,
    points: [town],
    importance: -MAJOR_TOWN_IDS.indexOf(town.id),
  }));
  return [...townLabels, ...CONTEXT_LABELS];
}

export function listBaseShapes({countryRings, landRings}) {
  return [
    {kind: 'abroad', paths: [WORLD_RING, ...countryRings]},
    {kind: 'foreignBorder', paths: OUTLINE.borders},
    {kind: 'sea', paths: [WORLD_RING, ...landRings]},
    {kind: 'border', paths: countryRings},
  ];
}

/** A map source of coast, lakes, borders and `towns`, from the committed outline alone. */
export function buildOverviewSource(towns) {
  return {
    shapes: [
      ...listBaseShapes({
        countryRings: OUTLINE.montenegro,
        landRings: OUTLINE.land,
      }),
      {kind: 'water', paths: OUTLINE.lakes},
    ],
    labels: listBaseLabels(towns),
    ringsByRegionId: OUTLINE.regions,
  };
}
