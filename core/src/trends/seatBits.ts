import type { Roll } from '../attendance/roll';
import { memo } from '../memo';

/** A set of seats, one bit each. Sets of different lengths can be combined: the missing words are zero. */
export type SeatBits = Int32Array;

export function noSeats(seatCount: number): SeatBits {
  return new Int32Array(Math.ceil(seatCount / 32));
}

export function bitsOf(seats: ArrayLike<number>, seatCount: number): SeatBits {
  const bits = noSeats(seatCount);
  for (let i = 0; i < seats.length; i++) bits[(seats[i] as number) >>> 5]! |= 1 << (seats[i] as number);
  return bits;
}

/** Kept for as long as the roll is, so a new mark repacks only its own event. */
export const rollBits = memo(({ seats }: Roll): SeatBits => bitsOf(seats, (seats.at(-1) ?? 0) + 1));

export function hasSeat(bits: SeatBits, seat: number): boolean {
  return seat >>> 5 < bits.length && ((bits[seat >>> 5] as number) & (1 << seat)) !== 0;
}

export function addSeats(into: SeatBits, bits: SeatBits): void {
  for (let word = 0; word < bits.length; word++) into[word]! |= bits[word] as number;
}

/** How many seats are in both sets. */
export function countShared(a: SeatBits, b: SeatBits): number {
  let count = 0;
  for (let word = Math.min(a.length, b.length) - 1; word >= 0; word--) {
    // Adds up a word's bits in pairs, then fours, then bytes.
    let bits = (a[word] as number) & (b[word] as number);
    bits -= (bits >>> 1) & 0x55555555;
    bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333);
    count += Math.imul((bits + (bits >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
  }
  return count;
}
