import {buildGuide, buildPlace, buildTown} from './guideFactories';

export const TOWNS = Object.fromEntries(
  [
    ['kotor', 'Kotor', 'Котор', 42.425, 18.771],
    ['tivat', 'Tivat', 'Тиват', 42.43, 18.696],
    ['budva', 'Budva', 'Будва', 42.288, 18.842],
    ['becici', 'Bečići', 'Бечичи', 42.283, 18.89],
    ['bar', 'Bar', 'Бар', 42.098, 19.095],
    ['cetinje', 'Cetinje', 'Цетине', 42.389, 18.925],
    ['zabljak', 'Žabljak', 'Жабляк', 43.155, 19.121],
    ['herceg-novi', 'Herceg Novi', 'Херцег-Нови', 42.452, 18.537],
  ].map(([id, name, nameRu, lat, lon]) => [
    id,
    buildTown({id, name, nameEn: name, nameRu, lat, lon}),
  ]),
);

/** A place `northKm` north of a town's centre. */
function buildPlaceInTown(townId, northKm, fields) {
  const {lat, lon} = TOWNS[townId];
  return buildPlace({townId, lat: lat + northKm / 111, lon, ...fields});
}

const buildSight = (subcategory, nameEn, townId, northKm, fields) =>
  buildPlaceInTown(townId, northKm, {
    category: 'sight',
    subcategory,
    nameEn,
    prominence: 3,
    ...fields,
  });

const buildVenue = (subcategory, nameEn, townId, northKm, fields) =>
  buildPlaceInTown(townId, northKm, {
    category: 'food',
    subcategory,
    nameEn,
    ...fields,
  });

const buildService = (category, subcategory, nameEn, townId, northKm) =>
  buildPlaceInTown(townId, northKm, {category, subcategory, nameEn});

/** Real towns and sights among fictional businesses. Most have a name in one script only. */
export const SEARCH_GUIDE = buildGuide({
  towns: Object.values(TOWNS),
  places: [
    ...Object.values(TOWNS).map(town =>
      buildPlaceInTown(town.id, 0, {
        category: 'other',
        subcategory: 'settlement',
        nameEn: town.name,
        prominence: town.id === 'becici' ? 2 : 3,
      }),
    ),
    buildSight('bridge', 'Đurđevića Tara Bridge', 'zabljak', 14),
    buildSight('national_park', 'Durmitor National Park', 'zabljak', 8),
    buildSight('national_park', 'Lovćen National Park', 'cetinje', 6),
    buildSight('lake', 'Black Lake', 'zabljak', 2, {nameRu: 'Чёрное озеро'}),
    buildSight('monastery', 'Манастир Острог', 'cetinje', 33),
    buildSight('monastery', 'Podmaine Monastery', 'budva', 2, {prominence: 0}),
    buildSight('museum', 'Maritime Museum', 'kotor', 0.2, {
      nameRu: 'Морской музей',
    }),
    buildSight('island', 'Sveti Stefan', 'becici', -4),
    buildSight('beach', 'Bečići Beach', 'becici', 0.2),
    buildSight('beach', 'Mogren Beach', 'budva', -0.9),
    buildSight('beach', 'Pizana', 'budva', -0.3, {prominence: 0}),
    buildVenue('restaurant', 'Durmitor', 'kotor', 0.1),
    buildVenue('restaurant', 'Casa Lanterna', 'kotor', 0.3),
    buildVenue('restaurant', 'Pizzeria Vela', 'budva', 0.3),
    buildVenue('restaurant', 'Old Bank Tavern', 'kotor', 0.05),
    buildVenue('cafe', "Mira's 100% Coffee", 'kotor', 0.4, {hasWifi: true}),
    buildVenue('cafe', 'Sunrise', 'zabljak', 1.9),
    buildVenue('bar', 'Anchor', 'kotor', 0.2),
    buildVenue('bar', 'Lighthouse', 'bar', 0.2),
    buildService('pharmacy', 'pharmacy', 'Salvia', 'budva', 0.2),
    buildService('pharmacy', 'pharmacy', 'Menta', 'budva', 1),
    buildService('pharmacy', 'pharmacy', 'Apoteka Lavanda', 'kotor', 0.5),
    buildService('pharmacy', 'pharmacy', 'Lavanda', 'herceg-novi', 0.5),
    buildService('pharmacy', 'pharmacy', 'Kamilica', 'bar', 0.5),
    buildService('atm', 'atm', 'Coin', 'kotor', 0.3),
    buildService('atm', 'atm', 'Ducat', 'budva', 0.3),
    buildService('exchange', 'bank', 'Lovćen Credit', 'kotor', 0.6),
    buildService('exchange', 'exchange_office', 'Florin', 'kotor', 0.4),
    buildService('other', 'car_rental', 'Red Car', 'kotor', 0.1),
    buildService('other', 'parking', 'Lower Lot', 'cetinje', 32),
    buildService('other', 'parking', 'Motor Repair Lot', 'kotor', 0.1),
  ],
});
