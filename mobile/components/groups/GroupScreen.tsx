import type { Group } from '@ymd/core/contract/groups';
import type { Student } from '@ymd/core/contract/roster';
import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupChecklists } from '@/components/checklists/GroupChecklists';
import { NameActionsBar } from '@/components/names/NameActionsBar';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { GroupTrendCard } from '@/components/trends/GroupTrendCard';
import { DetailListScreen } from '@/components/ui/DetailScreen';
import { EmptyState, NothingMatches } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { Segmented } from '@/components/ui/Segmented';
import { useGroupMembers, useUnsentRules } from '@/hooks/useGroups';
import { useCan } from '@/hooks/useMe';
import { useSearch } from '@/hooks/useSearch';
import { GroupActions } from './GroupActions';
import { GroupHero } from './GroupHero';
import { GROUP_LOOKS } from './looks';
import { memberOrders, sortMembers } from './memberOrders';
import { MemberRow } from './MemberRow';
import { VerdictSheet } from './VerdictSheet';

const VIEWS = ['members', 'checklists', 'trend'] as const;

export function GroupScreen({ group, show }: { group: Group; show?: string }): ReactElement {
  const { t } = useTranslation();
  const members = useGroupMembers(group.id);
  const mayManage = useCan('manageGroups');
  const unsent = useUnsentRules(group.id);
  const [view, setView] = useState(VIEWS.find((each) => each === show) ?? 'members');
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState('name');
  const [sorting, setSorting] = useState(false);
  const [checked, setChecked] = useState<Student | null>(null);

  const { items, matches } = members;
  const sorted = useMemo(() => sortMembers(items, order, matches), [items, order, matches]);
  const found = useSearch(sorted, query, displayName);
  const smart = group.type === 'smart';
  const kind = t(`groups.kind.${group.type}`);
  const count = unsent
    ? t('groups.unsent')
    : t('groups.members', { count: members.data?.length ?? group.memberCount });

  const header = (
    <>
      <Segmented
        label={t('groups.detail.show')}
        options={VIEWS.map((value) => ({ value, label: t(`groups.detail.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {unsent && <Notice message={t('groups.unsentHint')} />}
      {view === 'members' && <LastUpdated query={members.freshness} />}
      {view === 'members' && items.length > 1 && (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchField label={t('groups.detail.search')} value={query} onChange={setQuery} />
          </View>
          <IconButton
            icon={ArrowDownUp}
            variant={order === 'name' ? 'filled' : 'tinted'}
            label={t('groups.sort.title')}
            onPress={() => setSorting(true)}
          />
        </View>
      )}
    </>
  );
  const noMembers = (): ReactElement =>
    items.length > 0 ? (
      <NothingMatches onClear={() => setQuery('')} />
    ) : (
      <EmptyState
        icon={GROUP_LOOKS[group.type].icon}
        title={t(`groups.detail.empty.${group.type}`)}
        message={t(`groups.detail.emptyHint.${group.type}`)}
        action={
          mayManage && !smart
            ? {
                label: t('groups.editor.chooseMembers'),
                onPress: () => router.push(`/groups/${group.id}/edit`),
              }
            : undefined
        }
      />
    );
  const inPlaceOfRows = {
    members: unsent !== 'new' && <QueryState query={members}>{noMembers}</QueryState>,
    checklists: <GroupChecklists groupId={group.id} />,
    trend: unsent !== 'new' && <GroupTrendCard groupId={group.id} />,
  };

  return (
    <>
      <DetailListScreen
        title={group.name}
        subtitle={`${kind} · ${count}`}
        actions={<GroupActions group={group} members={unsent ? undefined : members.data} />}
        hero={<GroupHero group={group} />}
        header={header}
        data={view === 'members' ? found : []}
        keyExtractor={({ id }) => id}
        renderItem={({ item, last }) => (
          <MemberRow
            student={item}
            reason={matches.get(item.id)?.reason}
            onWhy={smart ? setChecked : undefined}
            last={last}
          />
        )}
        empty={inPlaceOfRows[view]}
        onRefresh={members.refetch}
        bottomBar={
          <NameActionsBar
            list={{ title: group.name, groupId: group.id, studentIds: items.map(({ id }) => id) }}
          />
        }
      />
      <OptionSheet
        open={sorting}
        onClose={() => setSorting(false)}
        title={t('groups.sort.title')}
        options={memberOrders(group.rules)}
        value={order}
        onChange={setOrder}
      />
      {smart && <VerdictSheet groupId={group.id} student={checked} onClose={() => setChecked(null)} />}
    </>
  );
}
