import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RouteName } from '@ymd/core/contract/routes';
import { queryKey } from '@/lib/queryKeys';
import type { AnyArgs, ArgsThen, Reply } from '@/services/api/requests';

export interface ReadOptions {
  enabled?: boolean;
  /** Keeps the result on the device, to be shown without a signal. */
  persist?: boolean;
  /** Shows the last result while one for new arguments loads. */
  keepPrevious?: boolean;
  /** Reads again this often while the app is in front. */
  everyMs?: number;
}

/** What the server says. Draw from `data` whenever there is some: a failed refetch sets `error` and keeps it. */
export function useApiQuery<Name extends RouteName>(
  name: Name,
  ...[args, options]: ArgsThen<Name, ReadOptions>
): UseQueryResult<Reply<Name>> {
  return useQuery<Reply<Name>>({
    queryKey: queryKey(name, args as AnyArgs | undefined),
    enabled: options?.enabled,
    meta: { persist: options?.persist },
    placeholderData: options?.keepPrevious ? keepPreviousData : undefined,
    refetchInterval: options?.everyMs,
  });
}
