import {foldText} from './foldText.js';
import {transcribeToRussian} from './transcribeToRussian.js';

// Words and phrases inside names, in the grammatical case in which they occur there.
// prettier-ignore
const PHRASES = new Map([
  ['u', 'в', 'in'], ['na', 'на', 'at'], ['kod', 'у', 'near'], ['pod', 'под', 'below'],
  ['sa', 'из', 'from'], ['i', 'и', 'and'], ['za', 'за', 'for'],
  ['crne gore', 'Черногории', 'of Montenegro'], ['slobode', 'Свободы', 'of Freedom'],
  ['pobjede', 'Победы', 'of Victory'], ['revolucije', 'Революции', 'Revolution'],
  ['ustanka', 'Восстания', 'of the Uprising'], ['novca', 'денег', 'of Money'],
  ['umjetnosti', 'искусства', 'of Art'], ['pomoraca', 'моряков', 'of the Seamen'],
  ['kralja nikole', 'короля Николы', 'of King Nikola'],
  ['kralju nikoli', 'королю Николе', 'to King Nikola'],
  ['kralju', 'королю', 'to King'], ['kralja', 'короля', 'of King'],
  ['kneza', 'князя', 'of Prince'], ['vladike', 'владыки', 'of Bishop'],
  ['vojvodi', 'воеводе', 'to Duke'], ['vojvode', 'воеводы', 'of Duke'],
  ['palim', 'павшим', 'to the Fallen'], ['palom borcu', 'павшему бойцу', 'to the Fallen Fighter'],
  ['palih boraca', 'павших бойцов', 'of the Fallen Fighters'], ['slobodu', 'свободу', 'Freedom'],
  ['borcima', 'бойцам', 'to the Fighters'], ['zrtvama', 'жертвам', 'to the Victims'],
  ['nob', 'народно-освободительной войны', 'of the Liberation War'],
  ['nob u', 'народно-освободительной войне', 'to the Liberation War'],
  ['mornarskom ustanku', 'восстанию моряков', 'to the Sailors’ Uprising'],
  ['tunela', 'тоннеля', 'the Tunnel'], ['rijeke', 'реки', 'River'],
  ['kanjon', 'каньон', 'Canyon'], ['crkva', 'церковь', 'Church'],
].map(([spelling, ru, en]) => [spelling, {ru, en}]));

export const ENGLISH_PREPOSITION_PATTERN =
  /^(of|on|to|for|in|at|near|below|from)( |$)/;

/**
 * Translates the common words of `text` and, for Russian, transcribes the others.
 * `isHalfTranslated` marks English that would put a preposition beside a word
 * still in its Montenegrin case: `of Prince Vladimira`.
 */
export function translateWords(text) {
  const words = text.split(' ');
  const translations = [];
  for (let index = 0; index < words.length; index++) {
    const word = words[index];
    const pair =
      words[index + 1] && PHRASES.get(foldText(`${word} ${words[index + 1]}`));
    // A capital I is a regnal number.
    const single = word !== 'I' && PHRASES.get(foldText(word));
    translations.push(
      pair ||
        single || {
          ru: transcribeToRussian(word),
          en: word,
          isUntranslated: true,
        },
    );
    index += pair ? 1 : 0;
  }
  const untranslatedWords = translations
    .filter(translation => translation.isUntranslated)
    .map(translation => translation.en);
  // English around an untranslated common noun reads worse than the original.
  const hasUnknownNoun = untranslatedWords.some(word => /^\p{Ll}/u.test(word));
  return {
    ru: translations.map(translation => translation.ru).join(' '),
    en: hasUnknownNoun
      ? text
      : translations.map(translation => translation.en).join(' '),
    isFullyTranslated: untranslatedWords.length === 0,
    isHalfTranslated:
      untranslatedWords.length > 0 &&
      translations.some(({en}) => ENGLISH_PREPOSITION_PATTERN.test(en)),
  };
}
