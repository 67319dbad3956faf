import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import { LIMITS } from '@ymd/core/contract/limits';
import { routes } from '@ymd/core/contract/routes';
import { SERVER_TIME_HEADER } from '@ymd/core/contract/server';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Database } from './db/database';
import { Lookups } from './db/lookups';
import { Stores } from './db/stores';
import { serveBrowserApp } from './middleware/browserApp';
import { bindRoutes } from './middleware/dispatch';
import { answerErrors, describeFailure, noSuchRoute, sendRefusal } from './middleware/errors';
import { serveLinkPage } from './middleware/linkPage';
import { serveOpenApi } from './middleware/openapi';
import { protect } from './middleware/protections';
import type { AnyHandler } from './routes/handler';
import { handlers } from './routes/handlers';
import type { Server } from './services/context';
import type { Settings } from './settings';

export interface AppOptions {
  database: Database;
  settings: Settings;
  clock?: () => number;
  /** The folder of the browser build. The API works without it. */
  browserBuild?: string;
  /** Where failures are logged, as JSON lines. */
  log?: { write(line: string): void };
  /** Runs before any route is added, so that hooks it adds apply to all. */
  extend?: (app: FastifyInstance) => void;
}

export async function buildApp(options: AppOptions): Promise<{ app: FastifyInstance; server: Server }> {
  const { database, settings, clock = () => Date.now() } = options;
  const app = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    // Fastify would wait for ever for a body. This lets 20 MB arrive over a weak signal.
    requestTimeout: 10 * 60_000,
    trustProxy: settings.trustProxy,
    // `Drain` has seen to the requests in flight by then.
    forceCloseConnections: true,
    // Fastify's own lines would carry addresses and error messages; only `logFailure` writes, at this level.
    logger: {
      level: 'fatal',
      stream: options.log ?? process.stderr,
      formatters: { level: () => ({ level: 'error' }) },
    },
    frameworkErrors: (_error, _request, reply) => void sendRefusal(reply, noSuchRoute()),
  });
  const lookups = new Lookups(database);
  const server: Server = {
    settings,
    clock,
    lookups,
    stores: new Stores(database, clock),
    secret: await lookups.secret(),
    signAccessToken: (claims) => app.jwt.sign(claims),
    origin: () => settings.publicUrl ?? app.listeningOrigin,
    logFailure: (error, during) => app.log.fatal({ failure: describeFailure(error) }, during),
  };

  // Routes hand their schemas to Fastify only for the reference. `bindRoutes` checks input and writes JSON itself.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  // Many clients name a content type on a request that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock());
    done();
  });
  options.extend?.(app);

  answerErrors(app, server);
  await protect(app, settings);
  // Expiry is judged by the injected clock, in `identify`.
  await app.register(jwt, {
    secret: server.secret,
    sign: { noTimestamp: true },
    verify: { algorithms: ['HS256'], ignoreExpiration: true },
  });
  await app.register(multipart);
  await app.register(compress, {
    threshold: 8192,
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    zlibOptions: { level: 1 },
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  });
  await serveOpenApi(app);
  bindRoutes(app, server, routes, handlers as unknown as Record<string, AnyHandler>);
  serveLinkPage(app);
  await serveBrowserApp(app, options.browserBuild);
  return { app, server };
}
