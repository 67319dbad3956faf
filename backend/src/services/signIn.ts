import { PERMISSIONS } from '@ymd/core/contract/access';
import type { Session } from '@ymd/core/contract/accounts';
import { Refusal } from '@ymd/core/contract/refusal';
import { signupClosed } from '../db/stores';
import type { Body, Server } from './context';
import { hashNewPassword, tryPassword } from './passwords';
import { startSession } from './sessions';
import { addStaff } from './staff';

export async function signUp(server: Server, body: Body<'auth.signup'>): Promise<Session> {
  const { signup } = server.settings;
  if (signup === 'closed') throw signupClosed();
  const passwordHash = await hashNewPassword(body.password, body.email);
  const ministry = { name: body.ministryName, timeZone: body.timeZone, region: body.region ?? 'US' };
  return server.stores.found(ministry, signup === 'first', async (store) => {
    const permissions = Object.fromEntries(PERMISSIONS.map((name) => [name, true]));
    const admin = await addStaff(store, { ...body, role: 'admin', permissions }, passwordHash);
    return startSession(server, store, admin.id, 'password');
  });
}

export async function signInOptions({
  settings,
  lookups,
}: Server): Promise<{ mail: boolean; signup: boolean }> {
  return {
    mail: settings.smtpUrl !== undefined,
    signup: settings.signup === 'first' ? !(await lookups.hasMinistry()) : settings.signup === 'open',
  };
}

export async function signIn(server: Server, { email, password }: Body<'auth.login'>): Promise<Session> {
  const wrong = new Refusal(401, 'wrong_password', 'That email and password do not match');
  const account = await server.lookups.account(email);
  const matches = await tryPassword(server, email, account?.passwordHash ?? null, password);
  if (!account || !matches) throw wrong;
  return server.stores.write(account.ministryId, async (store) => {
    // A change of password while this one was being checked must end this sign-in too.
    if ((await store.accounts.passwordHash(account.staffId)) !== account.passwordHash) throw wrong;
    return startSession(server, store, account.staffId, 'password');
  });
}
