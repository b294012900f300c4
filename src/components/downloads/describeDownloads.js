import {joinParts} from '../../localization/joinParts';

function describeProgress(
  {activity, downloadedBytes, sizeBytes},
  {t, formatSize},
) {
  return activity === 'transferring' && sizeBytes > 0
    ? t('downloads.progress', {
        downloaded: formatSize(downloadedBytes),
        size: formatSize(sizeBytes),
      })
    : t(`downloads.activities.${activity}`);
}

function describeError({error, downloadedBytes}, {t, formatSize}) {
  if (error.code === 'network' && downloadedBytes > 0) {
    return t('downloads.errors.networkWithProgress', {
      size: formatSize(downloadedBytes),
    });
  }
  if (error.code === 'storage' && error.missingBytes) {
    return t('downloads.errors.storageWithSize', {
      size: formatSize(error.missingBytes),
    });
  }
  return t(`downloads.errors.${error.code}`);
}

/** The status line of a download card. The version is named only when the card has one item. */
export function describeDownloads(items, summary, locale) {
  const {t, formatSize} = locale;
  if (summary.state === 'downloading') {
    return describeProgress(summary, locale);
  }
  if (summary.error) {
    return describeError(summary, locale);
  }
  const isDownloaded = summary.state === 'downloaded';
  const sizeBytes = isDownloaded ? summary.sizeBytes : summary.remainingBytes;
  const version =
    items.length === 1 &&
    (isDownloaded ? items[0].installed : items[0].remote)?.version;
  return joinParts(
    t(`downloads.states.${summary.state}`),
    sizeBytes > 0 && formatSize(sizeBytes),
    version && t('downloads.version', {version}),
  );
}
