import type { DayRange, History } from '../attendance/history';
import type { SeatedStudent, Snapshot } from '../attendance/snapshot';
import type { Day } from '../calendar/days';
import type { Cell, ReportColumn } from '../contract/reports';

/** What a report is read from. */
export interface Scope {
  snapshot: Snapshot;
  students: readonly SeatedStudent[];
  today: Day;
  /** Limits counts, rates and the grid, but not the last visit or weeks missed. */
  range: DayRange;
  /** Of the chosen series, or of all. */
  history: History;
  /** `isoDay`, remembered: a long report's rows share few dates. */
  dateOf: (day: Day) => string;
}

/** How a column's values are written. A `tick` is yes or no; a `mark` is a visit or a blank. */
export type Kind =
  'text' | 'longText' | 'email' | 'gender' | 'phone' | 'date' | 'number' | 'percent' | 'tick' | 'mark';

export interface Format {
  kind: Kind;
  /** What the totals row shows: how many are yes, how many are blank, a sum or an average. */
  total?: 'yes' | 'blank' | 'sum' | 'average';
}

export type Read = (student: SeatedStudent, scope: Scope) => Cell;
export type ReadColumn = ReportColumn & { read: Read };
