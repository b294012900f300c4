import {listNameForms} from './listInflections';
import {MATCH_QUALITY} from './matchQuality';
import {findTypos} from './typoDictionary';
import {listSynonyms} from './vocabulary/vocabulary';

/** The tokens other than its own completions that `word` may stand for, with their qualities. */
function listAlternatives(word, typoDictionary) {
  if (word.isFiller) {
    return new Map([[word.key, MATCH_QUALITY.EXACT]]);
  }
  const qualities = findTypos(typoDictionary, word);
  listNameForms(word.key).forEach(key =>
    qualities.set(key, MATCH_QUALITY.INFLECTION),
  );
  listSynonyms(word.key).forEach(key =>
    qualities.set(key, MATCH_QUALITY.SYNONYM),
  );
  return qualities.set(word.key, MATCH_QUALITY.EXACT);
}

/**
 * Finds the places that have `word` in a name. `qualities` is indexed by place,
 * with 0 for the places that are not in `placeIndexes`. `sharesByPlace` maps a
 * place index to the word's share of each of that place's names.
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
  const sharesByPlace = new Map();
  rows.forEach(({token, postings}) => {
    const quality = Math.max(
      alternatives.get(token) ?? 0,
      token.startsWith(word.key) ? MATCH_QUALITY.PREFIX : 0,
    );
    for (let offset = 0; offset < postings.length; offset += 3) {
      const placeIndex = postings[offset];
      if (qualities[placeIndex] === 0) {
        placeIndexes.push(placeIndex);
      }
      // Only the best spelling of the word in a place's names counts.
      if (quality > qualities[placeIndex]) {
        qualities[placeIndex] = quality;
        sharesByPlace.set(placeIndex, []);
      }
      // A word that is both unfinished and misspelt is too weak to cover a name.
      if (
        quality === qualities[placeIndex] &&
        quality > MATCH_QUALITY.UNFINISHED_TYPO
      ) {
        const shares = sharesByPlace.get(placeIndex);
        const nameIndex = postings[offset + 1];
        shares[nameIndex] = Math.max(
          shares[nameIndex] ?? 0,
          postings[offset + 2],
        );
      }
    }
  });
  return {placeIndexes, qualities, sharesByPlace};
}
