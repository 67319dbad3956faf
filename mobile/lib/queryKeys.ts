import type { RouteName } from '@ymd/core/contract/routes';
import type { AnyArgs } from '@/services/api/requests';

export type QueryKey = readonly [RouteName, AnyArgs];

/** The one key of every read. `[name]` alone matches a route's reads with any arguments. */
export function queryKey(name: RouteName, { params, query, body }: AnyArgs = {}): QueryKey {
  return [name, { params, query, body }];
}

/** The key of a whole list: `ownerId` is the event of a list of marks, or the checklist of a list of ticks. */
export function listKey(name: RouteName, ownerId?: string): QueryKey {
  return queryKey(name, ownerId ? { params: { id: ownerId } } : {});
}
