import type { ColumnRead, ImportResult } from '@ymd/core/contract/imports';
import type { ParentPart, Reading } from '@ymd/core/imports/fields';
import { t } from '@/lib/i18n';

export function headerOf({ header, position }: ColumnRead): string {
  return header || t('imports.columns.unnamed', { position });
}

export function readingLabel(reading: Reading): string {
  const [, slot, part] = /^parent(\d)(\w+)$/.exec(reading) ?? [];
  return part
    ? t(`imports.parentFields.${part as ParentPart}`, { slot: Number(slot) })
    : t(`imports.fields.${reading as Exclude<Reading, `parent${string}`>}`);
}

/** "5 students", "3 parents": one for each kind of record that was added. */
export function createdPhrases(created: ImportResult['created']): string[] {
  return (['students', 'parents', 'events', 'marks'] as const)
    .filter((kind) => created[kind] > 0)
    .map((kind) => t(`imports.counts.${kind}`, { count: created[kind] }));
}
