import {getCategory} from '../../categories.js';
import {getExtentMeters} from '../../osm/geometry.js';
import {getLocalName} from './names/buildNames.js';
import {foldText} from './names/cleanName.js';
import {splitGenericTerm} from './names/splitGenericTerm.js';

const MIN_UNNAMED_BEACH_EXTENT_METERS = 250;
const MIN_UNNAMED_PARKING_CAPACITY = 50;
const MIN_LAKE_EXTENT_METERS = 500;
const MIN_PARK_EXTENT_METERS = 150;
const MIN_ISLAND_EXTENT_METERS = 250;
const MIN_NOTABLE_PEAK_ELEVATION_METERS = 2300;

function isOutOfUse(tags) {
  return (
    tags.disused === 'yes' ||
    tags.abandoned === 'yes' ||
    /^(closed|off)$/.test(tags.opening_hours ?? '')
  );
}

/** Evidence that visitors know the object: an article, or a name in their language. */
function isNotable(tags) {
  return Boolean(
    tags.wikipedia ||
    tags['name:ru'] ||
    tags.tourism === 'attraction' ||
    (tags['name:en'] &&
      foldText(tags['name:en']) !== foldText(tags.name ?? '')),
  );
}

function isDocumented(tags) {
  return isNotable(tags) || Boolean(tags.wikidata);
}

function isPublicParking({tags, name}) {
  return (
    !['customers', 'permit', 'destination'].includes(tags.access) &&
    !/privat|apartment|rooms|gaste|school/.test(foldText(name)) &&
    !['street_side', 'lane', 'layby', 'garage_boxes'].includes(tags.parking) &&
    (name !== '' ||
      tags.fee === 'yes' ||
      ['underground', 'multi-storey'].includes(tags.parking) ||
      Number(tags.capacity) >= MIN_UNNAMED_PARKING_CAPACITY)
  );
}

function isVisitedMonument({tags}) {
  const isMinor = /plaque|stone|stele|tomb|bust/.test(tags.memorial ?? '');
  return isDocumented(tags) || (!isMinor && tags.historic !== 'tomb');
}

function isSpecificLandmark({tags, name}) {
  const {term, specificName} = splitGenericTerm(name);
  return isDocumented(tags) || Boolean(tags.tourism || (term && specificName));
}

// What a place of a subcategory must satisfy, beyond the general rules.
const CONDITIONS_BY_SUBCATEGORY = {
  settlement: ({tags}) => tags.place !== 'hamlet' || isDocumented(tags),
  supermarket: ({tags, isNamed}) => isNamed || tags.shop === 'supermarket',
  market: ({tags, name}) =>
    !tags.name || /p(i?jac|azar)|trznica|market|trg/.test(foldText(name)),
  airport: ({tags}) =>
    tags['aerodrome:type'] === 'public' || tags.aerodrome === 'international',
  parking: isPublicParking,
  toilets: ({tags}) => tags.access !== 'customers',
  hotspot: ({tags, name}) =>
    hasAccessPointName(name) || !tags.name || 'internet_access' in tags,
  monument: isVisitedMonument,
  landmark: isSpecificLandmark,
  church: ({tags}) =>
    !/jehovah|mormon|latter/.test(
      `${tags.denomination} ${tags.name}`.toLowerCase(),
    ),
  beach: ({isNamed, extent}) =>
    isNamed || extent >= MIN_UNNAMED_BEACH_EXTENT_METERS,
  viewpoint: ({tags, isNamed}) => isNamed || Boolean(tags.name),
  peak: ({tags}) =>
    isNotable(tags) ||
    (Boolean(tags.wikidata) &&
      Number(tags.ele) >= MIN_NOTABLE_PEAK_ELEVATION_METERS),
  cave: ({tags}) => isDocumented(tags),
  spring: ({tags}) => isDocumented(tags),
  bay: ({tags}) => isDocumented(tags),
  valley: ({tags}) => isDocumented(tags),
  island: ({tags, extent}) =>
    isDocumented(tags) || extent >= MIN_ISLAND_EXTENT_METERS,
  lake: ({tags, name, extent}) =>
    !['river', 'canal', 'basin', 'wastewater'].includes(tags.water) &&
    (isDocumented(tags) ||
      /\S jezero|^jezero \S/i.test(name) ||
      extent >= MIN_LAKE_EXTENT_METERS),
  park: ({tags, name, extent}) =>
    isDocumented(tags) ||
    (/\bpark\b/i.test(name) && extent >= MIN_PARK_EXTENT_METERS),
  nature_reserve: ({name}) => !/emerald/i.test(name),
};

function hasAccessPointName(name) {
  return /wi-?fi|internet/i.test(name);
}

/** Whether a classified feature would only lengthen a traveller's list. */
export function isClutter({tags, geometry, subcategory, names}) {
  const category = getCategory(subcategory);
  const name = getLocalName(tags) ?? '';
  const isNamed = !names.isKindOnly;
  if (['private', 'no'].includes(tags.access)) {
    return true;
  }
  if (category !== 'sight' && isOutOfUse(tags)) {
    return true;
  }
  if (category === 'food' && !isNamed && !tags.opening_hours) {
    return true;
  }
  // A sight with only a foreign name is nearly always a visitor's bookmark or a second copy.
  if (category === 'sight' && !name && isNamed && !tags.wikidata) {
    return (
      !['museum', 'beach', 'church', 'waterfall'].includes(subcategory) ||
      tags.tourism === 'attraction'
    );
  }
  const isListed = CONDITIONS_BY_SUBCATEGORY[subcategory] ?? (() => true);
  return !isListed({tags, name, isNamed, extent: getExtentMeters(geometry)});
}
