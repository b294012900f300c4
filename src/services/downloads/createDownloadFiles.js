import {logger} from '../logger';

const SHA256_PATTERN = /^[0-9a-f]{64}$/;

const getArchiveName = sha256 => `${sha256}.part`;

/**
 * The layout of `<documents>/downloads`:
 *
 *     chunks/<unique name>    the response to one Range request
 *     <id>/<sha256>.part      an archive, partial or complete
 *     <id>/staging/           being unpacked or being deleted
 *     <id>/<sha256>/          an installation
 *
 * An installation appears and disappears by a rename, so it is always whole.
 * No path is stored: the iOS documents directory moves between launches.
 */
export function createDownloadFiles({fileSystem, clock}) {
  const rootDirectory = `${fileSystem.DocumentDirectoryPath}/downloads`;
  const chunkDirectory = `${rootDirectory}/chunks`;
  let chunkCount = 0;

  const getItemPath = (id, name) => `${rootDirectory}/${id}/${name}`;
  const getArchivePath = (id, sha256) =>
    getItemPath(id, getArchiveName(sha256));
  const getStagingDirectory = id => getItemPath(id, 'staging');

  async function removePath(path) {
    if (await fileSystem.exists(path)) {
      await fileSystem.unlink(path);
    }
  }

  /** For clean-up that the next start repeats, and whose failure must stop nothing. */
  const tryRemovePath = path =>
    removePath(path).catch(error =>
      logger.warn(`Could not remove path=${path}`, error),
    );

  return {
    getArchivePath,
    getStagingDirectory,
    getInstallationDirectory: getItemPath,
    removePath,
    tryRemovePath,
    removeChunks: () => tryRemovePath(chunkDirectory),

    async createDirectories(id) {
      await fileSystem.mkdir(rootDirectory, {
        NSURLIsExcludedFromBackupKey: true,
      });
      await fileSystem.mkdir(chunkDirectory);
      await fileSystem.mkdir(`${rootDirectory}/${id}`);
    },

    /** Unique, because a stopped request can still write to its file. */
    createChunkPath() {
      chunkCount += 1;
      return `${chunkDirectory}/${clock.now()}-${chunkCount}`;
    },

    async getFileSize(path) {
      return (await fileSystem.exists(path))
        ? (await fileSystem.stat(path)).size
        : 0;
    },

    /** Lists the installations and other paths of `id` that are neither installed nor requested. */
    async listOrphans(id, {installedSha256s, requestedSha256}) {
      const itemDirectory = `${rootDirectory}/${id}`;
      const names = (await fileSystem.exists(itemDirectory))
        ? await fileSystem.readdir(itemDirectory)
        : [];
      const orphanNames = names.filter(
        name =>
          !installedSha256s.includes(name) &&
          name !== getArchiveName(requestedSha256),
      );
      return {
        sha256s: orphanNames.filter(name => SHA256_PATTERN.test(name)),
        paths: orphanNames
          .filter(name => !SHA256_PATTERN.test(name))
          .map(name => getItemPath(id, name)),
      };
    },
  };
}
