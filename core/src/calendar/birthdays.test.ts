import { expect, it } from 'vitest';
import { ageOn, nextBirthday } from './birthdays';
import { isoDay, parseDay } from './days';

it.each([
  ['2012-02-29', '2027-02-27', 14, '2027-02-28'],
  ['2012-02-29', '2027-02-28', 15, '2027-02-28'],
  ['2012-02-29', '2027-03-01', 15, '2028-02-29'],
  ['2012-02-29', '2028-02-28', 15, '2028-02-29'],
  ['2012-02-29', '2028-02-29', 16, '2028-02-29'],
  ['2012-01-01', '2026-12-31', 14, '2027-01-01'],
  ['2012-12-31', '2026-12-31', 14, '2026-12-31'],
])('born %s, on %s is %i and is next greeted on %s', (born, date, age, greeted) => {
  expect(ageOn(born, parseDay(date))).toBe(age);
  expect(isoDay(nextBirthday(born, parseDay(date)))).toBe(greeted);
});
