import {unzipSync} from 'fflate';
import {getParentPath} from './createFakeDisk';

const createZipError = (code, message) =>
  Object.assign(new Error(message), {code});

/** `unzip` and `cancel` of react-native-zip-archive, on a fake file system. */
export function createFakeZipArchive({fileSystem}) {
  const {disk} = fileSystem;
  let isCancelled = false;

  function readEntries(sourcePath) {
    if (!disk.hasEntry(sourcePath)) {
      throw createZipError('ERR_FILE_NOT_FOUND', `sourcePath=${sourcePath}`);
    }
    try {
      return Object.entries(unzipSync(disk.readFile(sourcePath)));
    } catch (error) {
      throw createZipError('ERR_CORRUPT_ARCHIVE', error.message);
    }
  }

  async function extractEntry(targetPath, entryName, bytes) {
    if (isCancelled) {
      throw createZipError('ERR_CANCELLED', 'Operation cancelled');
    }
    if (entryName.split('/').includes('..')) {
      throw createZipError('ERR_UNSAFE_PATH', `entryName=${entryName}`);
    }
    const path = `${targetPath}/${entryName}`;
    try {
      disk.makeDirectory(getParentPath(path));
      if (!entryName.endsWith('/')) {
        disk.writeFile(path, bytes);
      }
    } catch (error) {
      throw createZipError('ERR_UNZIP', error.message);
    }
  }

  return {
    /** A failure or a cancellation leaves the entries extracted so far. */
    async unzip(sourcePath, targetPath) {
      isCancelled = false;
      const entries = readEntries(sourcePath);
      disk.makeDirectory(targetPath);
      for (const [entryName, bytes] of entries) {
        await extractEntry(targetPath, entryName, bytes);
      }
      return targetPath;
    },

    async cancel() {
      isCancelled = true;
    },
  };
}
