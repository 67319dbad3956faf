import { byId } from '@ymd/core/memo';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ParentEditor } from '@/components/parents/ParentEditor';
import { WithRecord } from '@/components/ui/WithRecord';
import { useCan } from '@/hooks/useMe';
import { useStudents } from '@/hooks/useStudents';

export default function NewParentRoute(): ReactElement {
  const { studentId = '' } = useLocalSearchParams<{ studentId?: string }>();
  return (
    <WithRecord query={useStudents()} allowed={useCan('editStudents')}>
      {(students) => <ParentEditor child={byId(students).get(studentId)} />}
    </WithRecord>
  );
}
