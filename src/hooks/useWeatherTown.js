import {useMemo, useState} from 'react';
import {useServiceState} from '../context/ServicesContext';
import {findNearest, isInMontenegroBbox} from '../services/location/geometry';
import {useOrigin} from './useOrigin';

// Podgorica, the capital: the reference point when there is no position in the country.
const DEFAULT_POINT = {lat: 42.44, lon: 19.26};

/** The town whose weather is shown: the chosen one, else the nearest that has climate data. */
export function useWeatherTown() {
  const origin = useOrigin();
  const {towns: allTowns, climateByTownId} = useServiceState('guide');
  const [selectedTownId, selectTown] = useState(null);
  const towns = useMemo(
    () => allTowns.filter(town => climateByTownId.has(town.id)),
    [allTowns, climateByTownId],
  );

  const hasLocalOrigin = origin !== null && isInMontenegroBbox(origin);
  const selectedTown = towns.find(town => town.id === selectedTownId);
  const town =
    selectedTown ?? findNearest(towns, hasLocalOrigin ? origin : DEFAULT_POINT);

  return {
    towns,
    town,
    climate: climateByTownId.get(town?.id),
    isNearest: !selectedTown && hasLocalOrigin,
    selectedTownId,
    selectTown,
  };
}
