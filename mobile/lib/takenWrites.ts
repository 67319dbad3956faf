import type { Query, QueryClient } from '@tanstack/react-query';
import type { RouteName } from '@ymd/core/contract/routes';
import { BATCHES, type Command } from '@/services/sync/command';
import { listChangedBy, withWrites } from '@/services/sync/effects';
import { listKey } from './queryKeys';

const AFTER_EDIT_MS = 200;
const AFTER_TAPS_MS = 5000;

/** Lists that no mark or tick can change. */
const UNMOVED_BY_TAPS: readonly RouteName[] = [
  'auth.me',
  'students.list',
  'parents.list',
  'schools.list',
  'series.list',
  'staff.list',
  'connections.list',
  'moments.list',
  'contacts.list',
  'templates.list',
  'layouts.list',
];

/** Marks, ticks and the count of guests come in quick runs. */
function isTap({ route }: Command): boolean {
  return route in BATCHES || route === 'guests.add';
}

export interface CachedList<Item> {
  items: readonly Item[];
  /** The list was never fetched, and holds only this phone's own writes. */
  partial?: true;
}

/** Puts writes that the server took into the cached list that they change. */
export async function cacheTaken(client: QueryClient, commands: Command[], reply: unknown): Promise<void> {
  const target = commands[0] && listChangedBy(commands[0]);
  if (!target) return;
  const queryKey = listKey(target.list, target.ownerId);
  // A read that left before the write would bring the old list back.
  await client.cancelQueries({ queryKey, exact: true });
  const query = client.getQueryCache().build(client, { queryKey, meta: { persist: true } });
  const list = (query.state.data ?? { items: [], partial: true }) as CachedList<unknown>;
  const items = withWrites(list.items, commands, reply);
  client.setQueryData(queryKey, { ...list, items }, { updatedAt: query.state.dataUpdatedAt });
}

export interface Refresher {
  /** Notes that a write has outdated what the phone holds, and refetches what is in use once writing pauses. */
  after(taken?: Command): void;
  /** Refetches without waiting for the pause, as when the person leaves the roll for its stats. */
  hurry(): void;
  close(): void;
}

export function createRefresher(client: QueryClient): Refresher {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const outdated = new Set<Query>();

  function hurry(): void {
    clearTimeout(timer);
    void client.refetchQueries({ type: 'active', predicate: (query) => outdated.has(query) });
    outdated.clear();
  }

  return {
    hurry,
    after(taken) {
      const tap = taken !== undefined && isTap(taken);
      for (const query of client.getQueryCache().getAll()) {
        if (tap && UNMOVED_BY_TAPS.includes(query.queryKey[0] as RouteName)) continue;
        query.invalidate();
        outdated.add(query);
      }
      clearTimeout(timer);
      timer = setTimeout(hurry, tap ? AFTER_TAPS_MS : AFTER_EDIT_MS);
    },
    close: () => clearTimeout(timer),
  };
}
