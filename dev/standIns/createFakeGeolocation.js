const PERMISSION_DENIED = {code: 1, message: 'Permission denied'};
const TIMEOUT = {code: 3, message: 'Location request timed out'};

/**
 * The API of @react-native-community/geolocation and the two permission calls.
 * As on iOS, `getCurrentPosition` ends a running watch. A null `position` is a
 * phone that gets no fix. `permission` is 'granted', 'denied', or 'prompt' until
 * it is requested, which grants it.
 */
export function createFakeGeolocation({
  clock,
  position = null,
  permission = 'granted',
  onPermissionChange = () => {},
}) {
  const watchers = new Map();
  let nextWatchId = 1;

  const createFix = () => ({
    coords: {latitude: position.lat, longitude: position.lon},
    timestamp: clock.now(),
  });
  const checkLocationPermission = async () =>
    permission === 'granted' ? 'fine' : 'none';

  return {
    setRNConfiguration() {},

    async getCurrentPosition(onSuccess, onError) {
      watchers.clear();
      await Promise.resolve();
      if (permission !== 'granted') {
        onError(PERMISSION_DENIED);
      } else if (position) {
        onSuccess(createFix());
      } else {
        onError(TIMEOUT);
      }
    },

    watchPosition(onSuccess) {
      watchers.set(nextWatchId, onSuccess);
      return nextWatchId++;
    },

    clearWatch: watchId => watchers.delete(watchId),

    // The members below are not part of the library.
    checkLocationPermission,

    requestLocationPermission() {
      if (permission === 'prompt') {
        permission = 'granted';
        onPermissionChange(permission);
      }
      return checkLocationPermission();
    },

    setPermission(nextPermission) {
      permission = nextPermission;
    },

    /** Sends a fix at `nextPosition` to every watch. */
    setPosition(nextPosition) {
      position = nextPosition;
      if (position && permission === 'granted') {
        watchers.forEach(onSuccess => onSuccess(createFix()));
      }
    },

    getWatchCount: () => watchers.size,
  };
}
