import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  shape?: 'rows' | 'cards';
  count?: number;
}

export function Skeleton({ shape = 'rows', count = shape === 'rows' ? 6 : 2 }: Props): ReactElement {
  const { t } = useTranslation();
  const rows = shape === 'rows';
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      className={rows ? 'rounded-card bg-card' : 'gap-4'}
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className={`flex-row gap-3 p-4 ${rows ? 'items-center py-2.5' : 'rounded-card bg-card'}`}
        >
          {rows && <View className="h-11 w-11 rounded-full bg-fill" />}
          <View className="flex-1 gap-2">
            <View className="h-4 w-1/2 rounded bg-fill" />
            <View className={`rounded bg-fill ${rows ? 'h-3 w-1/3' : 'h-24'}`} />
          </View>
        </View>
      ))}
    </View>
  );
}
