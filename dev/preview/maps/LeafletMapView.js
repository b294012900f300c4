import Leaflet from 'leaflet';
import React, {
  createContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import {getRegionZoom} from '../../../src/services/map/viewport';

export const LeafletMapContext = createContext(null);

export const toLatLng = ({latitude, longitude}) => [latitude, longitude];

function readRegion(map) {
  const bounds = map.getBounds();
  const {lat, lng} = map.getCenter();
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: bounds.getNorth() - bounds.getSouth(),
    longitudeDelta: bounds.getEast() - bounds.getWest(),
  };
}

function showRegion(map, region, options) {
  map.setView(
    toLatLng(region),
    getRegionZoom(region, map.getSize().x),
    options,
  );
}

/** The `MapView` of react-native-maps, on Leaflet. */
export function LeafletMapView({ref, style, children, ...props}) {
  const containerRef = useRef(null);
  const propsRef = useRef(props);
  const [map, setMap] = useState(null);

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const {initialRegion, minZoomLevel, maxZoomLevel} = propsRef.current;
    const leafletMap = Leaflet.map(containerRef.current, {
      minZoom: minZoomLevel,
      maxZoom: maxZoomLevel,
      zoomControl: false,
      attributionControl: false,
      fadeAnimation: false,
      zoomAnimation: false,
    });
    showRegion(leafletMap, initialRegion);
    leafletMap.on('moveend', () =>
      propsRef.current.onRegionChangeComplete(readRegion(leafletMap)),
    );
    leafletMap.on('click', ({latlng}) =>
      propsRef.current.onPress({
        nativeEvent: {
          coordinate: {latitude: latlng.lat, longitude: latlng.lng},
        },
      }),
    );
    setMap(leafletMap);
    return () => leafletMap.remove();
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      animateToRegion: (region, durationMs) =>
        showRegion(map, region, {duration: durationMs / 1000}),
    }),
    [map],
  );

  return (
    <View testID="map-view" style={style}>
      <div ref={containerRef} style={CONTAINER_STYLE} />
      {map && <LeafletMapContext value={map}>{children}</LeafletMapContext>}
    </View>
  );
}

const CONTAINER_STYLE = {position: 'absolute', inset: 0};
