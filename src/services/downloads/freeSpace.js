import {logger} from '../logger';
import {DownloadError} from './DownloadError';

const FREE_SPACE_FACTOR = 1.2;
const FULL_DISK_FREE_BYTES = 1024 * 1024;
// Android, iOS and SQLite share no error code for a full disk.
const FULL_DISK_MESSAGE = /ENOSPC|No space left|disk is full/i;

/** Resolves to null when the system does not tell; a write then finds out. */
export async function getFreeBytes(fileSystem) {
  try {
    return (await fileSystem.getFSInfo()).freeSpace;
  } catch (error) {
    logger.warn('Could not read the free space', error);
    return null;
  }
}

/** Rejects unless 1.2 × `sizeBytes`, less the `writtenBytes` already on disk, is free. */
export async function requireFreeSpace(
  fileSystem,
  sizeBytes,
  writtenBytes = 0,
) {
  const requiredBytes = Math.ceil(sizeBytes * FREE_SPACE_FACTOR) - writtenBytes;
  const freeBytes = await getFreeBytes(fileSystem);
  if (freeBytes !== null && freeBytes < requiredBytes) {
    throw new DownloadError(
      `freeBytes=${freeBytes} is below requiredBytes=${requiredBytes}`,
      {code: 'storage', missingBytes: requiredBytes - freeBytes},
    );
  }
}

/** iOS translates some messages, so the free space is evidence too. */
export async function isFullDiskError(fileSystem, error) {
  const freeBytes = await getFreeBytes(fileSystem);
  return (
    FULL_DISK_MESSAGE.test(error.message) ||
    (freeBytes !== null && freeBytes < FULL_DISK_FREE_BYTES)
  );
}
