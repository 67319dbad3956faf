import type { Parent } from '@ymd/core/contract/roster';
import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PersonRow, type PersonRowProps } from '@/components/ui/PersonRow';
import { useMinistry } from '@/hooks/useMe';
import { describeParent } from './parentValues';

export function ParentRow({
  parent,
  ...row
}: { parent: Parent } & Pick<PersonRowProps, 'note' | 'last'>): ReactElement {
  const { region } = useMinistry();
  return (
    <PersonRow
      name={displayName(parent)}
      detail={describeParent(parent, region)}
      onPress={() => router.push(`/parents/${parent.id}`)}
      {...row}
    />
  );
}
