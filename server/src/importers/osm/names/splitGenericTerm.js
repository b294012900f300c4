import {foldText} from './foldText.js';
import {GENERIC_TERMS} from './genericTerms.js';

const MAX_TERM_WORD_COUNT = 5;

const termsBySpelling = new Map(
  GENERIC_TERMS.flatMap(term =>
    term.spellings.map(spelling => [spelling, term]),
  ),
);

export function getGenericTerm(spelling) {
  return termsBySpelling.get(spelling);
}

function joinWords(words) {
  // A dash, a comma or an Albanian linking article is left where the term was.
  return words.join(' ').replace(/^(?:[-–,] ?|[eëi] )|[ ,–-]+$/g, '');
}

/**
 * Splits `Manastir Morača` or `Pivski manastir` into its generic `term` and the
 * `specificName`. `term` is undefined when the name neither starts nor ends with one.
 */
export function splitGenericTerm(name) {
  const words = name.split(' ');
  const findTerm = termWords => getGenericTerm(foldText(termWords.join(' ')));
  const maxWordCount = Math.min(MAX_TERM_WORD_COUNT, words.length);

  for (let wordCount = maxWordCount; wordCount > 0; wordCount--) {
    const leadingTerm = findTerm(words.slice(0, wordCount));
    if (leadingTerm) {
      const specificName = joinWords(words.slice(wordCount));
      return {term: leadingTerm, specificName, isTermLast: false};
    }
    const trailingTerm = findTerm(words.slice(-wordCount));
    if (trailingTerm) {
      const specificName = joinWords(words.slice(0, -wordCount));
      return {term: trailingTerm, specificName, isTermLast: true};
    }
  }
  return {term: undefined, specificName: name, isTermLast: false};
}
