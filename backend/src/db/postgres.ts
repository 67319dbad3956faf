import { Socket } from 'node:net';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database, Queries } from './database';

/** A connection that says nothing for this long is taken for dead, at both ends. No phone waits longer for a reply. */
const SILENCE_MS = 180_000;

function connect(connectionString: string, silenceMs: number): Queries {
  const types = new pg.TypeOverrides();
  // Instants and revisions are int8, which pg would hand over as text.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    connectionTimeoutMillis: 15_000,
    // A cut cable sends no error, and such connections would fill the pool.
    stream: () => {
      const socket: Socket = new Socket().setTimeout(silenceMs, () => socket.destroy());
      return socket;
    },
    onConnect: async (client) => {
      client.on('error', () => {});
      // PostgreSQL would keep a ministry locked for such a connection, against every other process.
      await client.query(`set idle_in_transaction_session_timeout = ${silenceMs}`);
    },
  });
  // An unheard error event, here or on a client, ends the process. The query in flight rejects anyway, and the pool reconnects.
  pool.on('error', () => {});
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Reads have a pool of their own, so that writers waiting on one ministry's lock cannot starve them. */
export function openPostgres(url: string, silenceMs: number = SILENCE_MS): Database {
  const writer = connect(url, silenceMs);
  const reader = connect(url, silenceMs);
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
