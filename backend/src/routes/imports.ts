import type { importRoutes } from '@ymd/core/contract/imports';
import { exportMinistry } from '../services/imports/export';
import {
  describeFile,
  getImport,
  listImports,
  readHistoryFile,
  readRosterFile,
  runImport,
} from '../services/imports/imports';
import { undoImport } from '../services/imports/undo';
import type { Handlers } from './handler';

export const importHandlers: Handlers<typeof importRoutes> = {
  'imports.columns': ({ store, file, body }) => describeFile(store, file.bytes, body),
  'imports.roster': {
    prepare: async ({ store, file, body }) => {
      const read = await readRosterFile(store, file.bytes, body);
      return (call) => runImport(call.actor, call.store, read, call.query.dryRun);
    },
  },
  'imports.attendance': {
    prepare: async ({ store, file, body }) => {
      const read = await readHistoryFile(store, file.bytes, body);
      return (call) => runImport(call.actor, call.store, read, call.query.dryRun);
    },
  },
  'imports.list': ({ store }) => listImports(store),
  'imports.get': ({ store, params }) => getImport(store, params.id),
  'imports.remove': ({ actor, store, params }) => undoImport(actor, store, params.id),
  'ministry.export': ({ server, actor, store }) => exportMinistry(server, actor, store),
};
