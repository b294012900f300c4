export const CACHE_TTL_MS = 1000;

/**
 * Returns a function that shares one result of `loadValue()` among the calls of
 * one second. A rejection is shared too, which limits the load on a failing database.
 */
export function memoizeWithTtl(clock, loadValue) {
  let entry;
  return function getValue() {
    const now = clock.now();
    // The absolute difference also expires the entry when the clock is set back.
    if (!entry || Math.abs(now - entry.loadedAt) >= CACHE_TTL_MS) {
      entry = {loadedAt: now, valuePromise: loadValue()};
    }
    return entry.valuePromise;
  };
}

/** Returns a function whose concurrent calls share one `loadValue()`. Nothing is kept after it settles. */
export function coalesceCalls(loadValue) {
  let pendingPromise = null;
  return function getValue() {
    pendingPromise ??= loadValue().finally(() => {
      pendingPromise = null;
    });
    return pendingPromise;
  };
}
