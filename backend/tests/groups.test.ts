import { randomUUID } from 'node:crypto';
import type { Rule } from '@ymd/core/contract/groups';
import { describe, expect, it } from 'vitest';
import type { Member } from '../testing/client';
import { addEvent, addStudent, addStudents, at, mark, useServer } from './support';

const api = useServer();

const NINTH_UP: Rule = { field: 'grade', op: 'gte', value: 9 };
const inGroup = ({ id }: { id: string }): Rule => ({ field: 'inGroup', op: 'eq', value: id });
const smart = (admin: Member, name: string, rules: Rule[]) =>
  admin.call('groups.create', { body: { name, type: 'smart', rules, createdAt: at('2026-01-01') } });
const managed = (admin: Member, name: string, students: { id: string }[] = []) =>
  admin.call('groups.create', {
    body: { name, type: 'managed', memberIds: students.map(({ id }) => id), createdAt: at('2026-01-01') },
  });
const members = async (member: Member, { id }: { id: string }) =>
  (await member.call('groupMembers.list', { params: { id } })).items;
const memberIds = async (member: Member, group: { id: string }) =>
  (await members(member, group)).map(({ id }) => id);

describe('smart groups', () => {
  it('gains a grade-9 student the moment they are marked present, and says why', async () => {
    const admin = await api.signUp();
    const ava = await addStudent(admin, { firstName: 'Ava', grade: 9 });
    const younger = await addStudent(admin, { grade: 8 });
    const group = await smart(admin, 'High school', [
      NINTH_UP,
      { field: 'attendedLastNWeeks', op: 'eq', value: 4 },
    ]);
    expect(group).toMatchObject({ match: 'all', memberCount: 0 });

    await mark(admin, await addEvent(admin, '2026-10-14'), [ava, younger]);
    expect(await members(admin, group)).toMatchObject([
      {
        id: ava.id,
        firstName: 'Ava',
        reason: 'Grade 9 · Last came today',
        matched: [
          { field: 'grade', actual: 9 },
          { field: 'attendedLastNWeeks', actual: true },
        ],
      },
    ]);
    expect((await admin.call('groups.list')).items).toMatchObject([{ memberCount: 1 }]);
    expect((await admin.call('groups.ofStudent', { params: { id: ava.id } })).items).toEqual([
      { id: group.id, name: 'High school', type: 'smart', reason: 'Grade 9 · Last came today' },
    ]);
  });

  it('changes at the ministry’s midnight, with no write', async () => {
    const admin = await api.signUp();
    await mark(admin, await addEvent(admin, '2026-09-16'), [await addStudent(admin)]);
    const group = await smart(admin, 'Recent', [{ field: 'attendedLastNWeeks', op: 'eq', value: 4 }]);
    api.setNow(at('2026-10-14', '23:59'));
    expect(await members(admin, group)).toHaveLength(1);
    api.setNow(at('2026-10-15', '00:00'));
    expect(await members(admin, group)).toEqual([]);
  });

  it('follows connections, the contact log, ticks and archiving', async () => {
    const admin = await api.signUp();
    const { id } = await addStudent(admin);
    const checklist = await admin.call('checklists.create', {
      body: { groupId: (await managed(admin, 'Retreat', [{ id }])).id, title: 'Slip' },
    });
    const itemId = checklist.items[0]!.id;
    const group = await smart(admin, 'Cared for', [
      { field: 'connectedTo', op: 'eq', value: admin.staff.id },
      { field: 'contactedLastNDays', op: 'eq', value: 0 },
      { field: 'checklistItem', op: 'eq', value: itemId },
    ]);
    const passed = async () =>
      (await admin.call('groups.explain', { params: { id: group.id, studentId: id } })).rules.map(
        (r) => r.passed,
      );

    expect(await passed()).toEqual([false, false, false]);
    await admin.call('connections.create', { body: { studentId: id } });
    await admin.call('contacts.create', { body: { studentIds: [id], channel: 'call' } });
    expect(await passed()).toEqual([true, true, false]);
    await admin.call('ticks.set', {
      params: { id: checklist.id },
      body: { ticks: [{ itemId, studentId: id, done: true }] },
    });
    expect(await memberIds(admin, group)).toEqual([id]);
    await admin.call('students.update', { params: { id }, body: { active: false } });
    expect(await admin.call('groups.explain', { params: { id: group.id, studentId: id } })).toMatchObject({
      member: false,
      archived: true,
    });
  });

  it('previews who would join, leave or be left out, and saves nothing', async () => {
    const admin = await api.signUp();
    const [ninth, eighth] = [await addStudent(admin, { grade: 9 }), await addStudent(admin, { grade: 8 })];
    const blank = await addStudent(admin);
    const group = await smart(admin, 'Older', [NINTH_UP]);
    const body = { groupId: group.id, rules: [{ ...NINTH_UP, op: 'neq' as const }] };
    expect(await admin.call('groups.preview', { body })).toMatchObject({
      count: 1,
      total: 3,
      items: [{ id: eighth.id }],
      rules: [{ count: 1 }],
      leftOut: [{ reason: 'no grade', studentIds: [blank.id] }],
      joining: [eighth.id],
      leaving: [ninth.id],
    });
    expect(await memberIds(admin, group)).toEqual([ninth.id]);
  });

  it('offers ready-made groups with counts, and creates none', async () => {
    const admin = await api.signUp();
    const { id } = await addStudent(admin);
    const { items } = await admin.call('readyMadeGroups.list');
    expect(items.filter(({ memberCount }) => memberCount === 1).map(({ name }) => name)).toEqual([
      'New this month',
      'Missing details',
    ]);
    expect(await admin.call('readyMadeGroups.members', { params: { key: 'newThisMonth' } })).toMatchObject({
      items: [{ id, reason: 'First seen today' }],
    });
    expect((await admin.send('readyMadeGroups.members', { params: { key: 'other' } })).status).toBe(404);
    expect((await admin.call('groups.list')).items).toEqual([]);
  });

  it('follows a school that two phones added under one name', async () => {
    const admin = await api.signUp();
    const school = await admin.call('schools.create', { body: { name: 'North High' } });
    const twin = randomUUID();
    await admin.call('schools.create', { body: { id: twin, name: 'north high' } });
    const group = await smart(admin, 'North', [{ field: 'schoolId', op: 'in', value: [twin, school.id] }]);
    expect(group.rules).toEqual([{ field: 'schoolId', op: 'in', value: [school.id] }]);
  });
});

describe('bad rules', () => {
  it.each<[unknown[], string]>([
    [[], 'Add at least one rule'],
    [[NINTH_UP, { field: 'moments', op: 'eq', value: 1 }], 'Rule 2: there is no such field'],
    [[NINTH_UP, { ...NINTH_UP, op: 'like' }], 'Rule 2: the operator'],
    [[NINTH_UP, { ...NINTH_UP, value: { nested: 1 } }], 'Rule 2: choose a value'],
    [[NINTH_UP, { field: 'timesAttended', op: 'gte', value: 1, week: 4 }], 'Rule 2: a rule has only'],
    [[{ field: 'grade', op: 'in', value: [] }], 'Rule 1 (Grade)'],
    [[{ field: 'gender', op: 'gte', value: 'male' }], 'Rule 1 (Gender)'],
    [[{ field: 'schoolId', op: 'eq', value: 'a\0b' }], 'Rule 1 (School)'],
    [Array(51).fill(NINTH_UP), 'at most 50 rules'],
  ])('are refused in words when saved or previewed: %#', async (rules, message) => {
    const admin = await api.signUp();
    const body = { name: 'Bad', type: 'smart' as const, rules: rules as Rule[] };
    for (const route of ['groups.create', 'groups.preview'] as const)
      expect(await admin.send(route, { body })).toMatchObject({
        status: 422,
        body: { message: expect.stringContaining(message) },
      });
  });

  it('include another ministry’s ids', async () => {
    const [admin, stranger] = [await api.signUp(), await api.signUp()];
    const theirs = await managed(stranger, 'Theirs');
    const { id: seriesId } = await stranger.call('series.create', { body: { name: 'Sunday' } });
    const rules: Rule[] = [
      inGroup(theirs),
      { field: 'connectedTo', op: 'eq', value: stranger.staff.id },
      { field: 'weeksMissed', op: 'gte', value: 1, seriesId },
    ];
    for (const rule of rules)
      expect(
        await admin.send('groups.create', { body: { name: 'Mine', type: 'smart', rules: [rule] } }),
      ).toMatchObject({ status: 422, body: { field: 'rules.0' } });
    expect((await admin.send('groupMembers.list', { params: { id: theirs.id } })).status).toBe(404);
  });

  it('include a new group that names its own id', async () => {
    const admin = await api.signUp();
    const id = randomUUID();
    const reply = await admin.send('groups.create', {
      body: { id, name: 'Me', type: 'smart', rules: [inGroup({ id })] },
    });
    expect(reply.status).toBe(422);
  });

  it('let only one of two simultaneous edits close a cycle, and leave the other group as it was', async () => {
    const admin = await api.signUp();
    const [a, b] = [await smart(admin, 'A', [NINTH_UP]), await smart(admin, 'B', [NINTH_UP])];
    const use = (group: { id: string }, other: { id: string }) =>
      admin.send('groups.update', {
        params: { id: group.id },
        body: { name: 'Edited', rules: [inGroup(other)] },
      });
    const replies = await Promise.all([use(a, b), use(b, a)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
    const { items } = await admin.call('groups.list');
    expect(items.filter(({ name }) => name !== 'Edited')).toMatchObject([{ rules: [NINTH_UP] }]);
  });
});

describe('edits', () => {
  it('move type, match and rules as one, apart from the name', async () => {
    const admin = await api.signUp();
    const group = await smart(admin, 'Old name', [NINTH_UP]);
    const params = { id: group.id };
    await admin.call('groups.update', {
      params,
      body: { match: 'any', updatedAt: at('2026-10-13', '19:05') },
    });
    const earlier = { name: 'New name', rules: [inGroup(group)], updatedAt: at('2026-10-13', '19:00') };
    expect(await admin.call('groups.update', { params, body: earlier })).toMatchObject({
      name: 'New name',
      match: 'any',
      rules: [NINTH_UP],
    });
  });

  it('are judged once merged', async () => {
    const admin = await api.signUp();
    const params = { id: (await managed(admin, 'Band', [await addStudent(admin)])).id };
    expect((await admin.send('groups.update', { params, body: { type: 'smart' } })).status).toBe(422);
    expect((await admin.send('groups.update', { params, body: { rules: [NINTH_UP] } })).status).toBe(422);
    expect(
      await admin.call('groups.update', { params, body: { type: 'smart', rules: [NINTH_UP] } }),
    ).toMatchObject({
      memberIds: [],
      memberCount: 0,
    });
    expect(await admin.call('groups.update', { params, body: { type: 'managed' } })).toMatchObject({
      rules: [],
    });
  });
});

describe('managed groups', () => {
  it('change one member at a time, the later change winning', async () => {
    const admin = await api.signUp();
    const [one, two, three] = await addStudents(admin, 3);
    const group = await managed(admin, 'Band', [one!, two!]);
    const about = (student: { id: string }) => ({ id: group.id, studentId: student.id });
    await admin.call('groupMembers.remove', {
      params: about(one!),
      query: { updatedAt: at('2026-10-13', '19:20') },
    });
    for (const student of [one!, three!])
      await admin.call('groupMembers.add', {
        params: about(student),
        body: { updatedAt: at('2026-10-13', '19:05') },
      });
    expect(await memberIds(admin, group)).toEqual([two!.id, three!.id]);
  });

  it('drop an archived student, who comes back when restored', async () => {
    const admin = await api.signUp();
    const { id } = await addStudent(admin);
    const group = await managed(admin, 'Band', [{ id }]);
    await admin.call('students.update', { params: { id }, body: { active: false } });
    expect(await admin.call('groups.get', { params: { id: group.id } })).toMatchObject({ memberCount: 0 });
    await admin.call('students.update', { params: { id }, body: { active: true } });
    expect(await members(admin, group)).toMatchObject([{ id, reason: null }]);
  });

  it('are the only ones whose members can be picked', async () => {
    const admin = await api.signUp();
    const { id: studentId } = await addStudent(admin);
    const { id } = await smart(admin, 'Older', [NINTH_UP]);
    expect((await admin.send('groupMembers.add', { params: { id, studentId } })).status).toBe(422);
    const body = { name: 'Both', type: 'smart' as const, rules: [NINTH_UP], memberIds: [studentId] };
    expect((await admin.send('groups.create', { body })).status).toBe(422);
  });
});

describe('deleting what a rule names', () => {
  it('is refused with the groups’ names, until they are gone', async () => {
    const admin = await api.signUp();
    const school = await admin.call('schools.create', { body: { name: 'East' } });
    const series = await admin.call('series.create', { body: { name: 'Sunday' } });
    const event = await addEvent(admin, '2026-10-11');
    const [band, retreat] = [await managed(admin, 'Band'), await managed(admin, 'Retreat')];
    const checklist = await admin.call('checklists.create', { body: { groupId: retreat.id, title: 'Slip' } });
    const rules: Rule[] = [
      { field: 'schoolId', op: 'eq', value: school.id },
      { field: 'weeksMissed', op: 'gte', value: 1, seriesId: series.id },
      { field: 'attendedEvent', op: 'eq', value: event.id },
      { field: 'checklistItem', op: 'eq', value: checklist.items[0]!.id },
      inGroup(band),
    ];
    const users = [await smart(admin, 'One', rules), await smart(admin, 'Two', rules)];
    const deletes = [
      ['schools.remove', school],
      ['series.remove', series],
      ['events.remove', event],
      ['checklists.remove', checklist],
      ['groups.remove', band],
      ['groups.remove', retreat],
    ] as const;

    for (const [route, { id }] of deletes)
      expect(await admin.send(route, { params: { id } })).toMatchObject({
        status: 409,
        body: { message: expect.stringContaining('“One” and “Two”') },
      });
    for (const { id } of users) await admin.call('groups.remove', { params: { id } });
    for (const [route, { id }] of deletes)
      expect((await admin.send(route, { params: { id } })).status).toBe(204);
    expect((await admin.send('groupMembers.list', { params: { id: band.id } })).status).toBe(410);
  });

  it('lets a group go that names only its own checklist', async () => {
    const admin = await api.signUp();
    const { id } = await smart(admin, 'Owing', [NINTH_UP]);
    const { items } = await admin.call('checklists.create', { body: { groupId: id, title: 'Paid' } });
    const rules: Rule[] = [{ field: 'checklistItem', op: 'neq', value: items[0]!.id }];
    await admin.call('groups.update', { params: { id }, body: { rules } });
    expect((await admin.send('groups.remove', { params: { id } })).status).toBe(204);
  });
});

it('lets any staff member read groups, but not change them', async () => {
  const admin = await api.signUp();
  const volunteer = await admin.invite();
  const group = await managed(admin, 'Band', [await addStudent(admin)]);
  expect(await members(volunteer, group)).toHaveLength(1);
  expect((await volunteer.send('groups.remove', { params: { id: group.id } })).status).toBe(403);
});
