import type { RouteName } from '@ymd/core/contract/routes';
import type { Args, Fields } from '@/services/api/requests';
import type { Write } from '@/services/sync/command';
import { account } from './session';

/** Describes a write for `save`. `label` says what the person did; `shown` is what screens show until it is sent. */
export function write<Name extends RouteName>(
  route: Name,
  args: Omit<Args<Name>, 'file'> & Pick<Write, 'photo'>,
  label: string,
  shown?: Fields,
): Write {
  return { route, ...(args as Pick<Write, 'params' | 'query' | 'body' | 'photo'>), label, shown };
}

/** Queues writes, all or none, and sends them when it can. Throws `NotSaved` when storage is full. */
export function save(...writes: Write[]): void {
  account().queue.add(writes);
}
