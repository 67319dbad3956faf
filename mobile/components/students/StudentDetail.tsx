import type { Student } from '@ymd/core/contract/roster';
import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentConnections } from '@/components/connections/StudentConnections';
import { StudentGroupsCard } from '@/components/groups/StudentGroupsCard';
import { StudentMoments } from '@/components/moments/StudentMoments';
import { StudentParents } from '@/components/parents/StudentParents';
import { PhotoRetry } from '@/components/photos/PhotoRetry';
import { StudentAvatar } from '@/components/photos/StudentAvatar';
import { ContactButtons } from '@/components/texting/ContactButtons';
import { StudentContactLog } from '@/components/texting/StudentContactLog';
import { StudentAttendanceCard } from '@/components/trends/StudentAttendanceCard';
import { BottomBar } from '@/components/ui/BottomBar';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useCan } from '@/hooks/useMe';
import { useSchools } from '@/hooks/useSchools';
import { describeStudent } from './describeStudent';
import { ManageStudent } from './ManageStudent';
import { StudentFacts } from './StudentFacts';

export function StudentDetail({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const mayEdit = useCan('editStudents');
  const { items: schools } = useSchools();
  const { id } = student;
  return (
    <DetailScreen
      title={displayName(student)}
      subtitle={describeStudent(student, schools)}
      leading={<StudentAvatar student={student} size={84} />}
      actions={
        mayEdit && (
          <IconButton
            icon={Pencil}
            label={t('students.edit')}
            onPress={() => router.push(`/students/${id}/edit`)}
          />
        )
      }
      bottomBar={
        <BottomBar>
          <ContactButtons labelled studentId={id} />
        </BottomBar>
      }
    >
      {!student.active && <Notice message={t('students.detail.archivedNotice')} />}
      <PhotoRetry studentId={id} />
      <StudentFacts student={student} />
      <StudentParents studentId={id} />
      <StudentAttendanceCard studentId={id} />
      <StudentMoments studentId={id} />
      <StudentConnections studentId={id} />
      <StudentGroupsCard studentId={id} />
      <StudentContactLog studentId={id} />
      <ManageStudent student={student} />
    </DetailScreen>
  );
}
