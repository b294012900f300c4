// Pixel coordinates are Web Mercator at one zoom, from the world's north-west corner.

export const TILE_SIZE = 512;

const RADIANS_PER_DEGREE = Math.PI / 180;

function getWorldSize(zoom) {
  return TILE_SIZE * 2 ** zoom;
}

/** Converts a flat list `[lon, lat, ...]` to pixels `[x, y, ...]`. */
export function projectPath(coordinates, zoom) {
  const worldSize = getWorldSize(zoom);
  const path = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    const latRadians = coordinates[index + 1] * RADIANS_PER_DEGREE;
    path.push(
      (0.5 + coordinates[index] / 360) * worldSize,
      (0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * worldSize,
    );
  }
  return path;
}

/** Returns `[x, y]`. */
export function projectPoint({lat, lon}, zoom) {
  return projectPath([lon, lat], zoom);
}

/** Converts `[west, south, east, north]` to `[left, top, right, bottom]`. */
export function projectBox([west, south, east, north], zoom) {
  return projectPath([west, north, east, south], zoom);
}

/** Converts `[left, top, right, bottom]` to `[west, south, east, north]`. */
export function unprojectBox([left, top, right, bottom], zoom) {
  const worldSize = getWorldSize(zoom);
  const getLon = x => (x / worldSize - 0.5) * 360;
  const getLat = y =>
    Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) /
    RADIANS_PER_DEGREE;
  return [getLon(left), getLat(bottom), getLon(right), getLat(top)];
}

export function expandBox([left, top, right, bottom], margin) {
  return [left - margin, top - margin, right + margin, bottom + margin];
}

export function getTileBox({x, y}) {
  return [x, y, x + 1, y + 1].map(value => value * TILE_SIZE);
}

/** The tiles `{zoom, x, y}` that the pixel box touches. */
export function listTilesInBox(box, zoom) {
  const [minX, minY, maxX, maxY] = box.map(value =>
    Math.floor(value / TILE_SIZE),
  );
  const tiles = [];
  for (let x = minX; x <= maxX; x += 1) {
    for (let y = minY; y <= maxY; y += 1) {
      tiles.push({zoom, x, y});
    }
  }
  return tiles;
}

/** The tile's path in a pack, which also serves as its key. */
export function getTilePath({zoom, x, y}) {
  return `${zoom}/${x}/${y}.png`;
}
