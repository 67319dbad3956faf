import { statSync } from 'node:fs';
import { readdir, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { backUpSqlite, UNFINISHED } from './backupFile';
import { backupFolder, databaseFile } from './dataFolder';

const KEPT = 14;
const DAILY = /^daily-\d{4}-\d\d-\d\d\.sqlite$/;
const OUR_OWN = /^(daily|before-upgrade)-/;
/** What a backup must leave free for the database and its log to go on growing. */
const SPARE_BYTES = 100 * 1024 * 1024;

const sizeOf = (file: string): number => statSync(file, { throwIfNoEntry: false })?.size ?? 0;

/** A backup that filled the disk would stop the writes that it is there to protect. */
async function requireRoom(folder: string, file: string): Promise<void> {
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize < sizeOf(file) + sizeOf(`${file}-wal`) + SPARE_BYTES)
    throw Object.assign(new Error('The disk has no room for a backup'), { code: 'ENOSPC' });
}

/** Makes the backup of this UTC date unless it is there. Older ones go only once it is safe. */
export async function makeDailyBackup(dataDir: string, now: number): Promise<void> {
  const folder = backupFolder(dataDir);
  const today = `daily-${new Date(now).toISOString().slice(0, 10)}.sqlite`;
  const list = async (pattern: RegExp): Promise<string[]> =>
    (await readdir(folder)).filter((name) => pattern.test(name)).sort();
  const remove = (names: string[]): Promise<unknown> =>
    Promise.all(names.map((name) => rm(join(folder, name), { recursive: true })));

  // A crash leaves a draft behind, or a name that was claimed and never filled.
  const isDebris = (name: string): boolean => name.includes(UNFINISHED) || sizeOf(join(folder, name)) === 0;
  await remove((await list(OUR_OWN)).filter(isDebris));
  const older = await list(DAILY);
  if (older.includes(today)) return;
  await requireRoom(folder, databaseFile(dataDir));
  await backUpSqlite(databaseFile(dataDir), join(folder, today));
  await remove(older.slice(0, -(KEPT - 1)));
}
