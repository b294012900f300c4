import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';
import {clearCache, getCacheSizeBytes} from '../services/storage/cache';
import {CACHED_RESOURCE_QUERY_KEY} from './useCachedResource';

/** The size of the cached forecasts and reviews, and the action that removes them. */
export function useCache() {
  const {persistence} = useServices();
  const queryClient = useQueryClient();
  const sizeQuery = useQuery({
    queryKey: ['cacheSize'],
    queryFn: () => getCacheSizeBytes(persistence),
  });

  return {
    sizeBytes: sizeQuery.data,
    async clearCache() {
      await clearCache(persistence);
      queryClient.setQueriesData({queryKey: CACHED_RESOURCE_QUERY_KEY}, null);
      await sizeQuery.refetch();
    },
  };
}
