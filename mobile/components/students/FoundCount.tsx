import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface Props {
  count: number;
  action?: { label: string; onPress: () => unknown };
}

/** How many students a list holds, and something to do with them all. */
export function FoundCount({ count, action }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View className="-my-3 min-h-11 flex-row flex-wrap items-center justify-between pl-1">
      <Text variant="label" aria-live="polite">
        {t('common.students', { count })}
      </Text>
      {action && <Button small variant="link" className="-mr-2" {...action} />}
    </View>
  );
}
