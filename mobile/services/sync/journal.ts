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
  now: () => number;
  newId: () => string;
  onChange: (state: QueueState) => void;
  photos: { part(photo: string): Blob; discard(photo: string): void };
}

/** The unsent writes, in memory and on disk. Each has its own key, so two tabs cannot overwrite each other. */
export interface Journal {
  state(): QueueState;
  /** Stores all of the writes or, throwing `NotSaved`, none. */
  add(writes: readonly Write[]): void;
  setRefusal(commands: readonly Command[], refusal: Command['refusal']): void;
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

export function openJournal({ shelf, now, newId, onChange, photos }: JournalParts): Journal {
  // What cannot be read stays on the shelf for a version that can.
  const stored = shelf.keys().flatMap((key) => readCommand(shelf.get(key)) ?? []);
  let state = stateOf(stored.sort((a, b) => Date.parse(a.stamp) - Date.parse(b.stamp)));
  let lastStamp = 0;
  const publish = (unsent: readonly Command[]): void => onChange((state = stateOf(unsent)));
  const store = (command: Command): void => shelf.set(command.id, JSON.stringify(command));

  function firstFreeStamp(): number {
    const time = now();
    const newest = state.unsent.at(-1);
    const recent = lastStamp - time < SMALL_CORRECTION_MS ? lastStamp : 0;
    return Math.max(time, recent + 1, newest ? Date.parse(newest.stamp) + 1 : 0);
  }

  onChange(state);
  return {
    state: () => state,
    add(writes) {
      const first = firstFreeStamp();
      const added = writes.flatMap(oneByOne).map((write, index): Command => {
        // Through JSON, so that it is the same before and after a restart: undefined fields are gone.
        const content: Write = JSON.parse(JSON.stringify(write));
        return { ...content, version: 1, id: newId(), stamp: new Date(first + index).toISOString() };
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
      const unsent = state.unsent.map((each) => (ids.has(each.id) ? { ...each, refusal } : each));
      try {
        unsent.filter(({ id }) => ids.has(id)).forEach(store);
      } catch {
        // The write itself is still on disk. After a restart it is sent, and refused, again.
      }
      publish(unsent);
    },
    drop(commands) {
      const ids = new Set(commands.map(({ id }) => id));
      for (const id of ids) shelf.remove(id);
      publish(state.unsent.filter(({ id }) => !ids.has(id)));
      for (const { photo } of commands) if (photo) photos.discard(photo);
    },
  };
}
