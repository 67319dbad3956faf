import type { SeatedStudent, Snapshot } from '@ymd/core/attendance/snapshot';
import type { Report, ReportOptions } from '@ymd/core/contract/reports';
import { groupMembers } from '@ymd/core/groups/members';
import { byId } from '@ymd/core/memo';
import { CSV_TYPE } from '@ymd/core/reports/csv';
import { exportFileName } from '@ymd/core/reports/fileName';
import { sheetOf } from '@ymd/core/reports/report';
import { sheetCsv } from '@ymd/core/reports/reportCsv';
import { reportJson } from '@ymd/core/reports/reportJson';
import type { Store } from '../db/store';
import type { Actor, Body, Server } from './context';
import { Download } from './download';
import { bytesOf, Written } from './written';

type Answer = Promise<Written<Report> | Download>;

interface Asking {
  actor: Actor;
  store: Store;
  server: Server;
}

/** Tells the admins that names left the app. The app writes its own files, and reports each one here. */
export async function logExport(
  actor: Actor,
  store: Store,
  { groupId, format, rows, columns }: Body<'reports.logExport'>,
): Promise<void> {
  // The group may have been deleted since, but it must be one that this ministry had.
  if (groupId) await store.groups.resolve([groupId], 'groupId');
  await store.audit(actor.id, 'report', groupId, { rows, columns, printed: format === 'print' });
}

async function answer(
  { actor, store, server }: Asking,
  snapshot: Snapshot,
  students: readonly SeatedStudent[],
  options: ReportOptions,
  groupId?: string,
): Answer {
  const sheet = sheetOf(snapshot, students, options, store.today);
  if (options.format !== 'csv') return Written.from(reportJson(sheet));
  const size = { rows: students.length, columns: sheet.columns.length };
  await server.stores.write(actor.ministryId, (writer) =>
    logExport(actor, writer, { groupId, format: 'csv', ...size }),
  );
  const title = byId(snapshot.groups).get(groupId ?? '')?.name ?? 'report';
  return new Download(
    `${CSV_TYPE}; charset=utf-8`,
    await bytesOf(sheetCsv(sheet, store.ministry.region)),
    exportFileName(title, store.today, 'csv'),
  );
}

export async function reportOnGroup(asking: Asking, groupId: string, options: ReportOptions): Answer {
  const { store } = asking;
  await store.groups.get(groupId);
  const snapshot = await store.snapshot();
  return answer(asking, snapshot, groupMembers(snapshot, groupId, store.today), options, groupId);
}

/** A list from the past may name archived students, who stay; merged ones, who become the survivor; and erased ones, who drop out. */
export async function reportOnNames(
  asking: Asking,
  { studentIds, ...options }: Body<'reports.ofNames'>,
): Answer {
  const { store } = asking;
  const snapshot = await store.snapshot();
  const missing = studentIds.filter((id) => !byId(snapshot.students).has(id));
  const wanted = new Set([...studentIds, ...(await store.students.survivors(missing, 'studentIds'))]);
  return answer(
    asking,
    snapshot,
    snapshot.students.filter(({ id }) => wanted.has(id)),
    options,
  );
}
