import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GroupScreen } from '@/components/groups/GroupScreen';
import { WithRecord } from '@/components/ui/WithRecord';
import { useGroup } from '@/hooks/useGroups';

export default function GroupDetail(): ReactElement {
  const { id, show } = useLocalSearchParams<{ id: string; show?: string }>();
  return <WithRecord query={useGroup(id)}>{(group) => <GroupScreen group={group} show={show} />}</WithRecord>;
}
