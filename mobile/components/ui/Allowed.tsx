import type { Access } from '@ymd/core/contract/access';
import type { PropsWithChildren, ReactNode } from 'react';
import { useCan } from '@/hooks/useMe';
import { NotAllowed } from './EmptyState';
import { Screen } from './Screen';

/** Draws a screen or, under its title, that this person may not use it. */
export function Allowed({
  needs,
  title,
  children,
}: PropsWithChildren<{ needs: Access; title: string }>): ReactNode {
  if (useCan(needs)) return children;
  return (
    <Screen title={title}>
      <NotAllowed />
    </Screen>
  );
}
