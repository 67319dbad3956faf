import { QueryClient } from '@tanstack/react-query';
import type { Api } from '@/services/api/client';
import type { QueryKey } from './queryKeys';

/** A key holds its whole request, so a query that was restored from disk can refetch itself. */
export function createQueryClient(api: Api): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        queryFn: ({ queryKey }) => api.send(...(queryKey as QueryKey)),
        // Without a signal a read should fail and say so, not wait for ever. Reconnecting fetches it again.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: 30_000,
        // A 30-day timer would overflow. The persister does the expiring.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
