import {getDistanceKm} from '../location/geometry';
import {
  DISTINCTIVE_WORDS_SHARE,
  FIRST_ALIAS_INDEX,
  WHOLE_NAME_SHARE,
} from './createSearchIndexBuilder';
import {MATCH_QUALITY, getPenalty, isTypoQuality} from './matchQuality';
import {isOfKind} from './vocabulary/vocabulary';

/** How far from a town's centre a place of a neighbouring town still counts as near it. */
export const TOWN_RADIUS_KM = 3;

// Indexed by prominence. A famous place that has the word in its name passes
// an ordinary one of exactly that name, but not with a worse spelling.
export const PROMINENCE_BONUSES = [0, 8, 22, 30];
const DISTINCTIVE_WORDS_BONUS = 20;
// Ordinary places get none, so that "Benu" and "Apoteka Benu" go by distance.
const WHOLE_ALIAS_BONUSES = [0, 1, 10, 10];
const WHOLE_NAME_BONUSES = [0, 2, 19, 19];

// The query calls a restaurant a café, or a fortress an island.
const RELATED_KIND_PENALTIES = {food: 15, sight: 45};
const NEAR_TOWN_PENALTY = 10;

function getKindQuality(place, {entries, quality}) {
  if (entries.some(kind => isOfKind(place, kind))) {
    return quality;
  }
  return entries.some(kind => kind.category === place.category)
    ? quality - RELATED_KIND_PENALTIES[place.category]
    : 0;
}

function getTownQuality(place, {entries, quality}) {
  if (entries.some(town => town.id === place.townId)) {
    return quality;
  }
  return entries.some(town => getDistanceKm(town, place) <= TOWN_RADIUS_KM)
    ? quality - NEAR_TOWN_PENALTY
    : 0;
}

/** How well `word` describes a place through its name, its kind or its town; 0 when it does not. */
function getWordQuality(word, place, placeIndex) {
  const nameQuality = word.names.qualities[placeIndex];
  if (nameQuality === MATCH_QUALITY.EXACT) {
    return nameQuality;
  }
  return Math.max(
    nameQuality,
    word.kindMatch ? getKindQuality(place, word.kindMatch) : 0,
    word.townMatch ? getTownQuality(place, word.townMatch) : 0,
  );
}

/** The share of each of a place's names that `words` cover together. */
function sumShares(words, placeIndex) {
  const totalShares = [];
  for (let index = 0; index < words.length; index++) {
    const shares = words[index].names.sharesByPlace.get(placeIndex) ?? [];
    for (let nameIndex = 0; nameIndex < shares.length; nameIndex++) {
      totalShares[nameIndex] =
        (totalShares[nameIndex] ?? 0) + (shares[nameIndex] ?? 0);
    }
  }
  return totalShares;
}

function getCoverageBonus(share, nameIndex, {prominence, subcategory}) {
  if (share < WHOLE_NAME_SHARE) {
    return share < DISTINCTIVE_WORDS_SHARE ? 0 : DISTINCTIVE_WORDS_BONUS;
  }
  const bonuses =
    nameIndex < FIRST_ALIAS_INDEX ? WHOLE_NAME_BONUSES : WHOLE_ALIAS_BONUSES;
  // A village comes before the station that is named after it.
  const settlementBonus =
    subcategory === 'settlement' && prominence > 0 ? 1 : 0;
  return DISTINCTIVE_WORDS_BONUS + bonuses[prominence] + settlementBonus;
}

function scorePlace(words, place, placeIndex) {
  let penalty = 0;
  let hasTypo = false;
  // One word must match by name, even where it fits the kind or the town better.
  let nameMatchPenalty = MATCH_QUALITY.EXACT;
  for (let index = 0; index < words.length; index++) {
    const word = words[index];
    if (!word.isFiller) {
      const quality = getWordQuality(word, place, placeIndex);
      if (quality <= 0) {
        return null;
      }
      penalty += getPenalty(quality);
      hasTypo = hasTypo || isTypoQuality(quality);
      nameMatchPenalty = Math.min(
        nameMatchPenalty,
        quality - word.names.qualities[placeIndex],
      );
    }
  }
  penalty += nameMatchPenalty;

  const shares = sumShares(words, placeIndex);
  let share = 0;
  let coverageBonus = 0;
  for (let nameIndex = 0; nameIndex < shares.length; nameIndex++) {
    if (shares[nameIndex] > share) {
      share = shares[nameIndex];
      coverageBonus = Math.max(
        coverageBonus,
        getCoverageBonus(share, nameIndex, place),
      );
    }
  }
  const score = PROMINENCE_BONUSES[place.prominence] + coverageBonus - penalty;
  return {placeIndex, score, penalty, share, hasTypo};
}

function listCandidates(words) {
  const requiredWords = words.filter(word => !word.isFiller);
  const nameOnlyCandidates = requiredWords
    .filter(word => !word.kindMatch && !word.townMatch)
    .map(word => word.names.placeIndexes)
    .sort((first, second) => first.length - second.length);
  return (
    nameOnlyCandidates[0] ?? [
      ...new Set(requiredWords.flatMap(word => word.names.placeIndexes)),
    ]
  );
}

/**
 * The places that match every word, at least one of them by name, as
 * `{placeIndex, score, penalty, share, hasTypo}`. An ordinary place with the
 * words spelt exactly somewhere in its name scores 0.
 */
export function scoreByName(words, places) {
  const results = listCandidates(words)
    .map(placeIndex => scorePlace(words, places[placeIndex], placeIndex))
    .filter(result => result !== null);

  if (!results.some(result => result.penalty === 0)) {
    return results;
  }
  // A query that spells a name may still be a slip for a famous one, but for no other.
  return results
    .filter(
      result => !result.hasTypo || places[result.placeIndex].prominence >= 2,
    )
    .map(result =>
      result.hasTypo ? {...result, score: Math.min(result.score, -1)} : result,
    );
}
