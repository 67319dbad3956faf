import { isDeepStrictEqual } from 'node:util';
import { schoolYearStart } from '@ymd/core/calendar/days';
import { dayOf, instantAt } from '@ymd/core/calendar/zones';
import { conflict } from '@ymd/core/contract/refusal';
import { BLANKS } from '@ymd/core/imports/plan';
import { byId } from '@ymd/core/memo';
import type { StoredMark } from '../../db/attendance';
import { chunks } from '../../db/database';
import type { Stamps } from '../../db/merge';
import type { Store } from '../../db/store';
import { stepsOf } from '../../db/tally';
import { takeTurnsInWrite } from '../../turns';
import type { Actor, Server } from '../context';
import { rewriteMarks } from './apply';
import { laterWork } from './laterWork';
import { discardHeldBack } from './shortWrites';
import { FILLED_KINDS, summaryOf, type Trace, traceOf } from './trace';

const REASONS_SHOWN = 3;
/** Deleting a record also deletes its links, so a few at a time keep each statement short. */
const DELETE_AT_ONCE = 20;

/** Filling a grade or school filled it on that school year's marks too. */
async function blankedMarks(
  store: Store,
  studentId: string,
  fields: string[],
  importedAt: string,
): Promise<StoredMark[]> {
  const blanks = {
    ...(fields.includes('grade') && { grade: null }),
    ...(fields.includes('schoolId') && { schoolSeat: null }),
  };
  if (Object.keys(blanks).length === 0) return [];
  const { timeZone } = store.ministry;
  const marks = await store.attendance.ofPerson(
    studentId,
    instantAt(schoolYearStart(dayOf(importedAt, timeZone)), '00:00', timeZone),
  );
  return marks.map(({ mark }) => ({ ...mark, ...blanks }));
}

const lastEdit = (edits: Stamps, field: string): unknown => [edits[field], stepsOf(edits, field)];

/** A field that someone has edited since keeps their value. */
async function emptyFills(store: Store, trace: Trace, importedAt: string): Promise<void> {
  const pause = takeTurnsInWrite();
  const emptied: [id: string, fields: string[]][] = [];
  for (const kind of FILLED_KINDS) {
    const filled = trace.filled[kind];
    for (const [id, edits] of await store.bulk.editsOf(kind, Object.keys(filled))) {
      const { fields: all = [], edits: then = {} } = filled[id] ?? {};
      const fields = all.filter((field) => isDeepStrictEqual(lastEdit(edits, field), lastEdit(then, field)));
      await store.bulk.fill(
        kind,
        id,
        Object.fromEntries(fields.map((field) => [field, BLANKS[field] ?? null])),
      );
      emptied.push([id, fields]);
      await pause();
    }
  }
  await rewriteMarks(store, emptied, ([id, fields]) => blankedMarks(store, id, fields, importedAt));
}

/** From events that were there before. A mark that someone has made again since is theirs, and stays. */
async function eraseMarks(store: Store, trace: Trace, importedAt: string): Promise<void> {
  const pause = takeTurnsInWrite();
  const events = byId((await store.snapshot()).gatherings);
  const added = new Set([...trace.added.events, ...trace.added.students]);
  for (const [eventId, seats] of Object.entries(trace.marks)) {
    if (added.has(eventId) || !events.has(eventId)) continue;
    const imported = new Set<number | null>(seats);
    const marks = (await store.attendance.ofEvent(eventId)).filter(
      ({ personId, seat, present, stamp }) =>
        added.has(personId) || (imported.has(seat) && present && stamp === Date.parse(importedAt)),
    );
    await store.attendance.erase(eventId, marks);
    await pause();
  }
}

async function unlink(store: Store, { links, added }: Trace): Promise<void> {
  const { students, parents } = await store.snapshot();
  const gone = new Set([...added.parents, ...added.students]);
  const stays = (id: string, records: readonly { id: string }[]): boolean =>
    !gone.has(id) && byId(records).has(id);
  const between = links.filter(
    ({ parentId, studentId }) => stays(parentId, parents) && stays(studentId, students),
  );
  await store.parentLinks.change(between.map((link) => ({ ...link, present: false })));
}

/** Takes away what an import added and empties what it filled, or refuses and says what depends on it. */
async function undoImport(actor: Actor, store: Store, id: string): Promise<void> {
  const record = await store.imports.get(id);
  const trace = traceOf(record);
  const reasons = await laterWork(store, id, trace);
  if (reasons.length > 0) {
    const more = reasons.length > REASONS_SHOWN ? `; and ${reasons.length - REASONS_SHOWN} more` : '';
    throw conflict(
      'import_in_use',
      `This import cannot be undone, because later work depends on it: ${reasons.slice(0, REASONS_SHOWN).join('; ')}${more}.`,
    );
  }
  await unlink(store, trace);
  await eraseMarks(store, trace, record.createdAt);
  await emptyFills(store, trace, record.createdAt);
  await store.bulk.heldBack.withdraw([...(await store.bulk.editsOf('events', trace.added.events)).keys()]);
  const pause = takeTurnsInWrite();
  for (const kind of ['parents', 'students', 'series', 'schools'] as const) {
    // One that was merged away since has a tombstone that points to its survivor, which must stay.
    const ids = [...(await store.bulk.editsOf(kind, trace.added[kind])).keys()];
    for (const chunk of chunks(ids, DELETE_AT_ONCE)) {
      await store[kind].removeMany(chunk);
      await pause();
    }
  }
  await store.imports.remove(id);
  await store.audit(actor.id, 'importUndone', id, summaryOf(record).created);
}

interface Undoing {
  actor: Actor;
  store: Store;
  afterCommit: (work: () => Promise<void>) => void;
}

/** The marks are deleted once the undo has committed. Should that fail, nobody sees them, and the next import does it. */
export function prepareUndo(server: Server, reading: Store, id: string): (call: Undoing) => Promise<void> {
  return async ({ actor, store, afterCommit }) => {
    await undoImport(actor, store, id);
    afterCommit(async () => {
      await discardHeldBack(server, reading).catch((error) =>
        server.logFailure(error, 'deleting an undone import’s marks'),
      );
    });
  };
}
