import { z } from 'zod';
import { defineRoutes } from './route';
import { anyDate, gender, id, plainDate } from './values';

export const TREND_WEEKS = [4, 12, 52] as const;
export const DIMENSIONS = ['grade', 'school', 'gender', 'series'] as const;
export type Dimension = (typeof DIMENSIONS)[number];
const dimension = z.enum(DIMENSIONS, 'Break down by grade, school, gender or series');

/** The key of a breakdown's line for students counted without names. */
export const GUESTS = 'guests';
/** How a query spells the null key: no grade, no school or no series. */
export const NO_KEY = 'none';

const CHECK_WEEKS = 'Choose 4, 12 or 52 weeks';
const dates = { from: plainDate.optional(), to: plainDate.optional() };
const rangeQuery = z.object({
  weeks: z.coerce
    .number<number>(CHECK_WEEKS)
    .refine((weeks) => TREND_WEEKS.some((allowed) => allowed === weeks), CHECK_WEEKS)
    .optional()
    .describe('4, 12 or 52, ending with this week. The default is 12'),
  ...dates,
});
export type RangeQuery = z.infer<typeof rangeQuery>;

const filters = { seriesId: id.optional(), groupId: id.optional() };
const filteredQuery = rangeQuery.extend(filters);
export type TrendQuery = z.infer<typeof filteredQuery>;

export const FIGURES = [
  'came',
  'once',
  'sometimes',
  'mostWeeks',
  'stopped',
  'new',
  'returned',
  'tooRecent',
  'notReturned',
] as const;
export type Figure = (typeof FIGURES)[number];
export const namesQuery = filteredQuery.extend({
  figure: z.enum(FIGURES, `Choose a figure: ${FIGURES.join(', ')}`),
  by: dimension.optional().describe('With `key`, narrows `came` or `stopped` to one row of a breakdown'),
  key: z.string().max(40).optional().describe('A breakdown row’s key; `none` stands for null'),
});
export type NamesQuery = z.infer<typeof namesQuery>;

const count = z.int();
const average = z.number().nullable();
const ratio = z.number().nullable().describe('Students for each staff member, to one decimal');
const slice = z.object({ key: z.union([z.string(), z.int()]).nullable(), label: z.string() });
export type Slice = z.infer<typeof slice>;
export const dateRange = z.object({ from: anyDate, to: anyDate });

const namedStudent = z.object({
  id,
  firstName: z.string(),
  lastName: z.string(),
  preferredName: z.string().nullable(),
});
export type NamedStudent = z.infer<typeof namedStudent>;
const names = z.object({ items: z.array(namedStudent), unnamed: count.describe('Erased students') });
export type Names = z.infer<typeof names>;

const point = z.object({
  weekStart: anyDate,
  attendance: average,
  visits: count,
  events: count,
  eventsWithoutRoll: count,
  uniqueStudents: count,
  newStudents: count,
  ratio,
  partial: z.boolean(),
});
export type TrendPoint = z.infer<typeof point>;

const summary = z.object({
  average,
  visits: count,
  events: count,
  uniqueStudents: count,
  newStudents: count,
  returned: count,
  tooRecent: count,
  ratio,
});
export type TrendSummary = z.infer<typeof summary>;

const period = dateRange.extend({ average, heldWeeks: count });
export type Period = z.infer<typeof period>;
const comparison = z
  .object({ current: period, previous: period, yearAgo: period })
  .nullable()
  .describe('The range without this unfinished week, beside earlier periods; null if that leaves nothing');
export type Comparison = z.infer<typeof comparison>;

const line = slice.extend({ attendance: z.array(average) });
export type BreakdownLine = z.infer<typeof line>;
const change = slice.extend({ average, previous: average, change: average });
export type SliceChange = z.infer<typeof change>;

const trend = z.object({
  range: dateRange,
  points: z.array(point),
  yearAgo: z.array(point),
  summary,
  comparison,
  breakdown: z.array(line).optional(),
  changes: z
    .array(change)
    .optional()
    .describe('The breakdown against the period before, steepest fall first'),
});
export type Trend = z.infer<typeof trend>;

const countedEvent = z.object({
  id,
  name: z.string(),
  date: anyDate,
  note: z.string().nullable(),
  students: count.describe('Guests included'),
  guests: count,
  staff: count,
  ratio,
});
export type CountedEvent = z.infer<typeof countedEvent>;

const week = z.object({
  point,
  events: z.array(countedEvent),
  eventsWithoutRoll: z.array(countedEvent),
  present: z.array(namedStudent),
  unnamed: count.describe('Guests and erased students, who came but are not in `present`'),
  firstTimers: z.array(namedStudent),
  absentRegulars: z.array(namedStudent),
});
export type Week = z.infer<typeof week>;

const reach = z.object({
  once: count,
  sometimes: count,
  mostWeeks: count,
  weeks: count.describe('Weeks in which a student was marked by name'),
  fewestAdults: z.array(countedEvent),
  eventsWithoutStaff: count,
});
export type Reach = z.infer<typeof reach>;

const leadershipSummary = trend.omit({ breakdown: true, changes: true }).extend({
  series: z.array(slice.extend({ events: count, average, comparison })),
  eventsWithoutRoll: count,
});
export type LeadershipSummary = z.infer<typeof leadershipSummary>;

const share = slice.extend({ count, percent: z.number() });
export type Share = z.infer<typeof share>;
const eventStats = z.object({
  students: count.describe('Guests included'),
  guests: count,
  staff: count,
  ratio: z.string(),
  gender: z.array(share),
  grade: z.array(share),
  school: z.array(share),
  present: z
    .array(z.object({ id, gender, grade: z.int().nullable(), school: id.nullable() }))
    .describe(
      'Who is behind the rows, with the key of each row that counts them. Erased students are left out',
    ),
  previous: z
    .object({ events: z.array(countedEvent), average: z.number() })
    .nullable()
    .describe('The series’ last eight held events before this one, oldest first'),
});
export type EventStats = z.infer<typeof eventStats>;

const studentAttendance = z.object({
  recent: z
    .array(z.object({ eventId: id, name: z.string(), date: anyDate, present: z.boolean() }))
    .describe('The last 20 events with a roll since the student was first seen, newest first'),
  rate: average,
  weeks: z
    .array(z.object({ weekStart: anyDate, events: count, visits: count }))
    .describe(
      'The last 52 weeks, oldest first. `events` counts those with a roll since they were first seen',
    ),
  firstSeenOn: anyDate,
  lastAttendedOn: anyDate.nullable(),
});
export type StudentAttendance = z.infer<typeof studentAttendance>;

const read = { method: 'GET', access: 'staff' } as const;

export const trendRoutes = defineRoutes({
  'stats.trends': {
    ...read,
    path: '/stats/trends',
    summary: 'Weekly attendance, new students and ratio over a range',
    query: filteredQuery.extend({ by: dimension.optional() }),
    reply: trend,
  },
  'stats.week': {
    ...read,
    path: '/stats/weeks/:weekStart',
    summary: 'The events and students behind one week of a trend',
    params: z.object({ weekStart: plainDate }),
    query: z.object({ ...dates, ...filters }),
    reply: week,
  },
  'stats.reach': {
    ...read,
    path: '/stats/reach',
    summary: 'How often students came in a range, and the events with the fewest adults',
    query: filteredQuery,
    reply: reach,
  },
  'stats.names': {
    ...read,
    path: '/stats/names',
    summary: 'The students behind one figure of a range',
    query: namesQuery,
    reply: names,
  },
  'stats.summary': {
    ...read,
    path: '/stats/summary',
    summary: 'A range’s figures for church leadership, with no student names',
    query: rangeQuery,
    reply: leadershipSummary,
  },
  'stats.event': {
    ...read,
    path: '/events/:id/stats',
    summary: 'An event’s headcount, ratio, and split by gender, grade and school',
    reply: eventStats,
  },
  'stats.student': {
    ...read,
    path: '/students/:id/attendance',
    summary: 'A student’s recent attendance, rate and last 52 weeks',
    reply: studentAttendance,
  },
});
