import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type BreakdownLine,
  DIMENSIONS,
  GUESTS,
  NO_KEY,
  type SliceChange,
  type Trend,
} from '@ymd/core/contract/trends';
import { ChartCard } from '@/components/charts/ChartCard';
import type { ChartLine } from '@/components/charts/chartLine';
import { Badge } from '@/components/ui/Badge';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { chartColors } from '@/constants/theme';
import type { Chosen } from '@/hooks/useStatsChoice';
import { directionOf, formatFigure, formatRange } from '@/lib/figures';
import { openFigure, openWeek } from '@/lib/statsLinks';
import { DIRECTIONS } from './Verdict';

const size = ({ attendance }: BreakdownLine): number =>
  attendance.reduce<number>((sum, value) => sum + (value ?? 0), 0);

/** In their own order while all can be drawn, else the largest first. The steepest fall is drawn heavier. */
function linesOf({ breakdown = [], changes = [] }: Trend): ChartLine[] {
  const slipping = changes.find(({ change }) => change !== null && change < 0);
  const ordered =
    breakdown.length > chartColors.length ? [...breakdown].sort((a, b) => size(b) - size(a)) : breakdown;
  return ordered.map(({ key, label, attendance }, index) => ({
    label,
    values: attendance,
    color: chartColors[index] ?? 'muted',
    stroke: slipping && key === slipping.key ? 'bold' : 'thin',
  }));
}

function ChangeRow({ row, onPress }: { row: SliceChange; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const figures = { now: formatFigure(row.average), before: formatFigure(row.previous) };
  const direction = directionOf(Math.round(10 * (row.change ?? 0)));
  const change = formatFigure(Math.abs(row.change ?? 0));
  return (
    <MenuRow
      label={row.label}
      detail={t(row.previous === null ? 'trends.breakdown.noEarlier' : 'trends.breakdown.fromTo', figures)}
      trailing={
        row.change === null ? undefined : (
          <Badge {...DIRECTIONS[direction]} label={t(`trends.breakdown.${direction}`, { change })} />
        )
      }
      onPress={onPress}
    />
  );
}

export function BreakdownView({
  trend,
  query,
  choice: { by },
  choose,
}: Chosen & { trend: Trend }): ReactElement {
  const { t } = useTranslation();
  const { comparison, changes = [] } = trend;
  const open = ({ key, label }: SliceChange): void =>
    openFigure({ ...query, figure: 'came', by, key: String(key ?? NO_KEY) }, label);
  const against =
    comparison &&
    t('trends.breakdown.against', {
      current: formatRange(comparison.current),
      previous: formatRange(comparison.previous),
    });
  return (
    <>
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
      <MenuGroup
        footer={[
          against ?? t('trends.breakdown.unfinished'),
          by === 'series' ? t('trends.breakdown.ownEvents') : '',
        ].join(' ')}
      >
        {changes.map((row) => (
          <ChangeRow key={row.key} row={row} onPress={row.key === GUESTS ? undefined : () => open(row)} />
        ))}
      </MenuGroup>
      <ChartCard
        height={220}
        chart={{
          title: t(`trends.breakdown.chartTitle.${by}`),
          weeks: trend.points,
          lines: linesOf(trend),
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
