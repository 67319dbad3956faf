import type { accountRoutes } from '@ymd/core/contract/accounts';
import { invite, verifyLink } from '../services/links';
import { listed } from '../services/lists';
import { refreshSession } from '../services/sessions';
import { signIn, signUp } from '../services/signIn';
import type { Handlers } from './handler';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  'auth.signup': ({ server, body }) => signUp(server, body),
  'auth.login': ({ server, body }) => signIn(server, body),
  'auth.refresh': ({ server, body }) => refreshSession(server, body.refreshToken),
  'auth.verifyLink': ({ server, body }) => verifyLink(server, body.token),
  'auth.logout': ({ store, sessionId }) => store.accounts.endSession(sessionId),
  'auth.me': async ({ actor, store }) => ({ staff: actor, ministry: store.ministry }),
  'auth.invite': ({ actor, store, server, body }) => invite(actor, store, server, body),
  'staff.list': async ({ store }) => listed((await store.snapshot()).staff),
  'staff.get': ({ store, params }) => store.staff.get(params.id),
};
