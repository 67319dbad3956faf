import type { serverRoutes } from '@ymd/core/contract/server';
import type { Handlers } from './handler';

export const serverHandlers: Handlers<typeof serverRoutes> = {
  health: async ({ server }) => {
    await server.lookups.ping();
    return { status: 'ok' };
  },
  'audit.list': async ({ store }) => ({
    items: (await store.auditEntries.all(1000)).map(({ ministryId, updatedAt, ...entry }) => entry),
  }),
};
