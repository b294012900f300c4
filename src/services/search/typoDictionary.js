/* eslint-disable no-bitwise -- A token's set of letters is a bit mask. */
import {distance as getLevenshteinDistance} from 'fastest-levenshtein';
import {MATCH_QUALITY} from './matchQuality';

const MIN_LETTERS_FOR_ONE_TYPO = 4;
const MIN_LETTERS_FOR_TWO_TYPOS = 8;
const MIN_LETTERS_FOR_UNFINISHED_TYPO = 5;
const CHAR_CODE_OF_A = 97;

function getLetterMask(token) {
  let mask = 0;
  for (let index = 0; index < token.length; index++) {
    mask |= 1 << (token.charCodeAt(index) - CHAR_CODE_OF_A);
  }
  return mask;
}

function getAllowedTypoCount({key, text}) {
  if (text.length < MIN_LETTERS_FOR_ONE_TYPO || /\d/.test(key)) {
    return 0;
  }
  return text.length < MIN_LETTERS_FOR_TWO_TYPOS ? 1 : 2;
}

/** The Levenshtein distance, except that swapping the first differing pair of letters costs 1. */
function countTypos(key, token) {
  let index = 0;
  while (index < key.length && key[index] === token[index]) {
    index += 1;
  }
  const editDistance = getLevenshteinDistance(key, token);
  if (key[index] !== token[index + 1] || key[index + 1] !== token[index]) {
    return editDistance;
  }
  return Math.min(
    editDistance,
    1 + getLevenshteinDistance(key.slice(index + 2), token.slice(index + 2)),
  );
}

/**
 * Adds a token to `groups`, the JSON-serialisable form that `findTypos` searches:
 * an array indexed by token length, of `{tokens, letterMasks}`.
 */
export function addToTypoDictionary(groups, token) {
  if (!/\d/.test(token)) {
    while (groups.length <= token.length) {
      groups.push({tokens: [], letterMasks: []});
    }
    groups[token.length].tokens.push(token);
    groups[token.length].letterMasks.push(getLetterMask(token));
  }
}

export function hasToken(groups, token) {
  return groups[token.length]?.tokens.includes(token) ?? false;
}

function hasAtMostBits(mask, bitCount) {
  const withoutOneBit = mask & (mask - 1);
  return (
    (bitCount === 1 ? withoutOneBit : withoutOneBit & (withoutOneBit - 1)) === 0
  );
}

function addTypos(qualities, groups, key, {allowedCount, isLast}) {
  const keyMask = getLetterMask(key);
  const mayBeUnfinished =
    isLast && key.length >= MIN_LETTERS_FOR_UNFINISHED_TYPO;
  const maxLength = key.length + allowedCount;

  const addQuality = (token, quality) =>
    qualities.set(token, Math.max(quality, qualities.get(token) ?? 0));

  function compareToken(token, tokenMask) {
    if (
      token.length <= maxLength &&
      hasAtMostBits(tokenMask & ~keyMask, allowedCount)
    ) {
      const typoCount = countTypos(key, token);
      if (typoCount <= allowedCount) {
        addQuality(
          token,
          typoCount === 2 ? MATCH_QUALITY.TWO_TYPOS : MATCH_QUALITY.ONE_TYPO,
        );
        return;
      }
    }
    if (
      mayBeUnfinished &&
      token[0] === key[0] &&
      hasAtMostBits(keyMask & ~tokenMask, 1) &&
      (countTypos(key, token.slice(0, key.length)) <= 1 ||
        countTypos(key, token.slice(0, key.length + 1)) <= 1)
    ) {
      addQuality(token, MATCH_QUALITY.UNFINISHED_TYPO);
    }
  }

  groups
    .slice(
      Math.max(0, key.length - allowedCount),
      mayBeUnfinished ? undefined : maxLength + 1,
    )
    .forEach(({tokens, letterMasks}) => {
      for (let index = 0; index < tokens.length; index++) {
        // A typo adds at most one letter to a word's set of letters and removes
        // at most one, which rules out most tokens without an edit distance.
        if (hasAtMostBits(keyMask & ~letterMasks[index], allowedCount)) {
          compareToken(tokens[index], letterMasks[index]);
        }
      }
    });
}

/**
 * The tokens that a word from `parseQuery` may be a misspelling of, as a map
 * from token to quality. The last word of a query may also be unfinished.
 */
export function findTypos(groups, word) {
  const qualities = new Map();
  const allowedCount = getAllowedTypoCount(word);
  if (allowedCount > 0) {
    addTypos(qualities, groups, word.key, {allowedCount, isLast: word.isLast});
    if (word.literalKey !== word.key) {
      addTypos(qualities, groups, word.literalKey, {
        allowedCount,
        isLast: false,
      });
    }
  }
  return qualities;
}
