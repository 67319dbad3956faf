import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { databaseFile } from '../src/db/dataFolder';
import { signUp } from '../testing/client';
import { rideOut } from './crashes/outage';
import { everything, importRoster, lines } from './importSupport';
import { alter, emptyPlace, opened, processAt, serveAt } from './places';
import { addStudent, mark } from './support';

/** No file of the server's may grow past this. The shell counts in blocks of 512 bytes. */
const ROOM = 2 * 1024 * 1024;
const LIMIT = `ulimit -f ${ROOM / 512}`;

it('refuses writes with a 503, goes on reading and recovers, though its log is full too', async () => {
  const place = await emptyPlace();
  const log = join(place.dataDir, 'errors.log');
  writeFileSync(log, Buffer.alloc(ROOM));
  const { url, stop } = await processAt(place, { shell: `${LIMIT}; exec 2>>'${log}'` });
  await opened(place, (database) =>
    rideOut(url, database, async ({ run, adminAt, event }) => {
      await run([url], (status) => status === 200 || status === 201);
      // The smallest write that there is takes what room is left.
      await expect(async () => {
        for (;;) await mark(adminAt(url), event, []);
      }).rejects.toThrow('503');
      await everything(adminAt(url));
      return () => alter(databaseFile(place.dataDir), 'pragma wal_checkpoint(truncate)');
    }),
  );
  expect([await stop(), statSync(log).size]).toEqual([0, ROOM]);
});

it('keeps nothing of an import that runs out of room halfway', async () => {
  const api = await serveAt(await emptyPlace());
  const allowPages = (count: number) =>
    api.database.write((queries) => sql.raw(`pragma max_page_count = ${count}`).execute(queries));
  const admin = await api.signUp();
  const file = lines('Name,School', ...Array.from({ length: 2000 }, (_, row) => `Sam Number${row},Lincoln`));
  const before = await everything(admin);
  await allowPages(1);
  await expect(importRoster(admin, file)).rejects.toThrow('503');
  expect(api.logs.join()).toContain('SQLITE_FULL');
  expect(await everything(admin)).toEqual(before);

  await allowPages(1_000_000);
  expect((await importRoster(admin, file)).created.students).toBe(2000);
  expect((await admin.call('students.list')).items).toHaveLength(2000);
});

it('serves on, and keeps every older backup, when the daily one runs out of room', async () => {
  const place = await emptyPlace();
  await opened(place, ({ write }) =>
    write((queries) => sql`create table ballast as select zeroblob(${ROOM}) as bytes`.execute(queries)),
  );
  const folder = join(place.dataDir, 'backups');
  const old = Array.from({ length: 14 }, (_, index) => `daily-2020-01-${index + 10}.sqlite`);
  mkdirSync(folder);
  for (const name of old) writeFileSync(join(folder, name), name);

  const { url, errors } = await processAt(place, { shell: LIMIT });
  await vi.waitFor(() => expect(errors()).toContain('making the daily backup'), 60_000);
  const left = readdirSync(folder).sort();
  expect(left.map((name) => readFileSync(join(folder, name), 'utf8'))).toEqual(old);
  const admin = await signUp(url);
  const student = await addStudent(admin);
  expect((await admin.call('students.list')).items).toEqual([student]);
});
