import type { School, Student } from '@ymd/core/contract/roster';
import { byId } from '@ymd/core/memo';
import { t } from '@/lib/i18n';

/** "Grade 9 · Lincoln High": what tells two students of one name apart. */
export function describeStudent(
  { active, grade, schoolId }: Pick<Student, 'active' | 'grade' | 'schoolId'>,
  schools: readonly School[],
): string {
  return [
    !active && t('students.archived'),
    grade ? t('common.grade', { grade: String(grade) }) : t('common.noGrade'),
    schoolId && byId(schools).get(schoolId)?.name,
  ]
    .filter(Boolean)
    .join(' · ');
}
