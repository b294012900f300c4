import React from 'react';
import {useServices, useServiceState} from '../../context/ServicesContext';
import {REGION_IDS} from '../../services/downloads/itemIds';
import {getOverlayZIndex} from '../../services/map/listTileOverlays';
import {MAX_ENLARGEMENT_ZOOM} from '../../services/map/viewport';
import {fixedColors} from '../../theme/colors';

/** Greys out the regions that are not downloaded once the enlarged overview there is only a blur. */
export function MissingRegions({packs, zoom}) {
  const {Polygon} = useServices().maps;
  const itemsById = useServiceState('downloads', state => state.items);
  const overviewZoom = packs[0]?.nativeZooms[0] ?? Infinity;
  if (Math.round(zoom) <= overviewZoom + MAX_ENLARGEMENT_ZOOM) {
    return null;
  }

  return REGION_IDS.map(regionId => itemsById[regionId])
    .filter(item => item.remote && !item.installed)
    .map(({id, remote}) => (
      <Polygon
        key={id}
        coordinates={remote.outline.map(([longitude, latitude]) => ({
          latitude,
          longitude,
        }))}
        fillColor={fixedColors.mapBackground}
        strokeColor={fixedColors.mapBackground}
        zIndex={getOverlayZIndex(overviewZoom + 1)}
      />
    ));
}
