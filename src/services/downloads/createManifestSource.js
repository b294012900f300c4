import {manifestSchema} from '../api/responseSchemas';
import {createStore} from '../createStore';
import {logger} from '../logger';
import {GUIDE_ID} from './itemIds';

const MANIFEST_KEY = 'downloads/manifest';

/** The last known manifest. It is stored, so that sizes and updates show offline. */
export function createManifestSource({apiClient, persistence}) {
  const store = createStore({manifest: null, status: 'idle'});
  let pendingRefresh = null;

  async function fetchManifest() {
    const manifest = await apiClient.getManifest();
    const isChanged =
      JSON.stringify(manifest) !== JSON.stringify(store.getState().manifest);
    if (isChanged) {
      store.setState({manifest});
      await persistence
        .writeValue(MANIFEST_KEY, manifest)
        .catch(error => logger.warn('Could not store the manifest', error));
    }
  }

  function endRefresh(status) {
    pendingRefresh = null;
    store.setState({status});
    return status === 'ready';
  }

  return {
    subscribe: store.subscribe,
    getStatus: () => store.getState().status,

    /** Null while `id` is unpublished or no manifest is known. */
    getEntry(id) {
      const {manifest} = store.getState();
      const entry =
        id === GUIDE_ID
          ? manifest?.bundle
          : manifest?.regions.find(region => region.id === id);
      return entry ?? null;
    },

    async loadManifest() {
      store.setState({
        manifest: await persistence.readValue(MANIFEST_KEY, manifestSchema),
      });
    },

    /** Resolves to whether it succeeded. Concurrent calls share one request. */
    refreshManifest() {
      pendingRefresh ??= fetchManifest().then(
        () => endRefresh('ready'),
        () => endRefresh('error'),
      );
      store.setState({status: 'loading'});
      return pendingRefresh;
    },
  };
}
