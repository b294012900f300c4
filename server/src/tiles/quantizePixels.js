import {TILE_SIZE} from './mercator.js';
import {PALETTE} from './palette.js';

const PIXEL_COUNT = TILE_SIZE * TILE_SIZE;
const NEIGHBOR_OFFSETS = [-1, -TILE_SIZE, 1, TILE_SIZE];
// An edge pixel takes an adjacent colour unless that adds more than this RGB distance.
// This removes the antialiasing of faint edges, which is invisible and compresses badly.
const MAX_ADDED_ERROR = 32;
// The distance by which a later neighbour must be better. Runs of one colour compress best.
const EARLIER_NEIGHBOR_BIAS = 10;

const [REDS, GREENS, BLUES] = [0, 1, 2].map(channel =>
  Uint8Array.from(PALETTE, color => color[channel]),
);
const PACKED_COLORS = new Uint32Array(
  Uint8Array.from(PALETTE.flatMap(color => [...color, 255])).buffer,
);

// The nearest palette index plus one for each 24-bit colour; zero until first needed.
const nearestIndexCache = new Uint8Array(2 ** 24);

function getColorDistance(rgba, pixelIndex, paletteIndex) {
  const red = rgba[pixelIndex * 4] - REDS[paletteIndex];
  const green = rgba[pixelIndex * 4 + 1] - GREENS[paletteIndex];
  const blue = rgba[pixelIndex * 4 + 2] - BLUES[paletteIndex];
  return Math.sqrt(red * red + green * green + blue * blue);
}

function findNearestIndex(rgba, pixelIndex) {
  const offset = pixelIndex * 4;
  const key = rgba[offset] * 65536 + rgba[offset + 1] * 256 + rgba[offset + 2];
  if (nearestIndexCache[key] === 0) {
    const distances = PALETTE.map((_, paletteIndex) =>
      getColorDistance(rgba, pixelIndex, paletteIndex),
    );
    nearestIndexCache[key] = distances.indexOf(Math.min(...distances)) + 1;
  }
  return nearestIndexCache[key] - 1;
}

/** Converts a tile's opaque RGBA pixels to one `PALETTE` index per pixel. */
export function quantizePixels(rgba) {
  const pixels = new Uint32Array(rgba.buffer, rgba.byteOffset, PIXEL_COUNT);
  const indexes = new Uint8Array(PIXEL_COUNT);
  const edgePixelIndexes = [];

  let paletteIndex = 0;
  for (let pixelIndex = 0; pixelIndex < PIXEL_COUNT; pixelIndex += 1) {
    if (pixels[pixelIndex] !== PACKED_COLORS[paletteIndex]) {
      paletteIndex = findNearestIndex(rgba, pixelIndex);
      if (pixels[pixelIndex] !== PACKED_COLORS[paletteIndex]) {
        edgePixelIndexes.push(pixelIndex);
      }
    }
    indexes[pixelIndex] = paletteIndex;
  }

  for (const pixelIndex of edgePixelIndexes) {
    let maxDistance =
      getColorDistance(rgba, pixelIndex, indexes[pixelIndex]) + MAX_ADDED_ERROR;
    for (const offset of NEIGHBOR_OFFSETS) {
      const neighborIndex = pixelIndex + offset;
      if (neighborIndex < 0 || neighborIndex >= PIXEL_COUNT) {
        continue;
      }
      const candidate = indexes[neighborIndex];
      // The colour of a later neighbour may still change, unless it is an exact one.
      const isFinal =
        offset < 0 || pixels[neighborIndex] === PACKED_COLORS[candidate];
      const distance = getColorDistance(rgba, pixelIndex, candidate);
      if (isFinal && distance < maxDistance) {
        indexes[pixelIndex] = candidate;
        maxDistance = distance - EARLIER_NEIGHBOR_BIAS;
      }
    }
  }
  return indexes;
}
