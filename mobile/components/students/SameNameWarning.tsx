import { displayName } from '@ymd/core/people/names';
import { type ReactElement, useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useStudents } from '@/hooks/useStudents';
import { namesakes } from '@/lib/namesakes';
import { StudentRow } from './StudentRow';
import type { StudentDraft, StudentValues } from './studentValues';

interface Props {
  control: Control<StudentValues, unknown, StudentDraft>;
  /** The new student's own id: they join the roster a moment before the form closes. */
  studentId: string;
}

const MOST_SHOWN = 3;

/** Shows, as a name is typed, who already has it. Archived students count, since they do come back. */
export function SameNameWarning({ control, studentId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { items: roster } = useStudents();
  const [firstName, lastName, preferredName] = useWatch({
    control,
    name: ['firstName', 'lastName', 'preferredName'],
  });
  const same = useMemo(
    () =>
      namesakes({ firstName, lastName, preferredName }, roster)
        .filter(({ id }) => id !== studentId)
        .slice(0, MOST_SHOWN),
    [firstName, lastName, preferredName, roster, studentId],
  );
  if (!same[0]) return null;
  return (
    <Notice tone="warning" message={t('students.form.sameName', { name: displayName(same[0]) })}>
      <Card flush>
        {same.map((student, index) => (
          <StudentRow key={student.id} student={student} last={index === same.length - 1} />
        ))}
      </Card>
    </Notice>
  );
}
