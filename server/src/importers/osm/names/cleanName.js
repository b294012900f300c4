import {hasCyrillic} from '../../../osm/latinName.js';
import {sanitizeLine} from '../../../sanitizeText.js';

const QUOTED_TEXT_PATTERN =
  /(?:["“”„«»]|,,|'')\s*([^"“”„«»]+?)\s*(?:["“”„«»]|'')/g;
const QUOTE_PATTERN = /["“”„«»]|''/g;
const ROMAN_NUMERAL_PATTERN = /^[IVX]+$/;
// Four capitals or fewer are more often an acronym or a logo (NLB, IDEA) than a word.
const MAX_ACRONYM_LENGTH = 4;
const MAX_NAME_LENGTH = 80;

export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function convertAllCaps(name) {
  const words = name.match(/\p{L}+/gu);
  const isAllCaps =
    !/\p{Ll}/u.test(name) &&
    words?.some(word => word.length > MAX_ACRONYM_LENGTH);
  if (!isAllCaps) {
    return name;
  }
  return name
    .replaceAll(' I ', ' i ')
    .replace(/[\p{L}'’]+/gu, word =>
      ROMAN_NUMERAL_PATTERN.test(word) || !/[AEIOUYАЕИОУЫЭЮЯ]/.test(word)
        ? word
        : capitalize(word.toLowerCase()),
    );
}

/** Tidies a mapper's spelling: quotes, ALL CAPS, spaces and the first letter. Null when nothing usable is left. */
export function cleanName(text) {
  const name = sanitizeLine(
    (text ?? '')
      .normalize('NFKC')
      .split(';')[0]
      .replace(/[\p{Cf}\p{Extended_Pictographic}]/gu, '')
      .replace(QUOTED_TEXT_PATTERN, ' $1 ')
      .replace(QUOTE_PATTERN, ' ')
      .replace(/_/g, ' ')
      .replace(/[`´]/g, '’')
      .replace(/(?<=\p{Ll})(?=Sv\.)/gu, ' ')
      .replace(/(sv\.|st\.)(?=\p{L})/giu, '$1 '),
  )
    .replace(/ (?=[,)])|(?<=\() /g, '')
    .replace(/^[-–,. ]+|[-–, ]+$/g, '');
  if (!/[\p{L}\d]/u.test(name) || name.length > MAX_NAME_LENGTH) {
    return null;
  }
  // A name such as `iDEA` or `dm` is a logo.
  const isLogo = /^\p{Ll}(\p{Lu}|\p{Ll}?$)/u.test(name);
  return isLogo ? name : capitalize(convertAllCaps(name));
}

/** Cyrillic without Latin words or the letters that only Serbian and Ukrainian have. */
export function isRussianText(text) {
  const textWithoutNumerals = text.replace(/\b[IVX]+\b|\d+[A-Z]\b/g, '');
  return hasCyrillic(text) && !/[a-zђћљњџјіїєґ]/i.test(textWithoutNumerals);
}

export function isLatinText(text) {
  return !/(?!\p{Script=Latin})\p{L}/u.test(text);
}

/** Lower case ASCII words; `đ` and `dj` are the same. */
export function listFoldedWords(text) {
  return (
    text
      .toLowerCase()
      .replace(/đ/g, 'dj')
      .normalize('NFD')
      .replace(/[\p{M}'’]/gu, '')
      .match(/[\p{L}\d]+/gu) ?? []
  );
}

export function foldText(text) {
  return listFoldedWords(text).join(' ');
}
