import type { Student } from '@ymd/core/contract/roster';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { byId } from '@ymd/core/memo';
import { StudentRow } from '@/components/students/StudentRow';
import { EmptyState, NothingMatches } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ListScreen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useLastContact } from '@/hooks/useLastContact';
import { useSearch } from '@/hooks/useSearch';
import { searchedName } from '@/hooks/useStudentFinder';
import { useStudents } from '@/hooks/useStudents';
import type { NameList } from '@/stores/selections';
import { NameActionsBar } from './NameActionsBar';

const SEARCH_ABOVE = 12;

interface Props {
  list: NameList;
  /** Scrolls above the names. */
  header?: ReactNode;
  /** Says more than "Nobody here". */
  empty?: ReactNode;
}

/** With no note of the list's own, a row says when the student was last contacted, so nobody is texted twice. */
function NameRow({ student, note, last }: { student: Student; note?: string; last: boolean }): ReactElement {
  const lastContact = useLastContact(student.id);
  return (
    <StudentRow student={student} detail={note ? '' : undefined} note={note || lastContact} last={last} />
  );
}

/** The one list of names. Its rows and its "and N unnamed" always add up to the number that opened it. */
export function NamesScreen({ list, header, empty }: Props): ReactElement {
  const { t } = useTranslation();
  const roster = useStudents();
  const [query, setQuery] = useState('');
  const students = useMemo(
    () => list.studentIds.flatMap((id) => byId(roster.items).get(id) ?? []),
    [list.studentIds, roster.items],
  );
  const found = useSearch(students, query, searchedName);

  // The server may count a student who was added on another phone a moment ago.
  const unknown = list.studentIds.length - students.length;
  const { refetch } = roster;
  useEffect(() => {
    if (unknown > 0) void refetch();
  }, [unknown, refetch]);

  const unnamed = (list.unnamed ?? 0) + unknown;
  const total = students.length + unnamed;
  const nobody = empty ?? (
    <EmptyState icon={Users} title={t('names.nobody')} message={t('names.nobodyHint')} />
  );
  return (
    <ListScreen
      title={list.title}
      subtitle={t('common.students', { count: total })}
      header={header}
      pinned={students.length > SEARCH_ABOVE && <SearchField value={query} onChange={setQuery} />}
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={({ item, last }) => <NameRow student={item} note={list.notes?.get(item.id)} last={last} />}
      empty={
        <QueryState query={roster}>
          {() => (query ? <NothingMatches onClear={() => setQuery('')} /> : total === 0 && nobody)}
        </QueryState>
      }
      footer={
        unnamed > 0 &&
        roster.data &&
        !query && (
          <View className="items-center">
            <Text variant="row" weight="semibold">
              {t(students.length > 0 ? 'names.unnamed' : 'names.onlyUnnamed', { count: unnamed })}
            </Text>
            <Text variant="meta" className="text-center">
              {t('names.unnamedHint')}
            </Text>
          </View>
        )
      }
      bottomBar={<NameActionsBar list={list} />}
    />
  );
}
