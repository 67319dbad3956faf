import type { groupRoutes } from '@ymd/core/contract/groups';
import { explain } from '@ymd/core/groups/explain';
import { previewRules } from '@ymd/core/groups/preview';
import { readyMadeCounts, readyMadeMembers } from '@ymd/core/groups/readyMade';
import { groupsOfStudent, membersWithReasons } from '@ymd/core/groups/reasons';
import {
  createGroup,
  getGroup,
  listGroups,
  removeGroup,
  setMember,
  snapshotWithGroup,
  updateGroup,
} from '../services/groups';
import { listed } from '../services/lists';
import type { Handlers } from './handler';

export const groupHandlers: Handlers<typeof groupRoutes> = {
  'groups.list': ({ store }) => listGroups(store),
  'groups.get': ({ store, params }) => getGroup(store, params.id),
  'groups.create': ({ store, body }) => createGroup(store, body),
  'groups.update': ({ store, params, body }) => updateGroup(store, params.id, body),
  'groups.remove': ({ store, params }) => removeGroup(store, params.id),
  'groupMembers.add': ({ store, params, body }) => setMember(store, params, true, body?.updatedAt),
  'groupMembers.remove': ({ store, params, query }) => setMember(store, params, false, query.updatedAt),

  'groupMembers.list': async ({ store, params: { id } }) =>
    listed(membersWithReasons(await snapshotWithGroup(store, id), id, store.today)),
  'groups.preview': async ({ store, body: { match = 'all', rules, groupId } }) =>
    previewRules(await store.snapshot(), { match, rules }, store.today, groupId),
  'groups.explain': async ({ store, params: { id, studentId } }) =>
    explain(await snapshotWithGroup(store, id), id, studentId, store.today),
  'groups.ofStudent': async ({ store, params }) => ({
    items: groupsOfStudent(await store.snapshot(), params.id, store.today),
  }),
  'readyMadeGroups.list': async ({ store }) => ({
    items: readyMadeCounts(await store.snapshot(), store.today),
  }),
  'readyMadeGroups.members': async ({ store, params }) => ({
    items: readyMadeMembers(await store.snapshot(), params.key, store.today),
  }),
};
