const sumValues = (items, getValue) =>
  items.reduce((sum, item) => sum + getValue(item), 0);
const getSizeBytes = item => (item.remote ?? item.installed)?.sizeBytes ?? 0;

// When several items share one card, the first state in this list that any of them has is shown.
const STATE_PRECEDENCE = [
  'downloading',
  'failed',
  'not_downloaded',
  'update_available',
  'downloaded',
];

/** One state, size and progress for one or more download items. */
export function summarizeDownloads(items) {
  const state = STATE_PRECEDENCE.find(candidate =>
    items.some(item => item.state === candidate),
  );
  const activeItems = items.filter(item => item.state === 'downloading');
  const finishedItems = items.filter(item => item.state === 'downloaded');
  const sizeBytes = sumValues(items, getSizeBytes);
  const finishedBytes = sumValues(finishedItems, getSizeBytes);
  const downloadedBytes =
    finishedBytes +
    sumValues(items, item =>
      item.state === 'downloaded' ? 0 : item.downloadedBytes,
    );

  return {
    state,
    activity: (
      activeItems.find(item => item.activity !== 'queued') ?? activeItems[0]
    )?.activity,
    error: items.find(item => item.error)?.error,
    sizeBytes,
    remainingBytes: sizeBytes - finishedBytes,
    downloadedBytes,
    progress: sizeBytes === 0 ? 0 : downloadedBytes / sizeBytes,
  };
}
