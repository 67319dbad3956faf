import { type DayRange, firstSeenOn, historyOf } from '../attendance/history';
import { lowerBound } from '../attendance/roll';
import type { Snapshot } from '../attendance/snapshot';
import type { Day } from '../calendar/days';
import { memoForDay } from '../memo';
import type { Scope } from './scope';

export const RETURN_DAYS = 28;

export interface Newcomer {
  seat: number;
  outcome: 'returned' | 'tooRecent' | 'notReturned';
}

/** Students in the order of `firstSeenOn`. */
interface Arrivals {
  seats: Uint32Array;
  days: Int32Array;
}

function arrivalsOf(snapshot: Snapshot, today: Day): Arrivals {
  // A day and a seat share one number, since a typed array sorts several times faster than objects do.
  const { seatCount } = snapshot;
  const newcomers = snapshot.students.filter((student) => !student.alreadyAttending);
  const keys = new Float64Array(newcomers.length);
  newcomers.forEach((student, at) => {
    keys[at] = firstSeenOn(snapshot, student, today) * seatCount + student.seat;
  });
  const arrivals = { seats: new Uint32Array(keys.length), days: new Int32Array(keys.length) };
  keys.sort().forEach((key, at) => {
    const day = (arrivals.days[at] = Math.floor(key / seatCount));
    arrivals.seats[at] = key - day * seatCount;
  });
  return arrivals;
}

const knownArrivals = memoForDay(arrivalsOf);

/** The students first seen in a range. With a series, those whose first event was in it. */
export function newcomersIn(scope: Scope, { from, to }: DayRange): Newcomer[] {
  const { snapshot, today, counts, filters } = scope;
  const history = historyOf(snapshot, today);
  const { seats, days } = knownArrivals(snapshot, today);
  const found: Newcomer[] = [];
  for (let at = lowerBound(days, from), end = lowerBound(days, to + 1); at < end; at++) {
    const seat = seats[at] as number;
    const firstVisit = history.firstVisit(seat);
    if (!counts[seat] || !(firstVisit ? scope.covers(firstVisit) : filters.seriesId === undefined)) continue;
    // Someone who was added and never came is waited for just as long.
    const start = firstVisit?.day ?? (days[at] as Day);
    const returned = history.nextDayAfter(seat, start) <= start + RETURN_DAYS;
    const stillCould = today <= start + RETURN_DAYS;
    found.push({ seat, outcome: returned ? 'returned' : stillCould ? 'tooRecent' : 'notReturned' });
  }
  return found;
}
