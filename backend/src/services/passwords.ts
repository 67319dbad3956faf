import { hash, verify } from '@node-rs/argon2';
import { LIMITS } from '@ymd/core/contract/limits';
import { invalid, Refusal } from '@ymd/core/contract/refusal';
import type { Store } from '../db/store';
import type { Actor, Body, Server } from './context';
import { hashToken, newToken, signInAgain } from './sessions';

/** For this long, having opened a link stands in for a forgotten password. */
const LINK_PROOF_MS = 60 * 60_000;

/** Checked when there is no password to check, so that an unknown email takes as long as a wrong password. */
const decoy = hash(newToken());

/** Every check of a password counts against its email's allowance, whether or not that has an account. */
export async function tryPassword(
  server: Server,
  email: string,
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  const { failedSignIns, failedSignInMinutes } = LIMITS;
  const key = hashToken(email);
  if (
    (await server.lookups.countAttempt(key, server.clock(), failedSignInMinutes * 60_000)) > failedSignIns
  ) {
    const message = `${failedSignIns} sign-ins have failed. Try again in ${failedSignInMinutes} minutes`;
    throw new Refusal(429, 'too_many_attempts', message);
  }
  const matches = await verify(passwordHash ?? (await decoy), password);
  if (matches) await server.lookups.clearAttempts(key);
  return matches;
}

export interface SignedIn {
  actor: Actor;
  store: Store;
  server: Server;
  sessionId: string;
}

export async function passwordStatus({
  actor,
  store,
  sessionId,
}: SignedIn): Promise<{ isSet: boolean; needsCurrent: boolean }> {
  const isSet = (await store.accounts.passwordHash(actor.id)) !== null;
  const session = await store.accounts.session(sessionId);
  const provenByLink = session?.byLink && store.now - session.startedAt < LINK_PROOF_MS;
  return { isSet, needsCurrent: isSet && !provenByLink };
}

/** Stops someone who only holds an unlocked phone. Call it outside a transaction, as it counts the attempt in its own. */
export async function proveIdentity(call: SignedIn, currentPassword: string | undefined): Promise<void> {
  const { actor, store, server } = call;
  if (!(await passwordStatus(call)).needsCurrent) return;
  if (!currentPassword) throw invalid('Enter your current password', 'currentPassword');
  if (!(await tryPassword(server, actor.email, await store.accounts.passwordHash(actor.id), currentPassword)))
    throw invalid('That is not your current password', 'currentPassword');
}

/** The schema has refused the common guesses. This one differs for each person. */
export function hashNewPassword(password: string, email: string): Promise<string> {
  if (password.trim().toLowerCase() === email)
    throw invalid('Do not use your email address as your password', 'password');
  return hash(password);
}

/** The slow half of setting a password. Gives the hash to store. */
export async function acceptPassword(call: SignedIn, body: Body<'auth.setPassword'>): Promise<string> {
  await proveIdentity(call, body.currentPassword);
  // Someone who was locked out, and came in by a link, can use the new password at once.
  await call.server.lookups.clearAttempts(hashToken(call.actor.email));
  return hashNewPassword(body.password, call.actor.email);
}

export async function storePassword(
  { actor, store, sessionId }: SignedIn,
  passwordHash: string,
): Promise<void> {
  if (!(await store.accounts.session(sessionId))) throw signInAgain();
  await store.accounts.setPassword(actor.id, passwordHash, sessionId);
}
