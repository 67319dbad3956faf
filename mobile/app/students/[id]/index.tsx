import type { ReactElement } from 'react';
import { StudentDetail } from '@/components/students/StudentDetail';
import { WithRecord } from '@/components/ui/WithRecord';
import { useRouteId } from '@/hooks/useRouteId';
import { useStudent } from '@/hooks/useStudents';

export default function StudentRoute(): ReactElement {
  return (
    <WithRecord query={useStudent(useRouteId())}>
      {(student) => <StudentDetail student={student} />}
    </WithRecord>
  );
}
