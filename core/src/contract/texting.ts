import { defineRoutes } from './route';

export const textingRoutes = defineRoutes({});
