import type { Contact, Moment } from '@ymd/core/contract/care';
import { LIMITS } from '@ymd/core/contract/limits';
import { invalid } from '@ymd/core/contract/refusal';
import { type Student, studentFields } from '@ymd/core/contract/roster';
import type { RecordTable } from '../db/records';
import type { Store } from '../db/store';
import { correctRecentMarks } from './attendance';
import type { Actor } from './context';
import { createMoment } from './moments';
import { shownStudent } from './students';

/** Puts another student, or nobody, in a student's place in moments and contacts. One that is left about nobody is deleted. */
async function replaceInRecords(store: Store, id: string, replacement: string | null): Promise<void> {
  for (const table of [store.moments, store.contacts] as RecordTable<Moment | Contact>[]) {
    for (const record of await table.about(id)) {
      const studentIds = [
        ...new Set(record.studentIds.flatMap((other) => (other === id ? (replacement ?? []) : other))),
      ];
      await (studentIds.length > 0 ? table.update(record.id, { studentIds }) : table.remove(record.id));
    }
  }
}

const NOTES_MOVED = 'More notes, from a merged duplicate, are in a moment.';
const MOMENT_SIZED = new RegExp(`\\S.{0,${LIMITS.longTextLength - 1}}`, 'gsu');

const joined = (...notes: (string | null)[]): string | null =>
  [...new Set(notes)].filter(Boolean).join('\n\n') || null;
const fits = (notes: string | null): boolean => studentFields.shape.notes.safeParse(notes).success;

/** Both students' notes or, where one record cannot hold both, the survivor's. The duplicate's then become a moment. */
async function keepNotes(
  actor: Actor,
  store: Store,
  survivor: Student,
  duplicate: Student,
): Promise<string | null> {
  const both = joined(survivor.notes, duplicate.notes);
  if (fits(both)) return both;
  for (const piece of duplicate.notes?.match(MOMENT_SIZED) ?? [])
    await createMoment(actor, store, { studentIds: [survivor.id], body: piece.trim(), visibility: 'staff' });
  const withPointer = joined(survivor.notes, NOTES_MOVED);
  return fits(withPointer) ? withPointer : survivor.notes;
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
  await replaceInRecords(store, duplicateId, id);
  if (!survivor.photoKey) await store.photos.transfer(duplicateId, id);

  const wanted = {
    ...Object.fromEntries(FILLABLE.map((field) => [field, survivor[field] ?? duplicate[field]])),
    gender: survivor.gender === 'unspecified' ? duplicate.gender : survivor.gender,
    notes: await keepNotes(actor, store, survivor, duplicate),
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
  await replaceInRecords(store, id, null);
  await store.audit(actor.id, 'erase', id);
}
