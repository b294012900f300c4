import {clear, createStore, entries, promisifyRequest} from 'idb-keyval';

const STORE_NAMES = ['files', 'databases'];

const openStore = name => createStore(`putokaz-${name}`, name);

/**
 * A Map restored from IndexedDB, and `onChange(key, value)` to mirror a change to
 * it, so that the stand-ins' data survives a reload. An undefined value deletes.
 * `flush()` resolves once every change so far is stored.
 */
export async function openMirroredMap(name) {
  const runTransaction = openStore(name);
  let pendingChanges = new Map();
  let lastWrite = Promise.resolve();

  function writePendingChanges() {
    const changes = pendingChanges;
    pendingChanges = new Map();
    return runTransaction('readwrite', store => {
      changes.forEach((value, key) =>
        value === undefined ? store.delete(key) : store.put(value, key),
      );
      return promisifyRequest(store.transaction);
    });
  }

  return {
    map: new Map(await entries(runTransaction)),
    flush: () => lastWrite,
    onChange(key, value) {
      if (pendingChanges.size === 0) {
        lastWrite = lastWrite.then(writePendingChanges);
      }
      pendingChanges.set(key, value);
    },
  };
}

export function eraseMirroredMaps() {
  return Promise.all(STORE_NAMES.map(name => clear(openStore(name))));
}
