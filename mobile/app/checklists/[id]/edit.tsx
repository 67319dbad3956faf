import type { ReactElement } from 'react';
import { ChecklistForm } from '@/components/checklists/ChecklistForm';
import { WithChecklist } from '@/components/checklists/WithChecklist';

export default function EditChecklist(): ReactElement {
  return (
    <WithChecklist needs="manageGroups">
      {(checklist) => <ChecklistForm groupId={checklist.groupId} checklist={checklist} />}
    </WithChecklist>
  );
}
