import type { UseQueryResult } from '@tanstack/react-query';
import type { Member } from '@ymd/core/contract/groups';
import { useApiQuery } from './useApiQuery';
import { useRosterCovers } from './useGroups';

/** Regulars who have drifted and whom nobody has contacted. It needs no saved group. */
export function useFollowUp(): UseQueryResult<{ items: Member[] }> {
  const query = useApiQuery('readyMadeGroups.members', { params: { key: 'followUp' } }, { persist: true });
  useRosterCovers(query.data?.items);
  return query;
}
