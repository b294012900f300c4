import {findNearest, getDistanceMeters} from '../../osm/geometry.js';
import {transliterateToLatin} from '../../osm/latinName.js';
import {createProximityIndex} from './createProximityIndex.js';
import {cleanName} from './names/cleanName.js';
import {getLocalName} from './names/taggedNames.js';

const MAX_STREET_DISTANCE_METERS = 50;
const MAX_LOCALITY_DISTANCE_METERS = 2000;
// Within this distance of its centre, the town says all that a locality would.
const TOWN_CENTER_RADIUS_METERS = 1000;

// `bb` (bez broja) stands for a house without a number.
const NO_NUMBER_PATTERN = /^b\.? ?b\.?$/i;

function listSegments(streets) {
  return streets.flatMap(({tags, geometry}) => {
    const name = getLocalName(tags);
    const coordinates = geometry.coordinates ?? geometry.rings[0];
    const getPoint = index => ({
      lon: coordinates[index * 2],
      lat: coordinates[index * 2 + 1],
    });
    return Array.from(
      {length: name ? coordinates.length / 2 - 1 : 0},
      (_, index) => ({
        name,
        ...getPoint(index),
        start: getPoint(index),
        end: getPoint(index + 1),
      }),
    );
  });
}

/** The point of a street segment nearest to `point`, with the street's `name`. */
function projectOntoSegment(point, {name, start, end}) {
  const lonScale = Math.cos((point.lat * Math.PI) / 180) ** 2;
  const deltaLon = end.lon - start.lon;
  const deltaLat = end.lat - start.lat;
  const projection =
    ((point.lon - start.lon) * deltaLon * lonScale +
      (point.lat - start.lat) * deltaLat) /
    (deltaLon ** 2 * lonScale + deltaLat ** 2);
  const fraction = Math.min(1, Math.max(0, projection || 0));
  return {
    name,
    lat: start.lat + deltaLat * fraction,
    lon: start.lon + deltaLon * fraction,
  };
}

function createStreetLocator(streets) {
  const listNearbySegments = createProximityIndex(
    listSegments(streets),
    ({start, end}) =>
      getDistanceMeters(start, end) + MAX_STREET_DISTANCE_METERS,
  );

  return function findStreetName(point) {
    const projections = listNearbySegments(point).map(segment =>
      projectOntoSegment(point, segment),
    );
    const nearest = findNearest(point, projections);
    return nearest &&
      getDistanceMeters(point, nearest) <= MAX_STREET_DISTANCE_METERS
      ? nearest.name
      : null;
  };
}

function getTaggedStreetAddress(tags) {
  const street = cleanName(
    transliterateToLatin(tags['addr:street'] ?? tags['addr:place'] ?? ''),
  );
  const houseNumber = cleanName(tags['addr:housenumber']);
  const hasNumber =
    houseNumber &&
    !NO_NUMBER_PATTERN.test(houseNumber) &&
    !street?.endsWith(houseNumber);
  return street && hasNumber ? `${street} ${houseNumber}` : street;
}

/**
 * Returns `buildAddress(place, tags, town)`: the tagged or nearest street, then
 * the village or suburb. Null with neither, since the app shows the town itself.
 */
export function createAddressBuilder({streets, localities}) {
  const findStreetName = createStreetLocator(streets);
  const listNearbyLocalities = createProximityIndex(
    localities,
    () => MAX_LOCALITY_DISTANCE_METERS,
  );

  function findLocalityName(place, town) {
    const townDistance = getDistanceMeters(place, town);
    if (townDistance <= TOWN_CENTER_RADIUS_METERS) {
      return null;
    }
    const locality = findNearest(place, listNearbyLocalities(place));
    const isNear =
      locality &&
      getDistanceMeters(place, locality) <=
        Math.min(MAX_LOCALITY_DISTANCE_METERS, townDistance / 2);
    return isNear ? locality.names.local : null;
  }

  return function buildAddress(place, tags, town) {
    if (place.subcategory === 'settlement') {
      return null;
    }
    const street = getTaggedStreetAddress(tags) ?? findStreetName(place);
    const parts = new Set(
      [street, findLocalityName(place, town)].filter(
        part => part && part !== town.name,
      ),
    );
    return [...parts].join(', ') || null;
  };
}
