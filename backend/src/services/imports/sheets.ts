import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { FileChoices } from '@ymd/core/contract/imports';
import { IMPORT_LIMITS } from '@ymd/core/imports/limits';
import { invalid } from '@ymd/core/contract/refusal';
import { tidyCell } from '@ymd/core/imports/cells';
import type { ImportKind } from '@ymd/core/imports/fields';
import { findHeadings, HEADING_ROWS, type Row, type Sheet, Table } from '@ymd/core/imports/table';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { readWorkbook, SAVE_AS, tooBig } from './workbook';

const SLICE = 64 * 1024;

/** Files that people choose by mistake, by their first bytes. */
const NOT_TABLES: [start: string, message: string][] = [
  ['%PDF', `A PDF cannot be imported. Open the spreadsheet that it was made from. ${SAVE_AS}`],
  [
    '\xd0\xcf\x11\xe0',
    `This is an old .xls file, or has a password. Open it in your spreadsheet program. ${SAVE_AS}`,
  ],
  ['\x89PNG', `A picture cannot be imported. Open the spreadsheet itself. ${SAVE_AS}`],
  ['\xff\xd8\xff', `A picture cannot be imported. Open the spreadsheet itself. ${SAVE_AS}`],
];

const decode = (bytes: Buffer): string =>
  iconv.decode(
    bytes,
    isUtf8(bytes)
      ? 'utf8'
      : (chardet.analyse(bytes.subarray(0, SLICE)).find(({ name }) => name.startsWith('UTF-16'))?.name ??
          'win1252'),
  );

async function* slices(text: string): AsyncGenerator<string> {
  for (let start = 0; start < text.length; start += SLICE) {
    yield text.slice(start, start + SLICE);
    await setImmediate();
  }
}

function parseRows(text: string, delimiter: string): Promise<Row[]> {
  const rows: Row[] = [];
  // Names and dates repeat down a history, so each is tidied and held once.
  const tidied = new Map<string, string>();
  const tidy = (cell: string): string => {
    let clean = tidied.get(cell);
    if (clean === undefined && tidied.size < IMPORT_LIMITS.people * 5)
      tidied.set(cell, (clean = tidyCell(cell)));
    return clean ?? tidyCell(cell);
  };
  let number = 0;
  const source = Readable.from(slices(text));
  const take = ({ data, errors }: Papa.ParseStepResult<string[]>): void => {
    number++;
    // An open quote swallows the rows under it, which must not pass for one long cell.
    if (errors.some(({ type }) => type === 'Quotes'))
      throw invalid(
        `Row ${number} has a quotation mark that is not closed. Fix it, or save the file again from a spreadsheet.`,
        'file',
      );
    if (data.length > IMPORT_LIMITS.columns)
      throw tooBig(
        `A file can have at most ${IMPORT_LIMITS.columns.toLocaleString('en-US')} columns. Split it by year.`,
      );
    const cells = data.map(tidy);
    if (cells.some(Boolean) && rows.push({ number, cells }) > IMPORT_LIMITS.rows)
      throw tooBig(
        `A file can have at most ${IMPORT_LIMITS.rows.toLocaleString('en-US')} rows. Split it by year.`,
      );
  };
  return new Promise<Row[]>((resolve, reject) => {
    Papa.parse<string[]>(source, {
      delimiter,
      newline: '\n',

      step: take,
      complete: () => resolve(rows),
      error: reject,
    });
  }).finally(() => source.destroy());
}

/** The separator under which most headings are known. Titles mislead the parser's own guess, so it only settles ties. */
function separatorOf(kind: ImportKind, text: string): string {
  const start = text.slice(0, SLICE);
  const preview = (delimiter: string): Papa.ParseResult<string[]> =>
    Papa.parse(start, { delimiter, preview: HEADING_ROWS, skipEmptyLines: 'greedy' });
  const separators = [
    ...new Set([preview('').meta.delimiter, ...[',', ';', '\t'].filter((each) => start.includes(each))]),
  ];
  const known = (separator: string): number => {
    const rows = preview(separator).data.map((cells, number) => ({
      number,
      cells: cells.slice(0, IMPORT_LIMITS.columns),
    }));
    return findHeadings(kind, { name: '', rows }).known;
  };
  const scores = separators.length > 1 ? separators.map(known) : [0];
  return separators[scores.indexOf(Math.max(...scores))] as string;
}

async function readSheets(kind: ImportKind, bytes: Buffer): Promise<Sheet[]> {
  const start = bytes.toString('latin1', 0, 4);
  const mistake = NOT_TABLES.find(([magic]) => start.startsWith(magic));
  if (mistake) throw invalid(mistake[1], 'file');
  if (start !== 'PK\x03\x04') {
    const text = decode(bytes).replace(/\r\n?/g, '\n');
    return [{ name: '', rows: await parseRows(text, separatorOf(kind, text)) }];
  }
  const sheets: Sheet[] = [];
  for (const { name, text } of await readWorkbook(bytes))
    sheets.push({ name, rows: await parseRows(text, ',') });
  return sheets.filter(({ rows }) => rows.length > 0);
}

export interface OpenedFile {
  table: Table;
  sheet: string;
  sheets: string[];
}

/** Reads an uploaded file by what is in it, whatever it is called. Of a workbook, the sheet asked for or else the first likely one. */
export async function openFile(kind: ImportKind, bytes: Buffer, choices: FileChoices): Promise<OpenedFile> {
  const sheets = await readSheets(kind, bytes);
  const asked = sheets.find(({ name }) => name === choices.sheet);
  if (choices.sheet && !asked) throw invalid(`This file has no sheet “${choices.sheet}”`, 'sheet');
  const likely = (least: number): Sheet | undefined =>
    sheets.find((sheet) => findHeadings(kind, sheet).known >= least);
  const sheet = asked ??
    (sheets.length > 1 ? (likely(2) ?? likely(1)) : undefined) ??
    sheets[0] ?? { name: '', rows: [] };
  return {
    table: new Table(kind, sheet, choices.mapping),
    sheet: sheet.name,
    sheets: sheets.map(({ name }) => name),
  };
}
