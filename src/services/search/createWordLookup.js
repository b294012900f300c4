import {createPhraseMatcher} from './createPhraseMatcher';
import {listInflections, listNameForms} from './listInflections';
import {matchNames} from './matchNames';
import {KINDS, parsePhrases} from './vocabulary/vocabulary';

// A keystroke changes only the last word of a query.
const CACHED_WORD_COUNT = 12;

function getTownPhrases({name, nameRu, nameEn, aliases}) {
  return parsePhrases([name, nameRu, nameEn, ...aliases].join(','));
}

/** Finds what each word of a query may refer to: names, kinds and towns. */
export function createWordLookup({towns, nameIndex}) {
  const kindMatcher = createPhraseMatcher(KINDS, listInflections);
  const townMatcher = createPhraseMatcher(
    towns.map(town => ({...town, phrases: getTownPhrases(town)})),
    listNameForms,
  );
  let cachedWords = [];

  async function lookUpWord(word) {
    const resolvedWord = cachedWords.find(
      ({text, isLast, isFiller}) =>
        text === word.text &&
        isLast === word.isLast &&
        isFiller === word.isFiller,
    ) ?? {
      ...word,
      names: await matchNames(word, nameIndex),
      kindQualities: word.isFiller ? new Map() : kindMatcher.matchWord(word),
      townQualities: word.isFiller ? new Map() : townMatcher.matchWord(word),
    };
    cachedWords = [...new Set([resolvedWord, ...cachedWords])].slice(
      0,
      CACHED_WORD_COUNT,
    );
    return resolvedWord;
  }

  return {
    /** Adds `names` to each word from `parseQuery`. */
    lookUpWords: words => Promise.all(words.map(lookUpWord)),

    /** Adds `kindMatch` and `townMatch`, which depend on the other words too. */
    addPhraseMatches(words) {
      const kindMatches = kindMatcher.matchPhrases(
        words,
        words.map(word => word.kindQualities),
      );
      const townMatches = townMatcher.matchPhrases(
        words,
        words.map(word => word.townQualities),
      );
      return words.map((word, index) => ({
        ...word,
        kindMatch: kindMatches[index],
        townMatch: townMatches[index],
      }));
    },
  };
}
