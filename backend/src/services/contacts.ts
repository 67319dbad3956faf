import { may } from '@ymd/core/contract/access';
import type { Contact } from '@ymd/core/contract/care';
import { notAllowed } from '@ymd/core/contract/refusal';
import type { Store } from '../db/store';
import { requireAuthorOrAdmin, someStudents } from './authorship';
import type { Actor, Body } from './context';

export async function createContact(
  actor: Actor,
  store: Store,
  body: Body<'contacts.create'>,
): Promise<Contact> {
  if (body.channel === 'text' && !may(actor, 'sendTexts')) throw notAllowed();
  const studentIds = await someStudents(store, body.studentIds);
  return store.contacts.create({
    audience: 'students',
    outcome: 'opened',
    ...body,
    studentIds,
    staffId: actor.id,
  });
}

export async function updateContact(
  actor: Actor,
  store: Store,
  id: string,
  body: Body<'contacts.update'>,
): Promise<Contact> {
  requireAuthorOrAdmin(actor, await store.contacts.get(id));
  return store.contacts.update(id, body);
}

export async function removeContact(actor: Actor, store: Store, id: string): Promise<void> {
  requireAuthorOrAdmin(actor, await store.contacts.get(id));
  await store.contacts.remove(id);
}
