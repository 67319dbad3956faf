import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database, Queries } from './database';

function connect(connectionString: string): Queries {
  const types = new pg.TypeOverrides();
  // Instants and revisions are int8, which pg would hand over as text.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, max: 10, connectionTimeoutMillis: 15_000 });
  // An unheard error event ends the process. The query in flight rejects anyway, and the pool reconnects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Reads have a pool of their own, so that writers waiting on one ministry's lock cannot starve them. */
export function openPostgres(url: string): Database {
  const writer = connect(url);
  const reader = connect(url);
  return {
    engine: 'postgres',
    reader,
    read: (work) => reader.transaction().setIsolationLevel('repeatable read').execute(work),
    write: (work) => writer.transaction().execute(work),
    close: async () => {
      await Promise.all([reader.destroy(), writer.destroy()]);
    },
  };
}
