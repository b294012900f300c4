import {useMemo} from 'react';
import {useServiceState} from '../context/ServicesContext';
import {isInChip} from '../services/guide/chips';
import {createMarkerIndex} from '../services/map/createMarkerIndex';

/** The pins and clusters of one chip in the visible `region`. */
export function useMapMarkers({chipId, region, zoom}) {
  const places = useServiceState('guide', guide => guide.places);
  const markerIndex = useMemo(
    // The tiles already name the settlements.
    () =>
      createMarkerIndex(
        places.filter(
          place =>
            place.subcategory !== 'settlement' && isInChip(place, chipId),
        ),
      ),
    [places, chipId],
  );
  return useMemo(
    () => markerIndex.findMarkers(region, zoom),
    [markerIndex, region, zoom],
  );
}
