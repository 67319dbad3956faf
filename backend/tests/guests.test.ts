import { describe, expect, it } from 'vitest';
import { importHistory, lines, undo } from './importSupport';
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

  it('outlast an earlier total that arrives after them', async () => {
    const { add, set } = await lastNight();
    await add(1, '19:10');
    await add(1, '19:40');
    expect(await set(30, '19:30')).toBe(31);
    expect(await set(20, '19:35')).toBe(21);
    expect(await set(10, '19:45')).toBe(10);
  });

  it('stop an import of their event from being undone', async () => {
    const admin = await api.signUp();
    const imported = await importHistory(admin, lines('Date,Headcount', '2026-10-07,30'));
    const [{ id }] = (await admin.call('events.list')).items;
    await admin.call('guests.add', { params: { id }, body: { count: 1 } });
    expect((await undo(admin, imported)).body.code).toBe('import_in_use');
  });

  it('stay when an import that filled in their count is undone', async () => {
    const { admin, params, add } = await lastNight();
    const imported = await importHistory(admin, lines('Date,Headcount', '2026-10-13,30'));
    expect(await add(5, '19:05')).toBe(35);
    expect((await undo(admin, imported)).status).toBe(204);
    expect((await admin.call('events.get', { params })).guests).toBe(35);
  });
});
