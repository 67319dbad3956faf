import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CountedEvent, NamedStudent, TrendQuery, Week } from '@ymd/core/contract/trends';
import { Card } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { useWeek } from '@/hooks/useStats';
import { useSubject } from '@/hooks/useStatsChoice';
import { formatDay } from '@/lib/dates';
import { formatFigure, formatRatio } from '@/lib/figures';
import { openNames } from '@/lib/nameLinks';
import { EventRow } from './EventRow';
import { Figures } from './Figures';

function Sum({ label, sum, hint }: { label: string; sum: string; hint: string }): ReactElement {
  return (
    <View className="gap-0.5">
      <Text variant="label">{label}</Text>
      <Text variant="heading">{sum}</Text>
      <Text variant="meta">{hint}</Text>
    </View>
  );
}

function addedUp(events: readonly CountedEvent[], figure: 'students' | 'staff'): string {
  const sum = events.map((event) => formatFigure(event[figure])).join(' + ');
  return events.length > 1 ? `(${sum})` : sum;
}

/** How the week's points on the attendance and ratio charts were worked out. */
function Arithmetic({ week: { events, point } }: { week: Week }): ReactElement {
  const { t } = useTranslation();
  if (events.length === 0)
    return (
      <EmptyState
        compact
        icon={CalendarOff}
        title={t('trends.week.noEvents')}
        message={t('trends.week.noEventsHint')}
      />
    );
  const staffed = events.filter(({ staff }) => staff > 0);
  return (
    <>
      <Sum
        label={t('trends.attendance')}
        sum={t('trends.week.arithmetic', {
          sum: addedUp(events, 'students'),
          events: events.length,
          attendance: formatFigure(point.attendance),
        })}
        hint={t('trends.week.explained')}
      />
      {point.ratio !== null && (
        <Sum
          label={t('trends.staffRatio')}
          sum={formatRatio(point.ratio)}
          hint={t('trends.week.ratio', {
            staff: addedUp(staffed, 'staff'),
            students: addedUp(staffed, 'students'),
          })}
        />
      )}
    </>
  );
}

function WeekNames({ week }: { week: Week }): ReactElement {
  const { t } = useTranslation();
  const detail = t('trends.week.inTitle', { date: formatDay(week.point.weekStart, 'short') });
  const row = (label: string, students: NamedStudent[], unnamed = 0) => ({
    label,
    value: formatFigure(students.length + unnamed),
    onPress: () =>
      openNames({
        title: t('trends.titleWith', { title: label, detail }),
        studentIds: students.map(({ id }) => id),
        unnamed,
      }),
  });
  const absent = t(week.point.partial ? 'trends.week.notYetRegulars' : 'trends.week.absentRegulars');
  return (
    <MenuGroup title={t('trends.week.students')} footer={t('trends.week.regularsHint')}>
      <MenuRow icon={Users} tint="blue" {...row(t('trends.week.came'), week.present, week.unnamed)} />
      <MenuRow icon={Sparkles} tint="teal" {...row(t('trends.newStudents'), week.firstTimers)} />
      <MenuRow icon={UserX} tint="gold" {...row(absent, week.absentRegulars)} />
    </MenuGroup>
  );
}

/** One point of a chart, opened: its arithmetic, its students and its events. */
export function WeekScreen({ weekStart, query }: { weekStart: string; query: TrendQuery }): ReactElement {
  const { t } = useTranslation();
  const week = useWeek(weekStart, query);
  const subject = useSubject(query) ?? t('trends.allEvents');
  return (
    <DetailScreen
      title={t('trends.weekOf', { date: formatDay(weekStart) })}
      subtitle={
        week.data?.point.partial
          ? t('trends.titleWith', { title: subject, detail: t('trends.chart.soFar') })
          : subject
      }
      onRefresh={week.refetch}
    >
      <Figures query={week}>
        {(data) => (
          <>
            <Card>
              <Arithmetic week={data} />
              {query.groupId ? <Text variant="meta">{t('trends.groupNote')}</Text> : null}
            </Card>
            <WeekNames week={data} />
            <MenuGroup title={t('trends.week.events')}>
              {data.events.map((event) => (
                <EventRow key={event.id} event={event} figure="students" />
              ))}
            </MenuGroup>
            <MenuGroup title={t('trends.week.withoutRoll')} footer={t('trends.week.withoutRollHint')}>
              {data.eventsWithoutRoll.map(({ id, name, date, note }) => (
                <MenuRow
                  key={id}
                  icon={ClipboardX}
                  tint="gold"
                  label={name}
                  detail={[formatDay(date, 'weekday'), note].filter(Boolean).join('\n')}
                  value={t('trends.week.takeRoll')}
                  onPress={() => router.push(`/events/${id}/roll`)}
                />
              ))}
            </MenuGroup>
          </>
        )}
      </Figures>
    </DetailScreen>
  );
}
