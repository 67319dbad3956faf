import { instantAt } from '@ymd/core/calendar/zones';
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
import { useEvents } from '@/hooks/useEvents';
import { useCan, useMinistry } from '@/hooks/useMe';
import { useToday } from '@/hooks/useToday';
import { EventCard } from './EventCard';

const ICONS = { upcoming: CalendarClock, past: CalendarCheck };
type Tense = keyof typeof ICONS;

const addEvent = (): void => router.push('/events/new');

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const events = useEvents();
  const canManage = useCan('manageEvents');
  const { timeZone } = useMinistry();
  const today = useToday();
  const [tense, setTense] = useState<Tense>('upcoming');

  // An event stays upcoming until its last day is over, since its roll is often finished afterwards.
  const split = useMemo(() => {
    const midnight = new Date(instantAt(today, '00:00', timeZone)).toISOString();
    return {
      upcoming: events.items.filter(({ endAt }) => endAt > midnight),
      past: events.items.filter(({ endAt }) => endAt <= midnight).reverse(),
    };
  }, [events.items, today, timeZone]);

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
        value: split[each].length,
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
