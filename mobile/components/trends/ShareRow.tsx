import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/theme';

interface Props {
  label: string;
  count: number;
  percent: number;
  tone?: ColorName;
  onPress: () => void;
}

/** A bar for one part of a whole. It opens that part's names. */
export function ShareRow({ label, count, percent, tone = 'link', onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const rounded = Math.round(percent);
  return (
    <Touchable
      aria-label={t('trends.share', { label, count, percent: rounded })}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 py-1.5"
    >
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text tone="strong" className="shrink">
            {label}
          </Text>
          <View className="ml-auto flex-row items-baseline gap-2">
            <Text tone="strong" weight="bold">
              {count.toLocaleString('en')}
            </Text>
            <Text variant="meta" className="min-w-9 text-right">
              {t('trends.percent', { percent: rounded })}
            </Text>
          </View>
        </View>
        <View className="h-2 overflow-hidden rounded-full bg-fill">
          <View className={`h-2 rounded-full bg-${tone}`} style={{ width: `${percent}%` }} />
        </View>
      </View>
      <Icon as={ChevronRight} size={18} tone="outline" />
    </Touchable>
  );
}
