import { displayName } from '@ymd/core/people/names';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentPicker } from '@/components/students/StudentPicker';
import { StudentRow } from '@/components/students/StudentRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useActiveStudents } from '@/hooks/useStudents';

/** The form does not recycle rows, so a large group is changed in the picker. */
const ROWS_SHOWN = 40;

interface Props {
  studentIds: string[];
  onChange: (studentIds: string[]) => void;
}

export function MemberPicks({ studentIds, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const ids = new Set(studentIds);
  const members = useActiveStudents().items.filter(({ id }) => ids.has(id));
  const shown = members.slice(0, ROWS_SHOWN);
  return (
    <>
      <Button icon={UserPlus} label={t('groups.editor.chooseMembers')} onPress={() => setPicking(true)} />
      {members.length === 0 ? (
        <Text className="text-center">{t('groups.editor.noMembers')}</Text>
      ) : (
        <Card flush title={t('groups.members', { count: members.length })}>
          {shown.map((student) => (
            <StudentRow
              key={student.id}
              student={student}
              last={student === shown.at(-1)}
              onPress={undefined}
              trailing={
                <IconButton
                  icon={X}
                  variant="plain"
                  label={t('groups.editor.removeMember', { name: displayName(student) })}
                  onPress={() => onChange(studentIds.filter((id) => id !== student.id))}
                />
              }
            />
          ))}
          {members.length > shown.length && (
            <Button
              variant="link"
              label={t('groups.andMore', { count: members.length - shown.length })}
              onPress={() => setPicking(true)}
            />
          )}
        </Card>
      )}
      <StudentPicker
        open={picking}
        onClose={() => setPicking(false)}
        selected={studentIds}
        onChange={onChange}
      />
    </>
  );
}
