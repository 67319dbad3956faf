import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';

interface Props {
  label: string;
  value: number;
  total: number;
  tone?: ColorName;
}

export function ProgressBar({ label, value, total, tone = 'link' }: Props): ReactElement {
  const percent = total > 0 ? Math.round(Math.min(1, value / total) * 100) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-fill"
    >
      <View className={`h-2 rounded-full bg-${tone}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
