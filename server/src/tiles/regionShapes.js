import {getBoundingBox} from '../osm/geometry.js';
import {
  findLargestRing,
  joinPaths,
  listVertices,
  simplifyPath,
} from './paths.js';

const MAX_OUTLINE_POINT_COUNT = 120;
const INITIAL_TOLERANCE_DEGREES = 0.001;

/** The union of adjacent `rings`: the edges that two of them share cancel out. */
export function dissolveRings(rings) {
  const edgesByKey = new Map();
  for (const vertices of rings.map(listVertices)) {
    for (let index = 1; index < vertices.length; index += 1) {
      const ends = [vertices[index - 1], vertices[index]];
      const key = ends.map(String).sort().join(' ');
      if (!edgesByKey.delete(key)) {
        edgesByKey.set(key, ends.flat());
      }
    }
  }
  return joinPaths([...edgesByKey.values()]);
}

function roundDegrees(degrees) {
  return Number(degrees.toFixed(4));
}

/** The `bbox` and `outline` of a region in the manifest. */
export function describeRegionShape(rings) {
  const ring = findLargestRing(rings);
  let outline = ring;
  let tolerance = INITIAL_TOLERANCE_DEGREES;
  while (outline.length / 2 > MAX_OUTLINE_POINT_COUNT) {
    outline = simplifyPath(ring, tolerance);
    tolerance *= 1.1;
  }
  return {
    bbox: getBoundingBox(rings).map(roundDegrees),
    outline: listVertices(outline.map(roundDegrees)),
  };
}
