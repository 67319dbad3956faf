import type { ReactElement, ReactNode } from 'react';
import { NotAllowed } from './EmptyState';
import { type Loadable, QueryState } from './QueryState';
import { Screen } from './Screen';

interface Props<Record> {
  query: Loadable<Record>;
  allowed?: boolean;
  children: (record: Record) => ReactElement;
}

/** Draws a record's screen or, under a back bar, the reason that it cannot. */
export function WithRecord<Record>({ query, allowed = true, children }: Props<Record>): ReactNode {
  if (allowed && query.data !== undefined) return children(query.data);
  return (
    <Screen title="">{allowed ? <QueryState query={query}>{children}</QueryState> : <NotAllowed />}</Screen>
  );
}
