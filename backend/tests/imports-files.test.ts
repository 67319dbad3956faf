import { LIMITS } from '@ymd/core/contract/limits';
import { IMPORT_LIMITS } from '@ymd/core/imports/limits';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { beforeAll, describe, expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { importHistory, importRoster, lines, rosterOf, weekly } from './importSupport';
import { useServer } from './support';

const api = useServer();

type Cell = string | number | boolean | Date | null;
interface Style {
  date: (iso: string) => Cell;
  phone?: (digits: string) => Cell;
  present?: Cell;
  absent?: Cell;
  heading?: (text: string) => string;
  save: (rows: Cell[][]) => Promise<Uint8Array | string> | Uint8Array | string;
}

function roster({ date, phone = String, heading = String }: Style): Cell[][] {
  return [
    ['Name', 'Grade', 'School', 'Birth date', 'Mobile', 'Parent name'].map(heading),
    ['Muñoz, Inés', 11, 'St. Anne’s', date('2010-02-03'), phone('3125550101'), 'Paz Muñoz'],
    ['Hale, Otis', 7, null, date('2014-11-25'), null, null],
  ];
}

function grid({ date, present = 'x', absent = null, heading = String }: Style): Cell[][] {
  return [
    [heading('Student'), date('2026-09-02'), date('2026-09-09'), date('2026-09-16')],
    ['Inés Muñoz', present, absent, present],
    ['Otis Hale', present, present, absent],
  ];
}

const written = (pattern: string) => (iso: string) => iso.replace(/(\d\d(\d\d))-(\d\d)-(\d\d)/, pattern);
const csv = (rows: Cell[][], delimiter = ',', newline = '\r\n', quotes = false) =>
  Papa.unparse(rows, { delimiter, newline, quotes });
const titled = (rows: Cell[][]): Cell[][] => [
  ['Youth group, autumn'],
  [],
  rows[0]!,
  rows[1]!,
  [],
  ...rows.slice(2),
  rows[0]!.map(() => null),
];
const realDate = (iso: string) => new Date(iso);
const sheetOf = (rows: Cell[][]) =>
  rows.map((row) =>
    row.map((value) => (value instanceof Date ? { value, type: Date, format: 'm/d/yy' } : value)),
  );
const xlsx = (rows: Cell[][]) => writeXlsx(sheetOf(rows) as any).toBuffer();

const CLEAN: Style = { date: String, save: (rows) => csv(rows, ',', '\n') };
const SAVED_BY: Record<string, Style> = {
  'Excel, CSV UTF-8': { date: written('$3/$4/$1'), save: (rows) => `\uFEFF${csv(rows)}` },
  'Excel, CSV in Windows-1252 with semicolons': {
    date: written('$4.$3.$1'),
    save: (rows) => iconv.encode(csv(titled(rows), ';'), 'win1252'),
  },
  'Excel, Unicode text': {
    date: written('$3/$4/$2'),
    present: '✓',
    save: (rows) => iconv.encode(csv(titled(rows), '\t'), 'utf16le', { addBOM: true }),
  },
  'Excel, with its separator line': { date: String, save: (rows) => `sep=;\r\n${csv(rows, ';')}` },
  'Excel for an old Mac': { date: written('$3/$4/$2'), save: (rows) => csv(rows, ',', '\r') },
  'Excel, a workbook with date cells and phones as numbers': {
    date: realDate,
    phone: Number,
    present: 1,
    absent: 0,
    save: (rows) => xlsx(titled(rows)),
  },
  'Numbers, a workbook after its summary sheet': {
    date: realDate,
    present: true,
    absent: false,
    save: (rows) =>
      writeXlsx([
        { sheet: 'Export Summary', data: [['This document was exported.']] },
        { sheet: 'Sheet 1', data: sheetOf([['Table 1'], ...rows]) },
      ] as any).toBuffer(),
  },
  'Numbers, CSV with its table’s name': {
    date: written('$4/$3/$1'),
    save: (rows) => `Table 1\n${csv(rows, ';', '\n')}`,
  },
  'LibreOffice, every cell quoted': {
    date: String,
    heading: (text) => ` ${text.toUpperCase()} `,
    phone: (digits) => `${digits}.00`,
    save: (rows) => csv(rows, ',', '\n', true),
  },
  'Google Sheets, TSV with checkboxes': {
    date: written('$3/$4/$1 0:00:00'),
    present: 'TRUE',
    absent: 'FALSE',
    save: (rows) => csv(rows, '\t'),
  },
  'hand, on two systems': {
    date: written('$1/$3/$4'),
    save: (rows) => csv(rows).replace('\r\n', '\n').normalize('NFD').replaceAll(',', ', '),
  },
};

async function outcome(style: Style) {
  const admin = await api.signUp();
  const results = [
    await importRoster(admin, await style.save(roster(style))),
    await importHistory(admin, await style.save(grid(style))),
  ];
  return {
    problems: results.flatMap(({ problems }) => problems),
    roster: await rosterOf(admin),
    weeks: await weekly(admin, '2026-08-31', '2026-09-20'),
  };
}

describe('the same roster and history', () => {
  let clean: Awaited<ReturnType<typeof outcome>>;
  beforeAll(async () => void (clean = await outcome(CLEAN)));

  test('are read from a clean file', () =>
    expect(clean).toMatchObject({
      problems: [],
      roster: [
        { firstName: 'Inés', school: 'St. Anne’s', birthDate: '2010-02-03', phone: '+13125550101' },
        { grade: 7 },
      ],
      weeks: [2, 1, 1],
    }));

  test.each(Object.keys(SAVED_BY))('give the same records when saved by %s', async (program) =>
    expect(await outcome(SAVED_BY[program]!)).toEqual(clean),
  );
});

test('a title does not hide the separator of a two-column file, nor a full stop a series', async () => {
  const file = lines(
    'Counts, autumn',
    '',
    'Date;Event;Total',
    '2026-09-02;Midweek;40',
    '2026-09-09;Midweek.;42',
  );
  const admin = await api.signUp();
  expect(await importHistory(admin, file)).toMatchObject({ created: { events: 2 }, newSeries: ['Midweek'] });
  expect((await importRoster(admin, lines('Our youth', 'Name;Grade', 'Hale, Otis;7'))).added).toEqual([
    { row: 3, name: 'Otis Hale' },
  ]);
});

test('a workbook says which sheets were not read, another can be chosen, and its rows keep their numbers', async () => {
  const admin = await api.signUp();
  const book = await writeXlsx([
    {
      sheet: 'Juniors',
      data: [
        ['Name', 'Grade'],
        ['Otis Hale', 7],
      ],
    },
    { sheet: 'Seniors', data: [[null], ['Name', 'Grade'], [null], ['Cy', 12]] },
  ] as any).toBuffer();
  expect((await importRoster(admin, book)).notes).toEqual([
    'Only the sheet “Juniors” was read, not “Seniors”.',
  ]);
  expect((await importRoster(admin, book, { sheet: 'Seniors' })).problems).toMatchObject([{ row: 4 }]);
});

/** A small workbook with something added to the end of its sheet. */
async function workbookWith(rowsXml: string, headings = ['Name']) {
  const files = unzipSync(await xlsx([headings, ['Otis Hale']]));
  const sheet = 'xl/worksheets/sheet1.xml';
  return zipSync(
    {
      ...files,
      [sheet]: strToU8(strFromU8(files[sheet]!).replace('</sheetData>', () => `${rowsXml}</sheetData>`)),
    },
    { level: 1 },
  );
}

test('a formula’s error in a workbook is listed, as it is in the same sheet saved as CSV', async () => {
  const headings = ['Name', 'Grade', 'Birth date', 'Notes', 'Parent name', 'Status', 'Household'];
  const errors = ['#DIV/0!', '#VALUE!', '#NAME?', '#N/A', '#REF!', '#N/A'];
  const cells = errors.map((error, at) => `<c r="${'BCDEFG'[at]}3" t="e"><f>1/0</f><v>${error}</v></c>`);
  const book = await workbookWith(
    `<row r="3"><c r="A3" t="str"><v>Inés Muñoz</v></c>${cells.join('')}</row>`,
    headings,
  );
  const admin = await api.signUp();
  const { problems, created } = await importRoster(admin, book, {}, 'true');
  expect(created).toMatchObject({ students: 2, parents: 0 });
  expect(problems.map(({ row, column }) => `${row} ${column}`).sort()).toEqual(
    headings
      .slice(1)
      .map((heading) => `3 ${heading}`)
      .sort(),
  );
  const asCsv = lines(headings.join(), 'Otis Hale', `Inés Muñoz,${errors.join()}`);
  expect((await importRoster(admin, asCsv, {}, 'true')).problems).toEqual(problems);
});

test.each<[string, () => Promise<Uint8Array> | Uint8Array | string, number, string]>([
  ['a PDF', () => '%PDF-1.7\n1 0 obj', 422, 'A PDF cannot be imported'],
  ['an old .xls', () => Buffer.from('d0cf11e0a1b11ae100', 'hex'), 422, 'old .xls'],
  ['a Numbers file', () => zipSync({ 'Index/Document.iwa': strToU8('x') }), 422, 'Numbers'],
  ['half a workbook', async () => (await xlsx([['Name']])).subarray(0, 300), 422, 'damaged'],
  ['a workbook with a broken sheet', () => workbookWith('<row r="1"></row>'), 422, 'damaged'],
  ['an empty file', () => '', 422, 'empty'],
  ['blank lines', () => '\n,,\n \n', 422, 'empty'],
  ['headings alone', () => lines('Name,Grade'), 422, 'no rows'],
  ['a file with no known columns', () => lines('sku,price', 'a,1'), 422, 'needs a column headed “Name”'],
  [
    'an unclosed quote',
    () => lines('Name,Notes', 'Al Bay,fine', 'Di Eng,"oops', 'Hal Ito,'),
    422,
    'Row 3 has a quotation mark',
  ],
  ['too many bytes', () => Buffer.alloc(LIMITS.importBytes + 1, 'a'), 413, '20 MB'],
  ['too many columns', () => 'a,'.repeat(IMPORT_LIMITS.columns + 1), 413, '2,000 columns'],
  ['too many people', () => `Name\n${'Al Bay\n'.repeat(IMPORT_LIMITS.people + 1)}`, 422, '20,000 rows'],
  [
    'a workbook too large unzipped',
    () => workbookWith(' '.repeat(LIMITS.importUnzippedBytes)),
    413,
    '100 MB',
  ],
  [
    'a workbook with a stray cell in its far corner',
    () => workbookWith('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    413,
    'too many cells',
  ],
])('%s gets a message that says so', async (_, make, status, words) => {
  const admin = await api.signUp();
  const reply = await admin.send('imports.roster', { file: { name: 'roster.csv', bytes: await make() } });
  expect([reply.status, reply.body.message]).toEqual([status, expect.stringContaining(words)]);
  expect((await admin.call('imports.list')).items).toEqual([]);
});

test('a file that is no attendance is told what attendance needs', async () =>
  expect(importHistory(await api.signUp(), lines('Name,Grade', 'Al Bay,9'))).rejects.toThrow(
    /422.*“Date” and “Headcount”/,
  ));
