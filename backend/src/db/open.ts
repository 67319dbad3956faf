import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../settings';
import type { Database } from './database';
import { migrate } from './migrate';

/** Opens the database that the settings name, creating and migrating it as needed. */
export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  const database = databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : await openFile(dataDir);
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function openFile(dataDir: string): Promise<Database> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return (await import('./sqlite')).openSqlite(join(dataDir, 'ministry.sqlite'));
}
