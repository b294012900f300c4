import {
  getLiteralKey,
  normalizeSearchText,
  splitIntoWords,
} from './normalizeSearchText';
import {hasToken} from './typoDictionary';
import {isFillerKey} from './vocabulary/vocabulary';

// These bound the work for pasted text.
const MAX_QUERY_LENGTH = 200;
const MAX_WORD_COUNT = 10;

const MIN_PART_LENGTH = 2;

/** The query's words as `{text, key, literalKey, isLast, isFiller}`. */
export function parseQuery(query) {
  const words = splitIntoWords(query.slice(0, MAX_QUERY_LENGTH))
    .map(text => ({text, key: normalizeSearchText(text)}))
    .filter(({key}) => key !== '')
    .slice(0, MAX_WORD_COUNT);
  const hasOnlyFillers = words.every(({key}) => isFillerKey(key));

  return words.map((word, index) => ({
    ...word,
    literalKey: getLiteralKey(word.text),
    isLast: index === words.length - 1,
    isFiller: !hasOnlyFillers && isFillerKey(word.key),
  }));
}

/**
 * The queries that differ from `words` by one space and then spell indexed
 * tokens: "svetistefan" gives "sveti stefan", and "red car" gives "redcar".
 */
export function listRespacedQueries(words, typoDictionary) {
  const isToken = key => hasToken(typoDictionary, key);
  const queries = [];

  function addQuery(index, replacedCount, replacement) {
    const texts = words.map(word => word.text);
    texts.splice(index, replacedCount, replacement);
    queries.push(texts.join(' '));
  }

  words.forEach(({text, key}, index) => {
    const joinedText = text + (words[index + 1]?.text ?? '');
    if (joinedText !== text && isToken(normalizeSearchText(joinedText))) {
      addQuery(index, 2, joinedText);
    }
    const lastOffset = isToken(key) ? 0 : key.length - MIN_PART_LENGTH;
    for (let offset = MIN_PART_LENGTH; offset <= lastOffset; offset++) {
      if (isToken(key.slice(0, offset)) && isToken(key.slice(offset))) {
        addQuery(index, 1, `${key.slice(0, offset)} ${key.slice(offset)}`);
      }
    }
  });
  return queries;
}
