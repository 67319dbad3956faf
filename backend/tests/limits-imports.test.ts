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
