import { z } from 'zod';
import { LIMITS } from './limits';
import { defineRoutes, resource } from './route';
import { batchReply, id, itemsOf, ownIdentity, requiredText, stamped, stored } from './values';

const title = requiredText('Enter a title');
const itemText = requiredText('Name the item');
const itemInput = z.object({ id: id.optional(), text: itemText });

export const checklist = z.object({
  ...stored,
  groupId: id,
  title,
  items: z.array(z.object({ id, itemIndex: z.int(), text: itemText, done: z.int(), total: z.int() })),
});
export type Checklist = z.infer<typeof checklist>;

const tickFields = { itemId: id, studentId: id, done: z.boolean() };
export const tick = z.object({ ...tickFields, updatedBy: id, updatedAt: stored.updatedAt });
export type Tick = z.infer<typeof tick>;

export const checklistRoutes = defineRoutes({
  ...resource('checklists', {
    one: 'checklist',
    record: checklist,
    create: z.object({
      groupId: id,
      title,
      items: z.array(z.union([itemText, itemInput])).optional(),
      ...ownIdentity,
    }),
    update: z.object({ title: title.optional(), items: z.array(itemInput).optional(), ...stamped }),
    write: 'manageGroups',
  }),
  'ticks.list': {
    method: 'GET',
    path: '/checklists/:id/ticks',
    summary: 'List a checklist’s ticks',
    access: 'staff',
    reply: itemsOf(tick),
  },
  'ticks.set': {
    method: 'PUT',
    path: '/checklists/:id/ticks',
    summary: 'Tick or untick items; other ticks stay as they are',
    access: 'staff',
    body: z.object({ ticks: z.array(z.object({ ...tickFields, ...stamped })).max(LIMITS.marksPerRequest) }),
    reply: batchReply,
    onRepeat: 'sameReply',
  },
});
