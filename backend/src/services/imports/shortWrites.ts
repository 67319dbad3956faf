import type { NewMarks } from '@ymd/core/imports/newMarks';
import type { ImportPlan, NewEvent } from '@ymd/core/imports/plan';
import type { Store } from '../../db/store';
import { takeTurns } from '../../turns';
import type { Actor, Server } from '../context';

/** About as long as another write should have to wait. One event is never split. */
const MARKS_A_WRITE = 1000;
/** An event's own rows cost about as much as this many marks. */
const MARKS_AN_EVENT = 30;

/** The events of the imports under way in this process. */
const awaited = new Set<string>();

/** Works through events in transactions short enough to let other writes in between, and gives how many it made. */
async function inShortWrites<Event>(
  server: Server,
  ministryId: string,
  marksAt: ReadonlyMap<Event, number>,
  work: (store: Store, event: Event) => Promise<void>,
): Promise<number> {
  const left = [...marksAt].reverse();
  const pause = takeTurns();
  let writes = 0;
  for (; left.length > 0; writes++) {
    await server.stores.write(ministryId, async (store) => {
      for (let marks = 0; marks < MARKS_A_WRITE && left.length > 0;) {
        const [event, size] = left.pop() as [Event, number];
        await work(store, event);
        marks += size + MARKS_AN_EVENT;
      }
    });
    await pause();
  }
  return writes;
}

/** Writes a plan's new events and their marks where nobody sees them. Gives how many writes it made. */
export function writeAhead(
  server: Server,
  actor: Actor,
  { plan, marks }: { plan: ImportPlan; marks: NewMarks },
): Promise<number> {
  const marksAt = new Map<NewEvent, number>();
  for (const event of plan.events) {
    const roll = marks.rolls.get(event.id);
    if (roll) marksAt.set(event, roll.seats.length);
  }
  return inShortWrites(server, actor.ministryId, marksAt, (store, event) =>
    store.bulk.holdBack(event, marks, actor.id),
  );
}

/** Deletes the ministry's events that nobody sees or waits for. `reading` must not be in a write. Gives how many writes it made. */
export async function discardHeldBack(server: Server, reading: Store): Promise<number> {
  const left = [...(await reading.bulk.heldBack.sizes())].filter(([id]) => !awaited.has(id));
  return inShortWrites(server, reading.ministry.id, new Map(left), (store, id) =>
    store.bulk.heldBack.discard(id),
  );
}

/** Spares a plan's events until the function given back is called. Another process may still discard them, which only costs time. */
export function spare({ events }: ImportPlan): () => void {
  for (const { id } of events) awaited.add(id);
  return () => events.forEach(({ id }) => awaited.delete(id));
}
