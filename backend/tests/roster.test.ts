import { describe, expect, it } from 'vitest';
import { addEvent, addStudent, addStudents, at, mark, presentAt, useServer } from './support';

const api = useServer();
const sam = { firstName: 'Sam', lastName: 'Student' };
const refusal = (field: string, message: string) => ({ status: 422, body: { field, message } });

describe('students and parents', () => {
  it.each([
    ['firstName', '  ', 'Enter a first name'],
    ['lastName', '', 'Enter a last name'],
    ['phone', '555-1234', 'Check phone number'],
    ['phone', '0000000000', 'Check phone number'],
    ['phone', '202-555-0123 ext. 4', 'Check phone number'],
    ['email', 'sam@', 'Check email address'],
  ])('are refused %s “%s”, when added and when edited', async (field, value, message) => {
    const admin = await api.signUp();
    const body = { ...sam, [field]: value };
    for (const kind of ['students', 'parents'] as const) {
      const saved = await admin.call(`${kind}.create`, { body: sam });
      expect(await admin.send(`${kind}.create`, { body })).toMatchObject(refusal(field, message));
      expect(await admin.send(`${kind}.update`, { params: { id: saved.id }, body })).toMatchObject(
        refusal(field, message),
      );
      expect((await admin.call(`${kind}.list`)).items).toEqual([saved]);
    }
  });

  it('keep phones in E.164, read in the ministry’s region, and lose one that is emptied', async () => {
    const [american, british] = [await api.signUp(), await api.signUp({ region: 'GB' })];
    const { id, phone } = await addStudent(american, { phone: '5551234567' });
    expect(phone).toBe('+15551234567');
    expect((await british.call('parents.create', { body: { ...sam, phone: '07400 123456' } })).phone).toBe(
      '+447400123456',
    );
    expect(
      (await american.call('students.update', { params: { id }, body: { phone: ' ' } })).phone,
    ).toBeNull();
  });

  it('cannot be born tomorrow on the ministry’s wall, even when UTC is already there', async () => {
    api.setNow(at('2026-10-14', '23:30'));
    const admin = await api.signUp();
    const { id } = await addStudent(admin, { birthDate: '2026-10-14' });
    const body = { ...sam, birthDate: '2026-10-15' };
    const refused = refusal('birthDate', 'Birth date cannot be in the future');
    expect(await admin.send('students.create', { body })).toMatchObject(refused);
    expect(await admin.send('students.update', { params: { id }, body })).toMatchObject(refused);
  });
});

it('takes an archived student out of every group, keeps their history, and brings them back', async () => {
  const admin = await api.signUp();
  const student = await addStudent(admin, { grade: 9 });
  const params = { id: student.id };
  const event = await addEvent(admin, '2026-10-07');
  await mark(admin, event, [student]);
  await admin.call('groups.create', { body: { name: 'Band', type: 'managed', memberIds: [student.id] } });
  await admin.call('groups.create', {
    body: { name: 'Freshmen', type: 'smart', rules: [{ field: 'grade', op: 'eq', value: 9 }] },
  });
  const sizes = async () => (await admin.call('groups.list')).items.map((group) => group.memberCount);

  await admin.call('students.update', { params, body: { active: false } });
  expect(await sizes()).toEqual([0, 0]);
  expect(await presentAt(admin, event)).toEqual([student.id]);
  expect((await admin.call('stats.student', { params })).rate).toBe(100);
  await admin.call('students.update', { params, body: { active: true } });
  expect(await sizes()).toEqual([1, 1]);
});

describe('events', () => {
  it('must end after they start, also when only one end is edited', async () => {
    const admin = await api.signUp();
    const event = await addEvent(admin, '2026-10-14');
    const params = { id: event.id };
    const refused = refusal('endAt', 'The end must be after the start');
    const noLength = { name: 'Gathering', startAt: event.startAt, endAt: '2026-10-15T02:00:00+02:00' };
    expect(await admin.send('events.create', { body: noLength })).toMatchObject(refused);
    for (const body of [{ startAt: at('2026-10-14', '21:00') }, { endAt: event.startAt }])
      expect(await admin.send('events.update', { params, body })).toMatchObject(refused);
    expect((await admin.call('events.list')).items).toEqual([event]);
  });

  it('take their own attendance with them when deleted', async () => {
    const admin = await api.signUp();
    const students = await addStudents(admin, 2);
    const [kept, deleted] = [await addEvent(admin, '2026-10-07'), await addEvent(admin, '2026-10-14')];
    for (const event of [kept, deleted]) await mark(admin, event, students);
    await admin.call('events.remove', { params: { id: deleted.id } });

    expect((await admin.send('attendance.list', { params: { id: deleted.id } })).status).toBe(410);
    const { points } = await admin.call('stats.trends', { query: { weeks: 4 } });
    expect(points.map((point) => point.attendance)).toEqual([null, null, 2, null]);
    const left = api.database.reader.selectFrom('attendance').select('event_id').distinct();
    expect(await left.where('ministry_id', '=', admin.staff.ministryId).execute()).toEqual([
      { event_id: kept.id },
    ]);
  });
});

it('leaves students and events in place when their school or series is deleted', async () => {
  const admin = await api.signUp();
  const school = await admin.call('schools.create', { body: { name: 'Oak' } });
  const series = await admin.call('series.create', { body: { name: 'Wednesday' } });
  await addStudent(admin, { schoolId: school.id });
  await addEvent(admin, '2026-10-14', { seriesId: series.id });
  await admin.call('schools.remove', { params: { id: school.id } });
  await admin.call('series.remove', { params: { id: series.id } });
  expect((await admin.call('students.list')).items).toMatchObject([{ schoolId: null }]);
  expect((await admin.call('events.list')).items).toMatchObject([{ seriesId: null }]);
});

describe('a volunteer with no permissions', () => {
  it('quick-adds a student and marks them, but sets no other detail and edits nothing', async () => {
    const admin = await api.signUp();
    const volunteer = await admin.invite();
    const school = await admin.call('schools.create', { body: { name: 'Oak' } });
    const event = await addEvent(admin, '2026-10-14');
    const student = await addStudent(volunteer, { gender: 'male', grade: 7, schoolId: school.id });
    await mark(volunteer, event, [student]);
    expect(await presentAt(admin, event)).toEqual([student.id]);

    expect((await volunteer.send('students.create', { body: { ...sam, phone: '2025550123' } })).status).toBe(
      403,
    );
    expect(
      (await volunteer.send('students.update', { params: { id: student.id }, body: { grade: 8 } })).status,
    ).toBe(403);
    await addStudent(volunteer, { id: student.id, firstName: 'Renamed' });
    expect((await admin.call('students.list')).items).toEqual([student]);
  });

  it('counts guests, but changes nothing else of an event', async () => {
    const admin = await api.signUp();
    const volunteer = await admin.invite();
    const params = { id: (await addEvent(admin, '2026-10-14')).id };
    await volunteer.call('events.update', { params, body: { guests: 4 } });
    expect(
      (await volunteer.send('events.update', { params, body: { guests: 5, name: 'Mine' } })).status,
    ).toBe(403);
    expect((await volunteer.send('events.remove', { params })).status).toBe(403);
    expect(await admin.call('events.get', { params })).toMatchObject({ name: 'Gathering', guests: 4 });
  });

  it('connects and disconnects herself, and nobody else', async () => {
    const admin = await api.signUp();
    const volunteer = await admin.invite();
    const studentId = (await addStudent(admin)).id;
    const admins = await admin.call('connections.create', { body: { studentId } });
    const own = await volunteer.call('connections.create', { body: { studentId } });
    expect(own).toMatchObject({ staffId: volunteer.staff.id, since: '2026-10-14' });
    expect(
      (await volunteer.send('staffStudents.add', { params: { id: admin.staff.id, studentId } })).status,
    ).toBe(403);
    expect((await volunteer.send('connections.remove', { params: { id: admins.id } })).status).toBe(403);
    await volunteer.call('connections.remove', { params: { id: own.id } });
    expect((await admin.call('connections.list')).items).toEqual([admins]);
  });
});
