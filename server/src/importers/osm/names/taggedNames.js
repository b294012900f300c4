import {getLatinName, transliterateToLatin} from '../../../osm/latinName.js';
import {cleanName} from './cleanName.js';
import {isAlbanianText, isLatinText, isRussianText} from './detectLanguage.js';
import {isKindName} from './kindNames.js';

// Each getter returns a cleaned name in the expected script, or null unless it says otherwise.

// Russian letters that Montenegrin Cyrillic lacks.
const RUSSIAN_LETTER_PATTERN = /[ёйщъыьэюя]/i;

function cleanLatinName(text) {
  const name = text && cleanName(transliterateToLatin(text));
  return name && isLatinText(name) ? name : null;
}

/** Drops the second half of `Mala plaža - Plazhi i Vogël` and of `Riječani / Ријечани`. */
function removeSecondLanguage(name) {
  const [firstPart, secondPart] = name.split(/ [-–/] /);
  const isTranslation =
    secondPart && (firstPart === secondPart || isAlbanianText(secondPart));
  return isTranslation ? firstPart : name;
}

function isNameRussian(tags) {
  return RUSSIAN_LETTER_PATTERN.test(tags.name ?? '');
}

export function getLocalName(tags) {
  const name = cleanLatinName(getLatinName(tags) ?? tags['name:cnr']);
  return name && removeSecondLanguage(name);
}

/** False also where a visitor typed Russian into `name`. */
export function hasLocalName(tags) {
  return Boolean(getLocalName(tags)) && !isNameRussian(tags);
}

export function getRussianName(tags) {
  const name = cleanName(
    tags['name:ru'] ?? (isNameRussian(tags) ? tags.name : null),
  );
  return name && isRussianText(name) ? name : null;
}

export function getEnglishName(tags) {
  const name = cleanName(tags['name:en']);
  return name && isLatinText(name) ? name : null;
}

/** The local name, or else the English one; empty when there is neither. */
export function getTaggedName(tags) {
  return getLocalName(tags) ?? getEnglishName(tags) ?? '';
}

export function getOperatorName(tags) {
  return cleanLatinName(tags.brand ?? tags.operator);
}

/** The place's name in Latin script, from any language; null also when it only repeats the kind. */
export function getOwnName(tags, subcategory) {
  const name = hasLocalName(tags)
    ? getLocalName(tags)
    : (getEnglishName(tags) ??
      cleanLatinName(tags.int_name ?? tags['name:ru'] ?? tags.name));
  return name && !isKindName(name, subcategory) ? name : null;
}
