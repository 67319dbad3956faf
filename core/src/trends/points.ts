import type { DayRange } from '../attendance/history';
import { isoDay, weekOf } from '../calendar/days';
import type { TrendPoint, TrendSummary } from '../contract/trends';
import { newcomersIn } from './newcomers';
import { mondaysOf, weekWithin } from './ranges';
import type { Scope } from './scope';

/** Stamps these seats with a week, and answers how many that count had not been seen in it. */
function stampWeek(seats: Uint32Array, week: number, lastWeek: Uint16Array, counts: Uint8Array): number {
  let fresh = 0;
  for (let i = 0; i < seats.length; i++) {
    const seat = seats[i] as number;
    fresh += (counts[seat] as number) & Number(lastWeek[seat] !== week);
    lastWeek[seat] = week;
  }
  return fresh;
}

/** A point for every week that a range touches, and the figures of the range as a whole. */
export function weeklyFigures(
  scope: Scope,
  range: DayRange,
): { points: TrendPoint[]; summary: TrendSummary } {
  const lastWeek = new Uint16Array(scope.counts.length);
  const points = mondaysOf(range).map((monday, index): TrendPoint => {
    const days = weekWithin(monday, range);
    const held = scope.held(days);
    return {
      weekStart: isoDay(monday),
      attendance: scope.averageAt(held),
      visits: scope.visitsAt(held),
      events: held.length,
      eventsWithoutRoll: scope.withoutRoll(days).length,
      uniqueStudents: held.reduce(
        (sum, { roll }) => sum + stampWeek(roll.seats, index + 1, lastWeek, scope.counts),
        0,
      ),
      newStudents: newcomersIn(scope, days).length,
      ratio: scope.ratioAt(held),
      partial: monday === weekOf(scope.today),
    };
  });

  const held = scope.held(range);
  const newcomers = newcomersIn(scope, range);
  const summary = {
    average: scope.averageAt(held),
    visits: scope.visitsAt(held),
    events: held.length,
    uniqueStudents: scope.seatsWhere((seat) => lastWeek[seat] !== 0).length,
    newStudents: newcomers.length,
    returned: newcomers.filter(({ outcome }) => outcome === 'returned').length,
    tooRecent: newcomers.filter(({ outcome }) => outcome === 'tooRecent').length,
    ratio: scope.ratioAt(held),
  };
  return { points, summary };
}
