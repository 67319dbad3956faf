// The first release's saved write queue is replayed in write-queue.test.ts.
import { copyFileSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { restore } from '../src/cli/backups';
import { versionOfFile } from '../src/db/backupFile';
import type { Database } from '../src/db/database';
import { databaseFile } from '../src/db/dataFolder';
import { migrate, MIGRATIONS, versionOf } from '../src/db/migrate';
import { openDatabase } from '../src/db/open';
import { openPostgres } from '../src/db/postgres';
import { openSqlite } from '../src/db/sqlite';
import { fillEmpty } from '../src/db/transfer';
import { signIn } from '../testing/client';
import { contentsOf, emptyPlace, ENGINES, FIXTURE, opened, serveAt } from './places';
import { presentAt } from './support';

type Place = Awaited<ReturnType<typeof emptyPlace>>;

/** Opens a database as it is, without migrating it. */
function asItIs<Result>({ databaseUrl, dataDir }: Place, work: (database: Database) => Promise<Result>) {
  const database = databaseUrl ? openPostgres(databaseUrl) : openSqlite(databaseFile(dataDir));
  return work(database).finally(() => database.close());
}

/** A database as the first release left it. */
async function firstRelease(engine: (typeof ENGINES)[number] = 'sqlite') {
  const file = await emptyPlace();
  copyFileSync(FIXTURE, databaseFile(file.dataDir));
  if (engine === 'sqlite') return file;
  const place = await emptyPlace(engine);
  await asItIs(place, async (target) => {
    await migrate(target, MIGRATIONS.slice(0, 1));
    await asItIs(file, (source) => fillEmpty(target, source));
  });
  return place;
}

async function restored(engine: (typeof ENGINES)[number]) {
  const place = await emptyPlace(engine);
  await restore(place, FIXTURE);
  return place;
}

async function rowsOf(database: Database) {
  const { migrations: _, ...tables } = (await contentsOf(database)).tables;
  return Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [name, rows.map((row) => JSON.parse(row))]),
  );
}

describe.each(ENGINES)('on %s', (engine) => {
  it.each([
    ['database', firstRelease],
    ['backup', restored],
  ])('the first release’s %s keeps every value, and is served', async (_, make) => {
    const before = await asItIs(await firstRelease(), rowsOf);
    const place = await make(engine);
    const after = await opened(place, rowsOf);
    expect(after).toMatchObject(before);
    expect(after.receipts.map((receipt) => receipt.expires_at)).toEqual(before.receipts.map(() => null));
    expect(await asItIs(place, ({ reader }) => versionOf(reader))).toBe(MIGRATIONS.length);

    const pastor = await signIn((await serveAt(place)).url, 'pastor@example.org', 'first release fixture');
    const students = (await pastor.call('students.list')).items;
    const events = (await pastor.call('events.list')).items;
    expect([students.length, events.length]).toEqual([20, 12]);
    expect(await presentAt(pastor, events[0])).toHaveLength(20);
    const key = students.find((student) => student.photoKey)!.photoKey!;
    expect((await pastor.send('media.get', { params: { key } })).status).toBe(200);
  });

  it('a migration that fails changes nothing', async () => {
    const place = await firstRelease(engine);
    const before = await asItIs(place, contentsOf);
    const broken = () => ['drop table photos', 'drop table nothing_of_the_kind'];
    await expect(openDatabase(place, [...MIGRATIONS, broken])).rejects.toThrow('nothing_of_the_kind');
    expect(await asItIs(place, contentsOf)).toEqual(before);
  });

  it('a newer database is refused, and stays as it is', async () => {
    const place = await firstRelease(engine);
    await (await openDatabase(place, [...MIGRATIONS, () => []])).close();
    const before = await asItIs(place, contentsOf);
    await expect(openDatabase(place)).rejects.toThrow('newer version');
    await expect(restore(place, FIXTURE)).rejects.toThrow('newer version');
    expect(await asItIs(place, contentsOf)).toEqual(before);
  });
});

describe('a SQLite file', () => {
  it('keeps every byte when it is newer', async () => {
    const place = await firstRelease();
    await expect(openDatabase(place, [])).rejects.toThrow('newer version');
    expect(readFileSync(databaseFile(place.dataDir)).equals(readFileSync(FIXTURE))).toBe(true);
  });

  it('is backed up before a migration, and at no other start', async () => {
    const [fresh, old] = [await emptyPlace(), await firstRelease()];
    for (const place of [fresh, fresh, old, old]) await (await openDatabase(place)).close();
    expect(existsSync(join(fresh.dataDir, 'backups'))).toBe(false);
    const folder = join(old.dataDir, 'backups');
    expect(readdirSync(folder).map((name) => versionOfFile(join(folder, name)))).toEqual([1]);
  });
});
