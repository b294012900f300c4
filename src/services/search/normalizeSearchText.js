// Letters with a separable diacritic (й, ё, č, ž) lose it before this table applies.
// prettier-ignore
const LATIN_BY_LETTER = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ж: 'z', з: 'z', и: 'i', к: 'k', л: 'l',
  м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f', х: 'h', ц: 'c',
  ч: 'c', ш: 's', щ: 'sc', ъ: '', ы: 'i', ь: '', э: 'e', ю: 'ju', я: 'ja',
  ђ: 'dj', ј: 'j', љ: 'lj', њ: 'nj', ћ: 'c', џ: 'dz', і: 'i', є: 'e',
  đ: 'dj', ð: 'dj', ł: 'l', ø: 'o', ß: 'ss', ı: 'i',
};

const NON_ASCII_LETTERS = Object.keys(LATIN_BY_LETTER).join('');
const NON_ASCII_LETTER_PATTERN = new RegExp(`[${NON_ASCII_LETTERS}]`, 'g');
const WORD_PATTERN = new RegExp(`[a-z${NON_ASCII_LETTERS}]+|[0-9]+`, 'g');
const DIACRITIC_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'’‘`´ʼʹ]/g;

// One letter for each sound that Montenegrin, Russian and English spell differently.
const LETTER_RULES = [
  [/d(?:zh?|j)/g, 'd'],
  [/t?ch/g, 'c'],
  [/([sz])h/g, '$1'],
  [/kh/g, 'h'],
  [/([ln])j(?![aeiou])/g, '$1'],
  [/w/g, 'v'],
  [/q/g, 'k'],
  [/x/g, 'ks'],
];

// These rewrite a letter because of the next one, so they alter a word's prefixes.
const CONTRACTION_RULES = [
  [/t[sz]/g, 'c'],
  [/ph/g, 'f'],
  [/[ijy]+e/g, 'e'],
  [/\B[jy](?=[au])/g, ''],
  [/([b-df-hk-np-tvz])yo/g, '$1e'],
];

const GLIDE_RULE = [/[ijy]+/g, 'i'];
const DOUBLE_LETTER_RULE = [/([a-z])\1(?!\1)/g, '$1'];

// How a Russian speaker hears an English or Italian name: Casa is «Каса».
const FOREIGN_READING_RULES = [
  [/c+k|c+(?=[aoul])/g, 'k'],
  [/\bc(?=[eiy])/g, 's'],
  [/\bj/g, 'dj'],
  [/th/g, 't'],
  [/wh/g, 'w'],
  [/qu/g, 'kv'],
  [/zz/g, 'c'],
  [/oo/g, 'u'],
  [/e[ea]/g, 'i'],
  [/ou/g, 'au'],
  [/igh/g, 'ai'],
];

const KEY_RULES = [
  ...LETTER_RULES,
  ...CONTRACTION_RULES,
  GLIDE_RULE,
  DOUBLE_LETTER_RULE,
];
const LITERAL_RULES = [...LETTER_RULES, GLIDE_RULE];

function applyRules(text, rules) {
  return rules.reduce((result, rule) => result.replace(rule[0], rule[1]), text);
}

function removeCaseAndDiacritics(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_OR_APOSTROPHE_PATTERN, '');
}

function transliterateToLatin(text) {
  return text.replace(
    NON_ASCII_LETTER_PATTERN,
    letter => LATIN_BY_LETTER[letter],
  );
}

/** The words of `text` in their own script, in lower case and without diacritics. */
export function splitIntoWords(text) {
  return removeCaseAndDiacritics(text).match(WORD_PATTERN) ?? [];
}

/**
 * Rewrites each word as its script-independent key and keeps the separators:
 * Đurđevića, Djurdjevica and Джурджевича all become `durdevica`.
 */
export function normalizeSearchText(text) {
  return applyRules(
    transliterateToLatin(removeCaseAndDiacritics(text)),
    KEY_RULES,
  );
}

/**
 * The key of a word from `splitIntoWords` with no letters merged. One typo can
 * merge two ("Skaar" for Skadar), and would then count twice.
 */
export function getLiteralKey(word) {
  return applyRules(transliterateToLatin(word), LITERAL_RULES);
}

/**
 * The keys to index a word from `splitIntoWords` under: its own key first, then
 * those that an unfinished query or a foreign reading of the word produces.
 */
export function listIndexKeys(word) {
  const latinWord = transliterateToLatin(word);
  return [
    ...new Set([
      applyRules(latinWord, KEY_RULES),
      applyRules(latinWord, [...LITERAL_RULES, DOUBLE_LETTER_RULE]),
      applyRules(applyRules(word, FOREIGN_READING_RULES), KEY_RULES),
    ]),
  ].filter(key => /^[a-z0-9]+$/.test(key));
}
