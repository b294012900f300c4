import {useMemo} from 'react';
import {useServiceState} from '../context/ServicesContext';
import {findNearest, isInMontenegroBbox} from '../services/location/geometry';
import {useOrigin} from './useOrigin';

/** The place nearest to the origin in each of `subcategories`; none without an origin in the country. */
export function useNearestPlaces(subcategories) {
  const origin = useOrigin();
  const places = useServiceState('guide', guide => guide.places);
  const candidateLists = useMemo(
    () =>
      subcategories.map(subcategory =>
        places.filter(place => place.subcategory === subcategory),
      ),
    [places, subcategories],
  );
  return useMemo(
    () =>
      origin && isInMontenegroBbox(origin)
        ? candidateLists
            .map(candidates => findNearest(candidates, origin))
            .filter(Boolean)
        : [],
    [candidateLists, origin],
  );
}
