import {MATCH_QUALITY} from './matchQuality';
import {addToTypoDictionary, findTypos} from './typoDictionary';

// One or two letters begin too many phrases to select any.
const MIN_PREFIX_LENGTH = 3;

/**
 * Recognises the phrases of a small vocabulary (kinds or towns) in a query.
 * Each of `entries` has `phrases`, an array of arrays of keys.
 */
export function createPhraseMatcher(entries) {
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

  /** Assigns a different word to each key of a phrase; null when a key has none. */
  function matchPhrase(keys, words, qualitiesOfWords) {
    const wordIndexes = [];
    let quality = MATCH_QUALITY.EXACT;
    for (const key of keys) {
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
      wordIndexes.some(index => words[index].letterCount >= MIN_PREFIX_LENGTH);
    return isSelective ? {wordIndexes, quality} : null;
  }

  return {
    /** A map from each vocabulary key that `word` may stand for to its quality. */
    matchWord(word) {
      const qualities = findTypos(typoDictionary, word);
      phrasesByKey.forEach((_, key) => {
        if (key.startsWith(word.key)) {
          qualities.set(key, MATCH_QUALITY.PREFIX);
        }
      });
      // Kinds and towns are usually typed inflected, so that is nearly exact.
      word.inflections
        .filter(key => phrasesByKey.has(key))
        .forEach(key => qualities.set(key, MATCH_QUALITY.SYNONYM));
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
      const phraseMatches = words.map(() => null);
      const getRank = match => match.quality * match.wordCount;

      function addMatch(wordIndex, match) {
        const bestMatch = phraseMatches[wordIndex];
        if (bestMatch === null || getRank(match) > getRank(bestMatch)) {
          phraseMatches[wordIndex] = match;
        } else if (getRank(match) === getRank(bestMatch)) {
          bestMatch.entries = [
            ...new Set([...bestMatch.entries, ...match.entries]),
          ];
        }
      }

      qualitiesOfWords.forEach(qualities =>
        qualities.forEach((_, key) =>
          phrasesByKey.get(key).forEach(({entry, keys}) => {
            const match = matchPhrase(keys, words, qualitiesOfWords);
            match?.wordIndexes.forEach(wordIndex =>
              addMatch(wordIndex, {
                entries: [entry],
                quality: match.quality,
                wordCount: keys.length,
              }),
            );
          }),
        ),
      );
      return phraseMatches;
    },
  };
}
