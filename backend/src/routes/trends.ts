import type { trendRoutes } from '@ymd/core/contract/trends';
import type { Handlers } from './handler';

export const trendHandlers = {} as Handlers<typeof trendRoutes>;
