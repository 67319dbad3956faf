import { displayName } from '@ymd/core/people/names';
import { useMemo } from 'react';
import { type NameList, useHeldList } from '@/stores/selections';
import { useGroup, useGroupMembers } from './useGroups';
import type { Found } from './useList';
import { useStudent } from './useStudents';

/** The students that a route names: a group, one student or a held list. Undefined once a held list has expired. */
export function useNamedList(
  params: Partial<Record<'list' | 'groupId' | 'studentId', string>>,
): Found<NameList> | undefined {
  const held = useHeldList(params.list);
  const group = useGroup(params.groupId).data;
  const members = useGroupMembers(params.groupId);
  const student = useStudent(params.studentId);
  const data = useMemo(() => {
    if (group && members.data) return { title: group.name, studentIds: members.data.map(({ id }) => id) };
    return student.data ? { title: displayName(student.data), studentIds: [student.data.id] } : held;
  }, [group, members.data, student.data, held]);
  if (!data && !params.groupId && !params.studentId) return undefined;
  const { isLoading, error, refetch } = params.groupId ? members : student;
  return { data, isLoading, error: data ? null : error, refetch };
}
