import { describe, expect, it } from 'vitest';
import { isoDay, parseDay } from './days';
import { dayOf, instantAt, isTimeZone, repeatWeekly, timeOf } from './zones';

const CHICAGO = 'America/Chicago';

it.each([
  ['2026-11-02T05:30:00Z', CHICAGO, '2026-11-01', '23:30'],
  ['2026-10-15T04:59:00Z', CHICAGO, '2026-10-14', '23:59'],
  ['2026-10-15T05:00:00Z', CHICAGO, '2026-10-15', '00:00'],
  ['2026-10-14T11:00:00Z', 'Pacific/Auckland', '2026-10-15', '00:00'],
  ['2026-10-14T18:14:00Z', 'Asia/Kathmandu', '2026-10-14', '23:59'],
])('reads %s on the wall in %s as %s %s, and back', (instant, zone, date, time) => {
  expect([isoDay(dayOf(instant, zone)), timeOf(instant, zone)]).toEqual([date, time]);
  expect(instantAt(parseDay(date), time, zone)).toBe(Date.parse(instant));
});

it('tells a time zone from other text', () => {
  expect([CHICAGO, 'America/Gotham', ''].map(isTimeZone)).toEqual([true, false, false]);
});

describe('weekly repeats', () => {
  const repeats = (startAt: string, endAt: string, until: string) =>
    repeatWeekly({ startAt, endAt }, parseDay(until), CHICAGO).map((span) =>
      [span.startAt, span.endAt].map((instant) => instant.slice(5, 16)).join(' to '),
    );

  it('stay at 19:00 when the clocks go back, and include the last day', () => {
    expect(repeats('2026-10-29T00:00:00Z', '2026-10-29T01:30:00Z', '2026-11-11')).toEqual([
      '10-29T00:00 to 10-29T01:30',
      '11-05T01:00 to 11-05T02:30',
      '11-12T01:00 to 11-12T02:30',
    ]);
  });

  it('end an overnight event at 07:00 on the night that is an hour longer', () => {
    expect(repeats('2026-10-25T02:00:00Z', '2026-10-25T12:00:00Z', '2026-10-31').at(-1)).toBe(
      '11-01T02:00 to 11-01T13:00',
    );
  });

  it('keep the end after a start in the hour that spring skips, and return to 02:30 after it', () => {
    expect(repeats('2027-03-07T08:30:00Z', '2027-03-07T09:15:00Z', '2027-03-21').slice(1)).toEqual([
      '03-14T08:30 to 03-14T09:15',
      '03-21T07:30 to 03-21T08:15',
    ]);
  });

  it('are only the first when the last day is under a week away', () => {
    expect(repeats('2026-10-29T00:00:00Z', '2026-10-29T01:30:00Z', '2026-11-03')).toHaveLength(1);
  });
});
