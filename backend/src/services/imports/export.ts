import { Readable } from 'node:stream';
import { attendanceFiles } from '@ymd/core/imports/exportAttendance';
import { recordFiles } from '@ymd/core/imports/exportRecords';
import { rosterFile } from '@ymd/core/imports/exportRoster';
import { exportFileName } from '@ymd/core/reports/fileName';
import type { Store } from '../../db/store';
import type { Actor, Server } from '../context';
import { Download } from '../download';
import { listMoments } from '../moments';
import { type ZipPiece, zipped } from './zip';

async function* pieces(actor: Actor, store: Store): AsyncGenerator<ZipPiece> {
  const snapshot = await store.snapshot();
  yield* rosterFile(snapshot);
  yield* attendanceFiles(snapshot);
  yield* recordFiles(snapshot, store.today, {
    staffPresent: (eventId) => store.bulk.staffPresent(eventId),
    moments: (await listMoments(actor, store)).items,
    templates: await store.templates.all(),
    layouts: await store.layouts.all(),
    auditLog: await store.auditEntries.all(),
  });
  for (const { id, photoKey } of snapshot.students) {
    const jpeg = photoKey && (await store.photos.find(photoKey));
    if (jpeg) yield [`photos/${id}.jpg`, jpeg];
  }
}

export async function exportMinistry(server: Server, actor: Actor, store: Store): Promise<Download> {
  await server.stores.write(actor.ministryId, (writing) => writing.audit(actor.id, 'export'));
  const stream = Readable.from(zipped(pieces(actor, store), store.now), { objectMode: false });
  return new Download('application/zip', stream, exportFileName(store.ministry.name, store.today, 'zip'));
}
