import {logger} from '../logger';

const STORAGE_FORMAT_VERSION = 1;
const UNREADABLE_KEY_PREFIX = 'unreadable/';

/**
 * Stores JSON values in AsyncStorage, each wrapped with the format version.
 * A value that cannot be parsed is reported as absent, and is copied to
 * `unreadable/<key>/<timestamp>` before its key is next written or removed.
 */
export function createPersistence({storage, clock}) {
  const unreadableTexts = new Map();

  function parseEntry(key, text, schema) {
    if (text === null) {
      return null;
    }
    try {
      const {formatVersion, value} = JSON.parse(text);
      if (formatVersion !== STORAGE_FORMAT_VERSION) {
        throw new Error(`unsupported formatVersion=${formatVersion}`);
      }
      return schema.parse(value);
    } catch (error) {
      logger.warn(`Unreadable stored value for key=${key}`, error.name);
      unreadableTexts.set(key, text);
      return null;
    }
  }

  async function preserveUnreadableText(key) {
    if (unreadableTexts.has(key)) {
      await storage.setItem(
        `${UNREADABLE_KEY_PREFIX}${key}/${clock.now()}`,
        unreadableTexts.get(key),
      );
      unreadableTexts.delete(key);
    }
  }

  async function listKeys(keyPrefix) {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(keyPrefix));
  }

  async function readEntries(keyPrefix) {
    const keys = await listKeys(keyPrefix);
    return keys.length > 0 ? storage.multiGet(keys) : [];
  }

  return {
    listKeys,

    /** Resolves to the UTF-8 size of the values whose key starts with `keyPrefix`. */
    async getSizeBytes(keyPrefix) {
      const entries = await readEntries(keyPrefix);
      return new TextEncoder().encode(entries.map(([, text]) => text).join(''))
        .length;
    },

    /** Resolves to the value as parsed by the zod `schema`, or null. */
    async readValue(key, schema) {
      return parseEntry(key, await storage.getItem(key), schema);
    },

    /** Resolves to every readable value whose key starts with `keyPrefix`. */
    async readValues(keyPrefix, schema) {
      const entries = await readEntries(keyPrefix);
      return entries
        .map(([key, text]) => parseEntry(key, text, schema))
        .filter(value => value !== null);
    },

    async writeValue(key, value) {
      await preserveUnreadableText(key);
      await storage.setItem(
        key,
        JSON.stringify({formatVersion: STORAGE_FORMAT_VERSION, value}),
      );
    },

    async removeValue(key) {
      await preserveUnreadableText(key);
      await storage.removeItem(key);
    },
  };
}
