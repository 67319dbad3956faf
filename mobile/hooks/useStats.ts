import type { UseQueryResult } from '@tanstack/react-query';
import type {
  Dimension,
  EventStats,
  LeadershipSummary,
  Names,
  NamesQuery,
  RangeQuery,
  Reach,
  StudentAttendance,
  Trend,
  TrendQuery,
  Week,
} from '@ymd/core/contract/trends';
import { useApiQuery } from './useApiQuery';

const KEPT = { persist: true };
/** For figures under filters, which would otherwise blink out at each tap. */
const STEADY = { ...KEPT, keepPrevious: true };

export function useTrend(query: TrendQuery & { by?: Dimension }): UseQueryResult<Trend> {
  return useApiQuery('stats.trends', { query }, STEADY);
}

export function useReach(query: TrendQuery): UseQueryResult<Reach> {
  return useApiQuery('stats.reach', { query }, STEADY);
}

export function useLeadershipSummary(query: RangeQuery): UseQueryResult<LeadershipSummary> {
  return useApiQuery('stats.summary', { query }, KEPT);
}

export function useWeek(weekStart: string, query: TrendQuery): UseQueryResult<Week> {
  return useApiQuery('stats.week', { params: { weekStart }, query }, KEPT);
}

export function useNamesBehind(query: NamesQuery): UseQueryResult<Names> {
  return useApiQuery('stats.names', { query }, KEPT);
}

export function useEventStats(id: string): UseQueryResult<EventStats> {
  return useApiQuery('stats.event', { params: { id } }, KEPT);
}

export function useStudentAttendance(id: string): UseQueryResult<StudentAttendance> {
  return useApiQuery('stats.student', { params: { id } }, KEPT);
}
