import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LabelsScreen } from '@/components/ui/LabelsScreen';
import { useCan } from '@/hooks/useMe';
import { schoolWrites, useSchools } from '@/hooks/useSchools';
import { useActiveStudents } from '@/hooks/useStudents';
import { openNames } from '@/lib/nameLinks';

export function SchoolsScreen(): ReactElement {
  const { t } = useTranslation();
  const { items: students } = useActiveStudents();
  return (
    <LabelsScreen
      words="students.schools"
      icon={School}
      labels={useSchools()}
      writes={schoolWrites}
      mayEdit={useCan('editStudents')}
      describe={({ id, name }) => {
        const studentIds = students.filter(({ schoolId }) => schoolId === id).map((student) => student.id);
        const count = studentIds.length;
        return {
          detail: t('common.students', { count }),
          ...(count > 0 && {
            onPress: () => openNames({ title: name, studentIds }),
            loss: t('students.schools.deleteMessage', { count }),
          }),
        };
      }}
    />
  );
}
