import { DIMENSIONS, type Figure, NO_KEY, type TrendQuery } from '@ymd/core/contract/trends';
import { expect } from 'vitest';
import type { Member } from '../testing/client';
import { distinct, mondayOf, plus, type Range, recounter, type Rows } from './recount';

const idsOf = (items: { id: string }[]) => items.map(({ id }) => id).sort();

/** A list as the server gives it: the students who still have a name, and how many do not. */
function listed({ students }: Rows, ids: string[]) {
  const known = idsOf(students.filter(({ id }) => ids.includes(id)));
  return [known, ids.length - known.length];
}

/** Answers how many absent regulars it met, so that the test can tell that it met some. */
export async function checkTrend(admin: Member, rows: Rows, query: TrendQuery) {
  const { groupId: id } = query;
  const members = id ? idsOf((await admin.call('groupMembers.list', { params: { id } })).items) : undefined;
  const slow = recounter(rows, query, members);
  const thisWeek = mondayOf(rows.today);
  const { from = plus(thisWeek, -7 * ((query.weeks ?? 0) - 1)), to = plus(thisWeek, 6) } = query;
  const range = { from, to };
  const lists = slow.lists(range);
  const names = async (asked: { figure: Figure; by?: any; key?: string }) => {
    const { items, unnamed } = await admin.call('stats.names', { query: { ...query, ...asked } });
    return [idsOf(items), unnamed];
  };

  const trend = await admin.call('stats.trends', { query });
  expect(trend.points).toEqual(slow.points(range));
  expect(trend.yearAgo).toEqual(slow.points({ from: plus(from, -364), to: plus(to, -364) }));
  expect(trend.summary).toEqual({
    ...slow.totals(range),
    returned: lists.returned.length,
    tooRecent: lists.tooRecent.length,
  });
  for (const period of Object.values(trend.comparison ?? {}))
    expect(period.average).toBe(slow.totals(period).average);
  const { current, previous } = trend.comparison ?? {};
  expect(current?.to).toBe(from < thisWeek ? [to, plus(thisWeek, -1)].sort()[0] : undefined);
  const notSince = (ids: string[]) => ids.filter((each) => !lists.came.includes(each));
  expect(await names({ figure: 'stopped' })).toEqual(
    listed(rows, previous ? notSince(slow.lists(previous).came) : []),
  );
  const { series, eventsWithoutRoll } = await admin.call('stats.summary', { query });
  const everyone = recounter(rows, {});
  expect(eventsWithoutRoll).toBe(
    everyone.points(range).reduce((total, point) => total + point.eventsWithoutRoll, 0),
  );
  expect(series.reduce((total, row) => total + row.events, 0)).toBe(everyone.totals(range).events);
  for (const { key, average } of series.filter((row) => row.key !== null))
    expect(average).toBe(recounter(rows, { seriesId: key as string }).totals(range).average);
  expect(await admin.call('stats.reach', { query })).toMatchObject({
    once: lists.once.length,
    sometimes: lists.sometimes.length,
    mostWeeks: lists.mostWeeks.length,
  });
  for (const [figure, ids] of Object.entries(lists))
    expect(await names({ figure: figure as Figure }), figure).toEqual(listed(rows, ids));

  for (const by of DIMENSIONS) {
    const { breakdown = [], changes = [] } = await admin.call('stats.trends', { query: { ...query, by } });
    const visits = (days: Range) =>
      slow
        .held(days)
        .flatMap(({ came, guests }) => [
          ...came.map((visit) => ({ id: visit.id, key: visit[by] })),
          ...Array.from({ length: guests }, () => ({ id: '', key: 'guests' })),
        ]);
    expect(new Set(breakdown.map(({ key }) => key))).toEqual(new Set(visits(range).map(({ key }) => key)));
    for (const { key, ...row } of changes) {
      const average = (days?: Range) => {
        const own = by === 'series' && key !== 'guests';
        const events = days ? slow.held(days).filter((event) => !own || event.seriesId === key).length : 0;
        return days && events ? visits(days).filter((visit) => visit.key === key).length / events : null;
      };
      expect(row).toMatchObject({ average: average(current), previous: average(previous) });
    }
    for (const { key, attendance } of breakdown) {
      const own = (days: Range) => visits(days).filter((visit) => visit.key === key);
      const share = (days: Range) =>
        slow.held(days).length ? own(days).length / slow.held(days).length : null;
      expect(attendance).toEqual(slow.weeksOf(range).map(share));
      if (key === 'guests') continue;
      const opened = await names({ figure: 'came', by, key: String(key ?? NO_KEY) });
      expect(opened).toEqual(listed(rows, distinct(idsOf(own(range)))));
    }
  }

  let absences = 0;
  for (const [index, days] of slow.weeksOf(range).entries()) {
    const weekStart = mondayOf(days.from);
    const week = await admin.call('stats.week', { params: { weekStart }, query });
    const guests = slow.held(days).reduce((total, event) => total + event.guests, 0);
    expect(week.point).toEqual(trend.points[index]);
    expect(idsOf(week.events)).toEqual(idsOf(slow.held(days)));
    expect(week.eventsWithoutRoll).toHaveLength(week.point.eventsWithoutRoll);
    expect([idsOf(week.present), week.unnamed - guests]).toEqual(listed(rows, slow.lists(days).came));
    expect(idsOf(week.firstTimers)).toEqual(slow.lists(days).new.sort());
    expect(idsOf(week.absentRegulars)).toEqual(slow.absentRegulars(weekStart).sort());
    absences += week.absentRegulars.length;
  }
  return absences;
}

export async function checkEventsAndStudents(admin: Member, { today, events, students }: Rows) {
  for (const { id, came, guests, staff } of events) {
    const stats = await admin.call('stats.event', { params: { id } });
    expect(stats).toMatchObject({ students: came.length + guests, guests, staff });
    for (const by of ['gender', 'grade', 'school'] as const) {
      const counts = distinct(came.map((visit) => visit[by])).map(
        (key) => [key, came.filter((visit) => visit[by] === key).length] as const,
      );
      expect(new Map(stats[by].map(({ key, count }) => [key, count]))).toEqual(new Map(counts));
    }
    const named = came.filter((visit) => students.some((student) => student.id === visit.id));
    expect(new Set(stats.present)).toEqual(new Set(named.map(({ series, ...visit }) => visit)));
  }
  for (const { id, added } of students) {
    const rolls = events.filter(({ date, came }) => date <= today && came.length > 0);
    const cameTo = (event: Rows['events'][0]) => event.came.some((visit) => visit.id === id);
    const firstSeen = [added, rolls.find(cameTo)?.date ?? added].sort()[0]!;
    const recent = rolls.filter(({ date }) => date >= firstSeen).slice(-20);
    const { rate, weeks } = await admin.call('stats.student', { params: { id } });
    for (const { weekStart, ...counts } of weeks) {
      const met = rolls.filter(
        ({ date }) => date >= firstSeen && date >= weekStart && date <= plus(weekStart, 6),
      );
      expect(counts).toEqual({ events: met.length, visits: met.filter(cameTo).length });
    }
    expect(rate).toBe(recent.length === 0 ? null : (100 * recent.filter(cameTo).length) / recent.length);
  }
}
