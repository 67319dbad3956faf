import { ageOn, nextBirthday } from '../calendar/birthdays';
import type { Day } from '../calendar/days';
import { dayOf, instantAt } from '../calendar/zones';
import { byName, calledName, type Named } from '../people/names';

export interface Celebrant extends Named {
  birthDate: string | null;
  active: boolean;
}

export interface Birthday<Student> {
  student: Student;
  day: Day;
  turns: number;
}

/** Each active student's first birthday on or after a day, soonest first. */
export function upcomingBirthdays<Student extends Celebrant>(
  students: readonly Student[],
  from: Day,
): Birthday<Student>[] {
  return students
    .flatMap((student) => {
      if (!student.active || student.birthDate === null) return [];
      const day = nextBirthday(student.birthDate, from);
      return [{ student, day, turns: ageOn(student.birthDate, day) }];
    })
    .sort((a, b) => a.day - b.day || byName(a.student, b.student));
}

export interface Reminder {
  /** Epoch milliseconds. It is in the past only when it is this very minute. */
  at: number;
  day: Day;
  /** First names only, since they show on a locked phone. */
  names: string[];
}

/** iOS keeps 64 scheduled notifications and drops the rest. */
const MOST_REMINDERS = 60;
const MINUTE_MS = 60_000;

/** One reminder for each of the next days that have a birthday, at `HH:mm` on the ministry's wall. */
export function birthdayReminders(
  students: readonly Celebrant[],
  time: string,
  timeZone: string,
  now: number,
): Reminder[] {
  const today = dayOf(now, timeZone);
  const tooLateToday = now >= instantAt(today, time, timeZone) + MINUTE_MS;
  const reminders: Reminder[] = [];
  for (const { student, day } of upcomingBirthdays(students, tooLateToday ? today + 1 : today)) {
    const last = reminders.at(-1);
    if (last?.day === day) last.names.push(calledName(student));
    else if (reminders.length === MOST_REMINDERS) break;
    else reminders.push({ at: instantAt(day, time, timeZone), day, names: [calledName(student)] });
  }
  return reminders;
}
