import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';

interface Props {
  name: string;
  at: number;
  count: number;
  onMove: (to: number) => void;
  onRemove: () => unknown;
}

/** Up, down and remove, for a table's column in its editor. Unlike dragging, they work with a screen reader. */
export function OrderButtons({ name, at, count, onMove, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row">
      <IconButton
        icon={ChevronUp}
        variant="plain"
        label={t('reports.order.up', { name })}
        disabled={at === 0}
        onPress={() => onMove(at - 1)}
      />
      <IconButton
        icon={ChevronDown}
        variant="plain"
        label={t('reports.order.down', { name })}
        disabled={at === count - 1}
        onPress={() => onMove(at + 1)}
      />
      <IconButton
        icon={X}
        variant="destructive"
        label={t('reports.order.remove', { name })}
        onPress={onRemove}
      />
    </View>
  );
}
