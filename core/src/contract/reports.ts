import { z } from 'zod';
import { LIMITS } from './limits';
import { defineRoutes, resource } from './route';
import { id, ownIdentity, plainDate, requiredText, stamped, stored, studentIds, text } from './values';

export const DEFAULT_WEEKS = 12;
export const MOST_CELLS = 1_000_000;
const MOST_WEEKS = 52 * LIMITS.trendYears;
const MOST_FIELDS = 200;

const CHOOSE_FIELDS = 'Choose at least one column';
const fieldList = z
  .array(text(LIMITS.nameLength), CHOOSE_FIELDS)
  .min(1, CHOOSE_FIELDS)
  .max(MOST_FIELDS, `Choose at most ${MOST_FIELDS} columns`);

const layoutFields = z.object({ name: requiredText('Enter a name'), fields: fieldList });
export const layout = layoutFields.extend(stored);
export type Layout = z.infer<typeof layout>;

const CHECK_WEEKS = `Enter a whole number of weeks from 1 to ${MOST_WEEKS}`;

const reportOptions = z.object({
  fields: z
    .preprocess(
      (fields: string | string[]) =>
        typeof fields === 'string' ? fields.split(',').filter(Boolean) : fields,
      fieldList,
    )
    .optional()
    .describe('Field names, as a list or with commas between. Without it, a contact sheet'),
  weeks: z.coerce
    .number<number>(CHECK_WEEKS)
    .int(CHECK_WEEKS)
    .min(1, CHECK_WEEKS)
    .max(MOST_WEEKS, CHECK_WEEKS)
    .optional()
    .describe(
      `How far back counts, rates and the grid reach when there is no \`from\`: ${DEFAULT_WEEKS} unless given`,
    ),
  from: plainDate.optional(),
  to: plainDate.optional(),
  seriesId: id.optional(),
  format: z.enum(['json', 'csv'], 'Choose json or csv').optional(),
});
export type ReportOptions = z.infer<typeof reportOptions>;

const cell = z.union([z.string(), z.number(), z.boolean(), z.null()]);
export type Cell = z.infer<typeof cell>;

const report = z.object({
  columns: z.array(z.object({ key: z.string(), label: z.string() })),
  rows: z.array(z.object({ studentId: id }).catchall(cell)),
});
export type Report = z.infer<typeof report>;
export type ReportColumn = Report['columns'][number];
export type ReportRow = Report['rows'][number];

const answers = { access: 'manageGroups', reply: report, download: 'text/csv' } as const;

export const reportRoutes = defineRoutes({
  'reports.ofGroup': {
    ...answers,
    method: 'GET',
    path: '/groups/:id/report',
    summary: 'Report on a group’s current members, as rows or as CSV',
    query: reportOptions,
  },
  'reports.ofNames': {
    ...answers,
    method: 'POST',
    path: '/reports',
    summary: 'Report on any list of students, as rows or as CSV',
    body: reportOptions.extend({ studentIds }),
    readOnly: true,
  },
  'reports.logExport': {
    method: 'POST',
    path: '/reports/exports',
    summary: 'Note in the admins’ log that the app exported or printed a report',
    access: 'manageGroups',
    body: z.object({
      groupId: id.optional(),
      format: z.enum(['csv', 'print']),
      rows: z.int().min(0),
      columns: z.int().min(0),
      ...stamped,
    }),
  },
  ...resource('layouts', {
    one: 'report layout',
    record: layout,
    create: layoutFields.extend(ownIdentity),
    update: layoutFields.partial().extend(stamped),
    read: 'manageGroups',
    write: 'manageGroups',
  }),
});
