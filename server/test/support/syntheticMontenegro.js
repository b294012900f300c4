import {
  buildRectangle,
  writeSyntheticExtract,
} from './writeSyntheticExtract.js';

// Real town positions and relation id; simplified geometry; fictional businesses.

export const KOTOR_CENTER = {lat: 42.4247, lon: 18.7712};

const COUNTRY_BOX = [18.43, 41.84, 20.36, 43.56];
const MUNICIPALITY_BOXES = {
  'ME-10': [18.43, 42.35, 18.95, 42.6],
  'ME-05': [18.43, 41.84, 18.95, 42.35],
  'ME-16': [18.95, 41.84, 20.36, 42.6],
  'ME-21': [18.43, 42.6, 20.36, 43.56],
};

// prettier-ignore
const SETTLEMENTS = [
  {id: 11, ...KOTOR_CENTER, tags: {place: 'town', name: 'Kotor', 'name:ru': 'Котор'}},
  {id: 12, lat: 42.2886, lon: 18.842, tags: {place: 'town', name: 'Budva', 'name:ru': 'Будва'}},
  {id: 13, lat: 42.4415, lon: 19.2621, tags: {place: 'city', name: 'Podgorica', 'name:ru': 'Подгорица'}},
  {id: 14, lat: 43.1555, lon: 19.1226, tags: {place: 'town', name: 'Žabljak', 'name:ru': 'Жабляк'}},
];

/** In ascending distance from `KOTOR_CENTER`. */
const KOTOR_PHARMACY_NAMES = [
  'Apoteka Žalfija',
  'Apoteka Lavanda',
  'Apoteka Smilje',
];

// prettier-ignore
const VENUES = [
  {id: 101, lat: 42.425, lon: 18.7714, tags: {amenity: 'pharmacy', name: KOTOR_PHARMACY_NAMES[0], opening_hours: '24/7', phone: '+382 32 000 101'}},
  {id: 102, lat: 42.428, lon: 18.77, tags: {amenity: 'pharmacy', name: KOTOR_PHARMACY_NAMES[1], opening_hours: 'Mo-Sa 08:00-21:00'}},
  {id: 103, lat: 42.434, lon: 18.7695, tags: {amenity: 'pharmacy', name: KOTOR_PHARMACY_NAMES[2]}},
  {id: 104, lat: 42.2875, lon: 18.84, tags: {amenity: 'pharmacy', name: 'Apoteka Ruzmarin'}},
  {id: 111, lat: 42.4244, lon: 18.7706, tags: {amenity: 'atm', operator: 'Galeb banka'}},
  {id: 112, lat: 42.4225, lon: 18.7709, tags: {amenity: 'atm'}},
  {id: 113, lat: 42.4262, lon: 18.7703, tags: {amenity: 'bank', name: 'Sidro banka', atm: 'yes', opening_hours: 'Mo-Fr 08:00-16:00; PH off'}},
  {id: 121, lat: 42.4252, lon: 18.7718, tags: {amenity: 'restaurant', name: 'Konoba Tri Vesla', opening_hours: '11:00-23:00', internet_access: 'wlan', 'addr:street': 'Ulica Mornara', 'addr:housenumber': '4'}},
  {id: 122, lat: 42.424, lon: 18.7716, tags: {amenity: 'restaurant', name: 'Restoran Plavi Fenjer', opening_hours: 'Fr,Sa 20:00-03:00', website: 'https://example.com/'}},
  {id: 123, lat: 42.4256, lon: 18.7708, tags: {amenity: 'cafe', name: 'Kafe Bura i Jugo'}},
  {id: 131, lat: 42.4196, lon: 18.7712, tags: {amenity: 'bus_station', name: 'Autobuska stanica Kotor'}},
  {id: 132, lat: 42.4249, lon: 18.7699, tags: {internet_access: 'wlan', 'internet_access:fee': 'no'}},
  {id: 141, lat: 42.44, lon: 19.263, tags: {amenity: 'restaurant', name: 'Restoran Dvije Smokve'}},
  {id: 142, lat: 43.155, lon: 19.122, tags: {amenity: 'cafe', name: 'Kafe Klekov Hlad'}},
];

// The land is on the left of a coastline.
// prettier-ignore
const COASTLINE_POINTS = [
  [18.3, 42.5], [18.55, 42.42], [18.7, 42.47], [18.765, 42.46], [18.768, 42.425],
  [18.7, 42.38], [18.83, 42.27], [19.08, 42.08], [19.2, 41.91], [19.45, 41.75],
];

// prettier-ignore
const WAYS = [
  {id: 201, tags: {natural: 'coastline'}, points: COASTLINE_POINTS},
  {id: 202, tags: {highway: 'primary', name: 'Jadranska magistrala'}, points: [[18.769, 42.44], [18.7697, 42.4247], [18.772, 42.41], [18.842, 42.2886]]},
  {id: 203, tags: {highway: 'primary'}, points: [[18.842, 42.2886], [19.2621, 42.4415], [19.1226, 43.1555]]},
  {id: 204, tags: {highway: 'residential', name: 'Ulica Mornara'}, points: [[18.7697, 42.4247], [18.7716, 42.4251], [18.773, 42.4256]]},
  {id: 205, tags: {highway: 'pedestrian', name: 'Ulica Zanatlija'}, points: [[18.7712, 42.423], [18.7712, 42.426]]},
  {id: 206, tags: {building: 'yes'}, points: buildRectangle([18.7717, 42.4243, 18.772, 42.4246])},
];

function buildBoundary(id, box, tags) {
  return {
    way: {id, points: buildRectangle(box)},
    relation: {
      id,
      members: [{type: 'way', ref: id, role: 'outer'}],
      tags: {type: 'boundary', boundary: 'administrative', ...tags},
    },
  };
}

const BOUNDARIES = [
  buildBoundary(53296, COUNTRY_BOX, {
    admin_level: '2',
    name: 'Crna Gora',
    'ISO3166-1': 'ME',
  }),
  ...Object.entries(MUNICIPALITY_BOXES).map(([code, box], index) =>
    buildBoundary(60001 + index, box, {admin_level: '6', 'ISO3166-2': code}),
  ),
];

/** The border, four municipalities and their towns: the least that `import:osm` accepts. */
export function buildCountryExtract({nodes = [], ways = [], relations = []}) {
  return {
    nodes: [...SETTLEMENTS, ...nodes],
    ways: [...BOUNDARIES.map(boundary => boundary.way), ...ways],
    relations: [...BOUNDARIES.map(boundary => boundary.relation), ...relations],
  };
}

/** Writes the country with a coastline, streets and fictional venues, most of them in Kotor. */
export async function writeSyntheticMontenegro(filePath) {
  await writeSyntheticExtract(
    filePath,
    buildCountryExtract({nodes: VENUES, ways: WAYS}),
  );
}
