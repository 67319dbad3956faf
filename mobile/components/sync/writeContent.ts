import type { RuleSet } from '@ymd/core/contract/groups';
import type { Gender } from '@ymd/core/contract/values';
import type { Catalog } from '@ymd/core/groups/catalog';
import { summaryOf } from '@ymd/core/groups/sentence';
import { nameOf } from '@/hooks/nameOf';
import { currentRecord } from '@/hooks/recordWrites';
import { currentProfile } from '@/hooks/useMe';
import { formatDay, formatDayAndTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { sync } from '@/locales/en/sync';
import type { Fields } from '@/services/api/requests';
import type { Command } from '@/services/sync/command';

type Field = keyof typeof sync.fields;

const student = (id: string): string => nameOf('students.list', id);
const moment = (instant: string): string =>
  formatDayAndTime(instant, currentProfile().ministry.timeZone, 'full');

const READABLE: Partial<Record<Field, (value: string) => string>> = {
  schoolId: (id) => currentRecord('schools.list', id)?.name ?? t('sync.labels.unknown'),
  seriesId: (id) => currentRecord('series.list', id)?.name ?? t('sync.labels.unknown'),
  gender: (value) => t(`common.gender.${value as Gender}`),
  studentIds: student,
  memberIds: student,
  startAt: moment,
  endAt: moment,
  birthDate: formatDay,
  occurredOn: formatDay,
};

function inWords(field: Field, value: unknown): string {
  if (value === null) return t('sync.attention.blank');
  if (typeof value === 'boolean') return t(value ? 'sync.attention.yes' : 'sync.attention.no');
  if (Array.isArray(value)) return value.map((each) => inWords(field, each)).join(', ');
  if (typeof value === 'object') return String((value as Fields).text);
  return READABLE[field]?.(String(value)) ?? String(value);
}

/** What the person entered, so that a refused write can be read, and copied, before it is discarded. */
export function writeContent(
  { route, body = {} }: Command,
  catalog: Catalog,
): { label: string; value: string }[] {
  // A blank in a change is something that the person did. In a new record it is only a field left empty.
  const isEmpty = (value: unknown): boolean => route.endsWith('.create') && (!value || String(value) === '');
  return (Object.keys(sync.fields) as Field[])
    .filter((field) => field in body && !isEmpty(body[field]))
    .map((field) => ({
      label: t(`sync.fields.${field}`),
      value: field === 'rules' ? summaryOf(body as Fields & RuleSet, catalog) : inWords(field, body[field]),
    }));
}
