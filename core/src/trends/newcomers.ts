import { type DayRange, firstSeenOn, type History, historyOf } from '../attendance/history';
import { lowerBound } from '../attendance/roll';
import { bySeat, type SeatedStudent, type Snapshot } from '../attendance/snapshot';
import type { Day } from '../calendar/days';
import type { Scope } from './scope';

export const RETURN_DAYS = 28;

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

const latest = new WeakMap<Snapshot['students'], { history: History; arrivals: Arrivals }>();

/** Few marks are anyone's first, so the order mostly stands until the roster changes. */
function currentArrivals(snapshot: Snapshot, today: Day): Arrivals {
  const history = historyOf(snapshot, today);
  const known = latest.get(snapshot.students);
  if (known?.history === history) return known.arrivals;
  const stands =
    known &&
    history
      .changedSince(known.history)
      ?.every((seat) => history.firstVisit(seat)?.day === known.history.firstVisit(seat)?.day);
  const arrivals = stands ? known.arrivals : arrivalsOf(snapshot, today);
  latest.set(snapshot.students, { history, arrivals });
  return arrivals;
}

/** The seats of the students first seen in a range. With a series, of those whose first event was in it. */
export function newcomersIn(scope: Scope, { from, to }: DayRange): number[] {
  const { snapshot, today, counts, filters } = scope;
  const history = historyOf(snapshot, today);
  const { seats, days } = currentArrivals(snapshot, today);
  const found = [];
  for (let at = lowerBound(days, from), end = lowerBound(days, to + 1); at < end; at++) {
    const seat = seats[at] as number;
    if (
      counts[seat] &&
      (filters.seriesId === undefined || history.firstVisit(seat)?.seriesId === filters.seriesId)
    )
      found.push(seat);
  }
  return found;
}

/** Whether a newcomer came again within 28 days. Someone who was added and never came is waited for just as long. */
export function outcomeOf(
  { snapshot, today }: Scope,
  seat: number,
): 'returned' | 'tooRecent' | 'notReturned' {
  const history = historyOf(snapshot, today);
  const start =
    history.firstVisit(seat)?.day ?? (bySeat(snapshot.students).get(seat) as SeatedStudent).addedOn;
  if (history.nextDayAfter(seat, start) <= start + RETURN_DAYS) return 'returned';
  return today <= start + RETURN_DAYS ? 'tooRecent' : 'notReturned';
}
