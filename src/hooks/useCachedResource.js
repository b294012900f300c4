import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useServiceState} from '../context/ServicesContext';
import {useIsOnline} from './useIsOnline';

export const CACHED_RESOURCE_QUERY_KEY = ['cachedResource'];

/**
 * A server resource that is shown from its stored copy, `{fetchedAt, …}`, and is
 * fetched again while online once that copy is older than `refreshAgeMs`. A failed
 * fetch leaves the copy in place. Ages use the injected clock, not react-query's.
 */
export function useCachedResource({
  resourceKey,
  readCached,
  fetchFresh,
  refreshAgeMs,
  isActive = true,
}) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const queryKey = [...CACHED_RESOURCE_QUERY_KEY, ...resourceKey];

  const cachedQuery = useQuery({
    queryKey,
    queryFn: readCached,
    staleTime: Infinity,
  });
  const cached = cachedQuery.data ?? null;
  const isExpired = useServiceState(
    'time',
    time => !cached || time.timestamp - cached.fetchedAt > refreshAgeMs,
  );

  const refreshQuery = useQuery({
    queryKey: ['refresh', ...resourceKey],
    queryFn: async () =>
      queryClient.setQueryData(queryKey, await fetchFresh()).fetchedAt,
    enabled: isActive && isOnline && isExpired && !cachedQuery.isPending,
  });

  return {
    cached,
    isLoading: cachedQuery.isPending,
    isRefreshing: refreshQuery.isFetching,
    hasRefreshFailed: refreshQuery.isError && refreshQuery.isFetchedAfterMount,
    refresh: () => refreshQuery.refetch(),
  };
}
