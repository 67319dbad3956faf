import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CheckStudentScreen } from '@/components/groups/CheckStudentScreen';
import { WithGroup } from '@/components/groups/WithGroup';

export default function CheckStudent(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithGroup id={id}>{(group) => <CheckStudentScreen group={group} />}</WithGroup>;
}
