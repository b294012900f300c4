import {useQuery} from '@tanstack/react-query';
import {useServices, useServiceState} from '../context/ServicesContext';

/** The full place from the guide's database; `data` is null when the guide does not list it. */
export function usePlaceDetail(placeId) {
  const {guide} = useServices();
  const version = useServiceState('guide', state => state.version);
  return useQuery({
    queryKey: ['placeDetail', version, placeId],
    queryFn: () => guide.getPlaceDetail(placeId),
    staleTime: Infinity,
  });
}
