import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { backUpSqlite, copySqlite, versionOfFile, writeBackup } from '../db/backupFile';
import { databaseFile } from '../db/dataFolder';
import { migrate } from '../db/migrate';
import { type DatabaseSettings, openDatabase } from '../db/open';
import { openPostgres } from '../db/postgres';
import { openSqlite } from '../db/sqlite';
import { copyPostgres, fillEmpty } from '../db/transfer';

/** Writes the whole database to a new SQLite file. It changes nothing in the database, which may be serving. */
export async function backup({ databaseUrl, dataDir }: DatabaseSettings, file: string): Promise<void> {
  if (databaseUrl) {
    const source = openPostgres(databaseUrl);
    return writeBackup(resolve(file), (draft) => copyPostgres(source, draft)).finally(() => source.close());
  }
  if (!existsSync(databaseFile(dataDir)))
    throw new Error(`There is nothing to back up in ${dataDir}. Set DATA_DIR to the server’s data folder.`);
  await backUpSqlite(databaseFile(dataDir), resolve(file));
}

/** Fills an empty database from a backup. An older backup is migrated in a copy, so the file stays as it is. */
export async function restore(settings: DatabaseSettings, file: string): Promise<void> {
  if (!existsSync(file)) throw new Error(`${file} does not exist.`);
  const scratch = await mkdtemp(join(tmpdir(), 'youth-ministry-restore-'));
  try {
    await copyBackup(file, databaseFile(scratch));
    const source = openSqlite(databaseFile(scratch));
    try {
      await migrate(source);
      const target = await openDatabase(settings);
      await fillEmpty(target, source).finally(() => target.close());
    } finally {
      await source.close();
    }
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

/** Copying reads every page in use, so a file that was cut short fails here. */
async function copyBackup(file: string, copy: string): Promise<void> {
  const refusal = new Error(`${file} is not a backup of Youth Ministry Database, or it is damaged.`);
  await copySqlite(resolve(file), copy).catch((error: { code?: string }) => {
    throw /^SQLITE_(NOTADB|CORRUPT)/.test(error.code ?? '') ? refusal : error;
  });
  if (versionOfFile(copy) === 0) throw refusal;
}
