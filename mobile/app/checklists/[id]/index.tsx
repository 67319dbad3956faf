import type { ReactElement } from 'react';
import { ChecklistScreen } from '@/components/checklists/ChecklistScreen';
import { WithChecklist } from '@/components/checklists/WithChecklist';

export default function Checklist(): ReactElement {
  return (
    <WithChecklist needs="staff">{(checklist) => <ChecklistScreen checklist={checklist} />}</WithChecklist>
  );
}
