import type { FileColumns, ImportResult, PastImport } from '@ymd/core/contract/imports';
import type { ImportKind } from '@ymd/core/imports/fields';
import { planHistory } from '@ymd/core/imports/historyPlan';
import { needsYear, readHistory } from '@ymd/core/imports/historyRows';
import { emptyPlan, reviewOf } from '@ymd/core/imports/plan';
import { planRoster } from '@ymd/core/imports/rosterPlan';
import { readRoster } from '@ymd/core/imports/rosterRows';
import { Findings } from '@ymd/core/imports/findings';
import type { Setting } from '@ymd/core/imports/rowReader';
import type { Store } from '../../db/store';
import { takeTurns } from '../../turns';
import type { Body } from '../context';
import { type Asking, type Finish, prepareImport } from './run';
import { type OpenedFile, openFile } from './sheets';
import { summaryOf } from './trace';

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

export async function prepareRoster(
  asking: Asking,
  bytes: Buffer,
  body: Body<'imports.roster'>,
): Promise<Finish> {
  const opened = await openFile('roster', bytes, body);
  const file = await readRoster(opened.table, { ...settingOf(asking.store), dateOrder: body.dateOrder });
  return prepareImport(asking, {
    ...file,
    kind: 'roster',
    columns: described(opened, file.findings),
    plan: (context, findings) => planRoster({ ...file, findings }, context, body),
  });
}

export async function prepareHistory(
  asking: Asking,
  bytes: Buffer,
  body: Body<'imports.attendance'>,
): Promise<Finish> {
  const opened = await openFile('attendance', bytes, body);
  const { dateOrder, firstYear } = body;
  const file = await readHistory(opened.table, { ...settingOf(asking.store), dateOrder, firstYear });
  return prepareImport(asking, {
    ...file,
    kind: 'attendance',
    columns: described(opened, file.findings),
    plan: (context, findings) => planHistory({ ...file, findings }, context, body),
  });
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
