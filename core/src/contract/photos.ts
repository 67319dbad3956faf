import { defineRoutes } from './route';

/** The side of a stored photo, and its JPEG quality. */
export const PHOTO_PIXELS = 800;
export const PHOTO_QUALITY = 0.8;

export const photoRoutes = defineRoutes({});
