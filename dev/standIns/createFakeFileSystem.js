import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {strFromU8, strToU8} from 'fflate';
import {concatenateBytes, createFakeDisk} from './createFakeDisk';
import {createFakeDownloader} from './createFakeDownloader';

const CODECS = {
  utf8: {toBytes: text => strToU8(text), toText: bytes => strFromU8(bytes)},
  base64: {
    toBytes: text => strToU8(atob(text), true),
    toText: bytes => btoa(strFromU8(bytes, true)),
  },
};

/**
 * The part of react-native-fs that the app uses, in memory. Passing the same
 * `files` map again simulates a restart.
 *
 * @param {object} [options]
 * @param {Map<string, Uint8Array | null>} [options.files] Null is a directory.
 * @param {Function} [options.onChange] Receives the path and its new value, undefined after removal.
 * @param {Function} [options.isOnline] A download fails while it returns false.
 */
export function createFakeFileSystem({
  files = new Map(),
  onChange,
  fetch = (...fetchArguments) => globalThis.fetch(...fetchArguments),
  isOnline = () => true,
  documentDirectoryPath = '/documents',
} = {}) {
  const disk = createFakeDisk({
    rootPath: documentDirectoryPath,
    files,
    onChange,
  });

  const describeEntry = path => ({
    path,
    size: disk.getSize(path),
    isFile: () => !disk.isDirectory(path),
    isDirectory: () => disk.isDirectory(path),
  });

  return {
    DocumentDirectoryPath: documentDirectoryPath,
    ...createFakeDownloader({disk, fetch, isOnline}),
    exists: async path => disk.hasEntry(path),
    stat: async path => describeEntry(path),
    mkdir: async path => disk.makeDirectory(path),
    unlink: async path => disk.removeEntry(path),
    moveFile: async (sourcePath, targetPath) =>
      disk.moveEntry(sourcePath, targetPath),
    getFSInfo: async () => ({freeSpace: disk.getFreeBytes()}),

    readdir: async path =>
      disk
        .listChildren(path)
        .map(childPath => childPath.slice(path.length + 1)),

    readFile: async (path, encoding = 'utf8') =>
      CODECS[encoding].toText(disk.readFile(path)),

    writeFile: async (path, text, encoding = 'utf8') =>
      disk.writeFile(path, CODECS[encoding].toBytes(text)),

    async appendFile(path, text, encoding = 'utf8') {
      const existingParts = disk.hasEntry(path) ? [disk.readFile(path)] : [];
      disk.writeFile(
        path,
        concatenateBytes([...existingParts, CODECS[encoding].toBytes(text)]),
      );
    },

    async hash(path, algorithm) {
      if (algorithm !== 'sha256') {
        throw new Error(`unsupported algorithm=${algorithm}`);
      }
      return bytesToHex(sha256(disk.readFile(path)));
    },

    // The members below are not part of react-native-fs.
    disk,
    setFreeBytes: disk.setFreeBytes,
    readBytes: path => files.get(path) ?? undefined,
    readJsonFile: async path => JSON.parse(strFromU8(disk.readFile(path))),
  };
}
