import { useQuery } from '@tanstack/react-query';
import { notFound } from '@ymd/core/contract/refusal';
import { type RouteName, routes } from '@ymd/core/contract/routes';
import { byId } from '@ymd/core/memo';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { listKey } from '@/lib/queryKeys';
import type { CachedList } from '@/lib/takenWrites';
import type { Reply } from '@/services/api/requests';
import type { Command } from '@/services/sync/command';
import { listChangedBy, withWrites } from '@/services/sync/effects';
import { useQueue } from '@/stores/queue';
import type { ReadOptions } from './useApiQuery';
import { useCan } from './useMe';

export type ListName = Extract<RouteName, `${string}.list`>;
export type ItemOf<Name extends ListName> = Reply<Name> extends { items: (infer Item)[] } ? Item : never;

interface Progress {
  /** The list has never been fetched, and is being fetched now. */
  isLoading: boolean;
  /** Set only while the list has never been fetched. One that the phone holds is shown, however old. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface List<Item> extends Progress {
  items: readonly Item[];
  /** `items` once the list has been fetched, for `QueryState`. */
  data: readonly Item[] | undefined;
}

/** `error` is a 404 when the list has been fetched and lacks the record. */
export interface Found<Item> extends Progress {
  data: Item | undefined;
}

interface ListOptions<Item> extends Pick<ReadOptions, 'enabled' | 'everyMs'> {
  /** The `:id` of a list that belongs to a record: the event for marks, the checklist for ticks. */
  ownerId?: string;
  /** Sorts the list. Wrap it in `memo`, so that every screen shares one result. */
  arrange?: (items: readonly Item[]) => readonly Item[];
}

const NOT_FOUND = notFound('record');
const NONE: readonly never[] = [];
const overlays = new WeakMap<Command, { base: unknown; commands: Command[]; items: readonly unknown[] }>();

/** Every hook on a list gets the same array, so sorts and indexes of it are made once. */
function overlaid<Item>(base: readonly Item[], commands: Command[]): readonly Item[] {
  const [first] = commands;
  if (!first) return base;
  const known = overlays.get(first);
  // A tap only adds to the end of the queue, so the writes before it need not be made again.
  const builtOn = known?.base === base && known.commands.every((each, at) => each === commands[at]);
  const items = builtOn
    ? withWrites(known.items as readonly Item[], commands.slice(known.commands.length))
    : withWrites(base, commands);
  overlays.set(first, { base, commands, items });
  return items;
}

/** A list as the server last gave it, kept on the device, with this phone's unsent writes made. */
export function useList<Name extends ListName>(
  name: Name,
  { ownerId, arrange, enabled = true, everyMs }: ListOptions<ItemOf<Name>> = {},
): List<ItemOf<Name>> {
  const wanted = useCan(routes[name].access) && enabled;
  const { data, error, refetch } = useQuery<CachedList<ItemOf<Name>>>({
    queryKey: listKey(name, ownerId),
    meta: { persist: true },
    enabled: wanted,
    refetchInterval: everyMs,
  });
  const commands = useQueue(
    useShallow(({ pending }) =>
      pending.filter((command) => {
        const target = listChangedBy(command);
        return target?.list === name && target.ownerId === ownerId;
      }),
    ),
  );
  const current = overlaid(data?.items ?? NONE, commands);
  const items = arrange ? arrange(current) : current;
  const missing = !data || data.partial === true;
  const failure = missing ? error : null;
  return useMemo(
    () => ({
      items,
      data: missing ? undefined : items,
      isLoading: wanted && missing && !failure,
      error: failure,
      refetch,
    }),
    [items, missing, wanted, failure, refetch],
  );
}

/** One record of a list. It has no query of its own, so it cannot disagree with the list. */
export function findIn<Item extends { id: string }>(
  { items, data, isLoading, error, refetch }: List<Item>,
  id: string | null | undefined,
): Found<Item> {
  const item = id ? byId(items).get(id) : undefined;
  if (item) return { data: item, isLoading: false, error: null, refetch };
  return { data: undefined, isLoading, error: data ? NOT_FOUND : error, refetch };
}
