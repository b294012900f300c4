// React Native's AbortSignal has no `throwIfAborted`, `reason` or `timeout`.

const createAbortError = () => new Error('operation aborted');

export function throwIfAborted(signal) {
  if (signal.aborted) {
    throw createAbortError();
  }
}

/** Settles like `promise`, or rejects as soon as `signal` aborts. */
export function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createAbortError());
    signal.addEventListener('abort', handleAbort);
    promise
      .then(resolve, reject)
      .then(() => signal.removeEventListener('abort', handleAbort));
    if (signal.aborted) {
      handleAbort();
    }
  });
}

export function waitForDelay(delayMs, signal) {
  let timerId;
  const delay = new Promise(resolve => {
    timerId = setTimeout(resolve, delayMs);
  });
  return rejectOnAbort(delay, signal).finally(() => clearTimeout(timerId));
}

export function rejectOnTimeout(promise, timeoutMs) {
  let timerId;
  const timeout = new Promise((resolve, reject) => {
    timerId = setTimeout(
      () => reject(new Error(`no result within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timerId));
}
