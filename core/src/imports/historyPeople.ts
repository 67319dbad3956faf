import { historyOf, isHeld } from '../attendance/history';
import type { SeatedStudent } from '../attendance/snapshot';
import { type Day, schoolYearOf } from '../calendar/days';
import { STUDENT_DEFAULTS } from '../contract/roster';
import { byId } from '../memo';
import type { Attendee } from './historyFile';
import type { HistoryFile } from './historyRows';
import { agree, differ } from './namesakes';
import { fullName, indexByName, nameKey } from './personNames';
import { hasSourceId, type ImportPlan, type PlanContext } from './plan';
import { isOwnId } from './rowReader';

const ARCHIVE_AFTER_DAYS = 180;
/** Those who first came this soon after the records begin were probably coming before it. */
const SETTLING_DAYS = 28;

type Details = Pick<Attendee, 'birthDate' | 'grade'>;

/** An attendee's student, if they have one. `contested` is true when the file has another of the same name. */
function studentFor(
  attendee: Attendee,
  named: SeatedStudent[],
  contested: boolean,
  context: PlanContext,
): SeatedStudent | 'unclear' | undefined {
  const sameId =
    byId(context.snapshot.students).get(attendee.sourceId ?? '') ??
    named.find((student) => hasSourceId(context, student, attendee.sourceId));
  if (sameId) return sameId;
  const possible = named.filter((student) => !differ<Details>(attendee, student, ['birthDate']));
  if (possible.length === 0 || (possible.length === 1 && !contested)) return possible[0];
  const likely = possible.filter((student) => agree<Details>(attendee, student, ['birthDate', 'grade']) > 0);
  return likely.length === 1 ? likely[0] : 'unclear';
}

/** Each attendee's student id. A name that matches nobody becomes a student; one that could be two is listed. */
export async function planAttendees(
  { attendees, findings }: HistoryFile,
  plan: ImportPlan,
  context: PlanContext,
): Promise<Map<Attendee, string>> {
  const { snapshot, today } = context;
  const roster = indexByName(snapshot.students);
  const inFile = indexByName(attendees);
  const ids = new Map<Attendee, string>();
  for (const attendee of attendees) {
    await context.pause();
    const { firstName, lastName, birthDate, lastDay, sourceId, rows } = attendee;
    const row = rows[0] as number;
    const name = fullName(attendee);
    const contested = (inFile.get(nameKey(attendee))?.length ?? 0) > 1;
    const student = studentFor(attendee, roster.get(nameKey(attendee)) ?? [], contested, context);
    if (student === 'unclear') {
      for (const each of rows)
        findings.leaveOut(
          each,
          `more than one student is called ${name}. Add a birth date column to say which`,
        );
    } else if (student) {
      ids.set(attendee, student.id);
    } else if (lastDay === null) {
      findings.passedOver.push({
        row,
        message: `${name} is not on the roster and has no marks`,
        leftOut: true,
      });
    } else {
      const id = context.newId();
      const active = today - lastDay <= ARCHIVE_AFTER_DAYS;
      // A grade in an earlier year's grid is not the grade of today.
      const grade = schoolYearOf(lastDay) === schoolYearOf(today) ? attendee.grade : null;
      const preferredName = attendee.preferredName ?? null;
      plan.students.push({
        ...STUDENT_DEFAULTS,
        id,
        firstName,
        lastName,
        preferredName,
        birthDate,
        grade,
        active,
        alreadyAttending: true,
      });
      plan.added.push({ row, name });
      if (sourceId) plan.sourceIds.set(id, sourceId);
      ids.set(attendee, id);
    }
  }
  plan.matchedStudents = new Set(ids.values()).size - plan.students.length;
  return ids;
}

/** Whoever first came well after the records begin was a visitor then, and the past should show them as one. */
export function findPastVisitors(
  firstVisits: ReadonlyMap<string, Day>,
  file: HistoryFile,
  plan: ImportPlan,
  { snapshot, today }: PlanContext,
): void {
  // Our own export's roster already says who was attending before.
  if (file.attendees.some(({ sourceId }) => isOwnId(sourceId ?? '')) && plan.students.length === 0) return;
  const firstHeld = snapshot.gatherings.find((gathering) => isHeld(gathering, today))?.day ?? Infinity;
  const settled = file.events.reduce((first, { day }) => Math.min(first, day), firstHeld) + SETTLING_DAYS;
  const firstVisit = (id: string): Day => firstVisits.get(id) ?? -Infinity;
  for (const student of plan.students) if (firstVisit(student.id) > settled) student.alreadyAttending = false;
  const history = historyOf(snapshot, today);
  for (const { id, seat, alreadyAttending } of snapshot.students) {
    const isFirst = firstVisit(id) < (history.firstVisit(seat)?.day ?? Infinity);
    if (alreadyAttending && isFirst && firstVisit(id) > settled)
      plan.fills.students.set(id, { alreadyAttending: false });
  }
}
