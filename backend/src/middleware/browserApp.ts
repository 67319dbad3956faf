import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { Refusal } from '@ymd/core/contract/refusal';
import type { FastifyInstance } from 'fastify';
import { noSuchRoute, sendRefusal } from './errors';

const hidden = { schema: { hide: true } };
/** Files here carry a hash of their content in their names. */
const HASHED = /^\/app\/(_expo|assets)\//;

/** Serves the app's browser build under /app. Any address there that is no file is a screen, and gets the page. */
export async function serveBrowserApp(app: FastifyInstance, folder: string | undefined): Promise<void> {
  app.get('/', hidden, (_request, reply) => reply.redirect('/app'));
  await app.register(
    async (scope) => {
      if (!folder || !existsSync(join(folder, 'index.html'))) {
        const missing = new Refusal(
          404,
          'no_browser_build',
          'The API is running, but the browser build is missing. Run npm start to make it',
        );
        scope.setNotFoundHandler((_request, reply) => sendRefusal(reply, missing));
        return;
      }
      await scope.register(fastifyStatic, { root: folder, cacheControl: false });
      scope.addHook('onSend', async (request, reply) => {
        const lasting = HASHED.test(request.url) && reply.statusCode < 400;
        reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
      });
      scope.setNotFoundHandler((request, reply) =>
        request.method === 'GET' && !HASHED.test(request.url)
          ? reply.code(200).sendFile('index.html')
          : sendRefusal(reply, noSuchRoute()),
      );
    },
    { prefix: '/app' },
  );
}
