import {getCategory} from '../../../categories.js';
import {translateDedication} from './dedications.js';
import {foldText, listFoldedWords} from './foldText.js';
import {splitGenericTerm} from './splitGenericTerm.js';

// prettier-ignore
const VENUE_WORDS = new Set([
  'restoran', 'restaurant', 'konoba', 'kafana', 'cafe', 'caffe', 'kafe', 'kafic', 'bar', 'pub',
  'pizzeria', 'picerija', 'pekara', 'bakery', 'apoteka', 'pharmacy', 'market', 'supermarket',
  'the', 'and', 'i',
]);

/** Equal for two spellings of one name: `Crkva sv. Nikole` and `Sveti Nikola`, `Konoba Feral` and `Feral`. */
export function getNameKey(name, subcategory) {
  if (subcategory === 'settlement' || subcategory === 'town') {
    return foldText(name);
  }
  if (getCategory(subcategory) === 'sight') {
    const {specificName} = splitGenericTerm(name);
    const dedication = translateDedication(specificName, {
      isReligious: ['church', 'monastery'].includes(subcategory),
    });
    return foldText(dedication?.en ?? (specificName || name));
  }
  const words = listFoldedWords(name);
  const specificWords = words.filter(word => !VENUE_WORDS.has(word));
  return (specificWords.length > 0 ? specificWords : words).join('');
}
