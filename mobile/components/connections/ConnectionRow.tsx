import type { Connection } from '@ymd/core/contract/roster';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { PersonRow, type PersonRowProps } from '@/components/ui/PersonRow';
import { setConnected } from '@/hooks/useConnections';
import { useCan, useMe } from '@/hooks/useMe';
import { formatDay } from '@/lib/dates';
import { attempt } from '@/stores/attempt';
import { confirm } from '@/stores/overlays';

/** Anyone may change their own connections. Another's take the right to edit students. */
export function useMayConnect(staffId: string): boolean {
  const isMe = useMe().id === staffId;
  return useCan('editStudents') || isMe;
}

export function ConnectionRow({
  connection,
  ...row
}: PersonRowProps & { connection: Connection }): ReactElement {
  const { t } = useTranslation();
  const { staffId, studentId, since } = connection;
  const label = t('connections.disconnect', { name: row.name });
  const disconnect = async (): Promise<void> => {
    const sure = await confirm({
      title: `${label}?`,
      confirmLabel: t('connections.confirm'),
      destructive: true,
    });
    if (sure) attempt(() => setConnected(staffId, studentId, false));
  };
  return (
    <PersonRow
      {...row}
      detail={t('connections.since', { date: formatDay(since) })}
      trailing={
        useMayConnect(staffId) && <IconButton icon={X} variant="plain" label={label} onPress={disconnect} />
      }
    />
  );
}
