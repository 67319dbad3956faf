import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null;

export const CSV_TYPE = 'text/csv';

/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet would run. Apostrophes already in front count too, so that removing ours loses none. */
const RUNNABLE = /^'*[=+\-@\t\r]/;

/** Spreadsheets in many regions also split at these, which would start a new, unguarded cell. */
const OTHER_SEPARATORS = /[;\t]/;

/** Rows that follow those of `writeCsv`. There must be at least one. */
export function csvLines(rows: readonly (readonly CsvCell[])[]): string {
  const lines = Papa.unparse(rows as CsvCell[][], {
    newline: '\r\n',
    escapeFormulae: RUNNABLE,
    quotes: (cell: unknown) => typeof cell === 'string' && OTHER_SEPARATORS.test(cell),
  });
  return `${lines}\r\n`;
}

/** Every CSV that the product writes: one header row, CRLF line ends, and no cell that a spreadsheet would run. */
export function writeCsv(labels: readonly string[], rows: readonly (readonly CsvCell[])[]): string {
  return BYTE_ORDER_MARK + csvLines([labels, ...rows]);
}

/** A cell as it was before `writeCsv` put an apostrophe in front of it. Other apostrophes stay. */
export function removeGuard(cell: string): string {
  return cell.startsWith("'") && RUNNABLE.test(cell) ? cell.slice(1) : cell;
}
