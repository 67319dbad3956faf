import type { MinistryEvent } from '@ymd/core/contract/events';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EventCard } from '@/components/events/EventCard';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { useEvents } from '@/hooks/useEvents';
import { useCan } from '@/hooks/useMe';

export function HomeEvents({ today, later }: Record<'today' | 'later', MinistryEvent[]>): ReactElement {
  const { t } = useTranslation();
  const events = useEvents();
  const mayAdd = useCan('manageEvents');
  // Few enough that birthdays start on the first screen.
  const shown = [...today, ...later.slice(0, today.length > 0 ? 1 : 2)];
  const seeAll = { label: t('common.seeAll'), onPress: () => router.navigate('/events') };
  return (
    <Section
      title={t(today.length > 0 ? 'home.today' : 'home.upcoming')}
      action={events.items.length > 0 ? seeAll : undefined}
    >
      {shown.map((event) => (
        <EventCard key={event.id} event={event} />
      ))}
      {shown.length === 0 && (
        <Card>
          <QueryState compact query={events}>
            {() => (
              <EmptyState
                compact
                icon={CalendarDays}
                title={t('home.noEvents')}
                message={t(mayAdd ? 'home.noEventsHint' : 'home.noEventsAskHint')}
                action={
                  mayAdd ? { label: t('events.add'), onPress: () => router.push('/events/new') } : undefined
                }
              />
            )}
          </QueryState>
        </Card>
      )}
    </Section>
  );
}
