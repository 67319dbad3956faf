import type { Roll, RollEntry } from '@ymd/core/attendance/roll';
import type { Mark } from '@ymd/core/contract/events';
import { isoInstant } from './codec';
import { chunks, type Row } from './database';
import { amendRoll, amendRolls, readRoll } from './rolls';
import { type Scope, UNSEEN } from './scope';
import { type Element, type ElementChange, setKind, SetTable } from './sets';

export interface MarkFields {
  eventId: string;
  personId: string;
  personType: Mark['personType'];
  markedBy: string;
  /** These three are null for staff. Grade and school are the student's at the time. */
  seat: number | null;
  grade: number | null;
  schoolSeat: number | null;
}
export type StoredMark = Element<MarkFields>;

const MARKS = setKind<MarkFields>(
  {
    table: 'attendance',
    owner: ['eventId'],
    member: 'personId',
    settle: (incoming, held) => {
      const tied = incoming.stamped && held.stamped && incoming.stamp === held.stamp;
      return tied && held.present ? null : { ...incoming, grade: held.grade, schoolSeat: held.schoolSeat };
    },
  },
  ['personType', 'markedBy', 'seat', 'grade', 'schoolSeat'],
);

const entryOf = ({ present, seat, grade, schoolSeat }: StoredMark): RollEntry | null =>
  present && seat !== null ? { seat, grade: grade ?? 0, school: schoolSeat ?? 0 } : null;

/** One ministry's marks. Every change to them goes through here, and amends the event's roll with it. */
export class AttendanceTable {
  private readonly marks: SetTable<MarkFields>;

  constructor(private readonly scope: Scope) {
    this.marks = new SetTable(scope, MARKS);
  }

  async list(eventId: string): Promise<Mark[]> {
    const columns = ['person_id', 'person_type', 'present', 'marked_by', 'stamp'];
    const rows = (await this.scope
      .select('attendance')
      .select(columns)
      .where('event_id', '=', eventId)
      .execute()) as Row[];
    return rows.map((row) => ({
      personId: row.person_id as string,
      personType: row.person_type as Mark['personType'],
      present: row.present === 1,
      markedBy: row.marked_by as string,
      markedAt: isoInstant(row.stamp as number),
    }));
  }

  /** An event's marks as they are stored, absent ones included. */
  ofEvent(eventId: string): Promise<StoredMark[]> {
    return this.marks.where({ eventId });
  }

  roll(eventId: string): Promise<Roll> {
    return readRoll(this.scope, eventId);
  }

  /** Applies the marks of one event that are newer than those held. */
  async change(eventId: string, changes: readonly ElementChange<MarkFields>[]): Promise<void> {
    const students = new Map<number, RollEntry | null>();
    let moreStaff = 0;
    for (const { before, after } of await this.marks.change(changes)) {
      if (after.present === (before?.present ?? false)) continue;
      if (after.seat === null) moreStaff += after.present ? 1 : -1;
      else students.set(after.seat, entryOf(after));
    }
    if (students.size > 0 || moreStaff !== 0) await amendRoll(this.scope, eventId, students, moreStaff);
  }

  /** Deletes marks of one event outright, as if they had never been made. */
  async erase(eventId: string, marks: readonly StoredMark[]): Promise<void> {
    for (const chunk of chunks(marks.map((mark) => mark.personId))) {
      await this.scope
        .delete('attendance')
        .where('event_id', '=', eventId)
        .where('person_id', 'in', chunk)
        .execute();
    }
    const students = new Map(marks.flatMap(({ seat }) => (seat === null ? [] : [[seat, null] as const])));
    await amendRoll(
      this.scope,
      eventId,
      students,
      -marks.filter((mark) => mark.seat === null && mark.present).length,
    );
  }

  /** A person's marks at events that start at or after an instant, each with that start. */
  async ofPerson(
    personId: string,
    since: number = Number.MIN_SAFE_INTEGER,
  ): Promise<{ mark: StoredMark; startAt: number }[]> {
    const events = this.scope.select('events').where('start_at', '>=', since).where('rev', '!=', UNSEEN);
    const starts = new Map(
      ((await events.select(['id', 'start_at']).execute()) as Row[]).map((row) => [
        row.id,
        row.start_at as number,
      ]),
    );
    // Going through the events lets the primary key find the marks; an index by person would slow every mark.
    const query = this.scope
      .select('attendance')
      .selectAll()
      .where('event_id', 'in', events.select('id'))
      .where('person_id', '=', personId);
    return ((await query.execute()) as Row[]).map((row) => ({
      mark: MARKS.codec.fromRow(row),
      startAt: starts.get(row.event_id) as number,
    }));
  }

  /** Stores students' marks as they are, whatever is held. `inPlaceOf` is a seat that comes off the same rolls. */
  async rewrite(marks: readonly StoredMark[], inPlaceOf?: number): Promise<void> {
    await this.marks.put(marks);
    const byEvent = new Map<string, { students: Map<number, RollEntry | null> }>();
    for (const mark of marks) {
      const change = byEvent.get(mark.eventId) ?? { students: new Map() };
      change.students.set(mark.seat, entryOf(mark));
      if (inPlaceOf !== undefined) change.students.set(inPlaceOf, null);
      byEvent.set(mark.eventId, change);
    }
    await amendRolls(this.scope, byEvent);
  }

  /** Gives one student's marks to another. Present beats absent, and a blank grade or school is filled. */
  async transfer(fromId: string, to: { id: string; seat: number }): Promise<void> {
    const marksOf = async (id: string): Promise<StoredMark[]> =>
      (await this.ofPerson(id)).map(({ mark }) => mark);
    const moving = await marksOf(fromId);
    const joined = this.marks.joined(moving, await marksOf(to.id), to.id).map((mark, index) => ({
      ...mark,
      seat: to.seat,
      grade: mark.grade ?? moving[index]?.grade ?? null,
      schoolSeat: mark.schoolSeat ?? moving[index]?.schoolSeat ?? null,
    }));
    for (const eventIds of chunks(moving.map(({ eventId }) => eventId)))
      await this.scope
        .delete('attendance')
        .where('event_id', 'in', eventIds)
        .where('person_id', '=', fromId)
        .execute();
    await this.rewrite(joined, moving[0]?.seat ?? undefined);
  }
}
