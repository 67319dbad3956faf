import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ForManagers } from '@/components/groups/editor/ForManagers';
import { NewGroupScreen } from '@/components/groups/editor/NewGroupScreen';

export default function NewGroup(): ReactElement {
  const { rules, copy } = useLocalSearchParams<{ rules?: string; copy?: string }>();
  return (
    <ForManagers>
      <NewGroupScreen rules={rules} copy={copy} />
    </ForManagers>
  );
}
