import { join } from 'node:path';
import type { Settings } from '../settings';
import type { Database } from './database';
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
    throw error;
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
