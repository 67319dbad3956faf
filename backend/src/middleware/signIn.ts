import type { FastifyRequest } from 'fastify';
import type { MinistryState } from '../db/ministries';
import type { AccessClaims, Actor, Server } from '../services/context';
import { deactivated, signInAgain } from '../services/sessions';

export interface Caller {
  actor: Actor;
  sessionId: string;
  state: MinistryState;
}

/** The token says only which sign-in this is. Status and permissions are read afresh on every request. */
export async function identify(server: Server, request: FastifyRequest): Promise<Caller> {
  const claims = await request.jwtVerify<AccessClaims>().catch(() => undefined);
  const caller = claims && (await server.lookups.caller(claims.ministryId, claims.sessionId));
  if (caller && !caller.staff.active) throw deactivated();
  // The phones of a deleted ministry must wipe its records too.
  if (claims && !caller && !(await server.lookups.hasMinistry(claims.ministryId))) throw deactivated();
  if (!caller || claims.exp * 1000 <= server.clock()) throw signInAgain();
  return { actor: caller.staff, sessionId: claims.sessionId, state: caller.state };
}
