import type { Group } from '@ymd/core/contract/groups';
import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, NothingMatches } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { TabListScreen } from '@/components/ui/TabScreen';
import { useGroups, usePins } from '@/hooks/useGroups';
import { useCan } from '@/hooks/useMe';
import { useCatalog } from '@/hooks/useRules';
import { useSearch } from '@/hooks/useSearch';
import { GroupCard } from './GroupCard';
import { GROUP_LOOKS } from './looks';

const nameOf = ({ name }: Group): string => name;
const newGroup = (): void => router.push('/groups/new');

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const groups = useGroups();
  const catalog = useCatalog();
  const mayManage = useCan('manageGroups');
  const { pinned } = usePins();
  const [query, setQuery] = useState('');
  const [type, setType] = useState<Group['type'] | null>(null);

  const ofType = (wanted: typeof type) => (group: Group) => wanted === null || group.type === wanted;
  const shown = useSearch(groups.items, query, nameOf)
    .filter(ofType(type))
    .sort((a, b) => Number(pinned.includes(b.id)) - Number(pinned.includes(a.id)));
  const stats = ([null, 'smart', 'managed'] as const).map((each) => ({
    icon: each ? GROUP_LOOKS[each].icon : Layers,
    label: each ? t(`groups.type.${each}`) : t('common.all'),
    value: groups.items.filter(ofType(each)).length,
    selected: each === type,
    onPress: () => setType(each),
  }));
  const clear = (): void => {
    setQuery('');
    setType(null);
  };

  const any = groups.items.length > 0;
  const nothingYet = (
    <EmptyState
      icon={GROUP_LOOKS.smart.icon}
      title={t('groups.list.emptyTitle')}
      message={t(mayManage ? 'groups.list.emptyMessage' : 'groups.list.emptyReadOnly')}
      action={mayManage ? { label: t('groups.list.first'), onPress: newGroup } : undefined}
    />
  );
  return (
    <TabListScreen
      title={t('groups.title')}
      subtitle={t('groups.subtitle')}
      subtitleIcon={GROUP_LOOKS.smart.icon}
      actions={
        mayManage && (
          <IconButton icon={Plus} variant="gold" label={t('groups.start.title')} onPress={newGroup} />
        )
      }
      stats={any ? stats : undefined}
      header={any && <SearchField label={t('groups.list.search')} value={query} onChange={setQuery} />}
      rows="cards"
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <GroupCard group={item} catalog={catalog} />}
      empty={
        <QueryState query={groups}>
          {() => (any ? <NothingMatches onClear={clear} /> : nothingYet)}
        </QueryState>
      }
      onRefresh={groups.refetch}
    />
  );
}
