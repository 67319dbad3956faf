import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Plot } from '@ymd/core/trends/chart';
import { useWidth } from '@/hooks/useWidth';
import { ChartCanvas } from './ChartCanvas';
import { ChartCursor } from './ChartCursor';
import type { ChartData } from './chartLine';

export function LineChart({ chart, height }: { chart: ChartData; height: number }): ReactElement {
  const { weeks, lines } = chart;
  const [width, onLayout] = useWidth();
  const plot = useMemo(
    () =>
      new Plot(
        { left: 38, right: width - 8, top: 8, bottom: height - 24 },
        weeks.length,
        lines.map(({ values }) => values),
      ),
    [width, height, weeks, lines],
  );
  return (
    <View onLayout={onLayout} className="gap-2">
      <ChartCursor chart={chart} plot={plot}>
        <ChartCanvas plot={plot} width={width} height={height} weeks={weeks} lines={lines} />
      </ChartCursor>
    </View>
  );
}
