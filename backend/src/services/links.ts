import { randomInt } from 'node:crypto';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { DAY_MS } from '@ymd/core/calendar/days';
import type { Session, SignInLink, Staff } from '@ymd/core/contract/accounts';
import { conflict, Refusal } from '@ymd/core/contract/refusal';
import type { Store } from '../db/store';
import type { Actor, Body, Server } from './context';
import { type Letter, sendMail } from './mail';
import { hashToken, newToken, startSession } from './sessions';
import { accessOf, addStaff, getStaff } from './staff';

const FROM_ADMIN = { ms: 7 * DAY_MS, words: '7 days' };
const SELF_SERVICE = { ms: 15 * 60_000, words: '15 minutes' };
/** In one self-service link's lifetime, so that a stranger cannot flood an inbox. */
const MOST_REQUESTS = 5;
const LONGEST_PAUSE_MS = 2000;

interface AdminCall {
  actor: Actor;
  store: Store;
  server: Server;
  afterCommit: (work: () => Promise<void>) => void;
}

/** The token follows `#`, which a browser sends to no server, proxy or log. */
async function makeLink(server: Server, store: Store, staff: Staff, lifeMs: number): Promise<SignInLink> {
  if (!staff.active)
    throw conflict('not_active', 'That account is deactivated. An admin must make it active first');
  const token = newToken();
  await store.accounts.addLink(staff.id, hashToken(token), store.now + lifeMs);
  return { staff, token, link: `${server.origin()}/link#${token}`, mailed: false };
}

function letterFor({ staff, link }: SignInLink, ministry: string, life: string, why: string): Letter {
  return {
    to: staff.email,
    subject: `Sign in to ${ministry}`,
    text: `Hi ${staff.firstName},\n\n${why}\n\n${link}\n\nThe link works once, for ${life}. If you were not expecting it, ignore this email.\n`,
  };
}

async function linkFromAdmin(
  { actor, store, server, afterCommit }: AdminCall,
  staff: Staff,
): Promise<SignInLink> {
  const made = await makeLink(server, store, staff, FROM_ADMIN.ms);
  const { name } = store.ministry;
  const why = `${actor.firstName} ${actor.lastName} has invited you to sign in to ${name}:`;
  afterCommit(async () => {
    made.mailed = await sendMail(server, letterFor(made, name, FROM_ADMIN.words, why));
  });
  return made;
}

export async function invite(call: AdminCall, body: Body<'auth.invite'>): Promise<SignInLink> {
  const staff = await addStaff(call.store, body, null);
  await call.store.audit(call.actor.id, 'invite', staff.id, accessOf(staff));
  return linkFromAdmin(call, staff);
}

export async function freshLink(call: AdminCall, staffId: string): Promise<SignInLink> {
  const staff = await getStaff(call.store, staffId);
  await call.store.accounts.dropLinks(staffId);
  await call.store.audit(call.actor.id, 'signInLink', staffId);
  return linkFromAdmin(call, staff);
}

async function mailOwnLink(server: Server, email: string): Promise<void> {
  const requests = await server.lookups.countAttempt(
    hashToken(`link:${email}`),
    server.clock(),
    SELF_SERVICE.ms,
  );
  const account = requests <= MOST_REQUESTS && (await server.lookups.account(email));
  if (!account) return;
  // Made at once, the link would hold up the asker's next request, and so show that the account exists.
  await setTimeout(randomInt(LONGEST_PAUSE_MS), undefined, { ref: false });
  const letter = await server.stores.write(account.ministryId, async (store) => {
    const staff = await store.staff.get(account.staffId);
    if (!staff.active) return undefined;
    const made = await makeLink(server, store, staff, SELF_SERVICE.ms);
    return letterFor(
      made,
      store.ministry.name,
      SELF_SERVICE.words,
      'Here is the sign-in link that you asked for:',
    );
  });
  if (letter) await sendMail(server, letter);
}

/** All the work comes after the reply, so that its timing cannot tell who has an account. */
export async function requestLink(server: Server, email: string): Promise<void> {
  if (!server.settings.smtpUrl) return;
  setImmediate()
    .then(() => mailOwnLink(server, email))
    .catch((error: unknown) => server.logFailure(error, 'making a sign-in link'));
}

/** For the server's `link` command, which lets a locked-out admin back in. */
export async function linkForEmail(server: Server, email: string): Promise<string> {
  const account = await server.lookups.account(email.trim().toLowerCase());
  if (!account) throw new Error(`No account has the email address ${email}`);
  return server.stores.write(account.ministryId, async (store) => {
    const staff = await store.staff.get(account.staffId);
    await store.audit(staff.id, 'signInLink', staff.id, { fromServer: true });
    return (await makeLink(server, store, staff, SELF_SERVICE.ms)).link;
  });
}

export async function verifyLink(server: Server, token: string): Promise<Session> {
  const spent = new Refusal(
    401,
    'link_expired',
    'This link has expired or was already used. Ask your admin for a new one',
  );
  const link = await server.lookups.link(hashToken(token));
  if (!link) throw spent;
  return server.stores.write(link.ministryId, async (store) => {
    const staffId = await store.accounts.spendLink(hashToken(token));
    if (!staffId) throw spent;
    return startSession(server, store, staffId, 'link');
  });
}
