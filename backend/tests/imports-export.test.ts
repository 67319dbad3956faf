import { randomUUID } from 'node:crypto';
import { isoDay, parseDay } from '@ymd/core/calendar/days';
import { attendanceFiles } from '@ymd/core/imports/exportAttendance';
import { ExampleMinistry } from '@ymd/core/testing/example';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import type { Member } from '../testing/client';
import { importHistory, importRoster, NOTHING, rosterOf } from './importSupport';
import { addEvent, addStudent, at, mark, useServer } from './support';

const api = useServer();

const exported = async (admin: Member) => unzipSync((await admin.send('ministry.export')).bytes);

test('the export holds every kind of record, private moments and photos included, and runs no formula', async () => {
  const admin = await api.signUp();
  const leader = await admin.invite({ firstName: 'Lena' });
  const student = await addStudent(admin, { firstName: '=Eve', lastName: 'Hart' });
  const studentIds = [student.id];
  const jpeg = Buffer.from('ffd8ffe000104a464946', 'hex');
  await api.server.stores.write(student.ministryId, async (store) => {
    const photoKey = randomUUID();
    await store.photos.put(student.id, photoKey, jpeg);
    await store.students.update(student.id, { photoKey });
  });
  await mark(admin, await addEvent(admin, '2026-10-07', { location: 'The barn' }), [leader.staff], {
    personType: 'staff',
  });
  await leader.call('moments.create', {
    body: { studentIds, body: 'A private word', visibility: 'private' },
  });
  await admin.call('parents.create', { body: { firstName: 'Nora', lastName: 'Hart', studentIds } });
  await admin.call('connections.create', { body: { studentId: student.id } });
  await admin.call('contacts.create', { body: { studentIds, channel: 'call' } });
  await admin.call('templates.create', { body: { name: 'Hello', body: 'Hi {first_name}' } });
  const group = await admin.call('groups.create', {
    body: { name: 'Band', type: 'managed', memberIds: studentIds },
  });
  const checklist = await admin.call('checklists.create', { body: { groupId: group.id, title: 'Slip' } });
  await admin.call('ticks.set', {
    params: { id: checklist.id },
    body: { ticks: [{ itemId: checklist.items[0]!.id, studentId: student.id, done: true }] },
  });
  await addStudent(await api.signUp(), { firstName: 'Stranger' });

  const files = await exported(admin);
  const text = (name: string) => strFromU8(files[`${name}.csv`]!);
  for (const name of [
    'roster',
    'parents',
    'moments',
    'connections',
    'contacts',
    'group-members',
    'checklist-ticks',
  ])
    expect(text(name)).toContain("'=Eve");
  const words = {
    moments: 'A private word',
    events: 'The barn',
    'staff-present': 'Lena',
    staff: 'Lena',
    'text-templates': '{first_name}',
    'activity-log': 'export',
  };
  for (const [name, word] of Object.entries(words)) expect(text(name)).toContain(word);
  expect(text('roster')).not.toContain('Stranger');
  expect(Buffer.from(files[`photos/${student.id}.jpg`]!)).toEqual(jpeg);
});

test('a long history is cut between events, into files that each fit the import', () => {
  const ministry = new ExampleMinistry();
  const present = ministry.crowd(5, { lastName: 'Núñez' });
  for (let week = 0; week < 6; week++) ministry.event(parseDay('2026-01-07') + 7 * week, { present });
  const files = new Map<string, string>();
  for (const [name, text] of attendanceFiles(ministry.snapshot(), 1600))
    files.set(name, (files.get(name) ?? '') + text);
  expect([...files.keys()]).toEqual(['attendance.csv', 'attendance-2.csv', 'attendance-3.csv']);
  for (const text of files.values())
    expect([Buffer.byteLength(text) <= 1600, text.trim().split('\r\n').length]).toEqual([true, 11]);
});

const maybe = <Value>(...values: Value[]) => fc.constantFrom<Value | null>(null, ...values);
// Few names, so that namesakes are common, and the awkward ones that a spreadsheet or our own reading could trip on.
const students = fc.array(
  fc.record({
    firstName: fc.constantFrom('Sam', 'Sam', 'sam', 'Zoë', '=Eve', 'Total', 'Mary Ann', '(Al)'),
    lastName: fc.constantFrom('Lee', 'Lee', 'Lee', '?', 'O’Neil, "Jr"; III'),
    preferredName: maybe('Sam', 'None'),
    gender: fc.constantFrom('female', 'male', 'unspecified' as const),
    grade: maybe(6, 12),
    birthDate: maybe('2012-02-29', '2025-01-02'),
    phone: maybe('+13125550101', '+447400123456'),
    notes: maybe('- first\n- second', "'quoted'"),
    active: fc.boolean(),
    alreadyAttending: fc.boolean(),
    doNotText: fc.boolean(),
    createdAt: fc.constantFrom(at('2025-03-01'), at('2026-10-13', '23:30')),
    school: maybe(0, 1),
    parent: fc.boolean(),
    erased: fc.constantFrom(false, false, false, false, true),
  }),
  { minLength: 2, maxLength: 8 },
);
const events = fc.array(
  fc.record({
    daysAgo: fc.constantFrom(0, 3, 3, 3, 10, 80, 300),
    time: fc.constantFrom('00:00', '19:00', '19:00', '23:30'),
    series: maybe(0, 1),
    guests: fc.constantFrom(0, 0, 3),
    present: fc.uniqueArray(fc.nat(7)),
  }),
  { minLength: 1, maxLength: 8 },
);

/** The weekly figures, and each student's own count of visits, which would show two namesakes mixed up. */
async function history(admin: Member) {
  const { points } = await admin.call('stats.trends', { query: { weeks: '52' } });
  const studentIds = (await admin.call('students.list')).items.map(({ id }) => id);
  const visits = new Map(studentIds.map((id) => [id, [] as string[]]));
  for (const { id, startAt } of (await admin.call('events.list')).items)
    for (const { personId } of (await admin.call('attendance.list', { params: { id } })).items)
      visits.get(personId)?.push(startAt);
  return {
    weeks: points.map(({ attendance, events, newStudents }) => [attendance, events, newStudents]),
    visits: [...visits.values()].map(String).sort(),
  };
}

test('an export imports into an empty ministry as the same students and weekly attendance, and into its own as nothing', () =>
  fc.assert(
    fc.asyncProperty(students, events, async (people, gatherings) => {
      const [admin, empty] = [await api.signUp(), await api.signUp()];
      const two = (things: 'schools' | 'series') =>
        Promise.all(['North', '-South'].map((name) => admin.call(`${things}.create`, { body: { name } })));
      const [schools, series] = [await two('schools'), await two('series')];
      const made = [];
      for (const { school, parent, erased, ...fields } of people) {
        const student = await addStudent(admin, { ...fields, schoolId: schools[school ?? -1]?.id });
        if (parent)
          await admin.call('parents.create', {
            body: { firstName: 'Kim', lastName: 'Lee', studentIds: [student.id] },
          });
        made.push({ ...student, erased });
      }
      for (const { daysAgo, time, guests, present, ...chosen } of gatherings) {
        const date = isoDay(parseDay('2026-10-14') - daysAgo);
        const event = await addEvent(admin, date, {
          startAt: at(date, time),
          endAt: at(date, '23:59'),
          guests,
          seriesId: series[chosen.series ?? -1]?.id,
        });
        await mark(
          admin,
          event,
          made.filter((_, index) => present.includes(index)),
        );
      }
      for (const { id, erased } of made.slice(1))
        if (erased) await admin.call('students.remove', { params: { id } });

      const files = await exported(admin);
      const hasHistory = strFromU8(files['attendance.csv']!).trim().includes('\n');
      const load = async (member: Member) => [
        await importRoster(member, files['roster.csv']!),
        ...(hasHistory ? [await importHistory(member, files['attendance.csv']!)] : []),
      ];
      expect((await load(empty)).flatMap(({ problems }) => problems)).toEqual([]);
      expect(await rosterOf(empty)).toEqual(await rosterOf(admin));
      expect(await history(empty)).toEqual(await history(admin));
      for (const result of [...(await load(empty)), ...(await load(admin))])
        expect(result).toMatchObject({ created: NOTHING, filled: 0, linked: 0, problems: [] });
    }),
    { seed: 20261014, numRuns: 25, endOnFailure: true },
  ));
