import type { Birthday } from '@ymd/core/birthdays/upcoming';
import { isoDay } from '@ymd/core/calendar/days';
import type { Student } from '@ymd/core/contract/roster';
import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentAvatar } from '@/components/photos/StudentAvatar';
import { Button } from '@/components/ui/Button';
import { PersonRow } from '@/components/ui/PersonRow';
import { useCan } from '@/hooks/useMe';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/lib/dates';
import { openComposer } from '@/lib/nameLinks';

export function BirthdayRow({
  birthday,
  last,
}: {
  birthday: Birthday<Student>;
  last: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { student, day, turns: age } = birthday;
  const today = useToday();
  const canText = useCan('sendTexts');
  const name = displayName(student);
  const detail =
    day > today
      ? t('birthdays.turns', { age, when: formatDay(isoDay(day), 'weekday') })
      : t(day < today ? 'birthdays.turned' : 'birthdays.turnsToday', { age });
  return (
    <PersonRow
      name={name}
      detail={detail}
      avatar={<StudentAvatar student={student} />}
      onPress={() => router.push(`/students/${student.id}`)}
      last={last}
      trailing={
        canText && (
          <Button
            small
            variant={day === today ? 'primary' : 'secondary'}
            icon={MessageCircle}
            label={t('birthdays.text')}
            aria-label={t('birthdays.textNamed', { name })}
            onPress={() => openComposer({ title: name, studentIds: [student.id] })}
          />
        )
      }
    />
  );
}
