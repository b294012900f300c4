import {createReadStream} from 'node:fs';
import {open} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {OSMTransform} from 'osm-pbf-parser-node';
import {InputError} from '../InputError.js';

const MEGABYTE = 1000 * 1000;
export const MAX_EXTRACT_BYTES = 100 * MEGABYTE;

// A PBF file starts with a 4-byte length, then the field tag and length of this block type.
const FILE_SIGNATURE = 'OSMHeader';
const FILE_SIGNATURE_OFFSET = 6;

/** Turns the exceptions that `OSMTransform` throws synchronously into stream errors. */
class PbfParser extends OSMTransform {
  _transform(chunk, encoding, callback) {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error);
    }
  }
}

async function readFileStart(filePath) {
  let file;
  try {
    file = await open(filePath);
    const {size} = await file.stat();
    const {buffer} = await file.read({
      buffer: Buffer.alloc(FILE_SIGNATURE.length),
      position: FILE_SIGNATURE_OFFSET,
    });
    return {sizeBytes: size, signature: buffer.toString('latin1')};
  } catch (error) {
    throw new InputError(`Cannot read ${filePath}: ${error.message}`);
  } finally {
    await file?.close();
  }
}

async function validateFile(filePath) {
  const {sizeBytes, signature} = await readFileStart(filePath);
  if (sizeBytes > MAX_EXTRACT_BYTES) {
    throw new InputError(
      `${filePath} is ${Math.ceil(sizeBytes / MEGABYTE)} MB; ` +
        `the limit for an extract is ${MAX_EXTRACT_BYTES / MEGABYTE} MB`,
    );
  }
  if (signature !== FILE_SIGNATURE) {
    throw new InputError(`${filePath} is not an OpenStreetMap PBF file`);
  }
}

/** Calls `handleElement` with each node, way and relation of a PBF file, in file order. */
export async function readOsmElements(filePath, handleElement) {
  await validateFile(filePath);

  let handlerError;
  try {
    await pipeline(
      createReadStream(filePath),
      new PbfParser({}, {readableHighWaterMark: 1}),
      async batches => {
        for await (const batch of batches) {
          try {
            batch.forEach(handleElement);
          } catch (error) {
            handlerError = error;
            throw error;
          }
        }
      },
    );
  } catch (error) {
    throw (
      handlerError ??
      new InputError(
        `${filePath} is truncated or corrupt (${error.message}); download it again`,
      )
    );
  }
}
