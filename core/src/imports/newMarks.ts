import { changeRoll, EMPTY_ROLL, type Roll, type RollEntry } from '../attendance/roll';
import type { Day } from '../calendar/days';
import { dayOf } from '../calendar/zones';
import { byId } from '../memo';
import { gradeAtTheTime, GRADES } from '../people/grades';
import type { ImportPlan, PlanContext } from './plan';

/** The marks that a plan adds, packed: a file may hold millions. */
export interface NewMarks {
  /** By event. */
  rolls: Map<string, Roll>;
  /** By seat. A student whom the plan adds has the seat that they would be given now. */
  studentIds: string[];
}

type Seated = Omit<RollEntry, 'grade'> & { grade: number | null };

export async function newMarks(plan: ImportPlan, { snapshot, today, pause }: PlanContext): Promise<NewMarks> {
  const seated = new Map<string, Seated>();
  const studentIds: string[] = [];
  const seatAt = (seat: number, { id, grade, schoolId }: ImportPlan['students'][number]): void => {
    seated.set(id, { seat, grade, school: byId(snapshot.schools).get(schoolId ?? '')?.seat ?? 0 });
    studentIds[seat] = id;
  };
  for (const student of snapshot.students) seatAt(student.seat, student);
  plan.students.forEach((student, place) => seatAt(snapshot.seatCount + place, student));

  const rolls = new Map<string, Roll>();
  for (const [eventId, present] of plan.marks) {
    await pause();
    const added = byId(plan.events).get(eventId);
    const day = added
      ? dayOf(added.startAt, snapshot.ministry.timeZone)
      : (byId(snapshot.gatherings).get(eventId)?.day as Day);
    const gradesThen = new Map<number | null, number | null>(
      GRADES.map((grade) => [grade, gradeAtTheTime(grade, day, today)]),
    );
    const entries = new Map<number, RollEntry>();
    for (const id of present) {
      const { seat, grade, school } = seated.get(id) as Seated;
      entries.set(seat, { seat, grade: gradesThen.get(grade) ?? 0, school });
    }
    rolls.set(eventId, changeRoll(EMPTY_ROLL, entries, 0));
  }
  return { rolls, studentIds };
}
