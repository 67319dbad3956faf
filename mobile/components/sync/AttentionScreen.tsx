import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/Menu';
import { ListScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMinistry } from '@/hooks/useMe';
import { formatDayAndTime } from '@/lib/dates';
import { BATCHES, type Command } from '@/services/sync/command';
import { toast } from '@/stores/overlays';
import { useQueue } from '@/stores/queue';
import { account } from '@/stores/session';
import { discardWrites } from './discardWrites';
import { RefusedCard } from './RefusedCard';

/** A whole roll refused for one reason is one thing to deal with, not ninety. */
function byReason(refused: readonly Command[]): [Command, ...Command[]][] {
  const reasons = new Map<string, [Command, ...Command[]]>();
  for (const each of refused) {
    const key = each.route in BATCHES ? [each.route, each.params?.id, each.refusal?.message].join() : each.id;
    if (!reasons.get(key)?.push(each)) reasons.set(key, [each]);
  }
  return [...reasons.values()];
}

function SendNow(): ReactElement {
  const { t } = useTranslation();
  const [sending, setSending] = useState(false);
  const send = async (): Promise<void> => {
    const { queue } = account();
    setSending(true);
    await queue.flush();
    setSending(false);
    if (queue.state().pending.length > 0) toast(t('sync.errors.unreachable'), { tone: 'error' });
  };
  return (
    <BottomBar>
      <Button className="grow" label={t('sync.attention.sendNow')} loading={sending} onPress={send} />
    </BottomBar>
  );
}

export function AttentionScreen(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMinistry();
  const { pending, refused } = useQueue();
  return (
    <ListScreen
      title={t('sync.attention.title')}
      data={pending}
      keyExtractor={({ id }) => id}
      header={
        <>
          {refused.length > 0 && (
            <Section title={t('sync.attention.refused')}>
              {byReason(refused).map((commands) => (
                <RefusedCard key={commands[0].id} commands={commands} />
              ))}
            </Section>
          )}
          {pending.length > 0 && (
            <Section title={t('sync.attention.waiting')}>
              <Text className="px-1">{t('sync.attention.waitingHint')}</Text>
            </Section>
          )}
        </>
      }
      renderItem={({ item, last }) => (
        <View className={last ? '' : 'border-b border-line'}>
          <MenuRow
            label={item.label}
            detail={formatDayAndTime(item.stamp, timeZone)}
            trailing={
              <IconButton
                icon={Trash}
                variant="plain"
                label={t('sync.attention.discardNamed', { label: item.label })}
                onPress={() => discardWrites([item])}
              />
            }
          />
        </View>
      )}
      empty={
        refused.length === 0 && (
          <EmptyState
            icon={CloudCheck}
            title={t('sync.attention.empty')}
            message={t('sync.attention.emptyHint')}
          />
        )
      }
      bottomBar={pending.length > 0 && <SendNow />}
    />
  );
}
