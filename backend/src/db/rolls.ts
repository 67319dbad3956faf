import { changeRoll, EMPTY_ROLL, type Roll, type RollEntry } from '@ymd/core/attendance/roll';
import type { Row } from './database';
import type { Scope } from './scope';

/** Per student: a 4-byte seat, a 4-byte school seat and a 1-byte grade, as three little-endian runs. */
const ENTRY_BYTES = 9;

function pack({ seats, schools, grades }: Roll): Buffer {
  return Buffer.concat(
    [seats, schools, grades].map((part) => new Uint8Array(part.buffer, part.byteOffset, part.byteLength)),
  );
}

export function unpackRoll(row: Row): Roll {
  // A driver's buffer may start at any offset, and Uint32Array needs an aligned one.
  const { buffer } = new Uint8Array(row.students as Uint8Array);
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

/** Keeps an event's roll in step with its marks. It must run in the transaction that changed them. */
export async function amendRoll(
  scope: Scope,
  eventId: string,
  students: ReadonlyMap<number, RollEntry | null>,
  moreStaff: number,
): Promise<void> {
  const held = await readRoll(scope, eventId);
  const roll = changeRoll(held, students, held.staff + moreStaff);
  await scope.insert(
    'rolls',
    [{ event_id: eventId, rev: scope.revision, staff: roll.staff, students: pack(roll) }],
    ['event_id'],
  );
}
