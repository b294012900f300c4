import {hasCyrillic} from '../../../osm/latinName.js';

// Spellings and words that Montenegrin lacks: its transcription would garble English, German or Italian.
const FOREIGN_SPELLING_PATTERN =
  /[wxy]|th|gh|ch|ck[se]?\b|ee|oo|ou|oa|ui|([b-df-hk-np-tz])\1|tion|ing\b/i;
const FOREIGN_WORD_PATTERN =
  /\b(the|of|and|on|to|old|over|point|love|ruins?|former|club|natural|magic|ancient|adventures?|big|far|central|public|private|paid|border|rebel|early|sub|frame|zipline|lake|forest|panoramic|amusement|divisional|church|alte?s?|di|del|via)\b/i;
const ALBANIAN_PATTERN =
  /[ëç]|xh|q(?!u)|\b(plazhi|kisha|kalaja|parku|liqeni|guri|shtoji)\b|\se\s/i;
const MONTENEGRIN_LETTER_PATTERN = /[čćđšž]/i;

export function isAlbanianText(text) {
  return ALBANIAN_PATTERN.test(text);
}

export function isForeignText(text) {
  const textWithoutNumerals = text.replace(/\b[IVX]+\b/g, '');
  return (
    FOREIGN_WORD_PATTERN.test(text) ||
    (FOREIGN_SPELLING_PATTERN.test(textWithoutNumerals) &&
      !MONTENEGRIN_LETTER_PATTERN.test(text) &&
      !isAlbanianText(text))
  );
}

/** Cyrillic without Latin words or the letters that only Serbian and Ukrainian have. */
export function isRussianText(text) {
  const textWithoutNumerals = text.replace(/\b[IVX]+\b|\d+[A-Z]\b/g, '');
  return hasCyrillic(text) && !/[a-zђћљњџјіїєґ]/i.test(textWithoutNumerals);
}

export function isLatinText(text) {
  return !/(?!\p{Script=Latin})\p{L}/u.test(text);
}
