import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChecklistForm } from '@/components/checklists/ChecklistForm';
import { NotAllowed } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useGroup } from '@/hooks/useGroups';
import { useCan } from '@/hooks/useMe';

export default function NewChecklist(): ReactElement {
  const { t } = useTranslation();
  const group = useGroup(useLocalSearchParams<{ groupId?: string }>().groupId);
  const allowed = useCan('manageGroups');
  if (allowed && group.data) return <ChecklistForm groupId={group.data.id} />;
  return (
    <Screen title={t('checklists.new')}>
      {allowed ? <QueryState query={group}>{() => null}</QueryState> : <NotAllowed />}
    </Screen>
  );
}
