import {getDistanceKm} from './geometry';

const KM_PER_LATITUDE_DEGREE = 111;

/** Up to `limit` of `places` within `maxDistanceKm` of `origin`, nearest first. */
export function listNearestPlaces(
  places,
  origin,
  {limit, maxDistanceKm = Infinity},
) {
  return places
    .filter(
      place =>
        Math.abs(place.lat - origin.lat) * KM_PER_LATITUDE_DEGREE <=
        maxDistanceKm,
    )
    .map(place => ({place, distanceKm: getDistanceKm(origin, place)}))
    .filter(({distanceKm}) => distanceKm <= maxDistanceKm)
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, limit)
    .map(({place}) => place);
}
