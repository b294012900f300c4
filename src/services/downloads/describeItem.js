import {isNewerArtifact} from './versions';

/**
 * @typedef {object} DownloadItem
 * @property {'guide' | 'coast' | 'central' | 'north'} id
 * @property {'not_downloaded' | 'downloading' | 'downloaded' | 'update_available' | 'failed'} state
 * @property {null | 'queued' | 'transferring' | 'waitingForNetwork' | 'waitingForWifi' | 'verifying' | 'installing'} activity
 * @property {number} progress From 0 to 1.
 * @property {number} downloadedBytes
 * @property {object | null} remote The last known manifest entry.
 * @property {object | null} installed A manifest entry with `installedAt` and `directory`. It is usable while an update runs or fails.
 * @property {{code: string, missingBytes?: number} | null} error
 */

const UNREADABLE_INSTALLATION_ERROR = {code: 'install'};

function getState({activity, error, installed, remote}) {
  if (activity !== null) {
    return 'downloading';
  }
  if (error !== null) {
    return 'failed';
  }
  if (installed === null) {
    return 'not_downloaded';
  }
  return remote !== null && isNewerArtifact(remote, installed)
    ? 'update_available'
    : 'downloaded';
}

function getProgress({request, installed, downloadedBytes}, {state, activity}) {
  if (request?.artifact) {
    const progress = Math.min(downloadedBytes / request.artifact.sizeBytes, 1);
    return {progress, downloadedBytes};
  }
  return state === 'downloaded' || activity === 'installing'
    ? {progress: 1, downloadedBytes: installed?.sizeBytes ?? 0}
    : {progress: 0, downloadedBytes: 0};
}

function getError({error, isInstallationUnreadable}) {
  return (
    error ?? (isInstallationUnreadable ? UNREADABLE_INSTALLATION_ERROR : null)
  );
}

const isSameInstallation = (first, second) =>
  first?.sha256 === second.sha256 && first.installedAt === second.installedAt;

/**
 * The state that screens see. It returns `previous`, or reuses its `installed`,
 * when that is unchanged, so that progress re-renders one row and no map.
 *
 * @returns {DownloadItem}
 */
export function describeItem(item, {remote, waitReason, previous}) {
  const status = item.getStatus();
  const activity =
    status.jobActivity ??
    (item.isRequested() ? (waitReason ?? 'queued') : null);
  const error = activity === null ? getError(status) : null;
  const installed =
    status.installed &&
    (isSameInstallation(previous?.installed, status.installed)
      ? previous.installed
      : {
          ...status.installed,
          directory: item.getDirectory(status.installed.sha256),
        });
  const state = getState({activity, error, installed, remote});

  const description = {
    id: item.id,
    state,
    activity,
    ...getProgress(status, {state, activity}),
    remote,
    installed,
    error,
  };
  const isUnchanged = Object.keys(description).every(
    key => description[key] === previous?.[key],
  );
  return isUnchanged ? previous : description;
}
