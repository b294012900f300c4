const TILE_SIZE_DP = 256;

export const MIN_ZOOM = 7;
export const MAX_ZOOM = 19;
/** A tile stays readable when enlarged by this many zoom levels. */
export const MAX_ENLARGEMENT_ZOOM = 2;

/** The fractional zoom of a react-native-maps `region` on a map `width` dp wide. */
export function getRegionZoom(region, width) {
  return Math.log2((360 * width) / (TILE_SIZE_DP * region.longitudeDelta));
}

/** The react-native-maps region that shows `{lat, lon}` at `zoom` on a map of the given size. */
export function createRegion({lat, lon}, zoom, {width, height}) {
  const degreesPerDp = 360 / (TILE_SIZE_DP * 2 ** zoom);
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: degreesPerDp * height * Math.cos((lat * Math.PI) / 180),
    longitudeDelta: degreesPerDp * width,
  };
}

export const toCoordinate = ({lat, lon}) => ({latitude: lat, longitude: lon});
export const toPoint = ({latitude, longitude}) => ({
  lat: latitude,
  lon: longitude,
});
