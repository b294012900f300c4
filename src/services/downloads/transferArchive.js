import {rejectOnAbort, throwIfAborted} from './abortable';
import {downloadChunk} from './downloadChunk';
import {ArtifactGoneError, DownloadError} from './DownloadError';
import {requireFreeSpace} from './freeSpace';
import {retryOnNetworkError} from './retryOnNetworkError';

/**
 * Downloads the bytes of `artifact` that the file at `archivePath` lacks.
 * Every chunk has its own retries, so progress resets the count.
 */
export async function transferArchive(
  dependencies,
  {artifact, archivePath, signal, onProgress},
) {
  const {fileSystem, files, manifestSource} = dependencies;
  let byteOffset = await files.getFileSize(archivePath);
  const requireTransferSpace = () =>
    requireFreeSpace(fileSystem, artifact.sizeBytes, byteOffset);

  async function attemptChunk() {
    try {
      return await downloadChunk(dependencies, {
        artifact,
        archivePath,
        byteOffset,
        signal,
      });
    } catch (error) {
      throwIfAborted(signal);
      if (error instanceof ArtifactGoneError) {
        await rejectOnAbort(manifestSource.refreshManifest(), signal);
      }
      // react-native-fs reports a full disk like a dropped connection.
      await requireTransferSpace();
      throw error;
    }
  }

  if (byteOffset < artifact.sizeBytes) {
    await requireTransferSpace();
  }
  while (byteOffset < artifact.sizeBytes) {
    byteOffset = await retryOnNetworkError(attemptChunk, signal);
    onProgress(byteOffset);
  }
}

/** Removes the archive on a mismatch, so that the next attempt starts at byte 0. */
export async function verifyArchive(
  {fileSystem, files},
  {artifact, archivePath},
) {
  const actualSha256 = await fileSystem.hash(archivePath, 'sha256');
  if (actualSha256 !== artifact.sha256) {
    await files.removePath(archivePath);
    throw new DownloadError(
      `sha256 mismatch for url=${artifact.url}: expected ${artifact.sha256}, actual ${actualSha256}`,
      {code: 'checksum'},
    );
  }
}
