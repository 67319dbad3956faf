import { defineRoutes } from './route';

export const trendRoutes = defineRoutes({});
