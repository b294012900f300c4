/**
 * Holds one immutable state object. `getState` and `subscribe` fit React's
 * `useSyncExternalStore`; `setState` merges its argument into the state.
 */
export function createStore(initialState) {
  let state = initialState;
  const listeners = new Set();

  return {
    getState: () => state,
    setState(changes) {
      const isChanged = Object.keys(changes).some(
        key => changes[key] !== state[key],
      );
      if (isChanged) {
        state = {...state, ...changes};
        listeners.forEach(listener => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
