import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GroupEditor } from '@/components/groups/editor/GroupEditor';
import { WithRecord } from '@/components/ui/WithRecord';
import { draftOf, useGroup } from '@/hooks/useGroups';
import { useCan } from '@/hooks/useMe';

export default function EditGroup(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord query={useGroup(id)} allowed={useCan('manageGroups')}>
      {(group) => <GroupEditor groupId={id} initial={draftOf(group)} />}
    </WithRecord>
  );
}
