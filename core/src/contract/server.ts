import { z } from 'zod';
import { defineRoutes } from './route';
import { id, instant, itemsOf } from './values';

/** On every reply: the server's clock in epoch milliseconds. A reply without it is not ours, but a portal's or a proxy's. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const auditAction = z.enum([
  'report',
  'export',
  'import',
  'importUndone',
  'erase',
  'merge',
  'promotion',
  'promotionUndone',
  'invite',
  'signInLink',
  'permissions',
  'accountDeleted',
]);
export type AuditAction = z.infer<typeof auditAction>;

const auditEntry = z.object({
  id,
  staffId: id,
  action: auditAction,
  subjectId: id.nullable().describe('The student, staff member, group or import that it was done to'),
  detail: z
    .record(z.string(), z.union([z.number(), z.boolean()]))
    .describe('Counts and switches, never names'),
  createdAt: instant,
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const serverRoutes = defineRoutes({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the database does',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
  'audit.list': {
    method: 'GET',
    path: '/ministry/audit',
    summary: 'List the latest 1,000 exports, imports, erasures and permission changes, newest first',
    access: 'admin',
    reply: itemsOf(auditEntry),
  },
});
