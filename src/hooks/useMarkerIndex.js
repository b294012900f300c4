import {useMemo} from 'react';
import {useServiceState} from '../context/ServicesContext';
import {isInChip} from '../services/guide/chips';
import {createMarkerIndex} from '../services/map/createMarkerIndex';

/** The marker index of one chip. It keeps each zoom level that it has clustered. */
export function useMarkerIndex(chipId) {
  const places = useServiceState('guide', guide => guide.places);
  return useMemo(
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
}
