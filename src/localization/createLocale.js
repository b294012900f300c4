import {createDateFormatters} from './dateFormatters';
import {createNumberFormatters} from './numberFormatters';

const FIELD_SUFFIXES = {ru: 'Ru', en: 'En'};

/** Every list row asks for the same few labels, and i18next resolves a key anew on each call. */
function memoizePlainTexts(translate) {
  const textsByKey = {};
  return (key, options) =>
    options ? translate(key, options) : (textsByKey[key] ??= translate(key));
}

/** Everything that a component needs to write text in `language` and `units`. */
export function createLocale({i18n, language, units}) {
  const t = memoizePlainTexts(i18n.getFixedT(language));
  return {
    t,
    language,
    /** Reads the field of `record` in this language: 'name' gives `nameRu` or `nameEn`. */
    getLocalized: (record, fieldName) =>
      record[fieldName + FIELD_SUFFIXES[language]],
    formatSubcategory: subcategory =>
      t([`subcategories.${subcategory}`, 'subcategories.unknown']),
    ...createNumberFormatters({t, units}),
    ...createDateFormatters({t}),
  };
}
