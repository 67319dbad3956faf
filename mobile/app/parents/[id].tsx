import type { ReactElement } from 'react';
import { ParentDetail } from '@/components/parents/ParentDetail';
import { ParentEditor } from '@/components/parents/ParentEditor';
import { WithRecord } from '@/components/ui/WithRecord';
import { useCan } from '@/hooks/useMe';
import { useParent } from '@/hooks/useParents';
import { useRouteId } from '@/hooks/useRouteId';

export default function ParentRoute(): ReactElement {
  const query = useParent(useRouteId());
  const Shown = useCan('editStudents') ? ParentEditor : ParentDetail;
  return <WithRecord query={query}>{(parent) => <Shown parent={parent} />}</WithRecord>;
}
