import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** For the inside of a card. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Figures from the server: the last that it gave, with their time if they may be stale. */
export function Figures<Data>({ query, compact, children }: Props<Data>): ReactElement {
  return (
    <QueryState query={query} compact={compact} skeleton={<Skeleton shape="cards" count={compact ? 1 : 2} />}>
      {(data) => (
        <>
          <LastUpdated query={query} />
          {children(data)}
        </>
      )}
    </QueryState>
  );
}
