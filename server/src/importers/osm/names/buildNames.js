import {getCategory} from '../../../categories.js';
import {foldText} from './foldText.js';
import {
  DEFAULT_SPELLING_BY_SUBCATEGORY,
  GENERIC_TERMS,
} from './genericTerms.js';
import {
  findChainName,
  isKindName,
  KIND_NAMES,
  normalizeBankName,
} from './kindNames.js';
import {getGenericTerm, splitGenericTerm} from './splitGenericTerm.js';
import {
  getEnglishName,
  getLocalName,
  getOperatorName,
  getOwnName,
  getRussianName,
  hasLocalName,
} from './taggedNames.js';
import {transcribeToponym} from './transcribeToRussian.js';
import {translateName} from './translateName.js';

// Named by description rather than by a sign, so their generic word is translated.
// prettier-ignore
const PUBLIC_SERVICES = [
  'hospital', 'clinic', 'police', 'market', 'library', 'bus_station', 'train_station',
  'airport', 'ferry', 'parking',
];
const TOWN_NAMED_SERVICES = [
  'hospital',
  'police',
  'bus_station',
  'train_station',
];
// Their tagged names are postcodes and remarks, so the kind reads better.
const KIND_ONLY_SUBCATEGORIES = ['post', 'toilets', 'taxi', 'tourist_office'];

const MAX_BANK_NAME_WORD_COUNT = 3;

const RUSSIAN_TERM_STEMS = [
  ...GENERIC_TERMS.map(term => term.ru.toLowerCase().slice(0, 5)),
  ...['храм', 'обелиск', 'стела', 'особняк'],
];

function buildKindNames(subcategory, operatorName) {
  const hasOperator =
    Boolean(operatorName) && !isKindName(operatorName, subcategory);
  const [ru, en, local] = KIND_NAMES[subcategory].map(kindName =>
    hasOperator ? `${kindName} ${operatorName}` : kindName,
  );
  return {ru, en, local, isKindOnly: !hasOperator};
}

function buildSignNames(name) {
  return {ru: name, en: name, local: name};
}

/** A tagged translation in lower case is a mapper's remark (`пляж с песком`) more often than a name. */
function isRemark(tags, key) {
  return hasLocalName(tags) && /^\p{Ll}/u.test(tags[key] ?? '');
}

function selectRussianName(tags, subcategory, translation) {
  // An adjective in -ski translates by rule, while mappers mistake one for another: Slovenska for Slovak.
  if (hasLocalName(tags) && /^\S+ск(ий|ая|ое) \p{Ll}+$/u.test(translation.ru)) {
    return translation.ru;
  }
  const taggedName = isRemark(tags, 'name:ru') ? null : getRussianName(tags);
  const isComplete =
    taggedName &&
    (!translation.termSource ||
      / \p{Ll}/u.test(taggedName) ||
      RUSSIAN_TERM_STEMS.some(stem => taggedName.toLowerCase().includes(stem)));
  if (isComplete) {
    return taggedName;
  }
  if (taggedName && translation.termSource === 'subcategory') {
    const term = getGenericTerm(DEFAULT_SPELLING_BY_SUBCATEGORY[subcategory]);
    return `${term.ru} ${taggedName}`;
  }
  return translation.ru;
}

/** `The Palace Buca` adds only the generic word to `Palata Buča`, which the translation does uniformly. */
function isRewording(englishName, localName) {
  const [englishPart, localPart] = [
    englishName.replace(/^the |['’]s\b/gi, ''),
    localName,
  ].map(name => foldText(splitGenericTerm(name).specificName));
  return englishPart === localPart;
}

function selectEnglishName(tags, local, translation) {
  const taggedName = isRemark(tags, 'name:en') ? null : getEnglishName(tags);
  const isTranslation =
    taggedName &&
    foldText(taggedName) !== foldText(local) &&
    splitGenericTerm(taggedName).specificName &&
    !isRewording(taggedName, local) &&
    (taggedName.includes(' ') || !translation.termSource);
  return isTranslation ? taggedName : translation.en;
}

function buildSightNames(local, tags, subcategory) {
  const translation = translateName(local, subcategory);
  // Mappers translate one saint in five ways.
  if (subcategory === 'church' && translation.isDedication) {
    return {ru: translation.ru, en: translation.en, local};
  }
  return {
    ru: selectRussianName(tags, subcategory, translation),
    en: selectEnglishName(tags, local, translation),
    local,
  };
}

/** Автовокзал Херцег Нови becomes Автовокзал Херцег-Нови. */
function hyphenateTownName(russianName) {
  return russianName.replace(/( [А-Я][а-я]+) ([А-Я][а-я]+)$/, '$1-$2');
}

/** Mappers translate `Autobuska stanica` in three ways; one translation keeps a list uniform. */
function buildServiceNames(local, tags, subcategory) {
  const {en, termSource, ...translation} = translateName(local, subcategory);
  const ru = TOWN_NAMED_SERVICES.includes(subcategory)
    ? hyphenateTownName(translation.ru)
    : translation.ru;
  return termSource && hasLocalName(tags)
    ? {ru, en, local}
    : {
        ru: getRussianName(tags) ?? local,
        en: getEnglishName(tags) ?? local,
        local,
      };
}

function buildSettlementNames(tags) {
  const local = getLocalName(tags);
  return (
    local && {
      ru: getRussianName(tags) ?? transcribeToponym(local),
      en: local,
      local,
    }
  );
}

function buildBankNames(tags, subcategory) {
  const bankName = normalizeBankName(
    getOwnName(tags, subcategory) ?? getOperatorName(tags) ?? '',
  );
  if (subcategory === 'bank' && bankName) {
    return buildSignNames(bankName);
  }
  // A longer text in an ATM's name is a remark or an advertisement.
  const isBankName = bankName.split(' ').length <= MAX_BANK_NAME_WORD_COUNT;
  return buildKindNames(subcategory, isBankName ? bankName : null);
}

function buildBusinessNames(name, tags, subcategory) {
  if (hasLocalName(tags)) {
    return buildSignNames(name);
  }
  // Hundreds of shops have only a `name:en` that is a delivery route's note: `Idea rogami podgorica`.
  if (subcategory === 'supermarket') {
    const chainName = findChainName(name);
    return chainName ? buildSignNames(chainName) : null;
  }
  return {
    ...buildSignNames(name),
    ru: (!getEnglishName(tags) && getRussianName(tags)) || name,
  };
}

/**
 * Returns `{ru, en, local}`, with `isKindOnly` set when they name only the kind
 * of the place. Null for a place without a usable name, unless its kind will do.
 */
export function buildNames(tags, subcategory) {
  if (subcategory === 'settlement') {
    return buildSettlementNames(tags);
  }
  if (subcategory === 'atm' || subcategory === 'bank') {
    return buildBankNames(tags, subcategory);
  }
  if (KIND_ONLY_SUBCATEGORIES.includes(subcategory)) {
    return buildKindNames(subcategory, getOperatorName({brand: tags.brand}));
  }

  const name = getOwnName(tags, subcategory);
  const isPublicService = PUBLIC_SERVICES.includes(subcategory);
  if (!name) {
    const operatorName = isPublicService ? null : getOperatorName(tags);
    return KIND_NAMES[subcategory]
      ? buildKindNames(subcategory, operatorName)
      : null;
  }
  if (subcategory === 'hotspot') {
    return buildKindNames(
      subcategory,
      name.replace(/^(free )?wi-?fi |[()]/gi, ''),
    );
  }
  if (getCategory(subcategory) === 'sight') {
    return buildSightNames(name, tags, subcategory);
  }
  return isPublicService
    ? buildServiceNames(name, tags, subcategory)
    : buildBusinessNames(name, tags, subcategory);
}
