import {findNearest, isPointInRings} from '../osm/geometry.js';
import {OUTLINE} from '../outline.js';
import {
  findLargestRing,
  getSignedArea,
  isClosedPath,
  joinPaths,
  listVertices,
  reversePath,
} from './paths.js';

function findNearestVertexIndex(ring, [lon, lat]) {
  const candidates = listVertices(ring).map((vertex, index) => ({
    lon: vertex[0],
    lat: vertex[1],
    index,
  }));
  return findNearest({lat, lon}, candidates).index * 2;
}

/** Closes `coastline` with the rest of the counterclockwise `ring`; both have land on their left. */
function closeCoastline(coastline, ring) {
  const fromIndex = findNearestVertexIndex(ring, coastline.slice(-2)) + 2;
  const toIndex = findNearestVertexIndex(ring, coastline.slice(0, 2));
  const remainder =
    fromIndex <= toIndex
      ? ring.slice(fromIndex, toIndex)
      : [...ring.slice(fromIndex), ...ring.slice(0, toIndex)];
  return [...coastline, ...remainder, coastline[0], coastline[1]];
}

/**
 * The land of the outline, with the extract's `coastlineWays` in place of its
 * own shore and islands. The neighbours' coasts continue the extract's at both ends.
 */
export function spliceCoastline(coastlineWays, countryRings) {
  const chains = joinPaths(coastlineWays);
  const [coastline] = chains
    .filter(chain => !isClosedPath(chain))
    .sort((first, second) => second.length - first.length);
  if (!coastline) {
    return OUTLINE.land;
  }
  const mainland = findLargestRing(OUTLINE.land);
  const foreignIslands = OUTLINE.land.filter(
    ring =>
      ring !== mainland &&
      !isPointInRings({lon: ring[0], lat: ring[1]}, countryRings),
  );
  return [
    closeCoastline(
      coastline,
      getSignedArea(mainland) > 0 ? mainland : reversePath(mainland),
    ),
    ...chains.filter(isClosedPath),
    ...foreignIslands,
  ];
}
