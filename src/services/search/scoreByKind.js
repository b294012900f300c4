import {getDistanceKm} from '../location/geometry';
import {DISTINCTIVE_WORDS_SHARE} from './createSearchIndexBuilder';
import {MATCH_QUALITY} from './matchQuality';
import {PROMINENCE_BONUSES, TOWN_RADIUS_KM, scoreByName} from './scoreByName';
import {isOfKind} from './vocabulary/vocabulary';

// On the scale of scoreByName: above a famous place that merely has the word in
// its name, and below one that has no other name (the town Bar).
export const KIND_SCORE = 35;
// Below every place that has the narrow term in its name.
const NARROW_KIND_SCORE = -45;
// "Café Tara" is more likely a name than a search for cafés near the river.
const NEAR_PLACE_PENALTY = 55;
const OUTSIDE_TOWN_PENALTY = 10;
const NEAREST_PLACE_COUNT = 10;

function getPenalty(phraseMatch) {
  return MATCH_QUALITY.EXACT - phraseMatch.quality;
}

/** A word that is both a town and a kind (Bar) names the town when another word names the kind. */
function findTownMatch(words) {
  const townWords = words.filter(
    word =>
      word.townMatch &&
      word.townMatch.quality * word.townMatch.wordCount >=
        (word.kindMatch?.quality ?? 0) -
          getPenalty({quality: MATCH_QUALITY.SYNONYM}) &&
      words.some(otherWord => otherWord !== word && otherWord.kindMatch),
  );
  const townWord =
    townWords.find(word => !word.kindMatch) ?? townWords[townWords.length - 1];
  return townWord ?? null;
}

/** The village or sight that `words` name, for queries such as "parking near Ostrog". */
function findAnchorPlace(words, places) {
  const [bestResult] = scoreByName(words, places)
    .filter(
      ({placeIndex, share}) =>
        places[placeIndex].prominence > 0 &&
        share >= DISTINCTIVE_WORDS_SHARE / 2,
    )
    .sort((first, second) => second.score - first.score);
  return bestResult
    ? {anchor: places[bestResult.placeIndex], penalty: bestResult.penalty}
    : null;
}

function listPlacesOfKinds(kindWords, places) {
  const placeIndexes = [];
  // Wi-Fi and subcategory are all that a kind looks at, so each pair is tested once.
  const isListedByType = [new Map(), new Map()];
  places.forEach((place, placeIndex) => {
    const isListedBySubcategory = isListedByType[place.hasWifi ? 1 : 0];
    let isListed = isListedBySubcategory.get(place.subcategory);
    if (isListed === undefined) {
      isListed = kindWords.every(word =>
        word.kindMatch.entries.some(kind => isOfKind(place, kind)),
      );
      isListedBySubcategory.set(place.subcategory, isListed);
    }
    if (isListed) {
      placeIndexes.push(placeIndex);
    }
  });
  return placeIndexes;
}

/** The places in and near `anchor` (a town or a place), or else the nearest ones to it. */
function scoreAroundAnchor(placeIndexes, places, anchor, score) {
  const candidates = placeIndexes.map(placeIndex => ({
    placeIndex,
    isInTown: places[placeIndex].townId === anchor.id,
    distanceKm: getDistanceKm(anchor, places[placeIndex]),
  }));
  const localCandidates = candidates.filter(
    ({isInTown, distanceKm}) => isInTown || distanceKm <= TOWN_RADIUS_KM,
  );
  if (localCandidates.length === 0) {
    return candidates
      .sort((first, second) => first.distanceKm - second.distanceKm)
      .slice(0, NEAREST_PLACE_COUNT)
      .map(({placeIndex}) => ({
        placeIndex,
        score: score - OUTSIDE_TOWN_PENALTY,
      }));
  }
  return localCandidates.map(({placeIndex, isInTown}) => ({
    placeIndex,
    score: isInTown
      ? score + PROMINENCE_BONUSES[places[placeIndex].prominence]
      : score - OUTSIDE_TOWN_PENALTY,
  }));
}

/**
 * Reads the query as a kind of place, alone or with where to look. Returns
 * `{results, anchor, isTownQuery}`, or null when the query is not of that form.
 */
export function scoreByKind(allWords, places) {
  const words = allWords.filter(word => !word.isFiller);
  const townWord = findTownMatch(words);
  const town = townWord?.townMatch.entries[0];
  const otherWords = words.filter(
    word =>
      word !== townWord &&
      !(word.townMatch?.wordCount > 1 && word.townMatch.entries[0] === town),
  );
  const kindWords = otherWords.filter(word => word.kindMatch);
  const nameWords = otherWords.filter(word => !word.kindMatch);
  if (kindWords.length === 0 || (town && nameWords.length > 0)) {
    return null;
  }
  const isNarrow = kindWords.some(word =>
    word.kindMatch.entries.every(kind => kind.isNarrow),
  );
  const score =
    (isNarrow ? NARROW_KIND_SCORE : KIND_SCORE) -
    Math.max(...kindWords.map(word => getPenalty(word.kindMatch)));
  const placeIndexes = listPlacesOfKinds(kindWords, places);

  if (town) {
    return {
      results: scoreAroundAnchor(
        placeIndexes,
        places,
        town,
        score - getPenalty(townWord.townMatch),
      ),
      anchor: town,
      isTownQuery: townWord.townMatch.quality >= MATCH_QUALITY.SYNONYM,
    };
  }
  if (nameWords.length === 0) {
    return {
      results: placeIndexes.map(placeIndex => ({placeIndex, score})),
      anchor: null,
      isTownQuery: false,
    };
  }
  const anchorMatch = findAnchorPlace(nameWords, places);
  if (
    !anchorMatch ||
    placeIndexes.some(placeIndex => places[placeIndex] === anchorMatch.anchor)
  ) {
    return null;
  }
  return {
    results: scoreAroundAnchor(
      placeIndexes,
      places,
      anchorMatch.anchor,
      score - anchorMatch.penalty - NEAR_PLACE_PENALTY,
    ),
    anchor: anchorMatch.anchor,
    isTownQuery: false,
  };
}
