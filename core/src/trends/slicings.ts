import type { Gathering, SeatedSchool, SeatedStudent, Snapshot } from '../attendance/snapshot';
import type { Series } from '../contract/events';
import type { Dimension, Slice } from '../contract/trends';
import { memo } from '../memo';
import { FIRST_GRADE, GRADES } from '../people/grades';

/** One way to split a roll. Each ends with the slice for those it knows nothing about. */
export interface Slicing {
  slices: readonly Slice[];
  /** For each student on the event's roll, the position of their slice. */
  sort(event: Gathering): Uint32Array;
}

/** Looks each code up in a table, and answers `unknown` for those past its end. */
function lookUp(codes: Uint8Array | Uint32Array, table: Uint32Array, unknown: number): Uint32Array {
  const found = new Uint32Array(codes.length);
  for (let i = 0; i < codes.length; i++) {
    const code = codes[i] as number;
    found[i] = code < table.length ? (table[code] as number) : unknown;
  }
  return found;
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
  sort: ({ roll }) => lookUp(roll.grades, GRADE_TABLE, GRADES.length),
};

const bySchool = memo((schools: readonly SeatedSchool[]): Slicing => {
  const sorted = inNameOrder(schools);
  const table = seatTable(sorted, sorted.length, (_, index) => index);
  return {
    slices: [...sorted.map(({ id, name }) => ({ key: id, label: name })), { key: null, label: 'No school' }],
    sort: ({ roll }) => lookUp(roll.schools, table, sorted.length),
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
  return { slices: GENDER_SLICES, sort: ({ roll }) => lookUp(roll.seats, table, unspecified) };
});

const bySeries = memo((series: readonly Series[]): Slicing => {
  const slices = [
    ...inNameOrder(series).map(({ id, name }) => ({ key: id, label: name })),
    { key: null, label: 'Other events' },
  ];
  const positions = new Map(slices.map(({ key }, index) => [key, index]));
  return {
    slices,
    sort: ({ roll, seriesId }) =>
      new Uint32Array(roll.seats.length).fill(positions.get(seriesId) ?? series.length),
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

/** How many of an event's students fall in each slice, of those whose seat counts. */
export function countSlices(slicing: Slicing, event: Gathering, counts: Uint8Array): Uint32Array {
  const sliceOf = slicing.sort(event);
  const { seats } = event.roll;
  const totals = new Uint32Array(slicing.slices.length);
  for (let i = 0; i < seats.length; i++)
    totals[sliceOf[i] as number]! += counts[seats[i] as number] as number;
  return totals;
}
