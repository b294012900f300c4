import {getCategory} from '../../../categories.js';
import {getLatinName, transliterateToLatin} from '../../../osm/latinName.js';
import {cleanName, isLatinText, isRussianText} from './cleanName.js';
import {DEFAULT_SPELLING_BY_SUBCATEGORY} from './genericTerms.js';
import {isKindName, KIND_NAMES, normalizeBankName} from './kindNames.js';
import {getGenericTerm, splitGenericTerm} from './splitGenericTerm.js';
import {transcribeToponym} from './transcribeToRussian.js';
import {isAlbanianText, translateName} from './translateName.js';

// Named by description rather than by a sign, so their generic word is translated.
// prettier-ignore
const PUBLIC_SERVICES = [
  'hospital', 'clinic', 'police', 'market', 'library', 'bus_station', 'train_station',
  'airport', 'ferry', 'parking',
];

// Russian letters that Montenegrin Cyrillic lacks.
const RUSSIAN_LETTER_PATTERN = /[ёйщъыьэюя]/i;

function cleanLatinName(text) {
  const name = cleanName(text && transliterateToLatin(text));
  return name && isLatinText(name) ? name : null;
}

/** Drops the second half of `Mala plaža - Plazhi i Vogël` and of `Riječani / Ријечани`. */
function removeSecondLanguage(name) {
  const [firstPart, secondPart] = name.split(/ [-–/] /);
  const isTranslation =
    secondPart && (firstPart === secondPart || isAlbanianText(secondPart));
  return isTranslation ? firstPart : name;
}

/** The Latin-script name in the local language, or null. */
export function getLocalName(tags) {
  const name = cleanLatinName(getLatinName(tags) ?? tags['name:cnr']);
  return name && removeSecondLanguage(name);
}

function getTaggedRussianName(tags) {
  const isNameRussian = RUSSIAN_LETTER_PATTERN.test(tags.name ?? '');
  const text = tags['name:ru'] ?? (isNameRussian ? tags.name : null);
  const name = cleanName(text);
  return name && isRussianText(name) ? name : null;
}

function getTaggedEnglishName(tags) {
  const name = cleanName(tags['name:en']);
  return name && isLatinText(name) ? name : null;
}

/** The name that the place has of its own, from any language; null when it has none or only repeats its kind. */
export function getOwnName(tags, subcategory) {
  const name =
    getLocalName(tags) ??
    getTaggedEnglishName(tags) ??
    cleanLatinName(tags.int_name ?? tags['name:ru']);
  return name && !isKindName(name, subcategory) ? name : null;
}

function buildKindNames(subcategory, operatorName) {
  const [ru, en, local] = KIND_NAMES[subcategory].map(kindName =>
    operatorName && !isKindName(operatorName, subcategory)
      ? `${kindName} ${operatorName}`
      : kindName,
  );
  return {ru, en, local, isKindOnly: ru === KIND_NAMES[subcategory][0]};
}

function buildSignNames(name, tags) {
  // Where the only name is Russian, the transliteration stands in for the sign.
  const isRussianOnly =
    !getTaggedEnglishName(tags) &&
    (!tags.name || RUSSIAN_LETTER_PATTERN.test(tags.name));
  const ru = (isRussianOnly && getTaggedRussianName(tags)) || name;
  return {ru, en: name, local: name};
}

/** A tagged name in lower case is a mapper's remark (`пляж с песком`) more often than a name. */
function isRemark(text, tags) {
  return Boolean(getLocalName(tags)) && /^\p{Ll}/u.test(text ?? '');
}

function buildTranslatedNames(local, tags, subcategory) {
  const translation = translateName(local, subcategory);
  let ru = isRemark(tags['name:ru'], tags) ? null : getTaggedRussianName(tags);
  let en = isRemark(tags['name:en'], tags) ? null : getTaggedEnglishName(tags);

  const term = getGenericTerm(DEFAULT_SPELLING_BY_SUBCATEGORY[subcategory]);
  if (term && /^\p{Lu}[^ ]*$|^Свят\S+ \S+$/u.test(ru ?? '')) {
    ru = ru === term.ru ? null : `${term.ru} ${ru}`;
  }
  const isUntranslated = en === local || (en && term && !en.includes(' '));
  if (isUntranslated || (en && !splitGenericTerm(en).specificName)) {
    en = null;
  }
  const isSign = !translation.hasTerm && getCategory(subcategory) !== 'sight';
  return {
    ru: ru ?? (isSign ? local : translation.ru),
    en: en ?? translation.en,
    local,
  };
}

export function buildSettlementNames(tags) {
  const local = getLocalName(tags);
  const ru = getTaggedRussianName(tags) ?? transcribeToponym(local);
  return {ru, en: local, local};
}

/**
 * Returns `{ru, en, local}`, with `isKindOnly` set when they name only the kind
 * of the place. Null for an unnamed place of a kind that needs a name.
 */
export function buildNames(tags, subcategory) {
  if (subcategory === 'settlement') {
    return getLocalName(tags) && buildSettlementNames(tags);
  }
  const ownName = getOwnName(tags, subcategory);
  const operatorName = cleanLatinName(tags.brand ?? tags.operator);

  if (subcategory === 'atm' || subcategory === 'bank') {
    const bankName = normalizeBankName(ownName ?? operatorName ?? '');
    return subcategory === 'bank' && bankName
      ? {ru: bankName, en: bankName, local: bankName}
      : buildKindNames(subcategory, bankName);
  }
  if (!ownName) {
    // Who runs a public service says nothing to a traveller.
    const isOperatorShown = ![
      'post',
      'tourist_office',
      'toilets',
      ...PUBLIC_SERVICES,
    ].includes(subcategory);
    return KIND_NAMES[subcategory]
      ? buildKindNames(subcategory, isOperatorShown ? operatorName : null)
      : null;
  }
  if (subcategory === 'hotspot') {
    return buildKindNames(
      subcategory,
      ownName.replace(/^(free )?wi-?fi /i, ''),
    );
  }
  const isTranslated =
    getCategory(subcategory) === 'sight' ||
    PUBLIC_SERVICES.includes(subcategory);
  return isTranslated
    ? buildTranslatedNames(ownName, tags, subcategory)
    : buildSignNames(ownName, tags);
}
