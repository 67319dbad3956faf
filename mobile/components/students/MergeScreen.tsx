import { isoDay } from '@ymd/core/calendar/days';
import { dayOf } from '@ymd/core/calendar/zones';
import type { Student } from '@ymd/core/contract/roster';
import { displayName } from '@ymd/core/people/names';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NothingMatches } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useMinistry } from '@/hooks/useMe';
import { useSchools } from '@/hooks/useSchools';
import { useSearch } from '@/hooks/useSearch';
import { searchedName } from '@/hooks/useStudentFinder';
import { useStudents } from '@/hooks/useStudents';
import { formatDay } from '@/lib/dates';
import { goBack } from '@/lib/navigation';
import { namesakes } from '@/lib/namesakes';
import { confirm, toast, toastFailure } from '@/stores/overlays';
import { describeStudent } from './describeStudent';
import { StudentRow } from './StudentRow';

export function MergeScreen({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMinistry();
  const { items: roster } = useStudents();
  const { items: schools } = useSchools();
  const merging = useApiMutation('students.merge');
  const [query, setQuery] = useState('');
  const name = displayName(student);

  const likeliestFirst = useMemo(() => {
    const others = roster.filter(({ id }) => id !== student.id);
    const family = others.filter(({ lastName }) => lastName === student.lastName);
    return [...new Set([...namesakes(student, others), ...family, ...others])];
  }, [roster, student]);
  const found = useSearch(likeliestFirst, query, searchedName);
  const added = ({ createdAt }: Student): string =>
    t('students.merge.added', { date: formatDay(isoDay(dayOf(createdAt, timeZone))) });

  const merge = async (duplicate: Student): Promise<void> => {
    const detail = describeStudent(duplicate, schools);
    const sure = await confirm({
      title: t('students.merge.confirmTitle', { name }),
      message: t('students.merge.confirmMessage', { name, duplicate: displayName(duplicate), detail }),
      confirmLabel: t('students.merge.confirm'),
      destructive: true,
    });
    if (!sure) return;
    merging.mutate(
      { params: { id: student.id }, body: { duplicateId: duplicate.id } },
      {
        onSuccess: () => {
          toast(t('students.merge.done', { name }));
          goBack();
        },
        onError: toastFailure,
      },
    );
  };

  return (
    <ListScreen
      title={t('students.merge.title')}
      pinned={<SearchField label={t('students.search')} value={query} onChange={setQuery} />}
      header={<Text className="px-1">{t('students.merge.hint', { name })}</Text>}
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={({ item, last }) => (
        <StudentRow
          student={item}
          note={added(item)}
          last={last}
          disabled={merging.isPending}
          onPress={() => merge(item)}
        />
      )}
      empty={
        query ? (
          <NothingMatches onClear={() => setQuery('')} />
        ) : (
          <Text className="px-1">{t('students.merge.nobody')}</Text>
        )
      }
    />
  );
}
