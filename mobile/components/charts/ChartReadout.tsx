import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { formatDay } from '@/lib/dates';
import { t as translate } from '@/lib/i18n';
import { type ChartData, type ChartWeek, STROKES } from './chartLine';

/** What a week needs saying besides its figures. */
export function weekRemark({ partial, eventsWithoutRoll }: ChartWeek): string {
  return [
    partial && translate('trends.chart.soFar'),
    eventsWithoutRoll > 0 && translate('trends.chart.noRoll', { count: eventsWithoutRoll }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** One week of a chart as a sentence, for a screen reader. */
export function spokenWeek({ weeks, lines, format }: ChartData, index: number): string {
  const week = weeks[index] as ChartWeek;
  const figures = lines.map(({ label, values }) => {
    const value = values[index] ?? null;
    return `${label} ${value === null ? translate('trends.chart.nothing') : format(value)}`;
  });
  const name = translate('trends.weekOf', { date: formatDay(week.weekStart) });
  return [name, weekRemark(week), ...figures].filter(Boolean).join(', ');
}

/** The legend, with each line's value in the week under the cursor. It opens that week. */
export function ChartReadout({ chart, index }: { chart: ChartData; index: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { weeks, lines, format, onOpenWeek } = chart;
  const week = weeks[index] as ChartWeek;
  return (
    <Touchable
      aria-label={spokenWeek(chart, index)}
      onPress={() => onOpenWeek(week.weekStart)}
      className="gap-1.5 rounded-xl bg-page px-3 py-2.5"
    >
      <View className="flex-row items-center gap-1">
        <Text variant="meta" tone="body" weight="medium" className="flex-1">
          {[formatDay(week.weekStart), weekRemark(week)].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="meta" tone="link" weight="semibold">
          {t('trends.chart.openWeek')}
        </Text>
        <Icon as={ChevronRight} size={15} tone="link" />
      </View>
      <View className="flex-row flex-wrap gap-y-1.5">
        {lines.map(({ label, values, color, stroke }, position) => (
          <View key={position} className="w-1/3 pr-1">
            <View className="flex-row items-center gap-1.5">
              <Svg width={14} height={4}>
                <Line
                  x1={0}
                  x2={14}
                  y1={2}
                  y2={2}
                  stroke={colors[color]}
                  {...STROKES[stroke]}
                  strokeWidth={3}
                />
              </Svg>
              <Text variant="cardTitle" maxFontSizeMultiplier={1.3}>
                {format(values[index] ?? null)}
              </Text>
            </View>
            <Text variant="tiny">{label}</Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}
