import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { type Member, signIn } from '../testing/client';
import { addEvent, addStudent, at, mark, useServer } from './support';

const api = useServer();
type Known = { id: string };

const statsOf = (admin: Member, { id }: Known) => admin.call('stats.event', { params: { id } });
const keysAt = (admin: Member, events: Known[], row: 'grade' | 'school' = 'grade') =>
  Promise.all(events.map(async (event) => (await statsOf(admin, event))[row][0]?.key));

async function attend(admin: Member, student: Known, dates: string[]) {
  const events = [];
  for (const date of dates) events.push(await addEvent(admin, date));
  for (const event of events) await mark(admin, event, [student]);
  return events;
}

describe('the grade and school of a mark', () => {
  it('are filled in for yesterday and the rest of this school year, but not for the last', async () => {
    const admin = await api.signUp();
    const student = await addStudent(admin);
    const events = await attend(admin, student, ['2026-07-31', '2026-08-01', '2026-10-13']);
    const schoolId = (await admin.call('schools.create', { body: { name: 'Oak' } })).id;
    await admin.call('students.update', { params: { id: student.id }, body: { grade: 7, schoolId } });
    expect(await keysAt(admin, events)).toEqual([null, 7, 7]);
    expect(await keysAt(admin, events, 'school')).toEqual([null, schoolId, schoolId]);
  });

  it('are counted back for an earlier year, and corrected for the last 14 days only', async () => {
    const admin = await api.signUp();
    const student = await addStudent(admin, { grade: 7 });
    const events = await attend(admin, student, ['2025-05-07', '2026-05-06', '2026-09-29', '2026-09-30']);
    await admin.call('students.update', { params: { id: student.id }, body: { grade: 8 } });
    expect(await keysAt(admin, events)).toEqual([null, 6, 7, 8]);
  });
});

describe('a new school year', () => {
  async function school() {
    const admin = await api.signUp();
    const students = [];
    for (const grade of [8, 12, null]) students.push(await addStudent(admin, { grade }));
    const standing = () =>
      Promise.all(
        students.map(async ({ id }) => {
          const { active, grade } = await admin.call('students.get', { params: { id } });
          return active ? grade : 'archived';
        }),
      );
    return { admin, eighth: students[0], standing };
  }

  it('is previewed, turns {8, 12, blank} into {9, archived, blank}, changes no mark, and is undone', async () => {
    const { admin, eighth, standing } = await school();
    const yesterday = await attend(admin, eighth, ['2026-10-13']);
    const preview = await admin.call('promotions.create', { query: { dryRun: 'true' } });
    expect(preview).toEqual({ id: null, promoted: 1, archived: 1 });
    expect(await standing()).toEqual([8, 12, null]);

    const { id } = await admin.call('promotions.create');
    expect(await standing()).toEqual([9, 'archived', null]);
    expect(await keysAt(admin, yesterday)).toEqual([8]);

    await admin.call('promotions.remove', { params: { id: id! } });
    expect(await standing()).toEqual([8, 12, null]);
    expect((await admin.send('promotions.create')).status).toBe(201);
  });

  it('leaves a grade that was corrected since, when undone', async () => {
    const { admin, eighth, standing } = await school();
    const { id } = await admin.call('promotions.create');
    await admin.call('students.update', { params: { id: eighth.id }, body: { grade: 11 } });
    await admin.call('promotions.remove', { params: { id: id! } });
    expect(await standing()).toEqual([11, 12, null]);
  });

  it.each([
    ['2026-10-14', '2026-10-14', 409],
    ['2026-10-14', '2027-04-13', 409],
    ['2026-10-14', '2027-04-15', 201],
    ['2026-03-02', '2026-08-31', 409],
  ])('started on %s and again on %s answers %i', async (first, second, status) => {
    api.setNow(at(first, '12:00'));
    const admin = await api.signUp();
    await admin.call('promotions.create');
    api.setNow(at(second, '12:00'));
    const later = await signIn(api.url, admin.staff.email);
    expect((await later.send('promotions.create')).status).toBe(status);
  });
});

describe('merging two students', () => {
  async function twins() {
    const admin = await api.signUp();
    const kept = await addStudent(admin, { grade: 9, notes: 'Plays bass' });
    const twin = await addStudent(admin, {
      grade: 10,
      gender: 'male',
      phone: '2025550123',
      notes: 'Nut allergy',
      doNotText: true,
    });
    const merge = () =>
      admin.call('students.merge', { params: { id: kept.id }, body: { duplicateId: twin.id } });
    return { admin, kept, twin, merge };
  }

  it('makes 2 marks of {E1} and {E1, E2}, where present beats a later absent', async () => {
    const { admin, kept, twin, merge } = await twins();
    const events = await attend(admin, twin, ['2026-09-02', '2026-09-09']);
    await mark(admin, events[0], [kept]);
    await mark(admin, events[1], [kept], { present: false });
    await merge();
    for (const event of events) {
      const { items } = await admin.call('attendance.list', { params: { id: event.id } });
      expect(items).toMatchObject([{ personId: kept.id, present: true }]);
      expect((await statsOf(admin, event)).students).toBe(1);
    }
  });

  it('fills blanks, overwrites nothing, and keeps both notes and a wish not to be texted', async () => {
    const { merge } = await twins();
    expect(await merge()).toMatchObject({
      grade: 9,
      gender: 'male',
      phone: '+12025550123',
      notes: 'Plays bass\n\nNut allergy',
      doNotText: true,
    });
  });

  const pointer = '\n\nMore notes, from a merged duplicate, are in a moment.';
  it.each([
    [2499, 2499, `\n\n${'😀'.repeat(2499)}`, []],
    [2499, 2500, pointer, [2500]],
    [5000, 5000, '', [5000]],
    // Only a merge by the first release made notes this long.
    [10, 10_002, pointer, [2, 5000, 5000]],
  ])(
    'loses nothing of notes of %i and %i characters, and leaves a student who can be saved',
    async (own, other, added, moved) => {
      const { admin, kept, twin, merge } = await twins();
      await api.server.stores.write(kept.ministryId, async ({ students }) => {
        await students.update(kept.id, { notes: 'k'.repeat(own) });
        await students.update(twin.id, { notes: '😀'.repeat(other) });
      });
      const merged = await merge();
      expect(merged.notes).toBe('k'.repeat(own) + added);
      const { items } = await admin.call('moments.list', { query: { studentId: kept.id } });
      expect(items.map(({ body, visibility }) => [body, visibility]).sort()).toEqual(
        moved.map((length) => ['😀'.repeat(length), 'staff']),
      );
      expect((await admin.send('students.update', { params: { id: kept.id }, body: merged })).status).toBe(
        200,
      );
    },
  );

  it.each(['the duplicate', 'both'])(
    'keeps once each parent, connection, membership, tick and moment of %s',
    async (whose) => {
      const { admin, kept, twin, merge } = await twins();
      const studentIds = whose === 'both' ? [kept.id, twin.id] : [twin.id];
      await admin.call('parents.create', { body: { firstName: 'Jo', lastName: 'Student', studentIds } });
      await admin.call('moments.create', { body: { studentIds, body: 'Talked' } });
      for (const studentId of studentIds) await admin.call('connections.create', { body: { studentId } });
      const group = await admin.call('groups.create', {
        body: { name: 'Band', type: 'managed', memberIds: studentIds },
      });
      const { id, items } = await admin.call('checklists.create', {
        body: { groupId: group.id, title: 'Slip' },
      });
      const ticks = studentIds.map((studentId) => ({ itemId: items[0].id, studentId, done: true }));
      await admin.call('ticks.set', { params: { id }, body: { ticks } });
      await merge();

      expect((await admin.call('parents.list')).items).toMatchObject([{ studentIds: [kept.id] }]);
      expect((await admin.call('moments.list')).items).toMatchObject([{ studentIds: [kept.id] }]);
      expect((await admin.call('connections.list')).items).toMatchObject([{ studentId: kept.id }]);
      expect((await admin.call('checklists.get', { params: { id } })).items).toMatchObject([
        { done: 1, total: 1 },
      ]);
    },
  );

  it('lands queued marks and moments on the survivor, whom deleting the old id does not touch', async () => {
    const { admin, kept, twin, merge } = await twins();
    await merge();
    const [event] = await attend(admin, twin, ['2026-10-14']);
    const moment = await admin.call('moments.create', { body: { studentIds: [twin.id], body: 'Talked' } });
    expect((await admin.call('attendance.list', { params: { id: event.id } })).items).toMatchObject([
      { personId: kept.id },
    ]);
    expect(moment.studentIds).toEqual([kept.id]);
    expect((await admin.send('students.remove', { params: { id: twin.id } })).status).toBe(410);
    expect(
      (await admin.send('students.merge', { params: { id: kept.id }, body: { duplicateId: kept.id } }))
        .status,
    ).toBe(422);
    expect((await admin.call('students.list')).items).toMatchObject([{ id: kept.id }]);
  });
});

it('erases a student with their photo and the moments about them alone, and changes no headcount', async () => {
  const admin = await api.signUp();
  const [erased, friend] = [await addStudent(admin), await addStudent(admin)];
  const params = { id: erased.id };
  const [event] = await attend(admin, erased, ['2026-10-07']);
  await mark(admin, event, [friend]);
  const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const { photoKey } = await admin.call('photos.upload', { params, file: { name: 'photo.jpg', bytes } });
  for (const studentIds of [[erased.id], [erased.id, friend.id]]) {
    await admin.call('moments.create', { body: { studentIds, body: 'Talked' } });
    await admin.call('contacts.create', { body: { studentIds, channel: 'call' } });
  }
  await admin.call('students.remove', { params });

  expect((await admin.send('students.get', { params })).status).toBe(410);
  expect((await admin.send('media.get', { params: { key: photoKey! } })).status).toBe(404);
  for (const list of ['moments.list', 'contacts.list'] as const)
    expect((await admin.call(list)).items).toMatchObject([{ studentIds: [friend.id] }]);
  expect((await statsOf(admin, event)).students).toBe(2);
});
