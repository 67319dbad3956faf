import { invalid, parseOrRefuse } from '@ymd/core/contract/refusal';
import type { Route } from '@ymd/core/contract/route';
import { requiredText } from '@ymd/core/contract/values';
import type { FastifyRequest } from 'fastify';
import type { AnyCall, AnyHandle, AnyHandler } from '../routes/handler';
import type { Actor } from '../services/context';
import { receiptExpiry } from './receiptExpiry';

const idempotencyKey = requiredText('Send a key, or leave the header out', 200).optional();

const keyOf = ({ onRepeat }: Route, { headers }: FastifyRequest): string | undefined =>
  onRepeat === 'runAgain'
    ? undefined
    : parseOrRefuse(idempotencyKey, headers['idempotency-key'], 'Idempotency-Key');

/** The handler to run in the transaction. A repeat is answered from its receipt, so it prepares nothing. */
export async function prepareWrite(
  route: Route,
  request: FastifyRequest,
  call: AnyCall,
  handler: AnyHandler,
): Promise<AnyHandle> {
  if (!('prepare' in handler)) return handler;
  const key = keyOf(route, request);
  const receipt = key !== undefined && call.actor && (await call.store?.receipts.find(call.actor.id, key));
  return receipt
    ? () => Promise.reject(new Error('The receipt of a repeated write has gone'))
    : handler.prepare(call);
}

/** Runs a write in its one transaction, with its receipt. A key that was seen before changes nothing. */
export async function runWrite(
  route: Route,
  request: FastifyRequest,
  call: AnyCall & { actor: Actor },
  handle: AnyHandle,
  handlers: Record<string, AnyHandler>,
): Promise<unknown> {
  const { onRepeat } = route;
  const { server, actor } = call;
  const key = keyOf(route, request);
  const asked = `${request.method} ${request.url}`;
  const later: (() => Promise<void>)[] = [];

  const answer = await server.stores.write(actor.ministryId, async (store) => {
    const inside = { ...call, store, afterCommit: (work: () => Promise<void>) => void later.push(work) };
    if (key === undefined) return handle(inside);
    const receipt = await store.receipts.find(actor.id, key);
    if (receipt && receipt.request !== asked)
      throw invalid('That key was already used for another request', 'Idempotency-Key');
    if (receipt) {
      return typeof onRepeat === 'object'
        ? (handlers[onRepeat.read] as AnyHandle)({ ...inside, params: { id: receipt.outcome } })
        : receipt.outcome;
    }
    const result = await handle(inside);
    const outcome = typeof onRepeat === 'object' ? (result as { id: string }).id : result;
    const expiresAt = receiptExpiry(route, call.body, store.now);
    await store.receipts.add(actor.id, key, { request: asked, outcome }, expiresAt);
    return result;
  });
  for (const work of later) await work();
  return answer;
}
