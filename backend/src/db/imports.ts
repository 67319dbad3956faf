import type { RollEntry } from '@ymd/core/attendance/roll';
import type { CompiledQuery } from 'kysely';
import type { MarkFields } from './attendance';
import { type Cell, chunks } from './database';
import { KINDS } from './kinds';
import type { Stamps } from './merge';
import { amendRoll } from './rolls';
import { rowsAmong, type Scope } from './scope';

// prettier-ignore
const MARK_COLUMNS = [
  'ministry_id', 'event_id', 'person_id', 'person_type', 'marked_by', 'seat', 'grade', 'school_seat',
  'present', 'stamp', 'stamped', 'rev',
];
const MARKS_AT_ONCE = 64;

/** The queries of imports and the full export, which pass over the merging that a person's edit needs. */
export class BulkTables {
  constructor(private readonly scope: Scope) {}

  /** Sets fields without stamping them, so that a person's edit wins even if it is still on its way. */
  async fill(kind: keyof typeof KINDS, id: string, values: object): Promise<void> {
    const { table, codec } = KINDS[kind];
    const columns = { ...codec.toRow(values), rev: this.scope.revision };
    await this.scope.update(table).set(columns).where('id', '=', id).execute();
  }

  /** When each field of these records was last edited. One that was never edited is absent, as is a deleted record. */
  async editsOf(kind: keyof typeof KINDS, ids: readonly string[]): Promise<Map<string, Stamps>> {
    const rows = await rowsAmong(this.scope.select(KINDS[kind].table).select(['id', 'stamps']), 'id', ids);
    return new Map(
      rows.map((row) => {
        const { '*': made, ...edited } = JSON.parse(row.stamps as string) as Stamps;
        return [row.id as string, edited];
      }),
    );
  }

  /** Gives a function that marks students present at an event where they have no mark yet. */
  newMarkWriter(): (eventId: string, marks: readonly MarkFields[]) => Promise<void> {
    const { scope } = this;
    const blank = Object.fromEntries(MARK_COLUMNS.map((column) => [column, 0]));
    const statements = new Map<number, CompiledQuery>();
    const statementFor = (count: number): CompiledQuery => {
      if (!statements.has(count))
        statements.set(
          count,
          scope.queries.insertInto('attendance').values(Array(count).fill(blank)).compile(),
        );
      return statements.get(count) as CompiledQuery;
    };
    return async (eventId, marks) => {
      const entries = new Map<number, RollEntry>();
      for (const chunk of chunks(marks, MARKS_AT_ONCE)) {
        const parameters: Cell[] = [];
        for (const { personId, markedBy, seat, grade, schoolSeat } of chunk) {
          parameters.push(scope.ministryId, eventId, personId, 'student', markedBy, seat, grade, schoolSeat);
          parameters.push(1, scope.now, 0, scope.revision);
          entries.set(seat as number, { seat: seat as number, grade: grade ?? 0, school: schoolSeat ?? 0 });
        }
        await scope.queries.executeQuery({ ...statementFor(chunk.length), parameters });
      }
      await amendRoll(scope, eventId, entries, 0);
    };
  }
}
