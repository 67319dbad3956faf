import type { StoredChecklist } from '../attendance/snapshot';
import { tickedStudents } from '../checklists/progress';
import { invalid } from '../contract/refusal';
import type { ReportColumn } from '../contract/reports';
import { GRID_PREFIX, PARENT_PARTS, type ParentPart } from './expand';
import { type Field, type FieldName, FIELDS } from './fields';
import type { Format, ReadColumn, Scope } from './scope';

const ITEM_PREFIX = 'checklist:';

export function isFieldName(field: string): field is FieldName {
  return Object.hasOwn(FIELDS, field);
}

/** Whether a range limits any of these fields, and whether a series does. */
export function narrowedBy(fields: readonly string[]): { range: boolean; series: boolean } {
  const limits = fields.filter(isFieldName).map((field) => (FIELDS[field] as Field).within);
  return { range: limits.includes('range'), series: limits.some(Boolean) };
}

/** The name of a checklist item's field, and the key of its column. */
export function itemKey(itemId: string): string {
  return ITEM_PREFIX + itemId;
}

/** The field for each item of these checklists. */
export function itemFields(checklists: readonly StoredChecklist[]): ReportColumn[] {
  return checklists.flatMap(({ title, items }) =>
    items.map(({ id, text }) => ({
      key: itemKey(id),
      label: text === title ? text : `${title}: ${text}`,
    })),
  );
}

/** Refuses a list of fields, naming the first that is not this ministry's. */
export function checkFields(fields: readonly string[], checklists: readonly StoredChecklist[]): void {
  const items = new Set(itemFields(checklists).map(({ key }) => key));
  const unknown = fields.find((field) => !isFieldName(field) && !items.has(field));
  if (unknown !== undefined) throw invalid(`There is no report field called “${unknown}”`, 'fields');
}

/** The columns that fields stand for, in the order asked and each once. */
export function columnsFor(fields: readonly string[], scope: Scope): ReadColumn[] {
  const { checklists, ticks } = scope.snapshot;
  checkFields(fields, checklists);
  const itemLabels = new Map(itemFields(checklists).map(({ key, label }) => [key, label]));
  const columns = [...new Set(fields)].flatMap((key): ReadColumn[] => {
    if (isFieldName(key)) {
      const field = FIELDS[key];
      return 'expand' in field ? field.expand(scope) : [{ key, label: field.label, read: field.read }];
    }
    const ticked = tickedStudents(ticks, key.slice(ITEM_PREFIX.length));
    return [{ key, label: itemLabels.get(key) as string, read: ({ id }) => ticked.has(id) }];
  });
  return [...new Map(columns.map((column) => [column.key, column])).values()];
}

/** How to write the column of a report that has this key. */
export function formatOf(key: string): Format {
  if (key.startsWith(GRID_PREFIX)) return { kind: 'mark', total: 'yes' };
  if (key.startsWith(ITEM_PREFIX)) return { kind: 'tick', total: 'yes' };
  const part = /^parent\d+(\w+)$/.exec(key)?.[1];
  return part ? { kind: PARENT_PARTS[part as ParentPart].kind } : (FIELDS[key as FieldName] as Format);
}

/** The date and the event's name in the label of an attendance grid's column. */
export function splitGridLabel(label: string): { date: string; name: string } {
  return { date: label.slice(0, 10), name: label.slice(11) };
}
