import { type Student, STUDENT_DEFAULTS } from '@ymd/core/contract/roster';
import { memo } from '@ymd/core/memo';
import { byName, displayName } from '@ymd/core/people/names';
import { recordWrites } from './recordWrites';
import { findIn, type Found, type List, useList } from './useList';

const inOrder = memo((students: readonly Student[]) => [...students].sort(byName));
const activeInOrder = memo((students: readonly Student[]) =>
  inOrder(students).filter(({ active }) => active),
);

/** Every student by name, archived ones included. */
export function useStudents(): List<Student> {
  return useList('students.list', { arrange: inOrder });
}

export function useActiveStudents(): List<Student> {
  return useList('students.list', { arrange: activeInOrder });
}

export function useStudent(id: string | null | undefined): Found<Student> {
  return findIn(useStudents(), id);
}

export const studentWrites = recordWrites('students', { describe: displayName, defaults: STUDENT_DEFAULTS });
