import { expect, test } from 'vitest';
import { searchRows, sortRows, totalOf } from './view';

const keys = ['name', 'grade', 'phone', 'timesAttended', 'attendanceRate', 'cameBack'];
const rows = [
  ['Ava Zane', 10, '+12025550123', 3, 75, true],
  ['Élise Moreau', null, null, 0, null, null],
  ['ben Ortiz', 9, '+13125550188', 1, 25, false],
  ['Fay Ortiz', 10, null, 0, 0, null],
].map((values, at) => ({
  studentId: 'aebf'[at],
  ...Object.fromEntries(keys.map((key, column) => [key, values[column]])),
}));
const report = { columns: keys.map((key) => ({ key, label: key })), rows };
const order = (found) => found.map(({ studentId }) => studentId).join('');

test('sorts numbers as numbers and names without case or accents, with blanks last either way', () => {
  expect(order(sortRows(rows, { key: 'name', descending: false }))).toBe('abef');
  expect(order(sortRows(rows, { key: 'grade', descending: false }))).toBe('bafe');
  expect(order(sortRows(rows, { key: 'grade', descending: true }))).toBe('afbe');
  expect(order(sortRows(rows, { key: 'cameBack', descending: false }))).toBe('baef');
});

test.each([
  ['  ', 'aebf'],
  ['ELISE', 'e'],
  ['ortiz fay', 'f'],
  ['(312) 555-01', 'b'],
  ['ortis', ''],
  ['null', ''],
])('searching %j finds %j', (search, found) => {
  expect(order(searchRows(report, search))).toBe(found);
});

test('each total comes with the students behind it', () => {
  expect(totalOf(rows, 'timesAttended')).toMatchObject({ measure: 'sum', value: 4, studentIds: ['a', 'b'] });
  expect(totalOf(rows, 'attendanceRate')).toMatchObject({ value: 100 / 3, studentIds: ['a', 'b', 'f'] });
  expect(totalOf(rows, 'cameBack')).toEqual({ measure: 'yes', value: 1, outOf: 2, studentIds: ['a'] });
  expect(totalOf(rows, 'phone')).toMatchObject({ measure: 'blank', value: 2, studentIds: ['e', 'f'] });
});

test('there is no total where there is nothing to say', () => {
  expect(totalOf(rows, 'grade')).toBeNull();
  expect(totalOf([rows[0]], 'phone')).toBeNull();
  expect(totalOf([rows[1]], 'attendanceRate')).toBeNull();
});
