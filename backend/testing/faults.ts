import { setTimeout as sleep } from 'node:timers/promises';
import { SERVER_TIME_HEADER } from '@ymd/core/contract/server';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** `loseReply` commits the write, then cuts the line. `portal` answers as a Wi-Fi sign-in page does. */
export type Fault =
  { delayMs: number } | { status: 401 | 403 | 408 | 429 | 500 | 503 } | 'drop' | 'loseReply' | 'portal';

interface Planned {
  fault: Fault;
  /** Tested against "METHOD /path". */
  match: RegExp;
  times: number;
}

const CODES: Record<number, string> = { 401: 'unauthenticated', 403: 'not_allowed' };

/** Makes the real app misbehave on request. */
export class Faults {
  /** "METHOD /path" of every request so far. */
  readonly seen: string[] = [];
  private planned: Planned[] = [];
  private readonly lost = new WeakSet<FastifyRequest>();

  /** Applies a fault to the next requests that match: one, unless `times` says otherwise. */
  inject(fault: Fault, { match = /./, times = 1 }: Partial<Omit<Planned, 'fault'>> = {}): void {
    this.planned.push({ fault, match, times });
  }

  clear(): void {
    this.planned = [];
  }

  install(app: FastifyInstance): void {
    app.addHook('onRequest', async (request, reply) => {
      const line = `${request.method} ${request.url}`;
      this.seen.push(line);
      const planned = this.planned.find(({ match, times }) => times > 0 && match.test(line));
      if (!planned) return;
      planned.times--;
      const { fault } = planned;
      if (fault === 'loseReply') this.lost.add(request);
      else if (fault === 'drop') reply.hijack().raw.destroy();
      else if (fault === 'portal') {
        reply.hijack().raw.removeHeader(SERVER_TIME_HEADER);
        reply.raw
          .writeHead(200, { 'content-type': 'text/html' })
          .end('<html><body>Sign in to the Wi-Fi</body></html>');
      } else if ('delayMs' in fault) await sleep(fault.delayMs);
      else
        return reply
          .code(fault.status)
          .send({ code: CODES[fault.status] ?? 'unavailable', message: 'The stand-in was told to fail' });
    });
    app.addHook('onSend', async (request, reply) => {
      if (this.lost.has(request)) reply.raw.destroy();
    });
  }
}
