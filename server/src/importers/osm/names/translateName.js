import {capitalize, foldText} from './cleanName.js';
import {translateDedication} from './dedications.js';
import {ADJECTIVES, DEFAULT_SPELLING_BY_SUBCATEGORY} from './genericTerms.js';
import {getGenericTerm, splitGenericTerm} from './splitGenericTerm.js';
import {transcribeToRussian} from './transcribeToRussian.js';

// English, German or Italian words, which Montenegrin transcription would garble.
const FOREIGN_TEXT_PATTERN =
  /w|ck|ph|ee|oo|ea\b|ou|ch|tion|ing\b|ss|tt|zz|[ao]y\b|\b(the|of|and|on|to|old|view|point|ruins?|former|free|club|house|natural|magic|light|mountain|ancient|adventures?|little|small|big|far|quiet|city|central|public|private|paid|alte?s?|di|del|forte?)\b/i;
const ALBANIAN_TEXT_PATTERN = /[ëç]|xh|\s[eië]\s/i;

const RUSSIAN_ENDINGS = {f: 'ая', n: 'ое', p: 'ые'};
const POSSESSIVE_ENDINGS = {m: '', f: 'а', n: 'о', p: 'ы'};

export function isForeignText(text) {
  return FOREIGN_TEXT_PATTERN.test(text) && !/[ëçčćđšž]|xh/i.test(text);
}

export function isAlbanianText(text) {
  return ALBANIAN_TEXT_PATTERN.test(text);
}

function toRussian(text) {
  return isForeignText(text) ? text : transcribeToRussian(text);
}

function inflectAdjective(masculineForm, gender) {
  return gender === 'm'
    ? masculineForm
    : (masculineForm.slice(0, -2) + RUSSIAN_ENDINGS[gender]).replace(
        /кые$/,
        'кие',
      );
}

/** `Pivski` becomes Пивский and `Titova` Титова, in `gender`; null when `word` is no known kind of adjective. */
function translateAdjective(word, gender) {
  const stem = word.replace(/[aeio]$/i, '');
  const foldedStem = foldText(stem);
  if (Object.hasOwn(ADJECTIVES, foldedStem)) {
    const [ru, en] = ADJECTIVES[foldedStem];
    return {ru: inflectAdjective(ru, gender), en};
  }
  const russianStem = capitalize(transcribeToRussian(stem));
  if (/[sščć]k$/.test(stem)) {
    const masculineForm = `${russianStem.replace(/(?<=[чш])к$/, 'ск')}ий`;
    return {ru: inflectAdjective(masculineForm, gender), en: capitalize(word)};
  }
  if (/..(ov|ev|in)$/.test(stem)) {
    return {ru: russianStem + POSSESSIVE_ENDINGS[gender], en: capitalize(word)};
  }
  return null;
}

function formatEnglish(term, specificName) {
  // `Museum of Money` and `Viewpoint on Budva` already read as English.
  const template = /^(of|on|to|for) /i.test(specificName)
    ? `${getEnglishTerm(term)} *`
    : term.en;
  return capitalize(template.replace('*', () => specificName).trim());
}

function getEnglishTerm(term) {
  return term.en.replace(/( of)? ?\* ?/, '');
}

function translateLeadingAdjectives(term, specificName) {
  const adjectives = specificName
    .split(' ')
    .map(word => translateAdjective(word, term.gender));
  if (isForeignText(specificName) || !adjectives.every(Boolean)) {
    return null;
  }
  const joinWords = language =>
    adjectives.map(word => word[language]).join(' ');
  return {
    ru: `${joinWords('ru')} ${term.ru.toLowerCase()}`,
    en: `${joinWords('en')} ${getEnglishTerm(term)}`,
  };
}

function translateWithTerm({term, specificName, isTermLast}) {
  if (!specificName) {
    return {ru: term.ru, en: getEnglishTerm(term)};
  }
  const dedication = translateDedication(specificName);
  if (dedication) {
    const isReligious = ['church', 'monastery'].includes(term.subcategory);
    return {
      ru: `${term.ru} ${dedication.ru}`,
      en: isReligious
        ? `${getEnglishTerm(term)} of ${dedication.en}`
        : formatEnglish(term, specificName),
    };
  }
  const adjectiveTranslation =
    isTermLast && translateLeadingAdjectives(term, specificName);
  return (
    adjectiveTranslation || {
      ru: `${term.ru} ${toRussian(specificName)}`,
      en: formatEnglish(term, specificName),
    }
  );
}

/** `Gradska biblioteka Ljubo Anđelić`: an adjective and a term, then a proper name. */
function translateInnerTerm(localName) {
  const [firstWord, ...otherWords] = localName.split(' ');
  const {term, specificName, isTermLast} = splitGenericTerm(
    otherWords.join(' '),
  );
  const start =
    term && !isTermLast && translateLeadingAdjectives(term, firstWord);
  return start
    ? {
        ru: `${start.ru} ${toRussian(specificName)}`,
        en: `${start.en} ${specificName}`,
      }
    : null;
}

/**
 * Russian and English forms of a Latin-script name: the generic word is
 * translated and the rest transcribed. A name without a generic word gets that
 * of its `subcategory`. `hasTerm` is false when neither has one.
 */
export function translateName(localName, subcategory) {
  const parts = splitGenericTerm(localName);
  if (parts.term) {
    return {...translateWithTerm(parts), hasTerm: true};
  }
  const innerTranslation = translateInnerTerm(localName);
  if (innerTranslation) {
    return {...innerTranslation, hasTerm: true};
  }
  const term = getGenericTerm(DEFAULT_SPELLING_BY_SUBCATEGORY[subcategory]);
  if (!term) {
    return {ru: toRussian(localName), en: localName, hasTerm: false};
  }
  const {ru, en} = translateWithTerm({...parts, term});
  const isDescription = isForeignText(localName) && localName.includes(' ');
  return {ru, en: isDescription ? localName : en, hasTerm: true};
}
