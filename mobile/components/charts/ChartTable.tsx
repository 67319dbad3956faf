import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { List } from '@/components/ui/List';
import { MenuRow } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCramped, useTextScale } from '@/hooks/useTextScale';
import { useWidth } from '@/hooks/useWidth';
import { formatDay } from '@/lib/dates';
import type { ChartData } from './chartLine';
import { spokenWeek, weekInWords, weekRemark } from './weekWords';

const WEEK_COLUMN = 112;
const FIGURE_COLUMN = 70;
const MARGINS = 64;

/** A chart's figures, newest week first. A screen reader hears each row as one sentence, and very large text reads as one. */
export function ChartTable({ chart }: { chart: ChartData }): ReactElement {
  const { t } = useTranslation();
  const { weeks, lines, format, onOpenWeek } = chart;
  const textScale = useTextScale();
  const [room, onLayout] = useWidth();
  const weekColumn = { width: WEEK_COLUMN * textScale };
  const width = Math.max(room, MARGINS + (WEEK_COLUMN + FIGURE_COLUMN * lines.length) * textScale);
  const rows = weeks.map((week, index) => ({ week, index })).reverse();
  if (useCramped())
    return (
      <List
        data={rows}
        keyExtractor={({ week }) => week.weekStart}
        renderItem={({ item: { week, index } }) => (
          <MenuRow
            label={formatDay(week.weekStart)}
            detail={weekInWords(chart, index).join('\n')}
            onPress={() => onOpenWeek(week.weekStart)}
          />
        )}
      />
    );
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
          data={rows}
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
