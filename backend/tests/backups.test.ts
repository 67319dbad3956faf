import {
  chmodSync,
  copyFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statfsSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { backup, restore } from '../src/cli/backups';
import { versionOfFile } from '../src/db/backupFile';
import { makeDailyBackup } from '../src/db/dailyBackups';
import { databaseFile } from '../src/db/dataFolder';
import { MIGRATIONS } from '../src/db/migrate';
import type { DatabaseSettings } from '../src/db/open';
import { signIn, signUp } from '../testing/client';
import { runCommand } from '../testing/command';
import { EXAMPLE_NOW, startServer } from '../testing/server';
import {
  alter,
  contentsOf,
  emptyPlace,
  ENGINE,
  ENGINES,
  FIXTURE,
  opened,
  processAt,
  serveAt,
} from './places';
import { addStudent } from './support';

const contents = (settings: DatabaseSettings) => opened(settings, contentsOf);
const modeOf = (path: string) => statSync(path).mode & 0o777;

describe.each(ENGINES)('on %s', (engine) => {
  it.each(ENGINES)('restores every table of a serving database into %s', async (into) => {
    const [from, to] = [await emptyPlace(engine), await emptyPlace(into)];
    await restore(from, FIXTURE);
    const api = await serveAt(from);
    await addStudent(await api.signUp());
    await backup(from, from.file);
    // As after a first start, which leaves a secret behind.
    await (await startServer({ env: to.env })).close();
    await restore(to, from.file);

    const [before, after] = [await contents(from), await contents(to)];
    expect(after.tables).toEqual(before.tables);
    expect([after.tables.attendance.length, after.tables.photos.length]).toEqual([240, 1]);
    expect(new Set([...before.epochs, ...after.epochs]).size).toBe(4);
    expect(modeOf(from.file)).toBe(0o600);
    expect(readdirSync(from.dataDir).filter((name) => name.startsWith('saved'))).toEqual(['saved.sqlite']);
  });

  it('backs up one moment while writes go on', async () => {
    const place = await emptyPlace(engine);
    const admin = await (await serveAt(place)).signUp();
    await addStudent(admin);
    let done = false;
    const saving = backup(place, place.file).finally(() => (done = true));
    while (!done) await addStudent(admin);
    await saving;
    const saved = new Sqlite(place.file, { readonly: true });
    const level = saved.prepare('select revision - (select max(rev) from students) from ministries');
    expect(level.pluck().all()).toEqual([0]);
    saved.close();
  });

  it('replaces neither a file nor a ministry, and backs up nothing that is not there', async () => {
    const place = await emptyPlace(engine);
    await expect(backup(place, place.file)).rejects.toThrow('nothing to back up');
    expect(readdirSync(place.dataDir)).toEqual([]);
    await (await serveAt(place)).signUp();
    const before = await contents(place);
    writeFileSync(place.file, 'precious');
    await expect(backup(place, place.file)).rejects.toThrow('already exists');
    await expect(restore(place, FIXTURE)).rejects.toThrow('already holds a ministry');
    expect(readFileSync(place.file, 'utf8')).toBe('precious');
    expect(await contents(place)).toEqual(before);
  });

  it('restores nothing from a missing, foreign, damaged or newer file', async () => {
    const place = await emptyPlace(engine);
    const before = await contents(place);
    await expect(restore(place, place.file)).rejects.toThrow('does not exist');
    for (const bytes of ['', 'name,grade\n'.repeat(99), readFileSync(FIXTURE).subarray(0, 100_000)]) {
      writeFileSync(place.file, bytes);
      await expect(restore(place, place.file)).rejects.toThrow('not a backup');
    }
    copyFileSync(FIXTURE, place.file);
    alter(place.file, 'pragma foreign_keys = off; delete from events');
    await expect(restore(place, place.file)).rejects.toThrow(/foreign key/i);
    alter(
      place.file,
      `insert into migrations values ${MIGRATIONS.map((_, index) => `(${index + 2})`).join(', ')}`,
    );
    await expect(restore(place, place.file)).rejects.toThrow('newer version');
    expect(await contents(place)).toEqual(before);
  });
});

describe('the data folder', () => {
  it('is closed to others, and synced in full at each open', async () => {
    const place = await emptyPlace();
    const file = databaseFile(place.dataDir);
    for (let round = 0; round < 2; round++) {
      await opened(place, async (database) => {
        const { rows } = await database.write((queries) =>
          sql`select * from pragma_synchronous`.execute(queries),
        );
        expect(rows).toEqual([{ synchronous: 2 }]);
        expect([place.dataDir, file, `${file}-wal`, `${file}-shm`].map(modeOf)).toEqual([
          0o700, 0o600, 0o600, 0o600,
        ]);
      });
      for (const path of [place.dataDir, file]) chmodSync(path, 0o755);
    }
  });
});

it('moves a serving SQLite database to a fresh server with the commands, and backs up daily unasked', async () => {
  const [from, to] = [await emptyPlace(), await emptyPlace(ENGINE)];
  const serving = await processAt(from);
  const admin = await signUp(serving.url);
  const student = await addStudent(admin);
  await runCommand(['backup', from.file], from.env);
  await runCommand(['restore', from.file], to.env);
  const moved = await signIn((await serveAt(to)).url, admin.staff.email);
  expect((await moved.call('students.list')).items).toEqual([student]);

  await serving.stop();
  const folder = join(from.dataDir, 'backups');
  const [daily] = readdirSync(folder);
  expect(daily).toMatch(/^daily-.{10}\.sqlite$/);
  expect([folder, join(folder, daily)].map(modeOf)).toEqual([0o700, 0o600]);
});

describe('daily backups', () => {
  const NOW = Date.parse(EXAMPLE_NOW);
  const TODAY = 'daily-2026-10-14.sqlite';
  const OLD = Array.from({ length: 15 }, (_, index) => `daily-2026-09-${index + 10}.sqlite`);

  async function withOldBackups() {
    const place = await emptyPlace();
    const folder = join(place.dataDir, 'backups');
    await restore(place, FIXTURE);
    mkdirSync(folder);
    for (const name of [...OLD, 'mine.sqlite']) writeFileSync(join(folder, name), 'precious');
    return { ...place, folder, listing: () => readdirSync(folder).sort() };
  }

  it('number 14, and what a crash left is not one of them', async () => {
    const { dataDir, folder, listing } = await withOldBackups();
    for (const name of [OLD[0], 'before-upgrade-1.sqlite']) mkdirSync(join(folder, `${name}.unfinished-abc`));
    writeFileSync(join(folder, TODAY), '');
    for (const time of [NOW, NOW + 3_600_000]) await makeDailyBackup(dataDir, time);
    expect(listing()).toEqual([...OLD.slice(2), TODAY, 'mine.sqlite']);
    expect(versionOfFile(join(folder, TODAY))).toBe(MIGRATIONS.length);
  });

  it('all stay when the database is damaged', async () => {
    const { dataDir, listing } = await withOldBackups();
    truncateSync(databaseFile(dataDir), 100_000);
    await expect(makeDailyBackup(dataDir, NOW)).rejects.toMatchObject({ code: 'SQLITE_CORRUPT' });
    expect(listing()).toEqual([...OLD, 'mine.sqlite']);
  });

  it('do not take the room that the database needs', async () => {
    const { dataDir, folder, listing } = await withOldBackups();
    const { bavail, bsize } = statfsSync(folder);
    // The file grows by a hole, which takes no room.
    truncateSync(databaseFile(dataDir), (bavail + 2 ** 18) * bsize);
    await expect(makeDailyBackup(dataDir, NOW)).rejects.toMatchObject({ code: 'ENOSPC' });
    expect(listing()).toEqual([...OLD, 'mine.sqlite']);
  });
});
