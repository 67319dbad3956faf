import type { ReactElement } from 'react';
import { ChecklistScreen } from '@/components/checklists/ChecklistScreen';
import { WithRecord } from '@/components/ui/WithRecord';
import { useChecklist } from '@/hooks/useChecklists';
import { useRouteId } from '@/hooks/useRouteId';

export default function Checklist(): ReactElement {
  return (
    <WithRecord query={useChecklist(useRouteId())}>
      {(checklist) => <ChecklistScreen checklist={checklist} />}
    </WithRecord>
  );
}
