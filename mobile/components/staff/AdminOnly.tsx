import type { PropsWithChildren, ReactNode } from 'react';
import { NotAllowed } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useCan } from '@/hooks/useMe';

export function AdminOnly({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return useCan('admin') ? (
    children
  ) : (
    <Screen title={title}>
      <NotAllowed />
    </Screen>
  );
}
