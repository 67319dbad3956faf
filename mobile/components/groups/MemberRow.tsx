import type { Student } from '@ymd/core/contract/roster';
import { displayName } from '@ymd/core/people/names';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentRow } from '@/components/students/StudentRow';
import { IconButton } from '@/components/ui/IconButton';
import { useLastContact } from '@/hooks/useLastContact';

interface Props {
  student: Student;
  /** Why they are in a smart group. */
  reason?: string | null;
  onWhy?: (student: Student) => void;
  last: boolean;
}

export function MemberRow({ student, reason, onWhy, last }: Props): ReactElement {
  const { t } = useTranslation();
  const lastContact = useLastContact(student.id);
  const label = t('groups.check.why', { name: displayName(student) });
  return (
    <StudentRow
      student={student}
      detail={reason ? '' : undefined}
      note={[reason, lastContact].filter(Boolean).join('\n')}
      last={last}
      trailing={
        onWhy && <IconButton icon={ListChecks} variant="plain" label={label} onPress={() => onWhy(student)} />
      }
    />
  );
}
