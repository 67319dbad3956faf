import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { dayOf } from '@ymd/core/calendar/zones';
import type { Preview, RuleSet } from '@ymd/core/contract/groups';
import type { Catalog } from '@ymd/core/groups/catalog';
import { useEffect, useMemo } from 'react';
import { useApiQuery } from './useApiQuery';
import { useEvents } from './useEvents';
import { useGroups } from './useGroups';
import { useList } from './useList';
import { useMinistry } from './useMe';
import { useSchools } from './useSchools';
import { useSeries } from './useSeries';
import { useStaff } from './useStaff';

/** What rules can name, as this phone knows it, so that they are worded and checked without a connection. */
export function useCatalog(): Catalog {
  const { timeZone } = useMinistry();
  const schools = useSchools().items;
  const series = useSeries().items;
  const staff = useStaff().items;
  const groups = useGroups().items;
  const checklists = useList('checklists.list').items;
  const events = useEvents().items;
  const gatherings = useMemo(
    () =>
      events.map(({ id, name, startAt }) => ({
        id,
        name,
        // Dating years of events is slow on a phone, and few rules name one.
        get day() {
          return dayOf(startAt, timeZone);
        },
      })),
    [events, timeZone],
  );
  return useMemo(
    () => ({ schools, series, staff, groups, checklists, gatherings }),
    [schools, series, staff, groups, checklists, gatherings],
  );
}

/** What a draft would give. Each draft has its own query, so a slow reply can never replace a newer one. */
export function usePreview(draft: RuleSet, groupId: string | undefined): UseQueryResult<Preview> {
  const client = useQueryClient();
  // Queries are otherwise kept for good, and old drafts are of no use.
  useEffect(() => () => client.removeQueries({ queryKey: ['groups.preview'] }), [client]);
  const enabled = draft.rules.length > 0;
  return useApiQuery('groups.preview', { body: { ...draft, groupId } }, { enabled, keepPrevious: enabled });
}
