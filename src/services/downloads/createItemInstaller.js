import {throwIfAborted} from './abortable';
import {requireFreeSpace} from './freeSpace';

/**
 * Unpacks, activates and removes the installations of one item.
 * `contentInstaller` is the guide service, or null for a map pack, whose files
 * need no further step. A guide database exists only while its directory
 * does, so removing orphan directories also removes every orphan database.
 */
export function createItemInstaller(
  {fileSystem, zipArchive, files},
  {id, contentInstaller},
) {
  const stagingDirectory = files.getStagingDirectory(id);

  const getDirectory = sha256 => files.getInstallationDirectory(id, sha256);
  const toInstallation = ({version, sha256}) => ({
    version,
    sha256,
    directory: getDirectory(sha256),
  });

  async function removeInstallation(sha256) {
    await contentInstaller?.discardInstallation(sha256);
    if (await fileSystem.exists(getDirectory(sha256))) {
      await files.removePath(stagingDirectory);
      await fileSystem.moveFile(getDirectory(sha256), stagingDirectory);
    }
    await files.removePath(stagingDirectory);
  }

  async function unzipArchive(archivePath, signal) {
    throwIfAborted(signal);
    // The library's own `signal` option rejects while files are still being written.
    const cancelUnzip = () => zipArchive.cancel();
    signal.addEventListener('abort', cancelUnzip);
    try {
      await zipArchive.unzip(archivePath, stagingDirectory);
    } finally {
      signal.removeEventListener('abort', cancelUnzip);
    }
    throwIfAborted(signal);
  }

  /** Safe to repeat. `artifact` is null when nothing is installed. */
  async function activateArtifact(artifact) {
    await contentInstaller?.activateInstallation(
      artifact && toInstallation(artifact),
    );
  }

  return {
    getDirectory,
    activateArtifact,
    removeInstallation,
    hasFiles: sha256 => fileSystem.exists(getDirectory(sha256)),

    /** Leaves the previous installation on disk, so that it can be activated again. */
    async installArchive({artifact, archivePath, signal}) {
      throwIfAborted(signal);
      await removeInstallation(artifact.sha256);
      await requireFreeSpace(fileSystem, artifact.unpackedSizeBytes);
      await unzipArchive(archivePath, signal);
      await fileSystem.moveFile(
        stagingDirectory,
        getDirectory(artifact.sha256),
      );
      await contentInstaller?.prepareInstallation(toInstallation(artifact));
      throwIfAborted(signal);
      await activateArtifact(artifact);
    },

    async removeOrphans(references) {
      const {sha256s, paths} = await files.listOrphans(id, references);
      for (const path of paths) {
        await files.removePath(path);
      }
      for (const sha256 of sha256s) {
        await removeInstallation(sha256);
      }
    },
  };
}
