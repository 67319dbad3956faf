import { formatDay } from '@/lib/dates';
import { t } from '@/lib/i18n';
import type { ChartData, ChartWeek } from './chartLine';

/** What a week needs saying besides its figures. */
export function weekRemark({ partial, eventsWithoutRoll }: ChartWeek): string {
  return [
    partial && t('trends.chart.soFar'),
    eventsWithoutRoll > 0 && t('trends.chart.noRoll', { count: eventsWithoutRoll }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A week's remark, then each line's label and figure. */
export function weekInWords({ weeks, lines, format }: ChartData, index: number): string[] {
  const figures = lines.map(({ label, values }) => {
    const value = values[index] ?? null;
    return `${label} ${value === null ? t('trends.chart.nothing') : format(value)}`;
  });
  return [weekRemark(weeks[index] as ChartWeek), ...figures].filter(Boolean);
}

/** One week of a chart as a sentence, for a screen reader. */
export function spokenWeek(chart: ChartData, index: number): string {
  const date = formatDay((chart.weeks[index] as ChartWeek).weekStart);
  return [t('trends.weekOf', { date }), ...weekInWords(chart, index)].join(', ');
}
