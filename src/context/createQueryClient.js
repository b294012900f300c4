import {QueryClient} from '@tanstack/react-query';

/** Queries are gated on connectivity with `enabled`, so react-query neither pauses nor retries them. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, gcTime: Infinity},
    },
  });
}
