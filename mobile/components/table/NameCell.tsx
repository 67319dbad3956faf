import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface Props {
  studentId: string;
  name: string;
  className?: string;
}

/** A name in a table's frozen column, which opens the student. */
export function NameCell({ studentId, name, className = '' }: Props): ReactElement {
  return (
    <Touchable
      onPress={() => router.push(`/students/${studentId}`)}
      className={`min-h-12 justify-center py-0.5 pr-1.5 ${className}`}
    >
      <Text weight="semibold" tone="strong" numberOfLines={3}>
        {name}
      </Text>
    </Touchable>
  );
}
