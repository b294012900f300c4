import {capitalizeText} from './cleanName.js';
import {foldText} from './foldText.js';
import {ADJECTIVES} from './genericTerms.js';
import {transcribeToRussian} from './transcribeToRussian.js';

const ADJECTIVE_ENDINGS = {f: 'ая', n: 'ое', p: 'ые'};
const POSSESSIVE_ENDINGS = {m: '', f: 'а', n: 'о', p: 'ы'};

function inflectAdjective(masculineForm, gender) {
  if (gender === 'm') {
    return masculineForm;
  }
  return (masculineForm.slice(0, -2) + ADJECTIVE_ENDINGS[gender])
    .replace(/кые$/, 'кие')
    .replace(/^Летн(ая|ое)$/, gender === 'f' ? 'Летняя' : 'Летнее')
    .replace(/шое$/, masculineForm.endsWith('ший') ? 'шее' : 'шое');
}

/**
 * `Pivski` becomes Пивский and `Titova` Титова, in the Russian `gender`. Null
 * when `word` is no known kind of adjective. `isProper` marks one derived from a name.
 */
export function translateAdjective(word, gender) {
  const stem = word.replace(/[aeio]$/i, '');
  const foldedStem = foldText(stem);
  if (Object.hasOwn(ADJECTIVES, foldedStem)) {
    const [ru, en] = ADJECTIVES[foldedStem];
    return {ru: inflectAdjective(ru, gender), en, isProper: false};
  }

  const russianStem = capitalizeText(transcribeToRussian(stem));
  const en = capitalizeText(word);
  if (/[sščć]k$/.test(stem)) {
    const masculineForm = `${russianStem.replace(/(?<=[чш])к$|(?<=н)ьск$/, 'ск')}ий`;
    return {ru: inflectAdjective(masculineForm, gender), en, isProper: true};
  }
  if (/..(ov|ev|in)[ao]?$/.test(word)) {
    return {ru: russianStem + POSSESSIVE_ENDINGS[gender], en, isProper: true};
  }
  return null;
}
