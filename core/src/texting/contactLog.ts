import type { Day } from '../calendar/days';
import { instantAt } from '../calendar/zones';
import type { Contact } from '../contract/care';
import { memo } from '../memo';

/** Each student's latest text or call. The log may be in any order, as a phone's unsent entries are. */
export const lastContacts = memo((contacts: readonly Contact[]): ReadonlyMap<string, Contact> => {
  const latest = new Map<string, Contact>();
  for (const contact of contacts) {
    for (const studentId of contact.studentIds) {
      const known = latest.get(studentId);
      // Stored instants are all in UTC and of one length, so they order as text.
      if (!known || known.createdAt <= contact.createdAt) latest.set(studentId, contact);
    }
  }
  return latest;
});

/** Those contacted today or in the 7 days before: on a Monday, Sunday's text still counts. */
export function contactedInPastWeek<Student extends { id: string }>(
  contacts: readonly Contact[],
  students: readonly Student[],
  { today, timeZone }: { today: Day; timeZone: string },
): Student[] {
  const since = new Date(instantAt(today - 7, '00:00', timeZone)).toISOString();
  const latest = lastContacts(contacts);
  return students.filter(({ id }) => (latest.get(id)?.createdAt ?? '') >= since);
}
