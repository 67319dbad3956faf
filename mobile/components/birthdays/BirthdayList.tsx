import { upcomingBirthdays } from '@ymd/core/birthdays/upcoming';
import type { Student } from '@ymd/core/contract/roster';
import Cake from 'lucide-react-native/icons/cake';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { BirthdayRow } from './BirthdayRow';

const DAYS_AHEAD = 30;

export function BirthdayList({ students }: { students: readonly Student[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  // Yesterday's are kept, because a notification may be tapped a day late.
  const birthdays = useMemo(
    () => upcomingBirthdays(students, today - 1).filter(({ day }) => day <= today + DAYS_AHEAD),
    [students, today],
  );
  const ahead = birthdays.filter(({ day }) => day > today);

  const card = (title: string, on: number): ReactElement | null => {
    const rows = birthdays.filter(({ day }) => day === on);
    return rows.length === 0 ? null : (
      <Card flush title={title}>
        {rows.map((birthday, index) => (
          <BirthdayRow key={birthday.student.id} birthday={birthday} last={index === rows.length - 1} />
        ))}
      </Card>
    );
  };

  return (
    <List
      data={ahead}
      keyExtractor={({ student }) => student.id}
      renderItem={({ item, last }) => <BirthdayRow birthday={item} last={last} />}
      header={
        <View className="gap-4">
          {card(t('common.today'), today)}
          {card(t('common.yesterday'), today - 1)}
          {ahead.length > 0 && (
            <Text variant="label" role="heading" className="px-1">
              {t('birthdays.comingUp')}
            </Text>
          )}
        </View>
      }
      empty={
        birthdays.length === 0 && (
          <EmptyState icon={Cake} title={t('birthdays.empty')} message={t('birthdays.emptyHint')} />
        )
      }
    />
  );
}
