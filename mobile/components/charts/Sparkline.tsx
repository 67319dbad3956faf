import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { TrendPoint } from '@ymd/core/contract/trends';
import { Plot } from '@ymd/core/trends/chart';
import { useWidth } from '@/hooks/useWidth';
import { Series } from './ChartCanvas';

const HEIGHT = 60;
const INSET = 6;

/** Attendance from zero, with no axes. It is decoration: the words beside it say what it shows. */
export function Sparkline({ points }: { points: readonly TrendPoint[] }): ReactElement {
  const [width, onLayout] = useWidth();
  const values = points.map(({ attendance }) => attendance);
  const frame = { left: INSET, right: width - INSET, top: INSET, bottom: HEIGHT - INSET };
  return (
    <View aria-hidden onLayout={onLayout}>
      <Svg width={width} height={HEIGHT}>
        <Series
          plot={new Plot(frame, values.length, [values])}
          line={{ values, color: 'link', stroke: 'main' }}
          soFar={points.findIndex(({ partial }) => partial)}
        />
      </Svg>
    </View>
  );
}
