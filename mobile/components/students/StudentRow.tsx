import type { Student } from '@ymd/core/contract/roster';
import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StudentAvatar } from '@/components/photos/StudentAvatar';
import { PersonRow, type PersonRowProps } from '@/components/ui/PersonRow';
import { useSchools } from '@/hooks/useSchools';
import { describeStudent } from './describeStudent';

type Props = { student: Student } & Omit<PersonRowProps, 'name' | 'avatar'>;

/** Photo, name, grade and school. It opens the student, unless `onPress` says otherwise. */
export const StudentRow = memo(function StudentRow({ student, detail, ...row }: Props): ReactElement {
  const { items: schools } = useSchools();
  return (
    <PersonRow
      name={displayName(student)}
      detail={detail ?? describeStudent(student, schools)}
      avatar={<StudentAvatar student={student} />}
      onPress={() => router.push(`/students/${student.id}`)}
      {...row}
    />
  );
});
