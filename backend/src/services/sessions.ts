import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Session } from '@ymd/core/contract/accounts';
import { Refusal } from '@ymd/core/contract/refusal';
import { SESSION_IDLE_MS } from '../db/accounts';
import type { Store } from '../db/store';
import type { Server } from './context';

const ACCESS_SECONDS = 15 * 60;

export const signInAgain = (): Refusal => new Refusal(401, 'unauthenticated', 'Please sign in again');
export const deactivated = (): Refusal =>
  new Refusal(401, 'deactivated', 'This account has been deactivated. Ask your admin');

export const newToken = (): string => randomBytes(32).toString('base64url');
export const hashToken = (token: string): string => createHash('sha256').update(token).digest('hex');

async function describe(
  server: Server,
  store: Store,
  staffId: string,
  sessionId: string,
  refreshToken: string,
): Promise<Session> {
  const staff = await store.staff.get(staffId);
  if (!staff.active) throw deactivated();
  const exp = Math.floor(store.now / 1000) + ACCESS_SECONDS;
  return {
    accessToken: server.signAccessToken({ ministryId: store.ministry.id, sessionId, exp }),
    refreshToken,
    queueKey: await store.accounts.queueKey(staffId),
    staff,
    ministry: store.ministry,
  };
}

export async function startSession(
  server: Server,
  store: Store,
  staffId: string,
  by: 'password' | 'link',
): Promise<Session> {
  const token = newToken();
  return describe(
    server,
    store,
    staffId,
    await store.accounts.startSession(staffId, hashToken(token), by === 'link'),
    token,
  );
}

/** The next token is derived from the old one, so until it is used a repeat gets the same, and a lost reply signs nobody out. */
export async function refreshSession(server: Server, token: string): Promise<Session> {
  const session = await server.lookups.session(hashToken(token));
  if (!session || session.usedAt < server.clock() - SESSION_IDLE_MS) throw signInAgain();
  const next = createHmac('sha256', server.secret).update(`refresh:${token}`).digest('base64url');
  return server.stores.write(session.ministryId, async (store) => {
    await store.accounts.rotateSession(session.id, hashToken(token), hashToken(next));
    return describe(server, store, session.staffId, session.id, next);
  });
}
