import { z } from 'zod';
import { message } from '../texting/mergeFields';
import { LIMITS } from './limits';
import { defineRoutes, resource } from './route';
import { id, ownIdentity, plainDate, requiredText, stamped, stored, studentIds } from './values';

const someStudents = studentIds.min(1, 'Choose at least one student');

export const MOMENT_TYPES = ['conversation', 'decision', 'prayer', 'milestone', 'other'] as const;
export const momentFields = z.object({
  studentIds: someStudents,
  type: z.enum(MOMENT_TYPES, 'Choose a type'),
  occurredOn: plainDate,
  body: requiredText('Write what happened', LIMITS.longTextLength),
  visibility: z.enum(['private', 'staff'], 'Choose who may read it'),
});
export const moment = momentFields.extend({ ...stored, staffId: id });
export type Moment = z.infer<typeof moment>;

export const audience = z.enum(['students', 'parents', 'both'], 'Choose students, parents or both');
export type Audience = z.infer<typeof audience>;

const contactFields = z.object({
  studentIds: someStudents,
  channel: z.enum(['text', 'call']),
  audience,
  outcome: z.enum(['opened', 'sent']),
});
export const contact = contactFields.extend({ ...stored, staffId: id });
export type Contact = z.infer<typeof contact>;

export const templateFields = z.object({
  name: requiredText('Enter a name'),
  body: message.min(1, 'Write the message'),
});
export const template = templateFields.extend(stored);
export type Template = z.infer<typeof template>;

const moments = resource('moments', {
  one: 'moment',
  record: moment,
  create: momentFields.partial({ type: true, occurredOn: true, visibility: true }).extend(ownIdentity),
  update: momentFields.partial().extend(stamped),
  write: 'staff',
});

export const careRoutes = defineRoutes({
  // The service shows each person only the moments they may read, and lets only the author or an admin change one.
  ...moments,
  'moments.list': { ...moments['moments.list'], query: z.object({ studentId: id.optional() }) },
  // Anyone may log a call. The service asks for sendTexts to log a text.
  ...resource('contacts', {
    one: 'contact',
    record: contact,
    create: contactFields.partial({ audience: true, outcome: true }).extend(ownIdentity),
    update: contactFields.pick({ outcome: true }).partial().extend(stamped),
    write: 'staff',
  }),
  ...resource('templates', {
    one: 'template',
    record: template,
    create: templateFields.extend(ownIdentity),
    update: templateFields.partial().extend(stamped),
    read: 'sendTexts',
    write: 'sendTexts',
  }),
});
