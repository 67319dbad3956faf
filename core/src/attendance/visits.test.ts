import fc from 'fast-check';
import { expect, it } from 'vitest';
import { changeRoll, EMPTY_ROLL, type Roll } from './roll';
import { type Visits, visitsTo } from './visits';

const SEATS = [...Array(12).keys()];
const roll = fc
  .subarray(SEATS)
  .map((seats) =>
    changeRoll(EMPTY_ROLL, new Map(seats.map((seat) => [seat, { seat, grade: 0, school: 0 }])), 0),
  );
/** Replaces, inserts or removes rolls, mostly near the end, as a meeting night does. */
const splice = fc.record({
  fromEnd: fc.nat(9),
  removed: fc.nat(2),
  added: fc.array(roll, { maxLength: 2 }),
});

const listed = ({ bySeat }: Visits) => SEATS.map((seat) => [...(bySeat[seat] ?? [])]);
const recount = (rolls: readonly Roll[]) =>
  SEATS.map((seat) => rolls.flatMap(({ seats }, position) => (seats.includes(seat) ? position : [])));

it('equals a recount through any changes to the rolls, and leaves older visits as they were', () => {
  let shared = 0;
  const property = fc.property(fc.array(roll, { maxLength: 20 }), fc.array(splice), (first, splices) => {
    const all = [visitsTo(first)];
    for (const { fromEnd, removed, added } of splices) {
      const older = all.at(-1)!;
      const rolls = older.rolls.toSpliced(Math.max(0, older.rolls.length - fromEnd), removed, ...added);
      all.push(visitsTo(rolls, older));
      if (older.bySeat.some((visits, seat) => visits === all.at(-1)!.bySeat[seat])) shared++;
    }
    for (const visits of all) {
      const expected = recount(visits.rolls);
      expect(listed(visits)).toEqual(expected);
      expect(SEATS.map((seat) => [visits.first[seat] ?? -1, visits.last[seat] ?? -1])).toEqual(
        expected.map((positions) => [positions[0] ?? -1, positions.at(-1) ?? -1]),
      );
    }
  });
  fc.assert(property, { seed: 1014, numRuns: 300 });
  expect(shared).toBeGreaterThan(100);
});
