import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addEvent, addStudent, at, mark, useServer } from './support';

const api = useServer();

async function seniors() {
  const admin = await api.signUp();
  const createdAt = at('2026-01-01');
  const zoe = await addStudent(admin, {
    firstName: 'Zoë',
    lastName: 'Ng',
    grade: 12,
    phone: '2025550123',
    notes: '=1+1',
    createdAt,
  });
  const ava = await addStudent(admin, { firstName: 'Ava', lastName: 'Diaz', grade: 12, createdAt });
  const ben = await addStudent(admin, { firstName: 'Ben', lastName: 'Ott', grade: 7, createdAt });
  await mark(admin, await addEvent(admin, '2026-09-02'), [zoe]);
  await mark(admin, await addEvent(admin, '2026-09-30'), [zoe]);
  await mark(admin, await addEvent(admin, '2026-10-07'), [ben]);
  const rules = [{ field: 'grade', op: 'eq', value: 12 }];
  const group = await admin.call('groups.create', { body: { name: 'Class of ’27', type: 'smart', rules } });
  const report = (query = {}, by = admin) => by.send('reports.ofGroup', { params: { id: group.id }, query });
  const exports = async () =>
    (await admin.call('audit.list')).items.filter(({ action }) => action === 'report');
  return { admin, zoe, ava, ben, group, report, exports };
}

describe('a group’s report', () => {
  it('has one row for each current member, with the columns in the order asked', async () => {
    const { zoe, ava, report, exports } = await seniors();
    expect((await report({ fields: 'phone,firstName,timesAttended,attendanceRate', weeks: 4 })).body).toEqual(
      {
        columns: [
          { key: 'phone', label: 'Phone' },
          { key: 'firstName', label: 'First name' },
          { key: 'timesAttended', label: 'Times attended' },
          { key: 'attendanceRate', label: 'Attendance rate' },
        ],
        rows: [
          { studentId: ava.id, phone: null, firstName: 'Ava', timesAttended: 0, attendanceRate: 0 },
          {
            studentId: zoe.id,
            phone: '+12025550123',
            firstName: 'Zoë',
            timesAttended: 1,
            attendanceRate: 50,
          },
        ],
      },
    );
    expect((await report({ fields: 'attendanceRate' })).body.rows[1].attendanceRate).toBe(200 / 3);
    expect((await report()).body.columns.map(({ key }) => key)).toContain('parent1Phone');
    expect(await exports()).toEqual([]);
  });

  it('comes as a CSV file, which the admins’ log notes', async () => {
    const { admin, group, report, exports } = await seniors();
    const { headers, bytes } = await report({ fields: 'name,phone,lastAttendedOn,notes', format: 'csv' });
    expect(headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(headers['content-disposition']).toBe('attachment; filename="class-of-27-2026-10-14.csv"');
    expect(bytes.toString()).toBe(
      `\uFEFFName,Phone,Last attended,Notes\r\nAva Diaz,,,\r\nZoë Ng,(202) 555-0123,2026-09-30,"'=1+1"\r\n`,
    );
    expect(await exports()).toMatchObject([
      { staffId: admin.staff.id, subjectId: group.id, detail: { rows: 2, columns: 4, printed: false } },
    ]);
  });

  it.each([
    [{ fields: 'grade,shoeSize' }, 'There is no report field called “shoeSize”'],
    [{ fields: ',' }, 'Choose at least one column'],
    [{ weeks: 'many' }, 'Enter a whole number of weeks from 1 to 520'],
    [{ from: '2026-02-30' }, 'Check the date'],
    [{ from: '2026-10-02', to: '2026-10-01' }, 'The range must not end before it starts'],
    [{ weeks: 4, from: '2026-10-01' }, 'Give a number of weeks or a start date, not both'],
    [{ format: 'xlsx' }, 'Choose json or csv'],
  ])('refuses %j', async (query, message) => {
    const { report } = await seniors();
    expect(await report(query)).toMatchObject({ status: 422, body: { message } });
  });

  it('is for those who manage groups, in their own ministry', async () => {
    const { admin, zoe, report } = await seniors();
    const volunteer = await admin.invite({ permissions: { sendTexts: true } });
    expect((await report({}, volunteer)).status).toBe(403);
    expect((await volunteer.send('reports.ofNames', { body: { studentIds: [zoe.id] } })).status).toBe(403);
    expect((await volunteer.send('layouts.list')).status).toBe(403);
    expect((await report({}, await admin.invite({ permissions: { manageGroups: true } }))).status).toBe(200);
    const stranger = await api.signUp();
    expect((await report({}, stranger)).status).toBe(404);
    expect((await stranger.send('reports.ofNames', { body: { studentIds: [zoe.id] } })).status).toBe(422);
  });
});

it('a list’s report keeps archived students, follows a merge and drops the erased', async () => {
  const { admin, zoe, ava, ben } = await seniors();
  const twin = await addStudent(admin);
  await admin.call('students.update', { params: { id: zoe.id }, body: { active: false } });
  await admin.call('students.merge', { params: { id: ava.id }, body: { duplicateId: twin.id } });
  await admin.call('students.remove', { params: { id: ben.id } });
  const body = { studentIds: [zoe.id, zoe.id, twin.id, ben.id], fields: ['firstName'] };
  expect((await admin.call('reports.ofNames', { body })).rows).toEqual([
    { studentId: ava.id, firstName: 'Ava' },
    { studentId: zoe.id, firstName: 'Zoë' },
  ]);
});

it('a print from the app is logged once, however often it is sent', async () => {
  const { admin, exports } = await seniors();
  const request = {
    body: { format: 'print', rows: 2, columns: 5 },
    headers: { 'idempotency-key': randomUUID() },
  } as const;
  await admin.call('reports.logExport', request);
  await admin.call('reports.logExport', request);
  expect(await exports()).toMatchObject([
    { subjectId: null, detail: { rows: 2, columns: 5, printed: true } },
  ]);
});

it('a saved layout is the whole ministry’s, and holds only known fields', async () => {
  const admin = await api.signUp();
  const leader = await admin.invite({ permissions: { manageGroups: true } });
  const { id } = await leader.call('layouts.create', { body: { name: 'Bus', fields: ['name', 'parents'] } });
  const refusal = { status: 422, body: { message: expect.stringContaining('shoeSize') } };
  expect(await admin.send('layouts.create', { body: { name: 'Shoes', fields: ['shoeSize'] } })).toMatchObject(
    refusal,
  );
  expect(
    await admin.send('layouts.update', { params: { id }, body: { fields: ['shoeSize'] } }),
  ).toMatchObject(refusal);
  expect((await admin.call('layouts.list')).items).toMatchObject([
    { name: 'Bus', fields: ['name', 'parents'] },
  ]);
});
