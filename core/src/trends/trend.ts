import type { DayRange } from '../attendance/history';
import type { Snapshot } from '../attendance/snapshot';
import type { Day } from '../calendar/days';
import type { Dimension, LeadershipSummary, Trend } from '../contract/trends';
import { breakDown } from './breakdown';
import { compare } from './comparison';
import { pointsOf, summaryOf } from './points';
import { daysEarlier, isoRange, YEAR_DAYS } from './ranges';
import { Scope } from './scope';
import { slicingBy } from './slicings';

export function trendOf(scope: Scope, range: DayRange, by?: Dimension): Trend {
  return {
    range: isoRange(range),
    points: pointsOf(scope, range),
    yearAgo: pointsOf(scope, daysEarlier(range, YEAR_DAYS)),
    summary: summaryOf(scope, range),
    comparison: compare(scope, range),
    ...(by && breakDown(scope, range, by)),
  };
}

/** The whole ministry's trend with a row for each series that met, largest first. It names no student. */
export function leadershipSummary(snapshot: Snapshot, today: Day, range: DayRange): LeadershipSummary {
  const ministry = new Scope(snapshot, today);
  const series = slicingBy('series', snapshot)
    .slices.map((slice) => {
      const scope = new Scope(snapshot, today, { seriesId: slice.key as string | null });
      const held = scope.held(range);
      return {
        ...slice,
        events: held.length,
        average: scope.averageAt(held),
        comparison: compare(scope, range),
      };
    })
    .filter(({ events }) => events > 0)
    .sort((a, b) => (b.average ?? 0) - (a.average ?? 0));
  return { ...trendOf(ministry, range), series, eventsWithoutRoll: ministry.withoutRoll(range).length };
}
