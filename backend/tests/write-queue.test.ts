// The app's queue, client and clock against the real server over HTTP.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { DAY_MS } from '@ymd/core/calendar/days';
import { beforeEach, expect, test } from 'vitest';
import type { Write } from '../../mobile/services/sync/command';
import type { Member } from '../testing/client';
import { Phone } from './convergence/phone';
import { addEvent, addStudent, addStudents, at, presentAt, useServer } from './support';

const api = useServer();
let admin: Member;

beforeEach(async () => {
  api.faults.clear();
  admin = await api.signUp();
});

async function phoneOf(member: Member, skew = 0) {
  const phone = new Phone(member.session, {
    serverUrl: api.url,
    trueNow: () => api.server.clock(),
    newId: randomUUID,
  });
  phone.skew = skew;
  await phone.fetch('students.list');
  return phone;
}
const twoPhones = async () => [await phoneOf(admin), await phoneOf(await admin.invite({ role: 'admin' }))];
const setTime = (time: string) => api.setNow(at('2026-10-14', time));

/** Queues writes while the phone has no signal, then restarts it. */
function offline(phone: Phone, ...writes: Omit<Write, 'label'>[]) {
  phone.queue.add(writes.map((write) => ({ ...write, label: write.route })));
  phone.restart();
}

const edit = (id: string, body: Write['body']) => ({
  route: 'students.update' as const,
  params: { id },
  body,
});
const create = (id: string, more = {}) => ({
  route: 'students.create' as const,
  body: { id, firstName: 'Zoe', lastName: 'Park', ...more },
});
const marks = (event: { id: string }, people: { id: string }[], present = true) => ({
  route: 'attendance.mark' as const,
  params: { id: event.id },
  body: { marks: people.map(({ id }) => ({ personId: id, personType: 'student', present })) },
});
const read = (id: string) => admin.call('students.get', { params: { id } });
const ids = (people: { id: string }[]) => people.map(({ id }) => id).sort();

test.each([
  [0, 1],
  [1, 0],
])('edits to different fields are both kept when phone %i syncs first', async (...order) => {
  const { id } = await addStudent(admin);
  const phones = await twoPhones();
  setTime('19:00');
  offline(phones[0], edit(id, { phone: '2025550123' }));
  setTime('19:05');
  offline(phones[1], edit(id, { grade: 9 }));
  setTime('21:00');
  for (const which of order) await phones[which].queue.flush();
  expect(await read(id)).toMatchObject({ phone: '+12025550123', grade: 9 });
});

test('a mark made offline loses to a later un-mark, on the phone as on the server', async () => {
  const [sam, event] = [await addStudent(admin), await addEvent(admin, '2026-10-14')];
  const [a, b] = await twoPhones();
  setTime('19:05');
  offline(a, marks(event, [sam]));
  setTime('19:20');
  offline(b, marks(event, [sam], false));
  await b.queue.flush();
  setTime('21:00');
  await a.fetch('attendance.list', event.id);
  expect(a.shows('attendance.list', event.id)).toMatchObject([{ present: false }]);
  await a.queue.flush();
  expect(await presentAt(admin, event)).toEqual([]);
});

test('two phones that mark 1, 2, 3 and 3, 4, 5 make 5', async () => {
  const [students, event] = [await addStudents(admin, 5), await addEvent(admin, '2026-10-14')];
  const [a, b] = await twoPhones();
  offline(a, marks(event, students.slice(0, 3)));
  offline(b, marks(event, students.slice(2)));
  await Promise.all([a.queue.flush(), b.queue.flush()]);
  expect(await presentAt(admin, event)).toEqual(ids(students));
});

test.each(['before signing in', 'without a signal'])(
  'an edit from a phone set a year ahead %s loses to a later honest one',
  async (when) => {
    const { id } = await addStudent(admin);
    const wrong = await phoneOf(admin, when === 'before signing in' ? 365 * DAY_MS : 0);
    wrong.skew = 365 * DAY_MS;
    setTime('19:00');
    offline(wrong, edit(id, { grade: 7, notes: 'Plays drums' }));
    setTime('19:05');
    await admin.call('students.update', { params: { id }, body: { grade: 8 } });
    setTime('21:00');
    await wrong.queue.flush();
    expect(await read(id)).toMatchObject({ grade: 8, notes: 'Plays drums' });
  },
);

test('an edit from a phone set a year back without a signal still beats the value that it replaces', async () => {
  const { id } = await addStudent(admin, { grade: 7 });
  const phone = await phoneOf(admin);
  phone.skew = -365 * DAY_MS;
  setTime('19:00');
  offline(phone, edit(id, { grade: 8 }));
  await phone.queue.flush();
  expect((await read(id)).grade).toBe(8);
});

test('a create repeated after a lost reply makes 1 student', async () => {
  const phone = await phoneOf(admin);
  offline(phone, create(randomUUID()));
  api.faults.inject('loseReply', { match: /^POST/ });
  await phone.queue.flush();
  await phone.fetch('students.list');
  expect([phone.queue.state().pending.length, phone.shows('students.list').length]).toEqual([1, 1]);
  await phone.queue.flush();
  expect(phone.disk.size).toBe(0);
  expect((await admin.call('students.list')).items).toHaveLength(1);
});

test('marks added to a batch whose reply was lost are not mistaken for its repeat', async () => {
  const [students, event] = [await addStudents(admin, 3), await addEvent(admin, '2026-10-14')];
  const phone = await phoneOf(admin);
  offline(phone, marks(event, students.slice(0, 1)));
  api.faults.inject('loseReply', { match: /^PUT/ });
  await phone.queue.flush();
  offline(phone, marks(event, students.slice(1)));
  await phone.queue.flush();
  expect(await presentAt(admin, event)).toEqual(ids(students));
});

test('writes to an erased student, and a mark for a stranger, are refused and cost the others nothing', async () => {
  const [[erased, ...others], event] = [await addStudents(admin, 4), await addEvent(admin, '2026-10-14')];
  const phone = await phoneOf(admin);
  offline(phone, edit(erased.id, { grade: 9 }), marks(event, [erased, { id: randomUUID() }, ...others]));
  await admin.call('students.remove', { params: { id: erased.id } });
  await phone.queue.flush();
  phone.restart();
  expect(phone.queue.state().unsent.map(({ refusal }) => refusal?.status)).toEqual([410, 410, 422]);
  expect(await presentAt(admin, event)).toEqual(ids(others));
  expect(ids((await admin.call('students.list')).items)).toEqual(ids(others));
});

test('a refused create holds only the writes that name it, and discarding it takes those along', async () => {
  const [sam, event, zoe] = [
    await addStudent(admin),
    await addEvent(admin, '2026-10-14'),
    { id: randomUUID() },
  ];
  const phone = await phoneOf(admin);
  offline(phone, create(zoe.id, { phone: '555-1234' }), marks(event, [zoe, sam]));
  await phone.queue.flush();
  const { refused, unsent } = phone.queue.state();
  expect(refused).toMatchObject([
    { body: { phone: '555-1234' }, refusal: { message: 'Check phone number' } },
  ]);
  expect(unsent).toHaveLength(2);
  expect(await presentAt(admin, event)).toEqual([sam.id]);
  phone.queue.discard(refused);
  expect(phone.disk.size).toBe(0);
});

test('a mark for a first-timer who was merged before the phone heard back lands on the survivor', async () => {
  const [sam, event, zoe] = [
    await addStudent(admin),
    await addEvent(admin, '2026-10-14'),
    { id: randomUUID() },
  ];
  const phone = await phoneOf(admin);
  offline(phone, create(zoe.id), marks(event, [zoe]));
  api.faults.inject('loseReply', { match: /^POST/ });
  await phone.queue.flush();
  await admin.call('students.merge', { params: { id: sam.id }, body: { duplicateId: zoe.id } });
  await phone.queue.flush();
  expect(await presentAt(admin, event)).toEqual([sam.id]);
});

test.each(['drop', 'portal', { status: 408 }, { status: 429 }, { status: 500 }, { status: 503 }] as const)(
  'a write that meets %j is kept, and tried again ever more slowly',
  async (fault) => {
    const phone = await phoneOf(admin);
    offline(phone, create(randomUUID()));
    api.faults.inject(fault, { times: 8 });
    const delays = [];
    for (let tries = 0; tries < 8; tries++) {
      await phone.queue.flush();
      delays.push(phone.retryTimer!.delayMs / 1000);
    }
    expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
    await phone.retryTimer!.run();
    expect((await admin.call('students.list')).items).toHaveLength(1);
  },
);

test('a write that always fails on the server blocks only writes about the same record', async () => {
  const [one, two] = await addStudents(admin, 2);
  const phone = await phoneOf(admin);
  offline(phone, edit(one.id, { grade: 7 }), edit(one.id, { grade: 8 }), edit(two.id, { grade: 9 }));
  api.faults.inject({ status: 500 }, { match: new RegExp(`^PATCH .*${one.id}`) });
  await phone.queue.flush();
  expect([(await read(one.id)).grade, (await read(two.id)).grade]).toEqual([null, 9]);
});

test('requests that meet an expired token share one refresh, and an unchanged list is not sent again', async () => {
  await addStudent(admin);
  const phone = await phoneOf(admin);
  const before = phone.shows('students.list');
  setTime('19:00');
  api.faults.seen.length = 0;
  await Promise.all(
    (['students.list', 'events.list', 'schools.list'] as const).map((list) => phone.fetch(list)),
  );
  expect(api.faults.seen.filter((line) => line === 'POST /auth/refresh')).toHaveLength(1);
  expect(phone.shows('students.list')).toBe(before);
});

test('a queue saved by the first release opens and replays, and a newer version’s write is left alone', async () => {
  const saved = JSON.parse(readFileSync(new URL('fixtures/write-queue-1.json', import.meta.url), 'utf8'));
  const phone = await phoneOf(admin);
  for (const command of saved) phone.disk.set(command.id, JSON.stringify(command));
  phone.disk.set('newer', '{"version":99}');
  phone.restart();
  expect(phone.queue.state().unsent).toHaveLength(saved.length);
  await phone.queue.flush();

  expect(phone.queue.state().unsent.map(({ label }) => label)).toEqual([
    'Add Ben Ortiz',
    'Mark Ben Ortiz present at Youth night',
  ]);
  phone.queue.retry(phone.queue.state().refused);
  await phone.queue.flush();
  expect([...phone.disk.keys()]).toEqual(['newer']);

  const [zoe] = (await admin.call('students.list')).items.filter(({ firstName }) => firstName === 'Zoe');
  expect(zoe).toMatchObject({
    grade: 10,
    createdAt: '2026-10-08T00:01:00.000Z',
    photoKey: expect.any(String),
  });
  expect((await admin.call('events.list')).items).toMatchObject([
    { name: 'Youth night', studentsPresent: 2 },
  ]);
  expect((await admin.call('parents.list')).items).toMatchObject([{ firstName: 'Dana', studentIds: [] }]);
  expect((await admin.call('schools.list')).items).toEqual([]);
  expect((await admin.call('moments.list')).items).toMatchObject([
    { body: 'Asked about camp', studentIds: [zoe.id] },
  ]);
});
