import { type DayRange, HABIT_WEEKS, historyOf } from '../attendance/history';
import { type Day, weekOf } from '../calendar/days';
import { invalid } from '../contract/refusal';
import type { Week } from '../contract/trends';
import { newcomersIn } from './newcomers';
import { pointOf } from './points';
import { weekWithin } from './ranges';
import type { Scope } from './scope';
import { turnoutAt, whoCame } from './turnout';

/** A regular came in at least this many of the last eight weeks with a roll. */
const REGULAR_WEEKS = 4;

/** Judged on weeks with a roll by name, so neither a break nor a bare headcount makes anyone absent. */
function absentRegulars(scope: Scope, monday: Day): number[] {
  const thisWeek = turnoutAt(scope, scope.held({ from: monday, to: monday + 6 }));
  if (thisWeek.namedWeeks === 0) return [];
  const earlier = historyOf(scope.snapshot, scope.today, scope.filters.seriesId).eventsIn({
    from: -Infinity,
    to: monday - 1,
  });
  const mondays = [...new Set(earlier.map(({ day }) => weekOf(day)))];
  const since = mondays.at(-HABIT_WEEKS) ?? -Infinity;
  const { weeks } = turnoutAt(
    scope,
    earlier.filter(({ day }) => day >= since),
  );
  return scope.seatsWhere((seat) => (weeks[seat] as number) >= REGULAR_WEEKS && thisWeek.visits[seat] === 0);
}

/** One point of a trend, opened. Pass the trend's range, as it may begin or end in the middle of the week. */
export function weekBehind(
  scope: Scope,
  monday: Day,
  range: DayRange = { from: monday, to: monday + 6 },
): Week {
  if (weekOf(monday) !== monday) throw invalid('A week starts on a Monday', 'weekStart');
  const days = weekWithin(monday, range);
  if (days.to < days.from) throw invalid('That week is outside the chosen dates', 'weekStart');
  const held = scope.held(days);
  const present = scope.namesOf(whoCame(scope, held));
  return {
    point: pointOf(scope, monday, range),
    events: held.map((event) => scope.counted(event)),
    eventsWithoutRoll: scope.withoutRoll(days).map((event) => scope.counted(event)),
    present: present.items,
    unnamed: held.reduce((sum, event) => sum + scope.guestsAt(event), present.unnamed),
    firstTimers: scope.namesOf(newcomersIn(scope, days)).items,
    absentRegulars: scope.namesOf(absentRegulars(scope, monday)).items,
  };
}
