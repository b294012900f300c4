import {roundToDecimals} from '../../roundToDecimals.js';
import {sanitizeLine} from '../../sanitizeText.js';
import {getAcceptsCards, getPhone, getWebsite} from './contactDetails.js';
import {hasWifi} from './getSubcategory.js';
import {listAliases} from './names/listAliases.js';

const PROMINENT_SUBCATEGORIES = [
  'airport',
  'bus_station',
  'train_station',
  'ferry',
  'hospital',
];
// prettier-ignore
const PUBLIC_WIFI_SUBCATEGORIES = [
  'restaurant', 'cafe', 'bar', 'fast_food', 'bakery', 'ice_cream', 'library', 'fuel', 'museum',
  'park', 'beach', 'marina', 'bus_station', 'train_station', 'airport', 'ferry', 'tourist_office',
];
// Five decimals are about a metre.
const COORDINATE_DECIMAL_COUNT = 5;

/** The places view raises this for editorial sights and municipal seats. */
function getProminence({category, subcategory}, tags) {
  if (subcategory === 'settlement') {
    return {city: 2, town: 2, village: 1}[tags.place] ?? 0;
  }
  const isProminent =
    PROMINENT_SUBCATEGORIES.includes(subcategory) ||
    (category === 'sight' && Boolean(tags.wikidata));
  return isProminent ? 1 : 0;
}

/** The `osm_places` row of a cluster of duplicates. The best member's tags win; the others fill the gaps. */
export function buildPlace({id, cluster, findTown, buildAddress}) {
  const {anchor, members} = cluster;
  const mainMember =
    members.find(member => member.id === id && anchor.isEditorial) ??
    members[0];
  const tagSets = [
    mainMember,
    ...members.filter(member => member !== mainMember),
  ].map(member => member.tags);
  const tags = Object.fromEntries(
    tagSets
      .toReversed()
      .flatMap(Object.entries)
      .filter(([, value]) => value),
  );
  const {category, subcategory, names} = mainMember;
  const town = findTown(anchor);

  return {
    id,
    memberIds: members.map(member => member.id),
    category,
    subcategory,
    nameRu: names.ru,
    nameEn: names.en,
    nameLocal: names.local,
    aliases: listAliases(tagSets, names),
    lat: roundToDecimals(mainMember.lat, COORDINATE_DECIMAL_COUNT),
    lon: roundToDecimals(mainMember.lon, COORDINATE_DECIMAL_COUNT),
    townId: town.id,
    address: buildAddress(anchor, tags, town),
    phone: getPhone(tags),
    website: getWebsite(tags),
    hours: sanitizeLine(tags.opening_hours ?? '') || null,
    hasWifi:
      subcategory === 'hotspot' ||
      (PUBLIC_WIFI_SUBCATEGORIES.includes(subcategory) && hasWifi(tags)),
    acceptsCards: getAcceptsCards(tags),
    prominence: getProminence(mainMember, tags),
  };
}
