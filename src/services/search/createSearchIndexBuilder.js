import {listIndexKeys, splitIntoWords} from './normalizeSearchText';
import {KINDS, isFillerKey, isOfKind} from './vocabulary/vocabulary';

/*
 * A word's share says how much of a name it makes up. The generic words
 * ("monastery", "of") split what the distinctive ones ("Ostrog") leave.
 */
export const WHOLE_NAME_SHARE = 100;
export const DISTINCTIVE_WORDS_SHARE = 90;

/** A place's local, English and Russian names come before its aliases. */
export const FIRST_ALIAS_INDEX = 3;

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
 * `placeIndex, nameIndex, share` triples.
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

  function addName(words, genericKeys, placeIndex, nameIndex) {
    const isGeneric = keys => isFillerKey(keys[0]) || genericKeys.has(keys[0]);
    const genericCount = words.filter(isGeneric).length;
    const distinctiveShare =
      (genericCount > 0 ? DISTINCTIVE_WORDS_SHARE : WHOLE_NAME_SHARE) /
      (words.length - genericCount);
    const genericShare =
      (WHOLE_NAME_SHARE - DISTINCTIVE_WORDS_SHARE) / genericCount;

    words.forEach(keys => {
      const share = Math.ceil(
        isGeneric(keys) ? genericShare : distinctiveShare,
      );
      keys.forEach(key => {
        if (!postingsByToken.has(key)) {
          postingsByToken.set(key, []);
        }
        postingsByToken.get(key).push(placeIndex, nameIndex, share);
      });
    });
  }

  return {
    postingsByToken,

    addPlace(place, placeIndex) {
      const names = [
        place.nameLocal,
        place.nameEn,
        place.nameRu,
        ...place.aliases,
      ];
      // Most names are one another's transliterations and have the same keys.
      const addedSignatures = new Set();
      names.forEach((name, nameIndex) => {
        const words = splitIntoWords(name)
          .map(getKeys)
          .filter(keys => keys.length > 0);
        const signature = words.join(' ');
        if (!addedSignatures.has(signature)) {
          addedSignatures.add(signature);
          addName(words, getGenericKeys(place), placeIndex, nameIndex);
        }
      });
    },
  };
}
