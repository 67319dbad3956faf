// Three real server processes on one database.
import { LIMITS } from '@ymd/core/contract/limits';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import type { Database } from '../src/db/database';
import { MIGRATIONS, versionOf } from '../src/db/migrate';
import { openPostgres } from '../src/db/postgres';
import { Client, type Member, PASSWORD, signUp } from '../testing/client';
import { type ServerProcess, startProcess } from '../testing/command';
import { createTestDatabase, type TestDatabase } from '../testing/databases';
import { startRollCall } from './crashes/rollCall';
import { addStudent, mark } from './support';

let place: TestDatabase;
let database: Database;
const servers: ServerProcess[] = [];
let urls: string[];

/** Holds a lock until all three processes wait for one, so that they race on a machine of any speed. */
async function race<Result>(lock: string, start: (index: number) => Promise<Result>) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let racing: Promise<Result[]> | undefined;
  await database.write(async (queries) => {
    await sql.raw(`savepoint gate; ${lock}`).execute(queries);
    racing = Promise.all([0, 1, 2].map(start));
    await vi.waitFor(
      async () => expect((await waiting.execute(database.reader)).rows).toHaveLength(3),
      100_000,
    );
    await sql`rollback to gate`.execute(queries);
  });
  return racing!;
}

const statuses = (replies: { status: number }[]) => replies.map(({ status }) => status).sort();
/** The same person, at another process. */
const via = (index: number, member?: Member) => new Client(urls[index % 3], member?.accessToken);

beforeAll(async () => {
  place = await createTestDatabase();
  database = openPostgres(place.env.DATABASE_URL!);
  const start = async () => void servers.push(await startProcess(place.env));
  await race('create table migrations (version integer)', start);
  urls = servers.map(({ url }) => url);
});

afterAll(async () => {
  await Promise.all(servers.map(({ stop }) => stop('SIGKILL')));
  await database.close();
  await place.remove();
});

it('migrate once when they start together, and share one signing key', async () => {
  expect(await versionOf(database.reader)).toBe(MIGRATIONS.length);
  const admin = await signUp(urls[0]);
  for (const index of [1, 2]) expect((await via(index, admin).send('students.list')).status).toBe(200);
});

it('keep rolls equal to a recount under writes to one event from all sides', async () => {
  const rollCall = await startRollCall(urls[0]);
  const busy = () => rollCall.statuses.length < 200;
  // Reading meanwhile makes each process advance its snapshot in many small steps.
  const reading = urls.map(async (url) => {
    while (busy()) await rollCall.adminAt(url).call('stats.event', { params: { id: rollCall.event.id } });
  });
  await Promise.all([rollCall.run(urls, busy), ...reading]);
  expect(new Set(rollCall.statuses)).toEqual(new Set([200, 201]));
  for (const url of urls) await rollCall.check(url, database);
});

it('import one file once when all three are sent it, though each may discard what another wrote ahead', async () => {
  const admin = await signUp(urls[0]);
  const { ministryId } = admin.staff;
  const dates = [8, 7, 6, 5, 4, 3, 2, 1].map((weeks) =>
    new Date(Date.now() - weeks * 7 * 864e5).toISOString().slice(0, 10),
  );
  const rows = Array.from({ length: 500 }, (_, n) => `Sam Number${n}${',x'.repeat(8)}`);
  const bytes = [`Name,${dates}`, ...rows].join('\n');
  const replies = await race(`select from ministries where id = '${ministryId}' for update`, (index) =>
    via(index, admin).send('imports.attendance', { file: { name: 'history.csv', bytes } }),
  );
  expect(statuses(replies)).toEqual([201, 201, 201]);
  expect(replies.map(({ body }) => body.created.marks).sort()).toEqual([0, 0, 4000]);
  for (const index of [0, 1, 2]) {
    const { items } = await via(index, admin).call('events.list');
    expect(items.map(({ studentsPresent }) => studentsPresent)).toEqual(Array(8).fill(500));
  }
  const marks = database.reader.selectFrom('attendance').select('seat').where('ministry_id', '=', ministryId);
  expect(await marks.execute()).toHaveLength(4000);
});

it('each read what another has just written, erased or revoked', async () => {
  const { adminAt, event } = await startRollCall(urls[0]);
  const seen = () =>
    Promise.all(
      urls.map(adminAt).map(async (admin) => {
        const [students, events] = [await admin.call('students.list'), await admin.call('events.list')];
        return [students.items.length, events.items[0].studentsPresent];
      }),
    );
  for (const [round, admin] of urls.map(adminAt).entries()) {
    const student = await addStudent(admin);
    expect(await seen()).toEqual(Array(3).fill([1, round]));
    await mark(admin, event, [student]);
    expect(await seen()).toEqual(Array(3).fill([1, round + 1]));
    await admin.call('students.remove', { params: { id: student.id } });
    expect(await seen()).toEqual(Array(3).fill([0, round + 1]));
  }
  const volunteer = await adminAt(urls[0]).invite();
  await via(1, volunteer).call('students.list');
  await adminAt(urls[2]).call('staff.update', {
    params: { id: volunteer.staff.id },
    body: { active: false },
  });
  expect((await via(1, volunteer).send('students.list')).body.code).toBe('deactivated');
});

it('make a write once when all three are sent it', async () => {
  const admin = await signUp(urls[0]);
  const request = { body: { firstName: 'Zoe', lastName: 'Park' }, headers: { 'idempotency-key': 'once' } };
  const made = await race('lock table students in share mode', (index) =>
    via(index, admin).call('students.create', request),
  );
  expect(made).toEqual(Array(3).fill(made[0]));
  expect((await admin.call('students.list')).items).toHaveLength(1);
});

it('let a link be used once', async () => {
  const person = { firstName: 'Val', lastName: 'Volunteer', email: 'val@example.org' };
  const { token } = await (await signUp(urls[0])).call('auth.invite', { body: person });
  const replies = await race('lock table links in share mode', (index) =>
    via(index).send('auth.verifyLink', { body: { token } }),
  );
  expect(statuses(replies)).toEqual([200, 401, 401]);
});

it('keep the last admin when three step down at once', async () => {
  const first = await signUp(urls[0]);
  const admins = [first, await first.invite({ role: 'admin' }), await first.invite({ role: 'admin' })];
  const replies = await race('lock table staff in share mode', (index) =>
    via(index, admins[index]).send('staff.update', {
      params: { id: admins[index].staff.id },
      body: { role: 'staff' },
    }),
  );
  expect(statuses(replies)).toEqual([200, 200, 409]);
  expect((await first.call('staff.list')).items.filter(({ role }) => role === 'admin')).toHaveLength(1);
});

it('allow 10 guesses at a password between them', async () => {
  const { email } = (await signUp(urls[0])).staff;
  const attempt = (index: number, password: string) =>
    via(index).send('auth.login', { body: { email, password } });
  const guesses = await Promise.all(
    Array.from({ length: 30 }, (_, index) => attempt(index, `guess ${index}`)),
  );
  expect(statuses(guesses).filter((status) => status !== 429)).toEqual(Array(LIMITS.failedSignIns).fill(401));
  for (const index of [0, 1, 2]) expect((await attempt(index, PASSWORD)).status).toBe(429);
});

it('give one successor for a refresh token, and refuse the old one once that is used', async () => {
  const old = (await signUp(urls[0])).session.refreshToken;
  const refresh = (index: number, refreshToken: string) =>
    via(index).send('auth.refresh', { body: { refreshToken } });
  const replies = await race('lock table sessions in share mode', (index) => refresh(index, old));
  const next = replies[0].body.refreshToken;
  expect(next).not.toBe(old);
  expect(replies.map(({ status, body }) => [status, body.refreshToken])).toEqual(Array(3).fill([200, next]));
  expect((await refresh(1, next)).status).toBe(200);
  for (const index of [0, 1, 2]) expect((await refresh(index, old)).status).toBe(401);
});

it('log no failure, and stop with 0', async () => {
  for (const { stop, errors } of servers) expect([await stop(), errors()]).toEqual([0, '']);
});
