import type { photoRoutes } from '@ymd/core/contract/photos';
import type { Handlers } from './handler';

export const photoHandlers = {} as Handlers<typeof photoRoutes>;
