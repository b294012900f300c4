import {useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {isInMontenegroBbox} from '../services/location/geometry';
import {
  createRegion,
  getRegionZoom,
  MAX_ENLARGEMENT_ZOOM,
  MAX_ZOOM,
  toPoint,
} from '../services/map/viewport';
import {useOrigin} from './useOrigin';

const COUNTRY_VIEW = {centre: {lat: 42.65, lon: 19.39}, zoom: 8};
const STREET_ZOOM = 16;
const BUILDING_ZOOM = 17;
const AREA_ZOOM = 13;
const ANIMATION_DURATION_MS = 350;

/** The camera of the Map tab. It is kept in state because the map view is unmounted while out of focus. */
export function useMapCamera({packs, target}) {
  const mapRef = useRef(null);
  const windowSize = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const origin = useOrigin();
  // Overview packs have no streets to zoom in on.
  const maxNativeZoom =
    packs.length === 0
      ? MAX_ZOOM
      : Math.max(...packs.map(pack => pack.maxZoom));
  const maxZoom = Math.min(MAX_ZOOM, maxNativeZoom + MAX_ENLARGEMENT_ZOOM);
  const locateZoom = Math.min(STREET_ZOOM, maxNativeZoom);

  const [region, setRegion] = useState(() =>
    origin && isInMontenegroBbox(origin)
      ? createRegion(origin, locateZoom, windowSize)
      : createRegion(COUNTRY_VIEW.centre, COUNTRY_VIEW.zoom, windowSize),
  );

  // A new target is applied during rendering, so that the map view mounts on it.
  const [shownTarget, setShownTarget] = useState();
  if (target && target !== shownTarget) {
    setShownTarget(target);
    setRegion(
      createRegion(
        target,
        Math.min(target.isArea ? AREA_ZOOM : BUILDING_ZOOM, maxNativeZoom),
        windowSize,
      ),
    );
  }

  // A download can replace the grey ground with a pack that has less detail than the view.
  const zoom = getRegionZoom(region, windowSize.width);
  if (Math.round(zoom) > maxZoom) {
    setRegion(createRegion(toPoint(region), maxNativeZoom, windowSize));
  }

  function moveCamera(point, nextZoom) {
    const nextRegion = createRegion(
      point,
      Math.min(nextZoom, maxZoom),
      windowSize,
    );
    mapRef.current?.animateToRegion(
      nextRegion,
      isMotionReduced ? 1 : ANIMATION_DURATION_MS,
    );
  }

  return {
    mapRef,
    region,
    setRegion,
    zoom,
    maxZoom,
    locateZoom,
    moveCamera,
    showCountry: () => moveCamera(COUNTRY_VIEW.centre, COUNTRY_VIEW.zoom),
  };
}
