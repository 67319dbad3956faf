import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useMinistry } from '@/hooks/useMe';
import { useCatalog } from '@/hooks/useRules';
import { formatDayAndTime } from '@/lib/dates';
import { type Command, dependents } from '@/services/sync/command';
import { useQueue } from '@/stores/queue';
import { account } from '@/stores/session';
import { discardWrites } from './discardWrites';
import { writeContent } from './writeContent';

function Labels({ commands }: { commands: readonly Command[] }): ReactElement {
  return <Text selectable>{commands.map(({ label }) => label).join('\n')}</Text>;
}

/** One refused write, or the marks or ticks that were refused for one reason. */
export function RefusedCard({ commands }: { commands: [Command, ...Command[]] }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMinistry();
  const catalog = useCatalog();
  const [first, ...others] = commands;
  const { label, refusal, stamp } = first;
  const held = dependents(
    useQueue(({ unsent }) => unsent),
    commands,
  );
  return (
    <Card>
      <View>
        <Text variant="row" weight="semibold" role="heading">
          {label}
        </Text>
        <Text variant="meta">{formatDayAndTime(stamp, timeZone)}</Text>
      </View>
      {others.length > 0 && <Labels commands={others} />}
      <Notice
        tone="error"
        message={refusal?.status === 403 ? t('sync.attention.notAllowed') : (refusal?.message ?? '')}
      />
      {writeContent(first, catalog).map((field) => (
        <View key={field.label} className="flex-row flex-wrap gap-x-3">
          <Text tone="muted" className="min-w-24">
            {field.label}
          </Text>
          <Text tone="strong" selectable className="shrink">
            {field.value}
          </Text>
        </View>
      ))}
      {held.length > 0 && (
        <View className="gap-1">
          <Text variant="label">{t('sync.attention.held')}</Text>
          <Labels commands={held} />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant="destructive"
          className="grow"
          label={t('sync.attention.discard')}
          aria-label={t('sync.attention.discardNamed', { label })}
          onPress={() => discardWrites(commands)}
        />
        <Button
          small
          className="grow"
          label={t('common.retry')}
          aria-label={t('sync.attention.retryNamed', { label })}
          onPress={() => account().queue.retry(commands)}
        />
      </View>
    </Card>
  );
}
