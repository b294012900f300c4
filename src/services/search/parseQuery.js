import {listInflections} from './listInflections';
import {normalizeSearchText, splitIntoWords} from './normalizeSearchText';
import {isFillerKey} from './vocabulary/vocabulary';

// These bound the work for pasted text.
const MAX_QUERY_LENGTH = 200;
const MAX_WORD_COUNT = 10;

/** The query's words as `{key, letterCount, inflections, isLast, isFiller}`. */
export function parseQuery(query) {
  const words = splitIntoWords(query.slice(0, MAX_QUERY_LENGTH))
    .map(text => ({key: normalizeSearchText(text), letterCount: text.length}))
    .filter(({key}) => key !== '')
    .slice(0, MAX_WORD_COUNT);
  const hasOnlyFillers = words.every(({key}) => isFillerKey(key));

  return words.map((word, index) => ({
    ...word,
    inflections: listInflections(word.key),
    isLast: index === words.length - 1,
    isFiller: !hasOnlyFillers && isFillerKey(word.key),
  }));
}
