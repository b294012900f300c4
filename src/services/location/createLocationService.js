import * as z from 'zod/mini';
import {createStore} from '../createStore';
import {logger} from '../logger';
import {MINUTE_MS} from '../time/durations';
import {
  createPositionTracker,
  PERMISSION_DENIED_CODE,
  POSITION_UNAVAILABLE_CODE,
} from './createPositionTracker';
import {getDistanceKm} from './geometry';

const LAST_LOCATION_KEY = 'lastLocation';
const PERMISSION_REQUESTED_KEY = 'locationPermissionRequested';
const CURRENT_FIX_MAX_AGE_MS = 2 * MINUTE_MS;
const TRACKING_RESTART_MS = 90000;
const FIX_CHECK_INTERVAL_MS = 10000;
const POSITION_STEP_KM = 0.003;
const STABLE_POSITION_STEP_KM = 0.03;

const fixSchema = z.object({lat: z.number(), lon: z.number(), at: z.number()});

/** Keeps the identity of `point` until `fix` is at least `stepKm` away from it. */
function movePoint(point, fix, stepKm) {
  return point && getDistanceKm(point, fix) < stepKm
    ? point
    : {lat: fix.lat, lon: fix.lon};
}

/**
 * `position` follows the device closely, for the map dot. `stablePosition` moves
 * in steps of 30 m, so that GPS jitter neither re-sorts nor re-renders a list.
 * `lastKnownAt` is the time of the fix once it is too old to count as current.
 *
 * Both permission functions resolve to 'fine', 'coarse', 'none' or, where the
 * platform reveals the status only through a position request, 'unknown'.
 */
export function createLocationService({
  geolocation,
  checkLocationPermission,
  requestLocationPermission,
  persistence,
  clock,
}) {
  const store = createStore({
    permission: 'undetermined',
    position: null,
    stablePosition: null,
    lastKnownAt: null,
    isUnavailable: false,
  });
  const tracker = createPositionTracker({
    geolocation,
    onFix: handleFix,
    onError: handleError,
  });
  let hasRequestedPermission = false;
  let isPaused = false;
  let lastFix = null;
  let storedFixTime = 0;
  let lastActivityTime = 0;
  let intervalId;

  function publishFix() {
    if (lastFix) {
      const {position, stablePosition} = store.getState();
      store.setState({
        position: movePoint(position, lastFix, POSITION_STEP_KM),
        stablePosition: movePoint(
          stablePosition,
          lastFix,
          STABLE_POSITION_STEP_KM,
        ),
        lastKnownAt:
          clock.now() - lastFix.at < CURRENT_FIX_MAX_AGE_MS ? null : lastFix.at,
      });
    }
  }

  function handleFix({coords, timestamp}) {
    lastFix = {lat: coords.latitude, lon: coords.longitude, at: timestamp};
    lastActivityTime = clock.now();
    const previousPosition = store.getState().stablePosition;
    store.setState({permission: 'granted', isUnavailable: false});
    publishFix();

    if (
      store.getState().stablePosition !== previousPosition ||
      timestamp - storedFixTime >= MINUTE_MS
    ) {
      storedFixTime = timestamp;
      persistence
        .writeValue(LAST_LOCATION_KEY, lastFix)
        .catch(error => logger.warn('Failed to store lastLocation', error));
    }
  }

  function handleError({code}) {
    if (code === PERMISSION_DENIED_CODE) {
      stopTracking();
      store.setState({permission: 'denied'});
    } else {
      store.setState({
        permission: 'granted',
        isUnavailable: code === POSITION_UNAVAILABLE_CODE,
      });
    }
  }

  function stopTracking() {
    clearInterval(intervalId);
    tracker.stopTracking();
  }

  function startTracking(enableHighAccuracy) {
    function restartTracker() {
      lastActivityTime = clock.now();
      tracker.startTracking({enableHighAccuracy});
    }

    intervalId = setInterval(() => {
      publishFix();
      if (clock.now() - lastActivityTime >= TRACKING_RESTART_MS) {
        restartTracker();
      }
    }, FIX_CHECK_INTERVAL_MS);
    restartTracker();
  }

  function applyPermission(platformPermission) {
    stopTracking();
    publishFix();
    const isGranted =
      platformPermission === 'unknown'
        ? hasRequestedPermission
        : platformPermission !== 'none';
    if (isGranted) {
      // A refusal that only a position request can reveal stands until that request is answered.
      if (
        platformPermission !== 'unknown' ||
        store.getState().permission !== 'denied'
      ) {
        store.setState({permission: 'granted'});
      }
      startTracking(platformPermission !== 'coarse');
    } else {
      store.setState({
        permission: hasRequestedPermission ? 'denied' : 'undetermined',
      });
    }
  }

  function pauseTracking() {
    isPaused = true;
    stopTracking();
  }

  /** Does not reject: the guide is usable with no position. */
  async function resumeTracking() {
    isPaused = false;
    try {
      const platformPermission = await checkLocationPermission();
      // On iOS "Allow Once" lapses silently; asking again prompts only in that case.
      if (platformPermission === 'unknown' && hasRequestedPermission) {
        await requestLocationPermission();
      }
      // The app may have gone to the background during the check.
      if (!isPaused) {
        applyPermission(platformPermission);
      }
    } catch (error) {
      logger.warn('Failed to resume location tracking', error);
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    resumeTracking,
    pauseTracking,
    dispose: pauseTracking,

    async initialize() {
      [lastFix, hasRequestedPermission] = await Promise.all([
        persistence.readValue(LAST_LOCATION_KEY, fixSchema),
        persistence.readValue(PERMISSION_REQUESTED_KEY, z.boolean()),
      ]);
      await resumeTracking();
    },

    async requestPermission() {
      const platformPermission = await requestLocationPermission();
      hasRequestedPermission = true;
      applyPermission(platformPermission);
      await persistence.writeValue(PERMISSION_REQUESTED_KEY, true);
    },
  };
}
