import type { Session } from '@ymd/core/contract/accounts';
import type { RouteName } from '@ymd/core/contract/routes';
import type { AxiosAdapter } from 'axios';
import { type Api, createApi } from '../../../mobile/services/api/client';
import { type Correction, createClock } from '../../../mobile/services/api/clock';
import type { Command } from '../../../mobile/services/sync/command';
import { listChangedBy, withWrites } from '../../../mobile/services/sync/effects';
import { openQueue, type Queue } from '../../../mobile/services/sync/queue';

interface Surroundings {
  serverUrl: string;
  adapter?: AxiosAdapter;
  trueNow: () => number;
  newId: () => string;
}

/** The app's real client, clock and queue, on a disk that is a Map and with a timer that fires when it is told to. */
export class Phone {
  api!: Api;
  queue!: Queue;
  /** How far its clock is from the truth. */
  skew = 0;
  retryTimer?: { run: () => void; delayMs: number };
  readonly disk = new Map<string, string>();
  private readonly lists = new Map<string, readonly any[]>();
  private correction: Correction | null = null;

  constructor(
    public session: Session,
    private readonly world: Surroundings,
  ) {
    this.restart();
  }

  restart() {
    this.queue?.close();
    const { disk, world } = this;
    const clock = createClock({
      deviceNow: () => world.trueNow() + this.skew,
      saved: this.correction,
      save: (correction) => this.api === api && (this.correction = correction),
    });
    const api = createApi({
      ...world,
      clock,
      credentials: {
        tokens: () => this.session,
        onRenewed: (session) => this.api === api && (this.session = session),
        onEnded: () => queue.close(),
      },
    });
    const queue = openQueue({
      shelf: {
        get: (key) => disk.get(key),
        set: (key, value) => void disk.set(key, value),
        remove: (key) => void disk.delete(key),
        keys: () => [...disk.keys()].sort(),
        clear: () => disk.clear(),
      },
      clock,
      newId: world.newId,
      send: api.send,
      photos: { part: (photo) => new Blob([Buffer.from(photo, 'base64')]), discard: () => undefined },
      onChange: () => undefined,
      later: (run, delayMs) => {
        this.retryTimer = { run, delayMs };
        return () => (this.retryTimer = undefined);
      },
      onTaken: async (commands, reply) => this.cache(commands, reply),
    });
    Object.assign(this, { api, queue });
  }

  /** A list as its screen would show it: the cache, with the unsent writes made. */
  shows(list: RouteName, ownerId?: string) {
    const writes = this.queue.state().pending.filter((each) => keyOf(each) === [list, ownerId].join());
    return withWrites(this.lists.get([list, ownerId].join()) ?? [], writes);
  }

  async fetch(list: RouteName, ownerId?: string) {
    const reply = await this.api.send(list, ownerId ? { params: { id: ownerId } } : {});
    this.lists.set([list, ownerId].join(), (reply as { items: unknown[] }).items);
  }

  private cache(commands: Command[], reply: unknown) {
    const key = keyOf(commands[0]);
    this.lists.set(key, withWrites(this.lists.get(key) ?? [], commands, reply));
  }
}

function keyOf(command: Command) {
  const target = listChangedBy(command);
  return [target?.list, target?.ownerId].join();
}
