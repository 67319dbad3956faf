import type { RollEntry } from '@ymd/core/attendance/roll';
import type { CompiledQuery } from 'kysely';
import type { AttendanceTable, MarkFields } from './attendance';
import { type Cell, chunks } from './database';
import type { Stored } from './kinds';
import type { Stamps } from './merge';
import type { RecordTable } from './records';
import { amendRoll } from './rolls';
import { rowsAmong } from './scope';

/** Sets fields without stamping them, so that a person's edit wins even if it is still on its way. */
export async function fillFields(table: RecordTable<Stored>, id: string, values: object): Promise<void> {
  const scope = table['scope'];
  const columns = { ...table.kind.codec.toRow(values), rev: scope.revision };
  await scope.update(table.kind.table).set(columns).where('id', '=', id).execute();
}

/** When each field of these records was last edited. One that was never edited is absent, as is a deleted record. */
export async function editsOf(
  table: RecordTable<Stored>,
  ids: readonly string[],
): Promise<Map<string, Stamps>> {
  const rows = await rowsAmong(table['scope'].select(table.kind.table).select(['id', 'stamps']), 'id', ids);
  return new Map(
    rows.map((row) => {
      const { '*': made, ...edited } = JSON.parse(row.stamps as string) as Stamps;
      return [row.id as string, edited];
    }),
  );
}

// prettier-ignore
const MARK_COLUMNS = [
  'ministry_id', 'event_id', 'person_id', 'person_type', 'marked_by', 'seat', 'grade', 'school_seat',
  'present', 'stamp', 'stamped', 'rev',
];
const MARKS_AT_ONCE = 64;

/**
 * Gives a function that marks students present at an event where they have no mark yet. With nothing to
 * merge, and each statement built once, it is much cheaper than `AttendanceTable.change`.
 */
export function newMarkWriter(
  table: AttendanceTable,
): (eventId: string, marks: readonly MarkFields[]) => Promise<void> {
  const scope = table['scope'];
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
