import { z } from 'zod';
import { type Day, parseDay } from '../calendar/days';
import { FIRST_GRADE, LAST_GRADE } from '../people/grades';
import { toE164 } from '../people/phones';
import { inFigures, LIMITS } from './limits';

export const id = z.guid('That id is not valid').toLowerCase();

/** A list is measured before its items are read, so a bound also caps what a list of wrong values can cost. */
export const studentIds = z
  .array(id, 'List the students')
  .max(LIMITS.studentsPerList, `List at most ${inFigures(LIMITS.studentsPerList)} students at once`);

/** A date that the server works out, such as the same week a year before. It can lie outside the years that we take. */
export const anyDate = z.iso.date('Check the date');
export const plainDate = anyDate.refine((date) => date >= '1900' && date < '2200', 'Check the year');

/** A day inside those years at each end, so that an instant's date is a `plainDate` in every zone. */
export const ERA = { from: Date.parse('1900-01-02'), to: Date.parse('2199-12-31') };
export const instant = z.iso
  .datetime({ offset: true, error: 'Check the date and time' })
  .refine((value) => Date.parse(value) >= ERA.from && Date.parse(value) < ERA.to, 'Check the year');

/** The options of a text's `.max`. Its later checks are passed over, so that none works through a megabyte. */
export const atMost = (max: number): [number, { error: string; abort: true }] => [
  max,
  { error: `Use at most ${inFigures(max)} characters`, abort: true },
];

/** Trimmed text. PostgreSQL cannot store NUL, and neither engine keeps half of a surrogate pair. */
export function text(max: number, missing = 'Enter some text'): z.ZodString {
  return z
    .string(missing)
    .trim()
    .max(...atMost(max))
    .refine((value) => !/[\0\ud800-\udfff]/u.test(value), 'Remove the unreadable characters');
}

export function requiredText(missing: string, max: number = LIMITS.nameLength): z.ZodString {
  return text(max, missing).min(1, missing);
}

/** An emptied form field means "unknown", like null. */
export function blankable<Schema extends z.ZodType<string, string>>(
  schema: Schema,
): z.ZodType<string | null, string | null> {
  return z.preprocess(
    (value: string | null) => (typeof value === 'string' ? value.trim() || null : value),
    (schema as z.ZodType<string, string>).nullable(),
  );
}

export const firstName = requiredText('Enter a first name');
export const lastName = requiredText('Enter a last name');
export const email = z
  .string('Enter an email address')
  .trim()
  .toLowerCase()
  .max(254, 'Check email address')
  .pipe(z.email('Check email address'));

const CHECK_PHONE = 'Check phone number';
/** A phone as it was typed. Only `phoneIn` can judge it, since that takes the ministry's region. */
export const typedPhone = blankable(z.string(CHECK_PHONE).max(60, CHECK_PHONE));

export function phoneIn(region: string): z.ZodType<string | null, string | null> {
  return typedPhone.transform((value, context) => {
    const phone = value === null ? null : toE164(value, region);
    if (value !== null && phone === null) context.addIssue(CHECK_PHONE);
    return phone;
  });
}

export function birthDateBy(today: Day): z.ZodType<string | null, string | null> {
  return blankable(
    plainDate.refine((date) => !(parseDay(date) > today), 'Birth date cannot be in the future'),
  );
}

export const GENDERS = ['female', 'male', 'unspecified'] as const;
export const gender = z.enum(GENDERS, 'Choose female, male or unspecified');
export type Gender = z.infer<typeof gender>;

const CHECK_GRADE = `Choose a grade from ${FIRST_GRADE} to ${LAST_GRADE}`;
export const grade = z.int(CHECK_GRADE).min(FIRST_GRADE, CHECK_GRADE).max(LAST_GRADE, CHECK_GRADE);

/** What every stored record has. */
export const stored = { id, ministryId: id, createdAt: instant, updatedAt: instant };
/** When the person made a change. The later stamp wins, field by field. */
export const stamped = { updatedAt: instant.optional() };
/** What any create may carry, so that a phone can make records offline. */
export const ownIdentity = { id: id.optional(), createdAt: instant.optional(), ...stamped };

export function itemsOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

/** The answer to a batch of marks or ticks: the ids that were passed over because they were deleted. */
export const batchReply = z.object({ skipped: z.array(id) });
