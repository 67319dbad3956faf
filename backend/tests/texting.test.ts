import { expect, test } from 'vitest';
import { type Member, signUp } from '../testing/client';
import { addStudent, useServer } from './support';

const api = useServer();
const ids = (records: { id: string }[]) => records.map(({ id }) => id);

async function groupOf(admin: Member, phones: (string | null)[]) {
  const students = [];
  for (const [at, phone] of phones.entries())
    students.push(await addStudent(admin, { lastName: `Student ${at}`, phone }));
  const body = { name: 'Band', type: 'managed' as const, memberIds: ids(students) };
  return { students, params: { id: (await admin.call('groups.create', { body })).id } };
}

test('a group of 4 with one student lacking a phone has 3 numbers and 1 skipped', async () => {
  const admin = await signUp(api.url);
  const { students, params } = await groupOf(admin, ['2025550101', '2025550102', '2025550103', null]);
  const reach = await admin.call('recipients.ofGroup', { params });
  expect(reach).toEqual({
    recipients: [0, 1, 2].map((at) => ({ phone: `+1202555010${at + 1}`, studentIds: [students[at]!.id] })),
    skipped: [{ studentId: students[3]!.id, reason: 'noPhone' }],
  });
  expect(await admin.call('recipients.ofStudents', { body: { studentIds: ids(students) } })).toEqual(reach);
});

test('a parent of two is listed once, until "Do not text" is switched on', async () => {
  const admin = await signUp(api.url);
  const { students, params } = await groupOf(admin, ['2025550101', null]);
  const studentIds = ids(students);
  const parent = await admin.call('parents.create', {
    body: { firstName: 'Pat', lastName: 'Cole', phone: '(202) 555-0101', studentIds },
  });
  const both = { recipients: [{ phone: '+12025550101', studentIds }], skipped: [] };
  expect(await admin.call('recipients.ofGroup', { params, query: { audience: 'parents' } })).toEqual(both);
  expect(await admin.call('recipients.ofStudents', { body: { studentIds, audience: 'both' } })).toEqual(both);
  expect(
    await admin.call('recipients.ofStudents', { query: { audience: 'both' }, body: { studentIds } }),
  ).toEqual(both);

  await admin.call('parents.update', { params: { id: parent.id }, body: { doNotText: true } });
  expect(await admin.call('recipients.ofGroup', { params })).toEqual({
    recipients: [],
    skipped: [
      { studentId: studentIds[0], reason: 'doNotText' },
      { studentId: studentIds[1], reason: 'noPhone' },
    ],
  });
});

test('an archived student leaves the group’s numbers, and a merged one is reached through the survivor', async () => {
  const admin = await signUp(api.url);
  const { students, params } = await groupOf(admin, ['2025550101', null, '2025550103']);
  const [kept, duplicate, archived] = ids(students) as [string, string, string];
  await admin.call('students.update', { params: { id: archived }, body: { active: false } });
  await admin.call('students.merge', { params: { id: kept }, body: { duplicateId: duplicate } });
  const reach = { recipients: [{ phone: '+12025550101', studentIds: [kept] }], skipped: [] };
  expect(await admin.call('recipients.ofGroup', { params })).toEqual(reach);
  expect(await admin.call('recipients.ofStudents', { body: { studentIds: [duplicate] } })).toEqual(reach);
});

test('recipients, templates and logging a text need sendTexts, and logging a call does not', async () => {
  const admin = await signUp(api.url);
  const { students, params } = await groupOf(admin, ['2025550101']);
  const studentIds = ids(students);
  const statuses = async (member: Member) =>
    [
      await member.send('recipients.ofGroup', { params }),
      await member.send('recipients.ofStudents', { body: { studentIds } }),
      await member.send('templates.list'),
      await member.send('contacts.create', { body: { studentIds, channel: 'text' } }),
      await member.send('contacts.create', { body: { studentIds, channel: 'call' } }),
    ].map(({ status }) => status);
  expect(await statuses(await admin.invite())).toEqual([403, 403, 403, 403, 201]);
  expect(await statuses(await admin.invite({ permissions: { sendTexts: true } }))).toEqual([
    200, 200, 200, 201, 201,
  ]);
});

test('another ministry’s group and students give no numbers', async () => {
  const { students, params } = await groupOf(await signUp(api.url), ['2025550101']);
  const outsider = await signUp(api.url);
  expect((await outsider.send('recipients.ofGroup', { params })).status).toBe(404);
  expect((await outsider.send('recipients.ofStudents', { body: { studentIds: ids(students) } })).status).toBe(
    422,
  );
});

test('an unknown audience or merge field is refused by name', async () => {
  const admin = await signUp(api.url);
  const { params } = await groupOf(admin, []);
  expect(
    await admin.send('recipients.ofGroup', { params, query: { audience: 'staff' as never } }),
  ).toMatchObject({
    status: 422,
    body: { field: 'audience', message: 'Choose students, parents or both' },
  });
  expect(await admin.send('templates.create', { body: { name: 'Hi', body: 'Hi {nickname}' } })).toMatchObject(
    {
      status: 422,
      body: { field: 'body', message: expect.stringContaining('{nickname} is not a merge field') },
    },
  );
});
