export const KOTOR = {lat: 42.4247, lon: 18.7712};
export const BUDVA = {lat: 42.2864, lon: 18.84};
export const ZABLJAK = {lat: 43.1555, lon: 19.1208};
export const MOSCOW = {lat: 55.7558, lon: 37.6173};

const KM_PER_LATITUDE_DEGREE = (6371 * Math.PI) / 180;

/** The point `distanceKm` due north of `point`; south when it is negative. */
export function moveNorth({lat, lon}, distanceKm) {
  return {lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE, lon};
}
