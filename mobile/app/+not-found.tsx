import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFound } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <NotFound />
    </Screen>
  );
}
