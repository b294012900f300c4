import {useServiceState} from '../context/ServicesContext';

const selectIfGranted = fieldName => state =>
  state.permission === 'granted' ? state[fieldName] : null;

/** The device position, which follows every few metres, or null. */
export function useDevicePosition() {
  return useServiceState('location', selectIfGranted('position'));
}

/** The device position in steps large enough to ignore GPS jitter, or null. */
export function useStablePosition() {
  return useServiceState('location', selectIfGranted('stablePosition'));
}

/** The time of the last fix once it is too old to be current, else null. */
export function useLastKnownTime() {
  return useServiceState('location', selectIfGranted('lastKnownAt'));
}

/** The town chosen in place of the device position, or null. */
export function useOriginTown() {
  const townId = useServiceState('settings', settings => settings.originTownId);
  return useServiceState('guide', guide => guide.townsById.get(townId) ?? null);
}

/** The `{lat, lon}` that distances are measured from, or null. */
export function useOrigin() {
  const town = useOriginTown();
  const position = useStablePosition();
  return town ?? position;
}
