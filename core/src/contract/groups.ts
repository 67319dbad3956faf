import { z } from 'zod';
import { defineRoutes, membership, resource } from './route';
import { id, ownIdentity, requiredText, stamped, stored } from './values';

export const rule = z.object({
  field: z.string(),
  op: z.enum(['eq', 'neq', 'gte', 'lte', 'in']),
  value: z.json(),
  weeks: z.int().nullish(),
  seriesId: id.nullish(),
});
export type Rule = z.infer<typeof rule>;

export const groupFields = z.object({
  name: requiredText('Enter a name'),
  type: z.enum(['smart', 'managed']),
  match: z.enum(['all', 'any']),
  rules: z.array(rule),
});
export const group = groupFields.extend({ ...stored, memberIds: z.array(id), memberCount: z.int() });
export type Group = z.infer<typeof group>;

export const groupRoutes = defineRoutes({
  ...resource('groups', {
    one: 'group',
    record: group,
    create: groupFields
      .partial({ match: true, rules: true })
      .extend({ memberIds: z.array(id).optional(), ...ownIdentity }),
    update: groupFields.partial().extend(stamped),
    write: 'manageGroups',
  }),
  ...membership('groupMembers', '/groups/:id/members/:studentId', {
    access: 'manageGroups',
    add: 'Add a student to a managed group',
    remove: 'Take a student out of a managed group',
  }),
});
