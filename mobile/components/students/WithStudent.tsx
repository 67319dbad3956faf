import type { Access } from '@ymd/core/contract/access';
import type { Student } from '@ymd/core/contract/roster';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WithRecord } from '@/components/ui/WithRecord';
import { useCan } from '@/hooks/useMe';
import { useStudent } from '@/hooks/useStudents';

interface Props {
  needs?: Access;
  children: (student: Student) => ReactElement;
}

/** Draws a screen for the student in the address. */
export function WithStudent({ needs = 'staff', children }: Props): ReactElement {
  const student = useStudent(useLocalSearchParams<{ id: string }>().id);
  return (
    <WithRecord query={student} allowed={useCan(needs)}>
      {children}
    </WithRecord>
  );
}
