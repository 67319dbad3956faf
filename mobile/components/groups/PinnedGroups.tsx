import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { useGroups, usePins } from '@/hooks/useGroups';
import { GROUP_LOOKS } from './looks';

export function PinnedGroups(): ReactElement {
  const { t } = useTranslation();
  const { pinned } = usePins();
  const groups = useGroups().items.filter(({ id }) => pinned.includes(id));
  return (
    <MenuGroup title={t('groups.pinned')}>
      {groups.map(({ id, name, type, memberCount }) => (
        <MenuRow
          key={id}
          {...GROUP_LOOKS[type]}
          label={name}
          value={t('groups.members', { count: memberCount })}
          onPress={() => router.push(`/groups/${id}`)}
        />
      ))}
    </MenuGroup>
  );
}
