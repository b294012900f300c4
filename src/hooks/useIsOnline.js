import {useServiceState} from '../context/ServicesContext';

export function useIsOnline() {
  return useServiceState('connectivity', connectivity => connectivity.isOnline);
}
