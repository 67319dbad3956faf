import { displayName, type Named } from '@ymd/core/people/names';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';

export function UnlinkButton({ person, onPress }: { person: Named; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={X}
      variant="plain"
      label={t('parents.unlink', { name: displayName(person) })}
      onPress={onPress}
    />
  );
}
