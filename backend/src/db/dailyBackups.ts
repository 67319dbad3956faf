import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { backUpSqlite, UNFINISHED } from './backupFile';
import { backupFolder, databaseFile } from './dataFolder';

const KEPT = 14;
const DAILY = /^daily-\d{4}-\d\d-\d\d\.sqlite$/;

/** Makes the backup of this UTC date unless it is there. Older ones go only once it is safe. */
export async function makeDailyBackup(dataDir: string, now: number): Promise<void> {
  const folder = backupFolder(dataDir);
  const today = `daily-${new Date(now).toISOString().slice(0, 10)}.sqlite`;
  if (existsSync(join(folder, today))) return;
  const names = (await readdir(folder)).sort();
  const remove = (some: string[]): Promise<unknown> =>
    Promise.all(some.map((name) => rm(join(folder, name), { recursive: true })));

  await remove(names.filter((name) => name.startsWith('daily-') && name.includes(UNFINISHED)));
  await backUpSqlite(databaseFile(dataDir), join(folder, today));
  await remove(names.filter((name) => DAILY.test(name)).slice(0, -(KEPT - 1)));
}
