import {getCategory} from '../../categories.js';
import {getExtentMeters} from '../../osm/geometry.js';
import {hasWifi} from './getSubcategory.js';
import {isForeignText} from './names/detectLanguage.js';
import {getLocalName, hasLocalName} from './names/taggedNames.js';
import {foldText} from './names/cleanName.js';
import {splitGenericTerm} from './names/splitGenericTerm.js';

const MIN_UNNAMED_BEACH_EXTENT_METERS = 250;
const MIN_UNNAMED_PARKING_CAPACITY = 50;
const MAX_TITLE_WORD_COUNT = 4;
const MIN_LAKE_EXTENT_METERS = 500;
const MIN_PARK_EXTENT_METERS = 150;
const MIN_ISLAND_EXTENT_METERS = 250;
const MIN_NOTABLE_PEAK_ELEVATION_METERS = 2300;

// Worth listing under any name.
const SELF_EVIDENT_SUBCATEGORIES = [
  'museum',
  'beach',
  'church',
  'monastery',
  'mosque',
  'viewpoint',
  'winery',
  'marina',
];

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

/** An English description such as `Tiny canyon` is a visitor's bookmark, unless more than the name vouches for it. */
function isBookmark({tags, name}) {
  const isVouchedFor = ['wikidata', 'name:ru', 'website', 'opening_hours'].some(
    key => key in tags,
  );
  return isForeignText(splitGenericTerm(name).specificName) && !isVouchedFor;
}

function isVisitedMonument({tags, name}) {
  if (/plaque|stone|stele/.test(tags.memorial ?? '')) {
    return Boolean(tags.wikidata);
  }
  const {term, specificName} = splitGenericTerm(name);
  const isShortTitle =
    Boolean(term && specificName) &&
    name.split(' ').length <= MAX_TITLE_WORD_COUNT;
  return (
    isDocumented(tags) ||
    (isShortTitle && tags.memorial !== 'bust' && tags.historic !== 'tomb')
  );
}

function isSpecificLandmark({tags, name}) {
  const {term, specificName} = splitGenericTerm(name);
  return Boolean(
    tags.wikidata || tags['name:ru'] || tags.tourism || (term && specificName),
  );
}

function isAccessPoint({tags, name}) {
  return !name || hasWifi(tags) || /wi-?fi|internet/i.test(name);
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
  hotspot: isAccessPoint,
  monument: isVisitedMonument,
  landmark: isSpecificLandmark,
  church: ({tags}) =>
    !/jehovah|mormon|latter/.test(
      `${tags.denomination} ${tags.name}`.toLowerCase(),
    ),
  beach: ({isNamed, extent}) =>
    isNamed || extent >= MIN_UNNAMED_BEACH_EXTENT_METERS,
  viewpoint: ({tags}) => hasLocalName(tags) && !tags.office,
  peak: ({tags}) =>
    isNotable(tags) ||
    (Boolean(tags.wikidata) &&
      Number(tags.ele) >= MIN_NOTABLE_PEAK_ELEVATION_METERS),
  canyon: ({name}) => splitGenericTerm(name).specificName !== '',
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
  if (category === 'sight' && isNamed && !tags.wikidata) {
    // A sight with no local name is nearly always a bookmark or a second copy.
    const isKnownKind =
      SELF_EVIDENT_SUBCATEGORIES.includes(subcategory) &&
      tags.tourism !== 'attraction';
    if (!isKnownKind && (!hasLocalName(tags) || isBookmark({tags, name}))) {
      return true;
    }
  }
  const isListed = CONDITIONS_BY_SUBCATEGORY[subcategory] ?? (() => true);
  return !isListed({tags, name, isNamed, extent: getExtentMeters(geometry)});
}
