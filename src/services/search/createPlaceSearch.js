import {createPhraseMatcher} from './createPhraseMatcher';
import {DISTINCTIVE_WORDS_SHARE} from './createSearchIndexBuilder';
import {matchNames} from './matchNames';
import {parseQuery} from './parseQuery';
import {KIND_SCORE, scoreByKind} from './scoreByKind';
import {scoreByName} from './scoreByName';
import {KINDS, parsePhrases} from './vocabulary/vocabulary';

// Added to every score, so that 0 can mean "not matched".
const SCORE_OFFSET = 1000;
// Ignoring a word costs more when that word is in some place's name.
const IGNORED_NAME_WORD_PENALTY = 15;
const IGNORED_WORD_KIND_PENALTY = 40;

function getTownPhrases({name, nameRu, nameEn, aliases}) {
  return parsePhrases([name, nameRu, nameEn, ...aliases].join(','));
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
  const nameIndex = {placeCount: places.length, typoDictionary, findPostings};
  const kindMatcher = createPhraseMatcher(KINDS);
  const townMatcher = createPhraseMatcher(
    towns.map(town => ({...town, phrases: getTownPhrases(town)})),
  );
  // A keystroke changes one word, so the others are reused from the last query.
  let previousWords = [];

  async function lookUpWord(word) {
    const previousWord = previousWords.find(
      ({key, letterCount, isLast, isFiller}) =>
        key === word.key &&
        letterCount === word.letterCount &&
        isLast === word.isLast &&
        isFiller === word.isFiller,
    );
    return (
      previousWord ?? {
        ...word,
        names: await matchNames(word, nameIndex),
        kindQualities: word.isFiller ? new Map() : kindMatcher.matchWord(word),
        townQualities: word.isFiller ? new Map() : townMatcher.matchWord(word),
      }
    );
  }

  function addPhraseMatches(words) {
    const kindMatches = kindMatcher.matchPhrases(
      words,
      words.map(word => word.kindQualities),
    );
    const townMatches = townMatcher.matchPhrases(
      words,
      words.map(word => word.townQualities),
    );
    return words.map((word, index) => ({
      ...word,
      kindMatch: kindMatches[index],
      townMatch: townMatches[index],
    }));
  }

  function scoreWords(plainWords) {
    const words = addPhraseMatches(plainWords);
    const nameResults = scoreByName(words, places);
    const {
      results = [],
      anchor = null,
      isTownQuery,
    } = scoreByKind(words, places) ?? {};
    if (anchor === null) {
      // The places of a bare kind are ordered by distance alone, whatever their names.
      const isBareKind = results[0]?.score > 0;
      const listedIndexes = new Set(
        isBareKind ? results.map(result => result.placeIndex) : [],
      );
      return {
        nameResults: nameResults.filter(
          result => !listedIndexes.has(result.placeIndex),
        ),
        kindResults: results,
        anchor,
      };
    }
    const listedIndexes = new Set(results.map(result => result.placeIndex));
    return {
      nameResults: nameResults
        .filter(
          result =>
            !isTownQuery ||
            results.length === 0 ||
            result.penalty < 25 ||
            listedIndexes.has(result.placeIndex),
        )
        .map(result =>
          isTownQuery &&
          listedIndexes.has(result.placeIndex) &&
          result.share >= DISTINCTIVE_WORDS_SHARE
            ? {...result, score: result.score + KIND_SCORE}
            : result,
        ),
      kindResults: results,
      anchor,
    };
  }

  /**
   * Resolves to `{scores, anchor}`. `scores` is indexed by place and holds 0 for
   * no match. `anchor` is the town or place that the query asks to look around.
   */
  return async function searchPlaces(query) {
    const words = await Promise.all(parseQuery(query).map(lookUpWord));
    previousWords = words;
    const scores = new Uint16Array(places.length);
    let anchor = null;
    let resultCount = 0;

    function addResults(results, penalty) {
      results.forEach(({placeIndex, score}) => {
        scores[placeIndex] = Math.max(
          scores[placeIndex],
          SCORE_OFFSET + score - penalty,
        );
      });
      resultCount += results.length;
    }

    const interpretation = scoreWords(words);
    addResults(interpretation.nameResults, 0);
    addResults(interpretation.kindResults, 0);
    anchor = interpretation.anchor;

    const requiredWords = words.filter(word => !word.isFiller);
    if (resultCount === 0 && requiredWords.length > 1) {
      requiredWords.forEach(ignoredWord => {
        const partial = scoreWords(words.filter(word => word !== ignoredWord));
        const penalty =
          ignoredWord.names.placeIndexes.length > 0
            ? IGNORED_NAME_WORD_PENALTY
            : 0;
        addResults(partial.nameResults, penalty);
        addResults(partial.kindResults, penalty + IGNORED_WORD_KIND_PENALTY);
        anchor = anchor ?? partial.anchor;
      });
    }
    return {scores, anchor};
  };
}
