import { changeRoll, EMPTY_ROLL, type RollEntry } from '../src/attendance/roll';
import type { Gathering, SeatedSchool, SeatedStudent, Snapshot } from '../src/attendance/snapshot';
import { type Day, parseDay } from '../src/calendar/days';
import { dayOf, instantAt } from '../src/calendar/zones';
import { EVENT_DEFAULTS, type MinistryEvent, type Series } from '../src/contract/events';
import { STUDENT_DEFAULTS } from '../src/contract/roster';
import { byName } from '../src/people/names';

/** The examples' today: Wednesday 14 October 2026, in Chicago. */
export const TODAY: Day = parseDay('2026-10-14');
export const ZONE = 'America/Chicago';

interface Stored {
  id: string;
  ministryId: string;
  createdAt: string;
  updatedAt: string;
}
type Lists = Omit<Snapshot, 'ministry' | 'seatCount' | 'students' | 'schools' | 'series' | 'gatherings'>;
type EventOptions = Partial<MinistryEvent> & {
  time?: string;
  present?: readonly SeatedStudent[];
  staff?: number;
};

/** Builds a snapshot by hand, for tests of the pure functions. */
export class ExampleMinistry {
  private ids = 0;
  private readonly students: SeatedStudent[] = [];
  private readonly schools: SeatedSchool[] = [];
  private readonly allSeries: Series[] = [];
  private readonly gatherings: Gathering[] = [];

  constructor(private readonly timeZone: string = ZONE) {}

  /** A fresh id and the other fields of every record, made long ago. */
  stored(): Stored {
    const id = (count: number): string => `00000000-0000-4000-8000-${String(count).padStart(12, '0')}`;
    const createdAt = '2020-01-01T18:00:00.000Z';
    return { id: id(++this.ids), ministryId: id(0), createdAt, updatedAt: createdAt };
  }

  student(fields: Partial<SeatedStudent> = {}): SeatedStudent {
    const seat = this.students.length + 1;
    const record = {
      ...this.stored(),
      ...STUDENT_DEFAULTS,
      firstName: 'Student',
      lastName: String(seat),
      seat,
      ...fields,
    };
    const student = { addedOn: dayOf(record.createdAt, this.timeZone), ...record };
    this.students.push(student);
    return student;
  }

  crowd(size: number, fields: Partial<SeatedStudent> = {}): SeatedStudent[] {
    return Array.from({ length: size }, () => this.student(fields));
  }

  school(name: string): SeatedSchool {
    const school = { ...this.stored(), name, seat: this.schools.length + 1 };
    this.schools.push(school);
    return school;
  }

  series(name: string): Series {
    const series = { ...this.stored(), name };
    this.allSeries.push(series);
    return series;
  }

  /** The roll keeps each student's grade and school as passed, so `{ ...student, grade: 8 }` writes the past. */
  event(
    date: string | Day,
    { time = '19:00', present = [], staff = 0, ...fields }: EventOptions = {},
  ): Gathering {
    const day = typeof date === 'string' ? parseDay(date) : date;
    const start = instantAt(day, time, this.timeZone);
    const entries = present.map(({ seat, grade, schoolId }): [number, RollEntry] => [
      seat,
      { seat, grade: grade ?? 0, school: this.schools.find((school) => school.id === schoolId)?.seat ?? 0 },
    ]);
    const roll = changeRoll(EMPTY_ROLL, new Map(entries), staff);
    const span = { startAt: new Date(start).toISOString(), endAt: new Date(start + 5_400_000).toISOString() };
    const gathering = {
      ...this.stored(),
      ...EVENT_DEFAULTS,
      name: 'Gathering',
      ...span,
      studentsPresent: roll.seats.length,
      day,
      roll,
      ...fields,
    };
    this.gatherings.push(gathering);
    return gathering;
  }

  snapshot(lists: Partial<Lists> = {}): Snapshot {
    const { ministryId, createdAt, updatedAt } = this.stored();
    return {
      ministry: {
        id: ministryId,
        name: 'Example Youth',
        timeZone: this.timeZone,
        region: 'US',
        createdAt,
        updatedAt,
      },
      students: [...this.students].sort(byName),
      seatCount: this.students.length + 1,
      schools: [...this.schools],
      series: [...this.allSeries],
      gatherings: [...this.gatherings].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt)),
      staff: [],
      parents: [],
      connections: [],
      groups: [],
      checklists: [],
      ticks: [],
      contacts: [],
      ...lists,
    };
  }
}
