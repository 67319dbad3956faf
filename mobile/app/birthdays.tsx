import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BirthdayList } from '@/components/birthdays/BirthdayList';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useStudents } from '@/hooks/useStudents';

export default function BirthdaysScreen(): ReactElement {
  const { t } = useTranslation();
  const students = useStudents();
  return (
    <Screen scroll={!students.data} title={t('birthdays.title')}>
      <QueryState query={students}>{(all) => <BirthdayList students={all} />}</QueryState>
    </Screen>
  );
}
