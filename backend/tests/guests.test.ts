import { describe, expect, it } from 'vitest';
import { addEvent, at, useServer } from './support';

const api = useServer();

/** An event of yesterday evening, so that every stamp below lies in the past. */
async function lastNight() {
  const admin = await api.signUp();
  const params = { id: (await addEvent(admin, '2026-10-13', { createdAt: at('2026-10-12') })).id };
  const when = (time: string) => ({ updatedAt: at('2026-10-13', time) });
  return {
    admin,
    params,
    add: async (count: number, time: string, headers = {}) =>
      (await admin.call('guests.add', { params, body: { count, ...when(time) }, headers })).guests,
    set: async (guests: number, time: string) =>
      (await admin.call('events.update', { params, body: { guests, ...when(time) } })).guests,
  };
}

describe('guests', () => {
  it('add up across phones, whichever arrives first, and reach the stats', async () => {
    const { admin, params, add } = await lastNight();
    await add(2, '19:20');
    expect(await add(3, '19:05')).toBe(5);
    expect(await admin.call('stats.event', { params })).toMatchObject({ students: 5, guests: 5 });
  });

  it('are counted once when a reply is lost', async () => {
    const { add } = await lastNight();
    await add(1, '19:05', { 'Idempotency-Key': 'first' });
    expect(await add(1, '19:05', { 'Idempotency-Key': 'first' })).toBe(1);
  });

  it('stop at zero when two phones take away the same one', async () => {
    const { add } = await lastNight();
    await add(1, '19:05');
    await add(-1, '19:06');
    expect(await add(-1, '19:07')).toBe(0);
  });

  it('give way to a total that was typed later, and add to one typed earlier', async () => {
    const { add, set } = await lastNight();
    await add(1, '19:05');
    expect(await set(30, '19:30')).toBe(30);
    expect(await add(1, '19:10')).toBe(30);
    expect(await add(1, '19:40')).toBe(31);
  });
});
