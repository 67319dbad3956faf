import type { checklistRoutes } from '@ymd/core/contract/checklists';
import type { Handlers } from './handler';

export const checklistHandlers = {} as Handlers<typeof checklistRoutes>;
