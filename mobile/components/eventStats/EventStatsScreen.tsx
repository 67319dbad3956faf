import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventStats } from '@ymd/core/contract/trends';
import { Figures } from '@/components/trends/Figures';
import { ShareRow } from '@/components/trends/ShareRow';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useEvent } from '@/hooks/useEvents';
import { useCan, useMinistry } from '@/hooks/useMe';
import { useEventStats } from '@/hooks/useStats';
import { formatDayAndTime } from '@/lib/dates';
import { openNames } from '@/lib/nameLinks';
import { EventComparison } from './EventComparison';

const SPLITS = [
  ['gender', 'violet'],
  ['grade', 'link'],
  ['school', 'teal'],
] as const;

export function EventStatsScreen({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMinistry();
  const mayEdit = useCan('manageEvents');
  const event = useEvent(eventId).data;
  const query = useEventStats(eventId);
  const stats = query.data;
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
          { icon: UserCheck, label: t('trends.event.staff'), value: stats.staff, onPress: openRoll },
          { icon: ShieldCheck, label: t('trends.event.ratio'), value: stats.ratio },
        ]
      }
      onRefresh={query.refetch}
      bottomBar={
        event && (
          <BottomBar>
            <Button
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
      <Figures query={query}>
        {(data) =>
          data.students === 0 ? (
            <EmptyState
              icon={Users}
              title={t('trends.event.nobody')}
              message={t('trends.event.nobodyHint')}
            />
          ) : (
            <>
              {data.guests > 0 && <Notice message={t('trends.event.guests', { count: data.guests })} />}
              {data.previous && <EventComparison students={data.students} previous={data.previous} />}
              {SPLITS.filter(([by]) => data[by].length > 0).map(([by, tone]) => (
                <Card key={by} title={t(`trends.breakdown.by.${by}`)}>
                  <View className="-my-1.5">
                    {data[by].map(({ key, ...row }) => (
                      <ShareRow
                        key={key}
                        {...row}
                        tone={tone}
                        onPress={() =>
                          open(
                            row.label,
                            row.count,
                            data.present.filter((student) => student[by] === key),
                          )
                        }
                      />
                    ))}
                  </View>
                </Card>
              ))}
            </>
          )
        }
      </Figures>
    </DetailScreen>
  );
}
