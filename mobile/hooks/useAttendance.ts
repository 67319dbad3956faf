import type { Mark, MinistryEvent } from '@ymd/core/contract/events';
import { displayName, type Named } from '@ymd/core/people/names';
import { t } from '@/lib/i18n';
import type { Write } from '@/services/sync/command';
import { write } from '@/stores/writes';
import { type List, useList } from './useList';
import { currentProfile } from './useMe';

/** An event's marks, present and absent. */
export function useMarks(eventId: string, everyMs?: number): List<Mark> {
  return useList('attendance.list', { ownerId: eventId, everyMs });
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
