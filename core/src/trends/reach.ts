import type { DayRange } from '../attendance/history';
import type { Gathering } from '../attendance/snapshot';
import type { Reach } from '../contract/trends';
import type { Scope } from './scope';
import { turnoutAt } from './turnout';

const EVENTS_SHOWN = 5;

type Frequencies = Record<'once' | 'sometimes' | 'mostWeeks', number[]> & { weeks: number };

/** The seats of everyone who came, split by how often. "Most weeks" is more than half of those with a named roll. */
export function byFrequency(scope: Scope, range: DayRange): Frequencies {
  const { visits, weeks, namedWeeks } = turnoutAt(scope, scope.held(range));
  const found: Frequencies = { once: [], sometimes: [], mostWeeks: [], weeks: namedWeeks };
  for (const seat of scope.seatsWhere((each) => visits[each] !== 0)) {
    if (visits[seat] === 1) found.once.push(seat);
    else found[2 * (weeks[seat] as number) > namedWeeks ? 'mostWeeks' : 'sometimes'].push(seat);
  }
  return found;
}

export function reachOf(scope: Scope, range: DayRange): Reach {
  const { once, sometimes, mostWeeks, weeks } = byFrequency(scope, range);
  const held = scope.held(range);
  const staffed = held.filter(({ roll }) => roll.staff > 0);
  const load = (event: Gathering): number => scope.studentsAt(event) / event.roll.staff;
  return {
    once: once.length,
    sometimes: sometimes.length,
    mostWeeks: mostWeeks.length,
    weeks,
    fewestAdults: staffed
      .sort((a, b) => load(b) - load(a) || b.day - a.day)
      .slice(0, EVENTS_SHOWN)
      .map((event) => scope.counted(event)),
    eventsWithoutStaff: held.length - staffed.length,
  };
}
