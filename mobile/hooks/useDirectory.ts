import type { Directory } from '@ymd/core/texting/recipients';
import { useMemo } from 'react';
import type { Found } from './useList';
import { useParents } from './useParents';
import { useStudents } from './useStudents';

/** There is no data until the phone holds both lists: a parent's "Do not text" can cover a student's number. */
export function useDirectory(): Found<Directory> {
  const students = useStudents();
  const parents = useParents();
  const data = useMemo(
    () => students.data && parents.data && { students: students.data, parents: parents.data },
    [students.data, parents.data],
  );
  return {
    data,
    isLoading: students.isLoading || parents.isLoading,
    error: students.error ?? parents.error,
    refetch: () => Promise.all([students.refetch(), parents.refetch()]),
  };
}
