import {createWordLookup} from './createWordLookup';
import {isTypoQuality} from './matchQuality';
import {listRespacedQueries, parseQuery} from './parseQuery';
import {groupPlacesByKind} from './scoreByKind';
import {scoreWords} from './scoreWords';

// Other readings of a query are tried while the best score is below these.
const MIN_SCORE_WITHOUT_RESPACING = 0;
const MIN_SCORE_WITHOUT_IGNORING = -50;
const MAX_RESPACED_QUERY_COUNT = 3;

const RESPACING_PENALTY = 10;
const IGNORED_WORD_PENALTY = 100;
// Prefers to ignore a word that means nothing here, or only narrows the search.
const IGNORED_NAME_PENALTY = 20;

/** Results this far below the best one are dropped. */
const SCORE_RANGE = 115;

const hasOnlyTypos = qualities => [...qualities.values()].every(isTypoQuality);

function isInAnyName({names}) {
  return names.placeIndexes.some(
    placeIndex => !isTypoQuality(names.qualities[placeIndex]),
  );
}

function isKindOrTown(word) {
  return !hasOnlyTypos(word.kindQualities) || !hasOnlyTypos(word.townQualities);
}

/** The sets of words to try without: each word alone, and all the unknown ones together. */
function listIgnorableWords(words) {
  const requiredWords = words.filter(word => !word.isFiller);
  const unknownWords = requiredWords.filter(
    word => !isInAnyName(word) && !isKindOrTown(word),
  );
  return [
    ...requiredWords.map(word => [word]),
    ...(unknownWords.length > 1 ? [unknownWords] : []),
  ].filter(ignoredWords => ignoredWords.length < requiredWords.length);
}

function getBestScore(readings) {
  return Math.max(...readings.map(reading => reading.bestScore));
}

/**
 * Searches one installed guide. `findPostings({prefix, tokens})` resolves to the
 * `{token, postings}` rows whose token starts with `prefix` or is in `tokens`.
 */
export function createPlaceSearch({
  places,
  towns,
  typoDictionary,
  findPostings,
}) {
  const catalog = {places, placeGroups: groupPlacesByKind(places)};
  const {lookUpWords, addPhraseMatches} = createWordLookup({
    towns,
    nameIndex: {placeCount: places.length, typoDictionary, findPostings},
  });

  function scoreReading(words, penalty) {
    const {results, town} = scoreWords(addPhraseMatches(words), catalog);
    const bestScore = results.reduce(
      (best, result) => Math.max(best, result.score - penalty),
      -Infinity,
    );
    return {results, town, penalty, bestScore};
  }

  /** The query as typed and, while that finds nothing good, respaced or without a word. */
  async function listReadings(words) {
    const readings = [scoreReading(words, 0)];
    if (getBestScore(readings) < MIN_SCORE_WITHOUT_RESPACING) {
      const queries = listRespacedQueries(words, typoDictionary);
      for (const query of queries.slice(0, MAX_RESPACED_QUERY_COUNT)) {
        const respacedWords = await lookUpWords(parseQuery(query));
        readings.push(scoreReading(respacedWords, RESPACING_PENALTY));
      }
    }
    if (getBestScore(readings) < MIN_SCORE_WITHOUT_IGNORING) {
      for (const ignoredWords of listIgnorableWords(words)) {
        const isNameIgnored = ignoredWords.some(
          word => isInAnyName(word) && !isKindOrTown(word),
        );
        readings.push(
          scoreReading(
            words.filter(word => !ignoredWords.includes(word)),
            IGNORED_WORD_PENALTY + (isNameIgnored ? IGNORED_NAME_PENALTY : 0),
          ),
        );
      }
    }
    return readings;
  }

  /**
   * Resolves to `{scores, town}`. `scores` is indexed by place and holds 0 for
   * no match. `town` is the one that the query asks to look in, or null.
   */
  return async function searchPlaces(query) {
    const readings = await listReadings(await lookUpWords(parseQuery(query)));
    const bestScore = getBestScore(readings);
    const scores = new Uint8Array(places.length);
    readings.forEach(({results, penalty}) =>
      results.forEach(({placeIndex, score}) => {
        scores[placeIndex] = Math.max(
          scores[placeIndex],
          SCORE_RANGE + score - penalty - bestScore,
        );
      }),
    );
    const {town} = readings.find(reading => reading.bestScore === bestScore);
    return {scores, town};
  };
}
