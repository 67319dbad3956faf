import { ageOn } from '@ymd/core/calendar/birthdays';
import type { Student } from '@ymd/core/contract/roster';
import Cake from 'lucide-react-native/icons/cake';
import IdCard from 'lucide-react-native/icons/id-card';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/lib/dates';
import { ContactFacts } from './ContactFacts';

export function StudentFacts({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { firstName, lastName, preferredName, gender, birthDate, phone, email, notes } = student;
  return (
    <Card title={t('students.detail.details')}>
      {preferredName !== null && (
        <FactRow
          icon={IdCard}
          tint="grey"
          label={t('students.detail.fullName')}
          value={`${firstName} ${lastName}`}
        />
      )}
      <ContactFacts person={student} />
      {birthDate !== null && (
        <FactRow
          icon={Cake}
          tint="pink"
          label={t('students.detail.birthday')}
          value={t('students.detail.born', {
            date: formatDay(birthDate),
            age: String(ageOn(birthDate, today)),
          })}
        />
      )}
      {gender !== 'unspecified' && (
        <FactRow
          icon={UserRound}
          tint="violet"
          label={t('students.fields.gender')}
          value={t(`common.gender.${gender}`)}
        />
      )}
      {!phone && !email && !birthDate && <Text tone="muted">{t('students.detail.noDetails')}</Text>}
      {notes !== null && (
        <View className="gap-0.5 rounded-xl bg-accent-tint p-3">
          <Text variant="meta" weight="semibold" tone="accent">
            {t('students.fields.notes')}
          </Text>
          <Text tone="strong" selectable>
            {notes}
          </Text>
        </View>
      )}
    </Card>
  );
}
