import { afterEach, expect, test, vi } from 'vitest';
import { RecordTable } from '../src/db/records';
import type { Member } from '../testing/client';
import { everything, importHistory, importRoster, lines, rosterOf, undo } from './importSupport';
import { addEvent, addStudent, mark, presentAt, useServer } from './support';

const api = useServer();
afterEach(() => void vi.restoreAllMocks());

const ROSTER = lines(
  'Name,Grade,School,Phone,Parent,Parent phone,Parent email',
  'Ivy Lund,9,Ridge High,,Kay Lund,312-555-0190,kay@example.org',
  'Jo Kerr,8,Ridge High,312-555-0102,Kay Lund,312-555-0190,',
  'Mo Nash,,,,Pam Nash,,',
);
const HISTORY = lines(
  'Name,Date,Event',
  'Ivy Lund,2026-07-01,Midweek',
  'Jo Kerr,2026-09-02,Gathering',
  'Mo Nash,2026-09-02,Gathering',
  'Quin New,2026-09-09,Midweek',
);

/** A ministry in which both files match some records, fill some blanks and join an event. */
async function established() {
  const admin = await api.signUp();
  const jo = await addStudent(admin, { firstName: 'Jo', lastName: 'Kerr', alreadyAttending: true });
  const own = await addStudent(admin);
  await admin.call('parents.create', { body: { firstName: 'Kay', lastName: 'Lund', phone: '312-555-0190' } });
  const event = await addEvent(admin, '2026-09-02');
  await mark(admin, event, [own]);
  return { admin, jo, own, event };
}

test('undoing imports, newest first, leaves the ministry as it was, and the files can go in again', async () => {
  const { admin, jo } = await established();
  const earlier = await addEvent(admin, '2026-09-16');
  await mark(admin, earlier, [jo]);
  const grades = async () =>
    (await admin.call('stats.event', { params: { id: earlier.id } })).grade.map(({ key }) => key);
  const before = await everything(admin);
  const roster = await importRoster(admin, ROSTER);
  expect(await grades()).toEqual([8]);
  const between = await everything(admin);
  const history = await importHistory(admin, HISTORY);
  expect((await admin.call('imports.list')).items).toMatchObject([
    { id: history.id, kind: 'attendance' },
    { id: roster.id, created: roster.created },
  ]);

  expect((await undo(admin, roster)).body).toMatchObject({
    code: 'import_in_use',
    message: expect.stringContaining('Ivy Lund was marked present'),
  });
  expect((await undo(admin, history)).status).toBe(204);
  expect(await everything(admin)).toEqual(between);
  expect((await undo(admin, roster)).status).toBe(204);
  expect(await everything(admin)).toEqual(before);
  expect(await grades()).toEqual([null]);

  expect((await undo(admin, roster)).status).toBe(410);
  expect((await admin.call('imports.list')).items).toEqual([]);
  expect(await importRoster(admin, ROSTER)).toMatchObject({
    created: roster.created,
    linked: roster.linked,
    filled: roster.filled,
  });
});

test('what someone has since edited or marked on their own records stays', async () => {
  const { admin, jo, own, event } = await established();
  const roster = await importRoster(admin, ROSTER);
  const history = await importHistory(admin, HISTORY);
  api.setNow('2026-10-14T17:05:00Z');
  await admin.call('students.update', { params: { id: jo.id }, body: { grade: 10 } });
  await mark(admin, event, [jo]);
  for (const done of [history, roster]) expect((await undo(admin, done)).status).toBe(204);
  expect((await rosterOf(admin))[0]).toMatchObject({ firstName: 'Jo', grade: 10, phone: null, school: null });
  expect(await presentAt(admin, event)).toEqual([jo.id, own.id].sort());
});

type Ids = Record<'ivy' | 'own' | 'school' | 'series' | 'event', string>;
const LATER_WORK: [
  reason: string,
  file: 'roster' | 'history',
  work: (admin: Member, ids: Ids) => Promise<unknown>,
][] = [
  [
    'Ivy Lund was edited',
    'roster',
    (admin, { ivy }) => admin.call('students.update', { params: { id: ivy }, body: { notes: 'Vegan' } }),
  ],
  [
    'Ivy Lund has a moment',
    'roster',
    (admin, { ivy }) => admin.call('moments.create', { body: { studentIds: [ivy], body: 'Talked' } }),
  ],
  [
    'was texted or called',
    'roster',
    (admin, { ivy }) => admin.call('contacts.create', { body: { studentIds: [ivy], channel: 'call' } }),
  ],
  [
    'was added to a group',
    'roster',
    (admin, { ivy }) =>
      admin.call('groups.create', { body: { name: 'Band', type: 'managed', memberIds: [ivy] } }),
  ],
  [
    'was connected',
    'roster',
    (admin, { ivy }) => admin.call('connections.create', { body: { studentId: ivy } }),
  ],
  [
    'was linked to Ivy',
    'roster',
    (admin, { ivy }) =>
      admin.call('parents.create', { body: { firstName: 'Lee', lastName: 'Lund', studentIds: [ivy] } }),
  ],
  [
    'was merged',
    'roster',
    (admin, { ivy, own }) =>
      admin.call('students.merge', { params: { id: ivy }, body: { duplicateId: own } }),
  ],
  [
    'was given a school',
    'roster',
    (admin, { own, school }) =>
      admin.call('students.update', { params: { id: own }, body: { schoolId: school } }),
  ],
  [
    'filled in by a later import',
    'roster',
    (admin) => importRoster(admin, lines('Name,Email', 'Ivy Lund,ivy@example.org')),
  ],
  [
    '“Ridge” has a rule',
    'roster',
    (admin, { school }) =>
      admin.call('groups.create', {
        body: { name: 'Ridge', type: 'smart', rules: [{ field: 'schoolId', op: 'eq', value: school }] },
      }),
  ],
  [
    'Sam Student was marked present at “Midweek” on 2026-07-01',
    'history',
    (admin, { event, own }) => mark(admin, { id: event }, [{ id: own }]),
  ],
  [
    'someone was marked present',
    'history',
    (admin, { event }) => mark(admin, { id: event }, [admin.staff], { personType: 'staff' }),
  ],
  [
    'was put in a series',
    'history',
    (admin, { series }) => addEvent(admin, '2026-10-21', { seriesId: series }),
  ],
];

test.each(LATER_WORK)('Undo refuses, saying “%s”', async (reason, file, work) => {
  const admin = await api.signUp();
  const own = await addStudent(admin);
  const done = await (file === 'roster' ? importRoster(admin, ROSTER) : importHistory(admin, HISTORY));
  const first = async (things: 'students' | 'schools' | 'series' | 'events') =>
    (await admin.call(`${things}.list`)).items[0]?.id as string;
  const event = await first('events');
  const series = (await admin.call('events.list')).items[0]?.seriesId as string;
  await work(admin, {
    ivy: await first('students'),
    own: own.id,
    school: await first('schools'),
    series,
    event,
  });
  const before = await everything(admin);
  const { status, body } = await undo(admin, done);
  expect([status, body.message]).toEqual([409, expect.stringContaining(reason)]);
  expect(await everything(admin)).toEqual(before);
});

test('a failure halfway leaves nothing behind', async () => {
  const { admin } = await established();
  const before = await everything(admin);
  // The import's own record is written after its students, events and marks.
  const full = Object.assign(new Error('disk'), { code: 'SQLITE_FULL' });
  const create = vi.spyOn(RecordTable.prototype, 'create').mockRejectedValueOnce(full);
  await expect(importHistory(admin, HISTORY)).rejects.toThrow(/answered 5/);
  expect(create.mock.calls).toMatchObject([[{ summary: { created: { marks: 4 } } }]]);
  expect(await everything(admin)).toEqual(before);
  expect((await admin.call('imports.list')).items).toEqual([]);
});

test('only the ministry’s own admin can import, undo or export, and each is logged', async () => {
  const admin = await api.signUp();
  const done = await importRoster(admin, ROSTER);
  const staff = await admin.invite({
    permissions: { editStudents: true, manageEvents: true, manageGroups: true },
  });
  await expect(importRoster(staff, ROSTER)).rejects.toThrow(/403/);
  expect([(await undo(staff, done)).status, (await staff.send('ministry.export')).status]).toEqual([
    403, 403,
  ]);
  expect((await undo(await api.signUp(), done)).status).toBe(404);
  await admin.send('ministry.export');
  await undo(admin, done);
  const actions = (await admin.call('audit.list')).items.map(({ action }) => action);
  expect(actions.filter((action) => action !== 'invite')).toEqual(['importUndone', 'export', 'import']);
});
