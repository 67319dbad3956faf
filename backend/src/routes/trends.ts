import type { trendRoutes } from '@ymd/core/contract/trends';
import {
  readEventStats,
  readNames,
  readReach,
  readStudentAttendance,
  readSummary,
  readTrend,
  readWeek,
} from '../services/stats';
import type { Handlers } from './handler';

export const trendHandlers: Handlers<typeof trendRoutes> = {
  'stats.trends': ({ store, query }) => readTrend(store, query),
  'stats.week': ({ store, params, query }) => readWeek(store, params.weekStart, query),
  'stats.reach': ({ store, query }) => readReach(store, query),
  'stats.names': ({ store, query }) => readNames(store, query),
  'stats.summary': ({ store, query }) => readSummary(store, query),
  'stats.event': ({ store, params }) => readEventStats(store, params.id),
  'stats.student': ({ store, params }) => readStudentAttendance(store, params.id),
};
