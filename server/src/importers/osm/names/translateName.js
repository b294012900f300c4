import {capitalizeText} from './cleanName.js';
import {ENGLISH_PREPOSITION_PATTERN, translateWords} from './commonWords.js';
import {translateDedication} from './dedications.js';
import {isAlbanianText, isForeignText} from './detectLanguage.js';
import {DEFAULT_SPELLING_BY_SUBCATEGORY} from './genericTerms.js';
import {getGenericTerm, splitGenericTerm} from './splitGenericTerm.js';
import {translateAdjective} from './translateAdjective.js';

const RELIGIOUS_SUBCATEGORIES = ['church', 'monastery'];
// A place of these kinds is often named after something else: a beach after a
// tower, a car park after a beach. Only its own generic word says what it is.
// prettier-ignore
const NAMESAKE_SUBCATEGORIES = [
  'beach', 'viewpoint', 'bay', 'cave', 'peak', 'church', 'parking', 'bus_station',
  'train_station',
];
// A saint or a person's full name in the genitive or dative, which no rule turns back into the nominative.
const INFLECTED_NAME_PATTERN = /^svet(og|e|ih) | \S+ić[au]$|^\S+u \S+u$/i;
const ENGLISH_TERM_PATTERN =
  /\b(beach|monastery|church|marina|bridge|mosque|lake|fortress)$/i;

function getEnglishTerm(term) {
  return term.en.replace(/( of)? ?\* ?/, '');
}

function formatEnglish(term, specificName) {
  const template = ENGLISH_PREPOSITION_PATTERN.test(specificName)
    ? `${getEnglishTerm(term)} *`
    : term.en;
  return capitalizeText(template.replace('*', () => specificName));
}

/** `Veliki gradski` and the term `park` become Большой городской парк; null when a word is no adjective. */
function translateAdjectivePhrase(text, term) {
  const adjectives = text
    .split(' ')
    .map(word => translateAdjective(word, term.gender));
  if (!adjectives.every(Boolean)) {
    return null;
  }
  const ru = adjectives.map(word =>
    word.isProper ? word.ru : word.ru.toLowerCase(),
  );
  const en = adjectives.map(word => word.en).join(' ');
  return {
    ru: capitalizeText(`${ru.join(' ')} ${term.ru.toLowerCase()}`),
    en: adjectives[0].isProper
      ? formatEnglish(term, en)
      : `${en} ${getEnglishTerm(term)}`,
  };
}

function translateDedicatedName({term, specificName}) {
  const isReligious = RELIGIOUS_SUBCATEGORIES.includes(term.subcategory);
  const dedication = translateDedication(specificName, {isReligious});
  return (
    dedication && {
      isDedication: true,
      ru: `${term.ru} ${dedication.ru}`,
      en:
        isReligious || INFLECTED_NAME_PATTERN.test(specificName)
          ? `${getEnglishTerm(term)} of ${dedication.en}`
          : formatEnglish(term, specificName),
    }
  );
}

/** The words stay as they are; Russian quotes them after the generic word. */
function translateForeignName({term, specificName, isTermLast}, name) {
  const isProperName = /^\p{Lu}\S*$/u.test(specificName);
  return {
    ru: `${term.ru} «${isProperName && !isTermLast ? specificName : name}»`,
    en: isProperName ? formatEnglish(term, specificName) : name,
  };
}

/** The whole local `name`, as on the signs, reads better than English around inflected words. */
function translateProperName({term, specificName}, name) {
  // `Vrata od Murava` is the Murava Gate.
  const properName = specificName.replace(/^od (.)/, (_, letter) =>
    letter.toUpperCase(),
  );
  const words = translateWords(properName);
  const isInflected =
    words.isHalfTranslated ||
    (!words.isFullyTranslated && INFLECTED_NAME_PATTERN.test(properName));
  return {
    ru: `${term.ru} ${words.ru}`,
    en: isInflected
      ? name
      : formatEnglish(term, words.en.replace(/(?<=^\S+ić)a$/, '')),
  };
}

function translateParts(parts, name) {
  const {term, specificName, isTermLast} = parts;
  if (!specificName) {
    return {ru: term.ru, en: getEnglishTerm(term)};
  }
  const dedicatedName = translateDedicatedName(parts);
  if (dedicatedName) {
    return dedicatedName;
  }
  if (isForeignText(specificName) && !isAlbanianText(name)) {
    return translateForeignName(parts, name);
  }
  const hasAdjectives = isTermLast && !ENGLISH_TERM_PATTERN.test(name);
  return (
    (hasAdjectives && translateAdjectivePhrase(specificName, term)) ||
    translateProperName(parts, name)
  );
}

/** `Gradska biblioteka Ljubo Anđelić`: an adjective and a term, then a proper name. */
function translateInnerTerm(name, isFittingTerm) {
  const [firstWord, ...otherWords] = name.split(' ');
  const {term, specificName, isTermLast} = splitGenericTerm(
    otherWords.join(' '),
  );
  const start =
    isFittingTerm(term) &&
    !isTermLast &&
    translateAdjectivePhrase(firstWord, term);
  if (!start) {
    return null;
  }
  const words = translateWords(specificName);
  return {
    ru: `${start.ru} ${words.ru}`,
    en: words.isHalfTranslated ? name : `${start.en} ${words.en}`,
  };
}

/**
 * Russian and English forms of a Latin-script name: the generic word is
 * translated and the rest transcribed. `termSource` is `name`, `subcategory`
 * when the name had no generic word and got that of its kind, or null.
 * `isDedication` marks the name of a known saint or feast.
 */
export function translateName(localName, subcategory) {
  // Brackets hold a second name, which the local name still shows. `JU` is a legal form.
  const name = localName.replace(/^JU | \(.*\)| \/ .*/g, '');
  const isFittingTerm = term =>
    term &&
    (term.subcategory === subcategory ||
      !NAMESAKE_SUBCATEGORIES.includes(subcategory));

  const parts = splitGenericTerm(name);
  const translation = isFittingTerm(parts.term)
    ? translateParts(parts, name)
    : translateInnerTerm(name, isFittingTerm);
  if (translation) {
    return {...translation, termSource: 'name'};
  }
  const term = getGenericTerm(DEFAULT_SPELLING_BY_SUBCATEGORY[subcategory]);
  if (term) {
    return {
      ...translateParts({term, specificName: name}, name),
      termSource: 'subcategory',
    };
  }
  return {
    ru: isForeignText(name) ? name : translateWords(name).ru,
    en: name,
    termSource: null,
  };
}
