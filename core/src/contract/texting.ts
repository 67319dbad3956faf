import { z } from 'zod';
import { audience } from './care';
import { defineRoutes } from './route';
import { id, studentIds } from './values';

const reach = z.object({
  recipients: z.array(z.object({ phone: z.string(), studentIds: z.array(id) })),
  skipped: z.array(z.object({ studentId: id, reason: z.enum(['doNotText', 'noPhone']) })),
});
export type Reach = z.infer<typeof reach>;
export type Skipped = Reach['skipped'][number];

const options = z.object({ audience: audience.default('students') });

export const textingRoutes = defineRoutes({
  'recipients.ofGroup': {
    method: 'GET',
    path: '/groups/:id/recipients',
    summary: 'List the numbers that reach a group, and the members whom none reaches',
    access: 'sendTexts',
    query: options,
    reply: reach,
  },
  'recipients.ofStudents': {
    method: 'POST',
    path: '/recipients',
    summary: 'List the numbers that reach any list of students, and those whom none reaches',
    access: 'sendTexts',
    readOnly: true,
    query: options,
    body: z.object({ studentIds, audience: audience.optional() }),
    reply: reach,
  },
});
