import type { NewMarks } from '@ymd/core/imports/newMarks';
import type { ImportPlan } from '@ymd/core/imports/plan';
import { byId } from '@ymd/core/memo';
import type { StoredMark } from '../../db/attendance';
import { chunks } from '../../db/database';
import type { StudentRecord } from '../../db/kinds';
import type { Store } from '../../db/store';
import { takeTurnsInWrite } from '../../turns';
import { correctedMarks } from '../attendance';
import type { Actor } from '../context';
import { ADDED_KINDS, type FilledKind, type Trace } from './trace';

const RECORDS_AT_ONCE = 25;

async function inTurns<Item>(
  items: readonly Item[],
  write: (some: Item[]) => Promise<unknown>,
): Promise<void> {
  const pause = takeTurnsInWrite();
  for (const chunk of chunks(items, RECORDS_AT_ONCE)) {
    await write(chunk);
    await pause();
  }
}

/** Rewrites many students' marks, some students at a time: one at a time would rewrite each roll once for each. */
export function rewriteMarks<Student>(
  store: Store,
  students: readonly Student[],
  marksOf: (student: Student) => Promise<StoredMark[]>,
): Promise<void> {
  return inTurns(students, async (some) => {
    const marks: StoredMark[] = [];
    for (const student of some) marks.push(...(await marksOf(student)));
    await store.attendance.rewrite(marks);
  });
}

async function fill(store: Store, plan: ImportPlan, kind: FilledKind): Promise<Trace['filled'][FilledKind]> {
  const pause = takeTurnsInWrite();
  const filled: Trace['filled'][FilledKind] = {};
  for (const [id, edits] of await store.bulk.editsOf(kind, [...plan.fills[kind].keys()])) {
    const values = plan.fills[kind].get(id) ?? {};
    await store.bulk.fill(kind, id, values);
    filled[id] = { fields: Object.keys(values), edits };
    await pause();
  }
  return filled;
}

/**
 * Writes a plan in the store's transaction, so all of it lands or none, and gives what Undo needs.
 * The events of `heldBack` are there already with their marks, and only have to be shown.
 */
export async function applyPlan(
  actor: Actor,
  store: Store,
  plan: ImportPlan,
  marks: NewMarks,
  heldBack: ReadonlySet<string>,
): Promise<Trace> {
  const pause = takeTurnsInWrite();
  const before = byId((await store.snapshot()).students);
  await inTurns(plan.schools, (some) => store.schools.createMany(some));
  await inTurns(plan.series, (some) => store.series.createMany(some));
  await inTurns(plan.students, (some) => store.students.createMany(some));
  await inTurns(plan.parents, (some) => store.parents.createMany(some));
  await inTurns(plan.links, (some) =>
    store.parentLinks.put(some.map((link) => ({ ...link, present: true, stamp: store.now, stamped: false }))),
  );
  await inTurns(plan.events, async (some) => {
    await store.events.createMany(some.filter(({ id }) => !heldBack.has(id)));
    for (const event of some) if (heldBack.has(event.id)) await store.bulk.heldBack.release(event);
  });

  const filled = {
    students: await fill(store, plan, 'students'),
    parents: await fill(store, plan, 'parents'),
    events: await fill(store, plan, 'events'),
  };
  await rewriteMarks(store, [...plan.fills.students], ([id, values]) => {
    const student = before.get(id) as StudentRecord;
    return correctedMarks(store, student, { ...student, ...values });
  });

  const seats: Trace['marks'] = {};
  for (const [eventId, roll] of marks.rolls) {
    if (!heldBack.has(eventId)) await store.bulk.addMarks(eventId, marks, actor.id);
    seats[eventId] = Array.from(roll.seats);
    await pause();
  }

  const added = Object.fromEntries(
    ADDED_KINDS.map((kind) => [kind, plan[kind].map(({ id }) => id)]),
  ) as Trace['added'];
  return { added, links: plan.links, marks: seats, filled, sourceIds: Object.fromEntries(plan.sourceIds) };
}
