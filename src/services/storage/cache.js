/** Values under this prefix can be fetched again; "Clear cache" removes them and nothing else. */
export const CACHE_KEY_PREFIX = 'cache/';

export function getCacheSizeBytes(persistence) {
  return persistence.getSizeBytes(CACHE_KEY_PREFIX);
}

export async function clearCache(persistence) {
  const keys = await persistence.listKeys(CACHE_KEY_PREFIX);
  await Promise.all(keys.map(persistence.removeValue));
}
