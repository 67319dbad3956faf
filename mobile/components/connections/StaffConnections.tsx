import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentAvatar } from '@/components/photos/StudentAvatar';
import { StudentPicker } from '@/components/students/StudentPicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { nameOf } from '@/hooks/nameOf';
import { setConnected, useConnections } from '@/hooks/useConnections';
import { useActiveStudents } from '@/hooks/useStudents';
import { openNames } from '@/lib/nameLinks';
import { attempt } from '@/stores/attempt';
import { ConnectionRow, useMayConnect } from './ConnectionRow';

const SHOWN = 8;

export function StaffConnections({ staffId }: { staffId: string }): ReactElement {
  const { t } = useTranslation();
  const connections = useConnections();
  const students = useActiveStudents().items;
  // Applied when the sheet closes: unticking by mistake would otherwise cost a connection its date.
  const [picked, setPicked] = useState<string[]>();
  const own = new Map(
    connections.items.filter((one) => one.staffId === staffId).map((one) => [one.studentId, one]),
  );
  const connected = students.flatMap((student) => {
    const connection = own.get(student.id);
    return connection ? { student, connection } : [];
  });
  const studentIds = connected.map(({ student }) => student.id);

  const apply = (): void => {
    const wanted = new Set(picked ?? studentIds);
    setPicked(undefined);
    attempt(() => {
      for (const { id } of students)
        if (wanted.has(id) !== own.has(id)) setConnected(staffId, id, wanted.has(id));
    });
  };

  const action = useMayConnect(staffId) && (
    <Button
      small
      variant="link"
      icon={Plus}
      label={t('connections.connect')}
      aria-label={t('connections.connectStudents')}
      onPress={() => setPicked(studentIds)}
    />
  );
  return (
    <Card flush title={t('connections.students')} action={action}>
      <QueryState compact query={connections}>
        {() =>
          connected.length === 0 && (
            <Text tone="muted" className="px-4 pb-4">
              {t('connections.noStudents')}
            </Text>
          )
        }
      </QueryState>
      {connected.slice(0, SHOWN).map(({ student, connection }) => (
        <ConnectionRow
          key={student.id}
          connection={connection}
          name={displayName(student)}
          avatar={<StudentAvatar student={student} />}
          onPress={() => router.push(`/students/${student.id}`)}
        />
      ))}
      {connected.length > 0 && (
        <Button
          small
          variant="link"
          label={t('connections.seeAll', { count: connected.length })}
          onPress={() =>
            openNames({
              title: t('connections.listTitle', { name: nameOf('staff.list', staffId) }),
              studentIds,
            })
          }
        />
      )}
      <StudentPicker
        open={picked !== undefined}
        onClose={apply}
        title={t('connections.connectStudents')}
        selected={picked ?? studentIds}
        onChange={setPicked}
      />
    </Card>
  );
}
