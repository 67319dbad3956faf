import { hash } from 'node:crypto';
import type { Route } from '@ymd/core/contract/route';
import { memo } from '@ymd/core/memo';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Download } from '../services/download';

/** The ETag is a hash of the very bytes, so it covers the viewer, the date and any restore by construction. */
const encode = memo((answer: object) => {
  const json = Buffer.from(JSON.stringify(answer));
  return { json, etag: `W/"${hash('sha1', json, 'base64url')}"` };
});

export function sendAnswer(
  route: Route,
  request: FastifyRequest,
  reply: FastifyReply,
  answer: unknown,
): FastifyReply {
  // Records about minors stay out of browsers' and proxies' caches. The app sends If-None-Match itself.
  reply.header('cache-control', 'no-store');
  if (answer instanceof Download) {
    if (answer.fileName)
      reply.header(
        'content-disposition',
        `attachment; filename="${answer.fileName.replace(/[^\w. -]/g, '_')}"`,
      );
    return reply.type(answer.contentType).send(answer.content);
  }
  if (!route.reply) return reply.code(route.status ?? 204).send();
  const { json, etag } = encode(answer as object);
  if (route.method === 'GET') {
    reply.header('etag', etag);
    if (request.headers['if-none-match']?.includes(etag.slice(2))) return reply.code(304).send();
  }
  return reply.type('application/json; charset=utf-8').send(json);
}
