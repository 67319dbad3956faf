import type { Cell, Report, ReportColumn } from '../contract/reports';
import { displayPhone } from '../people/phones';
import { formatOf } from './columns';
import { type CsvCell, csvLines, writeCsv } from './csv';
import type { Sheet } from './report';
import type { Kind } from './scope';

function csvCell(value: Cell, kind: Kind, region: string): CsvCell {
  if (value === null) return null;
  switch (kind) {
    case 'phone':
      return displayPhone(value as string, region);
    case 'percent':
      return Math.round(value as number);
    case 'tick':
      return value ? 'Yes' : 'No';
    case 'mark':
      return value ? 'x' : null;
    default:
      return value;
  }
}

function rowWriter(columns: readonly ReportColumn[], region: string): (cells: Cell[]) => CsvCell[] {
  const kinds = columns.map(({ key }) => formatOf(key).kind);
  return (cells) => cells.map((cell, at) => csvCell(cell, kinds[at] as Kind, region));
}

const labelsOf = (columns: readonly ReportColumn[]): string[] => columns.map(({ label }) => label);

/** Exactly these rows and columns, in this order, as the app exports them. */
export function reportCsv({ columns, rows }: Report, region: string): string {
  const write = rowWriter(columns, region);
  return writeCsv(
    labelsOf(columns),
    rows.map((row) => write(columns.map(({ key }) => row[key] ?? null))),
  );
}

/** The same file for `format=csv`, a row at a time. */
export function* sheetCsv({ columns, students, cellsOf }: Sheet, region: string): Generator<string> {
  const write = rowWriter(columns, region);
  yield writeCsv(labelsOf(columns), []);
  for (const student of students) yield csvLines([write(cellsOf(student))]);
}
