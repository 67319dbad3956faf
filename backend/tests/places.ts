import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { onTestFinished } from 'vitest';
import type { Database } from '../src/db/database';
import { type DatabaseSettings, openDatabase } from '../src/db/open';
import { readSettings } from '../src/settings';
import { type ProcessOptions, startProcess } from '../testing/command';
import { createTestDatabase } from '../testing/databases';
import { EXAMPLE_NOW, startServer } from '../testing/server';

// Databases, servers and processes that last for one test.

/** A backup in the first release's format. Every later version must open it, so it never changes. */
export const FIXTURE = join(import.meta.dirname, 'fixtures/database-1.sqlite');

const CLUSTERS = { sqlite: null, postgres: process.env.TEST_POSTGRES_URL };
export const ENGINES = CLUSTERS.postgres ? (['sqlite', 'postgres'] as const) : (['sqlite'] as const);
/** The engine that this run is for. */
export const ENGINE = CLUSTERS.postgres ? 'postgres' : 'sqlite';

export async function emptyPlace(engine: keyof typeof CLUSTERS = 'sqlite') {
  const { env, remove } = await createTestDatabase(CLUSTERS[engine]);
  onTestFinished(remove);
  return {
    ...readSettings(env),
    env: { DATABASE_URL: '', ...env },
    file: join(env.DATA_DIR, 'saved.sqlite'),
  };
}

export async function serveAt({ env }: { env: Record<string, string> }) {
  const api = await startServer({ env, now: EXAMPLE_NOW });
  onTestFinished(() => api.close());
  return api;
}

export async function processAt({ env }: { env: Record<string, string> }, options?: ProcessOptions) {
  const server = await startProcess(env, options);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

export async function opened<Result>(
  settings: DatabaseSettings,
  work: (database: Database) => Promise<Result>,
) {
  const database = await openDatabase(settings);
  return work(database).finally(() => database.close());
}

/** Every row of every table, with the epochs apart. */
export async function contentsOf({ reader }: Database) {
  const tables: Record<string, string[]> = {};
  const epochs: string[] = [];
  for (const { name } of await reader.introspection.getTables()) {
    const rows = await reader.selectFrom(name).selectAll().execute();
    tables[name] = rows.map(({ epoch: _, ...row }) => JSON.stringify(row)).sort();
    epochs.push(...rows.flatMap((row) => row.epoch ?? []));
  }
  return { tables, epochs };
}

export function alter(file: string, statements: string) {
  new Sqlite(file).exec(statements).close();
}
