import type { Snapshot, StoredGroup } from '@ymd/core/attendance/snapshot';
import type { Day } from '@ymd/core/calendar/days';
import type { Group } from '@ymd/core/contract/groups';
import { invalid } from '@ymd/core/contract/refusal';
import { memberCount } from '@ymd/core/groups/members';
import { refuseIfGroupNamed } from '@ymd/core/groups/references';
import { byId, memoForDay } from '@ymd/core/memo';
import type { Store } from '../db/store';
import type { Body } from './context';
import { checkedDefinition } from './groupRules';
import { survivingStudent } from './references';

const BY_RULES = 'A smart group’s members come from its rules, and cannot be picked by hand';

function shown(snapshot: Snapshot, group: StoredGroup, today: Day): Group {
  return {
    ...group,
    memberIds: group.type === 'managed' ? group.memberIds : [],
    memberCount: memberCount(snapshot, group.id, today),
  };
}

/** The snapshot, once it is known to hold this group. One that was deleted is a 410, and any other a 404. */
export async function snapshotWithGroup(store: Store, id: string): Promise<Snapshot> {
  const snapshot = await store.snapshot();
  if (!byId(snapshot.groups).has(id)) await store.groups.get(id);
  return snapshot;
}

/** Managed groups carry every member's id, so the reply is kept, and its JSON made once, until a write or midnight. */
const listOf = memoForDay((snapshot: Snapshot, today) => ({
  items: snapshot.groups.map((group) => shown(snapshot, group, today)),
}));

export async function listGroups(store: Store): Promise<{ items: Group[] }> {
  return listOf(await store.snapshot(), store.today);
}

export async function getGroup(store: Store, id: string): Promise<Group> {
  const snapshot = await snapshotWithGroup(store, id);
  return shown(snapshot, byId(snapshot.groups).get(id) as StoredGroup, store.today);
}

export async function createGroup(
  store: Store,
  { memberIds = [], match = 'all', rules = [], ...body }: Body<'groups.create'>,
): Promise<Group> {
  const repeated = await store.groups.madeBefore(body.id);
  if (repeated) return getGroup(store, repeated.id);
  const definition = await checkedDefinition(store, await store.snapshot(), { ...body, match, rules });
  if (body.type === 'smart' && memberIds.length > 0) throw invalid(BY_RULES, 'memberIds');

  const { id: groupId, updatedAt } = await store.groups.create({ ...body, ...definition });
  const students = await store.students.survivors(memberIds, 'memberIds');
  await store.groupMembers.change(
    students.map((studentId) => ({ groupId, studentId, present: true, updatedAt })),
  );
  return getGroup(store, groupId);
}

export async function updateGroup(store: Store, id: string, body: Body<'groups.update'>): Promise<Group> {
  const before = await store.snapshot();
  const changes = body.type === 'managed' ? { rules: [], ...body } : body;
  const merged = await store.groups.update(id, changes);
  if (body.type ?? body.match ?? body.rules) {
    // What is judged is the merge, so an edit that lost to a later one is never refused. A refusal rolls it back.
    const definition = await checkedDefinition(store, before, merged);
    await store.groups.update(id, { ...definition, updatedAt: body.updatedAt });
  }
  return getGroup(store, id);
}

export async function removeGroup(store: Store, id: string): Promise<void> {
  refuseIfGroupNamed(await store.snapshot(), id);
  await store.groups.remove(id);
}

export async function setMember(
  store: Store,
  { id: groupId, studentId }: { id: string; studentId: string },
  present: boolean,
  updatedAt?: string,
): Promise<void> {
  if ((await store.groups.get(groupId)).type === 'smart') throw invalid(BY_RULES);
  await store.groupMembers.change([
    { groupId, studentId: await survivingStudent(store, studentId), present, updatedAt },
  ]);
}
