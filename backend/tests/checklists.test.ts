import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addStudents, at, useServer } from './support';

const api = useServer();

async function camp(items = ['Slip', 'Paid']) {
  const admin = await api.signUp();
  const students = await addStudents(admin, 5);
  const memberIds = students.map(({ id }) => id);
  const group = await admin.call('groups.create', { body: { name: 'Camp', type: 'managed', memberIds } });
  const checklist = await admin.call('checklists.create', {
    body: { groupId: group.id, title: 'Permission slip', items, createdAt: at('2026-10-01') },
  });
  const params = { id: checklist.id };
  const tick = (item, people, { done = true, updatedAt = undefined, by = admin } = {}) =>
    by.send('ticks.set', {
      params,
      body: { ticks: people.map(({ id }) => ({ itemId: item.id, studentId: id, done, updatedAt })) },
    });
  const progress = async () =>
    (await admin.call('checklists.get', { params })).items.map(
      ({ text, done, total }) => `${text} ${done}/${total}`,
    );
  return { admin, students, group, checklist, params, tick, progress, items: checklist.items };
}

describe('progress', () => {
  it('is 3/5, then 2/4 when a ticked member leaves, and 3/5 when they return', async () => {
    const { admin, students, group, items, tick, progress } = await camp([]);
    await tick(items[0], students.slice(0, 3));
    expect(await progress()).toEqual(['Permission slip 3/5']);
    const params = { id: group.id, studentId: students[0].id };
    await admin.call('groupMembers.remove', { params });
    expect(await progress()).toEqual(['Permission slip 2/4']);
    await admin.call('groupMembers.add', { params });
    expect(await progress()).toEqual(['Permission slip 3/5']);
  });

  it('stays with an item through renaming, reordering and adding', async () => {
    const {
      admin,
      students,
      params,
      items: [slip, paid],
      tick,
      progress,
    } = await camp();
    await tick(slip, students.slice(0, 2));
    const body = {
      items: [{ text: 'Shirt' }, { id: paid.id, text: 'Paid' }, { id: slip.id, text: 'Waiver' }],
    };
    const { items } = await admin.call('checklists.update', { params, body });
    expect(items.map(({ itemIndex }) => itemIndex)).toEqual([0, 1, 2]);
    expect(await progress()).toEqual(['Shirt 0/5', 'Paid 0/5', 'Waiver 2/5']);
  });
});

describe('ticks', () => {
  it('go to the later tap, whichever phone syncs first', async () => {
    const {
      admin,
      students,
      params,
      items: [slip],
      tick,
    } = await camp();
    const volunteer = await admin.invite();
    await tick(slip, [students[0]], { done: false, updatedAt: at('2026-10-13', '19:20'), by: volunteer });
    await tick(slip, [students[0]], { updatedAt: at('2026-10-13', '19:05') });
    expect((await volunteer.call('ticks.list', { params })).items).toEqual([
      {
        itemId: slip.id,
        studentId: students[0].id,
        done: false,
        updatedBy: volunteer.staff.id,
        updatedAt: at('2026-10-13', '19:20'),
      },
    ]);
  });

  it('land on the survivor of a merge, and pass over an erased student or a removed item at no cost to the rest', async () => {
    const {
      admin,
      students: [ava, twin, erased, ben],
      params,
      items: [slip, paid],
      tick,
    } = await camp();
    await tick(paid, [ava]);
    await admin.call('students.merge', { params: { id: ava.id }, body: { duplicateId: twin.id } });
    await admin.call('students.remove', { params: { id: erased.id } });
    await admin.call('checklists.update', { params, body: { items: [{ id: slip.id, text: 'Slip' }] } });

    const ticks = [
      [slip, twin],
      [slip, erased],
      [paid, ben],
      [slip, ben],
    ].map(([item, student]) => ({ itemId: item.id, studentId: student.id, done: true }));
    expect(await admin.call('ticks.set', { params, body: { ticks } })).toEqual({
      skipped: [paid.id, erased.id],
    });
    const { items } = await admin.call('ticks.list', { params });
    expect(items.map(({ studentId }) => studentId).sort()).toEqual([ava.id, ben.id].sort());
  });

  it('pass over an item whose edit lost to a later one', async () => {
    const { admin, students, params, tick, progress } = await camp();
    await admin.call('checklists.update', { params, body: { items: [{ text: 'Waiver' }] } });
    const shirt = { id: randomUUID(), text: 'Shirt' };
    await admin.call('checklists.update', { params, body: { items: [shirt], updatedAt: at('2026-10-02') } });
    expect((await tick(shirt, students)).body).toEqual({ skipped: [shirt.id] });
    expect(await progress()).toEqual(['Waiver 0/5']);
  });

  it('refuse another ministry’s item or student, and a deleted checklist', async () => {
    const [ours, theirs] = [await camp(), await camp()];
    expect(await ours.tick(theirs.items[0], ours.students)).toMatchObject({
      status: 422,
      body: { message: 'That item is not on this checklist' },
    });
    expect((await ours.tick(ours.items[0], theirs.students)).status).toBe(422);
    expect((await ours.tick(ours.items[0], ours.students, { by: theirs.admin })).status).toBe(404);
    await ours.admin.call('checklists.remove', { params: ours.params });
    expect((await ours.tick(ours.items[0], ours.students)).status).toBe(410);
  });
});

describe('editing', () => {
  it('refuses to remove an item or a checklist that a rule names, and names the group', async () => {
    const {
      admin,
      params,
      items: [slip, paid],
      progress,
    } = await camp();
    const rules = [{ field: 'checklistItem', op: 'neq', value: slip.id }];
    await admin.call('groups.create', { body: { name: 'No slip yet', type: 'smart', rules } });
    const refusal = { status: 409, body: { message: expect.stringContaining('No slip yet') } };
    expect(
      await admin.send('checklists.update', { params, body: { items: [{ id: paid.id, text: 'Paid' }] } }),
    ).toMatchObject(refusal);
    expect(await admin.send('checklists.remove', { params })).toMatchObject(refusal);
    expect(await progress()).toEqual(['Slip 0/5', 'Paid 0/5']);
  });

  it('makes one checklist of a repeated create', async () => {
    const { admin, group } = await camp();
    const body = {
      id: randomUUID(),
      groupId: group.id,
      title: 'Shirts',
      items: [{ id: randomUUID(), text: 'Size' }],
    };
    expect(await admin.call('checklists.create', { body })).toEqual(
      await admin.call('checklists.create', { body }),
    );
    expect((await admin.call('checklists.list')).items).toHaveLength(2);
  });

  it('refuses a blank item, a borrowed id, too many items and an unknown group', async () => {
    const {
      admin,
      group,
      checklist,
      items: [slip],
    } = await camp();
    const create = async (fields) =>
      (await admin.send('checklists.create', { body: { groupId: group.id, title: 'T', ...fields } })).body
        .message;
    expect(await create({ items: [' '] })).toBe('Name the item');
    for (const { id } of [slip, checklist])
      expect(await create({ items: [{ id, text: 'Slip' }] })).toBe('Each item needs an id of its own');
    expect(await create({ items: Array(51).fill('Item') })).toBe('A checklist holds at most 50 items');
    expect(await create({ groupId: randomUUID() })).toBe('That group was not found');
  });

  it('takes manageGroups, which ticking does not', async () => {
    const { admin, students, group, params, items, tick } = await camp();
    const volunteer = await admin.invite();
    expect(
      (await volunteer.send('checklists.create', { body: { groupId: group.id, title: 'T' } })).status,
    ).toBe(403);
    expect((await volunteer.send('checklists.update', { params, body: { title: 'T' } })).status).toBe(403);
    expect((await volunteer.send('checklists.remove', { params })).status).toBe(403);
    expect((await tick(items[0], students, { by: volunteer })).status).toBe(200);
  });

  it('ends with the group', async () => {
    const { admin, group } = await camp();
    await admin.call('checklists.list');
    await admin.call('groups.remove', { params: { id: group.id } });
    expect(await admin.call('checklists.list')).toEqual({ items: [] });
  });
});
