import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addEvent, addStudent, addStudents, at, mark, presentAt, useServer } from './support';

const api = useServer({ now: at('2026-10-14', '21:00') });
const tonight = (time: string) => at('2026-10-14', time);
const longAgo = { createdAt: at('2026-01-01') };

describe('last write wins per field', () => {
  const phone = { phone: '2025550123', updatedAt: tonight('19:00') };
  const grade = { grade: 10, updatedAt: tonight('19:05') };

  it.each([[[phone, grade]], [[grade, phone]]])(
    'keeps two phones’ edits of different fields, in either order',
    async (edits) => {
      const admin = await api.signUp();
      const { id } = await addStudent(admin, longAgo);
      for (const body of edits) await admin.call('students.update', { params: { id }, body });
      expect(await admin.call('students.get', { params: { id } })).toMatchObject({
        phone: '+12025550123',
        grade: 10,
        updatedAt: tonight('19:05'),
      });
    },
  );

  it('keeps the later edit of one field, and gives a tie to the later arrival', async () => {
    const admin = await api.signUp();
    const params = { id: (await addStudent(admin, longAgo)).id };
    await admin.call('students.update', { params, body: grade });
    expect(
      (await admin.call('students.update', { params, body: { grade: 7, updatedAt: tonight('19:00') } }))
        .grade,
    ).toBe(10);
    expect((await admin.call('students.update', { params, body: { ...grade, grade: 11 } })).grade).toBe(11);
  });

  it('keeps the later edit of a connection’s date', async () => {
    const admin = await api.signUp();
    const { id } = await admin.call('connections.create', {
      body: { studentId: (await addStudent(admin)).id, ...longAgo },
    });
    await admin.call('connections.update', {
      params: { id },
      body: { since: '2025-05-01', updatedAt: tonight('19:05') },
    });
    const older = { since: '2025-09-01', updatedAt: tonight('19:00') };
    expect((await admin.call('connections.update', { params: { id }, body: older })).since).toBe(
      '2025-05-01',
    );
  });

  it('moves start and end as one', async () => {
    const admin = await api.signUp();
    const params = { id: (await addEvent(admin, '2026-10-21', longAgo)).id };
    await admin.call('events.update', {
      params,
      body: { startAt: at('2026-10-21', '18:00'), updatedAt: tonight('19:05') },
    });
    const older = {
      startAt: at('2026-10-22'),
      endAt: at('2026-10-22', '21:00'),
      note: 'Pizza',
      updatedAt: tonight('19:00'),
    };
    expect(await admin.call('events.update', { params, body: older })).toMatchObject({
      startAt: at('2026-10-21', '18:00'),
      endAt: at('2026-10-21', '20:30'),
      note: 'Pizza',
    });
  });

  it('lets an edit from a phone set a year ahead lose to a later honest one', async () => {
    const admin = await api.signUp();
    const params = { id: (await addStudent(admin, longAgo)).id };
    await admin.call('students.update', { params, body: { grade: 6, updatedAt: at('2027-10-14') } });
    api.setNow(tonight('21:10'));
    expect(
      (await admin.call('students.update', { params, body: { grade: 9, updatedAt: tonight('21:05') } }))
        .grade,
    ).toBe(9);
  });

  it('changes a parent’s students one at a time', async () => {
    const admin = await api.signUp();
    const [ava, ben] = await addStudents(admin, 2);
    const { id } = await admin.call('parents.create', {
      body: { firstName: 'Jo', lastName: 'Alder', studentIds: [ava.id], ...longAgo },
    });
    await admin.call('parentLinks.remove', {
      params: { id, studentId: ava.id },
      query: { updatedAt: tonight('19:10') },
    });
    for (const { id: studentId } of [ava, ben])
      await admin.call('parentLinks.add', {
        params: { id, studentId },
        body: { updatedAt: tonight('19:00') },
      });
    expect((await admin.call('parents.list')).items[0].studentIds).toEqual([ben.id]);
  });
});

describe('marks', () => {
  it('leaves Sam absent when the later un-mark arrived first', async () => {
    const admin = await api.signUp();
    const [sam, event] = [await addStudent(admin), await addEvent(admin, '2026-10-14')];
    await mark(admin, event, [sam], { present: false, updatedAt: tonight('19:20') });
    await mark(admin, event, [sam], { updatedAt: tonight('19:05') });
    expect(await presentAt(admin, event)).toEqual([]);
  });

  it('joins {1,2,3} and {3,4,5} into 5', async () => {
    const admin = await api.signUp();
    const [students, event] = [await addStudents(admin, 5), await addEvent(admin, '2026-10-14')];
    await Promise.all([
      mark(admin, event, students.slice(0, 3)),
      mark(await admin.invite(), event, students.slice(2)),
    ]);
    expect(await presentAt(admin, event)).toHaveLength(5);
    expect((await admin.call('events.list')).items[0].studentsPresent).toBe(5);
  });

  it('gives a tie between stamped marks to present, and any other to the later arrival', async () => {
    const admin = await api.signUp();
    const [[first, second, third], event] = [
      await addStudents(admin, 3),
      await addEvent(admin, '2026-10-14'),
    ];
    const updatedAt = tonight('19:00');
    for (const present of [true, false]) await mark(admin, event, [first], { present, updatedAt });
    for (const present of [false, true]) await mark(admin, event, [second], { present, updatedAt });
    for (const present of [true, false]) await mark(admin, event, [third], { present });
    expect(await presentAt(admin, event)).toEqual([first.id, second.id].sort());
  });

  it('does not let one erased student cost the others their marks', async () => {
    const admin = await api.signUp();
    const [[erased, kept], event] = [await addStudents(admin, 2), await addEvent(admin, '2026-10-14')];
    await admin.call('students.remove', { params: { id: erased.id } });
    expect(await mark(admin, event, [erased, kept])).toEqual({ skipped: [erased.id] });
    expect(await presentAt(admin, event)).toEqual([kept.id]);
  });
});

describe('repeats', () => {
  it.each([
    ['a key', { headers: { 'idempotency-key': randomUUID() } }, {}],
    ['its own id', {}, { id: randomUUID() }],
  ])('makes 1 student of a create with %s whose reply was lost', async (_, request, identity) => {
    const admin = await api.signUp();
    const create = { ...request, body: { firstName: 'Sam', lastName: 'Lee', ...identity } };
    api.faults.inject('loseReply');
    await expect(admin.call('students.create', create)).rejects.toThrow();
    const repeated = await admin.call('students.create', create);
    expect((await admin.call('students.list')).items).toEqual([repeated]);
  });

  it('does not apply a repeated edit over a newer one', async () => {
    const admin = await api.signUp();
    const params = { id: (await addStudent(admin)).id };
    const edit = { params, body: { grade: 7 }, headers: { 'idempotency-key': 'one' } };
    await admin.call('students.update', edit);
    await admin.call('students.update', { params, body: { grade: 8 } });
    expect((await admin.call('students.update', edit)).grade).toBe(8);
    expect(
      (await admin.send('schools.create', { body: { name: 'North' }, headers: edit.headers })).status,
    ).toBe(422);
  });

  it('answers 410 to writes to a deleted record, and resurrects nothing', async () => {
    const admin = await api.signUp();
    const { id } = await addStudent(admin);
    await admin.call('students.remove', { params: { id } });
    expect((await admin.send('students.update', { params: { id }, body: { grade: 9 } })).status).toBe(410);
    expect(
      (await admin.send('students.create', { body: { id, firstName: 'Sam', lastName: 'Lee' } })).status,
    ).toBe(410);
    expect((await admin.call('students.list')).items).toEqual([]);
  });

  it('makes one school of two added offline under one name', async () => {
    const admin = await api.signUp();
    const first = await admin.call('schools.create', { body: { name: 'North High' } });
    const id = randomUUID();
    await admin.call('schools.create', { body: { id, name: 'north high' } });
    expect((await addStudent(admin, { schoolId: id })).schoolId).toBe(first.id);
    expect((await admin.call('schools.list')).items).toEqual([first]);
  });
});
