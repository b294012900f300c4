import {getDistanceKm} from '../location/geometry';
import {
  DISTINCTIVE_WORDS_SHARE,
  WHOLE_NAME_SHARE,
} from './createSearchIndexBuilder';
import {MATCH_QUALITY, isTypoQuality} from './matchQuality';
import {isOfKind} from './vocabulary/vocabulary';

/** How far from a town's centre a place of a neighbouring town still counts as near it. */
export const TOWN_RADIUS_KM = 3;

// Indexed by prominence. A famous place that has the word in its name passes
// an ordinary one of exactly that name, but not with a worse spelling.
export const PROMINENCE_BONUSES = [0, 8, 22, 30];
const DISTINCTIVE_WORDS_BONUS = 20;
// Puts the town Bečići before the better-known Bečići Beach.
const WHOLE_NAME_BONUSES = [0, 2, 12, 12];

// The query calls a restaurant a café, or a fortress an island.
const RELATED_KIND_PENALTIES = {food: 15, sight: 45};
const IN_TOWN_PENALTY = 2;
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
    return quality - IN_TOWN_PENALTY;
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

function scorePlace(words, place, placeIndex) {
  let penalty = 0;
  let share = 0;
  let hasTypo = false;
  for (let index = 0; index < words.length; index++) {
    const word = words[index];
    share += word.names.shares[placeIndex];
    if (!word.isFiller) {
      const quality = getWordQuality(word, place, placeIndex);
      if (quality <= 0) {
        return null;
      }
      penalty += MATCH_QUALITY.EXACT - quality;
      hasTypo = hasTypo || isTypoQuality(quality);
    }
  }
  const score =
    PROMINENCE_BONUSES[place.prominence] +
    (share >= DISTINCTIVE_WORDS_SHARE ? DISTINCTIVE_WORDS_BONUS : 0) +
    (share >= WHOLE_NAME_SHARE ? WHOLE_NAME_BONUSES[place.prominence] : 0) -
    penalty;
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

  // A correctly spelt query may still be a slip for a famous name, but not for any other.
  return results.some(result => result.penalty <= IN_TOWN_PENALTY)
    ? results.filter(
        result => !result.hasTypo || places[result.placeIndex].prominence >= 2,
      )
    : results;
}
