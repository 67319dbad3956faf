import Hourglass from 'lucide-react-native/icons/hourglass';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/hooks/useTextScale';
import type { Headline } from '@/lib/figures';

export const DIRECTIONS = {
  up: { icon: TrendingUp, tint: 'green' },
  down: { icon: TrendingDown, tint: 'red' },
  level: { icon: MoveRight, tint: 'blue' },
} as const;

/** A claim in words, beside an arrow that agrees with it. */
export function Verdict({
  sentence,
  basis,
  direction,
}: Omit<Headline, 'basis'> & { basis?: string }): ReactElement {
  const cramped = useCramped();
  return (
    <View className="flex-row items-center gap-3">
      {!cramped && <IconTile {...(direction ? DIRECTIONS[direction] : { icon: Hourglass, tint: 'grey' })} />}
      <View className="flex-1 gap-0.5">
        <Text variant="row" weight="semibold">
          {sentence}
        </Text>
        {basis ? <Text variant="meta">{basis}</Text> : null}
      </View>
    </View>
  );
}
