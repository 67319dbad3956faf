import type { importRoutes } from '@ymd/core/contract/imports';
import type { Handlers } from './handler';

export const importHandlers = {} as Handlers<typeof importRoutes>;
