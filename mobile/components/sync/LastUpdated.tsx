import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useMinistry } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { clock } from '@/lib/clock';
import { formatDayAndTime } from '@/lib/dates';

interface Props {
  query: { dataUpdatedAt: number; error: Error | null };
}

/** Says how old a result is, whenever the phone could not get a newer one. */
export function LastUpdated({ query: { dataUpdatedAt, error } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { timeZone } = useMinistry();
  const online = useOnline();
  if (dataUpdatedAt === 0 || (online && !error)) return null;
  // The cache times its results by the device's own clock.
  const when = formatDayAndTime(dataUpdatedAt + clock.now() - clock.deviceNow(), timeZone);
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon as={CloudOff} size={14} />
      <Text variant="meta" className="shrink">
        {t('sync.lastUpdated', { when })}
      </Text>
    </View>
  );
}
