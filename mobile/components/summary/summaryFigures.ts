import { type Comparison, type Figure, type LeadershipSummary, NO_KEY } from '@ymd/core/contract/trends';
import { writeCsv } from '@ymd/core/reports/csv';
import { tenths } from '@ymd/core/trends/chart';
import { fairChange } from '@ymd/core/trends/comparison';
import { RETURN_DAYS } from '@ymd/core/trends/newcomers';
import { directionOf, formatFigure, formatRatio } from '@/lib/figures';
import { t } from '@/lib/i18n';

interface AverageRow {
  /** The series, as a query spells it. Undefined for all events together. */
  key?: string;
  label: string;
  events: number;
  average: string;
  previous: string | null;
  yearAgo: string | null;
}

function earlier(comparison: Comparison, period: 'previous' | 'yearAgo'): string | null {
  if (!comparison || comparison[period].average === null) return null;
  const before = formatFigure(comparison[period].average);
  const percent = fairChange(comparison.current, comparison[period]);
  if (percent === null) return before;
  return t(`trends.summary.${directionOf(percent)}`, { before, percent: Math.abs(percent) });
}

/** Each series, then all events together when there are several. The screen and the page show the same rows. */
export function averageRows({ series, summary, comparison }: LeadershipSummary): AverageRow[] {
  const all = { key: undefined, label: t('trends.allEvents'), ...summary, comparison };
  return (series.length > 1 ? [...series, all] : series.map((row) => (row.key === null ? all : row))).map(
    (row) => ({
      key: row.key === undefined ? undefined : String(row.key ?? NO_KEY),
      label: row.label,
      events: row.events,
      // The figure that the percentages beside it are worked from.
      average: formatFigure(row.comparison?.current.average ?? row.average),
      previous: earlier(row.comparison, 'previous'),
      yearAgo: earlier(row.comparison, 'yearAgo'),
    }),
  );
}

export interface Fact {
  label: string;
  value: string;
  behind: Figure | 'ratio' | 'withoutRoll';
}

export function factsOf({ summary, eventsWithoutRoll }: LeadershipSummary): Fact[] {
  const students = (behind: Figure, label: string, count: number): Fact => ({
    behind,
    label,
    value: formatFigure(count),
  });
  return [
    students('came', t('trends.summary.different'), summary.uniqueStudents),
    students('new', t('trends.newStudents'), summary.newStudents),
    students('returned', t('trends.summary.returned', { days: RETURN_DAYS }), summary.returned),
    students('tooRecent', t('trends.summary.tooRecent'), summary.tooRecent),
    { behind: 'ratio', label: t('trends.staffRatio'), value: formatRatio(summary.ratio) },
    { behind: 'withoutRoll', label: t('trends.summary.withoutRoll'), value: formatFigure(eventsWithoutRoll) },
  ];
}

const COLUMNS = [
  'weekStart',
  'attendance',
  'lastYear',
  'visits',
  'events',
  'eventsWithoutRoll',
  'uniqueStudents',
  'newStudents',
  'ratio',
  'partial',
] as const;

const rounded = (value: number | null = null): number | null => value && tenths(value);

/** One row a week. A week with no held event has an empty attendance, so that a spreadsheet's average skips it. */
export function weeklyCsv({ points, yearAgo }: LeadershipSummary): string {
  const weeks = points.map((point, index) => ({
    ...point,
    attendance: rounded(point.attendance),
    lastYear: rounded(yearAgo[index]?.attendance),
    partial: t(point.partial ? 'trends.summary.yes' : 'trends.summary.no'),
  }));
  return writeCsv(
    COLUMNS.map((column) => t(`trends.summary.columns.${column}`)),
    weeks.map((week) => COLUMNS.map((column) => week[column])),
  );
}
