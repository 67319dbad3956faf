import type { Cell, Report } from '../contract/reports';
import { displayPhone } from '../people/phones';
import { formatOf } from './columns';
import { type CsvCell, writeCsv } from './csv';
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

/** Exactly these rows and columns, in this order. The app and `format=csv` both call it. */
export function reportCsv({ columns, rows }: Report, region: string): string {
  const kinds = columns.map(({ key }) => ({ key, kind: formatOf(key).kind }));
  return writeCsv(
    columns.map(({ label }) => label),
    rows.map((row) => kinds.map(({ key, kind }) => csvCell(row[key] ?? null, kind, region))),
  );
}
