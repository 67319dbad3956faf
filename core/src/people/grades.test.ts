import { expect, it } from 'vitest';
import { parseDay } from '../calendar/days';
import { gradeAtTheTime } from './grades';

it.each([
  [9, '2026-08-01', 9],
  [9, '2026-07-31', 8],
  [7, '2026-05-06', 6],
  [7, '2025-05-07', null],
  [9, '2027-09-01', 9],
  [null, '2026-05-06', null],
])('gives a student in grade %s in October 2026, for a mark on %s, grade %s', (grade, date, then) => {
  expect(gradeAtTheTime(grade, parseDay(date), parseDay('2026-10-14'))).toBe(then);
});
