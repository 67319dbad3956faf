import type { reportRoutes } from '@ymd/core/contract/reports';
import { createLayout, updateLayout } from '../services/layouts';
import { logExport, reportOnGroup, reportOnNames } from '../services/reports';
import type { Handlers } from './handler';

export const reportHandlers: Handlers<typeof reportRoutes> = {
  'reports.ofGroup': (call) => reportOnGroup(call, call.params.id, call.query),
  'reports.ofNames': (call) => reportOnNames(call, call.body),
  'reports.logExport': ({ actor, store, body }) => logExport(actor, store, body),

  'layouts.list': async ({ store }) => ({ items: await store.layouts.all() }),
  'layouts.get': ({ store, params }) => store.layouts.get(params.id),
  'layouts.create': ({ store, body }) => createLayout(store, body),
  'layouts.update': ({ store, params, body }) => updateLayout(store, params.id, body),
  'layouts.remove': ({ store, params }) => store.layouts.remove(params.id),
};
