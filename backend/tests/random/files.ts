import { FIELDS_OF, type ImportKind, SPELLINGS } from '@ymd/core/imports/fields';
import fc, { type Arbitrary } from 'fast-check';
import Papa from 'papaparse';
import { BAD_DATES, date, mostly, phone, text } from './values';

const anyDate = mostly(date, fc.constantFrom(...BAD_DATES, '7/4', '13/13/13', '2026-10-07 24:00', '2958465'));
const name = fc.constantFrom(
  'Sam Student',
  'Ames, Ana',
  'Jo & Al Bay',
  'Cy "C" Dunn Jr',
  `${'n'.repeat(100)} ${'m'.repeat(98)} Jr`,
);
const number = fc.constantFrom('0', '1', '9', '12', '2027', '60000', '100000', '-1', '1e9');
const anyCell = fc.oneof(
  text(0, 100),
  text(0, 101),
  text(0, 5000),
  anyDate,
  name,
  number,
  phone,
  fc.constantFrom('x', 'no'),
);

const CELLS: [RegExp, Arbitrary<string>][] = [
  [/^name$|^parent \d name$/i, name],
  [/^(birth )?date$|added/, anyDate],
  [/phone|mobile/i, phone],
  [/grade|count|year/, number],
  [/^2026|present/, fc.constantFrom('x', '')],
];
const cellUnder = (heading: string) =>
  mostly(CELLS.find(([pattern]) => pattern.test(heading))?.[1] ?? anyCell, anyCell);

const headingOf = (field: string): string =>
  SPELLINGS[field]?.split('|')[0] ?? field.replace(/(\d)|([A-Z])/g, ' $&');
const STARTS: Record<ImportKind, string[][]> = {
  roster: [['name']],
  attendance: [
    ['name', 'date'],
    ['date', 'headcount'],
    ['name', '2026-09-02', `2026-09-09 ${'e'.repeat(101)}`],
  ],
};

/** A small CSV file of one kind of import, whose cells mostly suit their columns. */
export function csvFile(kind: ImportKind): Arbitrary<string> {
  return fc
    .tuple(fc.constantFrom(...STARTS[kind]), fc.subarray(FIELDS_OF[kind].map(headingOf), { maxLength: 6 }))
    .map(([first, more]) => [...first, ...more])
    .chain((headings) =>
      fc
        .array(fc.tuple(...headings.map(cellUnder)), { minLength: 1, maxLength: 4 })
        .map((rows) => Papa.unparse([headings, ...rows])),
    );
}
