import { sql } from 'kysely';
import type { Database, Queries } from './database';
import { firstRelease } from './migrations/001-first-release';
import { receiptsExpire } from './migrations/002-receipts-expire';

/** The words in which the two engines' schemas differ. */
export interface Dialect {
  id: string;
  bytes: string;
  /** Ends a table that is stored in the order of its primary key. */
  clustered: string;
}

const DIALECTS: Record<Database['engine'], Dialect> = {
  sqlite: { id: 'text', bytes: 'blob', clustered: 'without rowid' },
  postgres: { id: 'text collate "C"', bytes: 'bytea', clustered: '' },
};

export type Migrations = readonly ((dialect: Dialect) => string[])[];

/** Add to the end only. A released migration never changes. */
export const MIGRATIONS: Migrations = [firstRelease, receiptsExpire];

/** A database's version is the number of migrations that it has had. */
export async function versionOf(queries: Queries): Promise<number> {
  return (await queries.selectFrom('migrations').select('version').execute()).length;
}

export function refuseNewer(version: number, migrations: Migrations = MIGRATIONS): void {
  if (version > migrations.length)
    throw new Error(
      'This database was made by a newer version of Youth Ministry Database. Upgrade the server to open it.',
    );
}

/** Any number that other programs on the same PostgreSQL database are unlikely to lock. */
const MIGRATION_LOCK = 7_961_002;

/** Brings the schema up to date in one transaction. Servers that start together take turns, so only one migrates. */
export async function migrate(database: Database, migrations: Migrations = MIGRATIONS): Promise<void> {
  await database.write(async (queries) => {
    if (database.engine === 'postgres')
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(queries);
    await sql`create table if not exists migrations (version integer primary key)`.execute(queries);
    const applied = await versionOf(queries);
    refuseNewer(applied, migrations);
    for (const [index, migration] of migrations.entries()) {
      if (index < applied) continue;
      for (const statement of migration(DIALECTS[database.engine])) await sql.raw(statement).execute(queries);
      await queries
        .insertInto('migrations')
        .values({ version: index + 1 })
        .execute();
    }
  });
}
