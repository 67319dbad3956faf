import type Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, type Tint, tints } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconType = typeof Check;

interface Props {
  as: IconType;
  size?: number;
  tone?: ColorName;
  strokeWidth?: number;
  filled?: boolean;
}

/** Decoration: the control around it carries the label. */
export const Icon = memo(function Icon({
  as: Glyph,
  size = 20,
  tone = 'muted',
  strokeWidth = 2,
  filled,
}: Props): ReactElement {
  const color = useTheme().colors[tone];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} strokeWidth={strokeWidth} fill={filled ? color : 'none'} />
    </View>
  );
});

interface TileProps {
  icon: IconType;
  tint?: Tint;
  size?: number;
}

export function IconTile({ icon, tint = 'blue', size = 40 }: TileProps): ReactElement {
  return (
    <View
      className={`items-center justify-center bg-${tints[tint].ground}`}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Icon as={icon} size={Math.max(17, size / 2)} tone={tints[tint].ink} />
    </View>
  );
}
