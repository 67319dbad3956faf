import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Plot, type Values } from '@ymd/core/trends/chart';
import { useWidth } from '@/hooks/useWidth';
import { Series } from './ChartCanvas';
import type { ChartLine, ChartWeek } from './chartLine';

const INSET = 5;

interface Props extends Pick<ChartLine, 'color' | 'stroke'> {
  weeks: readonly ChartWeek[];
  values: Values;
  height: number;
}

/** A line from zero, with no axes. It is decoration: the words beside it say what it shows. */
export function Sparkline({ weeks, height, ...line }: Props): ReactElement {
  const [width, onLayout] = useWidth();
  const frame = { left: INSET, right: width - INSET, top: INSET, bottom: height - INSET };
  return (
    <View aria-hidden onLayout={onLayout} className="overflow-hidden">
      <Svg width={width} height={height}>
        <Series
          plot={new Plot(frame, weeks.length, [line.values])}
          line={line}
          soFar={weeks.findIndex(({ partial }) => partial)}
        />
      </Svg>
    </View>
  );
}
