import type { Group, Member } from '@ymd/core/contract/groups';
import type { Student } from '@ymd/core/contract/roster';
import { byId } from '@ymd/core/memo';
import { useEffect, useMemo } from 'react';
import { t } from '@/lib/i18n';
import type { Write } from '@/services/sync/command';
import { useQueue } from '@/stores/queue';
import { save, write } from '@/stores/writes';
import { namedInOrder } from './namedInOrder';
import { nameOf } from './nameOf';
import { changedFields, recordWrites } from './recordWrites';
import { useApiQuery } from './useApiQuery';
import { findIn, type Found, type List, useList } from './useList';
import { useOnline } from './useOnline';
import { usePreference } from './usePreference';
import { useActiveStudents, useStudents } from './useStudents';

const NONE: readonly never[] = [];

/** Every group by name, with its count. */
export function useGroups(): List<Group> {
  return useList('groups.list', { arrange: namedInOrder });
}

export function useGroup(id: string | null | undefined): Found<Group> {
  return findIn(useGroups(), id);
}

/** Whether the server has yet to see a smart group's rules, so that its members are missing or out of date. */
export function useUnsentRules(id: string | null | undefined): 'new' | 'changed' | null {
  return useQueue(({ pending }) => {
    const own = pending.filter(({ params, body }) => body?.type === 'smart' && (params ?? body).id === id);
    return own[0] ? (own[0].route === 'groups.create' ? 'new' : 'changed') : null;
  });
}

export interface GroupMembers extends List<Student> {
  /** For a smart group, why each member is in it, by student id. */
  matches: ReadonlyMap<string, Member>;
  /** For `LastUpdated`. A managed group is worked out on the phone, and has no age. */
  freshness: { dataUpdatedAt: number; error: Error | null };
}

/** A group's active members in name order. Without an id, the list stays unloaded. */
export function useGroupMembers(id: string | null | undefined): GroupMembers {
  const group = useGroup(id);
  const roster = useActiveStudents();
  const online = useOnline();
  const isNew = useUnsentRules(id) === 'new';
  const smart = group.data?.type === 'smart';
  const judged = useApiQuery(
    'groupMembers.list',
    { params: { id: id ?? '' } },
    { persist: true, enabled: smart && !isNew },
  );
  const matched = smart ? judged.data?.items : undefined;
  const picked = smart ? undefined : group.data?.memberIds;
  useRosterCovers(matched);

  const data = useMemo(() => {
    const ids = matched ? byId(matched) : picked && new Set(picked);
    return ids && roster.data?.filter((student) => ids.has(student.id));
  }, [matched, picked, roster.data]);
  const waiting = isNew && !online ? new Error(t('groups.unsentHint')) : null;
  const error = id && !data ? (group.error ?? roster.error ?? judged.error ?? waiting) : null;

  return {
    items: data ?? NONE,
    data,
    isLoading: Boolean(id) && !data && !error,
    error,
    refetch: () => Promise.all([group.refetch(), roster.refetch(), smart && !isNew && judged.refetch()]),
    matches: byId(matched ?? NONE),
    freshness: { dataUpdatedAt: smart ? judged.dataUpdatedAt : 0, error: judged.error },
  };
}

/** Reads the roster again when the server names a student whom another phone has just added. */
export function useRosterCovers(members: readonly Member[] | undefined): void {
  const { data, refetch } = useStudents();
  const stranger = data && members?.find(({ id }) => !byId(data).has(id))?.id;
  useEffect(() => {
    if (stranger) void refetch();
  }, [stranger, refetch]);
}

/** The groups that this person keeps on Home. Pins stay on the phone. */
export function usePins(): { pinned: readonly string[]; togglePin: (id: string) => void } {
  const [pinned, setPinned] = usePreference<readonly string[]>('pinnedGroups', NONE);
  return {
    pinned,
    togglePin: (id) =>
      setPinned(pinned.includes(id) ? pinned.filter((other) => other !== id) : [...pinned, id]),
  };
}

export const groupWrites = recordWrites('groups', {
  describe: ({ name }) => t('groups.described', { name }),
  defaults: { match: 'all', rules: [], memberIds: [], memberCount: 0 },
});

/** What the editor holds. It keeps both rules and picks, and the type says which of them count. */
export type GroupDraft = Pick<Group, 'name' | 'type' | 'match' | 'rules' | 'memberIds'>;

export function draftOf({ name, type, match, rules, memberIds }: Group): GroupDraft {
  return { name, type, match, rules, memberIds };
}

/** Queues a managed group of these students, and answers with its id. */
export function createManagedGroup(name: string, studentIds: readonly string[]): string {
  return groupWrites.create(
    { name, type: 'managed', memberIds: [...studentIds] },
    { memberCount: studentIds.length },
  );
}

/** `memberCount` is the preview's, shown until the server has the rules. */
export function createGroup({ memberIds, ...draft }: GroupDraft, memberCount = 0): string {
  if (draft.type === 'managed') return createManagedGroup(draft.name, memberIds);
  return groupWrites.create(draft, { memberCount });
}

/** Queues only what differs, so that what another phone changed meanwhile is kept. */
export function saveGroup(id: string, before: GroupDraft, after: GroupDraft, memberCount?: number): void {
  const { name, type, match, rules } = after;
  const changed = changedFields(before, after);
  const redefined = changed.match ?? changed.rules;
  groupWrites.update(
    id,
    { ...(changed.name && { name }), ...(redefined && { type, match, rules }) },
    redefined && memberCount !== undefined ? { memberCount } : undefined,
  );

  const picks = (action: 'add' | 'remove', from: GroupDraft, except: GroupDraft): Write[] => {
    const unchanged = new Set(except.memberIds);
    return from.memberIds
      .filter((studentId) => !unchanged.has(studentId))
      .map((studentId) =>
        write(
          `groupMembers.${action}`,
          { params: { id, studentId } },
          t(`groups.${action}Member`, { name: nameOf('students.list', studentId), group: name }),
        ),
      );
  };
  if (changed.memberIds) save(...picks('add', after, before), ...picks('remove', before, after));
}
