import {createContext, useContext, useSyncExternalStore} from 'react';

export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}

/**
 * Subscribes to the state of one service. The component re-renders only when the
 * result of `selectValue` changes, so it must not build a new object.
 */
export function useServiceState(serviceName, selectValue = state => state) {
  const service = useServices()[serviceName];
  return useSyncExternalStore(service.subscribe, () =>
    selectValue(service.getState()),
  );
}
