import type { AuditEntry } from '@ymd/core/contract/server';
import { byId } from '@ymd/core/memo';
import { displayName } from '@ymd/core/people/names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { PersonRow } from '@/components/ui/PersonRow';
import { useGroups } from '@/hooks/useGroups';
import { useMinistry } from '@/hooks/useMe';
import { useStaff } from '@/hooks/useStaff';
import { useStudents } from '@/hooks/useStudents';
import { formatDayAndTime } from '@/lib/dates';

export function ActivityRow({ entry, last }: { entry: AuditEntry; last: boolean }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMinistry();
  const staff = byId(useStaff().items);
  const students = byId(useStudents().items);
  const groups = byId(useGroups().items);

  const author = staff.get(entry.staffId);
  const name = author ? displayName(author) : t('accounts.staff.former');
  const subjectId = entry.subjectId ?? '';
  const person = staff.get(subjectId) ?? students.get(subjectId);
  const subject = person ? displayName(person) : groups.get(subjectId)?.name;
  const action = t(`accounts.audit.actions.${entry.action}`);

  const words: Record<string, string | undefined> = {
    ...t('accounts.permissions', { returnObjects: true }),
    ...t('accounts.audit.details', { returnObjects: true }),
  };
  const details = Object.entries(entry.detail).flatMap(([key, value]) => {
    const word = words[key];
    if (word === undefined) return [];
    if (typeof value === 'number') return t('accounts.audit.figure', { name: word, count: value });
    if (value) return word;
    return entry.action === 'permissions' ? t('accounts.audit.off', { name: word }) : [];
  });

  return (
    <PersonRow
      avatar={<Avatar name={name} />}
      name={subject ? t('accounts.audit.about', { action, subject }) : action}
      detail={details.join(' · ')}
      note={t('accounts.audit.byline', { name, when: formatDayAndTime(entry.createdAt, timeZone, 'medium') })}
      last={last}
    />
  );
}
