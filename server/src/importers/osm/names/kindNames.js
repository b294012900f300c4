import {foldText} from './foldText.js';

/** The name of a place that has none of its own: Russian, English and Montenegrin. */
// prettier-ignore
export const KIND_NAMES = {
  restaurant: ['Ресторан', 'Restaurant', 'Restoran'],
  cafe: ['Кафе', 'Café', 'Kafić'],
  bar: ['Бар', 'Bar', 'Bar'],
  fast_food: ['Фастфуд', 'Fast food', 'Brza hrana'],
  bakery: ['Пекарня', 'Bakery', 'Pekara'],
  ice_cream: ['Мороженое', 'Ice cream', 'Sladoled'],
  atm: ['Банкомат', 'ATM', 'Bankomat'],
  bank: ['Банк', 'Bank', 'Banka'],
  exchange_office: ['Обмен валюты', 'Currency exchange', 'Mjenjačnica'],
  payment_terminal: ['Платёжный терминал', 'Payment terminal', 'Terminal za plaćanje'],
  pharmacy: ['Аптека', 'Pharmacy', 'Apoteka'],
  hotspot: ['Точка Wi-Fi', 'Wi-Fi hotspot', 'Wi-Fi tačka'],
  library: ['Библиотека', 'Library', 'Biblioteka'],
  hospital: ['Больница', 'Hospital', 'Bolnica'],
  clinic: ['Клиника', 'Clinic', 'Klinika'],
  dentist: ['Стоматология', 'Dentist', 'Stomatolog'],
  police: ['Полиция', 'Police', 'Policija'],
  fuel: ['АЗС', 'Petrol station', 'Benzinska pumpa'],
  supermarket: ['Супермаркет', 'Supermarket', 'Supermarket'],
  market: ['Рынок', 'Market', 'Pijaca'],
  bus_station: ['Автовокзал', 'Bus station', 'Autobuska stanica'],
  train_station: ['Железнодорожная станция', 'Train station', 'Željeznička stanica'],
  ferry: ['Паромный причал', 'Ferry terminal', 'Pristanište'],
  taxi: ['Стоянка такси', 'Taxi rank', 'Taksi stajalište'],
  car_rental: ['Прокат автомобилей', 'Car rental', 'Rent a car'],
  parking: ['Парковка', 'Car park', 'Parking'],
  toilets: ['Туалет', 'Toilets', 'Toalet'],
  tourist_office: ['Туристический офис', 'Tourist information', 'Turistički info centar'],
  post: ['Почта', 'Post office', 'Pošta'],
  beach: ['Пляж', 'Beach', 'Plaža'],
  viewpoint: ['Смотровая площадка', 'Viewpoint', 'Vidikovac'],
  museum: ['Музей', 'Museum', 'Muzej'],
};

// Other folded names that only repeat the kind.
// prettier-ignore
const KIND_SYNONYMS = {
  cafe: /^(caff?e( bar)?|kafe|coffee)$/,
  atm: /^(atm bankomat|bankomat atm|cash machine)$/,
  pharmacy: /^(farmacia|barnatore|drugstore|apteka)$/,
  hotspot: /^((free|besplatan|public) )?wi ?fi$/,
  dentist: /^(zubar|stomatoloska ordinacija)$/,
  fuel: /^(benzinska( stanica)?|pumpa|gas station|benzin|avtozapravka|zapravka|azs)$/,
  supermarket: /^((mini ?)?market|prodavnica|grocery( store)?|shop|store|magazin|produkti)$/,
  parking: /^((free|paid|public|temporary|underground|automobilnaja|avtomobilnaja|parkiraliste|parking|parkovka) ?)+$/,
};

/** Whether `name` says no more than the kind of the place, like a pharmacy named `Apoteka`. */
export function isKindName(name, subcategory) {
  const foldedName = foldText(name);
  return Boolean(
    KIND_NAMES[subcategory]?.some(kind => foldText(kind) === foldedName) ||
    KIND_SYNONYMS[subcategory]?.test(foldedName),
  );
}

// Mappers spell each bank in many ways, which would hide duplicates and read as different banks.
const BANK_SPELLINGS = [
  [/^(ckb|crnogorska? komerci)/, 'CKB'],
  [/^nlb/, 'NLB Banka'],
  [/^erste/, 'Erste Bank'],
  [/^(prva|priva|pva) ?(bank|crnogorska|$)/, 'Prva banka'],
  [/^hipotekarna/, 'Hipotekarna banka'],
  [/^lovcen/, 'Lovćen banka'],
  [/^ziraat/, 'Ziraat Bank'],
  [/^atlas/, 'Atlas banka'],
  [/^adriatic/, 'Adriatic Bank'],
  [/^addi[ckt]o/, 'Addiko Bank'],
  [/^societe general/, 'Société Générale'],
  [/^komercijalna/, 'Komercijalna banka'],
  [/^euronet/, 'Euronet'],
  [/^money ?get/, 'MoneyGet'],
];

export function normalizeBankName(name) {
  const bankName = name
    .replace(/\b(atm|bankomat)\b[ -]*/gi, '')
    .replace(/[ -]+$/, '');
  const foldedName = foldText(bankName);
  return (
    BANK_SPELLINGS.find(([pattern]) => pattern.test(foldedName))?.[1] ??
    bankName
  );
}

const SUPERMARKET_CHAINS = [
  'Voli',
  'IDEA',
  'Aroma',
  'Franca',
  'Laković',
  'HDL',
  'Mix Markt',
];

export function findChainName(name) {
  const foldedName = ` ${foldText(name)} `;
  return SUPERMARKET_CHAINS.find(chain =>
    foldedName.includes(` ${foldText(chain)} `),
  );
}
