import { accountRoutes } from './accounts';
import { careRoutes } from './care';
import { checklistRoutes } from './checklists';
import { eventRoutes } from './events';
import { groupRoutes } from './groups';
import { importRoutes } from './imports';
import { photoRoutes } from './photos';
import { reportRoutes } from './reports';
import { rosterRoutes } from './roster';
import { serverRoutes } from './server';
import { textingRoutes } from './texting';
import { trendRoutes } from './trends';

export type Routes = typeof serverRoutes &
  typeof accountRoutes &
  typeof rosterRoutes &
  typeof photoRoutes &
  typeof eventRoutes &
  typeof careRoutes &
  typeof trendRoutes &
  typeof groupRoutes &
  typeof checklistRoutes &
  typeof reportRoutes &
  typeof textingRoutes &
  typeof importRoutes;
export type RouteName = keyof Routes;

/** Every route of the API. The server binds exactly these, and the app's client is typed from them. */
export const routes: Routes = {
  ...serverRoutes,
  ...accountRoutes,
  ...rosterRoutes,
  ...photoRoutes,
  ...eventRoutes,
  ...careRoutes,
  ...trendRoutes,
  ...groupRoutes,
  ...checklistRoutes,
  ...reportRoutes,
  ...textingRoutes,
  ...importRoutes,
};
