import type { QueryClient } from '@tanstack/react-query';
import { DAY_MS } from '@ymd/core/calendar/days';
import { type Holder, may } from '@ymd/core/contract/access';
import { type RouteName, routes } from '@ymd/core/contract/routes';
import { listKey } from './queryKeys';

const NEARBY_MS = 7 * DAY_MS;
const FRESH_MS = 5 * 60_000;

type Listed = { id: string; startAt?: string; type?: string };

interface Need {
  list: RouteName;
  /** A route to read for each item of the list, by its id. */
  each?: RouteName;
  only?: (item: Listed, now: number) => boolean;
}

/** What a weekend without a signal needs, the most needed first. */
const WEEKEND: Need[] = [
  { list: 'students.list' },
  { list: 'staff.list' },
  {
    list: 'events.list',
    each: 'attendance.list',
    only: ({ startAt = '' }, now) => Math.abs(Date.parse(startAt) - now) <= NEARBY_MS,
  },
  { list: 'schools.list' },
  { list: 'series.list' },
  { list: 'parents.list' },
  { list: 'groups.list', each: 'groupMembers.list', only: ({ type }) => type === 'smart' },
  { list: 'checklists.list', each: 'ticks.list' },
  { list: 'templates.list' },
  { list: 'connections.list' },
  { list: 'contacts.list' },
  { list: 'moments.list' },
  { list: 'layouts.list' },
  { list: 'readyMadeGroups.list' },
];

/** One request at a time, so that the screen's own reads and the queue keep the connection. */
export async function prefetchWeekend(
  client: QueryClient,
  me: Holder,
  now: number,
  goOn: () => boolean,
): Promise<void> {
  const fetch = async (name: RouteName, ownerId?: string): Promise<Listed[]> => {
    if (!goOn() || !may(me, routes[name].access)) return [];
    const queryKey = listKey(name, ownerId);
    await client.prefetchQuery({ queryKey, staleTime: FRESH_MS, meta: { persist: true } });
    return client.getQueryData<{ items?: Listed[] }>(queryKey)?.items ?? [];
  };
  for (const { list, each, only } of WEEKEND) {
    const items = await fetch(list);
    if (each) for (const item of items) if (only?.(item, now) ?? true) await fetch(each, item.id);
  }
}
