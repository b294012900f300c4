import {getCategory} from '../../categories.js';
import {getExtentMeters} from '../../osm/geometry.js';
import {foldText} from './names/foldText.js';
import {splitGenericTerm} from './names/splitGenericTerm.js';
import {getTaggedName} from './names/taggedNames.js';

// The first key that has a listed value decides.
// prettier-ignore
const SUBCATEGORIES_BY_TAG = {
  amenity: {
    restaurant: 'restaurant', food_court: 'restaurant', cafe: 'cafe', bar: 'bar', pub: 'bar',
    biergarten: 'bar', nightclub: 'bar', fast_food: 'fast_food', ice_cream: 'ice_cream',
    atm: 'atm', bank: 'bank', bureau_de_change: 'exchange_office',
    payment_terminal: 'payment_terminal', payment_centre: 'payment_terminal',
    pharmacy: 'pharmacy', library: 'library', internet_cafe: 'hotspot', hospital: 'hospital',
    clinic: 'clinic', doctors: 'clinic', dentist: 'dentist', police: 'police', fuel: 'fuel',
    marketplace: 'market', bus_station: 'bus_station', ferry_terminal: 'ferry', taxi: 'taxi',
    car_rental: 'car_rental', parking: 'parking', toilets: 'toilets', post_office: 'post',
    monastery: 'monastery', place_of_worship: 'church',
  },
  healthcare: {
    pharmacy: 'pharmacy', hospital: 'hospital', clinic: 'clinic', doctor: 'clinic',
    dentist: 'dentist',
  },
  shop: {
    supermarket: 'supermarket', convenience: 'supermarket', bakery: 'bakery', pastry: 'bakery',
    ice_cream: 'ice_cream',
  },
  information: {office: 'tourist_office', visitor_centre: 'tourist_office'},
  aeroway: {aerodrome: 'airport'},
  railway: {station: 'train_station', halt: 'train_station'},
  place: {
    city: 'settlement', town: 'settlement', village: 'settlement', hamlet: 'settlement',
    suburb: 'settlement', quarter: 'settlement', neighbourhood: 'settlement',
    island: 'island', islet: 'island',
  },
  tourism: {
    museum: 'museum', gallery: 'museum', zoo: 'landmark', aquarium: 'landmark',
    theme_park: 'landmark',
  },
  historic: {
    castle: 'fortress', fort: 'fortress', citywalls: 'fortress', manor: 'palace',
    monastery: 'monastery', church: 'church', monument: 'monument', memorial: 'monument',
    memorial_site: 'monument', battlefield: 'monument', tomb: 'monument', bridge: 'bridge',
    archaeological_site: 'archaeological_site', city_gate: 'landmark', ruins: 'landmark',
    ship: 'landmark', yes: 'landmark', building: 'landmark', aqueduct: 'landmark',
  },
  natural: {
    beach: 'beach', bay: 'bay', peak: 'peak', cave_entrance: 'cave', spring: 'spring',
    gorge: 'canyon', valley: 'valley', water: 'lake',
  },
  waterway: {waterfall: 'waterfall'},
  boundary: {national_park: 'national_park', protected_area: 'nature_reserve'},
  leisure: {nature_reserve: 'nature_reserve', park: 'park', marina: 'marina'},
  craft: {winery: 'winery'},
  landuse: {winter_sports: 'ski_resort'},
  aerialway: {cable_car: 'cable_car', gondola: 'cable_car'},
  man_made: {lighthouse: 'landmark'},
};
const TAG_TABLES = Object.entries(SUBCATEGORIES_BY_TAG);

// Subcategories that mappers use loosely, and the ones that a generic word in the name may correct them to.
const REFINEMENTS = {
  church: ['monastery', 'mosque'],
  fortress: ['palace', 'old_town'],
  palace: ['fortress'],
  archaeological_site: ['fortress', 'church', 'monastery', 'cave'],
};

const NON_HOTSPOT_KEYS = [
  'tourism',
  'shop',
  'office',
  'craft',
  'building',
  'waterway',
];

const HOSPITAL_NAME_PATTERN = /bolnic|hospital|spital|klinicki centar|hitn[au]/;
const SPECIALIST_PATTERN =
  /specijaln|psihijatr|psychiatr|djec|kids|child|paediatric|maternity|dent(al|ist)|rehabilit/;
const MIN_UNNAMED_HOSPITAL_EXTENT_METERS = 300;

export function hasWifi(tags) {
  return /wlan|wifi|yes/.test(tags.internet_access ?? '');
}

/** An access point in the open or in a community building, as opposed to a business's own. */
function isPublicHotspot(tags) {
  return (
    hasWifi(tags) &&
    tags['internet_access:fee'] !== 'customers' &&
    !NON_HOTSPOT_KEYS.some(key => key in tags) &&
    !Object.keys(tags).some(key => key.startsWith('disused:')) &&
    [undefined, 'community_centre', 'townhall'].includes(tags.amenity) &&
    [undefined, 'playground'].includes(tags.leisure)
  );
}

/**
 * The app sends a traveller in need to the nearest `hospital`, while mappers also
 * give that tag to health centres, spas, surgeries and specialist institutes.
 */
function isGeneralHospital({tags, geometry}) {
  const foldedName = foldText(getTaggedName(tags));
  const speciality = tags['healthcare:speciality'] ?? '';
  // A general hospital may list its departments; a specialist one has a single value.
  const soleSpeciality = speciality.includes(';') ? '' : speciality;
  if (SPECIALIST_PATTERN.test(`${foldedName} ${soleSpeciality}`)) {
    return false;
  }
  return foldedName
    ? HOSPITAL_NAME_PATTERN.test(foldedName)
    : tags.emergency === 'yes' ||
        getExtentMeters(geometry) >= MIN_UNNAMED_HOSPITAL_EXTENT_METERS;
}

/** The subcategory by tags alone, or null. Fast enough for every element of an extract. */
export function getTaggedSubcategory(tags) {
  for (const [key, subcategoriesByValue] of TAG_TABLES) {
    const value = tags[key]?.split(';')[0];
    if (value && Object.hasOwn(subcategoriesByValue, value)) {
      return subcategoriesByValue[value];
    }
  }
  // Some hospitals are mapped only as a named building.
  if (tags.building === 'hospital' && tags.name && !tags.healthcare) {
    return 'hospital';
  }
  if (tags.tourism === 'viewpoint') {
    return 'viewpoint';
  }
  if (tags.tourism === 'attraction') {
    return tags.man_made === 'bridge' || tags.bridge ? 'bridge' : 'landmark';
  }
  return isPublicHotspot(tags) ? 'hotspot' : null;
}

/** Corrects the tagged subcategory of a feature by secondary tags and by the name. */
export function getSubcategory({tags, geometry}) {
  const subcategory = getTaggedSubcategory(tags);
  const name = getTaggedName(tags);
  if (subcategory === 'church' && tags.religion === 'muslim') {
    return 'mosque';
  }
  if (
    subcategory === 'fortress' &&
    /palace|stately|manor/.test(tags.castle_type ?? '')
  ) {
    return 'palace';
  }
  if (
    subcategory === 'nature_reserve' &&
    /^nacionalni park/.test(foldText(name))
  ) {
    return 'national_park';
  }
  if (subcategory === 'hospital' && !isGeneralHospital({tags, geometry})) {
    return 'clinic';
  }
  const namedSubcategory = splitGenericTerm(name).term?.subcategory;
  const isRefinement =
    (subcategory === 'landmark' && getCategory(namedSubcategory) === 'sight') ||
    REFINEMENTS[subcategory]?.includes(namedSubcategory);
  return isRefinement ? namedSubcategory : subcategory;
}
