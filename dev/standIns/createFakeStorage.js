/** An in-memory AsyncStorage. Passing the same `entries` map again simulates a restart. */
export function createFakeStorage(entries = new Map()) {
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async keys => keys.map(key => [key, entries.get(key) ?? null]),
    async setItem(key, text) {
      if (typeof text !== 'string') {
        throw new TypeError(
          `value for key=${key} must be a string, actual ${typeof text}`,
        );
      }
      entries.set(key, text);
    },
    async removeItem(key) {
      entries.delete(key);
    },
  };
}
