import {translateWords} from './names/commonWords.js';
import {isForeignText} from './names/detectLanguage.js';
import {foldText} from './names/foldText.js';
import {splitGenericTerm} from './names/splitGenericTerm.js';
import {
  getEnglishName,
  getLocalName,
  hasLocalName,
} from './names/taggedNames.js';
import {isDocumented, isNotable} from './notability.js';

const MIN_LAKE_EXTENT_METERS = 500;
const MIN_PARK_EXTENT_METERS = 150;
const MIN_MEMORIAL_PARK_EXTENT_METERS = 50;
const MIN_ISLAND_EXTENT_METERS = 250;
const MIN_NOTABLE_PEAK_ELEVATION_METERS = 2300;

// Worth listing under an English name too.
// prettier-ignore
const SELF_EVIDENT_SUBCATEGORIES = [
  'museum', 'beach', 'church', 'monastery', 'mosque', 'winery', 'marina',
];
// English names that say no more than the subcategory. `Clock Tower` and `Nudist Beach` do.
const KIND_ONLY_NAME_PATTERN =
  /^(Beach|Bridge|Cave|Chapel|Church|Fortress|Gallery|Hillfort|Lake|Monastery|Monument|Mosque|Museum|Park|Viewpoint|Waterfalls?)$/;
// Folded words of a note or a sign that a mapper has entered as a viewpoint's name.
const VIEWPOINT_NOTE_PATTERN =
  /^na |\b(panorama|foto|pogled na|posmatranje|raskrsnica|ribolov|agencija)\b/;

/** An English description such as `Tiny canyon` is a visitor's bookmark, unless the object has other details. */
function isBookmark({tags, specificName}) {
  return isForeignText(specificName) && !tags.website && !tags.opening_hours;
}

/** A sight with no local name is nearly always a bookmark or a second copy. */
function hasCredibleName(sight) {
  const {tags, subcategory} = sight;
  if (tags.wikidata) {
    return true;
  }
  const isSelfEvident =
    SELF_EVIDENT_SUBCATEGORIES.includes(subcategory) &&
    tags.tourism !== 'attraction';
  return isSelfEvident
    ? hasLocalName(tags) || Boolean(getEnglishName(tags))
    : hasLocalName(tags) && !isBookmark(sight);
}

/** Every village has memorials to its own people; one to an event or an idea has a name of common words. */
function isVisitedMonument({tags, term, specificName, extentMeters}) {
  if (/plaque|stone|stele|bust|bell/.test(tags.memorial ?? '')) {
    return Boolean(tags.wikidata);
  }
  const isCommonWordTitle =
    Boolean(term) && translateWords(specificName).isFullyTranslated;
  const isLocalWarMemorial = tags.memorial === 'war_memorial' && !term;
  return (
    isCommonWordTitle ||
    extentMeters >= MIN_MEMORIAL_PARK_EXTENT_METERS ||
    (isDocumented(tags) && !isLocalWarMemorial)
  );
}

/** Without a generic word or a translation, the name would not say what there is to see. */
function isIdentifiable({tags, term, specificName}) {
  return Boolean(
    tags.wikidata ||
    tags['name:ru'] ||
    tags.website ||
    (term && (specificName || tags.tourism)),
  );
}

// What a sight of a subcategory must satisfy, beyond the general rules.
const CONDITIONS_BY_SUBCATEGORY = {
  monument: isVisitedMonument,
  landmark: isIdentifiable,
  archaeological_site: sight => Boolean(sight.term) || isIdentifiable(sight),
  // A gallery whose name does not say so is a shop.
  museum: ({tags, name}) =>
    tags.tourism !== 'gallery' || /gal+er|muze/i.test(name),
  church: ({tags}) =>
    !/jehovah|mormon|latter/.test(
      `${tags.denomination} ${tags.name}`.toLowerCase(),
    ),
  viewpoint: ({tags, name}) =>
    !tags.office && !VIEWPOINT_NOTE_PATTERN.test(foldText(name)),
  peak: ({tags}) =>
    isNotable(tags) ||
    (Boolean(tags.wikidata) &&
      Number(tags.ele) >= MIN_NOTABLE_PEAK_ELEVATION_METERS),
  canyon: ({specificName}) => specificName !== '',
  cave: ({tags}) => isDocumented(tags),
  spring: ({tags}) => isDocumented(tags),
  bay: ({tags}) => Boolean(tags.wikidata),
  valley: ({tags}) => isDocumented(tags),
  island: ({tags, extentMeters}) =>
    isDocumented(tags) || extentMeters >= MIN_ISLAND_EXTENT_METERS,
  lake: ({tags, name, extentMeters}) =>
    !['river', 'canal', 'basin', 'wastewater'].includes(tags.water) &&
    (isDocumented(tags) ||
      /\S jezero|^jezero \S/i.test(name) ||
      extentMeters >= MIN_LAKE_EXTENT_METERS),
  park: ({tags, name, extentMeters}) =>
    isDocumented(tags) ||
    (/\bpark\b/i.test(name) && extentMeters >= MIN_PARK_EXTENT_METERS),
  nature_reserve: ({name}) => !/emerald/i.test(name),
};

/** `isClutter` for a candidate of the category `sight`. */
export function isSightClutter({tags, subcategory, names, extentMeters}) {
  const name = getLocalName(tags) ?? '';
  const sight = {
    tags,
    subcategory,
    name,
    extentMeters,
    ...splitGenericTerm(name),
  };
  const isListed = CONDITIONS_BY_SUBCATEGORY[subcategory] ?? (() => true);
  return (
    KIND_ONLY_NAME_PATTERN.test(names.en) ||
    !hasCredibleName(sight) ||
    !isListed(sight)
  );
}
