import type { ReactNode } from 'react';
import { ErrorState, NotAllowed, NotFound } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface Loadable<Data> {
  data: Data | undefined;
  error: (Error & { status?: number }) | null;
  /** Waiting for a connection. */
  isPaused?: boolean;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Data wins over an error, so that a failed refresh never hides what the phone already holds. */
export function QueryState<Data>({ query, skeleton, compact, children }: Props<Data>): ReactNode {
  const { data, error, isPaused, refetch } = query;
  if (data !== undefined) return children(data);
  if (!error && !isPaused) return skeleton ?? <Skeleton count={compact ? 2 : undefined} />;

  const status = error?.status ?? 0;
  if (status === 403) return <NotAllowed />;
  if (status === 404 || status === 410) return <NotFound />;
  const refused = status >= 400 && status < 500;
  return <ErrorState compact={compact} message={refused ? error?.message : undefined} onRetry={refetch} />;
}
