import { getHeapStatistics } from 'node:v8';
import type { Snapshot } from '@ymd/core/attendance/snapshot';
import type { Ministry } from '@ymd/core/contract/accounts';
import { notFound, Refusal } from '@ymd/core/contract/refusal';
import { LRUCache } from 'lru-cache';
import type { Database, Queries } from './database';
import type { Fields } from './kinds';
import { bumpRevision, findMinistry, insertMinistry, type MinistryState } from './ministries';
import { advance, type Mirror } from './mirror';
import { Scope } from './scope';
import { createStore, type Store } from './store';

/** Roughly how much the mirrors of recently used ministries may take. Node sizes its heap to the machine. */
const MIRROR_BYTES = Math.floor(getHeapStatistics().heap_size_limit / 4);

function sizeOf({ tables, snapshot }: Mirror): number {
  const rows = Object.values(tables).reduce((sum, table) => sum + table.size, 1);
  return Math.min(
    MIRROR_BYTES,
    rows * 1000 + snapshot.gatherings.reduce((sum, { roll }) => sum + roll.seats.length * 16, 0),
  );
}

function required(state: MinistryState | undefined): MinistryState {
  if (!state) throw notFound('ministry');
  return state;
}

/**
 * Hands out stores. It keeps a mirror of each recently used ministry, but checks it against the
 * database's revision on every use, so several processes can share one database.
 */
export class Stores {
  private readonly mirrors = new LRUCache<string, Mirror>({ maxSize: MIRROR_BYTES, sizeCalculation: sizeOf });
  private readonly loading = new Map<string, Promise<Mirror>>();
  private readonly lastWrites = new Map<string, Promise<unknown>>();

  constructor(
    private readonly database: Database,
    private readonly clock: () => number,
  ) {}

  /** A store for reading, whose snapshot is at least as new as `state`. */
  read(state: MinistryState): Store {
    const scope = new Scope(this.database.reader, state.ministry.id, state.revision, this.clock());
    return createStore(scope, state.ministry, async () => (await this.committed(state)).snapshot);
  }

  /** Runs work in one transaction, after every earlier write of the ministry and before every later one. */
  write<Result>(ministryId: string, work: (store: Store) => Promise<Result>): Promise<Result> {
    const run = (): Promise<Result> =>
      this.database.write(async (queries) =>
        work(this.writer(queries, required(await bumpRevision(queries, ministryId)))),
      );
    // SQLite keeps its own queue, in which a ministry's writes can share a sync.
    if (this.database.engine === 'sqlite') return run();
    // Waiting here holds no connection, so the phones behind one ministry's import cannot use up the pool.
    const write = this.lastWrites.get(ministryId)?.then(run, run) ?? run();
    this.lastWrites.set(ministryId, write);
    return write.finally(
      () => this.lastWrites.get(ministryId) === write && this.lastWrites.delete(ministryId),
    );
  }

  /** Makes a ministry and runs its first write. With `onlyIfFirst`, refuses when the server has one already. */
  found<Result>(
    fields: Fields<Ministry>,
    onlyIfFirst: boolean,
    work: (store: Store) => Promise<Result>,
  ): Promise<Result> {
    return this.database.write(async (queries) => {
      if (onlyIfFirst) {
        // Touching a row that all processes share makes two first sign-ups take turns.
        await queries
          .updateTable('secrets')
          .set((eb) => ({ value: eb.ref('value') }))
          .execute();
        if (await queries.selectFrom('ministries').select('id').limit(1).executeTakeFirst())
          throw signupClosed();
      }
      return work(this.writer(queries, await insertMinistry(queries, fields, this.clock())));
    });
  }

  private writer(queries: Queries, state: MinistryState): Store {
    const { id } = state.ministry;
    const scope = new Scope(queries, id, state.revision, this.clock());
    // Never shared, as it holds writes that may yet be rolled back.
    let own: Mirror | undefined;
    return createStore(scope, state.ministry, async (): Promise<Snapshot> => {
      const mirror = await advance(
        own ?? this.mirrors.get(id),
        scope,
        required(await findMinistry(queries, id)),
      );
      own = { ...mirror, revision: state.revision - 1 };
      return mirror.snapshot;
    });
  }

  private async committed({ ministry: { id }, revision, epoch }: MinistryState): Promise<Mirror> {
    const held = this.mirrors.get(id);
    if (held?.epoch === epoch && held.revision === revision) return held;
    // A load that is under way may have begun before the write that this request must see.
    const underWay = this.loading.get(id);
    const shared = underWay && (await underWay);
    if (shared?.epoch === epoch && shared.revision >= revision) return shared;
    const load = this.loading.get(id) ?? this.load(id).finally(() => this.loading.delete(id));
    this.loading.set(id, load);
    return load;
  }

  private async load(id: string): Promise<Mirror> {
    const mirror = await this.database.read(async (queries) => {
      const state = required(await findMinistry(queries, id));
      return advance(this.mirrors.get(id), new Scope(queries, id, state.revision, this.clock()), state);
    });
    this.mirrors.set(id, mirror);
    return mirror;
  }
}

export const signupClosed = (): Refusal =>
  new Refusal(403, 'signup_closed', 'This server does not take new ministries. Ask your admin for an invite');
