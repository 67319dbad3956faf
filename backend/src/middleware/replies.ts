import type { Route } from '@ymd/core/contract/route';
import { memo } from '@ymd/core/memo';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Download } from '../services/download';
import { Written } from '../services/written';

const write = memo((answer: object) => Written.from([JSON.stringify(answer)]));

export async function sendAnswer(
  route: Route,
  request: FastifyRequest,
  reply: FastifyReply,
  answer: unknown,
): Promise<FastifyReply> {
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
  const { json, etag } = answer instanceof Written ? answer : await write(answer as object);
  if (route.method === 'GET') {
    reply.header('etag', etag);
    if (request.headers['if-none-match']?.includes(etag.slice(2))) return reply.code(304).send();
  }
  return reply.type('application/json; charset=utf-8').send(json);
}
