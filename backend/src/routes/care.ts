import type { careRoutes } from '@ymd/core/contract/care';
import { createContact, removeContact, updateContact } from '../services/contacts';
import { listed } from '../services/lists';
import { createMoment, getMoment, listMoments, removeMoment, updateMoment } from '../services/moments';
import type { Handlers } from './handler';

export const careHandlers: Handlers<typeof careRoutes> = {
  'moments.list': ({ actor, store, query }) => listMoments(actor, store, query.studentId),
  'moments.get': ({ actor, store, params }) => getMoment(actor, store, params.id),
  'moments.create': ({ actor, store, body }) => createMoment(actor, store, body),
  'moments.update': ({ actor, store, params, body }) => updateMoment(actor, store, params.id, body),
  'moments.remove': ({ actor, store, params }) => removeMoment(actor, store, params.id),

  'contacts.list': async ({ store }) => listed((await store.snapshot()).contacts),
  'contacts.get': ({ store, params }) => store.contacts.get(params.id),
  'contacts.create': ({ actor, store, body }) => createContact(actor, store, body),
  'contacts.update': ({ actor, store, params, body }) => updateContact(actor, store, params.id, body),
  'contacts.remove': ({ actor, store, params }) => removeContact(actor, store, params.id),

  'templates.list': async ({ store }) => ({ items: await store.templates.all() }),
  'templates.get': ({ store, params }) => store.templates.get(params.id),
  'templates.create': ({ store, body }) => store.templates.create(body),
  'templates.update': ({ store, params, body }) => store.templates.update(params.id, body),
  'templates.remove': ({ store, params }) => store.templates.remove(params.id),
};
