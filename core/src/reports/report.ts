import { type DayRange, historyOf } from '../attendance/history';
import type { SeatedStudent, Snapshot } from '../attendance/snapshot';
import { type Day, parseDay, windowStart } from '../calendar/days';
import { invalid, notFound } from '../contract/refusal';
import {
  DEFAULT_WEEKS,
  MOST_CELLS,
  type Report,
  type ReportOptions,
  type ReportRow,
} from '../contract/reports';
import { byId } from '../memo';
import { columnsFor } from './columns';
import { READY_LAYOUTS } from './layouts';

/** The days that counts, rates and the grid cover: from `from`, else the weeks up to `to`, which is today unless given. */
export function reportRange({ weeks, from, to }: ReportOptions, today: Day): DayRange {
  if (weeks !== undefined && from !== undefined)
    throw invalid('Give a number of weeks or a start date, not both', 'weeks');
  const last = to === undefined ? today : parseDay(to);
  return { from: from === undefined ? windowStart(last, weeks ?? DEFAULT_WEEKS) : parseDay(from), to: last };
}

/** One row for each of these students, in their order, whether they ever came or not. */
export function buildReport(
  snapshot: Snapshot,
  students: readonly SeatedStudent[],
  options: ReportOptions,
  today: Day,
): Report {
  const { fields = READY_LAYOUTS.contactSheet.fields, seriesId } = options;
  const range = reportRange(options, today);
  if (range.from > range.to) throw invalid('The range must not end before it starts', 'from');
  if (seriesId && !byId(snapshot.series).has(seriesId)) throw notFound('series');

  const scope = { snapshot, students, today, range, history: historyOf(snapshot, today, seriesId) };
  const columns = columnsFor(fields, scope);
  if (columns.length * students.length > MOST_CELLS) {
    throw invalid(
      `A report holds at most ${MOST_CELLS.toLocaleString('en-US')} cells. Choose a shorter range or fewer students`,
      'fields',
    );
  }

  // Copies of one blank row share a shape, which fills and serialises much faster than rows grown key by key.
  const blank = Object.fromEntries([
    ['studentId', ''],
    ...columns.map(({ key }) => [key, null]),
  ]) as ReportRow;
  const rows = students.map((student) => {
    const row: ReportRow = { ...blank, studentId: student.id };
    for (const { key, read } of columns) row[key] = read(student, scope);
    return row;
  });
  return { columns: columns.map(({ key, label }) => ({ key, label })), rows };
}
