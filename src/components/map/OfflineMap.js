import React from 'react';
import {Platform, StyleSheet} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {
  getOverlayZIndex,
  listTileOverlays,
} from '../../services/map/listTileOverlays';
import {MIN_ZOOM} from '../../services/map/viewport';

// It must equal the tiles' pixel size, or enlarged tiles are cropped wrongly.
const TILE_SIZE_PX = 512;
// On iOS the library measures zoom in 512 pt tiles, one level below ours.
const MIN_ZOOM_LEVEL = Platform.OS === 'ios' ? MIN_ZOOM - 1 : MIN_ZOOM;

/**
 * The map view over the tiles of `packs`, on a grey ground. Android crashes when
 * overlays come and go, so the parent gives this component a new key instead.
 */
export function OfflineMap({packs, children, ...mapProps}) {
  const {maps, blankTile, getFileUri} = useServices();
  const {MapView, UrlTile} = maps;
  return (
    <MapView
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      minZoomLevel={MIN_ZOOM_LEVEL}

      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      style={StyleSheet.absoluteFill}
      {...mapProps}>
      <UrlTile
        urlTemplate={blankTile.getUri()}
        tileSize={TILE_SIZE_PX}
        zIndex={getOverlayZIndex(0)}
        shouldReplaceMapContent
      />
      {listTileOverlays(packs).map(({key, directory, maximumNativeZ}) => (
        <UrlTile
          key={key}
          urlTemplate={getFileUri(`${directory}/{z}/{x}/{y}.png`)}
          tileSize={TILE_SIZE_PX}
          maximumNativeZ={maximumNativeZ}
          zIndex={getOverlayZIndex(maximumNativeZ)}
        />
      ))}
      {children}
    </MapView>
  );
}
