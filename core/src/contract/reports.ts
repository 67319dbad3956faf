import { z } from 'zod';
import { defineRoutes, resource } from './route';
import { ownIdentity, requiredText, stamped, stored } from './values';

export const layoutFields = z.object({
  name: requiredText('Enter a name'),
  fields: z.array(z.string()).min(1),
});
export const layout = layoutFields.extend(stored);
export type Layout = z.infer<typeof layout>;

export const reportRoutes = defineRoutes({
  ...resource('layouts', {
    one: 'report layout',
    record: layout,
    create: layoutFields.extend(ownIdentity),
    update: layoutFields.partial().extend(stamped),
    read: 'manageGroups',
    write: 'manageGroups',
  }),
});
