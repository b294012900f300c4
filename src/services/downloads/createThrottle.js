/** `requestCall` calls `callback` at most once per interval, and never drops the last request. */
export function createThrottle(callback, intervalMs) {
  let timerId = null;
  let isCallPending = false;

  function requestCall() {
    isCallPending = timerId !== null;
    if (isCallPending) {
      return;
    }
    timerId = setTimeout(() => {
      timerId = null;
      if (isCallPending) {
        requestCall();
      }
    }, intervalMs);
    callback();
  }

  return {requestCall, dispose: () => clearTimeout(timerId)};
}
