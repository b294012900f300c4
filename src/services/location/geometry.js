const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

const MONTENEGRO_BBOX = {
  west: 18.43,
  south: 41.84,
  east: 20.36,
  north: 43.56,
};

/** The haversine distance between two `{lat, lon}` points. */
export function getDistanceKm(from, to) {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lonSine *
      lonSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The initial bearing as one of eight compass points: 0 is north, 1 north-east, 7 north-west. */
export function getCompassIndex(from, to) {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const bearing = Math.atan2(
    Math.sin(lonDelta) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) -
      Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta),
  );
  return (Math.round(bearing / (Math.PI / 4)) + 8) % 8;
}

export function isInMontenegroBbox({lat, lon}) {
  const {west, south, east, north} = MONTENEGRO_BBOX;
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

/** The element of `points` nearest to `origin`, or null when there is none. */
export function findNearest(points, origin) {
  let nearestPoint = null;
  let nearestDistanceKm = Infinity;
  for (const point of points) {
    const distanceKm = getDistanceKm(origin, point);
    if (distanceKm < nearestDistanceKm) {
      nearestPoint = point;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestPoint;
}
