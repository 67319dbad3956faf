import type { Gathering } from '../attendance/snapshot';
import { weekOf } from '../calendar/days';
import type { Scope } from './scope';

interface Turnout {
  /** By seat. */
  visits: Uint32Array;
  /** By seat: how many different weeks they came in. */
  weeks: Uint32Array;
  /** How many weeks had a student marked by name. */
  namedWeeks: number;
}

/** How often each student came to these events, which are oldest first. */
export function turnoutAt({ counts }: Scope, events: readonly Gathering[]): Turnout {
  const visits = new Uint32Array(counts.length);
  const weeks = new Uint32Array(counts.length);
  const lastWeek = new Uint32Array(counts.length);
  let namedWeeks = 0;
  let monday = NaN;
  for (const { day, roll } of events) {
    const { seats } = roll;
    if (seats.length > 0 && weekOf(day) !== monday) [monday, namedWeeks] = [weekOf(day), namedWeeks + 1];
    for (let i = 0; i < seats.length; i++) {
      const seat = seats[i] as number;
      visits[seat]!++;
      weeks[seat]! += Number(lastWeek[seat] !== namedWeeks);
      lastWeek[seat] = namedWeeks;
    }
  }
  return { visits, weeks, namedWeeks };
}

/** The seats of those who came to any of these events. */
export function whoCame(scope: Scope, events: readonly Gathering[]): number[] {
  const { visits } = turnoutAt(scope, events);
  return scope.seatsWhere((seat) => visits[seat] !== 0);
}
