/** A clock that stands still until a test moves it. */
export function createFakeClock(isoTime) {
  let timestamp = Date.parse(isoTime);
  return {
    now: () => timestamp,
    advanceTime(durationMs) {
      timestamp += durationMs;
    },
  };
}
