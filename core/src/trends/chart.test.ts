import { expect, it } from 'vitest';
import type { TrendPoint } from '../contract/trends';
import { Plot, roundTicks, smoothedAttendance } from './chart';

const FRAME = { left: 10, right: 110, top: 0, bottom: 100 };

it.each([
  [0, [0, 1]],
  [3, [0, 1, 2, 3]],
  [12, [0, 5, 10, 15]],
  [105, [0, 25, 50, 75, 100, 125]],
  [1300, [0, 500, 1000, 1500]],
])('puts round ticks from zero under a top of %d', (highest, ticks) => {
  expect(roundTicks(highest)).toEqual(ticks);
});

it('lifts the pen at a gap, draws zero as a value, and finds the weeks that stand alone', () => {
  const values = [4, 0, null, 2, null];
  const plot = new Plot(FRAME, values.length, [values]);
  expect(plot.line(values)).toBe('M10 0L35 100M85 50');
  expect(plot.loneWeeks(values)).toEqual([3]);
});

it.each([0, 1, 2, 520])('holds up with %i weeks', (weeks) => {
  const values = Array.from({ length: weeks }, (_, week) => week % 90);
  const plot = new Plot(FRAME, weeks, [values]);
  expect(plot.line(values) + plot.area(values)).not.toMatch(/NaN|Infinity/);
  expect([plot.weekAt(-50), plot.weekAt(500)]).toEqual([0, Math.max(0, weeks - 1)]);
  expect(plot.labelledWeeks(4).length).toBeLessThanOrEqual(Math.min(weeks, 4));
});

it('labels evenly spaced weeks, back from the last', () => {
  expect(new Plot(FRAME, 12, []).labelledWeeks(4)).toEqual([11, 8, 5, 2]);
  expect(new Plot(FRAME, 12, []).labelledWeeks(9)).toEqual([11, 9, 7, 5, 3, 1]);
  expect(new Plot(FRAME, 4, []).labelledWeeks(4)).toEqual([3, 2, 1, 0]);
});

it('smooths by pooling visits and events over four weeks', () => {
  const weeks = [
    [120, 2],
    [100, 1],
    [0, 0],
    [80, 1],
    [0, 0],
    [60, 1],
    [5, 1],
  ];
  const points = weeks.map(
    ([visits, events], index) => ({ visits, events, partial: index === 6 }) as TrendPoint,
  );
  expect(smoothedAttendance(points)).toEqual([null, null, null, 75, null, 70, null]);
});
