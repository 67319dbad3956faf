import { expect, it } from 'vitest';
import type { Member } from '../testing/client';
import { addStudent, at, useServer } from './support';

const api = useServer();

async function threeMoments() {
  const admin = await api.signUp();
  const [her, other] = [await admin.invite(), await admin.invite()];
  const studentIds = [(await addStudent(admin)).id];
  const write = (author: Member, visibility: 'private' | 'staff') =>
    author.call('moments.create', { body: { studentIds, visibility, body: 'Talked' } });
  const moments = [await write(her, 'private'), await write(other, 'staff'), await write(other, 'private')];
  return { admin, her, studentIds, moments };
}

it.each([
  [1, 'without viewMoments', {}, [200, 404, 404], [200, 404, 404]],
  [2, 'with viewMoments', { permissions: { viewMoments: true } }, [200, 200, 404], [200, 403, 404]],
  [3, 'as admin', { role: 'admin' as const }, [200, 200, 200], [200, 200, 200]],
])(
  'shows her %i of her own, another’s shared and another’s private moment %s',
  async (count, _, body, reads, edits) => {
    const { admin, her, studentIds, moments } = await threeMoments();
    await admin.call('staff.update', { params: { id: her.staff.id }, body });
    for (const query of [{}, { studentId: studentIds[0] }]) {
      const { items } = await her.call('moments.list', { query });
      expect(new Set(items)).toEqual(new Set(moments.slice(0, count)));
    }
    for (const [index, { id }] of moments.entries()) {
      const params = { id };
      expect((await her.send('moments.get', { params })).status).toBe(reads[index]);
      expect((await her.send('moments.update', { params, body: { body: 'Changed' } })).status).toBe(
        edits[index],
      );
      expect((await her.send('moments.remove', { params })).status).toBe(
        edits[index] === 200 ? 204 : edits[index],
      );
    }
  },
);

it('does not hand over another’s private moment to a create that repeats its id', async () => {
  const { her, studentIds, moments } = await threeMoments();
  const reply = await her.send('moments.create', { body: { id: moments[2].id, studentIds, body: 'Mine' } });
  expect(reply.status).toBe(404);
});

it('keeps a moment private unless told, and dates it on the ministry’s day that it was written', async () => {
  const admin = await api.signUp();
  const body = { studentIds: [(await addStudent(admin)).id], body: 'Talked' };
  await admin.call('moments.create', { body });
  await admin.call('moments.create', { body: { ...body, createdAt: at('2026-10-11', '23:30') } });
  expect((await admin.call('moments.list')).items).toMatchObject([
    { visibility: 'private', occurredOn: '2026-10-14' },
    { visibility: 'private', occurredOn: '2026-10-11' },
  ]);
});

it('needs a student and some text, of at most 5,000 characters', async () => {
  const admin = await api.signUp();
  const longest = { studentIds: [(await addStudent(admin)).id], body: 'a'.repeat(5000) };
  expect((await admin.send('moments.create', { body: longest })).status).toBe(201);
  for (const change of [{ studentIds: [] }, { body: ' ' }, { body: 'a'.repeat(5001) }]) {
    expect(await admin.send('moments.create', { body: { ...longest, ...change } })).toMatchObject({
      status: 422,
      body: { field: Object.keys(change)[0] },
    });
  }
});
