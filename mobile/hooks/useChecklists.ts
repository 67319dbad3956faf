import type { StoredChecklist } from '@ymd/core/attendance/snapshot';
import type { Tick } from '@ymd/core/contract/checklists';
import type { Student } from '@ymd/core/contract/roster';
import { displayName } from '@ymd/core/people/names';
import { useMemo } from 'react';
import { t } from '@/lib/i18n';
import { useQueue } from '@/stores/queue';
import { save, write } from '@/stores/writes';
import { recordWrites } from './recordWrites';
import { useGroupMembers } from './useGroups';
import { findIn, type Found, type List, useList } from './useList';

export type ChecklistItem = StoredChecklist['items'][number];

/** The items' own counts are the server's, and lag behind unsent ticks: count with `itemProgress` instead. */
export function useChecklists(): List<StoredChecklist> {
  return useList('checklists.list');
}

export function useChecklist(id: string | undefined): Found<StoredChecklist> {
  return findIn(useChecklists(), id);
}

export function useGroupChecklists(groupId: string | undefined): readonly StoredChecklist[] {
  const { items } = useChecklists();
  return useMemo(() => items.filter((checklist) => checklist.groupId === groupId), [items, groupId]);
}

/** A checklist's ticks. One made on this phone and not yet sent has only this phone's. */
export function useTicks(checklistId: string | undefined, everyMs?: number): List<Tick> {
  const unsent = useQueue(({ pending }) =>
    pending.some(({ route, body }) => route === 'checklists.create' && body?.id === checklistId),
  );
  const ticks = useList('ticks.list', {
    ownerId: checklistId,
    enabled: checklistId !== undefined && !unsent,
    everyMs,
  });
  return unsent ? { ...ticks, data: ticks.items, error: null } : ticks;
}

export interface ChecklistGrid {
  members: readonly Student[];
  memberIds: readonly string[];
  ticks: readonly Tick[];
}

/** Today's members and their ticks. There is no data until both are known, or everyone would look missing. */
export function useChecklistGrid({ id, groupId }: StoredChecklist, everyMs?: number): Found<ChecklistGrid> {
  const members = useGroupMembers(groupId);
  const ticks = useTicks(id, everyMs);
  const memberIds = useMemo(() => members.items.map((student) => student.id), [members.items]);
  return {
    data: members.data && ticks.data && { members: members.data, memberIds, ticks: ticks.data },
    isLoading: members.isLoading || ticks.isLoading,
    error: members.error ?? ticks.error,
    refetch: () => Promise.all([members.refetch(), ticks.refetch()]),
  };
}

export const checklistWrites = recordWrites('checklists', {
  describe: ({ title }) => t('checklists.described', { title }),
});

export function setTick(checklistId: string, item: ChecklistItem, student: Student, done: boolean): void {
  const label = t(done ? 'checklists.ticked' : 'checklists.unticked', {
    item: item.text,
    name: displayName(student),
  });
  save(
    write(
      'ticks.set',
      { params: { id: checklistId }, body: { ticks: [{ itemId: item.id, studentId: student.id, done }] } },
      label,
    ),
  );
}
