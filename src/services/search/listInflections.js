const MIN_STEM_LENGTH = 3;

// Russian and Montenegrin case endings and English plurals, written as search keys.
// prettier-ignore
const ENDINGS = [
  '', 'a', 'e', 'i', 'o', 'u', 's', 'es', 'ia', 'iu', 'ei', 'oi', 'oe', 'om', 'em', 'im',
  'ov', 'ev', 'og', 'ah', 'ih', 'am', 'aia', 'uiu', 'iah', 'ami', 'ama', 'ima', 'ogo', 'ego',
  'omu',
];

/**
 * Every key that differs from `key` only in its ending: `budvi` gives `budva`.
 * Most are not words; they are only looked up.
 */
export function listInflections(key) {
  const inflections = [];
  for (const ending of ENDINGS) {
    const stemLength = key.length - ending.length;
    if (stemLength >= MIN_STEM_LENGTH && key.endsWith(ending)) {
      const stem = key.slice(0, stemLength);
      inflections.push(...ENDINGS.map(otherEnding => stem + otherEnding));
    }
  }
  return /\d/.test(key) ? [] : inflections;
}
