import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCramped } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';
import { formatDay } from '@/lib/dates';
import { type ChartData, type ChartWeek, STROKES } from './chartLine';
import { spokenWeek, weekRemark } from './weekWords';

/** The legend, with each line's value in the week under the cursor. It opens that week. */
export function ChartReadout({ chart, index }: { chart: ChartData; index: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cramped = useCramped();
  const { weeks, lines, format, onOpenWeek } = chart;
  const week = weeks[index] as ChartWeek;
  return (
    <Touchable
      aria-label={spokenWeek(chart, index)}
      onPress={() => onOpenWeek(week.weekStart)}
      className="gap-1.5 rounded-xl bg-page px-3 py-2.5"
    >
      <View className="flex-row flex-wrap items-center gap-x-1">
        <Text variant="meta" tone="body" weight="medium" className="shrink grow">
          {[formatDay(week.weekStart), weekRemark(week)].filter(Boolean).join(' · ')}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="meta" tone="link" weight="semibold">
            {t('trends.chart.openWeek')}
          </Text>
          <Icon as={ChevronRight} size={15} tone="link" />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-y-1.5">
        {lines.map(({ label, values, color, stroke }, position) => (
          <View
            key={position}
            className={`pr-1 ${cramped ? 'w-full' : lines.length > 2 ? 'w-1/3' : 'w-1/2 max-w-40'}`}
          >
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
