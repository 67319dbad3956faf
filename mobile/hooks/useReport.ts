import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Report } from '@ymd/core/contract/reports';
import { useEffect } from 'react';
import type { NameList } from '@/stores/selections';
import { useApiQuery } from './useApiQuery';
import type { Period } from './usePeriod';

/** Each choice of columns and dates is a result of its own, and nothing else would ever drop one. */
const RESULTS_KEPT = 6;
/** A larger report would crowd the roster out of a browser's storage. */
const SAVED_UP_TO_ROWS = 250;

function useFewResults(newestAt: number): void {
  const client = useQueryClient();
  useEffect(() => {
    const cache = client.getQueryCache();
    cache
      .findAll({ type: 'inactive', predicate: ({ queryKey }) => String(queryKey[0]).startsWith('reports.') })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(RESULTS_KEPT)
      .forEach((query) => cache.remove(query));
  }, [client, newestAt]);
}

/** A group's recent reports stay on the phone, so that a trip list opened at home is there on the bus. */
export function useReport(
  { groupId, studentIds }: NameList,
  fields: string[],
  period: Period['options'],
  enabled: boolean,
): UseQueryResult<Report> {
  const options = { ...period, fields: fields.join() };
  const ofGroup = useApiQuery(
    'reports.ofGroup',
    { params: { id: groupId ?? '' }, query: options },
    {
      enabled: enabled && groupId !== undefined,
      keepPrevious: true,
      persist: studentIds.length <= SAVED_UP_TO_ROWS,
    },
  );
  const ofNames = useApiQuery(
    'reports.ofNames',
    { body: { ...options, studentIds: groupId ? [] : [...studentIds] } },
    { enabled: enabled && groupId === undefined, keepPrevious: true },
  );
  const query = groupId ? ofGroup : ofNames;
  useFewResults(query.dataUpdatedAt);
  return query;
}
