const MIN_STEM_LENGTH = 3;

// Russian and Montenegrin case endings and English plurals, written as search keys.
// prettier-ignore
const ENDINGS = [
  '', 'a', 'e', 'i', 'o', 'u', 's', 'es', 'ia', 'iu', 'ei', 'oi', 'oe', 'om', 'em', 'im',
  'ov', 'ev', 'og', 'ah', 'ih', 'am', 'ami', 'ama', 'ima', 'ogo', 'ego', 'omu',
];

// «Которский», «Будванская», and «Тиватский», whose key has c for "ts".
const ADJECTIVE_SUFFIX_PATTERN = /(?:an)?([sc])k(?:[aeiou]|o[ei]|ih|om|ogo)$/;

// Montenegrin drops the last "a" before an ending: Petrovac, u Petrovcu.
const DROPPED_VOWEL_PATTERN = /([^aeiou])([ct])[aeu]$/;

/**
 * Every key that differs from `key` only in its ending: `budvi` gives `budva`.
 * Most are not words; they are only looked up.
 */
export function listInflections(key) {
  if (/\d/.test(key)) {
    return [];
  }
  return ENDINGS.filter(
    ending =>
      key.length - ending.length >= MIN_STEM_LENGTH && key.endsWith(ending),
  ).flatMap(ending => {
    const stem = key.slice(0, key.length - ending.length);
    return ENDINGS.map(otherEnding => stem + otherEnding);
  });
}

/** The inflections of `key`, and the place names that it may derive from: `budvanski` gives `budva`. */
export function listNameForms(key) {
  const nounKey = key.replace(ADJECTIVE_SUFFIX_PATTERN, (_, letter) =>
    letter === 'c' ? 't' : '',
  );
  return [...new Set([key, nounKey])]
    .flatMap(listInflections)
    .concat(key.replace(DROPPED_VOWEL_PATTERN, '$1a$2'));
}
