import type { importRoutes } from '@ymd/core/contract/imports';
import type { Handlers } from './handler';

// Loaded on first use: most days need neither the file readers nor the memory that they take.
const imports = () => import('../services/imports/imports');
const undo = () => import('../services/imports/undo');
const fullExport = () => import('../services/imports/export');

export const importHandlers: Handlers<typeof importRoutes> = {
  'imports.columns': async ({ store, file, body }) => (await imports()).describeFile(store, file.bytes, body),
  'imports.roster': {
    prepare: async ({ store, file, body }) => {
      const { readRosterFile, runImport } = await imports();
      const read = await readRosterFile(store, file.bytes, body);
      return (call) => runImport(call.actor, call.store, read, call.query.dryRun);
    },
  },
  'imports.attendance': {
    prepare: async ({ store, file, body }) => {
      const { readHistoryFile, runImport } = await imports();
      const read = await readHistoryFile(store, file.bytes, body);
      return (call) => runImport(call.actor, call.store, read, call.query.dryRun);
    },
  },
  'imports.list': async ({ store }) => (await imports()).listImports(store),
  'imports.get': async ({ store, params }) => (await imports()).getImport(store, params.id),
  'imports.remove': {
    prepare: async () => {
      const { undoImport } = await undo();
      return ({ actor, store, params }) => undoImport(actor, store, params.id);
    },
  },
  'ministry.export': async ({ server, actor, store }) =>
    (await fullExport()).exportMinistry(server, actor, store),
};
