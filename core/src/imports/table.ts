import type { ColumnRead, Mapping } from '../contract/imports';
import { invalid } from '../contract/refusal';
import { foldName } from '../people/names';
import { oneLine, readWholeNumber } from './cells';
import { looksLikeDate } from './dates';
import { DATE_COLUMN, type Field, FIELDS_OF, type ImportKind, type Reading } from './fields';
import { readHeadings } from './headings';

export interface Row {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: readonly string[];
}

/** The rows of a sheet that are not empty, each cell passed through `tidyCell`. */
export interface Sheet {
  name: string;
  rows: readonly Row[];
}

/** How far down the headings may be, under titles and export details. */
export const HEADING_ROWS = 30;
const EXAMPLES = 3;
const EXAMPLE_ROWS = 200;
const EXAMPLE_LENGTH = 60;

const countFilled = (cells: readonly unknown[]): number => cells.filter(Boolean).length;

/** The row with the most headings that we know or, where we know none, the fullest. */
export function findHeadings(kind: ImportKind, { rows }: Sheet): { at: number; known: number } {
  let best = { at: 0, known: 0, filled: 0 };
  rows.slice(0, HEADING_ROWS).forEach(({ cells }, at) => {
    if (countFilled([...new Set(cells)]) <= best.known) return;
    const readings = readHeadings(kind, cells);
    const fields = countFilled(readings.filter((reading) => reading !== DATE_COLUMN));
    // A date with another under it is data, and so is one in the last row. A lone date is part of a title.
    const under = rows[at + 1]?.cells;
    const dates = countFilled(
      readings.map(
        (reading, place) => reading === DATE_COLUMN && under && !looksLikeDate(oneLine(under[place] ?? '')),
      ),
    );
    const known = fields + (fields > 0 || dates > 1 ? dates : 0);
    const filled = countFilled(cells);
    const better = known > best.known || (known === 0 && best.known === 0 && filled > best.filled);
    if (better) best = { at, known, filled };
  });
  return best;
}

/** A sheet with its headings found and each column's reading settled. */
export class Table {
  readonly headings: readonly string[];
  readonly readings: (Reading | null)[];
  /** The rows under the headings. */
  readonly rows: readonly Row[];
  readonly headingRow: number;
  readonly rowsAbove: number;
  private readonly places = new Map<Reading | null, number>();

  constructor(kind: ImportKind, sheet: Sheet, mapping: Mapping = {}) {
    const { at } = findHeadings(kind, sheet);
    const head = sheet.rows[at];
    if (!head)
      throw invalid('This file is empty. Save the spreadsheet again and choose the new file.', 'file');
    this.headingRow = head.number;
    this.rowsAbove = at;
    this.headings = head.cells.map(oneLine);
    this.rows = sheet.rows.slice(at + 1);
    if (this.rows.length === 0)
      throw invalid('This file has no rows under its headings. Check that it is the right one.', 'file');
    this.readings = readHeadings(kind, this.headings);
    this.findUnheadedNames();
    if (this.readings.includes('date')) this.findCountOfStudents();
    for (const [column, reading] of Object.entries(mapping)) this.correct(kind, column, reading);
    this.readings.forEach((reading, place) => this.places.set(reading, place));
  }

  has(reading: Reading): boolean {
    return this.places.has(reading);
  }

  get hasNames(): boolean {
    return this.has('name') || (this.has('firstName') && this.has('lastName'));
  }

  /** Empty when the file has no such column. */
  cell(row: Row, field: Field): string {
    const place = this.places.get(field);
    return place === undefined ? '' : (row.cells[place] ?? '');
  }

  heading(field: Field): string {
    return this.headings[this.places.get(field) ?? -1] ?? '';
  }

  /** Every column that has a heading or a value, with its first few values. */
  describe(): ColumnRead[] {
    const rows = this.rows.slice(0, EXAMPLE_ROWS);
    return this.headings
      .map((header, place) => {
        const values = new Set(rows.map(({ cells }) => oneLine(cells[place] ?? '').slice(0, EXAMPLE_LENGTH)));
        const examples = [...values].filter(Boolean).slice(0, EXAMPLES);
        return { position: place + 1, header, field: this.readings[place] ?? null, examples };
      })
      .filter(({ header, examples }) => header || examples.length > 0);
  }

  /** The corner of a grid, above the names, is often empty or holds a title. */
  private findUnheadedNames(): void {
    const named = this.readings.some((reading) => reading === 'name' || reading === 'firstName');
    if (named || !this.readings.includes(DATE_COLUMN)) return;
    const cells = this.rows[0]?.cells ?? [];
    const place = this.readings.findIndex(
      (reading, at) => !reading && /\p{L},? \p{L}/u.test(cells[at] ?? ''),
    );
    if (place >= 0) this.readings[place] = 'name';
  }

  /** Beside dates, a column headed "Students" may hold how many came. A total beside it may count leaders too. */
  private findCountOfStudents(): void {
    const place = this.readings.indexOf('name');
    const cells = this.rows.slice(0, EXAMPLE_ROWS).flatMap((row) => row.cells[place] || []);
    const numbers = cells.filter((cell) => readWholeNumber(cell) !== undefined);
    if (numbers.length <= cells.length / 2) return;
    const other = this.readings.findIndex((reading) => reading === 'headcount' || reading === 'present');
    if (other >= 0) this.readings[other] = null;
    this.readings[place] = 'headcount';
  }

  private correct(kind: ImportKind, column: string, reading: Reading | null): void {
    const byHeading = this.headings.findIndex((heading) => foldName(heading) === foldName(column));
    const place = /^#\d+$/.test(column) ? Number(column.slice(1)) - 1 : byHeading;
    if (this.headings[place] === undefined) throw invalid(`This file has no column “${column}”`, 'mapping');
    const fits =
      reading === DATE_COLUMN ? kind === 'attendance' : !reading || FIELDS_OF[kind].includes(reading);
    if (!fits) throw invalid(`“${reading}” is not a column of this kind of import`, 'mapping');
    if (reading !== DATE_COLUMN && this.readings.includes(reading))
      this.readings[this.readings.indexOf(reading)] = null;
    this.readings[place] = reading;
  }
}
