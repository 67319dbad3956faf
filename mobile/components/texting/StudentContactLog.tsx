import type { Contact } from '@ymd/core/contract/care';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { contactWrites, useContacts } from '@/hooks/useContacts';
import { useContactWords } from '@/hooks/useLastContact';
import { useMe, useMinistry } from '@/hooks/useMe';
import { formatDayAndTime } from '@/lib/dates';
import { attempt } from '@/stores/attempt';
import { confirm } from '@/stores/overlays';

function Entry({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { timeZone } = useMinistry();
  const words = useContactWords()(contact);
  const count = contact.studentIds.length;
  const isText = contact.channel === 'text';
  const details = [
    formatDayAndTime(contact.createdAt, timeZone, 'medium'),
    isText && t(`texting.log.outcome.${contact.outcome}`),
    count > 1 && t('texting.log.others', { count: count - 1 }),
  ];

  const undo = async (): Promise<void> => {
    const sure = await confirm({
      title: t('texting.log.undoTitle'),
      message: t('texting.log.undoHint', { count }),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (sure) attempt(() => contactWrites.remove(contact.id));
  };

  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={isText ? MessageSquare : Phone} tint={isText ? 'blue' : 'green'} />
      <View className="flex-1">
        <Text tone="strong" weight="medium">
          {t('texting.log.by', words)}
        </Text>
        <Text variant="meta">{details.filter(Boolean).join(' · ')}</Text>
      </View>
      {(contact.staffId === me.id || me.role === 'admin') && (
        <IconButton
          icon={Undo2}
          variant="plain"
          label={t('texting.log.undo', { entry: t('texting.log.last', words) })}
          onPress={undo}
          className="-mr-2"
        />
      )}
    </View>
  );
}

export function StudentContactLog({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const contacts = useContacts();
  const [shown, setShown] = useState(3);
  const entries = contacts.items.filter(({ studentIds }) => studentIds.includes(studentId));
  return (
    <Card title={t('texting.log.title')}>
      <QueryState compact query={contacts}>
        {() => entries.length === 0 && <Text tone="muted">{t('texting.log.empty')}</Text>}
      </QueryState>
      {entries.slice(0, shown).map((contact) => (
        <Entry key={contact.id} contact={contact} />
      ))}
      {entries.length > shown && (
        <Button small variant="link" label={t('texting.log.older')} onPress={() => setShown(shown + 20)} />
      )}
    </Card>
  );
}
