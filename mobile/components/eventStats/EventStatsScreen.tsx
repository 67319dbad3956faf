import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventStats } from '@ymd/core/contract/trends';
import { Figures } from '@/components/trends/Figures';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE } from '@/components/ui/TopBar';
import { useMarks } from '@/hooks/useAttendance';
import { useEvent } from '@/hooks/useEvents';
import { useCan, useMinistry } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { sameRoll, useOwnCount } from '@/hooks/useOwnCount';
import { useEventStats } from '@/hooks/useStats';
import { useStudents } from '@/hooks/useStudents';
import { formatDayAndTime } from '@/lib/dates';
import { openNames } from '@/lib/nameLinks';
import { EventSplits } from './EventSplits';
import { StaffSheet } from './StaffSheet';

export function EventStatsScreen({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMinistry();
  const mayEdit = useCan('manageEvents');
  const found = useEvent(eventId);
  const event = found.data;
  const query = useEventStats(eventId);
  const online = useOnline();
  // What the phone counts from is refreshed with the server's figures, or losing the signal would turn them back.
  const sources = [query, found, useMarks(eventId), useStudents()];
  const counted = useOwnCount(eventId, !online || query.error ? event : undefined);
  // The server's last figures know a past event's grades, so they stand until the roll has moved on.
  const ownCount = counted && query.data && sameRoll(counted, query.data) ? undefined : counted;
  const stats = ownCount ?? query.data;
  const [staffOpen, setStaffOpen] = useState(false);
  const openStaff = (): void => setStaffOpen(true);
  const name = event?.name ?? t('trends.event.title');
  const openRoll = (): void => router.navigate(`/events/${eventId}/roll`);
  const open = (detail: string, count: number, students: EventStats['present']): void =>
    openNames({
      title: t('trends.titleWith', { title: name, detail }),
      studentIds: students.map(({ id }) => id),
      unnamed: count - students.length,
    });

  return (
    <DetailScreen
      title={name}
      subtitle={
        event &&
        [formatDayAndTime(event.startAt, timeZone, 'full'), event.location].filter(Boolean).join(' · ')
      }
      actions={
        event &&
        mayEdit && (
          <IconButton
            icon={Pencil}
            label={t('trends.event.edit')}
            onPress={() => router.push(`/events/${eventId}/edit`)}
          />
        )
      }
      stats={
        stats && [
          {
            icon: Users,
            label: t('trends.event.students'),
            value: stats.students,
            onPress: () => open(t('trends.event.everyone'), stats.students, stats.present),
          },
          { icon: UserCheck, label: t('trends.event.staff'), value: stats.staff, onPress: openStaff },
          { icon: ShieldCheck, label: t('trends.event.ratio'), value: stats.ratio, onPress: openStaff },
        ]
      }
      onRefresh={() => Promise.all(sources.map(({ refetch }) => refetch()))}
      bottomBar={
        event && (
          <BottomBar>
            <Button
              maxTextScale={BAR_TEXT_SCALE}
              className="grow"
              icon={ClipboardCheck}
              label={t('trends.event.takeAttendance')}
              onPress={openRoll}
            />
          </BottomBar>
        )
      }
    >
      {event?.note ? <Text className="px-1">{event.note}</Text> : null}
      {ownCount ? (
        <>
          <Notice message={t('trends.event.ownCount')} />
          <EventSplits stats={ownCount} onOpen={open} />
        </>
      ) : (
        <Figures query={query}>{(data) => <EventSplits stats={data} onOpen={open} />}</Figures>
      )}
      <StaffSheet open={staffOpen} onClose={() => setStaffOpen(false)} eventId={eventId} />
    </DetailScreen>
  );
}
