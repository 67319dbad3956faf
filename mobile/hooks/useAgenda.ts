import { instantAt } from '@ymd/core/calendar/zones';
import type { MinistryEvent } from '@ymd/core/contract/events';
import { useMemo } from 'react';
import { useEvents } from './useEvents';
import { useMinistry } from './useMe';
import { useToday } from './useToday';

interface Agenda {
  /** The latest first. An event is past once its last day is over, since its roll is often finished afterwards. */
  past: MinistryEvent[];
  /** Every event that touches today, so a retreat's roll is at hand on each of its days. */
  today: MinistryEvent[];
  later: MinistryEvent[];
  lastHeld: MinistryEvent | undefined;
}

export function useAgenda(): Agenda {
  const { items } = useEvents();
  const { timeZone } = useMinistry();
  const day = useToday();
  return useMemo(() => {
    const midnight = (of: number): string => new Date(instantAt(of, '00:00', timeZone)).toISOString();
    const [start, end] = [midnight(day), midnight(day + 1)];
    const begun = items.filter(({ startAt }) => startAt < end);
    return {
      past: begun.filter(({ endAt }) => endAt <= start).reverse(),
      today: begun.filter(({ endAt }) => endAt > start),
      later: items.slice(begun.length),
      lastHeld: begun.filter(({ studentsPresent, guests }) => studentsPresent + guests > 0).at(-1),
    };
  }, [items, day, timeZone]);
}
