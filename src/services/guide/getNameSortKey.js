const CYRILLIC_PATTERN = /^[\u0400-\u04ff]/;

/**
 * A key whose code point order is the A–Z order of names in `language`: the
 * language's own script first, then the other, then digits. Case, punctuation
 * and diacritics are ignored, except that й stays a letter of its own.
 */
export function getNameSortKey(name, language) {
  const key = name
    .toLowerCase()
    .normalize('NFD')
    .replace(/и\u0306/g, 'й')
    .replace(/đ/g, 'd')
    .replace(/[\s-]+/g, ' ')
    .replace(/[^a-z0-9\u0400-\u04ff ]/g, '')
    .trim();
  if (key === '' || /^\d/.test(key)) {
    return `3${key}`;
  }
  const isOwnScript = CYRILLIC_PATTERN.test(key) === (language === 'ru');
  return `${isOwnScript ? 1 : 2}${key}`;
}
