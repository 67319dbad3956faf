import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addSeats, bitsOf, countShared, noSeats } from './seatBits';

const seats = fc.uniqueArray(fc.nat(130), { size: 'large' });
const packed = (list: number[]) => bitsOf(list, Math.max(0, ...list) + 1);

it('joins and counts seats as plain lists do, across word boundaries', () => {
  const property = fc.property(seats, seats, seats, (first, second, members) => {
    const came = noSeats(131);
    for (const roll of [first, second]) addSeats(came, packed(roll));
    const expected = members.filter((seat) => first.includes(seat) || second.includes(seat));
    expect(countShared(came, packed(members))).toBe(expected.length);
  });
  fc.assert(property, { seed: 1 });
});
