import { z } from 'zod';
import { inFigures, LIMITS } from './limits';
import { defineRoutes, resource } from './route';
import { batchReply, id, itemsOf, ownIdentity, requiredText, stamped, stored, text } from './values';

export const MOST_ITEMS = 50;
const TOO_MANY_ITEMS = `A checklist holds at most ${MOST_ITEMS} items`;
const TOO_MANY_TICKS = `Send at most ${inFigures(LIMITS.marksPerRequest)} ticks at once`;

const title = requiredText('Enter a title');
const itemText = requiredText('Name the item');
const itemInput = z.object({ id: id.optional(), text: itemText });

/** What the editor holds. A row left blank is not an item. */
export const checklistDraft = z.object({
  title,
  items: z
    .array(z.object({ id, text: text(LIMITS.nameLength) }))
    .transform((rows) => rows.filter((row) => row.text !== '')),
});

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
      items: z
        .array(z.union([itemText, itemInput], 'Name the item'))
        .max(MOST_ITEMS, TOO_MANY_ITEMS)
        .optional(),
      ...ownIdentity,
    }),
    update: z.object({
      title: title.optional(),
      items: z.array(itemInput).max(MOST_ITEMS, TOO_MANY_ITEMS).optional(),
      ...stamped,
    }),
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
    body: z.object({
      ticks: z.array(z.object({ ...tickFields, ...stamped })).max(LIMITS.marksPerRequest, TOO_MANY_TICKS),
    }),
    reply: batchReply,
    onRepeat: 'sameReply',
  },
});
