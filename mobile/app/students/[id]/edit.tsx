import type { ReactElement } from 'react';
import { StudentForm } from '@/components/students/StudentForm';
import { WithStudent } from '@/components/students/WithStudent';

export default function EditStudentRoute(): ReactElement {
  return <WithStudent needs="editStudents">{(student) => <StudentForm student={student} />}</WithStudent>;
}
