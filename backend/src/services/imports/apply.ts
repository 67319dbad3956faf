import type { ImportPlan } from '@ymd/core/imports/plan';
import { byId } from '@ymd/core/memo';
import { chunks } from '../../db/database';
import type { EventRecord, Stored, StudentRecord } from '../../db/kinds';
import type { NewRecord, RecordTable } from '../../db/records';
import type { Store } from '../../db/store';
import { takeTurns } from '../../turns';
import { correctRecentMarks, studentMarker } from '../attendance';
import type { Actor } from '../context';
import { ADDED_KINDS, type FilledKind, type Trace } from './trace';

/** Writes a plan in the store's transaction, so all of it lands or none, and gives what Undo needs. */
export async function applyPlan(actor: Actor, store: Store, plan: ImportPlan): Promise<Trace> {
  const pause = takeTurns();
  const before = await store.snapshot();

  async function add<Item extends Stored>(
    table: RecordTable<Item>,
    records: readonly NewRecord<Item>[],
  ): Promise<Item[]> {
    const made: Item[] = [];
    for (const chunk of chunks(records)) {
      made.push(...(await table.createMany(chunk)));
      await pause();
    }
    return made;
  }
  async function fill(kind: FilledKind): Promise<Trace['filled'][FilledKind]> {
    const filled: Trace['filled'][FilledKind] = {};
    for (const [id, edits] of await store.bulk.editsOf(kind, [...plan.fills[kind].keys()])) {
      const values = plan.fills[kind].get(id) ?? {};
      await store.bulk.fill(kind, id, values);
      filled[id] = { fields: Object.keys(values), edits };
      await pause();
    }
    return filled;
  }

  const schools = byId([...before.schools, ...(await add(store.schools, plan.schools))]);
  await add(store.series, plan.series);
  const students = byId([...before.students, ...(await add(store.students, plan.students))]);
  await add(store.parents, plan.parents);
  const events = byId([...before.gatherings, ...(await add(store.events, plan.events))]);
  for (const links of chunks(plan.links)) {
    await store.parentLinks.put(
      links.map((link) => ({ ...link, present: true, stamp: store.now, stamped: false })),
    );
    await pause();
  }

  const filled = {
    students: await fill('students'),
    parents: await fill('parents'),
    events: await fill('events'),
  };
  for (const [id, values] of plan.fills.students) {
    const student = students.get(id) as StudentRecord;
    await correctRecentMarks(store, student, { ...student, ...values });
    await pause();
  }

  const markPresent = store.bulk.newMarkWriter();
  const marks: Trace['marks'] = {};
  for (const [eventId, studentIds] of plan.marks) {
    const marker = studentMarker(actor, store, events.get(eventId) as EventRecord, schools);
    // In the order of the table's key, so that its pages fill one after another.
    const present = studentIds.sort().map((id) => students.get(id) as StudentRecord);
    await markPresent(eventId, present.map(marker));
    await pause();
    marks[eventId] = present.map(({ seat }) => seat);
  }

  const added = Object.fromEntries(
    ADDED_KINDS.map((kind) => [kind, plan[kind].map(({ id }) => id)]),
  ) as Trace['added'];
  return { added, links: plan.links, marks, filled, sourceIds: Object.fromEntries(plan.sourceIds) };
}
