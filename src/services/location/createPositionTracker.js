const FIX_TIMEOUT_MS = 3000;
const CACHED_FIX_MAX_AGE_MS = 60000;
export const PERMISSION_DENIED_CODE = 1;
export const POSITION_UNAVAILABLE_CODE = 2;

/**
 * Takes one Wi-Fi or cell fix and then starts one watch. The order matters: on iOS
 * `getCurrentPosition` ends a running watch.
 */
export function createPositionTracker({geolocation, onFix, onError}) {
  let currentRun = null;

  function stopTracking() {
    if (currentRun?.watchId !== undefined) {
      geolocation.clearWatch(currentRun.watchId);
    }
    currentRun = null;
  }

  function startTracking({enableHighAccuracy}) {
    stopTracking();
    const run = {};
    currentRun = run;

    const startWatchAfter = handleResult => result => {
      if (currentRun === run) {
        // With no distance filter, a traveller who stands still keeps a current fix.
        run.watchId = geolocation.watchPosition(onFix, onError, {
          enableHighAccuracy,
          distanceFilter: 0,
        });
        handleResult(result);
      }
    };
    geolocation.getCurrentPosition(
      startWatchAfter(onFix),
      startWatchAfter(onError),
      {
        // With high accuracy Android uses GPS alone, which gives no fix indoors.
        enableHighAccuracy: false,
        timeout: FIX_TIMEOUT_MS,
        maximumAge: CACHED_FIX_MAX_AGE_MS,
      },
    );
  }

  geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });

  return {startTracking, stopTracking};
}
