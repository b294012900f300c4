import {promisify} from 'node:util';
import {crc32, deflate} from 'node:zlib';
import {TILE_SIZE} from './mercator.js';
import {PALETTE} from './palette.js';

// sharp and the canvas choose a palette of their own, and accept no fixed one.

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const INDEXED_COLOR_TYPE = 3;
const DEFLATE_OPTIONS = {level: 8, chunkSize: 128 * 1024};

const deflateAsync = promisify(deflate);

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

const HEADER = Buffer.concat([
  SIGNATURE,
  encodeChunk(
    'IHDR',
    Buffer.concat([
      encodeUint32(TILE_SIZE),
      encodeUint32(TILE_SIZE),
      Buffer.from([BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0]),
    ]),
  ),
  encodeChunk('PLTE', Buffer.from(PALETTE.flat())),
]);
const TRAILER = encodeChunk('IEND', Buffer.alloc(0));

/** Encodes a tile's `PALETTE` indexes. Compression runs in the thread pool. */
export async function encodePng(indexes) {
  // Each scanline starts with its filter type, which stays 0 (none).
  const scanlines = Buffer.alloc((TILE_SIZE + 1) * TILE_SIZE);
  for (let row = 0; row < TILE_SIZE; row += 1) {
    scanlines.set(
      indexes.subarray(row * TILE_SIZE, (row + 1) * TILE_SIZE),
      row * (TILE_SIZE + 1) + 1,
    );
  }
  const imageData = await deflateAsync(scanlines, DEFLATE_OPTIONS);
  return Buffer.concat([HEADER, encodeChunk('IDAT', imageData), TRAILER]);
}
