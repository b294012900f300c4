import {getBoundingBox, isPointInRings} from '../../osm/geometry.js';

/** Returns `findMunicipalityCode(point)`, which is undefined on the sea and on Lake Skadar. */
export function createMunicipalityLocator(municipalities) {
  const areas = municipalities.map(municipality => ({
    ...municipality,
    box: getBoundingBox(municipality.rings),
  }));

  return function findMunicipalityCode(point) {
    const {lat, lon} = point;
    return areas.find(
      ({box: [west, south, east, north], rings}) =>
        lon >= west &&
        lon <= east &&
        lat >= south &&
        lat <= north &&
        isPointInRings(point, rings),
    )?.code;
  };
}
