import type { Route } from '@ymd/core/contract/route';
import { routes } from '@ymd/core/contract/routes';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../src/app';
import type { Database } from '../src/db/database';
import { migrate } from '../src/db/migrate';
import { openDatabase } from '../src/db/open';
import { IN_MEMORY, openSqlite } from '../src/db/sqlite';
import type { Server } from '../src/services/context';
import { readSettings } from '../src/settings';
import { Client, type Member, signUp } from './client';
import { createTestDatabase } from './databases';
import { Faults } from './faults';

/** Noon in Chicago on Wednesday 14 October 2026. */
export const EXAMPLE_NOW = '2026-10-14T17:00:00.000Z';

export interface TestOptions {
  /** Where the clock starts. It runs on from there, unless `frozen`. By default it is the real time. */
  now?: string;
  frozen?: boolean;
  /** Settings, as environment variables. */
  env?: Record<string, string>;
  browserBuild?: string;
}

export interface TestServer {
  url: string;
  server: Server;
  database: Database;
  faults: Faults;
  /** The lines that the server has logged. */
  logs: string[];
  anonymous: Client;
  signUp(fields?: Parameters<typeof signUp>[1]): Promise<Member>;
  setNow(instant: string | number): void;
  close(): Promise<void>;
}

/** Fails a request whose reply is not exactly what the contract says: no field missing, and none extra. */
function checkReplies(app: FastifyInstance, logs: string[]): void {
  const schemas = new Map(
    Object.values<Route>(routes).map((route) => [`${route.method} ${route.path}`, route.reply]),
  );
  app.addHook('onSend', async (request, reply, payload) => {
    const schema = schemas.get(`${request.method} ${request.routeOptions.url}`);
    if (
      !schema ||
      reply.statusCode >= 300 ||
      !String(reply.getHeader('content-type')).startsWith('application/json')
    )
      return payload;
    const sent: unknown = JSON.parse(String(payload));
    const parsed = schema.safeParse(sent);
    if (parsed.success && JSON.stringify(parsed.data).length === JSON.stringify(sent).length) return payload;
    const message = `The reply breaks the contract: ${parsed.error?.message ?? 'it has fields that the schema lacks'}`;
    logs.push(message);
    reply.code(500);
    return JSON.stringify({ code: 'contract', message });
  });
}

async function listen(
  database: Database,
  options: TestOptions,
  remove?: () => Promise<void>,
): Promise<TestServer> {
  const start = Date.now();
  const elapsed = (): number => (options.frozen ? 0 : Date.now() - start);
  let origin = options.now ? Date.parse(options.now) : start;
  const faults = new Faults();
  const logs: string[] = [];
  const { app, server } = await buildApp({
    database,
    settings: readSettings(options.env ?? {}),
    clock: () => origin + elapsed(),
    browserBuild: options.browserBuild,
    log: { write: (line) => void logs.push(line) },
    extend: (instance) => {
      faults.install(instance);
      checkReplies(instance, logs);
    },
  });
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  return {
    url,
    server,
    database,
    faults,
    logs,
    anonymous: new Client(url),
    signUp: (fields) => signUp(url, fields),
    setNow: (instant) => void (origin = new Date(instant).getTime() - elapsed()),
    close: async () => {
      await app.close();
      await database.close();
      await remove?.();
    },
  };
}

/** The stand-in API: the real app on an in-memory database, which can be told to delay, fail or lose a reply. */
export async function startStandIn(options: TestOptions = {}): Promise<TestServer> {
  const database = openSqlite(IN_MEMORY);
  await migrate(database);
  return listen(database, options);
}

/** The real app on a fresh database on disk: SQLite, or PostgreSQL under `npm run test:postgres`. */
export async function startServer(options: TestOptions = {}): Promise<TestServer> {
  const { env, remove } = await createTestDatabase();
  const all = { ...env, ...options.env };
  return listen(await openDatabase(readSettings(all)), { ...options, env: all }, remove);
}
