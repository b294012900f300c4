/** React Native's AppState, with changes that the caller triggers. */
export function createFakeAppState() {
  const listeners = new Set();
  return {
    addEventListener(eventName, listener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
    setAppState: state => listeners.forEach(listener => listener(state)),
  };
}
