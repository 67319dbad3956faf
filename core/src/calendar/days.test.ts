import { expect, it } from 'vitest';
import { isoDay, parseDay, schoolYearStart, weekOf, windowStart } from './days';

it.each([
  ['2026-10-26', '2026-10-26'],
  ['2026-11-01', '2026-10-26'],
  ['2025-12-30', '2025-12-29'],
  ['2026-01-02', '2025-12-29'],
  ['1969-12-28', '1969-12-22'],
])('puts %s in the week of Monday %s', (date, monday) => {
  expect(isoDay(weekOf(parseDay(date)))).toBe(monday);
});

it.each([
  ['2026-07-31', '2025-08-01'],
  ['2026-08-01', '2026-08-01'],
  ['2027-01-01', '2026-08-01'],
])('puts %s in the school year that began on %s', (date, start) => {
  expect(isoDay(schoolYearStart(parseDay(date)))).toBe(start);
});

it('reaches back four weeks from 14 October to 16 September', () => {
  expect(isoDay(windowStart(parseDay('2026-10-14'), 4))).toBe('2026-09-16');
});
