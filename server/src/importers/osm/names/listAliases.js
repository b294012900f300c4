import {transliterateToLatin} from '../../../osm/latinName.js';
import {cleanName} from './cleanName.js';
import {foldText} from './foldText.js';

// prettier-ignore
const ALIAS_KEYS = [
  'name', 'name:ru', 'name:en', 'name:sq', 'name:sr', 'brand', 'short_name', 'alt_name',
  'alt_name:en', 'alt_name:ru', 'alt_name:sq', 'loc_name', 'old_name', 'official_name',
  'int_name', 'iata',
];
const MAX_ALIAS_COUNT = 6;

/**
 * The other names in `tagSets`, for search. One that `names` already contain,
 * apart from case, diacritics and punctuation, adds nothing and is left out.
 */
export function listAliases(tagSets, names) {
  const foldedNames = new Set([names.ru, names.en, names.local].map(foldText));
  const aliases = [];
  for (const key of ALIAS_KEYS) {
    const texts = tagSets.flatMap(tags => tags[key]?.split(/;| [-–/] /) ?? []);
    for (const alias of texts.map(cleanName).filter(Boolean)) {
      const foldedAlias = foldText(alias);
      // Thousands of `name:sr` values are the name in the other script, which search handles itself.
      const isScriptVariant =
        key === 'name:sr' &&
        foldedNames.has(foldText(transliterateToLatin(alias)));
      const isContained = [...foldedNames].some(name =>
        ` ${name} `.includes(` ${foldedAlias} `),
      );
      if (!isContained && !isScriptVariant) {
        foldedNames.add(foldedAlias);
        aliases.push(alias);
      }
    }
  }
  return aliases.slice(0, MAX_ALIAS_COUNT);
}
