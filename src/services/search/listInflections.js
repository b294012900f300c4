const MIN_STEM_LENGTH = 3;

// Russian and Montenegrin case endings and English plurals, written as search keys.
// prettier-ignore
const ENDINGS = [
  '', 'a', 'e', 'i', 'o', 'u', 's', 'es', 'ia', 'iu', 'ei', 'oi', 'oe', 'om', 'em', 'im',
  'ov', 'ev', 'og', 'ah', 'ih', 'am', 'ami', 'ama', 'ima', 'ogo', 'ego', 'omu',
];

// «Которский», «Будванская», and «Тиватский», whose key has c for "ts".
const ADJECTIVE_SUFFIX_PATTERN = /(?:an)?([sc])k(?:[aeiou]|o[ei]|ih|om|ogo)$/;

function replaceEndings(key) {
  return ENDINGS.filter(
    ending =>
      key.length - ending.length >= MIN_STEM_LENGTH && key.endsWith(ending),
  ).flatMap(ending => {
    const stem = key.slice(0, key.length - ending.length);
    return ENDINGS.map(otherEnding => stem + otherEnding);
  });
}

/**
 * Every key that differs from `key` only in its ending: `budvi` and `budvanski`
 * both give `budva`. Most are not words; they are only looked up.
 */
export function listInflections(key) {
  if (/\d/.test(key)) {
    return [];
  }
  const nounKey = key.replace(ADJECTIVE_SUFFIX_PATTERN, (_, letter) =>
    letter === 'c' ? 't' : '',
  );
  return [...new Set([key, nounKey])].flatMap(replaceEndings);
}
