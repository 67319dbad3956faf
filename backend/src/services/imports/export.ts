import { Readable } from 'node:stream';
import type { Snapshot } from '@ymd/core/attendance/snapshot';
import { attendanceFiles, rosterCsv } from '@ymd/core/imports/exportRoster';
import { type OtherRecords, recordFiles } from '@ymd/core/imports/exportRecords';
import { exportFileName } from '@ymd/core/reports/fileName';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { Store } from '../../db/store';
import { takeTurns } from '../../turns';
import type { Actor, Server } from '../context';
import { Download } from '../download';
import { listMoments } from '../moments';

/** Pieces that follow each other under one name make one file. */
type Piece = [name: string, content: string | Buffer];

async function otherRecords(actor: Actor, store: Store, { gatherings }: Snapshot): Promise<OtherRecords> {
  const pause = takeTurns();
  const staffMarks: OtherRecords['staffMarks'] = [];
  for (const event of gatherings) {
    const marks = event.roll.staff > 0 ? await store.attendance.list(event.id) : [];
    for (const { personId, personType, present } of marks)
      if (present && personType === 'staff') staffMarks.push({ event, staffId: personId });
    await pause();
  }
  return {
    staffMarks,
    moments: (await listMoments(actor, store)).items,
    templates: await store.templates.all(),
    layouts: await store.layouts.all(),
    auditLog: await store.auditEntries.all(),
  };
}

async function* pieces(actor: Actor, store: Store): AsyncGenerator<Piece> {
  const snapshot = await store.snapshot();
  yield ['roster.csv', rosterCsv(snapshot)];
  yield* attendanceFiles(snapshot);
  yield* recordFiles(snapshot, await otherRecords(actor, store, snapshot), store.today);
  for (const { id, photoKey } of snapshot.students) {
    const jpeg = photoKey && (await store.photos.find(photoKey));
    if (jpeg) yield [`photos/${id}.jpg`, jpeg];
  }
}

/** Makes the zip only as fast as it is read, so that memory holds one piece at a time. */
async function* zipped(source: AsyncIterable<Piece>, mtime: number): AsyncGenerator<Uint8Array> {
  const pause = takeTurns();
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  let file: ZipDeflate | ZipPassThrough | undefined;
  for await (const [name, content] of source) {
    if (file?.filename !== name) {
      file?.push(new Uint8Array(), true);
      file = typeof content === 'string' ? new ZipDeflate(name, { level: 3 }) : new ZipPassThrough(name);
      file.mtime = mtime;
      zip.add(file);
    }
    file.push(typeof content === 'string' ? strToU8(content) : content);
    yield* ready.splice(0);
    await pause();
  }
  file?.push(new Uint8Array(), true);
  zip.end();
  yield* ready;
}

export async function exportMinistry(server: Server, actor: Actor, store: Store): Promise<Download> {
  await server.stores.write(actor.ministryId, (writing) => writing.audit(actor.id, 'export'));
  const stream = Readable.from(zipped(pieces(actor, store), store.now), { objectMode: false });
  return new Download('application/zip', stream, exportFileName(store.ministry.name, store.today, 'zip'));
}
