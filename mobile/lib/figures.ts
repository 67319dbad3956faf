import type { Comparison, TrendPoint } from '@ymd/core/contract/trends';
import type { Values } from '@ymd/core/trends/chart';
import { verdictOf } from '@ymd/core/trends/comparison';
import { formatDay } from './dates';
import { t } from './i18n';

/** Up to this many weeks, no date on an axis can come round twice. */
export const WEEKS_IN_A_YEAR = 53;

/** To one decimal, without ".0". */
export function formatFigure(value: number | null): string {
  return value === null ? t('trends.noFigure') : value.toLocaleString('en', { maximumFractionDigits: 1 });
}

export function formatRatio(students: number | null): string {
  return students === null ? t('trends.noFigure') : t('trends.ratio', { students });
}

export function formatRange({ from, to }: { from: string; to: string }): string {
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return t('common.range', { from: formatDay(from, sameYear ? 'short' : 'medium'), to: formatDay(to) });
}

export function axisDate(weeks: readonly { weekStart: string }[], week: number): string {
  return formatDay(weeks[week]?.weekStart as string, weeks.length > WEEKS_IN_A_YEAR ? 'monthYear' : 'short');
}

/** Last year's line for a chart. In a range of over a year it would only repeat this one, so it is empty. */
export function lastYearOf(
  yearAgo: readonly TrendPoint[],
  figure: 'attendance' | 'newStudents' | 'ratio',
): Values {
  return yearAgo.length > WEEKS_IN_A_YEAR ? [] : yearAgo.map((point) => point[figure]);
}

type Direction = 'up' | 'down' | 'level';

export function directionOf(change: number): Direction {
  return change > 0 ? 'up' : change < 0 ? 'down' : 'level';
}

export interface Headline {
  sentence: string;
  /** What the sentence rests on, or why it says no more. */
  basis: string;
  direction?: Direction;
}

/** A trend in one plain sentence. */
export function headlineOf(comparison: Comparison, subject: string = t('trends.verdict.ministry')): Headline {
  const verdict = verdictOf(comparison);
  if (verdict.kind === 'tooLittle')
    return {
      sentence: t('trends.verdict.tooLittle'),
      basis: t('trends.verdict.tooLittleHint', { count: verdict.weeksNeeded }),
    };
  const average = formatFigure(verdict.average);
  if (verdict.kind === 'alone')
    return {
      sentence: t('trends.verdict.alone', { subject, average }),
      basis: t('trends.verdict.aloneHint'),
    };
  const direction = directionOf(verdict.percent);
  const base = t(`trends.verdict.${verdict.kind}`);
  return {
    direction,
    sentence: t(`trends.verdict.${direction}`, {
      subject,
      average,
      base,
      percent: Math.abs(verdict.percent),
    }),
    basis: t('trends.verdict.basis', { count: verdict.weeks, before: formatFigure(verdict.before) }),
  };
}
