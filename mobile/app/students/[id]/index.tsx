import type { ReactElement } from 'react';
import { StudentDetail } from '@/components/students/StudentDetail';
import { WithStudent } from '@/components/students/WithStudent';

export default function StudentRoute(): ReactElement {
  return <WithStudent>{(student) => <StudentDetail student={student} />}</WithStudent>;
}
