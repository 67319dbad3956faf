import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Tint, tints } from '@/constants/theme';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tint?: Tint;
  icon?: IconType;
  className?: string;
}

export function Badge({ label, tint = 'grey', icon, className = '' }: Props): ReactElement {
  const { ink, ground } = tints[tint];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-[13px] px-2.5 py-1 bg-${ground} ${className}`}
    >
      {icon && <Icon as={icon} size={13} tone={ink} />}
      <Text variant="meta" weight="semibold" tone={ink} className="shrink">
        {label}
      </Text>
    </View>
  );
}
