import {useMemo} from 'react';
import {useServiceState} from '../context/ServicesContext';
import {findNearest, isInMontenegroBbox} from '../services/location/geometry';

/** The town nearest to `point`, or null when `point` is null or abroad. */
export function useNearestTown(point) {
  const towns = useServiceState('guide', guide => guide.towns);
  return useMemo(
    () =>
      point && isInMontenegroBbox(point) ? findNearest(towns, point) : null,
    [towns, point],
  );
}
