import type { DayRange } from '../attendance/history';
import { type Day, isoDay, weekOf } from '../calendar/days';
import type { TrendPoint, TrendSummary } from '../contract/trends';
import { newcomersIn, outcomeOf } from './newcomers';
import { mondaysOf, weekWithin } from './ranges';
import type { Scope } from './scope';

/** The figures of one week, over those of its days that lie in the range. */
export function pointOf(scope: Scope, monday: Day, range: DayRange): TrendPoint {
  const days = weekWithin(monday, range);
  const held = scope.held(days);
  return {
    weekStart: isoDay(monday),
    attendance: scope.averageAt(held),
    visits: scope.visitsAt(held),
    events: held.length,
    eventsWithoutRoll: scope.withoutRoll(days).length,
    uniqueStudents: scope.differentStudentsAt(held),
    newStudents: newcomersIn(scope, days).length,
    ratio: scope.ratioAt(held),
    partial: monday === weekOf(scope.today),
  };
}

/** A point for every week that a range touches. */
export function pointsOf(scope: Scope, range: DayRange): TrendPoint[] {
  return mondaysOf(range).map((monday) => pointOf(scope, monday, range));
}

export function summaryOf(scope: Scope, range: DayRange): TrendSummary {
  const held = scope.held(range);
  const outcomes = newcomersIn(scope, range).map((seat) => outcomeOf(scope, seat));
  return {
    average: scope.averageAt(held),
    visits: scope.visitsAt(held),
    events: held.length,
    uniqueStudents: scope.differentStudentsAt(held),
    newStudents: outcomes.length,
    returned: outcomes.filter((outcome) => outcome === 'returned').length,
    tooRecent: outcomes.filter((outcome) => outcome === 'tooRecent').length,
    ratio: scope.ratioAt(held),
  };
}
