import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StudentAttendance } from '@ymd/core/contract/trends';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/dates';

/** Height says it as well as colour: a tall bar, a stub or a hairline. */
const MARKS = { came: 'h-7 bg-link', missed: 'h-2 bg-outline', noEvent: 'h-0.5 bg-fill' } as const;

/** A student's last 52 weeks, oldest on the left. */
export function YearStrip({ weeks }: Pick<StudentAttendance, 'weeks'>): ReactElement {
  const { t } = useTranslation();
  const label = t('trends.student.strip', {
    came: weeks.filter(({ visits }) => visits > 0).length,
    count: weeks.filter(({ events }) => events > 0).length,
  });
  const ends = [weeks[0], weeks[Math.floor(weeks.length / 2)], weeks.at(-1)];
  return (
    <View accessible role="img" aria-label={label} className="gap-1">
      <View className="h-7 flex-row items-end gap-px">
        {weeks.map(({ weekStart, events, visits }) => (
          <View
            key={weekStart}
            className={`flex-1 rounded-sm ${MARKS[visits > 0 ? 'came' : events > 0 ? 'missed' : 'noEvent']}`}
          />
        ))}
      </View>
      <View className="flex-row justify-between">
        {ends.map(
          (week) =>
            week && (
              <Text key={week.weekStart} variant="tiny">
                {formatDay(week.weekStart, 'monthYear')}
              </Text>
            ),
        )}
      </View>
      <Text variant="meta">{label}</Text>
    </View>
  );
}
