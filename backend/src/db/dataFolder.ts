import { chmodSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const databaseFile = (dataDir: string): string => join(dataDir, 'ministry.sqlite');

/** Where the server keeps the backups that it makes by itself. */
export function backupFolder(dataDir: string): string {
  const folder = join(dataDir, 'backups');
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/** Fails if the file exists. */
export function createPrivateFile(file: string): void {
  writeFileSync(file, '', { flag: 'wx', mode: 0o600 });
}

/** Makes the folder and its database file, or closes existing ones to everyone but their owner. */
export function prepareDataFolder(dataDir: string): void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  chmodSync(dataDir, 0o700);
  const file = databaseFile(dataDir);
  // SQLite gives a new log the mode of its database file.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  for (const part of [file, `${file}-wal`, `${file}-shm`].filter(existsSync)) chmodSync(part, 0o600);
}
