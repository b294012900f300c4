import {listIndexKeys, splitIntoWords} from './normalizeSearchText';
import {KINDS, isFillerKey, isOfKind} from './vocabulary/vocabulary';

/*
 * A word's share says how much of a name it makes up. The generic words
 * ("monastery", "of") split what the distinctive ones ("Ostrog") leave.
 */
export const WHOLE_NAME_SHARE = 100;
export const DISTINCTIVE_WORDS_SHARE = 90;

/** Venues call themselves café, bar and restaurant freely, so all of those are generic for each. */
function listGenericKeys(place) {
  return KINDS.filter(
    kind =>
      isOfKind(place, kind) ||
      (place.category === 'food' && kind.category === 'food'),
  ).flatMap(kind => kind.phrases.flat());
}

/**
 * Collects the postings of every token: a flat array of
 * `placeIndex, share, placeIndex, share, …`.
 */
export function createSearchIndexBuilder() {
  const postingsByToken = new Map();
  const keysByWord = new Map();
  const genericKeysBySubcategory = new Map();

  function getKeys(word) {
    if (!keysByWord.has(word)) {
      keysByWord.set(word, listIndexKeys(word));
    }
    return keysByWord.get(word);
  }

  function getGenericKeys({category, subcategory}) {
    if (!genericKeysBySubcategory.has(subcategory)) {
      genericKeysBySubcategory.set(
        subcategory,
        new Set(listGenericKeys({category, subcategory, hasWifi: false})),
      );
    }
    return genericKeysBySubcategory.get(subcategory);
  }

  function addName(sharesByToken, name, genericKeys, isAlias) {
    const words = splitIntoWords(name)
      .map(getKeys)
      .filter(keys => keys.length > 0);
    const isGeneric = keys => isFillerKey(keys[0]) || genericKeys.has(keys[0]);
    const genericCount = words.filter(isGeneric).length;
    const distinctiveShare =
      (genericCount > 0 || isAlias
        ? DISTINCTIVE_WORDS_SHARE
        : WHOLE_NAME_SHARE) /
      (words.length - genericCount);
    const genericShare =
      (WHOLE_NAME_SHARE - DISTINCTIVE_WORDS_SHARE) / genericCount;

    words.forEach(keys => {
      const share = Math.ceil(
        isGeneric(keys) ? genericShare : distinctiveShare,
      );
      keys.forEach(key => {
        sharesByToken.set(key, Math.max(share, sharesByToken.get(key) ?? 0));
      });
    });
  }

  return {
    postingsByToken,

    addPlace(place, placeIndex) {
      const genericKeys = getGenericKeys(place);
      const sharesByToken = new Map();
      new Set([place.nameLocal, place.nameEn, place.nameRu]).forEach(name =>
        addName(sharesByToken, name, genericKeys, false),
      );
      place.aliases.forEach(alias =>
        addName(sharesByToken, alias, genericKeys, true),
      );
      sharesByToken.forEach((share, token) => {
        if (!postingsByToken.has(token)) {
          postingsByToken.set(token, []);
        }
        postingsByToken.get(token).push(placeIndex, share);
      });
    },
  };
}
