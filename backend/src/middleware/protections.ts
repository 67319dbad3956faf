import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { inFigures } from '@ymd/core/contract/limits';
import { Refusal } from '@ymd/core/contract/refusal';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** Security headers, and a content policy under which the browser build can reach no other host. */
export async function protect(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: settings.publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { max }) =>
      new Refusal(
        429,
        'too_many_requests',
        `This address has made over ${inFigures(max)} such requests in a minute. Try again shortly`,
      ),
  });
}
