import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tint } from '@/constants/theme';
import { useCramped } from '@/hooks/useTextScale';
import { IconTile, type IconType } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconType;
  label: string;
  value: string;
  tint?: Tint;
  trailing?: ReactNode;
}

export function FactRow({ icon, label, value, tint, trailing }: Props): ReactElement {
  const cramped = useCramped();
  return (
    <View className="flex-row items-center gap-3">
      {!cramped && <IconTile icon={icon} tint={tint} />}
      <View className="flex-1">
        <Text variant="meta">{label}</Text>
        <Text weight="semibold" tone="strong" selectable>
          {value}
        </Text>
        {cramped && <View className="items-start">{trailing}</View>}
      </View>
      {!cramped && trailing}
    </View>
  );
}
