import { displayName } from '@ymd/core/people/names';
import { t } from '@/lib/i18n';
import { currentRecord } from './recordWrites';

/** A person's name for the label of a write. */
export function nameOf(list: 'students.list' | 'parents.list' | 'staff.list', id: string): string {
  const person = currentRecord(list, id);
  return person ? displayName(person) : t('sync.labels.someone');
}
