import {logger} from '../logger';
import {rejectOnAbort, throwIfAborted} from './abortable';
import {ArtifactGoneError, DownloadError} from './DownloadError';
import {isFullDiskError} from './freeSpace';
import {retryOnNetworkError} from './retryOnNetworkError';
import {transferArchive, verifyArchive} from './transferArchive';
import {SUPPORTED_FORMAT_VERSION} from './versions';

/** Resolves to the newest known entry, or to null when the server has not published `id`. */
function fetchManifestEntry({manifestSource}, {id, signal}) {
  return retryOnNetworkError(async () => {
    const isRefreshed = await rejectOnAbort(
      manifestSource.refreshManifest(),
      signal,
    );
    const entry = manifestSource.getEntry(id);
    if (entry === null && !isRefreshed) {
      throw new DownloadError(`no manifest entry is known for id=${id}`, {
        code: 'network',
      });
    }
    return entry;
  }, signal);
}

async function downloadAndInstall(dependencies, job, artifact) {
  const {files, clock} = dependencies;
  const {id, signal, itemRecord, installer, onProgress, onActivity} = job;
  if (artifact.formatVersion > SUPPORTED_FORMAT_VERSION) {
    throw new DownloadError(
      `unsupported formatVersion=${artifact.formatVersion}`,
      {code: 'appOutdated'},
    );
  }
  const archivePath = files.getArchivePath(id, artifact.sha256);
  const archive = {artifact, archivePath, signal};

  const {request} = itemRecord.getRecord();
  if (request.artifact !== artifact) {
    // An archive that the stored record does not name is an orphan after a kill.
    await itemRecord.commitRecord({request: {...request, artifact}}, signal);
  }
  await files.createDirectories(id);
  await transferArchive(dependencies, {...archive, onProgress});

  onActivity('verifying');
  await verifyArchive(dependencies, archive);

  onActivity('installing');
  await installer.installArchive(archive);
  const installedAt = new Date(clock.now()).toISOString();
  await itemRecord.commitRecord(
    {installed: {...artifact, installedAt}, request: null},
    signal,
  );
}

async function fulfilRequest(dependencies, job) {
  const {signal, itemRecord} = job;
  throwIfAborted(signal);
  const {request} = itemRecord.getRecord();
  // A started transfer keeps its version: the server keeps old files for a while.
  const artifact =
    request.artifact !== null && job.downloadedBytes > 0
      ? request.artifact
      : await fetchManifestEntry(dependencies, job);
  throwIfAborted(signal);
  if (artifact !== null && job.isArtifactNeeded(artifact)) {
    await downloadAndInstall(dependencies, job, artifact);
  } else {
    await itemRecord.updateRecord({request: null});
  }
}

async function describeError({fileSystem}, error) {
  if (error.missingBytes !== undefined) {
    return {code: 'storage', missingBytes: error.missingBytes};
  }
  if (error instanceof DownloadError || error.code === 'appOutdated') {
    return {code: error.code};
  }
  const isDiskFull = await isFullDiskError(fileSystem, error);
  return {code: isDiskFull ? 'storage' : 'install'};
}

/** Resolves to the changes to the item's record that `error` calls for. */
async function getFailureChanges(dependencies, {id, itemRecord}, error) {
  const {request} = itemRecord.getRecord();
  const isSuperseded =
    error instanceof ArtifactGoneError &&
    dependencies.manifestSource.getEntry(id)?.sha256 !==
      request.artifact.sha256;
  if (isSuperseded) {
    // With no error recorded, the next job starts on the current version.
    return {request: {...request, artifact: null}};
  }
  const description = await describeError(dependencies, error);
  return description.code === 'appOutdated'
    ? {error: description, request: null}
    : {error: description};
}

/**
 * Carries one item's request through transfer, verification and installation,
 * and writes the outcome to its record. An abort records nothing, and leaves
 * the archive for the next job.
 */
export async function runDownloadJob(dependencies, job) {
  const {id, signal, itemRecord} = job;
  try {
    await fulfilRequest(dependencies, job);
  } catch (error) {
    if (signal.aborted) {
      return;
    }
    logger.warn(`Download failed for id=${id}`, error);
    const changes = await getFailureChanges(dependencies, job, error);
    if (!signal.aborted) {
      await itemRecord.updateRecord(changes);
    }
  }
}
