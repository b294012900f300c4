import {sanitizeLine} from '../../../sanitizeText.js';

const QUOTED_TEXT_PATTERN =
  /(?:["“”„«»]|,,|'')\s*([^"“”„«»]+?)\s*(?:["“”„«»]|'')/g;
const QUOTE_PATTERN = /["“”„«»]|''/g;
const ROMAN_NUMERAL_PATTERN = /^[IVX]+$/;
// Four capitals or fewer are more often an acronym or a logo (NLB, IDEA) than a word.
const MAX_ACRONYM_LENGTH = 4;
const MAX_NAME_LENGTH = 80;

export function capitalizeText(text) {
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
        : capitalizeText(word.toLowerCase()),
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
  return isLogo ? name : capitalizeText(convertAllCaps(name));
}
