import { byId } from '@ymd/core/memo';
import type { Clock } from '../api/clock';
import { BATCHES, type Command, dependents, elementsOf, readCommand, type Write } from './command';
import { NotSaved, type Shelf } from './shelf';

/** A correction of the clock by less than this never puts a change before the one made just earlier. */
const SMALL_CORRECTION_MS = 60_000;

export interface QueueState {
  /** Every write that the server has not taken, oldest first. */
  unsent: readonly Command[];
  /** Those on their way: neither refused nor held by a refused one. Screens show them as done. */
  pending: readonly Command[];
  refused: readonly Command[];
}

export interface JournalParts {
  shelf: Shelf;
  clock: Clock;
  newId: () => string;
  onChange: (state: QueueState) => void;
  /** Another tab has sent or discarded writes that this one was showing. */
  onGone?: () => void;
  photos: { part(photo: string): Blob; discard(photo: string): void };
}

/** The unsent writes, in memory and on disk. Each has its own key, so two tabs cannot overwrite each other. */
export interface Journal {
  state(): QueueState;
  /** Catches up with what another tab of a browser has added or sent. */
  reload(): void;
  /** Stores all of the writes or, throwing `NotSaved`, none. */
  add(writes: readonly Write[]): void;
  setRefusal(commands: readonly Command[], refusal: Command['refusal']): void;
  /** Moves stamps out of the future. Call it just after the server has told the time. */
  mendStamps(): void;
  drop(commands: readonly Command[]): void;
}

function stateOf(unsent: readonly Command[]): QueueState {
  const refused = unsent.filter((each) => each.refusal);
  const held = new Set(dependents(unsent, refused));
  return { unsent, refused, pending: unsent.filter((each) => !each.refusal && !held.has(each)) };
}

function oneByOne(write: Write): Write[] {
  const batch = BATCHES[write.route];
  if (!batch) return [write];
  return elementsOf(write, batch).map((element) => ({ ...write, body: { [batch.field]: [element] } }));
}

export function openJournal({ shelf, clock, newId, onChange, onGone, photos }: JournalParts): Journal {
  let state = stateOf([]);
  let lastStamp = 0;
  const publish = (unsent: readonly Command[]): void => onChange((state = stateOf(unsent)));
  const store = (command: Command): void => shelf.set(command.id, JSON.stringify(command));

  function amend(edit: (command: Command) => Command): void {
    const before = state.unsent;
    const unsent = before.map(edit);
    try {
      unsent.filter((each, at) => each !== before[at]).forEach(store);
    } catch {
      // The writes are still on disk as they were. After a restart they are amended again.
    }
    publish(unsent);
  }

  function firstFreeStamp(): number {
    const time = clock.now();
    const newest = state.unsent.at(-1);
    const recent = lastStamp - time < SMALL_CORRECTION_MS ? lastStamp : 0;
    return Math.max(time, recent + 1, newest ? Date.parse(newest.stamp) + 1 : 0);
  }

  function reload(): void {
    const known = byId(state.unsent);
    // What cannot be read stays on the shelf for a version that can.
    const stored = shelf.keys().flatMap((key) => known.get(key) ?? readCommand(shelf.get(key)) ?? []);
    const kept = stored.filter(({ id }) => known.has(id)).length;
    if (kept === known.size && kept === stored.length) return;
    publish(stored.sort((a, b) => Date.parse(a.stamp) - Date.parse(b.stamp)));
    if (kept < known.size) onGone?.();
  }

  reload();
  onChange(state);
  return {
    state: () => state,
    reload,
    add(writes) {
      const first = firstFreeStamp();
      const added = writes.flatMap(oneByOne).map((write, index): Command => {
        // Through JSON, so that it is the same before and after a restart: undefined fields are gone.
        const content: Write = JSON.parse(JSON.stringify(write));
        return {
          ...content,
          version: 1,
          id: newId(),
          stamp: new Date(first + index).toISOString(),
          deviceTime: clock.deviceNow(),
        };
      });
      try {
        added.forEach(store);
      } catch (error) {
        for (const { id } of added) shelf.remove(id);
        throw new NotSaved(error);
      }
      lastStamp = first + added.length - 1;
      publish([...state.unsent, ...added]);
    },
    setRefusal(commands, refusal) {
      const ids = new Set(commands.map(({ id }) => id));
      amend((each) => (ids.has(each.id) ? { ...each, refusal } : each));
    },
    mendStamps() {
      const now = clock.now();
      let previous = 0;
      amend((each) => {
        const stamp = Date.parse(each.stamp);
        const age = Math.max(0, clock.deviceNow() - each.deviceTime);
        previous = stamp > now ? Math.max(previous + 1, now - age) : stamp;
        return previous === stamp ? each : { ...each, stamp: new Date(previous).toISOString() };
      });
    },
    drop(commands) {
      const ids = new Set(commands.map(({ id }) => id));
      for (const id of ids) shelf.remove(id);
      publish(state.unsent.filter(({ id }) => !ids.has(id)));
      for (const { photo } of commands) if (photo) photos.discard(photo);
    },
  };
}
