import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LastSchoolYear, NextSchoolYear } from '@/components/settings/SchoolYear';
import { Screen } from '@/components/ui/Screen';

export default function SchoolYearScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('accounts.schoolYear.title')}>
      <NextSchoolYear />
      <LastSchoolYear />
    </Screen>
  );
}
