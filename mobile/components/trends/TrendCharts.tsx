import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trend, TrendQuery } from '@ymd/core/contract/trends';
import { smoothedAttendance } from '@ymd/core/trends/chart';
import { ChartCard } from '@/components/charts/ChartCard';
import type { ChartData, ChartLine } from '@/components/charts/chartLine';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { ColorName } from '@/constants/theme';
import type { Chosen } from '@/hooks/useStatsChoice';
import { formatFigure, formatRatio, lastYearOf } from '@/lib/figures';
import { t as translate } from '@/lib/i18n';
import { openWeek } from '@/lib/statsLinks';

const FIGURES = {
  attendance: { title: 'trends.attendance', color: 'link', format: formatFigure },
  newStudents: { title: 'trends.newStudents', color: 'teal', format: formatFigure },
  ratio: { title: 'trends.staffRatio', color: 'violet', format: formatRatio },
} as const satisfies Record<string, { color: ColorName; [other: string]: unknown }>;

/** One figure of a trend, with last year beside it if there was a last year. */
export function trendChart(
  { points, yearAgo }: Trend,
  figure: keyof typeof FIGURES,
  query: TrendQuery,
): ChartData {
  const { color, format } = FIGURES[figure];
  const title = translate(FIGURES[figure].title);
  const lines: ChartLine[] = [
    { label: title, values: points.map((point) => point[figure]), color, stroke: 'main' },
  ];
  const before = lastYearOf(yearAgo, figure);
  if (before.some(Boolean))
    lines.push({ label: translate('trends.lastYear'), values: before, color: 'outline', stroke: 'dashed' });
  return { title, weeks: points, lines, format, onOpenWeek: (weekStart) => openWeek(weekStart, query) };
}

export function TrendCharts({ trend, query, choice, choose }: Chosen & { trend: Trend }): ReactElement {
  const { t } = useTranslation();
  const attendance = trendChart(trend, 'attendance', query);
  const smoothed = smoothedAttendance(trend.points);
  const canSmooth = smoothed.some((value) => value !== null);
  const average: ChartLine = {
    label: t('trends.smoothed'),
    values: smoothed,
    color: 'accent',
    stroke: 'bold',
  };
  return (
    <>
      <ChartCard
        height={190}
        chart={
          choice.smoothed && canSmooth ? { ...attendance, lines: [...attendance.lines, average] } : attendance
        }
        counting={(['attendance', 'held', 'weeks', 'smoothed'] as const).map((topic) =>
          t(`trends.counting.${topic}`),
        )}
        empty={t('trends.chart.noEvents')}
      >
        {canSmooth && (
          <ChipRow wrap>
            <Chip
              icon={choice.smoothed ? Check : Plus}
              label={t('trends.smoothed')}
              selected={choice.smoothed}
              onPress={() => choose({ smoothed: !choice.smoothed })}
            />
          </ChipRow>
        )}
      </ChartCard>
      <ChartCard
        chart={trendChart(trend, 'newStudents', query)}
        counting={[t('trends.counting.newStudents'), t('trends.counting.newInSeries')]}
        empty={t('trends.chart.noEvents')}
      />
      <ChartCard
        chart={trendChart(trend, 'ratio', query)}
        counting={[t('trends.counting.ratio'), t('trends.counting.ratioStaffed')]}
        empty={t('trends.chart.noStaff')}
      />
    </>
  );
}
