import { DAY_MS } from '@ymd/core/calendar/days';
import { afterEach, expect, test, vi } from 'vitest';
import { HeldBackEvents } from '../src/db/heldBack';
import { Lookups } from '../src/db/lookups';
import { prune } from '../src/db/prune';
import { RecordTable } from '../src/db/records';
import { Stores } from '../src/db/stores';
import { prepareHistory } from '../src/services/imports/imports';
import type { Member } from '../testing/client';
import { everything, importHistory, lines, undo } from './importSupport';
import { addEvent, addStudent, mark, useServer } from './support';

const api = useServer();
const endings: (() => Promise<unknown>)[] = [];
afterEach(async () => {
  vi.restoreAllMocks();
  for (const end of endings.splice(0)) await end();
});

const HISTORY = lines(
  'Name,Date,Event',
  'Jo Kerr,2026-09-02,Midweek',
  'Ivy Lund,2026-09-02,Midweek',
  'Jo Kerr,2026-09-09,Midweek',
  'Quin New,2026-09-09,Midweek',
  'Rae New,2026-09-16,Midweek',
  'Ivy Lund,2026-10-07,Gathering',
);

async function established() {
  const admin = await api.signUp();
  const jo = await addStudent(admin, { firstName: 'Jo', lastName: 'Kerr' });
  const ivy = await addStudent(admin, { firstName: 'Ivy', lastName: 'Lund', grade: 9 });
  const twin = await addStudent(admin, { firstName: 'Joanna', lastName: 'Kerr', grade: 7 });
  return { admin, jo, ivy, twin, event: await addEvent(admin, '2026-10-07') };
}

/** The ministry as a process that has never read it would see it. */
async function freshStore({ staff }: Member) {
  const sessions = api.database.reader.selectFrom('sessions').select('id').where('staff_id', '=', staff.id);
  const caller = await new Lookups(api.database).caller(staff.ministryId, (await sessions.execute())[0]!.id);
  return new Stores(api.database, api.server.clock).read(caller!.state);
}

/** Writes the file's marks ahead, and gives the function that finishes the import. */
async function begin(admin: Member) {
  const asking = {
    server: api.server,
    actor: admin.staff,
    store: await freshStore(admin),
    query: {},
    atEnd: (work: () => Promise<unknown>) => void endings.push(work),
  };
  const finish = await prepareHistory(asking, Buffer.from(HISTORY), {});
  return () => api.server.stores.write(admin.staff.ministryId, (store) => finish({ store }));
}

/** Every stored mark, seen or not, in terms that two ministries can share. */
async function storedMarks({ staff }: Member) {
  const rows = await api.database.reader
    .selectFrom('attendance as a')
    .innerJoin('events as e', 'e.id', 'a.event_id')
    .leftJoin('students as s', 's.id', 'a.person_id')
    .leftJoin('series', 'series.id', 'e.series_id')
    .select([
      'e.start_at',
      'series.name',
      's.first_name',
      's.seat as own_seat',
      'a.seat',
      'a.grade',
      'a.present',
    ])
    .where('a.ministry_id', '=', staff.ministryId)
    .execute();
  return rows.map((row) => JSON.stringify(row)).sort();
}

test('marks written ahead are seen by nobody until the import finishes', async () => {
  const { admin } = await established();
  const before = await everything(admin);
  const finish = await begin(admin);
  expect(await storedMarks(admin)).toHaveLength(5);
  expect(await everything(admin)).toEqual(before);
  expect((await (await freshStore(admin)).snapshot()).gatherings).toHaveLength(1);

  await finish();
  const present = (await admin.call('events.list')).items.map(({ studentsPresent }) => studentsPresent);
  expect(present.sort()).toEqual([1, 1, 2, 2]);
});

type Ministry = Awaited<ReturnType<typeof established>>;
const MEANWHILE: Record<string, (ministry: Ministry) => Promise<unknown>> = {
  'a mark': ({ admin, event, jo }) => mark(admin, event, [jo]),
  'an absence': ({ admin, event, ivy }) => mark(admin, event, [ivy], { present: false }),
  'a new grade': ({ admin, jo }) =>
    admin.call('students.update', { params: { id: jo.id }, body: { grade: 8 } }),
  'a new student': ({ admin }) => addStudent(admin),
  'a student of the file added by hand': ({ admin }) =>
    addStudent(admin, { firstName: 'Quin', lastName: 'New' }),
  'an erasure': ({ admin, ivy }) => admin.call('students.remove', { params: { id: ivy.id } }),
  'a merge': ({ admin, jo, twin }) =>
    admin.call('students.merge', { params: { id: twin.id }, body: { duplicateId: jo.id } }),
  'an event of the file added by hand': ({ admin }) => addEvent(admin, '2026-09-02', { name: 'Midweek' }),
  'the same import': ({ admin }) => importHistory(admin, HISTORY),
};

test.each(Object.entries(MEANWHILE))(
  'an import that meets %s ends as if it had begun after',
  async (_, act) => {
    const [during, after] = [await established(), await established()];
    const finish = await begin(during.admin);
    await act(during);
    await act(after);
    const { id, ...expected } = await importHistory(after.admin, HISTORY);
    expect(await finish()).toMatchObject(expected);
    expect(await storedMarks(during.admin)).toEqual(await storedMarks(after.admin));
    const trend = async ({ admin }: Ministry) =>
      (await admin.call('stats.trends', { query: { weeks: '12' } })).points;
    expect(await trend(during)).toEqual(await trend(after));
  },
);

test.each(['a new grade', 'a merge'])('%s leaves rolls that are held back out of sight', async (what) => {
  const ministry = await established();
  await begin(ministry.admin);
  await MEANWHILE[what]!(ministry);
  const rolls = api.database.reader.selectFrom('rolls').where('ministry_id', '=', ministry.jo.ministryId);
  expect(await rolls.select('rev').execute()).toEqual([{ rev: 0 }, { rev: 0 }, { rev: 0 }]);
});

test('an import that fails clears what it wrote ahead, and not what another waits for', async () => {
  const { admin } = await established();
  await begin(admin);
  vi.spyOn(RecordTable.prototype, 'create').mockRejectedValueOnce(new Error('disk'));
  await expect(importHistory(admin, HISTORY)).rejects.toThrow(/answered 500/);
  expect(await storedMarks(admin)).toHaveLength(5);
});

test('a repeat after an undo writes nothing ahead', async () => {
  const { admin } = await established();
  const request = { file: { name: 'history.csv', bytes: HISTORY }, headers: { 'idempotency-key': 'once' } };
  await undo(admin, await admin.call('imports.attendance', request));
  const add = vi.spyOn(HeldBackEvents.prototype, 'add');
  expect((await admin.send('imports.attendance', request)).status).toBe(410);
  expect(add).not.toHaveBeenCalled();
});

test('what a killed import wrote ahead is pruned after a day', async () => {
  const { admin, event, jo } = await established();
  await mark(admin, event, [jo]);
  await begin(admin);
  await prune(api.database, api.server.clock() + DAY_MS - 1);
  expect(await storedMarks(admin)).toHaveLength(6);
  await prune(api.database, api.server.clock() + DAY_MS);
  expect(await storedMarks(admin)).toHaveLength(1);
});

test('an undone import’s events are gone at once, even if deleting their marks fails', async () => {
  const { admin, jo } = await established();
  const before = await everything(admin);
  const done = await importHistory(admin, HISTORY);
  const event = (await admin.call('events.list')).items.find(({ name }) => name === 'Midweek')!;
  vi.spyOn(HeldBackEvents.prototype, 'discard').mockRejectedValueOnce(new Error('power cut'));
  expect((await undo(admin, done)).status).toBe(204);

  expect(await storedMarks(admin)).toHaveLength(5);
  expect(await everything(admin)).toEqual(before);
  expect((await (await freshStore(admin)).snapshot()).gatherings).toHaveLength(1);
  const params = { id: event.id };
  await expect(mark(admin, event, [jo])).rejects.toThrow(/answered 410/);
  for (const reply of [
    await admin.send('events.get', { params }),
    await admin.send('attendance.list', { params }),
    await admin.send('events.update', { params, body: { name: 'Back again' } }),
  ])
    expect(reply.status).toBe(410);

  await undo(admin, await importHistory(admin, HISTORY));
  expect(await storedMarks(admin)).toEqual([]);
});
