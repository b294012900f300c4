import {throwIfAborted, waitForDelay} from './abortable';

const RETRY_DELAYS_MS = [1000, 2000, 4000];

/**
 * Runs `operation`, and retries it up to three times while it rejects with the
 * code 'network'. Going offline aborts `signal`, so it spends no retry.
 */
export async function retryOnNetworkError(operation, signal) {
  for (let retryCount = 0; ; retryCount += 1) {
    throwIfAborted(signal);
    try {
      return await operation();
    } catch (error) {
      if (error.code !== 'network' || retryCount === RETRY_DELAYS_MS.length) {
        throw error;
      }
    }
    await waitForDelay(RETRY_DELAYS_MS[retryCount], signal);
  }
}
