import { EventEmitter, once } from 'node:events';
import { Refusal } from '@ymd/core/contract/refusal';
import type { FastifyInstance } from 'fastify';
import { sendRefusal } from './errors';

/** Under the 30 seconds after which Kubernetes and most hosts kill a process that they have asked to stop. */
const GRACE_MS = 25_000;

/**
 * Lets the requests in flight finish before the server closes. Fastify's own close would wait for as long as a client
 * keeps its connection alive, and would cut a reply that a slow phone is still receiving.
 */
export class Drain {
  private readonly events = new EventEmitter();
  private inFlight = 0;
  private stopping = false;

  install(app: FastifyInstance): void {
    app.addHook('onRequest', (_request, reply, done) => {
      if (this.stopping) {
        const refusal = new Refusal(503, 'unavailable', 'The server is restarting. Try again shortly');
        return void sendRefusal(reply.header('connection', 'close'), refusal);
      }
      this.inFlight++;
      // A compressed file's streams already take the ten listeners after which Node warns of a leak.
      reply.raw.setMaxListeners(reply.raw.getMaxListeners() + 1);
      reply.raw.once('close', () => --this.inFlight === 0 && this.events.emit('drained'));
      done();
    });
  }

  /** Turns new requests away, and waits until the others have been answered or the grace is over. */
  async finish(graceMs: number = GRACE_MS): Promise<void> {
    this.stopping = true;
    if (this.inFlight > 0)
      await once(this.events, 'drained', { signal: AbortSignal.timeout(graceMs) }).catch(() => undefined);
  }
}
