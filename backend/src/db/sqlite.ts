import Sqlite from 'better-sqlite3';
import { type DatabaseConnection, Kysely, SqliteDialect, SqliteDriver, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database, Queries } from './database';
import { groupCommit } from './groupCommit';
import { prepare } from './statements';

export const IN_MEMORY = ':memory:';

function connect(
  file: string,
  begin: 'begin' | 'begin immediate',
): { queries: Queries; close(): Promise<void> } {
  const connection = new Sqlite(file, { timeout: 5000 });
  connection.pragma('journal_mode = WAL');
  // With WAL the default is NORMAL, which loses acknowledged writes in a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('fullfsync = ON');
  connection.pragma('foreign_keys = ON');
  // An erased student must not linger in the file's free pages.
  connection.pragma('secure_delete = ON');
  // The default is 16 MB for each connection. What readers need most is in the mirror, and the system caches the rest.
  if (begin === 'begin') connection.pragma('cache_size = -2000');

  const statements = new LRUCache<string, SqliteStatement>({
    max: 300,
    memoMethod: (sql) => prepare(connection, sql),
  });
  const config = {
    database: { prepare: (sql: string) => statements.memo(sql), close: () => connection.close() },
  };

  class Driver extends SqliteDriver {
    override async beginTransaction(): Promise<void> {
      statements.memo(begin).run([]);
    }

    // SQLite rolls back by itself when the disk is full. A second rollback would fail and hide that error.
    override async rollbackTransaction(current: DatabaseConnection): Promise<void> {
      if (connection.inTransaction) await super.rollbackTransaction(current);
    }
  }
  class Dialect extends SqliteDialect {
    override createDriver(): SqliteDriver {
      return new Driver(config);
    }
  }
  const queries: Queries = new Kysely({ dialect: new Dialect(config) });
  // Kysely closes only a connection that it has used.
  return { queries, close: () => queries.destroy().finally(() => connection.close()) };
}

/**
 * Single reads and read transactions each have a connection of their own, so that neither a long import nor the
 * loading of a ministry holds up other requests.
 */
export function openSqlite(file: string): Database {
  const writer = connect(file, 'begin immediate');
  const [reader, loader] =
    file === IN_MEMORY ? [writer, writer] : [connect(file, 'begin'), connect(file, 'begin')];
  return {
    engine: 'sqlite',
    reader: reader.queries,
    read: (work) => loader.queries.transaction().execute(work),
    write: groupCommit(writer.queries),
    close: async () => {
      for (const connection of new Set([reader, loader, writer])) await connection.close();
    },
  };
}
