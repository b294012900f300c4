import {getDistanceKm} from '../location/geometry';
import {MATCH_QUALITY, getPenalty} from './matchQuality';
import {PROMINENCE_BONUSES, TOWN_RADIUS_KM} from './scoreByName';
import {isOfKind} from './vocabulary/vocabulary';

// On the scale of scoreByName: above a famous place that merely has the word in
// its name, and below one that has no other name (the town Bar).
export const KIND_SCORE = 35;
// Below every place that has the narrow term in its name.
const NARROW_KIND_SCORE = -45;
const OUTSIDE_TOWN_PENALTY = 10;
const NEAREST_PLACE_COUNT = 10;

/** A word that is both a town and a kind (Bar) names the town when another word names the kind. */
function findTownWord(words) {
  const townWords = words.filter(
    word =>
      word.townMatch &&
      word.townMatch.quality >=
        Math.min(word.kindMatch?.quality ?? 0, MATCH_QUALITY.SYNONYM) &&
      words.some(otherWord => otherWord !== word && otherWord.kindMatch),
  );
  return (
    townWords.find(word => !word.kindMatch) ?? townWords[townWords.length - 1]
  );
}

export const isNarrowKindWord = word =>
  word.kindMatch.entries.every(kind => kind.isNarrow);

const isSightKindWord = word =>
  word.kindMatch.entries.every(kind => kind.category === 'sight');

/**
 * Splits a query into `kindWords` and `otherWords`; null when it names no kind.
 * `townMatch` is set when the other words are a town's name and nothing else.
 */
export function parseKindQuery(allWords) {
  const words = allWords.filter(word => !word.isFiller);
  const townWord = findTownWord(words);
  const isPartOfTownName = word =>
    word === townWord ||
    (word.townMatch?.wordCount > 1 &&
      word.townMatch.entries[0] === townWord?.townMatch.entries[0]);

  const allKindWords = words.filter(
    word => word.kindMatch && !isPartOfTownName(word),
  );
  if (allKindWords.length === 0) {
    return null;
  }
  // In "café by Black Lake", the lake is where to look.
  const kindWords = allKindWords.every(isSightKindWord)
    ? allKindWords
    : allKindWords.filter(word => !isSightKindWord(word));
  const otherWords = words.filter(word => !kindWords.includes(word));
  return {
    kindWords,
    otherWords,
    townMatch: otherWords.every(isPartOfTownName) ? townWord?.townMatch : null,
  };
}

export function isOfAllKinds(place, kindWords) {
  return kindWords.every(word =>
    word.kindMatch.entries.some(kind => isOfKind(place, kind)),
  );
}

/** Groups place indexes by all that a kind looks at, so that each group is tested once. */
export function groupPlacesByKind(places) {
  const groups = new Map();
  places.forEach((place, placeIndex) => {
    const key = place.hasWifi ? `${place.subcategory} wifi` : place.subcategory;
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(placeIndex);
  });
  return [...groups.values()];
}

/** Every place of the kinds that `kindWords` name, all with one score. */
export function scoreByKind(kindWords, {places, placeGroups}) {
  const score =
    (kindWords.some(isNarrowKindWord) ? NARROW_KIND_SCORE : KIND_SCORE) -
    Math.max(...kindWords.map(word => getPenalty(word.kindMatch.quality)));
  return []
    .concat(
      ...placeGroups.filter(group => isOfAllKinds(places[group[0]], kindWords)),
    )
    .map(placeIndex => ({placeIndex, score}));
}

/** The few of `results` that are nearest to `point`, with scores that fall in that order. */
export function selectNearest(results, places, point, penalty) {
  return results
    .map(result => ({
      result,
      distanceKm: getDistanceKm(point, places[result.placeIndex]),
    }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, NEAREST_PLACE_COUNT)
    .map(({result}, rank) => ({
      placeIndex: result.placeIndex,
      score: result.score - penalty - rank,
    }));
}

/** Those of `results` that are in the town, the famous first, then those just outside it. */
export function selectInTown(results, places, {entries: [town], quality}) {
  const penalty = getPenalty(quality);
  const localResults = results
    .filter(
      ({placeIndex}) =>
        places[placeIndex].townId === town.id ||
        getDistanceKm(town, places[placeIndex]) <= TOWN_RADIUS_KM,
    )
    .map(({placeIndex, score}) => {
      const {townId, prominence} = places[placeIndex];
      const bonus =
        townId === town.id
          ? PROMINENCE_BONUSES[prominence]
          : -OUTSIDE_TOWN_PENALTY;
      return {placeIndex, score: score - penalty + bonus};
    });
  return localResults.length > 0
    ? localResults
    : selectNearest(results, places, town, penalty + OUTSIDE_TOWN_PENALTY);
}
