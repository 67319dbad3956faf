import { z } from 'zod';
import { IMPORT_KINDS, READINGS } from '../imports/fields';
import { LIMITS } from './limits';
import { defineRoutes } from './route';
import { atMost, id, instant, itemsOf, plainDate, requiredText } from './values';

const kind = z.enum(IMPORT_KINDS, 'Choose roster or attendance');
const reading = z.enum(READINGS, 'That is not a field that can be imported').nullable();

/** A multipart field is text, so a list or a table travels as JSON. */
function jsonText<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>, z.input<Schema>> {
  return z.preprocess((value: z.input<Schema>, context): unknown => {
    try {
      return typeof value === 'string' ? JSON.parse(value) : value;
    } catch {
      context.addIssue('Send this as JSON');
      return z.NEVER;
    }
  }, schema);
}

const mapping = z.record(
  z.string().max(LIMITS.longTextLength),
  reading,
  'Send an object of headings and fields',
);
export type Mapping = z.infer<typeof mapping>;

const dateOrder = z.enum(['monthFirst', 'dayFirst'], 'Choose monthFirst or dayFirst');
export type DateOrder = z.infer<typeof dateOrder>;
const orderRead = z.object({
  order: z.enum([...dateOrder.options, 'mixed']),
  from: z.enum(['file', 'region', 'choice']),
});
export type OrderRead = z.infer<typeof orderRead>;

const columnRead = z.object({
  position: z.int().describe('Counted from 1'),
  header: z.string(),
  field: reading,
  examples: z.array(z.string()),
});
export type ColumnRead = z.infer<typeof columnRead>;

const problem = z.object({
  row: z.int().describe('As the spreadsheet numbers it'),
  column: z.string().optional(),
  message: z.string(),
  leftOut: z.boolean().describe('Nothing was taken from the row'),
});
export type Problem = z.infer<typeof problem>;

const created = z.object({ students: z.int(), parents: z.int(), events: z.int(), marks: z.int() });
const person = z.object({ row: z.int(), name: z.string() });

const review = z.object({
  created,
  span: z
    .object({ from: plainDate, to: plainDate })
    .nullable()
    .describe('The first and last date of the attendance that was read'),
  newSchools: z.array(z.string()),
  newSeries: z.array(z.string()),
  matchedStudents: z.int(),
  filled: z.int().describe('Records that were already there and had blanks filled'),
  linked: z.int().describe('New links between a parent and a student'),
  added: z.array(person).describe('The new students'),
  nameMatches: z
    .array(person.extend({ sameAsRow: z.int().nullable() }))
    .describe('Rows taken for an earlier row, or else for a student on the roster, on the name alone'),
  outOfAge: z.array(person.extend({ age: z.int() })),
  problems: z.array(problem),
  passedOver: z.array(problem).describe('Rows that are not imported by design, such as totals'),
  notes: z.array(z.string()),
});
export type ImportReview = z.infer<typeof review>;

const importResult = review.extend({
  id: id.nullable().describe('Null for a dry run'),
  columns: z.array(columnRead),
  dateOrder: orderRead.nullable(),
});
export type ImportResult = z.infer<typeof importResult>;

const fileColumns = z.object({
  columns: z.array(columnRead),
  rows: z.int(),
  sheet: z.string(),
  sheets: z.array(z.string()).describe('Those of a workbook that are not empty'),
  needsYear: z.boolean(),
});
export type FileColumns = z.infer<typeof fileColumns>;

const pastImport = z.object({ id, kind, createdAt: instant, staffId: id, created });
export type PastImport = z.infer<typeof pastImport>;

const fileChoices = z.object({
  sheet: z
    .string()
    .max(...atMost(200))
    .optional(),
  mapping: jsonText(mapping)
    .optional()
    .describe('Corrections, keyed by heading or by position: {"Pupil": "name", "#4": null}'),
});
export type FileChoices = z.infer<typeof fileChoices>;
const readChoices = fileChoices.extend({ dateOrder: dateOrder.optional() });

const CHECK_YEAR = 'Enter a year such as 2025';
const upload = { field: 'file', maxBytes: LIMITS.importBytes };
const run = {
  method: 'POST',
  access: 'admin',
  query: z.object({ dryRun: z.stringbool().optional() }),
  upload,
  reply: importResult,
  status: 201,
  onRepeat: { read: 'imports.get' },
} as const;

export const importRoutes = defineRoutes({
  'imports.columns': {
    method: 'POST',
    path: '/imports/columns',
    summary: 'See how a file’s columns would be read',
    access: 'admin',
    readOnly: true,
    upload,
    body: fileChoices.extend({ kind }),
    reply: fileColumns,
  },
  'imports.roster': {
    ...run,
    path: '/imports/roster',
    summary: 'Import students and parents from a CSV or .xlsx file',
    body: readChoices.extend({
      split: jsonText(
        z
          .array(z.int(), 'Send a list of row numbers')
          .max(LIMITS.studentsPerList, 'Send each row number once'),
      )
        .optional()
        .describe('Rows that are someone new, although their name matches'),
      leaveOutByAge: z.stringbool().optional(),
    }),
  },
  'imports.attendance': {
    ...run,
    path: '/imports/attendance',
    summary: 'Import attendance: a grid, one row per visit, or headcounts',
    body: readChoices.extend({
      seriesId: id.optional().describe('For events whose rows name no series'),
      seriesName: requiredText('Enter a name').optional().describe('As seriesId, and added if it is new'),
      firstYear: z
        .string()
        .regex(/^(19|20|21)\d\d$/, CHECK_YEAR)
        .transform(Number)
        .optional()
        .describe('The year of a grid’s first date, when its headings have none'),
    }),
  },
  'imports.list': {
    method: 'GET',
    path: '/imports',
    summary: 'List the imports that can be undone, newest first',
    access: 'admin',
    reply: itemsOf(pastImport),
  },
  'imports.get': {
    method: 'GET',
    path: '/imports/:id',
    summary: 'Read an import’s counts',
    access: 'admin',
    reply: importResult,
  },
  'imports.remove': { method: 'DELETE', path: '/imports/:id', summary: 'Undo an import', access: 'admin' },
  'ministry.export': {
    method: 'GET',
    path: '/ministry/export',
    summary: 'Download everything, as a zip of CSV files and photos',
    access: 'admin',
    download: 'application/zip',
  },
});
