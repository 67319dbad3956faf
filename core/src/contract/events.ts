import { z } from 'zod';
import { inFigures, LIMITS } from './limits';
import { defineRoutes, resource } from './route';
import {
  batchReply,
  blankable,
  id,
  instant,
  itemsOf,
  ownIdentity,
  requiredText,
  stamped,
  stored,
  text,
} from './values';

const seriesFields = z.object({ name: requiredText('Enter a name') });
export const series = seriesFields.extend(stored);
export type Series = z.infer<typeof series>;

const CHECK_GUESTS = `Enter a whole number from 0 to ${inFigures(LIMITS.guests)}`;

export const eventFields = z.object({
  name: requiredText('Enter a name'),
  startAt: instant,
  endAt: instant,
  location: blankable(text(LIMITS.nameLength)),
  note: blankable(text(LIMITS.longTextLength)),
  seriesId: id.nullable(),
  guests: z.int(CHECK_GUESTS).min(0, CHECK_GUESTS).max(LIMITS.guests, CHECK_GUESTS),
});

/** The one rule that spans two fields, for `schema.check(endsAfterStart)`. */
export const endsAfterStart = z.refine<{ startAt: string; endAt: string }>(
  ({ startAt, endAt }) => Date.parse(endAt) > Date.parse(startAt),
  { path: ['endAt'], error: 'The end must be after the start' },
);

export const event = eventFields.extend({
  ...stored,
  location: z.string().nullable(),
  note: z.string().nullable(),
  studentsPresent: z.int().describe('Students marked present by name; guests are apart'),
});
export type MinistryEvent = z.infer<typeof event>;
export const EVENT_DEFAULTS = {
  location: null,
  note: null,
  seriesId: null,
  guests: 0,
} as const satisfies Partial<MinistryEvent>;

const markFields = { personId: id, personType: z.enum(['student', 'staff']), present: z.boolean() };
export const mark = z.object({ ...markFields, markedBy: id, markedAt: instant });
export type Mark = z.infer<typeof mark>;
const markChange = z.object({ ...markFields, ...stamped });
export type MarkChange = z.infer<typeof markChange>;

const events = resource('events', {
  one: 'event',
  record: event,
  create: eventFields
    .partial({ location: true, note: true, seriesId: true, guests: true })
    .extend(ownIdentity)
    .check(endsAfterStart),
  update: eventFields.partial().extend(stamped),
  write: 'manageEvents',
});

export const eventRoutes = defineRoutes({
  ...resource('series', {
    one: 'series',
    record: series,
    create: seriesFields.extend(ownIdentity),
    update: seriesFields.partial().extend(stamped),
    write: 'manageEvents',
  }),
  ...events,
  'events.update': { ...events['events.update'], openFields: ['guests'] },
  'guests.add': {
    method: 'POST',
    path: '/events/:id/guests',
    summary: 'Add to an event’s count of guests, or take from it, so that several phones’ counts add up',
    access: 'staff',
    body: z.object({ count: z.int().min(-LIMITS.guests).max(LIMITS.guests), ...stamped }),
    reply: event,
    onRepeat: { read: 'events.get' },
  },
  'attendance.list': {
    method: 'GET',
    path: '/events/:id/attendance',
    summary: 'List an event’s marks, present and absent',
    access: 'staff',
    reply: itemsOf(mark),
  },
  'attendance.mark': {
    method: 'PUT',
    path: '/events/:id/attendance',
    summary: 'Mark people present or absent; other marks stay as they are',
    access: 'staff',
    body: z.object({
      marks: z
        .array(markChange)
        .max(LIMITS.marksPerRequest, `Send at most ${inFigures(LIMITS.marksPerRequest)} marks at once`),
    }),
    reply: batchReply,
    onRepeat: 'sameReply',
  },
});
