import {MATCH_QUALITY} from './matchQuality';
import {addToTypoDictionary, findTypos} from './typoDictionary';

// One or two letters begin too many phrases to select any.
const MIN_PREFIX_LENGTH = 3;

/**
 * Recognises the phrases of a small vocabulary (kinds or towns) in a query.
 * Each of `entries` has `phrases`, an array of arrays of keys.
 * `listForms(key)` gives the other grammatical forms of a key.
 */
export function createPhraseMatcher(entries, listForms) {
  const phrasesByKey = new Map();
  const typoDictionary = [];
  entries.forEach(entry =>
    entry.phrases.forEach(keys =>
      keys.forEach(key => {
        if (!phrasesByKey.has(key)) {
          phrasesByKey.set(key, []);
          addToTypoDictionary(typoDictionary, key);
        }
        phrasesByKey.get(key).push({entry, keys});
      }),
    ),
  );

  /**
   * Assigns a different word to each of a phrase's other keys, given that
   * `firstKey` is the word at `firstIndex`. Returns the worst quality among
   * them, or null when a key has no word.
   */
  function matchPhrase(keys, firstKey, firstIndex, words, qualitiesOfWords) {
    const wordIndexes = [firstIndex];
    let quality = qualitiesOfWords[firstIndex].get(firstKey);
    for (const key of keys.filter(otherKey => otherKey !== firstKey)) {
      const wordIndex = qualitiesOfWords.findIndex(
        (qualities, index) =>
          qualities.has(key) && !wordIndexes.includes(index),
      );
      if (wordIndex === -1) {
        return null;
      }
      wordIndexes.push(wordIndex);
      quality = Math.min(quality, qualitiesOfWords[wordIndex].get(key));
    }
    const isSelective =
      quality === MATCH_QUALITY.EXACT ||
      wordIndexes.some(index => words[index].key.length >= MIN_PREFIX_LENGTH);
    return isSelective ? quality : null;
  }

  return {
    /** A map from each vocabulary key that `word` may stand for to its quality. */
    matchWord(word) {
      const qualities = findTypos(typoDictionary, word);
      // Kinds and towns are usually typed inflected, so that is nearly exact.
      listForms(word.key)
        .filter(key => phrasesByKey.has(key))
        .forEach(key => qualities.set(key, MATCH_QUALITY.SYNONYM));
      phrasesByKey.forEach((_, key) => {
        if (key.startsWith(word.key)) {
          qualities.set(key, MATCH_QUALITY.PREFIX);
        }
      });
      if (phrasesByKey.has(word.key)) {
        qualities.set(word.key, MATCH_QUALITY.EXACT);
      }
      return qualities;
    },

    /**
     * For each word, `{entries, quality, wordCount}` of the longest and best
     * phrases that it is part of, or null. `qualitiesOfWords` is from `matchWord`.
     */
    matchPhrases(words, qualitiesOfWords) {
      const getRank = match => match.quality * match.wordCount;

      return qualitiesOfWords.map((qualities, wordIndex) => {
        const matches = [...qualities.keys()]
          .flatMap(key =>
            phrasesByKey.get(key).map(({entry, keys}) => ({
              entry,
              quality: matchPhrase(
                keys,
                key,
                wordIndex,
                words,
                qualitiesOfWords,
              ),
              wordCount: keys.length,
            })),
          )
          .filter(match => match.quality !== null);
        const bestRank = Math.max(...matches.map(getRank));
        const bestMatches = matches.filter(
          match => getRank(match) === bestRank,
        );
        return matches.length === 0
          ? null
          : {
              entries: [...new Set(bestMatches.map(match => match.entry))],
              quality: bestMatches[0].quality,
              wordCount: bestMatches[0].wordCount,
            };
      });
    },
  };
}
