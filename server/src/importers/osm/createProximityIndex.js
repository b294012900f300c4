import Flatbush from 'flatbush';

// A degree of longitude in the north of the country; other degrees are longer.
const MIN_METERS_PER_DEGREE = 80000;

function getBox({lat, lon}, radiusMeters) {
  const degrees = radiusMeters / MIN_METERS_PER_DEGREE;
  return [lon - degrees, lat - degrees, lon + degrees, lat + degrees];
}

/**
 * Returns `listNearby(point, radiusMeters = 0)`: in their original order, the
 * `items` whose circle may overlap that of `point`. Callers check the exact distance.
 */
export function createProximityIndex(items, getRadiusMeters) {
  if (items.length === 0) {
    return () => [];
  }
  const index = new Flatbush(items.length);
  for (const item of items) {
    index.add(...getBox(item, getRadiusMeters(item)));
  }
  index.finish();

  return function listNearby(point, radiusMeters = 0) {
    return index
      .search(...getBox(point, radiusMeters))
      .sort((first, second) => first - second)
      .map(itemIndex => items[itemIndex]);
  };
}
