import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Church from 'lucide-react-native/icons/church';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { NameActionsBar } from '@/components/names/NameActionsBar';
import { EmptyState, NothingMatches } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { TabListScreen } from '@/components/ui/TabScreen';
import { useCan, useMe, useMinistry } from '@/hooks/useMe';
import { useMyStudentIds, useStudentFinder } from '@/hooks/useStudentFinder';
import { useStudents } from '@/hooks/useStudents';
import { openNames } from '@/lib/nameLinks';
import { filtersAsRules, filterStudents, isFiltered, NO_FILTERS } from '@/lib/studentFilters';
import { FinderControls } from './FinderControls';
import { FoundCount } from './FoundCount';
import { NoStudents } from './NoStudents';
import { StudentRow } from './StudentRow';

const VIEWS = [
  { name: 'active', icon: Users, filters: { archived: false, mine: false } },
  { name: 'mine', icon: HeartHandshake, filters: { archived: false, mine: true } },
  { name: 'archived', icon: Archive, filters: { archived: true, mine: false } },
] as const;

export function StudentsScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const ministry = useMinistry();
  const roster = useStudents();
  const myIds = useMyStudentIds();
  const mayGroup = useCan('manageGroups');
  const mayText = useCan('sendTexts');
  const finder = useStudentFinder();
  const { found, filters, query, source, change } = finder;

  const view = filters.archived ? 'archived' : filters.mine ? 'mine' : 'active';
  const stats = useMemo(
    () =>
      VIEWS.map(({ name, icon, filters: own }) => ({
        icon,
        value: roster.data ? filterStudents(roster.data, { ...NO_FILTERS, ...own }, myIds).length : '–',
        label: t(`students.${name}`),
        selected: name === view,
        onPress: () => change(own),
      })),
    [roster.data, myIds, view, change, t],
  );
  const narrowed = isFiltered(filters) || query.trim() !== '';
  const title = t(view === 'active' ? 'common.tabs.students' : `students.${view}`);
  const list = useMemo(() => ({ title, studentIds: found.map(({ id }) => id) }), [title, found]);

  // The bar of actions would cost a row of the whole roster, so there a link stands in for it.
  const showsBar = narrowed || view !== 'active';
  const rules = mayGroup && query.trim() === '' && filtersAsRules(filters, me.id);
  const saveFilters = rules && {
    label: t('students.saveFilters'),
    onPress: () => router.push({ pathname: '/groups/new', params: { rules: JSON.stringify(rules) } }),
  };
  const actOnAll = !showsBar &&
    (mayGroup || mayText) && { label: t('students.actOnAll'), onPress: () => openNames(list) };

  const nobody = (): ReactElement => {
    if (narrowed) return <NothingMatches onClear={finder.clear} />;
    if (view === 'active') return <NoStudents />;
    const words = view === 'mine' ? 'students.noneMine' : 'students.noneArchived';
    const icon = view === 'mine' ? HeartHandshake : Archive;
    return <EmptyState icon={icon} title={t(`${words}.title`)} message={t(`${words}.hint`)} />;
  };

  return (
    <TabListScreen
      title={t('common.tabs.students')}
      subtitle={ministry.name}
      subtitleIcon={Church}
      actions={
        <IconButton
          icon={Plus}
          variant="gold"
          label={t('students.add')}
          onPress={() => router.push('/students/new')}
        />
      }
      stats={stats}
      header={
        roster.items.length > 0 && (
          <>
            <FinderControls finder={finder} />
            <FoundCount count={found.length} action={saveFilters || actOnAll || undefined} />
          </>
        )
      }
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={({ item, last }) => <StudentRow student={item} last={last} />}
      empty={<QueryState query={source}>{nobody}</QueryState>}
      onRefresh={source.refetch}
      bottomBar={showsBar && <NameActionsBar list={list} />}
    />
  );
}
