import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { DAY_MS } from '@ymd/core/calendar/days';
import type { Shelf } from '@/services/sync/shelf';

const MAX_AGE_MS = 30 * DAY_MS;
/** A result that has not changed is saved again this often, to keep its time honest. */
const RESAVE_MS = 10 * 60_000;
/** Raise this when a saved reply would no longer fit the screens. */
const CACHE_VERSION = '1';

export interface SavedCache {
  restored: Promise<void>;
  /** Resolves once every change so far is on disk. */
  saved(): Promise<void>;
  close(): void;
}

/**
 * Keeps the queries marked `meta.persist` on a shelf. Each has its own persister and key, so that
 * saving a mark does not write the whole roster again.
 */
export function keepCache(queryClient: QueryClient, shelf: Shelf): SavedCache {
  const lastSaved = new WeakMap<Query, { data: unknown; at: number }>();
  let closed = false;
  const storage = {
    getItem: (key: string) => shelf.get(key) ?? null,
    // The persister writes on a timer, which may fire after a wipe.
    setItem: (key: string, value: string) => (closed ? undefined : shelf.set(key, value)),
    removeItem: shelf.remove,
  };
  const optionsFor = (key: string) => ({
    queryClient,
    buster: CACHE_VERSION,
    persister: createSyncStoragePersister({ storage, key, throttleTime: 0 }),
  });

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'removed' && !closed) shelf.remove(event.query.queryHash);
    if (event.type !== 'updated' || event.action.type !== 'success' || !event.query.meta?.persist) return;
    const { data, dataUpdatedAt: at } = event.query.state;
    const last = lastSaved.get(event.query);
    if (last && last.data === data && at - last.at < RESAVE_MS) return;
    lastSaved.set(event.query, { data, at });
    void persistQueryClientSave({
      ...optionsFor(event.query.queryHash),
      dehydrateOptions: {
        shouldDehydrateQuery: (query) => query === event.query,
        shouldDehydrateMutation: () => false,
      },
    });
  });

  const restores = shelf
    .keys()
    .map((key) => persistQueryClientRestore({ ...optionsFor(key), maxAge: MAX_AGE_MS }));
  return {
    // The persister discards an entry that it cannot read. The rest are still good.
    restored: Promise.allSettled(restores).then(() => queryClient.invalidateQueries({ refetchType: 'none' })),
    saved: () => new Promise((resolve) => setTimeout(resolve, 0)),
    close() {
      closed = true;
      unsubscribe();
    },
  };
}
