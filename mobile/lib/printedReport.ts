import type { Cell, Report, ReportColumn, ReportRow } from '@ymd/core/contract/reports';
import { formatOf } from '@ymd/core/reports/columns';
import { type Html, html } from '@ymd/core/reports/html';
import type { Kind } from '@ymd/core/reports/scope';
import { totalOf } from '@ymd/core/reports/view';
import { t } from './i18n';
import { type PrintedPage, printedPage } from './printedPage';
import { cellText, COLUMN_SHAPES, headingOf, totalText } from './reportText';

/** How much of the screen's column width fits beside the names on a sheet of Letter or A4. */
const ROOM = { portrait: 700, landscape: 1130 };

const widthOf = (columns: readonly ReportColumn[]): number =>
  columns.reduce((sum, { key }) => sum + COLUMN_SHAPES[formatOf(key).kind].width, 0);

/** Paper cannot scroll, so columns that do not fit go on in a further table. */
function sheetsOf(columns: readonly ReportColumn[]): ReportColumn[][] {
  const sheets: ReportColumn[][] = [[]];
  for (const column of columns) {
    const sheet = sheets.at(-1) as ReportColumn[];
    if (widthOf([...sheet, column]) > ROOM.landscape) sheets.push([column]);
    else sheet.push(column);
  }
  return sheets;
}

function inked(value: Cell, kind: Kind, region: string): Html | string | null {
  if (value === null) return null;
  if (kind === 'tick') return value ? '☑' : '☐';
  if (kind === 'mark') return value ? '✓' : null;
  const text = cellText(value, kind, region);
  // An address that must wrap does so at its @, not in the middle of a word.
  return kind === 'email' ? html`${text.split(/(?=@)/).map((part) => html`${part}<wbr />`)}` : text;
}

// prettier-ignore
function table(rows: readonly ReportRow[], columns: readonly ReportColumn[], region: string): Html {
  const styled = columns.map((column) => {
    const { kind } = formatOf(column.key);
    return { ...column, ...headingOf(column), kind, style: COLUMN_SHAPES[kind].centred ? 'mark' : kind };
  });
  const head = styled.map(({ title, detail = null, style }) =>
    html`<th class="${style}">${title}${detail && html`<span class="event muted">${detail}</span>`}</th>`);
  const body = rows.map((row, at) => {
    const cells = styled.map(({ key, kind, style }) => html`<td class="${style}">${inked(row[key] ?? null, kind, region)}</td>`);
    return html`<tr><td class="tally muted">☐ ${at + 1}</td>${cells}</tr>`;
  });
  const totals = styled.map(({ key, kind, style }) => {
    const total = totalOf(rows, key);
    return html`<th class="${style}">${key === 'name' ? t('reports.totals.title') : total && totalText(total, kind)}</th>`;
  });
  return html`<table class="report"><thead><tr><th></th>${head}</tr></thead><tbody>${body}<tr><th></th>${totals}</tr></tbody></table>`;
}

/** The report for a clipboard. Its first column, the name, is repeated in each table. */
export function printedReport(
  { columns, rows }: Report,
  heading: { title: string; subtitle: string },
  region: string,
): PrintedPage {
  const [name, others] = [columns.slice(0, 1), columns.slice(1)];
  const tables = sheetsOf(others).map((sheet, at) => [
    at > 0 ? html`<h2>${t('reports.export.continued')}</h2>` : null,
    table(rows, [...name, ...sheet], region),
  ]);
  return printedPage({ ...heading, body: html`${tables}`, landscape: widthOf(others) > ROOM.portrait });
}
