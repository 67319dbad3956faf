import { LIMITS } from '@ymd/core/contract/limits';
import { Refusal } from '@ymd/core/contract/refusal';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { isUnavailable } from '../db/database';
import type { Server } from '../services/context';

export const tooLarge = (thing: string, bytes: number): Refusal =>
  new Refusal(413, 'too_large', `That ${thing} is over the limit of ${bytes / 1024 / 1024} MB`);

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (isUnavailable(error))
    return new Refusal(503, 'unavailable', 'The server cannot reach its data just now. Try again shortly');
  const status = error.statusCode ?? 500;
  if (status === 413) return tooLarge('request', LIMITS.jsonBytes);
  if (status === 403 || status === 404) return noSuchRoute();
  if (status < 500)
    return new Refusal(
      422,
      'unreadable',
      'The request could not be read. Send valid JSON, or a file where one is asked for',
    );
  return new Refusal(500, 'failed', 'Something went wrong on the server');
}

export const noSuchRoute = (): Refusal =>
  new Refusal(404, 'no_such_route', 'There is nothing at that address');

export function sendRefusal(reply: FastifyReply, { status, code, message, field }: Refusal): FastifyReply {
  return reply.code(status).type('application/json').send({ code, message, field });
}

/** Every error leaves as `{code, message, field?}`, with a message fit to show. */
export function answerErrors(app: FastifyInstance, server: Server): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = asRefusal(error);
    if (refusal.status >= 500) server.logFailure(error, `${request.method} ${request.routeOptions.url}`);
    return sendRefusal(reply, refusal);
  });
  app.setNotFoundHandler((_request, reply) => sendRefusal(reply, noSuchRoute()));
}

/** An error's kind and where it was thrown. Its message stays out: a database's may quote a student's details. */
export function describeFailure(error: unknown): { kind: string; code?: string; stack: string[] } {
  if (!(error instanceof Error)) return { kind: typeof error, stack: [] };
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    kind: error.name,
    code: (error as FastifyError).code,
    stack: frames.filter((line) => /^\s+at /.test(line)).map((line) => line.trim()),
  };
}
