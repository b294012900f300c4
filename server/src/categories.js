/** The subcategories of each category, as `Subcategory` in openapi.yaml lists them. */
// prettier-ignore
export const SUBCATEGORIES_BY_CATEGORY = {
  sight: [
    'old_town', 'town', 'fortress', 'palace', 'monastery', 'church', 'mosque', 'museum',
    'monument', 'archaeological_site', 'bridge', 'landmark', 'viewpoint', 'beach', 'island',
    'bay', 'lake', 'river', 'waterfall', 'spring', 'canyon', 'valley', 'cave', 'peak',
    'national_park', 'nature_reserve', 'park', 'marina', 'scenic_route', 'winery',
    'ski_resort', 'cable_car',
  ],
  food: ['restaurant', 'cafe', 'bar', 'fast_food', 'bakery', 'ice_cream'],
  atm: ['atm'],
  exchange: ['bank', 'exchange_office'],
  payment_terminal: ['payment_terminal'],
  pharmacy: ['pharmacy'],
  wifi: ['hotspot', 'library'],
  other: [
    'hospital', 'clinic', 'dentist', 'police', 'fuel', 'supermarket', 'market', 'bus_station',
    'train_station', 'airport', 'ferry', 'taxi', 'car_rental', 'parking', 'toilets',
    'tourist_office', 'post', 'settlement',
  ],
};

export const CATEGORIES = Object.keys(SUBCATEGORIES_BY_CATEGORY);
export const SUBCATEGORIES = Object.values(SUBCATEGORIES_BY_CATEGORY).flat();

/** Returns undefined for an unknown `subcategory`. */
export function getCategory(subcategory) {
  return CATEGORIES.find(category =>
    SUBCATEGORIES_BY_CATEGORY[category].includes(subcategory),
  );
}
