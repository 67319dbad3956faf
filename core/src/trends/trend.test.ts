import { describe, expect, it } from 'vitest';
import { ExampleMinistry, TODAY } from '../../testing/example';
import { parseDay } from '../calendar/days';
import type { Dimension, RangeQuery } from '../contract/trends';
import { verdictOf } from './comparison';
import { isoRange, lastQuarter, rangeOf } from './ranges';
import { type Filters, Scope } from './scope';
import { leadershipSummary, trendOf } from './trend';

function trend(ministry: ExampleMinistry, query: RangeQuery & Filters & { by?: Dimension } = { weeks: 4 }) {
  return trendOf(new Scope(ministry.snapshot(), TODAY, query), rangeOf(query, TODAY), query.by);
}
const added = (date: string) => ({ addedOn: parseDay(date) });

describe('weeks', () => {
  it('gives four points for four weeks, and marks the last as unfinished', () => {
    const { points, yearAgo } = trend(new ExampleMinistry());
    expect(points.map((point) => point.weekStart)).toEqual([
      '2026-09-21',
      '2026-09-28',
      '2026-10-05',
      '2026-10-12',
    ]);
    expect(points.map((point) => point.partial)).toEqual([false, false, false, true]);
    expect(yearAgo.map((point) => point.weekStart)).toEqual([
      '2025-09-22',
      '2025-09-29',
      '2025-10-06',
      '2025-10-13',
    ]);
  });

  it('makes one point of a week that spans New Year, and keeps late Sunday in its own week', () => {
    const ministry = new ExampleMinistry();
    ministry.event('2025-12-30', { guests: 10 });
    ministry.event('2026-01-02', { guests: 20 });
    ministry.event('2026-01-04', { guests: 30, time: '23:30' });
    const { points } = trend(ministry, { from: '2025-12-30', to: '2026-01-04' });
    expect(points).toMatchObject([{ weekStart: '2025-12-29', events: 3, attendance: 20 }]);
  });

  it('counts only the days of a week that lie between the chosen dates', () => {
    const ministry = new ExampleMinistry();
    ministry.event('2026-09-30', { guests: 90 });
    ministry.event('2026-10-04', { guests: 30 });
    expect(trend(ministry, { from: '2026-10-01', to: '2026-10-05' }).points).toMatchObject([
      { weekStart: '2026-09-28', attendance: 30 },
      { weekStart: '2026-10-05', attendance: null },
    ]);
  });

  it('finds last quarter, across New Year too', () => {
    expect(isoRange(lastQuarter(TODAY))).toEqual({ from: '2026-07-01', to: '2026-09-30' });
    expect(isoRange(lastQuarter(parseDay('2027-03-31')))).toEqual({ from: '2026-10-01', to: '2026-12-31' });
  });
});

describe('attendance', () => {
  it('is 90 on Wednesday while Sunday is still to come, even if Sunday has early marks', () => {
    const ministry = new ExampleMinistry();
    ministry.event('2026-10-14', { present: ministry.crowd(90) });
    ministry.event('2026-10-18', { present: ministry.crowd(2) });
    expect(trend(ministry).points[3]).toMatchObject({ attendance: 90, events: 1, eventsWithoutRoll: 0 });
  });

  it('is not halved by a leaders’ meeting, which is flagged, and is null in a week with no held event', () => {
    const ministry = new ExampleMinistry();
    ministry.event('2026-10-07', { present: ministry.crowd(90) });
    ministry.event('2026-10-08', { staff: 12 });
    ministry.event('2026-09-30');
    ministry.event('2026-10-14');
    const { points } = trend(ministry);
    expect(points.map((point) => point.attendance)).toEqual([null, null, 90, null]);
    expect(points.map((point) => point.eventsWithoutRoll)).toEqual([0, 1, 1, 0]);
  });

  it('averages all visits over all events, and counts each student once and no guests', () => {
    const ministry = new ExampleMinistry();
    const students = ministry.crowd(95);
    ministry.event('2026-09-30', { present: students.slice(0, 90) });
    ministry.event('2026-10-04', { present: students.slice(0, 30) });
    ministry.event('2026-10-07', { present: students, guests: 5 });
    const { summary, points } = trend(ministry);
    expect(summary.average).toBeCloseTo(73.3, 1);
    expect(summary.uniqueStudents).toBe(95);
    expect(points.map((point) => point.uniqueStudents)).toEqual([0, 90, 95, 0]);
  });

  it('pools the ratio of the events that had staff, and is null when none had', () => {
    const ministry = new ExampleMinistry();
    ministry.event('2026-09-30', { guests: 90, staff: 15 });
    ministry.event('2026-10-03', { guests: 50 });
    ministry.event('2026-10-04', { guests: 30, staff: 3 });
    ministry.event('2026-10-07', { guests: 80 });
    expect(trend(ministry).points.map((point) => point.ratio)).toEqual([null, 6.7, null, null]);
  });

  it('covers a group’s members and no guests', () => {
    const ministry = new ExampleMinistry();
    const members = ministry.crowd(3);
    ministry.event('2026-10-07', { present: [...members, ...ministry.crowd(20)], guests: 4 });
    ministry.event('2026-10-11', { present: ministry.crowd(5) });
    const seats = new Uint8Array(ministry.snapshot().seatCount);
    for (const { seat } of members) seats[seat] = 1;
    expect(trend(ministry, { weeks: 4, members: seats }).points[2]).toMatchObject({
      attendance: 1.5,
      uniqueStudents: 3,
    });
  });
});

describe('new students', () => {
  it('are the 3 visitors and not the 180 imported', () => {
    const ministry = new ExampleMinistry();
    const roster = ministry.crowd(180, { alreadyAttending: true, ...added('2026-10-06') });
    ministry.event('2026-10-07', { present: [...roster, ...ministry.crowd(3, added('2026-10-07'))] });
    expect(trend(ministry).points.map((point) => point.newStudents)).toEqual([0, 0, 3, 0]);
  });

  it('are new on the earlier of being added and first coming, and in the series of their first event', () => {
    const ministry = new ExampleMinistry();
    const [wednesday, sunday] = [ministry.series('Wednesday'), ministry.series('Sunday')];
    const typedInLate = ministry.student(added('2026-10-13'));
    ministry.student(added('2026-09-29'));
    ministry.event('2026-09-23', { seriesId: wednesday.id, present: [typedInLate] });
    ministry.event('2026-09-27', { seriesId: sunday.id, present: [typedInLate] });
    const newIn = (seriesId?: string) =>
      trend(ministry, { weeks: 4, seriesId }).points.map((p) => p.newStudents);
    expect(newIn()).toEqual([1, 1, 0, 0]);
    expect(newIn(wednesday.id)).toEqual([1, 0, 0, 0]);
    expect(newIn(sunday.id)).toEqual([0, 0, 0, 0]);
  });

  it.each([
    ['back on day 28', [-40, -12], { returned: 1, tooRecent: 0 }],
    ['back on day 29', [-40, -11], { returned: 0, tooRecent: 0 }],
    ['twice on the first day', [-40, -40], { returned: 0, tooRecent: 0 }],
    ['first came 28 days ago', [-28], { returned: 0, tooRecent: 1 }],
    ['first came 29 days ago', [-29], { returned: 0, tooRecent: 0 }],
  ])('judges a return: %s', (_, offsets, expected) => {
    const ministry = new ExampleMinistry();
    const visitor = ministry.student({ addedOn: TODAY });
    for (const offset of offsets) ministry.event(TODAY + offset, { present: [visitor] });
    expect(trend(ministry, { weeks: 12 }).summary).toMatchObject({ newStudents: 1, ...expected });
  });
});

describe('a breakdown', () => {
  it.each(['grade', 'school', 'gender', 'series'] as const)(
    'by %s sums to the total, with a line for guests',
    (by) => {
      const ministry = new ExampleMinistry();
      const ninth = ministry.crowd(7, { grade: 9, gender: 'female', schoolId: ministry.school('Oak').id });
      ministry.event('2026-10-07', { seriesId: ministry.series('Wednesday').id, present: ninth, guests: 3 });
      ministry.event('2026-10-11', { present: ministry.crowd(2) });
      const { breakdown = [], points } = trend(ministry, { weeks: 4, by });
      expect(breakdown.map((line) => line.attendance)).toEqual(
        [3.5, 1, 1.5].map((value) => [null, null, value, null]),
      );
      expect(breakdown.slice(1).map((line) => line.key)).toEqual([
        by === 'gender' ? 'unspecified' : null,
        'guests',
      ]);
      expect(points[2]?.attendance).toBe(6);
    },
  );

  it('puts the steepest fall first, keeps a grade that vanished, and leaves this week out', () => {
    const ministry = new ExampleMinistry();
    const [seventh, ninth, tenth] = [7, 9, 10].map((grade) => ministry.crowd(10, { grade }));
    ministry.event('2026-09-16', { present: [...seventh!.slice(0, 5), ...ninth!, ...tenth!.slice(0, 2)] });
    ministry.event('2026-09-30', { present: [...seventh!, ...ninth!.slice(0, 4)] });
    ministry.event('2026-10-14', { present: ninth });
    expect(trend(ministry, { weeks: 4, by: 'grade' }).changes).toEqual([
      { key: 9, label: 'Grade 9', average: 4, previous: 10, change: -6 },
      { key: 10, label: 'Grade 10', average: 0, previous: 2, change: -2 },
      { key: 7, label: 'Grade 7', average: 10, previous: 5, change: 5 },
    ]);
  });

  it('does not show Wednesdays falling because Sundays began', () => {
    const ministry = new ExampleMinistry();
    const wednesday = { seriesId: ministry.series('Wednesday').id, present: ministry.crowd(90) };
    ministry.event('2026-09-16', wednesday);
    ministry.event('2026-09-30', wednesday);
    ministry.event('2026-10-04', { seriesId: ministry.series('Sunday').id, present: ministry.crowd(30) });
    expect(trend(ministry, { weeks: 4, by: 'series' }).changes).toMatchObject([
      { label: 'Wednesday', average: 90, change: 0 },
      { label: 'Sunday', average: 30, change: null },
    ]);
  });
});

describe('the verdict', () => {
  function verdict(headcounts: Record<number, number[]>, weeks = 4) {
    const ministry = new ExampleMinistry();
    for (const [guests, weeksAgo] of Object.entries(headcounts))
      for (const ago of weeksAgo) ministry.event(TODAY - 7 * ago, { guests: Number(guests) });
    return verdictOf(trend(ministry, { weeks }).comparison);
  }

  it('compares finished weeks with the same weeks last year', () => {
    expect(verdict({ 5: [0], 500: [52], 88: [1, 2, 3], 80: [53, 54, 55], 10: [4, 5, 6] })).toMatchObject({
      kind: 'yearAgo',
      average: 88,
      percent: 10,
    });
  });

  it('falls back to the period before, then to no comparison, then to no claim', () => {
    expect(verdict({ 60: [1, 2, 3], 80: [4, 5, 6, 53] })).toMatchObject({
      kind: 'previous',
      average: 60,
      percent: -25,
    });
    expect(verdict({ 60: [1, 2, 3], 80: [4] })).toMatchObject({ kind: 'alone', average: 60 });
    expect(verdict({ 60: [0, 1, 2], 80: [53, 54, 55] })).toMatchObject({ kind: 'tooLittle' });
  });

  it('does not compare two years with themselves', () => {
    const ministry = new ExampleMinistry();
    for (let ago = 1; ago <= 104; ago++) ministry.event(TODAY - 7 * ago, { guests: 60 });
    const { comparison } = trend(ministry, { from: '2024-10-14', to: '2026-10-11' });
    expect(verdictOf(comparison)).toEqual({ kind: 'alone', average: 60 });
  });

  it('does not set a full term against a few weeks of last year', () => {
    expect(verdict({ 60: [1, 2, 3, 4, 5, 6, 7, 8], 80: [53, 54, 55] }, 12)).toMatchObject({
      kind: 'alone',
      average: 60,
    });
  });
});

it('summarises each series for leadership, and names no student', () => {
  const ministry = new ExampleMinistry();
  const students = ministry.crowd(4, { firstName: 'Zebedee' });
  const seriesId = ministry.series('Wednesday').id;
  ministry.series('Never met');
  ministry.event('2026-09-16', { seriesId, guests: 8 });
  ministry.event('2026-10-07', { seriesId, present: students });
  ministry.event('2026-10-08', { seriesId });
  ministry.event('2026-10-10', { guests: 2 });
  const summary = leadershipSummary(ministry.snapshot(), TODAY, rangeOf({ weeks: 4 }, TODAY));
  expect(summary.series).toMatchObject([
    { label: 'Wednesday', events: 1, average: 4, comparison: { previous: { average: 8 } } },
    { label: 'Other events', events: 1, average: 2 },
  ]);
  expect(summary.eventsWithoutRoll).toBe(1);
  expect(JSON.stringify(summary)).not.toContain('Zebedee');
});
