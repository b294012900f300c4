import {logger} from '../logger';
import {createItemInstaller} from './createItemInstaller';
import {createItemRecord, EMPTY_RECORD} from './createItemRecord';
import {createTaskQueue} from '../createTaskQueue';
import {runDownloadJob} from './runDownloadJob';
import {isNewerArtifact} from './versions';

/**
 * One downloadable item. A command changes its record at once; everything that
 * touches its files runs in one queue, so commands never race with a job.
 */
export function createDownloadItem(
  dependencies,
  {id, contentInstaller, onChange, onProgress, onFilesChange},
) {
  const {files, persistence, manifestSource} = dependencies;
  const itemRecord = createItemRecord({id, persistence, onChange});
  const {getRecord, updateRecord, flushRecord} = itemRecord;
  const installer = createItemInstaller(dependencies, {id, contentInstaller});
  const enqueueTask = createTaskQueue();
  let job = null;
  let downloadedBytes = 0;
  let isInstallationUnreadable = false;
  let isDisposed = false;

  const isRequested = () =>
    getRecord().request !== null && getRecord().error === null;
  const isArtifactNeeded = artifact =>
    isInstallationUnreadable ||
    isNewerArtifact(artifact, getRecord().installed);
  const abortJob = () => job?.abortController.abort();

  async function measureArchive() {
    const artifact = getRecord().request?.artifact;
    const sizeBytes = artifact
      ? await files.getFileSize(files.getArchivePath(id, artifact.sha256))
      : 0;
    if (artifact === getRecord().request?.artifact) {
      downloadedBytes = sizeBytes;
    }
  }

  async function activateInstalled(installed) {
    try {
      await installer.activateArtifact(installed);
      isInstallationUnreadable = false;
    } catch (error) {
      logger.warn(`Could not activate id=${id}`, error);
      isInstallationUnreadable = installed !== null;
    }
  }

  /** After a failed write, the next start may use another installation than `record` names. */
  function listInstalledSha256s({installed}) {
    return installed === null
      ? []
      : [installed.sha256, itemRecord.getStoredRecord().installed?.sha256];
  }

  /** Makes the active installation and the files on disk agree with the record. */
  async function reconcileFiles() {
    if (isDisposed) {
      return;
    }
    const record = getRecord();
    await activateInstalled(record.installed);
    try {
      await measureArchive();
      await flushRecord();
      await installer.removeOrphans({
        installedSha256s: listInstalledSha256s(record),
        requestedSha256: record.request?.artifact?.sha256,
      });
    } catch (error) {
      logger.warn(`Could not clean up id=${id}`, error);
    }
    // A write that failed on a full disk may succeed now.
    await flushRecord();
    await onFilesChange();
  }

  async function runJob(currentJob) {
    const {signal} = currentJob.abortController;
    await reconcileFiles();
    await runDownloadJob(dependencies, {
      id,
      signal,
      itemRecord,
      installer,
      downloadedBytes,
      isArtifactNeeded,
      onActivity(activity) {
        currentJob.activity = activity;
        onChange();
      },
      onProgress(byteCount) {
        if (!signal.aborted) {
          downloadedBytes = byteCount;
          onProgress();
        }
      },
    });
    await reconcileFiles();
    job = null;
    onChange();
  }

  /** Download, Update and Retry. On an item that waits for Wi-Fi, it asks again. */
  async function requestDownload() {
    const {request, error} = getRecord();
    const remote = manifestSource.getEntry(id);
    const cellularChoice = request?.cellularChoice === 'allow' ? 'allow' : null;
    if (isRequested()) {
      await updateRecord({request: {...request, cellularChoice}});
    } else if (error !== null || remote === null || isArtifactNeeded(remote)) {
      const isResumable =
        remote !== null && request?.artifact?.sha256 === remote.sha256;
      const artifact = isResumable ? request.artifact : null;
      downloadedBytes = isResumable ? downloadedBytes : 0;
      await updateRecord({request: {artifact, cellularChoice}, error: null});
    } else {
      // The installation is current, but may have become unreadable since the start.
      await enqueueTask(reconcileFiles);
      if (isInstallationUnreadable) {
        await requestDownload();
      }
    }
  }

  function stopAndReset(changes) {
    abortJob();
    downloadedBytes = 0;
    updateRecord(changes);
    return enqueueTask(reconcileFiles);
  }

  /** A restored backup has the record but not the files. */
  async function forgetMissingInstallation() {
    const {installed} = getRecord();
    if (installed === null || (await installer.hasFiles(installed.sha256))) {
      return;
    }
    await installer
      .removeInstallation(installed.sha256)
      .catch(error => logger.warn(`Could not clean up id=${id}`, error));
    await updateRecord({
      installed: null,
      error: isRequested() ? null : {code: 'missingFiles'},
    });
  }

  return {
    id,
    isRequested,
    requestDownload,
    abortJob,
    hasJob: () => job !== null,
    getDirectory: installer.getDirectory,
    scheduleReconciliation: () => enqueueTask(reconcileFiles),

    getStatus: () => ({
      ...getRecord(),
      downloadedBytes,
      isInstallationUnreadable,
      jobActivity:
        job === null || job.abortController.signal.aborted
          ? null
          : job.activity,
    }),

    async loadItem() {
      await itemRecord.loadRecord();
      // The app may have been updated since.
      if (getRecord().error?.code === 'appOutdated') {
        await updateRecord({error: null});
      }
      await forgetMissingInstallation();
      await measureArchive();
    },

    startJob() {
      const currentJob = {
        abortController: new AbortController(),
        activity: 'transferring',
      };
      job = currentJob;
      enqueueTask(() => runJob(currentJob));
    },

    setCellularChoice: cellularChoice =>
      updateRecord({request: {...getRecord().request, cellularChoice}}),

    cancelDownload: () => stopAndReset({request: null, error: null}),

    deleteItem() {
      isInstallationUnreadable = false;
      return stopAndReset(EMPTY_RECORD);
    },

    dispose() {
      isDisposed = true;
      abortJob();
    },
  };
}
