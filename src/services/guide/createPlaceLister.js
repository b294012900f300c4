import {getDistanceKm} from '../location/geometry';
import {getOpeningStatus} from '../openingHours/getOpeningStatus';
import {TOWN_RADIUS_KM} from '../search/scoreByName';
import {EMPTY_FILTERS, isInChip} from './chips';

const CENTIMETRES_PER_KM = 100000;
const MAX_SCORE = 255;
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

/** Equal matches go by distance from the traveller, or from the town asked for when that is elsewhere. */
function getSearchCentre(town, origin) {
  const isTownElsewhere =
    town !== null &&
    (origin === null || getDistanceKm(origin, town) > TOWN_RADIUS_KM);
  return isTownElsewhere ? town : origin;
}

/** Returns `listPlaces` for one installed guide. `nameOrders` holds place indexes by language. */
export function createPlaceLister({places, nameOrders, holidayDates}) {
  // Chips, filters and keystrokes all reuse the order by distance.
  let cachedOrder = {lat: null, lon: null, placeIndexes: []};

  function sortByDistance(placeIndexes, point) {
    return sortByKey(placeIndexes, placeIndex =>
      Math.round(getDistanceKm(point, places[placeIndex]) * CENTIMETRES_PER_KM),
    );
  }

  function sortByRating(placeIndexes) {
    const isRated = placeIndex => places[placeIndex].rating !== null;
    return sortByKey(placeIndexes.filter(isRated), placeIndex =>
      Math.round((MAX_RATING - places[placeIndex].rating) * 100),
    ).concat(placeIndexes.filter(placeIndex => !isRated(placeIndex)));
  }

  /** `isSelected` holds 1 at the index of each place that passes the search, chip and filters. */
  function selectPlaces({matches, chipId, filters, localTime}) {
    const isSelected = new Uint8Array(places.length);
    let unknownHoursCount = 0;
    for (let placeIndex = 0; placeIndex < places.length; placeIndex++) {
      const place = places[placeIndex];
      if (
        (matches === null || matches.scores[placeIndex] > 0) &&
        isInChip(place, chipId) &&
        passesFilters(place, filters)
      ) {
        const state = filters.isOpenNow
          ? getOpeningStatus(place.openingSchedule, localTime, holidayDates)
              .state
          : 'open';
        isSelected[placeIndex] = state === 'open' ? 1 : 0;
        unknownHoursCount += state === 'unknown' ? 1 : 0;
      }
    }
    return {isSelected, unknownHoursCount};
  }

  /** The selected indexes by distance from `point`, or by name when it is null. */
  function listInOrder(isSelected, {point, language, isSearch}) {
    const keepSelected = placeIndexes =>
      placeIndexes.filter(placeIndex => isSelected[placeIndex] === 1);
    if (point === null) {
      return keepSelected(nameOrders[language]);
    }
    const {lat, lon} = point;
    if (cachedOrder.lat !== lat || cachedOrder.lon !== lon) {
      if (isSearch) {
        return sortByDistance(keepSelected(nameOrders.en), point);
      }
      cachedOrder = {
        lat,
        lon,
        placeIndexes: sortByDistance(nameOrders.en, point),
      };
    }
    return keepSelected(cachedOrder.placeIndexes);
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
    const {isSelected, unknownHoursCount} = selectPlaces({
      matches,
      chipId,
      filters,
      localTime,
    });
    const isByRelevance = sort === 'relevance' && matches !== null;
    const point = isByRelevance
      ? getSearchCentre(matches.town, origin)
      : origin;
    let placeIndexes = listInOrder(isSelected, {
      point: sort === 'name' ? null : point,
      language,
      isSearch: matches !== null,
    });
    if (sort === 'rating') {
      placeIndexes = sortByRating(placeIndexes);
    } else if (isByRelevance) {
      placeIndexes = sortByKey(
        placeIndexes,
        placeIndex => MAX_SCORE - matches.scores[placeIndex],
      );
    }
    return {
      places: placeIndexes.map(placeIndex => places[placeIndex]),
      unknownHoursCount,
    };
  };
}
