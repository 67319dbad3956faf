import { unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { refusal, useCappedServer } from './cappedServer';
import { lines } from './importSupport';

const MB = 1024 * 1024;
const api = useCappedServer();

const send = async (
  bytes: string | Uint8Array,
  route: 'imports.roster' | 'imports.attendance' = 'imports.roster',
) => (await api.signUp()).send(route, { file: { name: 'upload', bytes } });
const added = (students: number) => ({ status: 201, body: { created: { students } } });

it('takes a file of 20 MB, and not a byte more', async () => {
  const rows = Array.from({ length: 4200 }, (_, n) => `Sam Number${n},${'n'.repeat(4950)}`);
  const file = lines('Name,Notes', ...rows).padEnd(20 * MB);
  expect(await send(file)).toMatchObject(added(4200));
  expect(await send(`${file} `)).toMatchObject(refusal(413, '20 MB'));
});

describe('a workbook', () => {
  const SHEET = 'xl/worksheets/sheet1.xml';

  /** One student, and as much padding in one file as brings them all to this size. */
  async function workbookOf(size: number, padded: string) {
    const files = unzipSync(await writeXlsx([['Name'], ['Otis Hale']]).toBuffer());
    const padding = Buffer.alloc(size - Buffer.concat(Object.values(files)).length, '<!---->'.padEnd(1000));
    return Buffer.from(
      zipSync({ ...files, [padded]: Buffer.concat([padding, files[padded] ?? Buffer.of()]) }, { level: 1 }),
    );
  }

  it('can have 100 MB unzipped', async () =>
    expect(await send(await workbookOf(100 * MB, 'xl/media/logo.bmp'))).toMatchObject(added(1)));

  it('cannot have a byte more, whether or not its table of contents says so', async () => {
    const book = await workbookOf(100 * MB + 1, SHEET);
    expect(await send(book)).toMatchObject(refusal(413, '100 MB'));
    // A file's unzipped size lies 8 bytes before its name in its own header, and 22 in the table of contents.
    book.writeUInt32LE(1000, book.indexOf(SHEET) - 8);
    book.writeUInt32LE(1000, book.lastIndexOf(SHEET) - 22);
    expect(await send(book)).toMatchObject(refusal(422, 'damaged'));
  });
});

it('takes 2,000 columns, also when they make 20 million cells', async () => {
  const [heading, row] = ['Name', 'Otis Hale'].map((name) => `${name}${','.repeat(1999)}\n`);
  expect(await send(heading + row.repeat(10_000))).toMatchObject(added(1));
});

// A pattern that tries each place in a cell against each other would take hours on these.
it.each([
  ['Name', 'a ('],
  ['Parent name', '&'],
  ['Birth date', '1 '],
  ['Grade', '9/10/'],
  ['Phone', '1-'],
  ['Email', 'a.'],
  ['School', '\x1b[1'],
])('passes over a cell of 2 MB under %s', async (heading, piece) => {
  const cell = `"${piece.repeat((2 * MB) / piece.length)},!"`;
  const file =
    heading === 'Name' ? lines('Name', cell, 'Otis Hale') : lines(`Name,${heading}`, `Otis Hale,${cell}`);
  const reply = await send(file);
  expect(reply).toMatchObject(added(1));
  expect(reply.body.problems).toMatchObject([{ row: 2 }]);
  expect(reply.bytes.length).toBeLessThan(10_000);
});

it('passes over a heading of 2 MB', async () => {
  const reply = await send(
    lines(`Name,2026-09-02,${'1 ('.repeat(MB / 1.5)}`, 'Otis Hale,x,x'),
    'imports.attendance',
  );
  expect(reply).toMatchObject(added(1));
  expect(reply.bytes.length).toBeLessThan(100_000);
});

it('does not swell on a grid of millions of unreadable marks', async () => {
  const dates = Array.from({ length: 1000 }, (_, n) =>
    new Date(Date.UTC(2022, 0, 1 + n)).toISOString().slice(0, 10),
  );
  const rows = Array.from({ length: 4000 }, (_, n) => `Sam Number${n}${',z'.repeat(1000)}`);
  const reply = await send(lines(`Name,${dates}`, ...rows), 'imports.attendance');
  expect(reply.body.problems).toHaveLength(20_000);
  expect(reply.body.notes).toContain('Only the first 20,000 problems are listed, and not 3,980,000 more.');
  expect(reply.bytes.length).toBeLessThan(20 * MB);
});
