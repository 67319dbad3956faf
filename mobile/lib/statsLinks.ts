import { router } from 'expo-router';
import { type Day, schoolYearStart, weekOf } from '@ymd/core/calendar/days';
import type { NamesQuery, RangeQuery, TREND_WEEKS, TrendQuery } from '@ymd/core/contract/trends';
import { isoRange, lastQuarter } from '@ymd/core/trends/ranges';

export type RangeChoice =
  (typeof TREND_WEEKS)[number] | 'schoolYear' | 'lastQuarter' | { from: string; to: string };

export function rangeQuery(range: RangeChoice, today: Day): RangeQuery {
  if (typeof range === 'number') return { weeks: range };
  if (range === 'lastQuarter') return isoRange(lastQuarter(today));
  // To the end of the week, so that what the phone saved on Friday is still the answer on Sunday.
  if (range === 'schoolYear') return isoRange({ from: schoolYearStart(today), to: weekOf(today) + 6 });
  return range;
}

/** The router would write a missing value as the word "undefined". */
function given(params: Record<string, string | number | undefined>): Record<string, string | number> {
  return Object.fromEntries(
    Object.entries(params).filter((entry): entry is [string, string | number] => entry[1] !== undefined),
  );
}

export function openWeek(weekStart: string, { from, to, seriesId, groupId }: TrendQuery): void {
  router.push({ pathname: `/stats/weeks/${weekStart}`, params: given({ from, to, seriesId, groupId }) });
}

/** Opens the students behind a figure. `label` names the row of a breakdown. */
export function openFigure(query: NamesQuery, label?: string): void {
  router.push({ pathname: '/stats/names', params: given({ ...query, label }) });
}

export function openEventStats(eventId: string): void {
  router.push(`/events/${eventId}/stats`);
}
