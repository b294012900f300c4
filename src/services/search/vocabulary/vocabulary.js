import {normalizeSearchText} from '../normalizeSearchText';
import {FILLER_WORDS, SYNONYM_GROUPS} from './commonWords';
import {FOOD_KINDS, SERVICE_KINDS} from './serviceKinds';
import {SIGHT_KINDS} from './sightKinds';

/*
 * A kind of place is written as:
 * - `subcategories`: absent for a whole category.
 * - `terms`: comma-separated words and phrases that mean the kind, in one
 *   grammatical form each unless the stem changes.
 * - `narrowTerms`: groups of words that mean only some of its places (a pizzeria
 *   among restaurants). The places that have such a word in their name come first.
 */

const FILLER_KEYS = new Set(normalizeSearchText(FILLER_WORDS).split(' '));

export function isFillerKey(key) {
  return FILLER_KEYS.has(key);
}

/** Comma-separated phrases as arrays of keys, without filler words. */
export function parsePhrases(text) {
  return normalizeSearchText(text)
    .split(',')
    .map(phrase =>
      (phrase.match(/[a-z0-9]+/g) ?? []).filter(key => !isFillerKey(key)),
    )
    .filter(keys => keys.length > 0);
}

function compileKinds(definitions, category) {
  return definitions.flatMap(({terms = '', narrowTerms = [], ...selector}) =>
    [terms, ...narrowTerms].map((text, index) => ({
      ...selector,
      category,
      isNarrow: index > 0,
      phrases: parsePhrases(text),
    })),
  );
}

export const KINDS = [
  ...compileKinds(SIGHT_KINDS, 'sight'),
  ...compileKinds(FOOD_KINDS, 'food'),
  ...compileKinds(SERVICE_KINDS, null),
];

const SYNONYMS_BY_KEY = new Map(
  [
    ...SYNONYM_GROUPS.map(parsePhrases),
    ...KINDS.filter(kind => kind.isNarrow).map(kind => kind.phrases),
  ]
    .map(phrases => phrases.flat())
    .flatMap(keys => keys.map(key => [key, keys])),
);

export function listSynonyms(key) {
  return SYNONYMS_BY_KEY.get(key) ?? [];
}

export function isOfKind(place, kind) {
  if (kind.subcategories === undefined) {
    return place.category === kind.category;
  }
  return (
    kind.subcategories.includes(place.subcategory) ||
    (kind.includesWifiVenues === true && place.hasWifi)
  );
}
