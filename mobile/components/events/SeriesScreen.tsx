import type { Series } from '@ymd/core/contract/events';
import { LIMITS } from '@ymd/core/contract/limits';
import { foldName } from '@ymd/core/people/names';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, NotAllowed } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useEvents } from '@/hooks/useEvents';
import { useCan } from '@/hooks/useMe';
import { seriesWrites, useSeries } from '@/hooks/useSeries';
import { attempt } from '@/stores/attempt';
import { confirm, prompt } from '@/stores/overlays';

export function SeriesScreen(): ReactElement {
  const { t } = useTranslation();
  const series = useSeries();
  const events = useEvents().items;
  const canManage = useCan('manageEvents');

  async function name(one?: Series): Promise<void> {
    const isTaken = (text: string): boolean =>
      series.items.some((other) => other.id !== one?.id && foldName(other.name) === foldName(text));
    const typed = await prompt({
      title: t(one ? 'events.series.rename' : 'events.series.add'),
      label: t('events.form.name'),
      confirmLabel: t('common.save'),
      initialValue: one?.name,
      maxLength: LIMITS.nameLength,
      validate: (text) => (isTaken(text) ? t('events.series.taken') : undefined),
    });
    if (typed)
      attempt(() =>
        one ? seriesWrites.update(one.id, { name: typed }) : seriesWrites.create({ name: typed }),
      );
  }

  async function remove(one: Series): Promise<void> {
    const sure = await confirm({
      title: t('events.series.deleteTitle', { name: one.name }),
      message: t('events.series.deleteHint'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) attempt(() => seriesWrites.remove(one.id));
  }

  const add = { label: t('events.series.add'), onPress: () => name() };
  const row = (one: Series): ReactElement => (
    <MenuRow
      key={one.id}
      label={one.name}
      detail={t('events.series.events', {
        count: events.filter(({ seriesId }) => seriesId === one.id).length,
      })}
      trailing={
        <View className="-mr-2 flex-row">
          <IconButton
            icon={Pencil}
            variant="plain"
            label={t('events.series.renameNamed', { name: one.name })}
            onPress={() => name(one)}
          />
          <IconButton
            icon={Trash}
            variant="destructive"
            label={t('events.series.deleteNamed', { name: one.name })}
            onPress={() => remove(one)}
          />
        </View>
      }
    />
  );
  return (
    <Screen
      title={t('events.series.title')}
      actions={canManage && <IconButton icon={Plus} variant="gold" {...add} />}
    >
      {canManage ? (
        <QueryState query={series}>
          {(all) =>
            all.length > 0 ? (
              <MenuGroup footer={t('events.form.seriesHint')}>{all.map(row)}</MenuGroup>
            ) : (
              <EmptyState
                icon={Repeat}
                title={t('events.series.empty')}
                message={t('events.series.emptyHint')}
                action={add}
              />
            )
          }
        </QueryState>
      ) : (
        <NotAllowed />
      )}
    </Screen>
  );
}
