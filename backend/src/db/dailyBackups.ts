import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { backUpSqlite, UNFINISHED } from './backupFile';
import { backupFolder, databaseFile } from './dataFolder';

const KEPT = 14;
const DAILY = /^daily-\d{4}-\d\d-\d\d\.sqlite$/;
/** A machine that sleeps would miss a timer set for a whole day, and a failure is tried again this soon. */
const CHECK_EVERY_MS = 3_600_000;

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

/** Runs for as long as something else keeps the process alive. */
export function keepDailyBackups(
  dataDir: string,
  clock: () => number,
  onFailure: (error: unknown) => void,
): void {
  const check = (): void =>
    void makeDailyBackup(dataDir, clock())
      .catch(onFailure)
      .finally(() => setTimeout(check, CHECK_EVERY_MS).unref());
  check();
}
