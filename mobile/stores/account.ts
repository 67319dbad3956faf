import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { clock } from '@/lib/clock';
import { createQueryClient } from '@/lib/queryClient';
import { keepCache } from '@/lib/savedCache';
import { cacheTaken, createRefresher, type Refresher } from '@/lib/takenWrites';
import { type Api, createApi, type Credentials } from '@/services/api/client';
import { newId } from '@/services/device/ids';
import { discardPhoto, photoPart } from '@/services/device/photoFiles';
import { openShelves } from '@/services/device/storage';
import { openQueue, type Queue } from '@/services/sync/queue';
import type { Shelf, Shelves } from '@/services/sync/shelf';
import { useQueue } from './queue';

export interface Identity {
  serverUrl: string;
  staffId: string;
  queueKey: string;
}

/** Everything that belongs to one person on one server. Nothing in it is shared with the next to sign in. */
export interface Account {
  api: Api;
  queryClient: QueryClient;
  queue: Queue;
  refresher: Refresher;
  values: Shelf;
  /** Resolves when the saved cache has been read. */
  restored: Promise<void>;
  /** Stops all work, and empties the named shelves. */
  close(wipe: readonly (keyof Shelves)[]): void;
}

/** Fit for a file's name and a keychain key, and different for each server and person. */
function storageName({ serverUrl, staffId }: Identity): string {
  return `${staffId}.${serverUrl}`.replace(/[^a-z0-9.-]/g, (sign) => `_${sign.charCodeAt(0).toString(16)}_`);
}

export function openAccount(identity: Identity, credentials: Credentials): Account {
  const shelves = openShelves(storageName(identity), identity.queueKey);
  let wiped: readonly (keyof Shelves)[] = [];
  // A screen may save something as it unmounts, which is after the wipe.
  const untilWiped = (name: keyof Shelves): Shelf => ({
    ...shelves[name],
    set: (key, value) => (wiped.includes(name) ? undefined : shelves[name].set(key, value)),
  });
  const onReach = (reached: boolean): void => onlineManager.setOnline(reached);
  const api = createApi({ serverUrl: identity.serverUrl, clock, newId, credentials, onReach });
  const queryClient = createQueryClient(api);
  const cache = keepCache(queryClient, shelves.cache);
  const refresher = createRefresher(queryClient);
  const queue = openQueue({
    shelf: untilWiped('queue'),
    clock,
    newId,
    send: api.send,
    photos: { part: photoPart, discard: discardPhoto },
    onChange(state) {
      // A refusal means that the phone's picture is out of date: a record has gone, or a permission.
      if (state.refused.length > useQueue.getState().refused.length) refresher.after();
      useQueue.setState(state);
    },
    onGone: () => refresher.after(),
    later(run, delayMs) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
    async onTaken(commands, reply) {
      await cache.restored;
      await cacheTaken(queryClient, commands, reply);
      refresher.after(commands[0]);
      await cache.saved();
    },
  });

  return {
    api,
    queryClient,
    queue,
    refresher,
    values: untilWiped('values'),
    restored: cache.restored,
    close(wipe) {
      wiped = wipe;
      for (const part of [queue, cache, refresher]) part.close();
      if (wipe.includes('queue')) queue.discard(queue.state().unsent);
      for (const name of wipe) shelves[name].clear();
      queryClient.clear();
    },
  };
}
