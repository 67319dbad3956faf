import type { Mark, MinistryEvent } from '@ymd/core/contract/events';
import { displayName, type Named } from '@ymd/core/people/names';
import { t } from '@/lib/i18n';
import { listKey } from '@/lib/queryKeys';
import type { CachedList } from '@/lib/takenWrites';
import type { Write } from '@/services/sync/command';
import { useQueue } from '@/stores/queue';
import { account } from '@/stores/session';
import { write } from '@/stores/writes';
import { type List, useList } from './useList';
import { currentProfile } from './useMe';

/** An event's marks, present and absent. */
export function useMarks(eventId: string, everyMs?: number): List<Mark> {
  return useList('attendance.list', { ownerId: eventId, everyMs });
}

/** Whether this phone knows of marks at an event, sent or not, which `studentsPresent` may not count yet. */
export function useHasMarks(): (eventId: string) => boolean {
  const unsent = useQueue((queue) => queue.unsent);
  return (eventId) => {
    const held = account().queryClient.getQueryData<CachedList<Mark>>(listKey('attendance.list', eventId));
    return (
      unsent.some(({ route, params }) => route === 'attendance.mark' && params?.id === eventId) ||
      (held?.items.some(({ present }) => present) ?? false)
    );
  };
}

/** One guest more or fewer, for `save`. A step and not a total, so that two doors' counts add up. */
export function countingGuest({ id, name, guests }: MinistryEvent, count: 1 | -1): Write {
  const label = t(count > 0 ? 'sync.labels.moreGuests' : 'sync.labels.fewerGuests', { event: name });
  return write('guests.add', { params: { id }, body: { count } }, label, { guests: guests + count });
}

/** A mark, for `save`. */
export function marking(
  event: Pick<MinistryEvent, 'id' | 'name'>,
  person: Named & { id: string },
  personType: Mark['personType'],
  present: boolean,
): Write {
  return write(
    'attendance.mark',
    { params: { id: event.id }, body: { marks: [{ personId: person.id, personType, present }] } },
    t(present ? 'sync.labels.present' : 'sync.labels.absent', {
      name: displayName(person),
      event: event.name,
    }),
    { markedBy: currentProfile().staff.id },
  );
}
