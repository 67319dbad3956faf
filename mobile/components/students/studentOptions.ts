import type { School } from '@ymd/core/contract/roster';
import { type Gender, GENDERS } from '@ymd/core/contract/values';
import { GRADES } from '@ymd/core/people/grades';
import type { Option } from '@/components/ui/OptionList';
import { t } from '@/lib/i18n';

export const gradeOptions: Option<number | null>[] = [
  ...GRADES.map((grade) => ({ value: grade, label: t('common.grade', { grade: String(grade) }) })),
  { value: null, label: t('common.noGrade') },
];

export const genderOptions: Option<Gender>[] = GENDERS.map((value) => ({
  value,
  label: t(`common.gender.${value}`),
}));

export function schoolOptions(schools: readonly School[]): Option<string | null>[] {
  return [
    ...schools.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t('common.noSchool') },
  ];
}
