import {createStore} from '../createStore';
import {MINUTE_MS} from './durations';
import {getLocalTime} from './localTime';

/** Publishes the time once a minute, so that opening states and ages change on an open screen. */
export function createTimeService({clock}) {
  const store = createStore({timestamp: 0, localTime: null, today: null});
  let timeoutId;

  function refreshTime() {
    const timestamp = clock.now();
    const localTime = getLocalTime(timestamp);
    store.setState({timestamp, localTime, today: localTime.date});
    clearTimeout(timeoutId);
    timeoutId = setTimeout(refreshTime, MINUTE_MS - (timestamp % MINUTE_MS));
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    refreshTime,
    dispose: () => clearTimeout(timeoutId),
  };
}
