import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotAllowed } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useCan } from '@/hooks/useMe';

export function ForManagers({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  if (useCan('manageGroups')) return children;
  return (
    <Screen title={t('groups.title')}>
      <NotAllowed />
    </Screen>
  );
}
