import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GroupScreen } from '@/components/groups/GroupScreen';
import { WithGroup } from '@/components/groups/WithGroup';

export default function GroupDetail(): ReactElement {
  const { id, show } = useLocalSearchParams<{ id: string; show?: string }>();
  return <WithGroup id={id}>{(group) => <GroupScreen group={group} show={show} />}</WithGroup>;
}
