import {
  DISTINCTIVE_WORDS_SHARE,
  WHOLE_NAME_SHARE,
} from './createSearchIndexBuilder';
import {MATCH_QUALITY} from './matchQuality';
import {
  KIND_SCORE,
  isNarrowKindWord,
  isOfAllKinds,
  parseKindQuery,
  scoreByKind,
  selectInTown,
  selectNearest,
} from './scoreByKind';
import {scoreByName} from './scoreByName';

// Allows for a synonym or a neighbouring town, but not for a prefix or a typo.
const MAX_CLOSE_MATCH_PENALTY = 25;
// "Café Tara" is more likely a name than a search for cafés near the river.
const NEAR_PLACE_PENALTY = 62;
// Below an inflected kind in an inflected town.
const MAX_DEMOTED_SCORE = 4;

const isCloseMatch = result => result.penalty <= MAX_CLOSE_MATCH_PENALTY;

/** Puts a name match after the kind asked for, unless the query is exactly that name. */
function demoteBelowKind(result, kindWords) {
  const isWholeName = result.penalty === 0 && result.share >= WHOLE_NAME_SHARE;
  const isKindCertain = kindWords.every(
    word =>
      word.kindMatch.quality >= MATCH_QUALITY.SYNONYM &&
      !isNarrowKindWord(word),
  );
  return isKindCertain && !isWholeName
    ? {...result, score: Math.min(result.score, MAX_DEMOTED_SCORE)}
    : result;
}

/** "Pharmacy in Budva", unless the words are the name of a place: "Tivat Airport". */
function scoreKindInTown({kindWords, townMatch}, nameResults, catalog) {
  const kindResults = selectInTown(
    scoreByKind(kindWords, catalog),
    catalog.places,
    townMatch,
  );
  // A town that is unfinished or misspelt is only a guess, and hides no name.
  if (townMatch.quality < MATCH_QUALITY.SYNONYM) {
    return [...nameResults, ...kindResults];
  }
  const listedIndexes = new Set(kindResults.map(result => result.placeIndex));
  const isListed = result => listedIndexes.has(result.placeIndex);

  function adjustScore(result) {
    if (isListed(result) && result.share >= DISTINCTIVE_WORDS_SHARE) {
      return {...result, score: result.score + KIND_SCORE};
    }
    return isOfAllKinds(catalog.places[result.placeIndex], kindWords)
      ? result
      : demoteBelowKind(result, kindWords);
  }

  return nameResults
    .filter(result => isListed(result) || isCloseMatch(result))
    .map(adjustScore)
    .concat(kindResults);
}

/** "Parking near Ostrog": the places of a kind around a village or a sight. */
function scoreKindNearPlace({kindWords, otherWords}, catalog) {
  const {places} = catalog;
  const [anchorResult] = scoreByName(otherWords, places)
    .filter(
      ({placeIndex, share}) =>
        places[placeIndex].prominence > 0 &&
        share >= DISTINCTIVE_WORDS_SHARE / 2,
    )
    .sort((first, second) => second.score - first.score);
  const anchor = places[anchorResult?.placeIndex];
  return !anchor || isOfAllKinds(anchor, kindWords)
    ? []
    : selectNearest(
        scoreByKind(kindWords, catalog),
        places,
        anchor,
        anchorResult.penalty + NEAR_PLACE_PENALTY,
      );
}

/**
 * Scores places for words that must all match: as a name, and as a kind of
 * place with or without a location. Returns `{results, town}`, where `town` is
 * the one to look in, or null. A place may have several results.
 */
export function scoreWords(words, catalog) {
  const nameResults = scoreByName(words, catalog.places);
  const kindQuery = parseKindQuery(words);
  if (kindQuery === null) {
    return {results: nameResults, town: null};
  }

  const {kindWords, otherWords, townMatch} = kindQuery;
  if (townMatch) {
    return {
      results: scoreKindInTown(kindQuery, nameResults, catalog),
      town: townMatch.entries[0],
    };
  }
  if (otherWords.length === 0) {
    return {
      results: nameResults
        .map(result => demoteBelowKind(result, kindWords))
        .concat(scoreByKind(kindWords, catalog)),
      town: null,
    };
  }
  return {
    results: nameResults.some(isCloseMatch)
      ? nameResults
      : nameResults.concat(scoreKindNearPlace(kindQuery, catalog)),
    town: null,
  };
}
