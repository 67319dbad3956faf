import type { School } from '@ymd/core/contract/roster';
import { byId } from '@ymd/core/memo';
import type { RollPerson } from '@/hooks/useRoll';
import { t } from '@/lib/i18n';

/** What tells two people of one name apart at the door. */
export function describePerson(person: RollPerson, schools: readonly School[]): string {
  if ('role' in person) return t('events.roll.staff');
  const { active, grade, schoolId } = person;
  return [
    !active && t('events.roll.archived'),
    grade ? t('common.grade', { grade: String(grade) }) : t('common.noGrade'),
    schoolId && byId(schools).get(schoolId)?.name,
  ]
    .filter(Boolean)
    .join(' · ');
}
