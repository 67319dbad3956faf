import type { Roll, RollEntry } from '@ymd/core/attendance/roll';
import type { NewMarks } from '@ymd/core/imports/newMarks';
import type { NewEvent } from '@ymd/core/imports/plan';
import type { CompiledQuery } from 'kysely';
import { takeTurnsInWrite } from '../turns';
import { type Cell, chunks, type Row } from './database';
import { HeldBackEvents, unseen } from './heldBack';
import { KINDS } from './kinds';
import type { Stamps } from './merge';
import { amendRoll } from './rolls';
import { rowsAmong, type Scope, UNSEEN } from './scope';

// prettier-ignore
const MARK_COLUMNS = [
  'ministry_id', 'event_id', 'person_id', 'person_type', 'marked_by', 'seat', 'grade', 'school_seat',
  'present', 'stamp', 'stamped', 'rev',
];
const BLANK_MARK = Object.fromEntries(MARK_COLUMNS.map((column) => [column, 0]));
const MARKS_AT_ONCE = 64;

/** The queries of imports and the full export, which pass over the merging that a person's edit needs. */
export class BulkTables {
  constructor(private readonly scope: Scope) {}

  /** In a write, the revision that it is making. */
  get revision(): number {
    return this.scope.revision;
  }

  get heldBack(): HeldBackEvents {
    return new HeldBackEvents(this.scope);
  }

  /** Sets fields without stamping them, so that a person's edit wins even if it is still on its way. */
  async fill(kind: keyof typeof KINDS, id: string, values: object): Promise<void> {
    const { table, codec } = KINDS[kind];
    const columns = { ...codec.toRow(values), rev: this.scope.revision };
    await this.scope.update(table).set(columns).where('id', '=', id).execute();
  }

  /** When each field of these records was last edited. One that was never edited is absent, as is a deleted record. */
  async editsOf(kind: keyof typeof KINDS, ids: readonly string[]): Promise<Map<string, Stamps>> {
    const rows = await rowsAmong(
      this.scope.select(KINDS[kind].table).select(['id', 'rev', 'stamps']),
      'id',
      ids,
    );
    return new Map(
      rows
        .filter((row) => row.rev !== UNSEEN)
        .map((row) => {
          const { '*': made, ...edited } = JSON.parse(row.stamps as string) as Stamps;
          return [row.id as string, edited];
        }),
    );
  }

  /** Marks students present at an event where they have no mark yet. */
  async addMarks(eventId: string, { rolls, studentIds }: NewMarks, markedBy: string): Promise<void> {
    const { scope } = this;
    const pause = takeTurnsInWrite();
    const { seats, grades, schools } = rolls.get(eventId) as Roll;
    const entries = new Map<number, RollEntry>();
    const seatOf = new Map<string, number>();
    seats.forEach((seat, at) => {
      entries.set(seat, { seat, grade: grades[at] as number, school: schools[at] as number });
      seatOf.set(studentIds[seat] as string, seat);
    });
    let statement: CompiledQuery | undefined;
    // In the order of the table's key, so that its pages fill one after another.
    for (const chunk of chunks([...seatOf.keys()].sort(), MARKS_AT_ONCE)) {
      const parameters: Cell[] = [];
      for (const id of chunk) {
        const { seat, grade, school } = entries.get(seatOf.get(id) as number) as RollEntry;
        parameters.push(
          scope.ministryId,
          eventId,
          id,
          'student',
          markedBy,
          seat,
          grade || null,
          school || null,
        );
        parameters.push(1, scope.now, 0, scope.revision);
      }
      // Building a statement costs more than running it.
      if (statement?.parameters.length !== parameters.length)
        statement = scope.queries
          .insertInto('attendance')
          .values(chunk.map(() => BLANK_MARK))
          .compile();
      await scope.queries.executeQuery({ ...statement, parameters });
      await pause();
    }
    await amendRoll(scope, eventId, entries, 0);
  }

  /** Writes a new event and its marks where nobody sees them. */
  async holdBack(event: NewEvent, marks: NewMarks, markedBy: string): Promise<void> {
    await this.heldBack.add(event);
    await new BulkTables(unseen(this.scope)).addMarks(event.id, marks, markedBy);
  }

  async staffPresent(eventId: string): Promise<string[]> {
    const rows = await this.scope
      .select('attendance')
      .select('person_id')
      .where('event_id', '=', eventId)
      .where('person_type', '=', 'staff')
      .where('present', '=', 1)
      .execute();
    return (rows as Row[]).map((row) => row.person_id as string);
  }
}
