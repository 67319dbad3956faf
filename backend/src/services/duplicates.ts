import type { Contact, Moment } from '@ymd/core/contract/care';
import { invalid } from '@ymd/core/contract/refusal';
import type { Student } from '@ymd/core/contract/roster';
import type { RecordTable } from '../db/records';
import type { Store } from '../db/store';
import { correctRecentMarks } from './attendance';
import type { Actor } from './context';
import { shownStudent } from './students';

/** Puts another student, or nobody, in a student's place in moments and contacts. One that is left about nobody is deleted. */
async function replaceInNotes(store: Store, id: string, replacement: string | null): Promise<void> {
  for (const table of [store.moments, store.contacts] as RecordTable<Moment | Contact>[]) {
    for (const record of await table.about(id)) {
      const studentIds = [
        ...new Set(record.studentIds.flatMap((other) => (other === id ? (replacement ?? []) : other))),
      ];
      await (studentIds.length > 0 ? table.update(record.id, { studentIds }) : table.remove(record.id));
    }
  }
}

const FILLABLE = ['preferredName', 'birthDate', 'grade', 'schoolId', 'phone', 'email', 'photoKey'] as const;

/** Keeps every mark, tick, moment, parent, connection and membership of both, once each, and fills the survivor's blanks. */
export async function mergeStudents(
  actor: Actor,
  store: Store,
  id: string,
  duplicateId: string,
): Promise<Student> {
  if (id === duplicateId) throw invalid('Choose a different student to merge', 'duplicateId');
  const survivor = await store.students.get(id);
  const duplicate = await store.students.get(duplicateId);

  await store.attendance.transfer(duplicateId, survivor);
  for (const set of [store.parentLinks, store.groupMembers, store.connections, store.ticks])
    await set.transfer(duplicateId, id);
  await replaceInNotes(store, duplicateId, id);
  if (!survivor.photoKey) await store.photos.transfer(duplicateId, id);

  const wanted = {
    ...Object.fromEntries(FILLABLE.map((field) => [field, survivor[field] ?? duplicate[field]])),
    gender: survivor.gender === 'unspecified' ? duplicate.gender : survivor.gender,
    notes: [...new Set([survivor.notes, duplicate.notes])].filter(Boolean).join('\n\n') || null,
    active: survivor.active || duplicate.active,
    alreadyAttending: survivor.alreadyAttending || duplicate.alreadyAttending,
    doNotText: survivor.doNotText || duplicate.doNotText,
  };
  // Only what differs is written, so that an edit still on its way keeps the other fields.
  const changes = Object.entries(wanted).filter(
    ([field, value]) => survivor[field as keyof Student] !== value,
  );
  const merged = await store.students.update(id, Object.fromEntries(changes), (after, before) =>
    correctRecentMarks(store, before, after),
  );
  await store.students.removeMany([duplicateId], id);
  await store.audit(actor.id, 'merge', id);
  return shownStudent(merged);
}

/** Takes the record, the photo and the moments about them alone. Their marks stay, nameless, so past headcounts do not change. */
export async function eraseStudent(actor: Actor, store: Store, id: string): Promise<void> {
  await store.students.remove(id);
  await replaceInNotes(store, id, null);
  await store.audit(actor.id, 'erase', id);
}
