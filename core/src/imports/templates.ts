import { type Day, isoDay } from '../calendar/days';
import type { ImportResult } from '../contract/imports';
import { writeCsv } from '../reports/csv';

export const TEMPLATES = { roster: ['roster'], attendance: ['grid', 'visits', 'headcounts'] } as const;
type TemplateName = (typeof TEMPLATES)[keyof typeof TEMPLATES][number];

/** A blank file with headings that the import reads. The grid's are the last four weeks. */
export function templateCsv(name: TemplateName, today: Day): string {
  const names = ['First name', 'Last name'];
  const parent = (slot: number): string[] =>
    ['name', 'phone', 'email'].map((part) => `Parent ${slot} ${part}`);
  const headings: Record<TemplateName, string[]> = {
    roster: [
      ...names,
      'Preferred name',
      'Gender',
      'Grade',
      'School',
      'Birth date',
      'Phone',
      'Email',
      ...parent(1),
      ...parent(2),
      'Notes',
    ],
    grid: [...names, ...[21, 14, 7, 0].map((daysAgo) => isoDay(today - daysAgo))],
    visits: [...names, 'Date', 'Event name'],
    headcounts: ['Date', 'Event name', 'Headcount'],
  };
  return writeCsv(headings[name], []);
}

/** Every row that did not go in as written, to work through beside the spreadsheet. */
export function problemsCsv({ problems, passedOver }: Pick<ImportResult, 'problems' | 'passedOver'>): string {
  const rows = [...problems, ...passedOver].sort((a, b) => a.row - b.row);
  return writeCsv(
    ['Row', 'Column', 'What happened', 'Left out'],
    rows.map(({ row, column, message, leftOut }) => [row, column ?? null, message, leftOut ? 'yes' : 'no']),
  );
}
