import type { checklistRoutes } from '@ymd/core/contract/checklists';
import {
  createChecklist,
  listChecklists,
  readChecklist,
  removeChecklist,
  updateChecklist,
} from '../services/checklists';
import { listTicks, setTicks } from '../services/ticks';
import type { Handlers } from './handler';

export const checklistHandlers: Handlers<typeof checklistRoutes> = {
  'checklists.list': ({ store }) => listChecklists(store),
  'checklists.get': ({ store, params }) => readChecklist(store, params.id),
  'checklists.create': ({ store, body }) => createChecklist(store, body),
  'checklists.update': ({ store, params, body }) => updateChecklist(store, params.id, body),
  'checklists.remove': ({ store, params }) => removeChecklist(store, params.id),

  'ticks.list': ({ store, params }) => listTicks(store, params.id),
  'ticks.set': ({ actor, store, params, body }) => setTicks(actor, store, params.id, body),
};
