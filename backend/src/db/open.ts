import { join } from 'node:path';
import type { Settings } from '../settings';
import { type Database, isUnavailable } from './database';
import { backupFolder, databaseFile, prepareDataFolder } from './dataFolder';
import { migrate, MIGRATIONS, type Migrations, refuseNewer } from './migrate';

export type DatabaseSettings = Pick<Settings, 'databaseUrl' | 'dataDir'>;

/** Opens the database that the settings name, creating and migrating it as needed. */
export async function openDatabase(
  { databaseUrl, dataDir }: DatabaseSettings,
  migrations: Migrations = MIGRATIONS,
): Promise<Database> {
  const database = databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : await openFile(dataDir, migrations);
  try {
    await migrate(database, migrations);
    return database;
  } catch (error) {
    await database.close();
    if (!isUnavailable(error)) throw error;
    // A refusal from each of a host's addresses comes as one error with no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`The database cannot be opened just now: ${message || code}`, { cause: error });
  }
}

async function openFile(dataDir: string, migrations: Migrations): Promise<Database> {
  const { backUpSqlite, versionOfFile } = await import('./backupFile');
  prepareDataFolder(dataDir);
  const file = databaseFile(dataDir);
  const version = versionOfFile(file);
  // Opening for writes can already change the file's header.
  refuseNewer(version, migrations);
  if (version > 0 && version < migrations.length) {
    const time = new Date().toISOString().replaceAll(':', '-');
    await backUpSqlite(file, join(backupFolder(dataDir), `before-upgrade-${time}.sqlite`));
  }
  return (await import('./sqlite')).openSqlite(file);
}
