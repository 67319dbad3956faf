import type { ReactElement } from 'react';
import { StudentForm } from '@/components/students/StudentForm';
import { WithRecord } from '@/components/ui/WithRecord';
import { useCan } from '@/hooks/useMe';
import { useRouteId } from '@/hooks/useRouteId';
import { useStudent } from '@/hooks/useStudents';

export default function EditStudentRoute(): ReactElement {
  return (
    <WithRecord query={useStudent(useRouteId())} allowed={useCan('editStudents')}>
      {(student) => <StudentForm student={student} />}
    </WithRecord>
  );
}
