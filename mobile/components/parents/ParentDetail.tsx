import type { Parent } from '@ymd/core/contract/roster';
import { displayName } from '@ymd/core/people/names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactFacts } from '@/components/students/ContactFacts';
import { StudentRow } from '@/components/students/StudentRow';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { MenuGroup } from '@/components/ui/Menu';
import { useStudents } from '@/hooks/useStudents';

/** A parent as shown to someone who may not edit. */
export function ParentDetail({ parent }: { parent: Parent }): ReactElement {
  const { t } = useTranslation();
  const children = useStudents().items.filter(({ id }) => parent.studentIds.includes(id));
  const name = displayName(parent);
  return (
    <DetailScreen
      title={name}
      subtitle={parent.relation ?? undefined}
      leading={<Avatar name={name} size={64} />}
    >
      {(parent.phone ?? parent.email) !== null && (
        <Card>
          <ContactFacts person={parent} />
        </Card>
      )}
      <MenuGroup title={t('parents.students')}>
        {children.map((student) => (
          <StudentRow last key={student.id} student={student} />
        ))}
      </MenuGroup>
    </DetailScreen>
  );
}
