import { randomUUID } from 'node:crypto';
import type { Snapshot, StoredChecklist } from '@ymd/core/attendance/snapshot';
import type { Day } from '@ymd/core/calendar/days';
import { withProgress } from '@ymd/core/checklists/progress';
import type { Checklist } from '@ymd/core/contract/checklists';
import { gone, invalid } from '@ymd/core/contract/refusal';
import { groupMembers } from '@ymd/core/groups/members';
import { refuseIfNamed } from '@ymd/core/groups/references';
import type { Store } from '../db/store';
import type { Body } from './context';

type Item = StoredChecklist['items'][number];
type ItemsSent = NonNullable<Body<'checklists.create'>['items']>;

const idsOf = (items: readonly Item[]): string[] => items.map(({ id }) => id);

function counted(snapshot: Snapshot, checklist: StoredChecklist, today: Day): Checklist {
  const memberIds = groupMembers(snapshot, checklist.groupId, today).map(({ id }) => id);
  return withProgress(checklist, snapshot.ticks, memberIds);
}

export async function listChecklists(store: Store): Promise<{ items: Checklist[] }> {
  const snapshot = await store.snapshot();
  return { items: snapshot.checklists.map((checklist) => counted(snapshot, checklist, store.today)) };
}

export async function readChecklist(store: Store, id: string): Promise<Checklist> {
  const checklist = await store.checklists.get(id);
  return counted(await store.snapshot(), checklist, store.today);
}

/** Gives each item an id of its own. A checklist with no items gets one, named after it. */
async function settleItems(
  store: Store,
  sent: ItemsSent,
  title: string,
  checklistId?: string,
): Promise<Item[]> {
  const items = (sent.length > 0 ? sent : [title]).map((item) =>
    typeof item === 'string'
      ? { id: randomUUID(), text: item }
      : { id: item.id ?? randomUUID(), text: item.text },
  );
  const others = (await store.snapshot()).checklists.filter(({ id }) => id !== checklistId);
  const ids = [...idsOf(items), ...others.flatMap((other) => [other.id, ...idsOf(other.items)]), checklistId];
  if (new Set(ids).size < ids.length) throw invalid('Each item needs an id of its own', 'items');
  return items;
}

export async function createChecklist(store: Store, body: Body<'checklists.create'>): Promise<Checklist> {
  const madeBefore = await store.checklists.madeBefore(body.id);
  if (madeBefore) return readChecklist(store, madeBefore.id);
  const [groupId] = await store.groups.survivors([body.groupId], 'groupId');
  if (!groupId) throw gone('group');
  const items = await settleItems(store, body.items ?? [], body.title, body.id);
  return readChecklist(store, (await store.checklists.create({ ...body, groupId, items })).id);
}

/** Ticks belong to an item's id, so renaming and reordering move none. */
export async function updateChecklist(
  store: Store,
  id: string,
  body: Body<'checklists.update'>,
): Promise<Checklist> {
  const before = await store.checklists.get(id);
  const items = body.items && (await settleItems(store, body.items, body.title ?? before.title, id));
  const after = await store.checklists.update(id, { ...body, items });

  // Removed, or added by an edit that lost to a later one. Either way a phone may yet send ticks for them.
  const kept = new Set(idsOf(after.items));
  const dropped = [...new Set(idsOf([...before.items, ...(items ?? [])]))].filter(
    (itemId) => !kept.has(itemId),
  );
  refuseIfNamed((await store.snapshot()).groups, dropped, 'checklist item');
  // Items are not rows, so this only leaves tombstones, which tell a dropped item from one that never was.
  await store.checklists.removeMany(dropped);
  return readChecklist(store, id);
}

export async function removeChecklist(store: Store, id: string): Promise<void> {
  const { items } = await store.checklists.get(id);
  refuseIfNamed((await store.snapshot()).groups, idsOf(items), 'checklist');
  await store.checklists.remove(id);
}
