import {MATCH_QUALITY} from './matchQuality';
import {findTypos} from './typoDictionary';
import {listSynonyms} from './vocabulary/vocabulary';

/** The tokens other than its own completions that `word` may stand for, with their qualities. */
function listAlternatives(word, typoDictionary) {
  if (word.isFiller) {
    return new Map([[word.key, MATCH_QUALITY.EXACT]]);
  }
  const qualities = findTypos(typoDictionary, word);
  word.inflections.forEach(key => qualities.set(key, MATCH_QUALITY.INFLECTION));
  listSynonyms(word.key).forEach(key =>
    qualities.set(key, MATCH_QUALITY.SYNONYM),
  );
  return qualities.set(word.key, MATCH_QUALITY.EXACT);
}

/**
 * Finds the places that have `word` in a name. `qualities` and `shares` are
 * indexed by place, and hold 0 for the places that are not in `placeIndexes`.
 */
export async function matchNames(
  word,
  {placeCount, typoDictionary, findPostings},
) {
  const alternatives = listAlternatives(word, typoDictionary);
  const prefix = word.isFiller && !word.isLast ? null : word.key;
  const rows = await findPostings({prefix, tokens: [...alternatives.keys()]});

  const placeIndexes = [];
  const qualities = new Uint8Array(placeCount);
  const shares = new Uint8Array(placeCount);
  rows.forEach(({token, postings}) => {
    const quality = Math.max(
      alternatives.get(token) ?? 0,
      token.startsWith(word.key) ? MATCH_QUALITY.PREFIX : 0,
    );
    for (let offset = 0; offset < postings.length; offset += 2) {
      const placeIndex = postings[offset];
      const share = postings[offset + 1];
      if (qualities[placeIndex] === 0) {
        placeIndexes.push(placeIndex);
      }
      if (
        quality > qualities[placeIndex] ||
        (quality === qualities[placeIndex] && share > shares[placeIndex])
      ) {
        qualities[placeIndex] = quality;
        shares[placeIndex] = share;
      }
    }
  });
  return {placeIndexes, qualities, shares};
}
