import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Plot } from '@ymd/core/trends/chart';
import { haptics } from '@/services/device/haptics';
import type { ChartData } from './chartLine';
import { ChartReadout } from './ChartReadout';

const DOT = 12;

interface Props {
  chart: ChartData;
  plot: Plot;
  /** The canvas. It comes from above, so React leaves it alone when the cursor moves. */
  children: ReactNode;
}

/** The latest finished week that has a figure, else the last week of all. */
function restingWeek({ weeks, lines }: ChartData): number {
  const latest = weeks.findLastIndex(({ partial }, week) => !partial && lines[0]?.values[week] != null);
  return latest >= 0 ? latest : weeks.length - 1;
}

/** Drag or tap to read a week. */
export function ChartCursor({ chart, plot, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, weeks, lines } = chart;
  const [picked, setPicked] = useState<string>();
  useEffect(() => {
    if (picked) haptics.tap();
  }, [picked]);

  const gesture = useMemo(() => {
    const pick = ({ x }: { x: number }): void => setPicked(weeks[plot.weekAt(x)]?.weekStart);
    // Only a sideways drag is ours, so the page still scrolls from a chart.
    const drag = Gesture.Pan().withTestId(title).activeOffsetX([-4, 4]).failOffsetY([-12, 12]);
    return Gesture.Race(
      drag.runOnJS(true).onStart(pick).onUpdate(pick),
      Gesture.Tap().maxDistance(10).runOnJS(true).onStart(pick),
    );
  }, [plot, title, weeks]);

  const found = weeks.findIndex(({ weekStart }) => weekStart === picked);
  const index = found >= 0 ? found : restingWeek(chart);
  const x = plot.x(index);
  const { top, bottom } = plot.frame;
  return (
    <>
      <ChartReadout chart={chart} index={index} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible role="img" aria-label={t('trends.chart.picture', { title })} collapsable={false}>
          {children}
          <View pointerEvents="none" className="absolute inset-0">
            <View className="absolute w-px bg-outline" style={{ left: x - 0.5, top, height: bottom - top }} />
            {[...lines].reverse().map(({ values, color, stroke }, position) => {
              const value = values[index] ?? null;
              // The canvas has drawn this week hollow, and a solid dot would hide that.
              if (value === null || (weeks[index]?.partial && stroke !== 'dashed')) return null;
              return (
                <View
                  key={position}
                  className={`absolute rounded-full border-2 border-card bg-${color}`}
                  style={{ left: x - DOT / 2, top: plot.y(value) - DOT / 2, width: DOT, height: DOT }}
                />
              );
            })}
          </View>
        </View>
      </GestureDetector>
    </>
  );
}
