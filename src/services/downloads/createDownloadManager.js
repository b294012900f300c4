import {createStore} from '../createStore';
import {createDownloadFiles} from './createDownloadFiles';
import {createDownloadItem} from './createDownloadItem';
import {createManifestSource} from './createManifestSource';
import {createThrottle} from './createThrottle';
import {describeItem} from './describeItem';
import {getFreeBytes} from './freeSpace';
import {GUIDE_ID, ITEM_IDS} from './itemIds';

const PROGRESS_INTERVAL_MS = 200;

/**
 * Downloads the guide and the map packs, one at a time; see docs/downloads.md.
 * Commands do not reject: a failure appears in the item's state.
 */
export function createDownloadManager({
  fileSystem,
  zipArchive,
  apiClient,
  persistence,
  connectivity,
  settings,
  clock,
  guideInstaller,
}) {
  const files = createDownloadFiles({fileSystem, clock});
  const manifestSource = createManifestSource({apiClient, persistence});
  const progressThrottle = createThrottle(publishState, PROGRESS_INTERVAL_MS);
  const items = ITEM_IDS.map(id =>
    createDownloadItem(
      {
        fileSystem,
        zipArchive,
        apiClient,
        persistence,
        clock,
        files,
        manifestSource,
      },
      {
        id,
        contentInstaller: id === GUIDE_ID ? guideInstaller : null,
        onChange: updateSchedule,
        onProgress: progressThrottle.requestCall,
        onFilesChange: refreshFreeBytes,
      },
    ),
  );
  const store = createStore({
    items: {},
    freeBytes: null,
    manifestStatus: 'idle',
    isCellularPromptVisible: false,
  });
  let subscriptions = [];
  let isActive = false;
  let wasOnline = false;

  const getItem = id => items[ITEM_IDS.indexOf(id)];

  function getWaitReason(item) {
    const {request, downloadedBytes} = item.getStatus();
    const isArchiveComplete = downloadedBytes === request?.artifact?.sizeBytes;
    if (!item.isRequested() || isArchiveComplete) {
      return null;
    }
    const {isOnline, isCellular} = connectivity.getState();
    if (!isOnline) {
      return 'waitingForNetwork';
    }
    const isWifiRequired =
      settings.getState().wifiOnly && request.cellularChoice !== 'allow';
    return isCellular && isWifiRequired ? 'waitingForWifi' : null;
  }

  const listPromptedItems = () =>
    items.filter(
      item =>
        getWaitReason(item) === 'waitingForWifi' &&
        item.getStatus().request.cellularChoice === null,
    );

  function publishState() {
    const previousItems = store.getState().items;
    const descriptions = items.map(item =>
      describeItem(item, {
        remote: manifestSource.getEntry(item.id),
        waitReason: getWaitReason(item),
        previous: previousItems[item.id],
      }),
    );
    store.setState({
      items: descriptions.every(item => item === previousItems[item.id])
        ? previousItems
        : Object.fromEntries(descriptions.map(item => [item.id, item])),
      manifestStatus: manifestSource.getStatus(),
      isCellularPromptVisible: listPromptedItems().length > 0,
    });
  }

  /** Pauses the running job when it has to wait, or starts the first one that can run. */
  function updateSchedule() {
    if (!isActive) {
      return;
    }
    const runningItem = items.find(item => item.hasJob());
    if (runningItem === undefined) {
      items
        .find(item => item.isRequested() && getWaitReason(item) === null)
        ?.startJob();
    } else if (getWaitReason(runningItem) !== null) {
      runningItem.abortJob();
    }
    publishState();
  }

  async function refreshFreeBytes() {
    store.setState({freeBytes: await getFreeBytes(fileSystem)});
    updateSchedule();
  }

  function handleConnectivityChange() {
    const {isOnline} = connectivity.getState();
    if (isOnline && !wasOnline) {
      manifestSource.refreshManifest();
    }
    wasOnline = isOnline;
    updateSchedule();
  }

  async function answerCellularPrompt(cellularChoice) {
    await Promise.all(
      listPromptedItems().map(item => item.setCellularChoice(cellularChoice)),
    );
  }

  publishState();

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    /** Resolves once the installed items are known; activation, clean-up and transfers go on. */
    async initialize() {
      await Promise.all([
        manifestSource.loadManifest(),
        files.removeChunks(),
        refreshFreeBytes(),
        ...items.map(item => item.loadItem()),
      ]);
      items.forEach(item => item.scheduleReconciliation());
      subscriptions = [
        manifestSource.subscribe(publishState),
        settings.subscribe(updateSchedule),
        connectivity.subscribe(handleConnectivityChange),
      ];
      isActive = true;
      handleConnectivityChange();
    },

    /** Also reads the free space again. */
    async refreshManifest() {
      await Promise.all([manifestSource.refreshManifest(), refreshFreeBytes()]);
    },

    /** Download, Update and Retry. Resolves once the request is stored. */
    startDownload: id => getItem(id).requestDownload(),

    /** Requests those of `ids` that are missing, failed or out of date. */
    async startAllDownloads(ids = ITEM_IDS) {
      await Promise.all(
        items
          .filter(item => ids.includes(item.id))
          .map(item => item.requestDownload()),
      );
    },

    /** Drops the partial file and any error. An installed version stays. */
    cancelDownload: id => getItem(id).cancelDownload(),
    deleteItem: id => getItem(id).deleteItem(),

    // An answer covers the downloads that were asked about, not later ones.
    allowCellular: () => answerCellularPrompt('allow'),
    waitForWifi: () => answerCellularPrompt('wait'),

    dispose() {
      isActive = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
      progressThrottle.dispose();
      items.forEach(item => item.dispose());
    },
  };
}
