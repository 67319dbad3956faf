import { z } from 'zod';
import { defineRoutes } from './route';
import { id } from './values';

const reach = z.object({
  recipients: z.array(z.object({ phone: z.string(), studentIds: z.array(id) })),
  skipped: z.array(z.object({ studentId: id, reason: z.enum(['doNotText', 'noPhone']) })),
});
export type Reach = z.infer<typeof reach>;
export type Skipped = Reach['skipped'][number];

export const textingRoutes = defineRoutes({});
