import type { Parent } from '@ymd/core/contract/roster';
import { byId } from '@ymd/core/memo';
import { byName, displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, NothingMatches } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { ListScreen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useCan } from '@/hooks/useMe';
import { useParents } from '@/hooks/useParents';
import { useSearch } from '@/hooks/useSearch';
import { useStudents } from '@/hooks/useStudents';
import { ParentRow } from './ParentRow';

export function ParentsScreen(): ReactElement {
  const { t } = useTranslation();
  const parents = useParents();
  const roster = byId(useStudents().items);
  const [query, setQuery] = useState('');
  const add = useCan('editStudents')
    ? { label: t('parents.add'), onPress: () => router.push('/parents/new') }
    : undefined;

  const childrenOf = useCallback(
    ({ studentIds }: Parent) =>
      studentIds
        .flatMap((id) => roster.get(id) ?? [])
        .sort(byName)
        .map(displayName)
        .join(', '),
    [roster],
  );
  const searched = useCallback(
    (parent: Parent) => `${displayName(parent)} ${childrenOf(parent)}`,
    [childrenOf],
  );
  const found = useSearch(parents.items, query, searched);

  return (
    <ListScreen
      title={t('parents.title')}
      actions={add && <IconButton icon={Plus} variant="gold" {...add} />}
      pinned={
        parents.items.length > 0 && (
          <SearchField label={t('parents.search')} value={query} onChange={setQuery} />
        )
      }
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={({ item, last }) => (
        <ParentRow parent={item} note={childrenOf(item) || t('parents.noStudents')} last={last} />
      )}
      onRefresh={parents.refetch}
      empty={
        <QueryState query={parents}>
          {({ length }) =>
            length > 0 ? (
              <NothingMatches onClear={() => setQuery('')} />
            ) : (
              <EmptyState
                icon={UsersRound}
                title={t('parents.emptyTitle')}
                message={t('parents.emptyHint')}
                action={add}
              />
            )
          }
        </QueryState>
      }
    />
  );
}
