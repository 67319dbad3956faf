import type { StoredChecklist } from '../attendance/snapshot';
import type { Checklist, Tick } from '../contract/checklists';
import { memo } from '../memo';

export type TickState = Pick<Tick, 'itemId' | 'studentId' | 'done'>;

const NOBODY: ReadonlySet<string> = new Set();

const tickedByItem = memo((ticks: readonly TickState[]) => {
  const found = new Map<string, Set<string>>();
  for (const { itemId, studentId, done } of ticks) {
    if (done) found.set(itemId, (found.get(itemId) ?? new Set<string>()).add(studentId));
  }
  return found;
});

/** The students who have an item ticked, members or not. */
export function tickedStudents(ticks: readonly TickState[], itemId: string): ReadonlySet<string> {
  return tickedByItem(ticks).get(itemId) ?? NOBODY;
}

export interface Progress {
  done: string[];
  missing: string[];
}

/** Today's members, split by an item. A leaver's tick is kept, and counts again if they return. */
export function itemProgress(
  ticks: readonly TickState[],
  itemId: string,
  memberIds: readonly string[],
): Progress {
  const ticked = tickedStudents(ticks, itemId);
  const progress: Progress = { done: [], missing: [] };
  for (const id of memberIds) progress[ticked.has(id) ? 'done' : 'missing'].push(id);
  return progress;
}

export function withProgress(
  checklist: StoredChecklist,
  ticks: readonly TickState[],
  memberIds: readonly string[],
): Checklist {
  const items = checklist.items.map(({ id, text }, itemIndex) => ({
    id,
    itemIndex,
    text,
    done: itemProgress(ticks, id, memberIds).done.length,
    total: memberIds.length,
  }));
  return { ...checklist, items };
}
