import { useQueryClient } from '@tanstack/react-query';
import type { Member, StudentGroup } from '@ymd/core/contract/groups';
import { byId } from '@ymd/core/memo';
import { listKey } from '@/lib/queryKeys';
import { useApiQuery } from './useApiQuery';
import { useGroups } from './useGroups';
import type { Found } from './useList';
import { useStudent } from './useStudents';

/** A student's groups. Until the server answers, or if it cannot, each smart group's last known members stand in. */
export function useStudentGroups(studentId: string): Found<StudentGroup[]> {
  const client = useQueryClient();
  const groups = useGroups();
  const archived = useStudent(studentId).data?.active === false;
  const judged = useApiQuery('groups.ofStudent', { params: { id: studentId } });

  const matchIn = (groupId: string): { reason: string | null } | undefined => {
    if (judged.data) return byId(judged.data.items).get(groupId);
    const known = client.getQueryData<{ items: Member[] }>(listKey('groupMembers.list', groupId));
    return known && byId(known.items).get(studentId);
  };
  const data = groups.data?.flatMap(({ id, name, type, memberIds }) => {
    const match = type === 'smart' ? matchIn(id) : memberIds.includes(studentId) && { reason: null };
    return match && !archived ? [{ id, name, type, reason: match.reason }] : [];
  });
  return { ...groups, data };
}
