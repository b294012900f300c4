import {getAssetByID} from '@react-native/assets-registry/registry';
import Leaflet from 'leaflet';
import {useContext, useEffect, useRef} from 'react';
import {LeafletMapContext, LeafletMapView, toLatLng} from './LeafletMapView';

// Leaflet orders markers by latitude within one step of `zIndexOffset`.
const Z_INDEX_STEP = 10000;

/** Shows the layer that `createLayer` returns, and replaces it when one of `props` changes. */
function useLayer(createLayer, props) {
  const map = useContext(LeafletMapContext);
  const serializedProps = JSON.stringify(props);
  useEffect(() => {
    const layer = createLayer().addTo(map);
    return () => layer.remove();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `createLayer` reads only `props`.
  }, [map, serializedProps]);
  return null;
}

function createIcon(assetId) {
  const {httpServerLocation, name, scales, type, width, height} =
    getAssetByID(assetId);
  return Leaflet.icon({
    iconUrl: `${httpServerLocation}/${name}@${scales[0]}x.${type}`,
    iconSize: [width, height],
  });
}

function Marker({onPress, ...props}) {
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  });
  return useLayer(
    () =>
      Leaflet.marker(toLatLng(props.coordinate), {
        icon: createIcon(props.image),
        alt: props.accessibilityLabel,
        zIndexOffset: props.zIndex * Z_INDEX_STEP,
        interactive: Boolean(onPress),
        autoPanOnFocus: false,
      }).on('click', () => onPressRef.current()),
    props,
  );
}

function Polygon(props) {
  return useLayer(
    () =>
      Leaflet.polygon(props.coordinates.map(toLatLng), {
        stroke: false,
        fillColor: props.fillColor,
        fillOpacity: 1,
        interactive: false,
      }),
    props,
  );
}

function Polyline(props) {
  return useLayer(
    () =>
      Leaflet.polyline(props.coordinates.map(toLatLng), {
        color: props.strokeColor,
        weight: props.strokeWidth,
        interactive: false,
      }),
    props,
  );
}

/** As on a phone, a missing tile is transparent, and tiles are enlarged above `maximumNativeZ`. */
function createTileLayer({urlTemplate, maximumNativeZ, zIndex}, readBytes) {
  const layer = new Leaflet.GridLayer({maxNativeZoom: maximumNativeZ, zIndex});
  layer.createTile = tileCoordinates => {
    const bytes = readBytes(
      Leaflet.Util.template(urlTemplate, tileCoordinates).replace(
        /^file:\/\//,
        '',
      ),
    );
    if (!bytes) {
      return document.createElement('div');
    }
    const image = new Image();
    image.alt = '';
    image.dataset.tile = urlTemplate.includes('{z}')
      ? `${tileCoordinates.z}/${tileCoordinates.x}/${tileCoordinates.y}`
      : 'blank';
    // Leaflet blends tiles to hide seams, which would add the stacked overlays together.
    image.style.mixBlendMode = 'normal';
    image.src = URL.createObjectURL(new Blob([bytes], {type: 'image/png'}));
    image.onload = () => URL.revokeObjectURL(image.src);
    return image;
  };
  return layer;
}

/** The components of react-native-maps on Leaflet. Tiles are read from the stand-in file system. */
export function createLeafletMaps({readBytes}) {
  function UrlTile(props) {
    return useLayer(() => createTileLayer(props, readBytes), props);
  }
  return {MapView: LeafletMapView, Marker, Polygon, Polyline, UrlTile};
}
