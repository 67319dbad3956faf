import { hash, verify } from '@node-rs/argon2';
import { PERMISSIONS } from '@ymd/core/contract/access';
import type { Session, Staff } from '@ymd/core/contract/accounts';
import { LIMITS } from '@ymd/core/contract/limits';
import { conflict, Refusal } from '@ymd/core/contract/refusal';
import { isDuplicate } from '../db/database';
import type { Store } from '../db/store';
import { signupClosed } from '../db/stores';
import type { Body, Server } from './context';
import { hashToken, newToken, startSession } from './sessions';

type Newcomer = Pick<Staff, 'firstName' | 'lastName' | 'email' | 'role'> & {
  permissions?: Partial<Staff['permissions']>;
};

/** Permissions that are not given are not granted. */
export async function addStaff(store: Store, person: Newcomer, passwordHash: string | null): Promise<Staff> {
  const { firstName, lastName, email, role } = person;
  const permissions = Object.fromEntries(
    PERMISSIONS.map((name) => [name, person.permissions?.[name] ?? false]),
  ) as Staff['permissions'];
  const staff = await store.staff
    .create({ firstName, lastName, email, role, permissions, phone: null, active: true })
    .catch((error: unknown) => {
      throw isDuplicate(error)
        ? conflict('email_taken', 'That email address already has an account', 'email')
        : error;
    });
  await store.accounts.open(staff.id, passwordHash);
  return staff;
}

export async function signUp(server: Server, body: Body<'auth.signup'>): Promise<Session> {
  const { signup } = server.settings;
  if (signup === 'closed') throw signupClosed();
  const passwordHash = await hash(body.password);
  const ministry = { name: body.ministryName, timeZone: body.timeZone, region: body.region ?? 'US' };
  return server.stores.found(ministry, signup === 'first', async (store) => {
    const permissions = Object.fromEntries(PERMISSIONS.map((name) => [name, true]));
    const admin = await addStaff(store, { ...body, role: 'admin', permissions }, passwordHash);
    return startSession(server, store, admin.id, 'password');
  });
}

let decoy: Promise<string> | undefined;

export async function signIn(server: Server, { email, password }: Body<'auth.login'>): Promise<Session> {
  const key = hashToken(email);
  const { failedSignIns, failedSignInMinutes } = LIMITS;
  if (
    (await server.lookups.countAttempt(key, server.clock(), failedSignInMinutes * 60_000)) > failedSignIns
  ) {
    throw new Refusal(
      429,
      'too_many_attempts',
      `${failedSignIns} sign-ins have failed. Try again in ${failedSignInMinutes} minutes`,
    );
  }
  const account = await server.lookups.account(email);
  // An unknown email is checked against a decoy, so that it takes as long as a wrong password.
  const matches = await verify(account?.passwordHash ?? (await (decoy ??= hash(newToken()))), password);
  if (!account || !matches) throw new Refusal(401, 'wrong_password', 'That email and password do not match');
  await server.lookups.clearAttempts(key);
  return server.stores.write(account.ministryId, (store) =>
    startSession(server, store, account.staffId, 'password'),
  );
}
