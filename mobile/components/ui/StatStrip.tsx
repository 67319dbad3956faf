import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTextScale } from '@/hooks/useTextScale';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { pressedState, Touchable } from './Touchable';

export interface Stat {
  icon: IconType;
  value: string | number;
  label: string;
  onPress?: () => unknown;
  /** For cells that switch what is shown below. */
  selected?: boolean;
}

/** Below this width a cell has room for its words or its icon, not both. */
const ROOM_FOR_ICON = 112;

export function StatStrip({ stats }: { stats: readonly Stat[] }): ReactElement {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const icons = (width - 40) / stats.length / textScale >= ROOM_FOR_ICON;
  return (
    <View className="flex-row overflow-hidden rounded-2xl bg-glass">
      {stats.map(({ icon, value, label, onPress, selected }, index) => {
        const box = `min-h-16 flex-auto flex-row items-center justify-center gap-2 py-2 ${icons ? 'px-2' : 'px-1'} ${
          index > 0 ? 'border-l border-glass' : ''
        } ${selected ? 'bg-glass' : ''}`;
        const content = (
          <>
            {icons && (
              <View
                className={`h-9 w-9 items-center justify-center rounded-xl ${selected ? 'bg-gold' : 'bg-gold-tint'}`}
              >
                <Icon as={icon} size={18} tone={selected ? 'on-gold' : 'gold'} />
              </View>
            )}
            <View className={`shrink ${icons ? '' : 'items-center'}`}>
              <Text variant="cardTitle" tone="on-header" maxFontSizeMultiplier={1.5}>
                {typeof value === 'number' ? value.toLocaleString('en') : value}
              </Text>
              <Text
                variant="tiny"
                tone="on-header-muted"
                maxFontSizeMultiplier={1.3}
                className={icons ? '' : 'text-center'}
              >
                {label}
              </Text>
            </View>
            {selected && <View className="absolute inset-x-0 bottom-0 h-0.5 bg-gold" />}
          </>
        );
        return onPress ? (
          <Touchable
            key={label}
            onPress={onPress}
            aria-label={`${value} ${label}`}
            {...pressedState(selected)}
            className={box}
          >
            {content}
          </Touchable>
        ) : (
          <View key={label} className={box}>
            {content}
          </View>
        );
      })}
    </View>
  );
}
