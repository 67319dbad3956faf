import { DAY_MS } from '@ymd/core/calendar/days';
import type { Session, Staff } from '@ymd/core/contract/accounts';
import { Refusal } from '@ymd/core/contract/refusal';
import type { Store } from '../db/store';
import type { Actor, Body, Server } from './context';
import { hashToken, newToken, startSession } from './sessions';
import { addStaff } from './signIn';

const INVITE_MS = 7 * DAY_MS;

export async function invite(
  actor: Actor,
  store: Store,
  server: Server,
  body: Body<'auth.invite'>,
): Promise<{ staff: Staff; link: string; token: string }> {
  const staff = await addStaff(store, { ...body, role: body.role ?? 'staff' }, null);
  const token = newToken();
  await store.accounts.addLink(staff.id, hashToken(token), store.now + INVITE_MS);
  await store.audit(actor.id, 'invite', staff.id, { admin: staff.role === 'admin', ...staff.permissions });
  return { staff, token, link: `${server.origin()}/link#${token}` };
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
