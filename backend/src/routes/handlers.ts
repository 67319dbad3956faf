import type { Routes } from '@ymd/core/contract/routes';
import { accountHandlers } from './accounts';
import { careHandlers } from './care';
import { checklistHandlers } from './checklists';
import { eventHandlers } from './events';
import { groupHandlers } from './groups';
import type { Handlers } from './handler';
import { importHandlers } from './imports';
import { photoHandlers } from './photos';
import { reportHandlers } from './reports';
import { rosterHandlers } from './roster';
import { serverHandlers } from './server';
import { textingHandlers } from './texting';
import { trendHandlers } from './trends';

export const handlers: Handlers<Routes> = {
  ...serverHandlers,
  ...accountHandlers,
  ...rosterHandlers,
  ...photoHandlers,
  ...eventHandlers,
  ...careHandlers,
  ...trendHandlers,
  ...groupHandlers,
  ...checklistHandlers,
  ...reportHandlers,
  ...textingHandlers,
  ...importHandlers,
};
