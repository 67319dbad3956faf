import type { ReactElement } from 'react';
import { CheckStudentScreen } from '@/components/groups/CheckStudentScreen';
import { WithRecord } from '@/components/ui/WithRecord';
import { useGroup } from '@/hooks/useGroups';
import { useRouteId } from '@/hooks/useRouteId';

export default function CheckStudent(): ReactElement {
  const id = useRouteId();
  return <WithRecord query={useGroup(id)}>{(group) => <CheckStudentScreen group={group} />}</WithRecord>;
}
