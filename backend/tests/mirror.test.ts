import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findMinistry } from '../src/db/ministries';
import { Stores } from '../src/db/stores';
import type { Member } from '../testing/client';
import { addEvent, addStudent, mark, useServer } from './support';

const api = useServer();

async function snapshotIn(stores: Stores, { staff }: Member) {
  const snapshot = await stores.read((await findMinistry(api.database.reader, staff.ministryId))!).snapshot();
  // Ticks are in no order.
  const key = ({ itemId, studentId }) => itemId + studentId;
  return { ...snapshot, ticks: snapshot.ticks.toSorted((a, b) => key(a).localeCompare(key(b))) };
}

/** Writes to every table that the mirror holds. `n` picks the records, and a write that lacks one is passed over. */
function writesOf(admin: Member) {
  const one = async (kind: string, n: number) => {
    const { items } = await admin.call(`${kind}.list`);
    return items[n % items.length];
  };
  const on = (kind: string, route: string, body?: (n: number) => object) => async (n: number) => {
    const record = await one(kind, n);
    if (record) await admin.call(route, { params: { id: record.id }, body: body?.(n) });
  };
  const withStudent =
    (kind: string, write: (record, student, n: number) => Promise<unknown>) => async (n: number) => {
      const [record, student] = [await one(kind, n), await one('students', n >> 2)];
      if (record && student) await write(record, student, n);
    };
  const link = (kind: string, route: string) =>
    withStudent(kind, ({ id }, student) => admin.call(route, { params: { id, studentId: student.id } }));
  const name = (n: number) => ({ firstName: 'ABCD'[n % 4], lastName: 'Same' });

  const adding = [
    (n) => addStudent(admin, name(n)),
    (n) => admin.call('parents.create', { body: name(n) }),
    (n) => addEvent(admin, `2026-10-0${1 + (n % 4)}`),
    () => admin.call('groups.create', { body: { name: 'Band', type: 'managed' } }),
    withStudent('groups', ({ id }) =>
      admin.call('checklists.create', { body: { groupId: id, title: 'Camp', items: ['Slip'] } }),
    ),
    link('parents', 'parentLinks.add'),
    link('groups', 'groupMembers.add'),
    link('staff', 'staffStudents.add'),
    withStudent('events', (event, student, n) => mark(admin, event, [student], { present: n % 3 > 0 })),
    withStudent('checklists', ({ id, items }, student) =>
      admin.call('ticks.set', {
        params: { id },
        body: { ticks: [{ itemId: items[0].id, studentId: student.id, done: true }] },
      }),
    ),
    withStudent('staff', (_, { id }) =>
      admin.call('contacts.create', { body: { studentIds: [id], channel: 'call' } }),
    ),
  ];
  const changing = [
    on('students', 'students.update', (n) => name(n >> 2)),
    on('parents', 'parents.update', (n) => name(n >> 2)),
    on('events', 'events.update', (n) => ({ startAt: `2026-09-0${1 + (n % 4)}T00:00:00.000Z` })),
    link('parents', 'parentLinks.remove'),
    withStudent('students', async ({ id }, other) =>
      id === other.id
        ? null
        : admin.call('students.merge', { params: { id }, body: { duplicateId: other.id } }),
    ),
    ...['students', 'parents', 'events', 'groups', 'checklists'].map((kind) => on(kind, `${kind}.remove`)),
  ];
  return { adding, all: [...adding, ...changing] };
}

it('reaches the snapshot of a fresh load, whatever writes come between its reads', async () => {
  const step = fc.record({ which: fc.noBias(fc.nat(999)), n: fc.noBias(fc.nat(99)), read: fc.boolean() });
  const property = fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), async (steps) => {
    const admin = await api.signUp();
    const { adding, all } = writesOf(admin);
    for (let n = 0; n < 15; n += 5) for (const write of adding) await write(n);
    const kept = new Stores(api.database, api.server.clock);
    await snapshotIn(kept, admin);
    for (const { which, n, read } of steps) {
      await all[which % all.length]!(n);
      if (!read) continue;
      const fresh = await snapshotIn(new Stores(api.database, api.server.clock), admin);
      expect(await snapshotIn(kept, admin)).toEqual(fresh);
    }
  });
  await fc.assert(property, { seed: 1014, numRuns: process.env.LONG ? 100 : 6, endOnFailure: true });
});
