import { may, PERMISSIONS } from '@ymd/core/contract/access';
import { notAllowed } from '@ymd/core/contract/refusal';
import { isWrite, type Route } from '@ymd/core/contract/route';
import type { Actor } from '../services/context';

const RULES: readonly string[] = ['public', 'staff', 'admin', ...PERMISSIONS];
const IDENTITY = ['id', 'createdAt', 'updatedAt'];

/** Stops the server from starting with a route whose access, or whose answer to a retry, was forgotten. */
export function requireRules(name: string, route: Route): void {
  if (!RULES.includes(route.access)) throw new Error(`Route ${name} has no access rule`);
  if (isWrite(route) && route.access !== 'public' && route.reply && !route.onRepeat)
    throw new Error(`Route ${name} needs onRepeat`);
}

/** Before the body is read: turns away a caller whom no body could let in. */
export function checkRoute(actor: Actor, route: Route): void {
  if (!route.openFields && !may(actor, route.access)) throw notAllowed();
}

/** Once the body is parsed: a caller without the route's permission may set only its open fields. */
export function checkFields(actor: Actor, route: Route, body: unknown): void {
  if (may(actor, route.access)) return;
  const open = [...IDENTITY, ...(route.openFields ?? [])];
  if (Object.keys(body as object).some((field) => !open.includes(field))) throw notAllowed();
}
