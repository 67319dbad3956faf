import { schoolYearStart } from '@ymd/core/calendar/days';
import { dayOf, instantAt } from '@ymd/core/calendar/zones';
import type { Mark, MarkChange } from '@ymd/core/contract/events';
import { gradeAtTheTime } from '@ymd/core/people/grades';
import type { MarkFields, StoredMark } from '../db/attendance';
import type { EventRecord, StudentRecord } from '../db/kinds';
import type { ElementChange } from '../db/sets';
import type { Store } from '../db/store';
import type { Actor } from './context';

/** An edit of a grade or school within this many days of an event is taken for the fix of a typo. */
const CORRECTION_DAYS = 14;

type Seated = Pick<StudentRecord, 'id' | 'seat' | 'grade' | 'schoolId'>;
type SchoolSeats = ReadonlyMap<string, { seat: number } | null>;

export async function listMarks(store: Store, eventId: string): Promise<{ items: Mark[] }> {
  await store.events.get(eventId);
  return { items: await store.attendance.list(eventId) };
}

/** Makes the fields of a student's mark at an event, with the grade and school of its time. */
function studentMarker(
  actor: Actor,
  store: Store,
  event: EventRecord,
  schools: SchoolSeats,
): (student: Seated) => MarkFields {
  const day = dayOf(event.startAt, store.ministry.timeZone);
  return ({ id, seat, grade, schoolId }) => ({
    eventId: event.id,
    personId: id,
    personType: 'student',
    markedBy: actor.id,
    seat,
    grade: gradeAtTheTime(grade, day, store.today),
    schoolSeat: (schoolId && schools.get(schoolId)?.seat) || null,
  });
}

/** A mark for a merged student lands on the survivor. One for an erased student is passed over, and costs the others nothing. */
export async function markAttendance(
  actor: Actor,
  store: Store,
  eventId: string,
  marks: readonly MarkChange[],
): Promise<{ skipped: string[] }> {
  const event = await store.events.get(eventId);
  const idsOf = (type: Mark['personType']): string[] =>
    marks.flatMap((mark) => (mark.personType === type ? mark.personId : []));
  const students = await store.students.resolve(idsOf('student'), 'marks');
  const staff = await store.staff.resolve(idsOf('staff'), 'marks');
  const schools = await store.schools.resolve(
    [...students.values()].flatMap((student) => student?.schoolId ?? []),
    'marks',
  );
  const ofStudent = studentMarker(actor, store, event, schools);

  const changes: ElementChange<MarkFields>[] = [];
  const skipped = new Set<string>();
  for (const { personId, personType, present, updatedAt } of marks) {
    const student = personType === 'student' ? students.get(personId) : undefined;
    if (student) changes.push({ ...ofStudent(student), present, updatedAt });
    else if (personType === 'staff' && staff.get(personId)) {
      changes.push({
        eventId,
        personId,
        personType,
        markedBy: actor.id,
        seat: null,
        grade: null,
        schoolSeat: null,
        present,
        updatedAt,
      });
    } else skipped.add(personId);
  }
  await store.attendance.change(eventId, changes);
  return { skipped: [...skipped] };
}

/** A new grade or school corrects the last 14 days' marks and fills the blanks of this school year. Other marks keep theirs. */
export async function correctedMarks(
  store: Store,
  before: StudentRecord,
  after: StudentRecord,
): Promise<StoredMark[]> {
  const newGrade = after.grade !== before.grade;
  const newSchool = after.schoolId !== before.schoolId;
  if (!newGrade && !newSchool) return [];
  const { timeZone } = store.ministry;
  const recent = store.today - CORRECTION_DAYS;
  const schoolSeat = after.schoolId === null ? null : (await store.schools.get(after.schoolId)).seat;
  const marks = await store.attendance.ofPerson(
    after.id,
    instantAt(Math.min(recent, schoolYearStart(store.today)), '00:00', timeZone),
  );
  return marks.flatMap(({ mark, startAt }) => {
    const day = dayOf(startAt, timeZone);
    const fixed = {
      ...mark,
      grade:
        newGrade && (day >= recent || mark.grade === null)
          ? gradeAtTheTime(after.grade, day, store.today)
          : mark.grade,
      schoolSeat: newSchool && (day >= recent || mark.schoolSeat === null) ? schoolSeat : mark.schoolSeat,
    };
    return fixed.grade === mark.grade && fixed.schoolSeat === mark.schoolSeat ? [] : fixed;
  });
}

export async function correctRecentMarks(
  store: Store,
  before: StudentRecord,
  after: StudentRecord,
): Promise<void> {
  await store.attendance.rewrite(await correctedMarks(store, before, after));
}
