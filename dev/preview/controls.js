const STORAGE_KEY = 'previewControls';

export const POSITIONS = {
  kotor: {lat: 42.4247, lon: 18.7712},
  tivatAirport: {lat: 42.4047, lon: 18.7233},
  budva: {lat: 42.2865, lon: 18.8402},
  podgorica: {lat: 42.4413, lon: 19.2629},
  ostrog: {lat: 42.6716, lon: 19.0289},
  zabljak: {lat: 43.1552, lon: 19.1226},
  moscow: {lat: 55.7558, lon: 37.6173},
  noFix: null,
};

const DEFAULT_CONTROLS = {
  network: 'wifi',
  position: 'kotor',
  permission: 'prompt',
  clockOffsetMs: 0,
  freeBytes: 41e9,
};

export function readControls() {
  return {
    ...DEFAULT_CONTROLS,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
  };
}

/** Stores `changes`. Listeners are called in this frame, and through the `storage` event in the other. */
export function updateControls(changes) {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({...readControls(), ...changes}),
  );
  window.dispatchEvent(new StorageEvent('storage', {key: STORAGE_KEY}));
}

export function subscribeToControls(listener) {
  const handleStorage = event =>
    event.key === STORAGE_KEY && listener(readControls());
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
