import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { useGroups, usePins } from '@/hooks/useGroups';
import { lookOf } from './looks';

export function PinnedGroups(): ReactElement {
  const { t } = useTranslation();
  const { pinned } = usePins();
  const groups = useGroups().items.filter(({ id }) => pinned.includes(id));
  return (
    <MenuGroup title={t('groups.pinned')}>
      {groups.map((group) => (
        <MenuRow
          key={group.id}
          {...lookOf(group)}
          label={group.name}
          value={t('groups.members', { count: group.memberCount })}
          onPress={() => router.push(`/groups/${group.id}`)}
        />
      ))}
    </MenuGroup>
  );
}
