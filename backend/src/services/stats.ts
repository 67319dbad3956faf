import { notFound } from '@ymd/core/contract/refusal';
import type { ReplyOf } from '@ymd/core/contract/route';
import type { RouteName, Routes } from '@ymd/core/contract/routes';
import type { TrendQuery } from '@ymd/core/contract/trends';
import { parseDay } from '@ymd/core/calendar/days';
import { evaluationOf } from '@ymd/core/groups/evaluation';
import { byId } from '@ymd/core/memo';
import { eventStats } from '@ymd/core/trends/eventStats';
import { namesBehind } from '@ymd/core/trends/names';
import { rangeOf } from '@ymd/core/trends/ranges';
import { reachOf } from '@ymd/core/trends/reach';
import { Scope } from '@ymd/core/trends/scope';
import { studentAttendance } from '@ymd/core/trends/studentAttendance';
import { leadershipSummary, trendOf } from '@ymd/core/trends/trend';
import { weekBehind } from '@ymd/core/trends/week';
import type { Store } from '../db/store';
import type { Query } from './context';

type Reply<Name extends RouteName> = Promise<ReplyOf<Routes[Name]>>;

function found<Item extends { id: string }>(records: readonly Item[], id: string, thing: string): Item {
  const record = byId(records).get(id);
  if (!record) throw notFound(thing);
  return record;
}

async function scopeOf(store: Store, { seriesId, groupId }: TrendQuery): Promise<Scope> {
  const snapshot = await store.snapshot();
  return new Scope(snapshot, store.today, {
    seriesId: seriesId && found(snapshot.series, seriesId, 'series').id,
    members: groupId === undefined ? undefined : evaluationOf(snapshot, store.today).seatsIn(groupId),
  });
}

export async function readTrend(store: Store, query: Query<'stats.trends'>): Reply<'stats.trends'> {
  return trendOf(await scopeOf(store, query), rangeOf(query, store.today), query.by);
}

export async function readWeek(
  store: Store,
  weekStart: string,
  query: Query<'stats.week'>,
): Reply<'stats.week'> {
  const range = (query.from ?? query.to) ? rangeOf(query, store.today) : undefined;
  return weekBehind(await scopeOf(store, query), parseDay(weekStart), range);
}

export async function readReach(store: Store, query: Query<'stats.reach'>): Reply<'stats.reach'> {
  return reachOf(await scopeOf(store, query), rangeOf(query, store.today));
}

export async function readNames(store: Store, query: Query<'stats.names'>): Reply<'stats.names'> {
  return namesBehind(await scopeOf(store, query), rangeOf(query, store.today), query);
}

export async function readSummary(store: Store, query: Query<'stats.summary'>): Reply<'stats.summary'> {
  return leadershipSummary(await store.snapshot(), store.today, rangeOf(query, store.today));
}

export async function readEventStats(store: Store, eventId: string): Reply<'stats.event'> {
  const snapshot = await store.snapshot();
  return eventStats(snapshot, store.today, found(snapshot.gatherings, eventId, 'event'));
}

export async function readStudentAttendance(store: Store, studentId: string): Reply<'stats.student'> {
  const snapshot = await store.snapshot();
  return studentAttendance(snapshot, store.today, found(snapshot.students, studentId, 'student'));
}
