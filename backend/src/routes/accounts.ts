import type { accountRoutes } from '@ymd/core/contract/accounts';
import { freshLink, invite, requestLink, verifyLink } from '../services/links';
import { acceptPassword, passwordStatus, proveIdentity, storePassword } from '../services/passwords';
import { refreshSession } from '../services/sessions';
import { signIn, signInOptions, signUp } from '../services/signIn';
import { deleteAccount, deleteMinistry, getStaff, listStaff, updateStaff } from '../services/staff';
import type { Handlers } from './handler';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  'auth.options': ({ server }) => signInOptions(server),
  'auth.signup': ({ server, body }) => signUp(server, body),
  'auth.login': ({ server, body }) => signIn(server, body),
  'auth.refresh': ({ server, body }) => refreshSession(server, body.refreshToken),
  'auth.requestLink': ({ server, body }) => requestLink(server, body.email),
  'auth.verifyLink': ({ server, body }) => verifyLink(server, body.token),
  'auth.logout': ({ store, sessionId }) => store.accounts.endSession(sessionId),
  'auth.me': async ({ actor, store }) => ({ staff: actor, ministry: store.ministry }),
  'auth.updateMe': ({ actor, store, body }) => updateStaff(actor, store, actor.id, body),
  'auth.deleteMe': ({ actor, store }) => deleteAccount(actor, store, actor.id),
  'auth.password': passwordStatus,
  'auth.setPassword': {
    async prepare(before) {
      const passwordHash = await acceptPassword(before, before.body);
      return (call) => storePassword(call, passwordHash);
    },
  },
  'auth.invite': (call) => invite(call, call.body),
  'staff.list': async ({ store }) => listStaff((await store.snapshot()).staff),
  'staff.get': ({ store, params }) => getStaff(store, params.id),
  'staff.update': ({ actor, store, params, body }) => updateStaff(actor, store, params.id, body),
  'staff.remove': ({ actor, store, params }) => deleteAccount(actor, store, params.id),
  'staff.link': (call) => freshLink(call, call.params.id),
  'ministry.get': async ({ store }) => store.ministry,
  'ministry.update': ({ store, body }) => store.updateMinistry(body),
  'ministry.remove': {
    async prepare(before) {
      await proveIdentity(before, before.body.currentPassword);
      return ({ actor, store, body }) => deleteMinistry(actor, store, body.name);
    },
  },
};
