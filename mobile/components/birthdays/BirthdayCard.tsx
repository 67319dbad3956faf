import { upcomingBirthdays } from '@ymd/core/birthdays/upcoming';
import { isoDay } from '@ymd/core/calendar/days';
import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import Cake from 'lucide-react-native/icons/cake';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStudents } from '@/hooks/useStudents';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/lib/dates';
import { BirthdayRow } from './BirthdayRow';

const MOST_ROWS = 3;

/** Today's birthdays for Home, or else whose is next. */
export function BirthdayCard(): ReactElement | null {
  const { t } = useTranslation();
  const { data: students } = useStudents();
  const today = useToday();
  const upcoming = useMemo(() => students && upcomingBirthdays(students, today), [students, today]);
  if (!upcoming) return null;

  const [next] = upcoming;
  const todays = upcoming.filter(({ day }) => day === today);
  const shown = todays.slice(0, MOST_ROWS);
  const label =
    todays.length > MOST_ROWS ? t('birthdays.seeAll', { count: todays.length }) : t('common.seeAll');
  return (
    <Card
      flush
      title={t('birthdays.title')}
      action={next && <Button small variant="link" label={label} onPress={() => router.push('/birthdays')} />}
    >
      {shown.map((birthday, index) => (
        <BirthdayRow key={birthday.student.id} birthday={birthday} last={index === shown.length - 1} />
      ))}
      {shown.length === 0 && (
        <View className="flex-row items-center gap-3 px-4 pb-4 pt-1">
          <IconTile icon={Cake} tint="pink" />
          <Text className="flex-1">
            {next
              ? t('birthdays.next', {
                  name: displayName(next.student),
                  date: formatDay(isoDay(next.day), 'weekday'),
                })
              : t('birthdays.noneToday')}
          </Text>
        </View>
      )}
    </Card>
  );
}
