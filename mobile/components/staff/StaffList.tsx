import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { NothingMatches } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PersonRow } from '@/components/ui/PersonRow';
import { QueryState } from '@/components/ui/QueryState';
import { ListScreen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useCan } from '@/hooks/useMe';
import { useSearch } from '@/hooks/useSearch';
import { useStaff } from '@/hooks/useStaff';

export function StaffList(): ReactElement {
  const { t } = useTranslation();
  const staff = useStaff();
  const isAdmin = useCan('admin');
  const [query, setQuery] = useState('');
  const activeFirst = useMemo(
    () => [...staff.items].sort((a, b) => Number(b.active) - Number(a.active)),
    [staff.items],
  );
  const found = useSearch(activeFirst, query, displayName);
  const invite = { label: t('accounts.staff.invite'), onPress: () => router.push('/staff/new') };
  return (
    <ListScreen
      title={t('accounts.staff.title')}
      subtitle={
        staff.data && t('accounts.staff.count', { count: staff.items.filter(({ active }) => active).length })
      }
      actions={isAdmin && <IconButton icon={UserPlus} variant="gold" {...invite} />}
      pinned={<SearchField label={t('accounts.staff.search')} value={query} onChange={setQuery} />}
      data={found}
      keyExtractor={({ id }) => id}
      onRefresh={staff.refetch}
      renderItem={({ item, last }) => (
        <PersonRow
          name={displayName(item)}
          detail={t(`accounts.staff.roles.${item.role}`)}
          badge={!item.active && <Badge label={t('accounts.staff.deactivated')} />}
          onPress={() => router.push(`/staff/${item.id}`)}
          last={last}
        />
      )}
      empty={<QueryState query={staff}>{() => <NothingMatches onClear={() => setQuery('')} />}</QueryState>}
      footer={
        staff.items.length === 1 && (
          <Notice message={t('accounts.staff.alone')}>
            <Button small {...invite} />
          </Notice>
        )
      }
    />
  );
}
