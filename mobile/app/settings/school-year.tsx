import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LastSchoolYear, NextSchoolYear } from '@/components/settings/SchoolYear';
import { Allowed } from '@/components/ui/Allowed';
import { Screen } from '@/components/ui/Screen';

export default function SchoolYearScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('accounts.schoolYear.title');
  return (
    <Allowed needs="admin" title={title}>
      <Screen title={title}>
        <NextSchoolYear />
        <LastSchoolYear />
      </Screen>
    </Allowed>
  );
}
