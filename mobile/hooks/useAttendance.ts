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
