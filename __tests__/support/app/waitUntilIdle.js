import {act} from '@testing-library/react-native';

const TIMER_STEP_MS = 250;
const MAX_ROUND_COUNT = 100;

const pendingRequests = new Set();
let requestCount = 0;
let commitCount = 0;

export const getCommitCount = () => commitCount;

export function recordCommit() {
  commitCount += 1;
}

/** Makes `waitUntilIdle` wait for `requestPromise`, and returns it. */
export function trackRequest(requestPromise) {
  requestCount += 1;
  pendingRequests.add(requestPromise);
  return requestPromise.finally(() => pendingRequests.delete(requestPromise));
}

/**
 * Runs `action`, then requests and fake timers, until a round causes no request
 * and no React commit. Timers move only between requests, so neither a result nor
 * a timeout depends on the speed of the machine.
 */
export async function waitUntilIdle(action = () => {}) {
  await act(async () => {
    action();
  });
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex += 1) {
    const previousActivityCount = requestCount + commitCount;
    await act(async () => {
      await Promise.allSettled(pendingRequests);
      await jest.advanceTimersByTimeAsync(TIMER_STEP_MS);
    });
    if (requestCount + commitCount === previousActivityCount) {
      return;
    }
  }
  throw new Error(`the app is not idle after roundCount=${MAX_ROUND_COUNT}`);
}
