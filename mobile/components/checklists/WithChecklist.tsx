import type { StoredChecklist } from '@ymd/core/attendance/snapshot';
import type { Access } from '@ymd/core/contract/access';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotAllowed } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useChecklist } from '@/hooks/useChecklists';
import { useCan } from '@/hooks/useMe';

interface Props {
  needs: Access;
  children: (checklist: StoredChecklist) => ReactElement;
}

/** A screen about the checklist in the route's `id`, or the reason why it cannot be shown. */
export function WithChecklist({ needs, children }: Props): ReactElement {
  const { t } = useTranslation();
  const checklist = useChecklist(useLocalSearchParams<{ id: string }>().id);
  const allowed = useCan(needs);
  if (allowed && checklist.data) return children(checklist.data);
  return (
    <Screen title={t('checklists.one')}>
      {allowed ? <QueryState query={checklist}>{() => null}</QueryState> : <NotAllowed />}
    </Screen>
  );
}
