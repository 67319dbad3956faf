import { z } from 'zod';
import { LIMITS } from './limits';
import { defineRoutes, stampQuery } from './route';
import { id } from './values';

/** The side of a stored photo, and its JPEG quality. */
export const PHOTO_PIXELS = 800;
export const PHOTO_QUALITY = 0.8;

export const photoRoutes = defineRoutes({
  'photos.upload': {
    method: 'POST',
    path: '/students/:id/photo',
    summary: 'Set a student’s photo from a JPEG, PNG or WebP file',
    access: 'editStudents',
    upload: { field: 'photo', maxBytes: LIMITS.photoBytes },
    body: stampQuery,
    reply: z.object({ photoKey: id.nullable().describe('Null when a later removal has already won') }),
    onRepeat: 'sameReply',
  },
  'photos.remove': {
    method: 'DELETE',
    path: '/students/:id/photo',
    summary: 'Remove a student’s photo',
    access: 'editStudents',
    query: stampQuery,
  },
  'media.get': {
    method: 'GET',
    path: '/media/:key',
    summary: 'Read a photo of the caller’s ministry',
    access: 'staff',
    download: 'image/jpeg',
  },
});
