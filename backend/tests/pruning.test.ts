import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@ymd/core/calendar/days';
import { beforeEach, expect, it, vi } from 'vitest';
import { prune } from '../src/db/prune';
import { type Member, type Request, signIn } from '../testing/client';
import { EXAMPLE_NOW } from '../testing/server';
import { emptyPlace, ENGINE, opened, processAt } from './places';
import { addEvent, addStudent, at, mark, presentAt, useServer } from './support';

const api = useServer();
const NOW = Date.parse(EXAMPLE_NOW);
const EARLIER = at('2026-10-14', '11:00');
let admin: Member;
beforeEach(async () => void (admin = await api.signUp()));

const pruneOnDay = (day: number, ms = 0) => prune(api.database, NOW + day * DAY_MS + ms);
const rowsOf = (table: string) =>
  api.database.reader
    .selectFrom(table)
    .selectAll()
    .where('ministry_id', '=', admin.session.ministry.id)
    .execute();
const keys = async () => (await rowsOf('receipts')).map(({ key }) => key).sort();

function markUnder(key: string, event: { id: string }, { id }: { id: string }, ...changes: object[]) {
  const marks = changes.map((change) => ({ personId: id, personType: 'student', present: true, ...change }));
  const request = { params: { id: event.id }, body: { marks }, headers: { 'idempotency-key': key } };
  return admin.call('attendance.mark', request as Request<'attendance.mark'>);
}

it('drops a receipt after 30 days only if its marks all kept their own stamps', async () => {
  const [sam, event] = [await addStudent(admin), await addEvent(admin, '2026-10-14')];
  await markUnder('stamped', event, sam, { updatedAt: EARLIER });
  await markUnder('partly', event, sam, { updatedAt: EARLIER }, {});
  await markUnder('ahead', event, sam, { updatedAt: at('2027-10-14') });
  const edit = { params: { id: sam.id }, body: { grade: 9, updatedAt: EARLIER } };
  await admin.call('students.update', { ...edit, headers: { 'idempotency-key': 'edit' } });
  await pruneOnDay(30, -1);
  expect(await keys()).toEqual(['ahead', 'edit', 'partly', 'stamped']);
  await pruneOnDay(30);
  expect(await keys()).toEqual(['ahead', 'edit', 'partly']);
  await pruneOnDay(10_000);
  expect(await keys()).toEqual(['ahead', 'edit', 'partly']);
});

it('changes nothing when marks are repeated after their receipts have gone', async () => {
  const [sam, ava, twin] = [await addStudent(admin), await addStudent(admin), await addStudent(admin)];
  const event = await addEvent(admin, '2026-10-14');
  await mark(admin, event, [twin]);
  api.setNow(at('2026-10-14', '20:00'));
  const send = async () => {
    await markUnder('sam', event, sam, { updatedAt: at('2026-10-14') });
    await markUnder('ava', event, ava, { updatedAt: at('2026-10-14'), present: false });
  };
  await send();
  await mark(admin, event, [sam], { present: false });
  await admin.call('students.merge', { params: { id: ava.id }, body: { duplicateId: twin.id } });
  const before = await rowsOf('attendance');

  api.setNow(NOW + 60 * DAY_MS);
  await pruneOnDay(60);
  expect(await keys()).toEqual([]);
  await send();
  expect(await presentAt(admin, event)).toEqual([ava.id]);
  expect(await rowsOf('attendance')).toEqual(before);
});

it('drops the receipts of a deleted account, and keeps those of a deactivated one', async () => {
  const [leaving, resting] = [await admin.invite(), await admin.invite()];
  const body = { firstName: 'Zoe', lastName: 'Park' };
  for (const [key, member] of Object.entries({ leaving, resting }))
    await member.call('students.create', { body, headers: { 'idempotency-key': key } });
  await admin.call('staff.update', { params: { id: resting.staff.id }, body: { active: false } });
  await admin.call('staff.remove', { params: { id: leaving.staff.id } });
  await pruneOnDay(10_000);
  expect(await keys()).toEqual(['resting']);
});

it('drops a sign-in after 90 idle days, unless it has a phone to wipe', async () => {
  const [idle, deactivated] = [await admin.invite(), await admin.invite()];
  await admin.call('staff.update', { params: { id: deactivated.staff.id }, body: { active: false } });
  api.setNow(NOW + 90 * DAY_MS);
  await pruneOnDay(90);
  expect((await admin.send('students.list')).status).toBe(200);
  await pruneOnDay(90, 1);
  const left = (await rowsOf('sessions')).map((row) => row.staff_id);
  expect(left.sort()).toEqual([admin.staff.id, deactivated.staff.id].sort());
  expect((await idle.send('students.list')).body.code).toBe('unauthenticated');
  expect((await deactivated.send('students.list')).body.code).toBe('deactivated');
});

it('drops a link once it has expired', async () => {
  await admin.call('auth.invite', {
    body: { firstName: 'Val', lastName: 'Late', email: 'late@example.org' },
  });
  await pruneOnDay(7, -1);
  expect(await rowsOf('links')).toHaveLength(1);
  await pruneOnDay(7);
  expect(await rowsOf('links')).toEqual([]);
});

it('lifts no lock-out early, and forgets failed sign-ins after a day', async () => {
  const { email } = admin.staff;
  for (let tries = 0; tries < 10; tries++)
    await expect(signIn(api.url, email, 'a guess')).rejects.toThrow('401');
  await pruneOnDay(0, 15 * 60_000);
  await expect(signIn(api.url, email)).rejects.toThrow('429');
  await pruneOnDay(1);
  expect(await api.database.reader.selectFrom('sign_in_attempts').selectAll().execute()).toEqual([]);
});

it('is done by a running server, however much there is', async () => {
  const place = await emptyPlace(ENGINE);
  await opened(place, async ({ reader, write }) => {
    const stale = Array.from({ length: 1200 }, () => ({ key: randomUUID(), attempts: 1, since: 0 }));
    await write((queries) => queries.insertInto('sign_in_attempts').values(stale).execute());
    await processAt(place);
    const left = () => reader.selectFrom('sign_in_attempts').select('key').execute();
    await vi.waitFor(async () => expect(await left()).toHaveLength(0), 60_000);
  });
});
