import { type DayRange, historyOf } from '../attendance/history';
import type { SeatedStudent, Snapshot } from '../attendance/snapshot';
import { type Day, isoDay, parseDay, windowStart } from '../calendar/days';
import { inFigures } from '../contract/limits';
import { invalid, notFound } from '../contract/refusal';
import {
  type Cell,
  DEFAULT_WEEKS,
  MOST_CELLS,
  type ReportColumn,
  type ReportOptions,
} from '../contract/reports';
import { byId, memoById } from '../memo';
import { columnsFor } from './columns';
import { READY_LAYOUTS } from './layouts';

/** The days that counts, rates and the grid cover: from `from`, else the weeks up to `to`, which is today unless given. */
export function reportRange({ weeks, from, to }: ReportOptions, today: Day): DayRange {
  if (weeks !== undefined && from !== undefined)
    throw invalid('Give a number of weeks or a start date, not both', 'weeks');
  const last = to === undefined ? today : parseDay(to);
  return { from: from === undefined ? windowStart(last, weeks ?? DEFAULT_WEEKS) : parseDay(from), to: last };
}

/** A report whose rows are read only as they are written, so that a long one is never in memory as objects. */
export interface Sheet {
  columns: ReportColumn[];
  students: readonly SeatedStudent[];
  /** In the order of `columns`. */
  cellsOf(student: SeatedStudent): Cell[];
}

/** One row for each of these students, in their order, whether they ever came or not. */
export function sheetOf(
  snapshot: Snapshot,
  students: readonly SeatedStudent[],
  options: ReportOptions,
  today: Day,
): Sheet {
  const { fields = READY_LAYOUTS.contactSheet.fields, seriesId } = options;
  const range = reportRange(options, today);
  if (range.from > range.to) throw invalid('The range must not end before it starts', 'from');
  if (seriesId && !byId(snapshot.series).has(seriesId)) throw notFound('series');

  const history = historyOf(snapshot, today, seriesId);
  const scope = { snapshot, students, today, range, history, dateOf: memoById(isoDay) };
  const columns = columnsFor(fields, scope);
  if (columns.length * students.length > MOST_CELLS) {
    throw invalid(
      `A report holds at most ${inFigures(MOST_CELLS)} cells. Choose a shorter range or fewer students`,
      'fields',
    );
  }
  return {
    columns: columns.map(({ key, label }) => ({ key, label })),
    students,
    cellsOf: (student) => columns.map(({ read }) => read(student, scope)),
  };
}
