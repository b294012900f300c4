import {getDistanceKm} from '../location/geometry';

// Outlines end at the shore, so a bay or a lake belongs to the region beside it.
const MAX_SHORE_DISTANCE_KM = 10;

function isInsideRing(ring, {lat, lon}) {
  let isInside = false;
  ring.forEach(([startLon, startLat], index) => {
    const [endLon, endLat] = ring[(index + 1) % ring.length];
    const crossesLatitude = startLat > lat !== endLat > lat;
    if (
      crossesLatitude &&
      lon <
        startLon +
          ((lat - startLat) * (endLon - startLon)) / (endLat - startLat)
    ) {
      isInside = !isInside;
    }
  });
  return isInside;
}

function getDistanceToRingKm(ring, point) {
  return isInsideRing(ring, point)
    ? 0
    : Math.min(...ring.map(([lon, lat]) => getDistanceKm(point, {lat, lon})));
}

/** The map download item whose region contains `point` or is nearest to it, or undefined far from all. */
export function findRegionAt(mapItems, point) {
  return mapItems
    .filter(item => item.remote)
    .map(item => ({
      item,
      distanceKm: getDistanceToRingKm(item.remote.outline, point),
    }))
    .filter(({distanceKm}) => distanceKm <= MAX_SHORE_DISTANCE_KM)
    .sort((a, b) => a.distanceKm - b.distanceKm)[0]?.item;
}
