// Points are `{lat, lon}`. A ring or line is a flat list `[lon, lat, ...]`.

const EARTH_RADIUS_METERS = 6371000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The haversine distance. */
export function getDistanceMeters(from, to) {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lonSine ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** The element of `candidates` nearest to `point`; undefined when there is none. */
export function findNearest(point, candidates) {
  let nearestCandidate;
  let minDistance = Infinity;
  for (const candidate of candidates) {
    const distance = getDistanceMeters(point, candidate);
    if (distance < minDistance) {
      nearestCandidate = candidate;
      minDistance = distance;
    }
  }
  return nearestCandidate;
}

/** The longitudes at which closed `rings` cross the parallel `lat`, unsorted. */
function listCrossings(rings, lat) {
  const longitudes = [];
  for (const ring of rings) {
    for (let index = 2; index < ring.length; index += 2) {
      const startLat = ring[index - 1];
      const endLat = ring[index + 1];
      if (startLat > lat !== endLat > lat) {
        const fraction = (lat - startLat) / (endLat - startLat);
        const startLon = ring[index - 2];
        longitudes.push(startLon + fraction * (ring[index] - startLon));
      }
    }
  }
  return longitudes;
}

/** By the even-odd rule; each ring ends on its first point. */
export function isPointInRings({lat, lon}, rings) {
  const crossings = listCrossings(rings, lat);
  return crossings.filter(crossing => crossing > lon).length % 2 === 1;
}

/** Returns `[west, south, east, north]`. */
export function getBoundingBox(coordinateLists) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const coordinates of coordinateLists) {
    for (let index = 0; index < coordinates.length; index += 2) {
      box[0] = Math.min(box[0], coordinates[index]);
      box[1] = Math.min(box[1], coordinates[index + 1]);
      box[2] = Math.max(box[2], coordinates[index]);
      box[3] = Math.max(box[3], coordinates[index + 1]);
    }
  }
  return box;
}

/** The middle of the widest span along the area's central parallel; unlike a centroid, it is never outside. */
function getInteriorPoint(rings) {
  const [west, south, , north] = getBoundingBox(rings);
  const lat = (south + north) / 2;
  const crossings = listCrossings(rings, lat).sort((a, b) => a - b);
  let lon = west;
  let maxWidth = 0;
  for (let index = 1; index < crossings.length; index += 2) {
    const width = crossings[index] - crossings[index - 1];
    if (width > maxWidth) {
      maxWidth = width;
      lon = crossings[index] - width / 2;
    }
  }
  return {lat, lon};
}

function getLineMiddle(coordinates) {
  const lastVertexIndex = coordinates.length / 2 - 1;
  const before = Math.floor(lastVertexIndex / 2) * 2;
  const after = Math.ceil(lastVertexIndex / 2) * 2;
  return {
    lat: (coordinates[before + 1] + coordinates[after + 1]) / 2,
    lon: (coordinates[before] + coordinates[after]) / 2,
  };
}

/** A point on a feature's `geometry`, for its pin or label. */
export function getRepresentativePoint(geometry) {
  if (geometry.type === 'area') {
    return getInteriorPoint(geometry.rings);
  }
  return geometry.type === 'line'
    ? getLineMiddle(geometry.coordinates)
    : {lat: geometry.lat, lon: geometry.lon};
}

/** The diagonal of the bounding box of `geometry`; 0 for a point. */
export function getExtentMeters(geometry) {
  if (geometry.type === 'point') {
    return 0;
  }
  const [west, south, east, north] = getBoundingBox(
    geometry.rings ?? [geometry.coordinates],
  );
  return getDistanceMeters({lat: south, lon: west}, {lat: north, lon: east});
}
