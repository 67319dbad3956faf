import { dayOf } from '@ymd/core/calendar/zones';
import type { MinistryEvent } from '@ymd/core/contract/events';
import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { ListScreen } from '@/components/ui/Screen';
import { useCan, useMinistry } from '@/hooks/useMe';
import { type RollPerson, useRoll } from '@/hooks/useRoll';
import { useToday } from '@/hooks/useToday';
import { formatDayAndTime } from '@/lib/dates';
import { AttendanceContext } from './attendanceContext';
import { QuickAddSheet } from './QuickAddSheet';
import { RollCount } from './RollCount';
import { RollFilterBar } from './RollFilterBar';
import { RollRow } from './RollRow';
import { type RollFilters, useRollFilters } from './useRollFilters';

const idOf = ({ id }: RollPerson): string => id;

const EventActions = memo(function EventActions({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCan('manageEvents');
  return (
    <>
      <IconButton
        icon={ChartPie}
        label={t('events.stats')}
        onPress={() => router.push(`/events/${id}/stats`)}
      />
      {canEdit && (
        <IconButton
          icon={Pencil}
          label={t('events.edit')}
          onPress={() => router.push(`/events/${id}/edit`)}
        />
      )}
    </>
  );
});

interface Props {
  event: MinistryEvent;
  filters: RollFilters;
  alone: boolean;
}

const RollPage = memo(function RollPage({ event, filters, alone }: Props): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMinistry();
  const isAhead = dayOf(event.startAt, timeZone) > useToday();
  const { query, setQuery } = filters;
  const [adding, setAdding] = useState(false);
  const stopAdding = useCallback(() => setAdding(false), []);
  const clearSearch = useCallback(() => setQuery(''), [setQuery]);

  const when = formatDayAndTime(event.startAt, timeZone);
  const add = (): void => setAdding(true);
  const addLabel = query.trim()
    ? t('events.roll.addNamed', { name: query.trim() })
    : t('events.quickAdd.title');
  return (
    <>
      <ListScreen
        title={event.name}
        subtitle={when}
        actions={<EventActions id={event.id} />}
        pinned={<RollFilterBar filters={filters} onAdd={add} />}
        header={
          (isAhead || alone) && (
            <Notice
              tone={isAhead ? 'warning' : 'info'}
              message={isAhead ? t('events.roll.notYet', { day: when }) : t('events.roll.onlyThisPhone')}
            />
          )
        }
        data={filters.shown}
        keyExtractor={idOf}
        renderItem={({ item, last }) => (
          <RollRow eventId={event.id} eventName={event.name} person={item} last={last} />
        )}
        empty={
          <QueryState query={filters.source}>
            {() => (
              <EmptyState
                compact
                icon={SearchX}
                title={t('events.roll.nobody')}
                message={t('events.roll.nobodyHint')}
              />
            )}
          </QueryState>
        }
        footer={<Button variant="secondary" icon={UserPlus} label={addLabel} onPress={add} />}
        bottomBar={<RollCount event={event} />}
      />
      <QuickAddSheet
        event={event}
        open={adding}
        typed={adding ? query : ''}
        onClose={stopAdding}
        onMarked={clearSearch}
      />
    </>
  );
});

export function RollScreen({ event }: { event: MinistryEvent }): ReactElement {
  const roll = useRoll(event.id);
  const filters = useRollFilters(roll);
  return (
    <AttendanceContext value={roll.here}>
      <RollPage event={event} filters={filters} alone={roll.alone} />
    </AttendanceContext>
  );
}
