import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupFilterChip } from '@/components/groups/GroupFilterChip';
import { ChipRow } from '@/components/ui/Chip';
import { FilterChip } from '@/components/ui/FilterChip';
import { SearchField } from '@/components/ui/SearchField';
import { useSchools } from '@/hooks/useSchools';
import type { StudentFinder } from '@/hooks/useStudentFinder';
import { genderOptions, gradeOptions, schoolOptions } from './studentOptions';

/** Apart from the search field, so that typing does not redraw them and their sheets. */
const Chips = memo(function Chips({
  filters,
  change,
}: Pick<StudentFinder, 'filters' | 'change'>): ReactElement {
  const { t } = useTranslation();
  const { items: schools } = useSchools();
  return (
    <>
      <GroupFilterChip value={filters.groupId} onChange={(groupId) => change({ groupId })} />
      <FilterChip
        label={t('students.fields.grade')}
        options={gradeOptions}
        values={filters.grades}
        onChange={(grades) => change({ grades })}
      />
      <FilterChip
        label={t('students.fields.school')}
        options={schoolOptions(schools)}
        values={filters.schoolIds}
        onChange={(schoolIds) => change({ schoolIds })}
      />
      <FilterChip
        label={t('students.fields.gender')}
        options={genderOptions}
        values={filters.genders}
        onChange={(genders) => change({ genders })}
      />
    </>
  );
});

/** The search field and filter chips. `children` are further chips. */
export function FinderControls({
  finder,
  children,
}: {
  finder: StudentFinder;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { query, setQuery, filters, change } = finder;
  return (
    <>
      <SearchField label={t('students.search')} value={query} onChange={setQuery} />
      <ChipRow>
        <Chips filters={filters} change={change} />
        {children}
      </ChipRow>
    </>
  );
}
