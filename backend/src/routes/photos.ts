import type { photoRoutes } from '@ymd/core/contract/photos';
import { cleanPhoto, readPhoto, setPhoto } from '../services/photos';
import type { Handlers } from './handler';

export const photoHandlers: Handlers<typeof photoRoutes> = {
  'photos.upload': {
    async prepare({ file, store: before, params }) {
      await before.students.get(params.id);
      const jpeg = await cleanPhoto(file.bytes);
      return ({ store, body }) => setPhoto(store, params.id, jpeg, body.updatedAt);
    },
  },
  'photos.remove': async ({ store, params, query }) =>
    void (await setPhoto(store, params.id, null, query.updatedAt)),
  'media.get': ({ store, params }) => readPhoto(store, params.key),
};
