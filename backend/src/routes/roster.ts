import type { Parent, rosterRoutes } from '@ymd/core/contract/roster';
import {
  createConnection,
  getConnection,
  removeConnection,
  setConnected,
  updateConnection,
} from '../services/connections';
import { eraseStudent, mergeStudents } from '../services/duplicates';
import { createLabel, removeLabel, renameLabel, shownLabel } from '../services/labels';
import { listed, recordLister } from '../services/lists';
import { createParent, linkParent, updateParent, withStudents } from '../services/parents';
import { listPromotions, promote, undoPromotion } from '../services/promotions';
import { createStudent, listStudents, shownStudent, updateStudent } from '../services/students';
import type { Handlers } from './handler';

const parentList = recordLister((parent: Parent) => parent);

export const rosterHandlers: Handlers<typeof rosterRoutes> = {
  'students.list': ({ store }) => listStudents(store),
  'students.get': async ({ store, params }) => shownStudent(await store.students.get(params.id)),
  'students.create': ({ store, body }) => createStudent(store, body),
  'students.update': ({ store, params, body }) => updateStudent(store, params.id, body),
  'students.remove': ({ actor, store, params }) => eraseStudent(actor, store, params.id),
  'students.merge': ({ actor, store, params, body }) =>
    mergeStudents(actor, store, params.id, body.duplicateId),

  'parents.list': async ({ store }) => parentList((await store.snapshot()).parents),
  'parents.get': async ({ store, params }) => withStudents(store, await store.parents.get(params.id)),
  'parents.create': ({ store, body }) => createParent(store, body),
  'parents.update': ({ store, params, body }) => updateParent(store, params.id, body),
  'parents.remove': ({ store, params }) => store.parents.remove(params.id),
  'parentLinks.add': ({ store, params, body }) => linkParent(store, params, true, body?.updatedAt),
  'parentLinks.remove': ({ store, params, query }) => linkParent(store, params, false, query.updatedAt),

  'schools.list': async ({ store }) => ({ items: (await store.snapshot()).schools.map(shownLabel) }),
  'schools.get': async ({ store, params }) => shownLabel(await store.schools.get(params.id)),
  'schools.create': ({ store, body }) => createLabel(store, 'schools', body),
  'schools.update': ({ store, params, body }) => renameLabel(store, 'schools', params.id, body),
  'schools.remove': ({ store, params }) => removeLabel(store, 'schools', params.id),

  'connections.list': async ({ store }) => listed((await store.snapshot()).connections),
  'connections.get': ({ store, params }) => getConnection(store, params.id),
  'connections.create': ({ actor, store, body }) => createConnection(actor, store, body),
  'connections.update': ({ actor, store, params, body }) => updateConnection(actor, store, params.id, body),
  'connections.remove': ({ actor, store, params }) => removeConnection(actor, store, params.id),
  'staffStudents.add': async ({ actor, store, params, body }) => {
    await setConnected(actor, store, { staffId: params.id, studentId: params.studentId, ...body }, true);
  },
  'staffStudents.remove': async ({ actor, store, params, query }) => {
    await setConnected(actor, store, { staffId: params.id, studentId: params.studentId, ...query }, false);
  },

  'promotions.list': ({ store }) => listPromotions(store),
  'promotions.create': ({ actor, store, query }) => promote(actor, store, query.dryRun ?? false),
  'promotions.remove': ({ actor, store, params }) => undoPromotion(actor, store, params.id),
};
