import type { Tick } from '@ymd/core/contract/checklists';
import { invalid, Refusal } from '@ymd/core/contract/refusal';
import type { Store } from '../db/store';
import type { Actor, Body } from './context';

async function itemIdsOf(store: Store, checklistId: string): Promise<Set<string>> {
  return new Set((await store.checklists.get(checklistId)).items.map(({ id }) => id));
}

/** Those of students who have left the group are included: they count again if the student returns. */
export async function listTicks(store: Store, id: string): Promise<{ items: Tick[] }> {
  const itemIds = await itemIdsOf(store, id);
  const { ticks } = await store.snapshot();
  return {
    items: ticks.flatMap(({ checklistId, ...tick }) =>
      checklistId === id && itemIds.has(tick.itemId) ? tick : [],
    ),
  };
}

/** A tick for a merged student lands on the survivor. One for an erased student or a removed item is passed over. */
export async function setTicks(
  actor: Actor,
  store: Store,
  checklistId: string,
  { ticks }: Body<'ticks.set'>,
): Promise<{ skipped: string[] }> {
  const itemIds = await itemIdsOf(store, checklistId);
  const removedIds = ticks.flatMap(({ itemId }) => (itemIds.has(itemId) ? [] : itemId));
  await store.checklists.resolve(removedIds, 'ticks').catch((error: unknown) => {
    throw error instanceof Refusal ? invalid('That item is not on this checklist', 'ticks') : error;
  });
  const students = await store.students.resolve(
    ticks.map(({ studentId }) => studentId),
    'ticks',
  );

  await store.ticks.change(
    ticks.flatMap(({ itemId, studentId, done, updatedAt }) => {
      const student = students.get(studentId);
      if (!student || !itemIds.has(itemId)) return [];
      return { checklistId, itemId, studentId: student.id, updatedBy: actor.id, present: done, updatedAt };
    }),
  );
  const erasedIds = [...students].flatMap(([id, student]) => (student ? [] : id));
  return { skipped: [...new Set(removedIds), ...erasedIds] };
}
