/** @react-native-community/netinfo, with a network that the caller sets. */
export function createFakeNetInfo(initialType = 'wifi') {
  const listeners = new Set();
  let state;

  /**
   * @param {'wifi' | 'cellular' | 'none'} type
   * @param {{isInternetReachable?: boolean | null}} [overrides]
   */
  function setNetworkType(type, overrides = {}) {
    const isConnected = type !== 'none';
    state = {type, isConnected, isInternetReachable: isConnected, ...overrides};
    listeners.forEach(listener => listener(state));
  }
  setNetworkType(initialType);

  return {
    // The library also drops every listener when it is configured.
    configure: () => listeners.clear(),
    fetch: async () => state,
    addEventListener(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },

    setNetworkType,
    getNetworkType: () => state.type,
  };
}
