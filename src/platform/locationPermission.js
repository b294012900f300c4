import {PermissionsAndroid, Platform} from 'react-native';

/** Resolves to 'fine', 'coarse' or 'none'; on iOS to 'unknown', since only a position request tells. */
export async function checkLocationPermission() {
  if (Platform.OS === 'ios') {
    return 'unknown';
  }
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} =
    PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(ACCESS_FINE_LOCATION)) {
    return 'fine';
  }
  return (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION))
    ? 'coarse'
    : 'none';
}

/** Shows the system prompt, then resolves like `checkLocationPermission`. */
export async function requestLocationPermission(geolocation) {
  if (Platform.OS === 'ios') {
    // Not awaited: once the user has decided, iOS calls neither callback. The
    // position request that follows waits for the answer and reports a refusal.
    geolocation.requestAuthorization(
      () => {},
      () => {},
    );
  } else {
    const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} =
      PermissionsAndroid.PERMISSIONS;
    await PermissionsAndroid.requestMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
  }
  return checkLocationPermission();
}
