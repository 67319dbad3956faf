import {
  copyFileSync,
  chmodSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { backup, restore } from '../src/cli/backups';
import { versionOfFile } from '../src/db/backupFile';
import { makeDailyBackup } from '../src/db/dailyBackups';
import type { Database } from '../src/db/database';
import { databaseFile } from '../src/db/dataFolder';
import { MIGRATIONS } from '../src/db/migrate';
import { type DatabaseSettings, openDatabase } from '../src/db/open';
import { readSettings } from '../src/settings';
import { signIn } from '../testing/client';
import { createTestDatabase } from '../testing/databases';
import { EXAMPLE_NOW, startServer } from '../testing/server';
import { addStudent, presentAt } from './support';

/** A backup in the first release's format. Every later version must open it, so it never changes. */
const FIXTURE = join(import.meta.dirname, 'fixtures/database-1.sqlite');
const CLUSTERS = { sqlite: null, postgres: process.env.TEST_POSTGRES_URL };
const ENGINES = CLUSTERS.postgres ? (['sqlite', 'postgres'] as const) : (['sqlite'] as const);

async function emptyPlace(engine: keyof typeof CLUSTERS = 'sqlite') {
  const { env, remove } = await createTestDatabase(CLUSTERS[engine]);
  onTestFinished(remove);
  return {
    ...readSettings(env),
    env: { DATABASE_URL: '', ...env },
    file: join(env.DATA_DIR, 'saved.sqlite'),
  };
}

async function serveAt({ env }: { env: Record<string, string> }) {
  const api = await startServer({ env, now: EXAMPLE_NOW });
  onTestFinished(() => api.close());
  return api;
}

async function opened<Result>(settings: DatabaseSettings, work: (database: Database) => Promise<Result>) {
  const database = await openDatabase(settings);
  return work(database).finally(() => database.close());
}

/** Every row of every table, with the epochs apart. */
const contents = (settings: DatabaseSettings) =>
  opened(settings, async ({ reader }) => {
    const tables: Record<string, string[]> = {};
    const epochs: string[] = [];
    for (const { name } of await reader.introspection.getTables()) {
      const rows = await reader.selectFrom(name).selectAll().execute();
      tables[name] = rows.map(({ epoch: _, ...row }) => JSON.stringify(row)).sort();
      epochs.push(...rows.flatMap((row) => row.epoch ?? []));
    }
    return { tables, epochs };
  });

function alter(file: string, statements: string) {
  new Sqlite(file).exec(statements).close();
}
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

  it('serves the first release’s database', async () => {
    const place = await emptyPlace(engine);
    if (engine === 'sqlite') copyFileSync(FIXTURE, databaseFile(place.dataDir));
    else await restore(place, FIXTURE);
    const pastor = await signIn((await serveAt(place)).url, 'pastor@example.org', 'first release fixture');
    const students = (await pastor.call('students.list')).items;
    const events = (await pastor.call('events.list')).items;
    expect([students.length, events.length]).toEqual([20, 12]);
    expect(await presentAt(pastor, events[0])).toHaveLength(20);
    const key = students.find((student) => student.photoKey)!.photoKey!;
    expect((await pastor.send('media.get', { params: { key } })).status).toBe(200);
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

  it('refuses to open a newer database', async () => {
    const place = await emptyPlace(engine);
    await (await openDatabase(place, [...MIGRATIONS, () => []])).close();
    await expect(openDatabase(place)).rejects.toThrow('newer version');
  });
});

describe('the data folder', () => {
  it('is left untouched when its database is newer', async () => {
    const place = await emptyPlace();
    const file = databaseFile(place.dataDir);
    copyFileSync(FIXTURE, file);
    await expect(openDatabase(place, [])).rejects.toThrow('newer version');
    expect(readFileSync(file).equals(readFileSync(FIXTURE))).toBe(true);
  });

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

  it('gets a backup before a migration, and at no other start', async () => {
    const place = await emptyPlace();
    const folder = join(place.dataDir, 'backups');
    await restore(place, FIXTURE);
    await (await openDatabase(place)).close();
    expect(existsSync(folder)).toBe(false);
    await (await openDatabase(place, [...MIGRATIONS, () => ['drop table photos']])).close();
    expect(readdirSync(folder).map((name) => versionOfFile(join(folder, name)))).toEqual([MIGRATIONS.length]);
  });

  it('keeps 14 daily backups, and drops none when today’s fails', async () => {
    const place = await emptyPlace();
    const folder = join(place.dataDir, 'backups');
    const old = Array.from({ length: 15 }, (_, index) => `daily-2026-09-${index + 10}.sqlite`);
    mkdirSync(join(folder, `${old[0]}.unfinished-abc`), { recursive: true });
    for (const name of [...old, 'mine.sqlite']) writeFileSync(join(folder, name), '');
    const now = Date.parse(EXAMPLE_NOW);
    await expect(makeDailyBackup(place.dataDir, now)).rejects.toThrow('unable to open');
    expect(readdirSync(folder).sort()).toEqual([...old, 'mine.sqlite']);

    await restore(place, FIXTURE);
    for (const time of [now, now + 3_600_000]) await makeDailyBackup(place.dataDir, time);
    expect(readdirSync(folder).sort()).toEqual([...old.slice(2), 'daily-2026-10-14.sqlite', 'mine.sqlite']);
    expect(versionOfFile(join(folder, 'daily-2026-10-14.sqlite'))).toBe(MIGRATIONS.length);
  });
});
