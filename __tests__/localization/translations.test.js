import {readOpenApiDocument} from '../../dev/standInServer/readOpenApiDocument';
import en from '../../src/localization/translations/en.json';
import ru from '../../src/localization/translations/ru.json';
import {createTestLocale} from '../support/createTestLocale';
import {listMatches, readSourceFiles} from '../support/readSourceFiles';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;
// A key that the source builds in a template literal, such as `chips.${id}`.
const KEY_TEMPLATE_PATTERN = /`((?:[a-z]\w*\.)+\$\{[^`]+)`/g;
// Objects whose members the source reads without naming their keys.
const WHOLE_OBJECT_KEYS = ['calendar', 'about.sentData', 'about.credits'];

/** `[key, text]` pairs; the elements of an array are keyed by index. */
function listEntries(translations, keyPrefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : listEntries(value, `${keyPrefix}${name}.`),
  );
}

const removePluralSuffix = key => key.replace(PLURAL_SUFFIX, '');
const listKeys = translations =>
  [
    ...new Set(
      listEntries(translations).map(([key]) => removePluralSuffix(key)),
    ),
  ].sort();
const listPlaceholders = text => listMatches([text], /{{(\w+)}}/g).sort();

function listPluralKeys(translations) {
  return listEntries(translations)
    .map(([key]) => key)
    .filter(key => PLURAL_SUFFIX.test(key));
}

const sourceTexts = readSourceFiles();
const stringLiterals = listMatches(sourceTexts, /['"]([\w.]+)['"]/g);

test('both languages have the same keys', () => {
  expect(listKeys(ru)).toEqual(listKeys(en));
});

test('every form of a key has the same placeholders in both languages', () => {
  const entries = [...listEntries(en), ...listEntries(ru)];
  const mismatchedKeys = listKeys(en).filter(key => {
    const placeholderLists = entries
      .filter(([entryKey]) => removePluralSuffix(entryKey) === key)
      .map(([, text]) => listPlaceholders(text).join());
    return new Set(placeholderLists).size > 1;
  });
  expect(mismatchedKeys).toEqual([]);
});

// Every count is a whole number, and Russian uses `other` only for fractions.
test.each([
  ['English', en, ['one', 'other']],
  ['Russian', ru, ['one', 'few', 'many']],
])('%s has every plural form', (_, translations, forms) => {
  const baseKeys = new Set(
    [en, ru].flatMap(listPluralKeys).map(removePluralSuffix),
  );
  const expectedKeys = [...baseKeys].flatMap(key =>
    forms.map(form => `${key}_${form}`),
  );
  expect(listPluralKeys(translations).sort()).toEqual(expectedKeys.sort());
});

test.each([
  [1, '1 место'],
  [3, '3 места'],
  [11, '11 мест'],
  [21, '21 место'],
])('count=%d takes the Russian form "%s"', (count, expectedText) => {
  expect(createTestLocale('ru').t('explore.placeCount', {count})).toBe(
    expectedText,
  );
});

test('every subcategory of the API has a label, and no other does', () => {
  const {Subcategory} = readOpenApiDocument().components.schemas;
  expect(Object.keys(en.subcategories).sort()).toEqual(
    [...Subcategory.enum, 'unknown'].sort(),
  );
});

test('a subcategory of a newer guide has a general label', () => {
  expect(createTestLocale('en').formatSubcategory('zoo')).toBe('Place');
});

test('every key that the source names exists', () => {
  const keys = [...listKeys(en), ...WHOLE_OBJECT_KEYS];
  const namedKeys = stringLiterals.filter(
    literal => literal.includes('.') && literal.split('.')[0] in en,
  );
  expect(
    namedKeys.filter(key => !keys.includes(key) && !key.endsWith('.json')),
  ).toEqual([]);
});

test('no key is unused', () => {
  const templatePatterns = listMatches(sourceTexts, KEY_TEMPLATE_PATTERN).map(
    template => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '\\w+')}$`),
  );
  const isUsed = key =>
    stringLiterals.includes(key) ||
    templatePatterns.some(pattern => pattern.test(key)) ||
    WHOLE_OBJECT_KEYS.some(objectKey => key.startsWith(`${objectKey}.`));
  expect(listKeys(en).filter(key => !isUsed(key))).toEqual([]);
});
