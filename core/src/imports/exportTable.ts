import type { Snapshot } from '../attendance/snapshot';
import { displayPhone } from '../people/phones';
import { type CsvCell, csvLines, writeCsv } from '../reports/csv';

/** A file is made a little at a time. Pieces that follow each other under one name make one file. */
export type Piece = [name: string, text: string];

/** A table as its headings, each with how to fill its cell. */
export type Columns<Item> = Record<string, (item: Item) => CsvCell | undefined>;

const ROWS_A_PIECE = 25;

export const yesNo = (flag: boolean): string => (flag ? 'yes' : 'no');
export const phoneCell = (phone: string | null, { ministry }: Snapshot): CsvCell =>
  phone && displayPhone(phone, ministry.region);

export function rowsOf<Item>(items: readonly Item[], columns: Columns<Item>): string {
  const cells = Object.values(columns);
  return items.length === 0 ? '' : csvLines(items.map((item) => cells.map((cell) => cell(item) ?? null)));
}

export function* tableFile<Item>(
  name: string,
  items: readonly Item[],
  columns: Columns<Item>,
): Generator<Piece> {
  yield [name, writeCsv(Object.keys(columns), [])];
  for (let start = 0; start < items.length; start += ROWS_A_PIECE)
    yield [name, rowsOf(items.slice(start, start + ROWS_A_PIECE), columns)];
}
