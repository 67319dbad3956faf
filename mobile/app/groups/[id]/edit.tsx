import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ForManagers } from '@/components/groups/editor/ForManagers';
import { GroupEditor } from '@/components/groups/editor/GroupEditor';
import { WithGroup } from '@/components/groups/WithGroup';
import { draftOf } from '@/hooks/useGroups';

export default function EditGroup(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ForManagers>
      <WithGroup id={id}>{(group) => <GroupEditor groupId={id} initial={draftOf(group)} />}</WithGroup>
    </ForManagers>
  );
}
