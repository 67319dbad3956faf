import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChecklistForm } from '@/components/checklists/ChecklistForm';
import { WithRecord } from '@/components/ui/WithRecord';
import { useGroup } from '@/hooks/useGroups';
import { useCan } from '@/hooks/useMe';

export default function NewChecklist(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  return (
    <WithRecord query={useGroup(groupId)} allowed={useCan('manageGroups')}>
      {({ id }) => <ChecklistForm groupId={id} />}
    </WithRecord>
  );
}
