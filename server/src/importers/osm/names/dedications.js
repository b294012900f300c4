import {foldText} from './foldText.js';
import {transcribeToRussian} from './transcribeToRussian.js';

function compileEntries(rows) {
  return rows.map(([source, ru, en, gender]) => ({
    pattern: new RegExp(`^(?:${source})$`),
    ru,
    en,
    gender,
  }));
}

// Folded spellings in any case and language, the Russian genitive, English and gender.
// prettier-ignore
const SAINTS = compileEntries([
  ['nikol[aeo]|nicolo|nich?olas|nikolaja', 'Николая', 'Nicholas'],
  ['jovana?|ivana?|giovanni|john', 'Иоанна', 'John'],
  ['d[j]?ord[j]?[ea]|georgi(ja|je|e)|giorgio|george|jurja', 'Георгия', 'George'],
  ['petar|petra|pietro|peter', 'Петра', 'Peter'], ['pavl[ae]|paul', 'Павла', 'Paul'],
  ['ilij[ae]|ilja|elias?|elijah', 'Илии', 'Elijah'], ['sav[ae]', 'Саввы', 'Sava'],
  ['miha[ij]l[ao]?|mihovila?|michael', 'Михаила', 'Michael'], ['tom[ae]|thomas', 'Фомы', 'Thomas'],
  ['st(e|je)[fvp]ana?|scepana?', 'Стефана', 'Stephen'], ['andrij[ae]|andrew', 'Андрея', 'Andrew'],
  ['ant[uo]na?|antonij[ae]|anthony|antonio', 'Антония', 'Anthony'], ['luk[ae]', 'Луки', 'Luke'],
  ['vasilij[ae]|basilio', 'Василия', 'Basil'], ['tri[fp]una?', 'Трифона', 'Tryphon'],
  ['jeremij[ae]|jeremiah', 'Иеремии', 'Jeremiah'], ['di?mitrij[ae]|dmit(ar|ra)', 'Димитрия', 'Demetrius'],
  ['pantel(ij[ae]|e[ij]mona?)', 'Пантелеимона', 'Panteleimon'], ['srdja?n?a?|sergeja', 'Сергия', 'Sergius'],
  ['simeona?|simuna?', 'Симеона', 'Simeon'], ['mark[oa]', 'Марка', 'Mark'], ['rok[oa]?', 'Роха', 'Roch'],
  ['mat(ej|eja|ije|ija)', 'Матфея', 'Matthew'], ['vida?|vito', 'Вита', 'Vitus'],
  ['kozm[ae]|kuzm[ae]|cosma', 'Космы', 'Cosmas'], ['damjana?|damiano', 'Дамиана', 'Damian'],
  ['kirika', 'Кирика', 'Cyricus'], ['julite', 'Иулитты', 'Julitta'], ['min[ae]', 'Мины', 'Menas'],
  ['jeronima?', 'Иеронима', 'Jerome'], ['leopolda?', 'Леопольда', 'Leopold'],
  ['vladimira?', 'Владимира', 'Vladimir'], ['h?aritona?', 'Харитона', 'Chariton'],
  ['spiridona?', 'Спиридона', 'Spyridon'], ['josipa?', 'Иосифа', 'Joseph'],
  ['franj[eoa]', 'Франциска', 'Francis'], ['lazara?', 'Лазаря', 'Lazarus'],
  ['eustahij[ae]|jevstatij[ae]', 'Евстафия', 'Eustace'], ['atanasij[ae]', 'Афанасия', 'Athanasius'],
  ['aleksand(ar|ra)', 'Александра', 'Alexander'], ['konstantina?', 'Константина', 'Constantine'],
  ['lovr[eo]', 'Лаврентия', 'Lawrence'], ['teodora?', 'Феодора', 'Theodore'],
  ['cirila?', 'Кирилла', 'Cyril'], ['metodij[ae]', 'Мефодия', 'Methodius'],
  ['vink[oa]', 'Викентия', 'Vincent'],
  ['klimenta?', 'Климента', 'Clement'], ['ja?kova?', 'Иакова', 'James'],
  ['pet[ck][ae]|paraskev[ae]|venerand[ae]', 'Параскевы', 'Paraskeva', 'f'],
  ['ne(dj|d)elj[ae]|domenica', 'Недели', 'Nedelja', 'f'], ['ann?[ae]', 'Анны', 'Anne', 'f'],
  ['marij[ae]|maria|mary', 'Марии', 'Mary', 'f'], ['varvar[ae]|barbar[ae]', 'Варвары', 'Barbara', 'f'],
  ['te[kc]l[ae]', 'Фёклы', 'Thecla', 'f'], ['klar[ae]', 'Клары', 'Clare', 'f'],
  ['katarin[ae]|ekaterin[ae]', 'Екатерины', 'Catherine', 'f'], ['jelen[ae]', 'Елены', 'Helen', 'f'],
]);

// prettier-ignore
const EPITHETS = compileEntries([
  ['krstitelja?', 'Крестителя', 'the Baptist'], ['bogoslova?', 'Богослова', 'the Theologian'],
  ['ostrosk(i|oga?)', 'Острожского', 'of Ostrog'], ['cetinjsk(i|oga?)', 'Цетинского', 'of Cetinje'],
  ['padovansk(i|oga?)|padua', 'Падуанского', 'of Padua'], ['nevsk(i|oga?)', 'Невского', 'Nevsky'],
  ['radonjesk(i|oga?)', 'Радонежского', 'of Radonezh'], ['usakova', 'Ушакова', 'Ushakov'],
  ['mirotociv(i|oga?)', 'Мироточивого', 'the Myrrh-Streaming'], ['i|e|and', 'и', 'and'],
]);

// Feasts and other dedications that are not a saint's name, matched against the whole rest of a name.
// prettier-ignore
const FEASTS = compileEntries([
  ['uspenj[ae]( pres\\w+)?( bogorodice)?|velik[ae] gospo\\w+', 'Успения Богородицы', 'the Dormition'],
  ['rodjenj[ae]( pres\\w+)? bogorodice|mal[ae] gospo\\w+', 'Рождества Богородицы', 'the Nativity of the Virgin'],
  ['pokrova?( pres\\w+)?( bogorodice)?', 'Покрова Богородицы', 'the Intercession'],
  ['vavedenj[ae]( pres\\w+)?( bogorodice)?|presentation virgin', 'Введения Богородицы', 'the Presentation of the Virgin'],
  ['(presvet[ae] )?bogorodic[ae]|gosp[ae]|gospodj[ae]|blazene djevice marije', 'Богородицы', 'Our Lady'],
  ['(presvet\\w+ )?troji[cs]\\w+|trinita', 'Святой Троицы', 'the Holy Trinity'],
  ['preobrazenj[ae]( gospodnjeg?| hristovog?)?', 'Преображения Господня', 'the Transfiguration'],
  ['vaznesenj[ae]( gospodnjeg?| hristovog?)?', 'Вознесения Господня', 'the Ascension'],
  ['hristovog vaskrsenja|vaskrsenj[ae]( hristovog?)?', 'Воскресения Христова', 'the Resurrection'],
  ['spasa?', 'Святого Спаса', 'the Holy Saviour'], ['duha?', 'Святого Духа', 'the Holy Spirit'],
  ['(casnog )?(krsta?|kriza?)|croce', 'Святого Креста', 'the Holy Cross'],
  ['presvetog srca isusovog', 'Святейшего Сердца Иисуса', 'the Sacred Heart'],
  ['tutti santi|svih svetih', 'Всех Святых', 'All Saints'],
  ['gosp[ae] od ruzarija', 'Богоматери Розария', 'Our Lady of the Rosary'],
  ['gosp[ae] od zdravlja|our lady remedy', 'Богоматери Здоровья', 'Our Lady of Remedy'],
  ['gosp[ae] od snijega', 'Богоматери Снежной', 'Our Lady of the Snows'],
  ['gosp[ae] od karmela|our lady carme[ln]', 'Богоматери Кармельской', 'Our Lady of Mount Carmel'],
  ['blagovi?je(sti|stenj[ae])', 'Благовещения', 'the Annunciation'],
  ['andje(o|la)', 'Святого Ангела', 'the Holy Angel'],
  ['vrac[ai]', 'Святых Космы и Дамиана', 'Sts Cosmas and Damian'],
  ['gosp[ae] od andjela', 'Богоматери Ангелов', 'Our Lady of the Angels'],
  ['gosp[ae] od milosrdja', 'Богоматери Милосердия', 'Our Lady of Mercy'],
]);

const SAINT_MARKER_PATTERN = /^(sv|svet(i|a|e|oga?|ih)|sta?|san|santa|saint)$/;
const OMITTED_WORD_PATTERN =
  /^(of|the|apostola?|arhan(g|dj)ela?|archangel|arhidjakona|(veliko|prvo)?mucenika|vmc|proroka|oca)$/;

function findEntry(entries, text) {
  const foldedText = foldText(text);
  return entries.find(({pattern}) => pattern.test(foldedText));
}

/** The names and epithets at the start of `words`; a repeated name (`Petke - Venerande`) counts once. */
function listSaintEntries(words) {
  const entries = words.map(
    word => findEntry(SAINTS, word) ?? findEntry(EPITHETS, word),
  );
  const endIndex = entries.indexOf(undefined);
  const leadingEntries = endIndex === -1 ? entries : entries.slice(0, endIndex);
  return leadingEntries.filter(
    (entry, index) => entry !== leadingEntries[index - 1],
  );
}

function translateSaints(words) {
  const entries = listSaintEntries(words);
  // A surname tells St Ivan Crnojević from St John.
  const surnames = words.filter(
    word => /(ić|ic)a?$/.test(word) && !findEntry(SAINTS, word),
  );
  entries.push(
    ...surnames.map(word => ({
      ru: transcribeToRussian(word),
      en: word.replace(/a$/, ''),
    })),
  );
  const isPlural = entries.some(entry => entry.en === 'and');
  const singularTitle = entries[0].gender === 'f' ? 'Святой' : 'Святого';
  const joinWords = language => entries.map(entry => entry[language]).join(' ');
  return {
    ru: `${isPlural ? 'Святых' : singularTitle} ${joinWords('ru')}`,
    en: `${isPlural ? 'Sts' : 'St'} ${joinWords('en')}`,
  };
}

/**
 * Translates `Sv. Nikole` into `{ru: 'Святого Николая', en: 'St Nicholas'}`,
 * without a trailing location or year. Null when `text` names neither a known
 * saint nor a feast. Unless `isReligious`, only a name that says "saint" counts.
 */
export function translateDedication(text, {isReligious}) {
  const [dedicationText] = text.split(/ (?:u|na|pod|-) |[,(]/);
  const allWords = dedicationText.match(/\p{L}+/gu) ?? [];
  const isMarker = word => SAINT_MARKER_PATTERN.test(foldText(word));
  const hasSaintMarker = allWords.some(isMarker);
  if (!hasSaintMarker && !isReligious) {
    return null;
  }

  const words = allWords.filter(
    word => !isMarker(word) && !OMITTED_WORD_PATTERN.test(foldText(word)),
  );
  const feast =
    findEntry(FEASTS, words.join(' ')) ?? findEntry(FEASTS, allWords.join(' '));
  if (feast) {
    return {ru: feast.ru, en: feast.en};
  }
  const startsWithSaint = words.length > 0 && findEntry(SAINTS, words[0]);
  return startsWithSaint ? translateSaints(words) : null;
}
