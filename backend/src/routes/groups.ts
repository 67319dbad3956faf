import type { groupRoutes } from '@ymd/core/contract/groups';
import type { Handlers } from './handler';

export const groupHandlers = {} as Handlers<typeof groupRoutes>;
