import { changeRoll, EMPTY_ROLL, type Roll, type RollEntry } from '@ymd/core/attendance/roll';
import type { Row } from './database';
import { rowsAmong, type Scope } from './scope';

/** Per student: a 4-byte seat, a 4-byte school seat and a 1-byte grade, as three little-endian runs. */
const ENTRY_BYTES = 9;

function pack({ seats, schools, grades }: Roll): Buffer {
  return Buffer.concat(
    [seats, schools, grades].map((part) => new Uint8Array(part.buffer, part.byteOffset, part.byteLength)),
  );
}

export function unpackRoll(row: Row): Roll {
  const bytes = row.students as Uint8Array;
  // A driver's buffer may start at any offset and share its memory, and Uint32Array needs an aligned one.
  const { buffer } = bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
  const size = buffer.byteLength / ENTRY_BYTES;
  return {
    seats: new Uint32Array(buffer, 0, size),
    schools: new Uint32Array(buffer, 4 * size, size),
    grades: new Uint8Array(buffer, 8 * size, size),
    staff: row.staff as number,
  };
}

export async function readRoll(scope: Scope, eventId: string): Promise<Roll> {
  const row = await scope
    .select('rolls')
    .select(['staff', 'students'])
    .where('event_id', '=', eventId)
    .executeTakeFirst();
  return row ? unpackRoll(row as Row) : EMPTY_ROLL;
}

export interface RollChange {
  /** By seat: what to put on the roll, or null to take off. */
  students: ReadonlyMap<number, RollEntry | null>;
  moreStaff?: number;
}

/** Keeps events' rolls in step with their marks. It must run in the transaction that changed them. */
export async function amendRolls(scope: Scope, byEvent: ReadonlyMap<string, RollChange>): Promise<void> {
  const rows = await rowsAmong(scope.select('rolls').select(['event_id', 'staff', 'students']), 'event_id', [
    ...byEvent.keys(),
  ]);
  const rolls = new Map(rows.map((row) => [row.event_id, unpackRoll(row)]));
  const amended = Array.from(byEvent, ([eventId, { students, moreStaff = 0 }]) => {
    const held = rolls.get(eventId) ?? EMPTY_ROLL;
    const roll = changeRoll(held, students, held.staff + moreStaff);
    return { event_id: eventId, rev: scope.revision, staff: roll.staff, students: pack(roll) };
  });
  await scope.insert('rolls', amended, ['event_id']);
}

export function amendRoll(
  scope: Scope,
  eventId: string,
  students: RollChange['students'],
  moreStaff: number,
): Promise<void> {
  return amendRolls(scope, new Map([[eventId, { students, moreStaff }]]));
}
