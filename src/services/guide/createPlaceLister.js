import {getDistanceKm} from '../location/geometry';
import {getOpeningStatus} from '../openingHours/getOpeningStatus';
import {TOWN_RADIUS_KM} from '../search/scoreByName';
import {EMPTY_FILTERS, isInChip} from './chips';

const CENTIMETRES_PER_KM = 100000;
const MAX_SCORE = 0xffff;
const MAX_RATING = 10;

/**
 * A stable sort by a non-negative integer key. Each key is packed with its
 * position into one number, because a typed array sorts natively, several times
 * faster than a comparator runs without a JIT.
 */
function sortByKey(items, getKey) {
  const itemCount = items.length;
  const packedKeys = new Float64Array(itemCount);
  for (let position = 0; position < itemCount; position++) {
    packedKeys[position] = getKey(items[position]) * itemCount + position;
  }
  packedKeys.sort();
  return items.map((_, position) => items[packedKeys[position] % itemCount]);
}

function passesFilters(place, {subcategories, priceLevels, minRating}) {
  return (
    (subcategories.length === 0 || subcategories.includes(place.subcategory)) &&
    (priceLevels.length === 0 || priceLevels.includes(place.priceLevel)) &&
    (minRating === null || (place.rating !== null && place.rating >= minRating))
  );
}

/** Returns `listPlaces` for one installed guide. `nameOrders` holds place indexes by language. */
export function createPlaceLister({places, nameOrders, holidayDates}) {
  // Chips, filters and keystrokes all start from the order by distance.
  let cachedOrder = {origin: null, placeIndexes: []};

  function sortByDistance(placeIndexes, point) {
    return sortByKey(placeIndexes, placeIndex =>
      Math.round(getDistanceKm(point, places[placeIndex]) * CENTIMETRES_PER_KM),
    );
  }

  function getDistanceOrder({lat, lon}) {
    if (cachedOrder.origin?.lat !== lat || cachedOrder.origin.lon !== lon) {
      const origin = {lat, lon};
      cachedOrder = {
        origin,
        placeIndexes: sortByDistance(nameOrders.en, origin),
      };
    }
    return cachedOrder.placeIndexes;
  }

  function sortByRating(placeIndexes) {
    const isRated = placeIndex => places[placeIndex].rating !== null;
    return sortByKey(placeIndexes.filter(isRated), placeIndex =>
      Math.round((MAX_RATING - places[placeIndex].rating) * 100),
    ).concat(placeIndexes.filter(placeIndex => !isRated(placeIndex)));
  }

  /** Equal scores go by distance: from the traveller, or from the town asked for when that is elsewhere. */
  function sortByRelevance(placeIndexes, {scores, anchor}, origin) {
    const isAnchorElsewhere =
      anchor !== null &&
      (origin === null || getDistanceKm(origin, anchor) > TOWN_RADIUS_KM);
    return sortByKey(
      isAnchorElsewhere ? sortByDistance(placeIndexes, anchor) : placeIndexes,
      placeIndex => MAX_SCORE - scores[placeIndex],
    );
  }

  return function listPlaces({
    matches = null,
    chipId = null,
    filters = EMPTY_FILTERS,
    sort,
    origin = null,
    language,
    localTime,
  }) {
    let placeIndexes =
      sort === 'name' || origin === null
        ? nameOrders[language]
        : getDistanceOrder(origin);
    if (matches !== null) {
      const {scores} = matches;
      placeIndexes = placeIndexes.filter(placeIndex => scores[placeIndex] > 0);
    }
    placeIndexes = placeIndexes.filter(
      placeIndex =>
        isInChip(places[placeIndex], chipId) &&
        passesFilters(places[placeIndex], filters),
    );

    let unknownHoursCount = 0;
    if (filters.isOpenNow) {
      placeIndexes = placeIndexes.filter(placeIndex => {
        const {state} = getOpeningStatus(
          places[placeIndex].openingSchedule,
          localTime,
          holidayDates,
        );
        unknownHoursCount += state === 'unknown' ? 1 : 0;
        return state === 'open';
      });
    }

    if (sort === 'rating') {
      placeIndexes = sortByRating(placeIndexes);
    } else if (sort === 'relevance' && matches !== null) {
      placeIndexes = sortByRelevance(placeIndexes, matches, origin);
    }
    return {
      places: placeIndexes.map(placeIndex => places[placeIndex]),
      unknownHoursCount,
    };
  };
}
