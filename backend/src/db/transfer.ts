import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Database } from './database';
import { migrate, MIGRATIONS, refuseNewer, versionOf } from './migrate';
import { openSqlite } from './sqlite';
import { copyTables, tablesOf } from './tables';

const NO_SUCH_TABLE = '42P01';

/** Writes one committed state of a PostgreSQL database to an empty SQLite file, at the version that it has. */
export async function copyPostgres(source: Database, file: string): Promise<void> {
  const target = openSqlite(file);
  try {
    await source.read(async (from) => {
      const version = await versionOf(from).catch((error: { code?: string }) => {
        throw error.code === NO_SUCH_TABLE
          ? new Error('There is nothing to back up at DATABASE_URL.')
          : error;
      });
      refuseNewer(version);
      await migrate(target, MIGRATIONS.slice(0, version));
      await target.write(async (to) => copyTables(await tablesOf(to), from, to));
    });
  } finally {
    await target.close();
  }
  // In WAL mode even a reader needs files beside it, which a read-only drive does not allow.
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = DELETE');
  connection.close();
}

/** Fills a database that holds no ministry from a SQLite one of the same version: wholly, or not at all. */
export async function fillEmpty(target: Database, source: Database): Promise<void> {
  const tables = await tablesOf(source.reader);
  await target.write(async (queries) => {
    // Keeps out a sign-up or a second restore. SQLite has only one writer anyway.
    if (target.engine === 'postgres') await sql`lock table ministries in exclusive mode`.execute(queries);
    if (await queries.selectFrom('ministries').select('id').limit(1).executeTakeFirst())
      throw new Error(
        'This database already holds a ministry, and a restore never replaces one. Set DATA_DIR to a new folder, or DATABASE_URL to an empty database.',
      );
    // A server that was started once has made a secret of its own.
    for (const { name } of tables) await queries.deleteFrom(name).execute();
    await copyTables(tables, source.reader, queries);
    // Revisions will now repeat with other content. A new epoch tells every cache and ETag so.
    for (const { id } of await queries.selectFrom('ministries').select('id').execute())
      await queries.updateTable('ministries').set({ epoch: randomUUID() }).where('id', '=', id).execute();
  });
}
