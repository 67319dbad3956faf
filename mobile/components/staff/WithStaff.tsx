import type { Staff } from '@ymd/core/contract/accounts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { findIn } from '@/hooks/useList';
import { useStaff } from '@/hooks/useStaff';

/** Draws the screen of the staff member whom the route's `id` names. */
export function WithStaff({ children }: { children: (staff: Staff) => ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = findIn(useStaff(), id);
  if (found.data) return children(found.data);
  return (
    <Screen title={t('accounts.staff.title')}>
      <QueryState query={found}>{() => null}</QueryState>
    </Screen>
  );
}
