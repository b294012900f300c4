import {capitalizeText} from './cleanName.js';

// Russian practical transcription of Montenegrin; the first matching rule applies.
// prettier-ignore
const SPELLING_RULES = [
  [/dž|đ|(?<=^|r)dj|dj(?=[aiou])/, 'дж'],
  [/(?<=[ln])ja/, 'я'], [/(?<=[ln])je/, 'е'], [/(?<=[ln])ji/, 'и'], [/(?<=l)jo/, 'ё'], [/(?<=n)jo/, 'ьо'],
  [/(?<=[ln])ju/, 'ю'], [/(?<=[ln])j/, 'ь'],
  [/(?<=^|[aeiou])ja/, 'я'], [/(?<=^|[aeiou])je/, 'е'], [/(?<=[aeiou])ji/, 'и'],
  [/(?<=^|[aeiou])jo/, 'йо'], [/(?<=^|[aeiou])ju/, 'ю'],
  [/ja/, 'ья'], [/je/, 'ье'], [/(?<!^)ji/, 'ьи'], [/jo/, 'ьо'], [/ju/, 'ью'],
  [/(?<=^|[aeou])e/, 'э'],
];

// Spellings that only Albanian names use.
// prettier-ignore
const ALBANIAN_RULES = [
  [/xh/, 'дж'], [/sh/, 'ш'], [/zh/, 'ж'], [/dh/, 'д'], [/th/, 'т'], [/ll/, 'л'], [/rr/, 'р'],
  [/gj(?=[ei])/, 'г'], [/ë$/, 'а'], [/q/, 'ч'], [/y/, 'ю'], [/x/, 'дз'],
];

// prettier-ignore
const RUSSIAN_BY_LETTER = {
  a: 'а', b: 'б', c: 'ц', č: 'ч', ć: 'ч', ç: 'ч', d: 'д', e: 'е', ë: 'е', f: 'ф', g: 'г',
  h: 'х', i: 'и', j: 'й', k: 'к', l: 'л', m: 'м', n: 'н', o: 'о', p: 'п', r: 'р', s: 'с',
  š: 'ш', ś: 'сь', t: 'т', u: 'у', v: 'в', w: 'в', z: 'з', ž: 'ж', ź: 'зь',
};

const RULES = [...ALBANIAN_RULES, ...SPELLING_RULES];
const LETTER_PATTERN = new RegExp(
  `${RULES.map(([pattern]) => `(${pattern.source})`).join('|')}|.`,
  'gu',
);

function transcribeWord(word) {
  // Roman numerals, and acronyms that have no Cyrillic form.
  if (/^[IVX]+$|^[A-Z]*[QWXY][A-Z]*$/.test(word)) {
    return word;
  }
  const russian = word
    .toLowerCase()
    // The ending -ović, typed without its diacritic.
    .replace(/(?<=\p{L}{2}[eo]vi)c(?=i?$)/u, 'ć')
    .replace(LETTER_PATTERN, (letters, ...groups) => {
      const rule = RULES.find((_, index) => groups[index] !== undefined);
      const baseLetter = letters.normalize('NFD')[0];
      return (
        rule?.[1] ??
        RUSSIAN_BY_LETTER[letters] ??
        RUSSIAN_BY_LETTER[baseLetter] ??
        letters
      );
    });
  if (word.length > 1 && word === word.toUpperCase()) {
    return russian.toUpperCase();
  }
  return /^\p{Lu}/u.test(word) ? capitalizeText(russian) : russian;
}

export function transcribeToRussian(text) {
  return text.replace(/(?<!\d)\p{Script=Latin}+/gu, transcribeWord);
}

/** Russian hyphenates the words of a foreign place name: Доня-Ластва, Петровац-на-Мору. */
export function transcribeToponym(text) {
  return transcribeToRussian(text)
    .replace(/(?<=\p{L}) (?=\p{Script=Cyrillic})/gu, '-')
    .replace(/(?<=-)(?!(?:на|у|од|под|код|и|до|э)-)\p{Ll}/gu, capitalizeText);
}
