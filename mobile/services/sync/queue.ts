import { LIMITS } from '@ymd/core/contract/limits';
import { gone, Refusal } from '@ymd/core/contract/refusal';
import { routes } from '@ymd/core/contract/routes';
import { batchReply } from '@ymd/core/contract/values';
import type { Api } from '../api/client';
import { isFinal } from '../api/failures';
import { argsFor, BATCHES, type Command, dependents, idsNamed, type Write } from './command';
import { type JournalParts, openJournal, type QueueState } from './journal';

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 60_000;
/** A stamp this long after the server was last heard from may come from a clock that has since been set wrong. */
const TRUSTED_MS = 5 * 60_000;

type Parcel = [Command, ...Command[]];

export interface QueueParts extends JournalParts {
  send: Api['send'];
  /** Runs a function after a delay, and answers with the way to cancel it. */
  later: (run: () => void, delayMs: number) => () => void;
  /** Records what the server took. The commands stay queued until this resolves. */
  onTaken: (commands: Command[], reply: unknown) => Promise<void>;
}

export interface Queue {
  state(): QueueState;
  /** On disk when it returns. Throws `NotSaved` otherwise. */
  add(writes: readonly Write[]): void;
  /** Sends what it can now, whatever the back-off. Resolves when it can do no more, and never rejects. */
  flush(): Promise<void>;
  retry(commands: readonly Command[]): void;
  /** Also discards the writes that cannot be made without these. */
  discard(commands: readonly Command[]): void;
  close(): void;
}

/** The first command that need not wait, with the rest of its batch. */
function nextParcel(pending: readonly Command[], postponed: ReadonlySet<string>): Parcel | undefined {
  const waitedFor = new Set<string>();
  let parcel: Parcel | undefined;
  // A photo is slow on a poor signal and nothing depends on it, so it goes after everything else.
  for (const each of [...pending.filter(({ photo }) => !photo), ...pending.filter(({ photo }) => photo)]) {
    const waits = postponed.has(each.id) || idsNamed(each).some((id) => waitedFor.has(id));
    if (!waits && !parcel) {
      parcel = [each];
      if (!BATCHES[each.route]) break;
    } else if (!waits && parcel?.[0].route === each.route && parcel[0].params?.id === each.params?.id) {
      if (parcel.push(each) === LIMITS.marksPerRequest) break;
    } else if (waits || !BATCHES[each.route]) {
      for (const id of idsNamed(each)) waitedFor.add(id);
    }
  }
  return parcel;
}

export function openQueue(parts: QueueParts): Queue {
  const { send, later, newId, onTaken, photos, clock } = parts;
  const journal = openJournal(parts);
  const stopWatching = parts.shelf.watch?.(journal.reload);
  let running: Promise<void> | undefined;
  let cancelRetry: (() => void) | undefined;
  let retryMs = FIRST_RETRY_MS;
  let closed = false;

  function refuse(commands: Command[], { status, code, message, field }: Refusal): void {
    if (commands.length > 0) journal.setRefusal(commands, { status, code, message, field });
  }

  async function take(parcel: Parcel, reply: unknown): Promise<void> {
    const skipped = new Set(BATCHES[parcel[0].route] ? batchReply.parse(reply).skipped : []);
    const wasSkipped = (each: Command): boolean => idsNamed(each).some((id) => skipped.has(id));
    const taken = parcel.filter((each) => !wasSkipped(each));
    if (taken.length > 0) await onTaken(taken, reply);
    if (closed) return;
    journal.drop(taken);
    refuse(parcel.filter(wasSkipped), gone('record'));
  }

  async function deliver(parcel: Parcel): Promise<void> {
    const [first] = parcel;
    let reply: unknown;
    try {
      const args = { ...argsFor(parcel), file: first.photo ? photos.part(first.photo) : undefined };
      // A batch may have grown since its reply was lost, so it never reuses a key. Its stamps make it safe to repeat.
      reply = await send(first.route, args, { key: parcel.length > 1 ? newId() : first.id });
    } catch (error) {
      if (closed || !isFinal(error)) throw error;
      const alreadyDeleted = error.status === 410 && routes[first.route].method === 'DELETE';
      if (!alreadyDeleted) return turnedDown(parcel, error);
    }
    if (!closed) await take(parcel, reply);
  }

  /** A refusal of a batch may be about one element, which must not cost the others their place. */
  async function turnedDown(parcel: Parcel, refusal: Refusal): Promise<void> {
    if (parcel.length === 1 || refusal.status === 403 || refusal.status === 410)
      return refuse(parcel, refusal);
    const half = parcel.length >> 1;
    await deliver(parcel.slice(0, half) as Parcel);
    if (!closed) await deliver(parcel.slice(half) as Parcel);
  }

  function stampsInDoubt(): boolean {
    return Date.parse(journal.state().unsent.at(-1)?.stamp ?? '') > clock.lastHeard() + TRUSTED_MS;
  }

  /** The server would cap a future stamp at its arrival, where it would beat the honest edits made before that. */
  async function checkClock(): Promise<void> {
    await send('health', {});
    if (!closed) journal.mendStamps();
  }

  async function drain(): Promise<void> {
    const postponed = new Set<string>();
    let parcel: Parcel | undefined;
    // Writes made in the same tick leave together.
    await Promise.resolve();
    if (!closed) journal.reload();
    while (!closed && (parcel = nextParcel(journal.state().pending, postponed))) {
      try {
        await (stampsInDoubt() ? checkClock() : deliver(parcel));
      } catch (error) {
        // A 500 may be about this write alone. Any other failure would meet the next one too.
        if (!(error instanceof Refusal && error.status === 500)) break;
        for (const { id } of parcel) postponed.add(id);
      }
    }
    running = undefined;
    if (closed || journal.state().pending.length === 0) {
      retryMs = FIRST_RETRY_MS;
    } else {
      cancelRetry = later(flush, retryMs);
      retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
    }
  }

  function flush(): Promise<void> {
    cancelRetry?.();
    cancelRetry = undefined;
    return (running ??= drain());
  }

  return {
    state: journal.state,
    flush,
    add(writes) {
      journal.add(writes);
      if (!cancelRetry) void flush();
    },
    retry(commands) {
      journal.setRefusal(commands, undefined);
      void flush();
    },
    discard(commands) {
      journal.drop([...commands, ...dependents(journal.state().unsent, commands)]);
    },
    close() {
      closed = true;
      stopWatching?.();
      cancelRetry?.();
    },
  };
}
