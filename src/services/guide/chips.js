export const CHIP_IDS = [
  'sights',
  'food',
  'money',
  'pharmacy',
  'wifi',
  'other',
];

export const EMPTY_FILTERS = {
  subcategories: [],
  priceLevels: [],
  minRating: null,
  isOpenNow: false,
};

const CHIP_ID_BY_CATEGORY = {
  sight: 'sights',
  food: 'food',
  atm: 'money',
  exchange: 'money',
  payment_terminal: 'money',
  pharmacy: 'pharmacy',
  wifi: 'wifi',
  other: 'other',
};

/** A null `chipId` selects every place. Wi-Fi also selects the venues that offer it. */
export function isInChip(place, chipId) {
  return (
    chipId === null ||
    CHIP_ID_BY_CATEGORY[place.category] === chipId ||
    (chipId === 'wifi' && place.hasWifi)
  );
}
