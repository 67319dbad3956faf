import type { Cell, Report, ReportRow } from '../contract/reports';
import { memo } from '../memo';
import { foldName } from '../people/names';
import { formatOf } from './columns';
import type { Kind } from './scope';

export interface Sort {
  key: string;
  descending: boolean;
}

/** Blanks come last in both directions, and ties keep their order. */
export function sortRows(rows: readonly ReportRow[], { key, descending }: Sort): ReportRow[] {
  const direction = descending ? -1 : 1;
  const comparable = (value: Cell): Cell => (typeof value === 'string' ? foldName(value) : value);
  return rows
    .map((row) => ({ row, value: comparable(row[key] ?? null) }))
    .sort(({ value: a }, { value: b }) => {
      if (a === b) return 0;
      if (a === null || b === null) return a === null ? 1 : -1;
      return a < b ? -direction : direction;
    })
    .map(({ row }) => row);
}

const SEARCHED: readonly Kind[] = ['text', 'longText', 'email', 'phone'];

const searchTexts = memo(({ columns, rows }: Report) => {
  const keys = columns.map(({ key }) => key).filter((key) => SEARCHED.includes(formatOf(key).kind));
  return rows.map((row) => foldName(keys.map((key) => row[key]).join(' ')));
});

/**
 * The rows that hold every word, in any column of text or phones. It forgives case, accents and the
 * punctuation of a phone, but no typo: what it finds may be exported or texted.
 */
export function searchRows(report: Report, search: string): ReportRow[] {
  const isPhone = /^[\d\s()+.-]+$/.test(search) && /\d/.test(search);
  const words = isPhone ? [search.replace(/\D/g, '')] : foldName(search).split(' ').filter(Boolean);
  if (words.length === 0) return report.rows;
  const texts = searchTexts(report);
  return report.rows.filter((_, at) => words.every((word) => texts[at]?.includes(word)));
}

export interface Total {
  measure: 'yes' | 'blank' | 'sum' | 'average';
  value: number;
  /** How many rows have a value in the column. */
  outOf: number;
  /** The students behind the figure. */
  studentIds: string[];
}

/** A column's figure in the totals row; null where there is nothing to say. */
export function totalOf(rows: readonly ReportRow[], key: string): Total | null {
  const measure = formatOf(key).total;
  if (!measure) return null;
  const known = rows.filter((row) => row[key] !== null);
  const behind = {
    yes: () => known.filter((row) => row[key]),
    sum: () => known.filter((row) => row[key]),
    average: () => known,
    blank: () => rows.filter((row) => row[key] === null),
  }[measure]();
  if ((measure === 'blank' ? behind : known).length === 0) return null;
  const sum = behind.reduce((all, row) => all + (measure === 'blank' ? 1 : Number(row[key])), 0);
  return {
    measure,
    value: measure === 'average' ? sum / known.length : sum,
    outOf: known.length,
    studentIds: behind.map((row) => row.studentId),
  };
}
