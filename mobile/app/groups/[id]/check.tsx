import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CheckStudentScreen } from '@/components/groups/CheckStudentScreen';
import { WithRecord } from '@/components/ui/WithRecord';
import { useGroup } from '@/hooks/useGroups';

export default function CheckStudent(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithRecord query={useGroup(id)}>{(group) => <CheckStudentScreen group={group} />}</WithRecord>;
}
