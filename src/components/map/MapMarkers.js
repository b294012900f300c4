import React, {useMemo} from 'react';
import {MARKER_IMAGES} from '../../assets/markers/markerImages';
import {useLocale} from '../../context/LocaleContext';
import {useServices} from '../../context/ServicesContext';
import {useDevicePosition, useLastKnownTime} from '../../hooks/useOrigin';
import {toCoordinate} from '../../services/map/viewport';
import {
  getClusterImageName,
  getPinImageName,
} from '../../theme/markerImageNames';
import {getPlaceAppearance} from '../../theme/placeAppearance';

const CENTRE_ANCHOR = {x: 0.5, y: 0.5};
const Z_INDEXES = {pin: 1, position: 2, selectionRing: 3, selectedPin: 4};

/** Markers are images, because Android would redraw a marker made of views many times a second. */
function ImageMarker({lat, lon, imageName, label, zIndex, onPress}) {
  const {Marker} = useServices().maps;
  return (
    <Marker
      coordinate={toCoordinate({lat, lon})}
      image={MARKER_IMAGES[imageName]}
      anchor={CENTRE_ANCHOR}
      zIndex={zIndex}
      accessibilityLabel={label}
      tracksViewChanges={false}
      stopPropagation
      onPress={onPress}
    />
  );
}

function usePinProps() {
  const {getLocalized} = useLocale();
  return place => ({
    imageName: getPinImageName(getPlaceAppearance(place.subcategory)),
    label: getLocalized(place, 'name'),
  });
}

export function PlaceMarkers({markerIndex, region, zoom, onPress}) {
  const markers = useMemo(
    () => markerIndex.findMarkers(region, zoom),
    [markerIndex, region, zoom],
  );
  const {t} = useLocale();
  const getPinProps = usePinProps();
  return markers.map(marker => (
    <ImageMarker
      key={marker.key}
      lat={marker.lat}
      lon={marker.lon}
      zIndex={Z_INDEXES.pin}
      onPress={() => onPress(marker)}
      {...(marker.place
        ? getPinProps(marker.place)
        : {
            imageName: getClusterImageName(marker.placeCount),
            label: t('explore.placeCount', {count: marker.placeCount}),
          })}
    />
  ));
}

/** A ring around `point`, and its pin above any cluster. */
export function SelectionMarker({point, place}) {
  const {t} = useLocale();
  const getPinProps = usePinProps();
  const {lat, lon} = point;
  const pinProps = place
    ? getPinProps(place)
    : {imageName: 'point', label: t('map.selectedPoint')};
  return (
    <>
      <ImageMarker
        lat={lat}
        lon={lon}
        imageName="selection"
        label={t('map.selectedPoint')}
        zIndex={Z_INDEXES.selectionRing}
      />
      <ImageMarker
        lat={lat}
        lon={lon}
        zIndex={Z_INDEXES.selectedPin}
        {...pinProps}
      />
    </>
  );
}

export function PositionMarker() {
  const {t} = useLocale();
  const position = useDevicePosition();
  const isLastKnown = useLastKnownTime() !== null;
  return (
    position && (
      <ImageMarker
        {...position}
        imageName={isLastKnown ? 'position-last-known' : 'position'}
        label={t(isLastKnown ? 'map.lastKnownPosition' : 'map.position')}
        zIndex={Z_INDEXES.position}
      />
    )
  );
}
