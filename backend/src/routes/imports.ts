import type { importRoutes } from '@ymd/core/contract/imports';
import type { Handlers } from './handler';

// Loaded on first use: most days need neither the file readers nor the memory that they take.
const imports = () => import('../services/imports/imports');
const undo = () => import('../services/imports/undo');
const fullExport = () => import('../services/imports/export');

export const importHandlers: Handlers<typeof importRoutes> = {
  'imports.columns': async ({ store, file, body }) => (await imports()).describeFile(store, file.bytes, body),
  'imports.roster': {
    prepare: async (call) => (await imports()).prepareRoster(call, call.file.bytes, call.body),
  },
  'imports.attendance': {
    prepare: async (call) => (await imports()).prepareHistory(call, call.file.bytes, call.body),
  },
  'imports.list': async ({ store }) => (await imports()).listImports(store),
  'imports.get': async ({ store, params }) => (await imports()).getImport(store, params.id),
  'imports.remove': {
    prepare: async ({ server, store, params }) => (await undo()).prepareUndo(server, store, params.id),
  },
  'ministry.export': async ({ server, actor, store }) =>
    (await fullExport()).exportMinistry(server, actor, store),
};
