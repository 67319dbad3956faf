import type { ColumnRead } from '@ymd/core/contract/imports';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { headerOf, readingLabel } from './words';

/** A column's heading, what it is read as, and its first values. */
export function ColumnRow({ column, onPress }: { column: ColumnRead; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} className="min-h-[52px] flex-row items-center gap-2 px-4 py-2.5">
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="row" tone="strong" className="shrink">
            {headerOf(column)}
          </Text>
          {column.field && <Badge tint="blue" label={readingLabel(column.field)} />}
        </View>
        <Text variant="meta" numberOfLines={1}>
          {column.examples.join(' · ') || t('imports.columns.empty')}
        </Text>
      </View>
      <Icon as={ChevronRight} size={18} tone="outline" />
    </Touchable>
  );
}
