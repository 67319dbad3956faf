import type { reportRoutes } from '@ymd/core/contract/reports';
import type { Handlers } from './handler';

export const reportHandlers = {} as Handlers<typeof reportRoutes>;
