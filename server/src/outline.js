import {readFileSync} from 'node:fs';
import {isPointInRings} from './osm/geometry.js';

const METERS_PER_DEGREE = 111195;
// The outline is simplified, and many peaks stand on the border.
const TOLERANCE_METERS = 1000;

/**
 * The committed overview geometry: `montenegro`, `land` and `lakes` are lists of
 * rings, `borders` a list of lines, and `regions` maps a region id to rings.
 * A ring or line is a flat list `[lon, lat, ...]`.
 */
export const OUTLINE = JSON.parse(
  readFileSync(new URL('../content/outline.json', import.meta.url), 'utf8'),
);

/** In a local planar projection, which is accurate at the scale of the tolerance. */
function isNearRing({lat, lon}, ring) {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  for (let index = 2; index < ring.length; index += 2) {
    const startX = (ring[index - 2] - lon) * lonScale;
    const startY = ring[index - 1] - lat;
    const deltaX = (ring[index] - ring[index - 2]) * lonScale;
    const deltaY = ring[index + 1] - ring[index - 1];
    const projection =
      -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
    const fraction = Math.min(Math.max(projection, 0), 1);
    const distanceDegrees = Math.hypot(
      startX + fraction * deltaX,
      startY + fraction * deltaY,
    );
    if (distanceDegrees * METERS_PER_DEGREE <= TOLERANCE_METERS) {
      return true;
    }
  }
  return false;
}

/** True on Montenegro's land, lakes and inshore waters, and within `TOLERANCE_METERS` of them. */
export function isInMontenegro(point) {
  return (
    isPointInRings(point, OUTLINE.montenegro) ||
    OUTLINE.montenegro.some(ring => isNearRing(point, ring))
  );
}
