import type { DayRange } from '../attendance/history';
import { weekOf } from '../calendar/days';
import type { Comparison, Period } from '../contract/trends';
import { comparedRanges, isoRange } from './ranges';
import type { Scope } from './scope';

/** With fewer held weeks than this, one snowy night would read as a trend. */
const FEWEST_WEEKS = 3;

export function compare(scope: Scope, range: DayRange): Comparison {
  const ranges = comparedRanges(range, scope.today);
  const period = (days: DayRange): Period => {
    const held = scope.held(days);
    const heldWeeks = new Set(held.map(({ day }) => weekOf(day))).size;
    return { ...isoRange(days), average: scope.averageAt(held), heldWeeks };
  };
  return (
    ranges && {
      current: period(ranges.current),
      previous: period(ranges.previous),
      yearAgo: period(ranges.yearAgo),
    }
  );
}

/** The change in whole percent, with halves rounded away from zero. Null when there is nothing to compare. */
export function percentChange(now: number | null, before: number | null): number | null {
  if (now === null || !before) return null;
  const percent = Math.round((100 * Math.abs(now - before)) / before);
  return now < before && percent > 0 ? -percent : percent;
}

/** As `percentChange`, but null unless both periods have enough weeks, the earlier at least half as many, and they share none. */
export function fairChange(current: Period, earlier: Period): number | null {
  const enough = Math.min(current.heldWeeks, earlier.heldWeeks) >= FEWEST_WEEKS;
  const alike = 2 * earlier.heldWeeks >= current.heldWeeks && earlier.to < current.from;
  return enough && alike ? percentChange(current.average, earlier.average) : null;
}

export type Verdict =
  | { kind: 'tooLittle'; weeksNeeded: number }
  | { kind: 'alone'; average: number }
  | { kind: 'yearAgo' | 'previous'; average: number; weeks: number; before: number | null; percent: number };

/** What can honestly be said in one sentence. Last year comes first, since it has the same seasons. */
export function verdictOf(comparison: Comparison): Verdict {
  const average = comparison?.current.average ?? null;
  if (!comparison || average === null || comparison.current.heldWeeks < FEWEST_WEEKS)
    return { kind: 'tooLittle', weeksNeeded: FEWEST_WEEKS };
  for (const kind of ['yearAgo', 'previous'] as const) {
    const percent = fairChange(comparison.current, comparison[kind]);
    if (percent !== null)
      return {
        kind,
        average,
        weeks: comparison.current.heldWeeks,
        before: comparison[kind].average,
        percent,
      };
  }
  return { kind: 'alone', average };
}
