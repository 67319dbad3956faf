import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { ImportResult, ImportReview, OrderRead } from '@ymd/core/contract/imports';
import type { ImportKind } from '@ymd/core/imports/fields';
import type { HistoryContext } from '@ymd/core/imports/historyPlan';
import { type NewMarks, newMarks } from '@ymd/core/imports/newMarks';
import { type ImportPlan, reviewOf } from '@ymd/core/imports/plan';
import type { Findings } from '@ymd/core/imports/findings';
import type { Store } from '../../db/store';
import { takeTurns, takeTurnsInWrite } from '../../turns';
import type { Actor, Server } from '../context';
import { applyPlan } from './apply';
import { discardHeldBack, spare, writeAhead } from './shortWrites';
import { type Summary, traceOf } from './trace';

/** A file that has been read, and can be planned against the ministry as often as need be. */
interface ReadFile {
  kind: ImportKind;
  columns: ImportResult['columns'];
  findings: Findings;
  dateOrder: OrderRead | null;
  plan: (context: HistoryContext, findings: Findings) => Promise<ImportPlan>;
}

export interface Asking {
  server: Server;
  actor: Actor;
  store: Store;
  query: { dryRun?: boolean };
  atEnd: (work: () => Promise<unknown>) => void;
}

/** The part of an import that runs in its transaction. */
export type Finish = (call: { store: Store }) => Promise<ImportResult>;

interface Draft {
  plan: ImportPlan;
  marks: NewMarks;
  review: ImportReview;
}

/** `ids` are given out in order and added to, so that a second draft of an unchanged ministry equals the first. */
async function draftOf(
  store: Store,
  file: ReadFile,
  ids: string[],
  pause: HistoryContext['pause'],
): Promise<Draft> {
  let used = 0;
  const context: HistoryContext = {
    today: store.today,
    pause,
    snapshot: await store.snapshot(),
    sourceIds: new Map(
      (await store.imports.all()).flatMap((record) => Object.entries(traceOf(record).sourceIds)),
    ),
    newId: () => (ids[used++] ??= randomUUID()),
    markedAbsent: async (eventId) =>
      new Set(
        (await store.attendance.list(eventId)).flatMap(({ personId, present }) => (present ? [] : personId)),
      ),
  };
  const findings = file.findings.copy();
  const plan = await file.plan(context, findings);
  return { plan, marks: await newMarks(plan, context), review: reviewOf(plan, findings) };
}

/** The events written ahead that are just what the final draft wants. The others are discarded. */
async function keepWhatHolds({ bulk }: Store, early: Draft, { plan, marks }: Draft): Promise<Set<string>> {
  const sameSeats = early.marks.studentIds.every((id, seat) => id === (marks.studentIds[seat] ?? id));
  const wanted = new Set(plan.events.map(({ id }) => id));
  const kept = new Set<string>();
  for (const [id, roll] of await bulk.heldBack.rolls(early.plan.events.map(({ id }) => id))) {
    if (sameSeats && wanted.has(id) && isDeepStrictEqual(roll, marks.rolls.get(id))) kept.add(id);
    else await bulk.heldBack.discard(id);
  }
  return kept;
}

/** Does all that can be done before the import's own transaction. A dry run plans alike, and writes nothing. */
export async function prepareImport(
  { server, actor, store: reading, query, atEnd }: Asking,
  file: ReadFile,
): Promise<Finish> {
  const { kind, columns, dateOrder } = file;
  const ids: string[] = [];
  const early = await draftOf(reading, file, ids, takeTurns());
  if (query.dryRun) return async () => ({ id: null, ...early.review, columns, dateOrder });
  const letGo = spare(early.plan);
  atEnd(() => {
    letGo();
    return discardHeldBack(server, reading);
  });
  // What a killed import left goes first.
  const writes = (await discardHeldBack(server, reading)) + (await writeAhead(server, actor, early));
  const undisturbed = reading.bulk.revision + writes + 1;

  return async ({ store }) => {
    const draft =
      store.bulk.revision === undisturbed ? early : await draftOf(store, file, ids, takeTurnsInWrite());
    const { plan, marks, review } = draft;
    const undo = await applyPlan(actor, store, plan, marks, await keepWhatHolds(store, early, draft));
    const { created, matchedStudents, filled, linked } = review;
    const summary: Summary = { created, matchedStudents, filled, linked };
    const { id } = await store.imports.create({ staffId: actor.id, kind, summary, undo });
    await store.audit(actor.id, 'import', id, created);
    return { id, ...review, columns, dateOrder };
  };
}
