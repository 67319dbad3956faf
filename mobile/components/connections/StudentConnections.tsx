import { displayName } from '@ymd/core/people/names';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { setConnected, useConnections } from '@/hooks/useConnections';
import { useCan, useMe } from '@/hooks/useMe';
import { useStaff } from '@/hooks/useStaff';
import { attempt } from '@/stores/attempt';
import { ConnectionRow } from './ConnectionRow';

/** The leaders who know a student. One who was deactivated no longer counts, and is not shown. */
export function StudentConnections({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const mayEdit = useCan('editStudents');
  const connections = useConnections();
  const [picking, setPicking] = useState(false);
  const own = connections.items.filter((connection) => connection.studentId === studentId);
  const leaders = useStaff()
    .items.filter(({ active }) => active)
    .map((staff) => ({ staff, connection: own.find(({ staffId }) => staffId === staff.id) }));
  const connected = leaders.flatMap(({ staff, connection }) => (connection ? { staff, connection } : []));
  const options = leaders
    .filter(({ staff, connection }) => !connection && (mayEdit || staff.id === me.id))
    .map(({ staff }) => ({ value: staff.id, label: displayName(staff) }));
  const connect = (staffId: string): unknown => attempt(() => setConnected(staffId, studentId, true));

  const action = options.length > 0 && (
    <Button
      small
      variant="link"
      icon={Plus}
      label={t(mayEdit ? 'connections.connect' : 'connections.connectMe')}
      aria-label={mayEdit ? t('connections.connectStaff') : undefined}
      onPress={() => (mayEdit ? setPicking(true) : connect(me.id))}
    />
  );
  return (
    <Card flush title={t('connections.staff')} action={action}>
      <QueryState compact query={connections}>
        {() =>
          connected.length === 0 && (
            <Text tone="muted" className="px-4 pb-4">
              {t('connections.noStaff')}
            </Text>
          )
        }
      </QueryState>
      {connected.map(({ staff, connection }, at) => (
        <ConnectionRow
          key={staff.id}
          connection={connection}
          name={displayName(staff)}
          last={at === connected.length - 1}
        />
      ))}
      <OptionSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={t('connections.connectStaff')}
        options={options}
        onChange={connect}
      />
    </Card>
  );
}
