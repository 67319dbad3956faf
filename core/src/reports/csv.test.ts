import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { TODAY } from '../../testing/example';
import { removeGuard, writeCsv } from './csv';
import { exportFileName } from './fileName';
import { html } from './html';

describe('CSV', () => {
  test('has a byte-order mark, the labels and CRLF line ends', () => {
    expect(
      writeCsv(
        ['Name', 'Grade'],
        [
          ['José 🎉', 9],
          ['Ava', null],
        ],
      ),
    ).toBe('\uFEFFName,Grade\r\nJosé 🎉,9\r\nAva,\r\n');
    expect(writeCsv(['Name'], [])).toBe('\uFEFFName\r\n');
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=1+1\nsecond line'])(
    'guards %j, in a label too',
    (text) => {
      expect(writeCsv([text], [[text]])).toBe(`\uFEFF"'${text}"\r\n"'${text}"\r\n`);
    },
  );

  test('leaves numbers and ordinary apostrophes alone', () => {
    expect(writeCsv(['A', 'B'], [[-3, "'Tis"]])).toContain("-3,'Tis\r\n");
    expect(removeGuard("'Tis")).toBe("'Tis");
    expect(removeGuard('=1+1')).toBe('=1+1');
  });

  test('keeps a cell whole for a spreadsheet that splits at semicolons', () => {
    expect(writeCsv(['Notes'], [['a;=1+1']])).toContain('"a;=1+1"');
  });

  test('any text comes back as typed once the guard is removed', () => {
    const text = fc.string({ unit: fc.constantFrom(...`=+-@\t\r\n'",; aé🎉`), minLength: 1 });
    fc.assert(
      fc.property(fc.array(fc.tuple(text, text)), (rows) => {
        const options = { delimiter: ',', newline: '\r\n', skipEmptyLines: true } as const;
        const cells = Papa.parse<string[]>(writeCsv(['A', 'B'], rows), options).data.slice(1);
        expect(cells.flat().filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
        expect(cells.map((row) => row.map(removeGuard))).toEqual(rows);
      }),
      { seed: 24 },
    );
  });
});

test('a page shows what people typed as text', () => {
  const names = ['<img src=x onerror="go()">', "O'Neil & $&"];
  // prettier-ignore
  const list = html`<ul>${names.map((name) => html`<li>${name}</li>`)}${null}${0}</ul>`;
  expect(list.source).toBe(
    '<ul><li>&lt;img src=x onerror=&quot;go()&quot;&gt;</li><li>O&#39;Neil &amp; $&amp;</li>0</ul>',
  );
});

test('a file is named after its title, whatever that holds', () => {
  expect(exportFileName('Zoë’s ../9th "Grade"\r\n', TODAY, 'csv')).toBe('zoe-s-9th-grade-2026-10-14.csv');
  expect(exportFileName('🎉', TODAY, 'pdf')).toBe('export-2026-10-14.pdf');
});
