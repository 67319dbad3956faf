import type { StoredChecklist } from '@ymd/core/attendance/snapshot';
import type { Gender } from '@ymd/core/contract/values';
import type { Cell, ReportColumn } from '@ymd/core/contract/reports';
import { displayPhone } from '@ymd/core/people/phones';
import { formatOf, itemKey, splitGridLabel } from '@ymd/core/reports/columns';
import type { Kind } from '@ymd/core/reports/scope';
import type { Total } from '@ymd/core/reports/view';
import { formatDay } from './dates';
import { t } from './i18n';

/** Each kind of column's width in points, and whether its values are centred. */
export const COLUMN_SHAPES: Record<Kind, { width: number; centred?: true }> = {
  text: { width: 144 },
  longText: { width: 260 },
  email: { width: 240 },
  gender: { width: 112 },
  phone: { width: 136 },
  date: { width: 120 },
  number: { width: 84, centred: true },
  percent: { width: 100, centred: true },
  tick: { width: 108, centred: true },
  mark: { width: 64, centred: true },
};

/** A value as screens and paper show it. */
export function cellText(value: NonNullable<Cell>, kind: Kind, region: string): string {
  switch (kind) {
    case 'phone':
      return displayPhone(value as string, region);
    case 'date':
      return formatDay(value as string);
    case 'gender':
      return t(`common.gender.${value as Gender}`);
    case 'percent':
      return `${Math.round(value as number)}%`;
    case 'tick':
      return t(value ? 'reports.yes' : 'reports.no');
    case 'mark':
      return t(value ? 'reports.present' : 'reports.absent');
    default:
      return String(value);
  }
}

type HeadedColumn = ReportColumn & { item?: { title: string; detail: string } };

/** Gives each checklist's column its item and title apart, since either may hold the label's ": ". */
export function withItems(
  columns: readonly ReportColumn[],
  checklists: readonly StoredChecklist[],
): HeadedColumn[] {
  const parts = new Map(
    checklists.flatMap(({ title, items }) =>
      items
        .filter(({ text }) => text !== title)
        .map(({ id, text }) => [itemKey(id), { title: text, detail: title }]),
    ),
  );
  return columns.map((column) => ({ ...column, item: parts.get(column.key) }));
}

/** Narrow columns lead with what tells them apart: a date above its event, an item above its checklist. */
export function headingOf({ key, label, item }: HeadedColumn): {
  title: string;
  detail?: string;
  full: string;
} {
  if (item) return { ...item, full: label };
  if (formatOf(key).kind !== 'mark') return { title: label, full: label };
  const { date, name } = splitGridLabel(label);
  return { title: formatDay(date, 'short'), detail: name, full: `${name}, ${formatDay(date)}` };
}

export function totalText({ measure, value, outOf }: Total, kind: Kind): string {
  const figure = kind === 'percent' ? `${Math.round(value)}%` : String(Math.round(value * 10) / 10);
  return kind === 'mark' ? figure : t(`reports.totals.${measure}`, { value: figure, outOf: String(outOf) });
}
