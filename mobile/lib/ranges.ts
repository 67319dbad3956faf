import { type Day, schoolYearStart, weekOf } from '@ymd/core/calendar/days';
import { type RangeQuery, TREND_WEEKS } from '@ymd/core/contract/trends';
import { isoRange, lastQuarter } from '@ymd/core/trends/ranges';
import { formatRange } from './figures';
import { t } from './i18n';

export type Dates = { from: string; to: string };

export const NAMED_RANGES = [...TREND_WEEKS, 'lastQuarter', 'schoolYear'] as const;
export type NamedRange = (typeof NAMED_RANGES)[number];
export type RangeChoice = NamedRange | Dates;

export function rangeQuery(range: RangeChoice, today: Day): RangeQuery {
  if (typeof range === 'number') return { weeks: range };
  if (range === 'lastQuarter') return isoRange(lastQuarter(today));
  // To the end of the week, so that what the phone saved on Friday is still the answer on Sunday.
  if (range === 'schoolYear') return isoRange({ from: schoolYearStart(today), to: weekOf(today) + 6 });
  return range;
}

export function rangeName(range: RangeChoice): string {
  if (typeof range === 'object') return formatRange(range);
  return typeof range === 'number' ? t('trends.range.last', { count: range }) : t(`trends.range.${range}`);
}
