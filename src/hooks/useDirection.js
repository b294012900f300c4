import {useLocale} from '../context/LocaleContext';
import {getCompassIndex, getDistanceKm} from '../services/location/geometry';
import {useOrigin} from './useOrigin';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

/** The distance and compass point from the origin to `point` in words, or null when either is unknown. */
export function useDirection(point) {
  const {t, formatDistance} = useLocale();
  const origin = useOrigin();
  if (!origin || point.lat === null) {
    return null;
  }
  const compassIndex = getCompassIndex(origin, point);
  return {
    distance: formatDistance(getDistanceKm(origin, point)),
    compassPoint: t(`compass.${COMPASS_POINTS[compassIndex]}`),
    bearingDegrees: compassIndex * 45,
  };
}
