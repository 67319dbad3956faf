import { router } from 'expo-router';
import type { NamesQuery, TrendQuery } from '@ymd/core/contract/trends';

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
