import {joinUrl} from '../api/joinUrl';
import {createStore} from '../createStore';

export function createConnectivityService({netInfo, apiBaseUrl}) {
  const store = createStore({isOnline: false, isCellular: false});
  let unsubscribe = null;

  function applyNetworkState({type, isConnected, isInternetReachable}) {
    store.setState({
      // NetInfo reports null while it does not know yet.
      isOnline: isConnected !== false && isInternetReachable !== false,
      isCellular: type === 'cellular',
    });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    async initialize() {
      // `configure` drops existing listeners. Without it, iOS probes a Google host.
      netInfo.configure({reachabilityUrl: joinUrl(apiBaseUrl, '/health')});
      unsubscribe = netInfo.addEventListener(applyNetworkState);
      applyNetworkState(await netInfo.fetch());
    },

    dispose() {
      unsubscribe?.();
    },
  };
}
