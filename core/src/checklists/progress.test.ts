import { expect, test } from 'vitest';
import { itemProgress } from './progress';

test('a leaver’s tick is kept but not counted: 3/5, 2/4, then 3/5 again', () => {
  const ticks = [
    ...['ava', 'ben', 'cy'].map((studentId) => ({ itemId: 'slip', studentId, done: true })),
    { itemId: 'slip', studentId: 'di', done: false },
    { itemId: 'paid', studentId: 'eve', done: true },
  ];
  const everyone = ['ava', 'ben', 'cy', 'di', 'eve'];
  expect(itemProgress(ticks, 'slip', everyone)).toEqual({
    done: ['ava', 'ben', 'cy'],
    missing: ['di', 'eve'],
  });
  expect(itemProgress(ticks, 'slip', everyone.slice(1))).toEqual({
    done: ['ben', 'cy'],
    missing: ['di', 'eve'],
  });
  expect(itemProgress(ticks, 'slip', everyone).done).toHaveLength(3);
});
