import type { ReactElement } from 'react';
import { ChecklistForm } from '@/components/checklists/ChecklistForm';
import { WithRecord } from '@/components/ui/WithRecord';
import { useChecklist } from '@/hooks/useChecklists';
import { useCan } from '@/hooks/useMe';
import { useRouteId } from '@/hooks/useRouteId';

export default function EditChecklist(): ReactElement {
  return (
    <WithRecord query={useChecklist(useRouteId())} allowed={useCan('manageGroups')}>
      {(checklist) => <ChecklistForm groupId={checklist.groupId} checklist={checklist} />}
    </WithRecord>
  );
}
