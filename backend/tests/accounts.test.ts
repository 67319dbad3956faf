import { describe, expect, it } from 'vitest';
import { PASSWORD } from '../testing/client';
import { EXAMPLE_NOW } from '../testing/server';
import { addStudent, useServer } from './support';

const api = useServer();
const later = (minutes: number) => api.setNow(Date.parse(EXAMPLE_NOW) + minutes * 60_000);
const person = (email: string) => ({ firstName: 'Val', lastName: 'Volunteer', email });
const verify = (token: string) => api.anonymous.send('auth.verifyLink', { body: { token } });
const login = (email: string, password: string) =>
  api.anonymous.send('auth.login', { body: { email, password } });

describe('invites', () => {
  it('compare emails without case, and make no link for one that another ministry uses', async () => {
    await api.signUp({ email: 'Taken@Example.org' });
    expect((await login('TAKEN@example.ORG', PASSWORD)).status).toBe(200);
    const reply = await (await api.signUp()).send('auth.invite', { body: person('taken@EXAMPLE.org') });
    expect([reply.status, reply.body.field, reply.body.link]).toEqual([409, 'email', undefined]);
  });

  it('grant no permission unless it is given', async () => {
    const { staff } = await (await api.signUp()).invite();
    expect([staff.role, Object.values(staff.permissions)]).toEqual(['staff', Array(5).fill(false)]);
  });

  it('work once, even when tried twice at once, and opening the page spends nothing', async () => {
    const { link, token } = await (
      await api.signUp()
    ).call('auth.invite', { body: person('once@example.org') });
    expect(await (await fetch(link)).text()).toContain('Open the phone app');
    const replies = await Promise.all([verify(token), verify(token)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('last 7 days', async () => {
    const admin = await api.signUp();
    const first = await admin.call('auth.invite', { body: person('early@example.org') });
    const second = await admin.call('auth.invite', { body: person('late@example.org') });
    later(7 * 24 * 60 - 1);
    expect((await verify(first.token)).status).toBe(200);
    later(7 * 24 * 60);
    expect((await verify(second.token)).body.message).toMatch(/expired.*Ask your admin/);
  });

  it('end when a fresh link is made or the address is corrected', async () => {
    const admin = await api.signUp();
    const { staff, token } = await admin.call('auth.invite', { body: person('typo@example.org') });
    const params = { id: staff.id };
    const fresh = await admin.call('staff.link', { params });
    expect((await verify(token)).status).toBe(401);
    await admin.call('staff.update', { params, body: { email: 'right@example.org' } });
    expect((await verify(fresh.token)).status).toBe(401);
    expect((await verify((await admin.call('staff.link', { params })).token)).status).toBe(200);
  });
});

describe('staff', () => {
  it('meet a change of permission or status on their next call, and it is logged', async () => {
    const admin = await api.signUp();
    const val = await admin.invite({ permissions: { sendTexts: true } });
    const params = { id: val.staff.id };
    expect((await val.send('staff.update', { params, body: { role: 'admin' } })).status).toBe(403);
    await admin.call('staff.update', { params, body: { permissions: { editStudents: true } } });
    expect((await val.call('auth.me')).staff.permissions).toMatchObject({
      editStudents: true,
      sendTexts: true,
    });
    await admin.call('staff.update', { params, body: { active: false } });
    expect(await val.send('students.list')).toMatchObject({ status: 401, body: { code: 'deactivated' } });
    expect((await admin.call('audit.list')).items.slice(0, 2).map(({ detail }) => detail)).toEqual([
      { active: false },
      { editStudents: true },
    ]);
  });

  it('change only their own name and phone', async () => {
    const val = await (await api.signUp()).invite();
    const body = { phone: '5551234567', role: 'admin' };
    expect(await val.call('auth.updateMe', { body })).toMatchObject({ phone: '+15551234567', role: 'staff' });
  });

  it('of another ministry are not found', async () => {
    const [ours, theirs] = [await api.signUp(), await api.signUp()];
    for (const route of ['staff.get', 'staff.update', 'staff.link', 'staff.remove'] as const)
      expect((await ours.send(route, { params: { id: theirs.staff.id } })).status).toBe(404);
  });

  it('cannot take the address of a deleted account, which would hide them from other admins', async () => {
    const admin = await api.signUp();
    const { id } = (await admin.invite({ role: 'admin' })).staff;
    const email = `${id}@deleted.invalid`;
    expect((await admin.send('staff.update', { params: { id }, body: { email } })).status).toBe(422);
    expect((await admin.send('auth.invite', { body: person(email) })).status).toBe(422);
    expect((await admin.call('staff.list')).items).toHaveLength(2);
  });

  it('keep their last admin', async () => {
    const admin = await api.signUp();
    for (const body of [{ role: 'staff' as const }, { active: false }])
      expect((await admin.send('staff.update', { params: { id: admin.staff.id }, body })).status).toBe(409);
    expect((await admin.send('auth.deleteMe')).status).toBe(409);
  });

  it.each([{ role: 'staff' as const }, { active: false }])(
    'keep an admin when two take %j at once',
    async (body) => {
      const first = await api.signUp();
      const admins = [first, await first.invite({ role: 'admin' })];
      const replies = await Promise.all(
        admins.map((each) => each.send('staff.update', { params: { id: each.staff.id }, body })),
      );
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    },
  );
});

describe('deleting', () => {
  it('an account frees its email, ends its connections and keeps its moments', async () => {
    const admin = await api.signUp();
    const val = await admin.invite({ email: 'leaver@example.org' });
    const { id } = await addStudent(admin);
    await val.call('connections.create', { body: { studentId: id } });
    await val.call('moments.create', { body: { studentIds: [id], type: 'prayer', body: 'For exams' } });
    await val.call('auth.deleteMe');
    expect((await val.send('auth.me')).body.code).toBe('deactivated');
    expect((await admin.call('staff.list')).items).toHaveLength(1);
    expect(
      (await admin.send('staff.update', { params: { id: val.staff.id }, body: { active: true } })).status,
    ).toBe(410);
    expect((await admin.call('connections.list')).items).toEqual([]);
    expect((await admin.call('moments.list')).items).toHaveLength(1);
    expect((await admin.send('auth.invite', { body: person('leaver@example.org') })).status).toBe(201);
  });

  it('a ministry takes its name and the password, and tells its phones to wipe', async () => {
    const [admin, neighbour] = [await api.signUp(), await api.signUp()];
    const val = await admin.invite();
    await addStudent(admin);
    const remove = (name: string, currentPassword?: string) =>
      admin.send('ministry.remove', {
        body: { name, currentPassword },
        headers: { 'idempotency-key': 'once' },
      });
    expect((await remove('Example Youth')).body.field).toBe('currentPassword');
    expect((await remove('Another', PASSWORD)).body.field).toBe('name');
    expect((await remove('Example Youth', PASSWORD)).status).toBe(204);
    expect((await val.send('students.list')).body.code).toBe('deactivated');
    expect((await neighbour.send('auth.me')).status).toBe(200);
  });
});

it('reads later phone numbers against a changed region', async () => {
  const admin = await api.signUp();
  expect((await admin.send('ministry.update', { body: { timeZone: 'Mars/Olympus' } })).body.field).toBe(
    'timeZone',
  );
  await admin.call('ministry.update', { body: { region: 'GB' } });
  expect((await addStudent(admin, { phone: '07400 123456' })).phone).toBe('+447400123456');
});
