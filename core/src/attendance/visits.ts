import { EMPTY_ROLL, isOnRoll, lowerBound, type Roll } from './roll';

/** Some rolls turned round: for each seat, the ascending positions of the rolls that it is on. */
export interface Visits {
  rolls: readonly Roll[];
  bySeat: readonly (Uint32Array | undefined)[];
  /** By seat, the first and the last of those positions, or -1. Side by side, they are read far faster for a whole roster. */
  first: Int32Array;
  last: Int32Array;
}

export const NO_VISITS = new Uint32Array();

/** With more changed rolls than this, starting again is quicker. */
const MOST_AMENDED = 6;

/** The visits of these rolls. Any `older` ones give the same result, and those of nearly the same rolls give it sooner. */
export function visitsTo(rolls: readonly Roll[], older?: Visits): Visits {
  const bySeat = (older && amend(older, rolls)) ?? invert(rolls);
  const first = new Int32Array(bySeat.length);
  const last = new Int32Array(bySeat.length);
  for (let seat = 0; seat < bySeat.length; seat++) {
    const positions = bySeat[seat];
    const same = older && positions && positions === older.bySeat[seat];
    first[seat] = (same ? older.first[seat] : positions?.[0]) ?? -1;
    last[seat] = (same ? older.last[seat] : positions?.at(-1)) ?? -1;
  }
  return { rolls, bySeat, first, last };
}

/** A counting sort, into one buffer. */
function invert(rolls: readonly Roll[]): Visits['bySeat'] {
  const seatCount = rolls.reduce((most, { seats }) => Math.max(most, (seats.at(-1) ?? 0) + 1), 0);
  const ends = new Uint32Array(seatCount + 1);
  for (const { seats } of rolls) for (let i = 0; i < seats.length; i++) ends[(seats[i] as number) + 1]!++;
  for (let seat = 0; seat < seatCount; seat++) ends[seat + 1]! += ends[seat] as number;
  const all = new Uint32Array(ends[seatCount] as number);
  rolls.forEach(({ seats }, position) => {
    for (let i = 0; i < seats.length; i++) all[ends[seats[i] as number]!++] = position;
  });
  return Array.from({ length: seatCount }, (_, seat) => all.subarray(ends[seat - 1] ?? 0, ends[seat]));
}

/** Shares the lists of all the seats that no changed roll has gained or lost. */
function amend(older: Visits, rolls: readonly Roll[]): Visits['bySeat'] | undefined {
  const changed = [];
  for (let position = 0; position < Math.max(rolls.length, older.rolls.length); position++)
    if (rolls[position] !== older.rolls[position]) changed.push(position);
  if (changed.length > MOST_AMENDED) return undefined;

  const bySeat = [...older.bySeat];
  for (const position of changed) {
    const before = older.rolls[position] ?? EMPTY_ROLL;
    const after = rolls[position] ?? EMPTY_ROLL;
    for (const seat of [...onlyOn(before, after), ...onlyOn(after, before)])
      bySeat[seat] = toggled(bySeat[seat] ?? NO_VISITS, position);
  }
  return bySeat;
}

function onlyOn(roll: Roll, other: Roll): Uint32Array {
  return roll.seats.filter((seat) => !isOnRoll(other, seat));
}

/** A copy with the position taken out if it was there, and put in if it was not. */
function toggled(positions: Uint32Array, position: number): Uint32Array {
  const at = lowerBound(positions, position);
  const had = positions[at] === position;
  const next = new Uint32Array(positions.length + (had ? -1 : 1));
  next.set(positions.subarray(0, at));
  if (had) next.set(positions.subarray(at + 1), at);
  else {
    next[at] = position;
    next.set(positions.subarray(at), at + 1);
  }
  return next;
}
