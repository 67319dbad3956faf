import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { TabListScreen } from '@/components/ui/TabScreen';
import { useAgenda } from '@/hooks/useAgenda';
import { useEvents } from '@/hooks/useEvents';
import { useCan } from '@/hooks/useMe';
import { EventCard } from './EventCard';

const ICONS = { upcoming: CalendarClock, past: CalendarCheck };
type Tense = keyof typeof ICONS;

const addEvent = (): void => router.push('/events/new');

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const events = useEvents();
  const canManage = useCan('manageEvents');
  const { past, today, later } = useAgenda();
  const [tense, setTense] = useState<Tense>('upcoming');

  const split = useMemo(() => ({ upcoming: [...today, ...later], past }), [past, today, later]);

  return (
    <TabListScreen
      title={t('common.tabs.events')}
      subtitle={t('events.subtitle')}
      subtitleIcon={CalendarDays}
      actions={
        canManage && (
          <>
            <IconButton
              icon={Repeat}
              label={t('events.series.title')}
              onPress={() => router.push('/series')}
            />
            <IconButton icon={Plus} variant="gold" label={t('events.add')} onPress={addEvent} />
          </>
        )
      }
      stats={(['upcoming', 'past'] as const).map((each) => ({
        icon: ICONS[each],
        value: events.data ? split[each].length : '–',
        label: t(`events.${each}`),
        selected: tense === each,
        onPress: () => setTense(each),
      }))}
      rows="cards"
      data={split[tense]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EventCard event={item} />}
      onRefresh={events.refetch}
      empty={
        <QueryState query={events}>
          {() => (
            <EmptyState
              icon={ICONS[tense]}
              title={t(`events.empty.${tense}`)}
              message={t(
                tense === 'upcoming' && !canManage ? 'events.empty.askHint' : `events.empty.${tense}Hint`,
              )}
              action={
                canManage && tense === 'upcoming' ? { label: t('events.add'), onPress: addEvent } : undefined
              }
            />
          )}
        </QueryState>
      }
    />
  );
}
