import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type BreakdownLine,
  DIMENSIONS,
  GUESTS,
  NO_KEY,
  type Slice,
  type Trend,
} from '@ymd/core/contract/trends';
import { View } from 'react-native';
import { ChartCard } from '@/components/charts/ChartCard';
import type { ChartLine } from '@/components/charts/chartLine';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { MenuGroup } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { chartColors } from '@/constants/theme';
import type { Chosen } from '@/hooks/useStatsChoice';
import { formatFigure, formatRange } from '@/lib/figures';
import { openFigure, openWeek } from '@/lib/statsLinks';
import { ChangeRow } from './ChangeRow';

const size = ({ attendance }: BreakdownLine): number =>
  attendance.reduce<number>((sum, value) => sum + (value ?? 0), 0);

/** By key. The smallest go last, as the picture leaves out those past its colours. The steepest fall is drawn heavier. */
function linesOf({ breakdown = [], changes = [] }: Trend): Map<Slice['key'], ChartLine> {
  const slipping = changes.find(({ change }) => change !== null && change < 0);
  const smallest = [...breakdown].sort((a, b) => size(b) - size(a)).slice(chartColors.length);
  return new Map(
    [...breakdown.filter((line) => !smallest.includes(line)), ...smallest].map(
      ({ key, label, attendance }, index) => [
        key,
        {
          label,
          values: attendance,
          color: chartColors[index] ?? 'muted',
          stroke: key === slipping?.key ? 'bold' : 'thin',
        },
      ],
    ),
  );
}

interface Props extends Chosen {
  trend: Trend;
  /** The trend is still the last choice's. */
  outdated: boolean;
}

export function BreakdownView({ trend, outdated, query, choice: { by }, choose }: Props): ReactElement {
  const { t } = useTranslation();
  const { comparison, changes = [] } = trend;
  const lines = linesOf(trend);
  const open = ({ key, label }: Slice): void =>
    openFigure({ ...query, figure: 'came', by, key: String(key ?? NO_KEY) }, label);
  const against = comparison && t('trends.breakdown.against', { previous: formatRange(comparison.previous) });
  return (
    <>
      <View className="-my-2 gap-1">
        <ChipRow>
          {DIMENSIONS.map((dimension) => (
            <Chip
              key={dimension}
              label={t(`trends.breakdown.by.${dimension}`)}
              selected={dimension === by}
              onPress={() => choose({ by: dimension })}
            />
          ))}
        </ChipRow>
        <Text variant="meta" className="px-1">
          {against ?? t('trends.breakdown.unfinished')}
        </Text>
      </View>
      <MenuGroup footer={by === 'series' ? t('trends.breakdown.ownEvents') : undefined}>
        {changes.map((row) => (
          <ChangeRow
            key={row.key}
            row={row}
            weeks={trend.points}
            line={lines.get(row.key)}
            onPress={outdated || row.key === GUESTS ? undefined : () => open(row)}
          />
        ))}
      </MenuGroup>
      <ChartCard
        height={220}
        chart={{
          title: t(`trends.breakdown.chartTitle.${by}`),
          weeks: trend.points,
          lines: [...lines.values()],
          format: formatFigure,
          onOpenWeek: (weekStart) => openWeek(weekStart, query),
        }}
        counting={[
          t('trends.counting.breakdown'),
          t('trends.counting.atTheTime'),
          t('trends.counting.weeks'),
        ]}
        empty={t('trends.chart.noEvents')}
      />
    </>
  );
}
