import type { Day } from '../calendar/days';
import { inFigures, LIMITS } from '../contract/limits';
import { IMPORT_LIMITS } from './limits';
import { invalid, type Refusal } from '../contract/refusal';
import { FIRST_GRADE, LAST_GRADE } from '../people/grades';
import type { Named } from '../people/names';
import { keyword, readGrade } from './cells';
import { DateColumn, type When } from './dateColumn';
import type { Field } from './fields';
import { differ, MOST_NAMESAKES } from './namesakes';
import { append } from './pairing';
import { fullName, nameKey } from './personNames';
import type { RowReader, Setting } from './rowReader';
import type { Table } from './table';

/** Someone whom a file of attendance names. */
export interface Attendee extends Named {
  rows: number[];
  sourceId: string | null;
  birthDate: string | null;
  grade: number | null;
  /** Null for a name in a grid with no marks beside it. */
  lastDay: Day | null;
}

export interface FileEvent extends When {
  row: number;
  sourceId: string | null;
  name: string | null;
  series: string | null;
  guests: number;
  attendees: Set<Attendee>;
}

const tooMany = (things: string, most: number): Refusal =>
  invalid(`One import can hold at most ${inFigures(most)} ${things}. Split the file by year.`, 'file');

const IDENTITY: Field[] = ['firstName', 'lastName', 'name', 'studentId', 'birthDate'];

/** The people of a file, each once however many rows they have. */
export class Attendees {
  private readonly byCells = new Map<string, Attendee>();
  private readonly byName = new Map<string, Attendee[]>();
  private readonly birthDates: DateColumn;
  private readonly identity: Field[];
  private size = 0;

  /** A grid has a row for each person, so two grades are two people. In a list of visits they are two years. */
  constructor(
    private readonly table: Table,
    private readonly setting: Setting,
    private readonly isGrid: boolean,
  ) {
    this.identity = [...IDENTITY, ...(isGrid ? (['grade'] as const) : [])].filter((field) =>
      table.has(field),
    );
    this.birthDates = new DateColumn({ ...setting, timeZone: undefined });
    if (table.has('birthDate'))
      for (const cell of new Set(table.rows.map((row) => table.cell(row, 'birthDate'))))
        this.birthDates.see(cell);
  }

  /** The row's person, or null once the row is listed. */
  on(reader: RowReader): Attendee | null {
    const cells = this.identity.map((field) => this.table.cell(reader.row, field)).join('\0');
    const attendee = this.byCells.get(cells) ?? this.read(reader);
    if (attendee) this.byCells.set(cells, attendee);
    attendee?.rows.push(reader.row.number);
    return attendee;
  }

  all(): Attendee[] {
    return [...this.byName.values()].flat();
  }

  private read(reader: RowReader): Attendee | null {
    const name = reader.name();
    if (!name) return null;
    const grade = this.isGrid ? reader.value('grade', 'a grade', readGrade) : null;
    const attendee: Attendee = {
      ...name,
      rows: [],
      sourceId: reader.shortText('studentId'),
      birthDate: reader.pastDate('birthDate', this.birthDates, this.setting.today),
      grade: grade !== null && grade >= FIRST_GRADE && grade <= LAST_GRADE ? grade : null,
      lastDay: null,
    };
    const namesakes = this.byName.get(nameKey(name)) ?? [];
    const same = namesakes.filter((other) => !differ(attendee, other, ['sourceId', 'birthDate', 'grade']));
    if (same.length > 1 || (same.length === 0 && namesakes.length >= MOST_NAMESAKES))
      return reader.leaveOut(
        `several people in the file are called ${fullName(name)}, and this could be any of them`,
      );
    if (same[0]) return same[0];
    if (++this.size > IMPORT_LIMITS.people) throw tooMany('people', IMPORT_LIMITS.people);
    append(this.byName, nameKey(name), attendee);
    return attendee;
  }
}

/** The events of a file: one for each day and series that has marks, and one for each headcount. */
export class FileEvents {
  private readonly events = new Map<string, FileEvent>();
  private readonly byCells = new Map<string, FileEvent>();
  private marks = 0;

  /** The event that a visit belongs to. A grid passes the name from its heading. */
  named(reader: RowReader, when: When, heading = ''): FileEvent {
    const { table, row } = reader;
    const cells = `${when.day}\0${heading}\0${table.cell(row, 'eventName')}\0${table.cell(row, 'series')}\0${table.cell(row, 'eventId')}`;
    let event = this.byCells.get(cells);
    if (!event) this.byCells.set(cells, (event = this.find(reader, when, heading, '')));
    if (when.time !== null && (event.time === null || when.time < event.time)) event.time = when.time;
    return event;
  }

  mark(event: FileEvent, attendee: Attendee): void {
    if (++this.marks > IMPORT_LIMITS.marks) throw tooMany('marks', IMPORT_LIMITS.marks);
    event.attendees.add(attendee);
    attendee.lastDay = Math.max(attendee.lastDay ?? event.day, event.day);
  }

  /** Each headcount is an event of its own, unless an event id ties it to other rows. */
  count(reader: RowReader, when: When, guests: number): void {
    const event = this.find(reader, when, '', `row ${reader.row.number}`);
    event.guests = Math.min(LIMITS.guests, event.guests + guests);
  }

  all(): FileEvent[] {
    return [...this.events.values()];
  }

  private find(reader: RowReader, when: When, heading: string, apart: string): FileEvent {
    const name = heading.slice(0, LIMITS.nameLength) || reader.shortText('eventName');
    const series = reader.table.has('series') ? reader.shortText('series') : name;
    const sourceId = reader.shortText('eventId');
    const key = `${when.day}\0${keyword(series ?? '')}\0${sourceId ?? apart}`;
    let event = this.events.get(key);
    if (!event) {
      if (this.events.size >= IMPORT_LIMITS.events) throw tooMany('events', IMPORT_LIMITS.events);
      this.events.set(
        key,
        (event = {
          ...when,
          row: reader.row.number,
          sourceId,
          name,
          series,
          guests: 0,
          attendees: new Set(),
        }),
      );
    }
    return event;
  }
}
