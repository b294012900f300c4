import {zipSync} from 'fflate';

// Zip stores local time, so local components give the same bytes in every time zone.
const MODIFICATION_TIME = new Date(2020, 0, 1, 12);
// The limit of the zip format without the Zip64 extension, which fflate does not write.
const MAX_ENTRY_COUNT = 0xffff;

/**
 * Builds a zip whose bytes depend only on the set of `entries`.
 *
 * @param {{path: string, bytes: Uint8Array, isCompressed: boolean}[]} entries
 * @returns {{archive: Buffer, unpackedSizeBytes: number}}
 */
export function createArchive(entries) {
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new RangeError(
      `entries.length=${entries.length} exceeds the zip limit of ${MAX_ENTRY_COUNT}`,
    );
  }
  const zipEntries = entries
    .toSorted((first, second) => (first.path < second.path ? -1 : 1))
    .map(({path, bytes, isCompressed}) => [
      path,
      [bytes, {level: isCompressed ? 9 : 0}],
    ]);
  const zip = zipSync(Object.fromEntries(zipEntries), {
    mtime: MODIFICATION_TIME,
  });
  return {
    archive: Buffer.from(zip.buffer, zip.byteOffset, zip.byteLength),
    unpackedSizeBytes: entries.reduce((sum, {bytes}) => sum + bytes.length, 0),
  };
}
