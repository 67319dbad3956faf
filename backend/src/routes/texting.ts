import type { textingRoutes } from '@ymd/core/contract/texting';
import type { Handlers } from './handler';

export const textingHandlers = {} as Handlers<typeof textingRoutes>;
