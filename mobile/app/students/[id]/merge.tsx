import type { ReactElement } from 'react';
import { MergeScreen } from '@/components/students/MergeScreen';
import { WithStudent } from '@/components/students/WithStudent';

export default function MergeStudentRoute(): ReactElement {
  return <WithStudent needs="admin">{(student) => <MergeScreen student={student} />}</WithStudent>;
}
