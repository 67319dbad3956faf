import type { ReactElement } from 'react';
import { GroupEditor } from '@/components/groups/editor/GroupEditor';
import { WithRecord } from '@/components/ui/WithRecord';
import { draftOf, useGroup } from '@/hooks/useGroups';
import { useCan } from '@/hooks/useMe';
import { useRouteId } from '@/hooks/useRouteId';

export default function EditGroup(): ReactElement {
  const id = useRouteId();
  return (
    <WithRecord query={useGroup(id)} allowed={useCan('manageGroups')}>
      {(group) => <GroupEditor groupId={id} initial={draftOf(group)} />}
    </WithRecord>
  );
}
