import { randomUUID } from 'node:crypto';
import type { FileColumns, ImportResult, OrderRead, PastImport } from '@ymd/core/contract/imports';
import type { ImportKind } from '@ymd/core/imports/fields';
import { type HistoryContext, planHistory } from '@ymd/core/imports/historyPlan';
import { needsYear, readHistory } from '@ymd/core/imports/historyRows';
import { emptyPlan, type ImportPlan, reviewOf } from '@ymd/core/imports/plan';
import { planRoster } from '@ymd/core/imports/rosterPlan';
import { readRoster } from '@ymd/core/imports/rosterRows';
import { Findings, type Setting } from '@ymd/core/imports/rowReader';
import type { Store } from '../../db/store';
import { takeTurns } from '../../turns';
import type { Actor, Body } from '../context';
import { applyPlan } from './apply';
import { type OpenedFile, openFile } from './sheets';
import { type Summary, summaryOf, traceOf } from './trace';

/** A file that has been read. Reading is the slow part and needs no lock; planning needs the ministry to stand still. */
interface ReadFile {
  kind: ImportKind;
  columns: ImportResult['columns'];
  findings: Findings;
  dateOrder: OrderRead | null;
  plan: (context: HistoryContext) => Promise<ImportPlan>;
}

function settingOf({ today, ministry: { region, timeZone } }: Store): Setting {
  return { today, region, timeZone, pause: takeTurns() };
}

export async function describeFile(
  store: Store,
  bytes: Buffer,
  body: Body<'imports.columns'>,
): Promise<FileColumns> {
  const { table, sheet, sheets } = await openFile(body.kind, bytes, body);
  return {
    columns: table.describe(),
    rows: table.rows.length,
    sheet,
    sheets,
    needsYear: needsYear(table, settingOf(store)),
  };
}

/** Notes what of the file as a whole was not read. */
function described({ table, sheet, sheets }: OpenedFile, { notes }: Findings): ImportResult['columns'] {
  const others = sheets.filter((name) => name !== sheet).map((name) => `“${name}”`);
  if (others.length > 0) notes.add(`Only the sheet “${sheet}” was read, not ${others.join(', ')}.`);
  if (table.rowsAbove > 0)
    notes.add(`The headings are in row ${table.headingRow}. What is above them was not read.`);
  const columns = table.describe();
  for (const { header, field, position } of columns)
    if (header && !field && columns.some((other) => other.field && other.header === header))
      notes.add(`More than one column is headed “${header}”. Column ${position} was not read.`);
  return columns;
}

export async function readRosterFile(
  store: Store,
  bytes: Buffer,
  body: Body<'imports.roster'>,
): Promise<ReadFile> {
  const opened = await openFile('roster', bytes, body);
  const file = await readRoster(opened.table, { ...settingOf(store), dateOrder: body.dateOrder });
  return {
    ...file,
    kind: 'roster',
    columns: described(opened, file.findings),
    plan: (context) => planRoster(file, context, body),
  };
}

export async function readHistoryFile(
  store: Store,
  bytes: Buffer,
  body: Body<'imports.attendance'>,
): Promise<ReadFile> {
  const opened = await openFile('attendance', bytes, body);
  const file = await readHistory(opened.table, {
    ...settingOf(store),
    dateOrder: body.dateOrder,
    firstYear: body.firstYear,
  });
  return {
    ...file,
    kind: 'attendance',
    columns: described(opened, file.findings),
    plan: (context) => planHistory(file, context, body),
  };
}

/** A dry run plans exactly as the import does, and writes nothing. */
export async function runImport(
  actor: Actor,
  store: Store,
  file: ReadFile,
  dryRun = false,
): Promise<ImportResult> {
  const { kind, columns, dateOrder } = file;
  const plan = await file.plan({
    ...settingOf(store),
    snapshot: await store.snapshot(),
    sourceIds: new Map(
      (await store.imports.all()).flatMap((record) => Object.entries(traceOf(record).sourceIds)),
    ),
    newId: randomUUID,
    markedAbsent: async (eventId) =>
      new Set(
        (await store.attendance.list(eventId)).flatMap(({ personId, present }) => (present ? [] : personId)),
      ),
  });
  const review = reviewOf(plan, file.findings);
  if (dryRun) return { id: null, ...review, columns, dateOrder };

  const { created, matchedStudents, filled, linked } = review;
  const summary: Summary = { created, matchedStudents, filled, linked };
  const { id } = await store.imports.create({
    staffId: actor.id,
    kind,
    summary,
    undo: await applyPlan(actor, store, plan),
  });
  await store.audit(actor.id, 'import', id, created);
  return { id, ...review, columns, dateOrder };
}

/** An import's counts. Its lists quoted the file, so they were not kept. */
export async function getImport(store: Store, id: string): Promise<ImportResult> {
  const summary = summaryOf(await store.imports.get(id));
  const notes = ['This import is done. Only its counts are kept, not its lists of names and problems.'];
  return { id, ...reviewOf(emptyPlan(), new Findings()), ...summary, notes, columns: [], dateOrder: null };
}

const LISTED = 50;

export async function listImports(store: Store): Promise<{ items: PastImport[] }> {
  const items = (await store.imports.all(LISTED)).map((record) => {
    const { id, kind, createdAt, staffId } = record;
    return { id, kind: kind as ImportKind, createdAt, staffId, created: summaryOf(record).created };
  });
  return { items };
}
