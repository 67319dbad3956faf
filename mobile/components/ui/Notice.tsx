import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tints } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = { info: tints.blue, warning: tints.gold, error: tints.red };

interface Props {
  message: string;
  tone?: keyof typeof TONES;
  children?: ReactNode;
}

/** A remark, warning or failure, in the flow of the page. */
export function Notice({ message, tone = 'info', children }: Props): ReactElement {
  const { ink, ground } = TONES[tone];
  return (
    <View role={tone === 'info' ? undefined : 'alert'} className={`gap-2 rounded-xl p-3 bg-${ground}`}>
      <View className="flex-row gap-2.5">
        <View className="pt-0.5">
          <Icon as={tone === 'info' ? Info : TriangleAlert} size={18} tone={ink} />
        </View>
        <Text tone={ink} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
