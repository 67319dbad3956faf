/** Who was present at one event, packed so that no read has to scan attendance rows. */
export interface Roll {
  /** The seats of the students present, ascending. */
  seats: Uint32Array;
  /** For each of those, their school's seat at the time: 0, or a seat that no school has now, for none. */
  schools: Uint32Array;
  /** For each of those, their grade at the time: 0 for none. */
  grades: Uint8Array;
  /** How many staff were present. */
  staff: number;
}

export interface RollEntry {
  seat: number;
  grade: number;
  school: number;
}

export const EMPTY_ROLL: Roll = emptyRoll(0, 0);

function emptyRoll(size: number, staff: number): Roll {
  return {
    seats: new Uint32Array(size),
    schools: new Uint32Array(size),
    grades: new Uint8Array(size),
    staff,
  };
}

/** The first position whose value is at least `value`, in an ascending list. */
export function lowerBound(sorted: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sorted[middle] as number) < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function isOnRoll(roll: Roll, seat: number): boolean {
  return roll.seats[lowerBound(roll.seats, seat)] === seat;
}

/** A new roll with these seats put on it or, where the entry is null, taken off. */
export function changeRoll(roll: Roll, changes: ReadonlyMap<number, RollEntry | null>, staff: number): Roll {
  let size = roll.seats.length;
  for (const [seat, entry] of changes) size += (entry ? 1 : 0) - (isOnRoll(roll, seat) ? 1 : 0);
  const next = emptyRoll(size, staff);
  let read = 0;
  let write = 0;
  const keepUntil = (end: number): void => {
    if (end === read) return;
    for (const part of ['seats', 'schools', 'grades'] as const)
      next[part].set(roll[part].subarray(read, end), write);
    write += end - read;
    read = end;
  };
  for (const seat of Uint32Array.from(changes.keys()).sort()) {
    keepUntil(lowerBound(roll.seats, seat));
    if (roll.seats[read] === seat) read++;
    const entry = changes.get(seat);
    if (!entry) continue;
    next.seats[write] = seat;
    next.schools[write] = entry.school;
    next.grades[write++] = entry.grade;
  }
  keepUntil(roll.seats.length);
  return next;
}
