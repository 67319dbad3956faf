import { useQueryClient } from '@tanstack/react-query';
import { isoDay } from '@ymd/core/calendar/days';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BirthdayCard } from '@/components/birthdays/BirthdayCard';
import { FollowUpCard } from '@/components/groups/FollowUpCard';
import { PinnedGroups } from '@/components/groups/PinnedGroups';
import { RecentMoments } from '@/components/moments/RecentMoments';
import { NoStudents } from '@/components/students/NoStudents';
import { UnfinishedTexts } from '@/components/texting/UnfinishedTexts';
import { HomeSparkline } from '@/components/trends/HomeSparkline';
import { Card } from '@/components/ui/Card';
import { TabScreen } from '@/components/ui/TabScreen';
import { useAgenda } from '@/hooks/useAgenda';
import { useMe } from '@/hooks/useMe';
import { useMyStudentIds } from '@/hooks/useStudentFinder';
import { useActiveStudents } from '@/hooks/useStudents';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/lib/dates';
import { openNames } from '@/lib/nameLinks';
import { openEventStats } from '@/lib/statsLinks';
import { HomeEvents } from './HomeEvents';
import { PasswordReminder } from './PasswordReminder';
import { TakeAttendance } from './TakeAttendance';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const day = useToday();
  const queryClient = useQueryClient();
  const students = useActiveStudents();
  const myIds = useMyStudentIds();
  const { today, later, lastHeld } = useAgenda();
  const mine = students.items.filter(({ id }) => myIds.has(id)).map(({ id }) => id);

  return (
    <TabScreen
      gradient="home"
      title={t('home.greeting', { name: me.firstName })}
      subtitle={formatDay(isoDay(day), 'long')}
      subtitleIcon={Sun}
      onRefresh={() => queryClient.invalidateQueries()}
      stats={[
        {
          icon: Users,
          value: students.data?.length ?? '–',
          label: t('common.tabs.students'),
          onPress: () => router.navigate('/students'),
        },
        {
          icon: CalendarCheck,
          value: lastHeld ? lastHeld.studentsPresent + lastHeld.guests : '–',
          label: t('home.lastEvent'),
          onPress: lastHeld && (() => openEventStats(lastHeld.id)),
        },
        {
          icon: HeartHandshake,
          value: students.data ? mine.length : '–',
          label: t('students.mine'),
          onPress:
            mine.length > 0 ? () => openNames({ title: t('students.mine'), studentIds: mine }) : undefined,
        },
      ]}
    >
      <UnfinishedTexts />
      <TakeAttendance today={today} />
      <PasswordReminder />
      {students.data?.length === 0 && (
        <Card>
          <NoStudents compact />
        </Card>
      )}
      <HomeEvents today={today} later={later} />
      <BirthdayCard />
      <FollowUpCard />
      <PinnedGroups />
      <HomeSparkline />
      <RecentMoments />
    </TabScreen>
  );
}
