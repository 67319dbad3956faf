import type { Group } from '@ymd/core/contract/groups';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { usePins } from '@/hooks/useGroups';

export function PinButton({ group, onHeader }: { group: Group; onHeader?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { pinned, togglePin } = usePins();
  const isPinned = pinned.includes(group.id);
  return (
    <IconButton
      icon={Pin}
      filled={isPinned}
      variant={onHeader ? 'header' : isPinned ? 'tinted' : 'plain'}
      label={t(isPinned ? 'groups.unpin' : 'groups.pin', { name: group.name })}
      onPress={() => togglePin(group.id)}
    />
  );
}
