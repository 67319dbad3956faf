import type { Roll } from '../attendance/roll';
import type { Gathering, SeatedSchool, SeatedStudent, Snapshot } from '../attendance/snapshot';
import type { Series } from '../contract/events';
import type { Dimension, Slice } from '../contract/trends';
import { memo } from '../memo';
import { FIRST_GRADE, GRADES } from '../people/grades';
import type { Scope } from './scope';

/** One way to split a roll. Each ends with the slice for those it knows nothing about. */
interface Slicing {
  slices: readonly Slice[];
  /** For each student on the event's roll, the code that `table` turns into their slice. */
  codes(roll: Roll): Uint8Array | Uint32Array;
  /** Positions in `slices`, by code. A code past its end is in the last slice. */
  table(event: Gathering): Uint32Array;
}

/** A table from each record's seat to a slice, with `unknown` at the seats that nobody has now. */
function seatTable<Item extends { seat: number }>(
  records: readonly Item[],
  unknown: number,
  sliceOf: (record: Item, index: number) => number,
): Uint32Array {
  const table = new Uint32Array(records.reduce((most, { seat }) => Math.max(most, seat), 0) + 1).fill(
    unknown,
  );
  records.forEach((record, index) => (table[record.seat] = sliceOf(record, index)));
  return table;
}

const inNameOrder = <Item extends { name: string }>(records: readonly Item[]): Item[] =>
  [...records].sort((a, b) => a.name.localeCompare(b.name, 'en'));

const GRADE_TABLE = Uint32Array.from({ length: FIRST_GRADE + GRADES.length }, (_, grade) =>
  grade < FIRST_GRADE ? GRADES.length : grade - FIRST_GRADE,
);
const BY_GRADE: Slicing = {
  slices: [...GRADES.map((key) => ({ key, label: `Grade ${key}` })), { key: null, label: 'No grade' }],
  codes: ({ grades }) => grades,
  table: () => GRADE_TABLE,
};

const bySchool = memo((schools: readonly SeatedSchool[]): Slicing => {
  const sorted = inNameOrder(schools);
  const table = seatTable(sorted, sorted.length, (_, index) => index);
  return {
    slices: [...sorted.map(({ id, name }) => ({ key: id, label: name })), { key: null, label: 'No school' }],
    codes: (roll) => roll.schools,
    table: () => table,
  };
});

const GENDER_SLICES = [
  { key: 'female', label: 'Female' },
  { key: 'male', label: 'Male' },
  { key: 'unspecified', label: 'Unspecified' },
];
const byGender = memo((students: readonly SeatedStudent[]): Slicing => {
  const unspecified = GENDER_SLICES.length - 1;
  const table = seatTable(students, unspecified, ({ gender }) =>
    GENDER_SLICES.findIndex(({ key }) => key === gender),
  );
  return { slices: GENDER_SLICES, codes: ({ seats }) => seats, table: () => table };
});

const bySeries = memo((series: readonly Series[]): Slicing => {
  const slices = [
    ...inNameOrder(series).map(({ id, name }) => ({ key: id, label: name })),
    { key: null, label: 'Other events' },
  ];
  // Whatever a student's grade, the event's series decides.
  const tables = new Map(slices.map(({ key }, index) => [key, GRADE_TABLE.map(() => index)]));
  return {
    slices,
    codes: ({ grades }) => grades,
    table: ({ seriesId }) => tables.get(seriesId) ?? new Uint32Array(),
  };
});

export function slicingBy(dimension: Dimension, snapshot: Snapshot): Slicing {
  switch (dimension) {
    case 'grade':
      return BY_GRADE;
    case 'school':
      return bySchool(snapshot.schools);
    case 'gender':
      return byGender(snapshot.students);
    case 'series':
      return bySeries(snapshot.series);
  }
}

/** The position in `slices` of the student at a position on the event's roll. */
export function sliceAt(slicing: Slicing, event: Gathering, position: number): number {
  return slicing.table(event)[slicing.codes(event.roll)[position] as number] ?? slicing.slices.length - 1;
}

function tally(slicing: Slicing, event: Gathering, counts: Uint8Array): number[] {
  const { seats } = event.roll;
  const codes = slicing.codes(event.roll);
  const table = slicing.table(event);
  const last = slicing.slices.length - 1;
  const totals = new Int32Array(last + 1);
  for (let i = 0; i < seats.length; i++) {
    const code = codes[i] as number;
    totals[code < table.length ? (table[code] as number) : last]! += counts[seats[i] as number] as number;
  }
  return Array.from(totals);
}

const EVERYONE = {};
const tallies = memo((_members: object) => memo((_slicing: Slicing) => new WeakMap<Gathering, number[]>()));

/** How many of an event's students fall in each slice. It is kept until the event, the slices or the members change. */
export function countSlices(
  { counts, filters }: Scope,
  slicing: Slicing,
  event: Gathering,
): readonly number[] {
  const known = tallies(filters.members ?? EVERYONE)(slicing);
  let totals = known.get(event);
  if (!totals) known.set(event, (totals = tally(slicing, event, counts)));
  return totals;
}
