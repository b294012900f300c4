import {useIsFocused} from '@react-navigation/native';
import React, {useDeferredValue, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DeferredMount} from '../components/common/Deferred';
import {FocusedStatusBar} from '../components/common/FocusedStatusBar';
import {MapDownloadPrompt} from '../components/map/MapDownloadPrompt';
import {
  PlaceMarkers,
  PositionMarker,
  SelectionMarker,
} from '../components/map/MapMarkers';
import {MapPanel} from '../components/map/MapPanel';
import {MeasurementCard, MeasurementLine} from '../components/map/Measurement';
import {MissingRegions} from '../components/map/MissingRegions';
import {OfflineMap} from '../components/map/OfflineMap';
import {CategoryChips} from '../components/places/CategoryChips';
import {PlaceRow} from '../components/places/PlaceRow';
import {useServices} from '../context/ServicesContext';
import {useInstalledPacks} from '../hooks/useInstalledPacks';
import {useLocateOnMap} from '../hooks/useLocateOnMap';
import {useMapCamera} from '../hooks/useMapCamera';
import {useMarkerIndex} from '../hooks/useMarkerIndex';
import {usePlaceNavigation} from '../hooks/usePlaceNavigation';
import {toPoint} from '../services/map/viewport';
import {fixedColors} from '../theme/colors';
import {CARD_GAP, contentColumn} from '../theme/metrics';

const CLUSTER_ZOOM_STEP = 2;
const NO_SELECTION = {point: null, places: []};

export function MapScreen({route}) {
  const {guide} = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const {openPlace} = usePlaceNavigation();
  const {packs, packsKey} = useInstalledPacks();
  const target = route.params?.target;
  const camera = useMapCamera({packs, target});
  const locateDevice = useLocateOnMap(camera);
  const [chipId, setChipId] = useState('sights');
  const [selection, setSelection] = useState(NO_SELECTION);
  const [isMeasuring, setIsMeasuring] = useState(false);
  // It is held here because the map view is unmounted while out of focus.
  const markerIndex = useMarkerIndex(useDeferredValue(chipId));

  // "Show on map" passes a new target each time.
  const [shownTarget, setShownTarget] = useState();
  if (target !== shownTarget) {
    const place = guide.getState().placesById.get(target?.placeId);
    setShownTarget(target);
    setSelection(
      target ? {point: target, places: place ? [place] : []} : selection,
    );
    setIsMeasuring(false);
  }

  function handleMarkerPress(marker) {
    if (marker.place) {
      setSelection({point: marker, places: [marker.place]});
    } else if (isMeasuring || Math.round(camera.zoom) >= camera.maxZoom) {
      setSelection({point: marker, places: marker.listPlaces()});
    } else {
      camera.moveCamera(marker, Math.round(camera.zoom) + CLUSTER_ZOOM_STEP);
    }
  }

  function handleMapPress({nativeEvent}) {
    setSelection(
      isMeasuring
        ? {point: toPoint(nativeEvent.coordinate), places: []}
        : NO_SELECTION,
    );
  }

  function selectChip(nextChipId) {
    setChipId(nextChipId === chipId ? null : nextChipId);
    setSelection(NO_SELECTION);
  }

  function toggleMeasuring() {
    setIsMeasuring(!isMeasuring);
    setSelection(isMeasuring ? NO_SELECTION : selection);
  }

  return (
    <View style={styles.screen}>
      <FocusedStatusBar barStyle="dark-content" />
      {/* Android leaks a renderer each time a mounted map is reattached. */}
      {isFocused && (
        <DeferredMount>
          <OfflineMap
            key={packsKey}
            ref={camera.mapRef}
            packs={packs}
            maxZoomLevel={camera.maxZoom}
            initialRegion={camera.region}
            onRegionChangeComplete={camera.setRegion}
            onPress={handleMapPress}>
            <MissingRegions packs={packs} zoom={camera.zoom} />
            <PlaceMarkers
              markerIndex={markerIndex}
              region={camera.region}
              zoom={camera.zoom}
              onPress={handleMarkerPress}
            />
            <PositionMarker />
            {selection.point && (
              <SelectionMarker
                point={selection.point}
                place={selection.places[0]}
              />
            )}
            {selection.point && isMeasuring && (
              <MeasurementLine point={selection.point} />
            )}
          </OfflineMap>
        </DeferredMount>
      )}
      <View style={[contentColumn, {marginTop: insets.top + CARD_GAP}]}>
        <CategoryChips selectedChipId={chipId} onSelect={selectChip} />
      </View>
      <MapPanel
        isMeasuring={isMeasuring}
        onToggleMeasuring={toggleMeasuring}
        onLocate={locateDevice}>
        {isMeasuring && <MeasurementCard point={selection.point} />}
        {!isMeasuring &&
          selection.places.map(place => (
            <PlaceRow key={place.id} place={place} onPress={openPlace} />
          ))}
        {!isMeasuring && selection.places.length === 0 && (
          <MapDownloadPrompt
            packs={packs}
            centre={toPoint(camera.region)}
            zoom={camera.zoom}
          />
        )}
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    backgroundColor: fixedColors.mapBackground,
  },
});
