import { isWrite, type Route, type RouteTable } from '@ymd/core/contract/route';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AnyHandler } from '../routes/handler';
import type { Server } from '../services/context';
import { checkFields, checkRoute, requireRules } from './access';
import { inputReader } from './input';
import { describeRoute } from './openapi';
import { sendAnswer } from './replies';
import { type Caller, identify } from './signIn';
import { prepareWrite, runWrite } from './writes';

/** Generous, since thirty volunteers may share one church address. Guessing a password is throttled per account. */
const PUBLIC_POSTS = { max: 1200, timeWindow: 60_000 };

const callers = new WeakMap<FastifyRequest, Caller>();

/** Binds every route of the contract to its handler: sign-in, access, input, transaction, reply. */
export function bindRoutes(
  app: FastifyInstance,
  server: Server,
  routes: RouteTable,
  handlers: Record<string, AnyHandler>,
): void {
  const bind = (name: string, route: Route): void => {
    requireRules(name, route);
    const handler = handlers[name];
    if (!handler) throw new Error(`Route ${name} has no handler`);
    const readInput = inputReader(route);
    const isPublic = route.access === 'public';

    app.route({
      method: route.method,
      url: route.path,
      schema: describeRoute(name, route),
      config: { rateLimit: isPublic && route.method === 'POST' && PUBLIC_POSTS },
      // Before the body is read, so that a stranger cannot make the server take in a large one.
      onRequest: async (request) => {
        if (isPublic) return;
        const caller = await identify(server, request);
        checkRoute(caller.actor, route);
        callers.set(request, caller);
      },
      handler: async (request, reply) => {
        const input = { ...(await readInput(request)), server };
        const caller = callers.get(request);
        if (caller) checkFields(caller.actor, route, input.body);
        const lastly: (() => Promise<unknown>)[] = [];
        const call = caller
          ? {
              ...input,
              actor: caller.actor,
              sessionId: caller.sessionId,
              store: server.stores.read(caller.state),
              atEnd: (work: () => Promise<unknown>) => void lastly.push(work),
            }
          : input;
        // A dry run only reads, so it holds no lock and makes nothing.
        const dryRun = (input.query as { dryRun?: boolean } | undefined)?.dryRun === true;
        let answer: unknown;
        try {
          if (caller && isWrite(route) && !dryRun) {
            const handle = await prepareWrite(route, request, call, handler);
            answer = await runWrite(route, request, { ...call, actor: caller.actor }, handle, handlers);
          } else answer = await ('prepare' in handler ? await handler.prepare(call) : handler)(call);
        } finally {
          for (const work of lastly) await work().catch((error) => server.logFailure(error, 'tidying up'));
        }
        return sendAnswer(route, request, reply.code(dryRun ? 200 : (route.status ?? 200)), answer);
      },
    });
  };
  for (const [name, route] of Object.entries(routes)) bind(name, route);
}
