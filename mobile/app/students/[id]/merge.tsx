import type { ReactElement } from 'react';
import { MergeScreen } from '@/components/students/MergeScreen';
import { WithRecord } from '@/components/ui/WithRecord';
import { useCan } from '@/hooks/useMe';
import { useRouteId } from '@/hooks/useRouteId';
import { useStudent } from '@/hooks/useStudents';

export default function MergeStudentRoute(): ReactElement {
  return (
    <WithRecord query={useStudent(useRouteId())} allowed={useCan('admin')}>
      {(student) => <MergeScreen student={student} />}
    </WithRecord>
  );
}
