import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWidth } from '@/hooks/useWidth';
import { formatDay } from '@/lib/dates';
import type { ChartData } from './chartLine';
import { spokenWeek, weekRemark } from './ChartReadout';

const WEEK_COLUMN = 112;
const FIGURE_COLUMN = 70;
const MARGINS = 64;

/** A chart's figures, newest week first. A screen reader hears each row as one sentence. */
export function ChartTable({ chart }: { chart: ChartData }): ReactElement {
  const { t } = useTranslation();
  const { weeks, lines, format, onOpenWeek } = chart;
  const { fontScale } = useWindowDimensions();
  const [room, onLayout] = useWidth();
  const weekColumn = { width: WEEK_COLUMN * fontScale };
  const width = Math.max(room, MARGINS + (WEEK_COLUMN + FIGURE_COLUMN * lines.length) * fontScale);
  return (
    <ScrollView horizontal onLayout={onLayout} className="flex-1">
      <View style={{ width }}>
        <View aria-hidden className="flex-row items-end px-8">
          <Text variant="tiny" style={weekColumn}>
            {t('trends.chart.weekColumn')}
          </Text>
          {lines.map(({ label }, column) => (
            <Text key={column} variant="tiny" className="flex-1 pl-1 text-right">
              {label}
            </Text>
          ))}
        </View>
        <List
          data={weeks.map((week, index) => ({ week, index })).reverse()}
          keyExtractor={({ week }) => week.weekStart}
          renderItem={({ item: { week, index }, last }) => (
            <Touchable
              aria-label={spokenWeek(chart, index)}
              onPress={() => onOpenWeek(week.weekStart)}
              className={`min-h-11 flex-row items-center px-4 py-1.5 ${last ? '' : 'border-b border-line'}`}
            >
              <View style={weekColumn}>
                <Text tone="link">{formatDay(week.weekStart)}</Text>
                {weekRemark(week) ? <Text variant="tiny">{weekRemark(week)}</Text> : null}
              </View>
              {lines.map(({ values }, column) => (
                <Text key={column} tone="strong" className="flex-1 text-right">
                  {format(values[index] ?? null)}
                </Text>
              ))}
            </Touchable>
          )}
        />
      </View>
    </ScrollView>
  );
}
