import { type DayRange, firstSeenOn, historyOf } from '../attendance/history';
import { lowerBound } from '../attendance/roll';
import type { Gathering, Snapshot } from '../attendance/snapshot';
import type { Day } from '../calendar/days';
import { memo } from '../memo';
import type { Scope } from './scope';

export const RETURN_DAYS = 28;

export interface Newcomer {
  seat: number;
  firstSeen: Day;
  firstVisit: Gathering | null;
  outcome: 'returned' | 'tooRecent' | 'notReturned';
}

interface Newcomers {
  /** Earliest first. */
  all: Newcomer[];
  days: Int32Array;
}

function findNewcomers(snapshot: Snapshot, today: Day): Newcomers {
  const history = historyOf(snapshot, today);
  const dayOfVisit = (position: number): Day => (history.events[position] as Gathering).day;
  const all = snapshot.students
    .filter((student) => !student.alreadyAttending)
    .map((student): Newcomer => {
      const { seat } = student;
      const firstSeen = firstSeenOn(snapshot, student, today);
      const firstVisit = history.firstVisit(seat);
      // Someone who was added and never came is waited for just as long.
      const start = firstVisit?.day ?? firstSeen;
      const nextVisit = history.visitsOf(seat).find((position) => dayOfVisit(position) > start);
      const returned = nextVisit !== undefined && dayOfVisit(nextVisit) <= start + RETURN_DAYS;
      const stillCould = today <= start + RETURN_DAYS;
      return {
        seat,
        firstSeen,
        firstVisit,
        outcome: returned ? 'returned' : stillCould ? 'tooRecent' : 'notReturned',
      };
    })
    .sort((a, b) => a.firstSeen - b.firstSeen);
  return { all, days: Int32Array.from(all, ({ firstSeen }) => firstSeen) };
}

/** A history stands for one day and one state of the rolls. */
const known = memo((_history: object) => new WeakMap<object, Newcomers>());

/** The students first seen in a range. With a series, those whose first event was in it. */
export function newcomersIn(scope: Scope, { from, to }: DayRange): Newcomer[] {
  const { snapshot, today, counts, filters } = scope;
  const byRoster = known(historyOf(snapshot, today));
  if (!byRoster.has(snapshot.students)) byRoster.set(snapshot.students, findNewcomers(snapshot, today));
  const { all, days } = byRoster.get(snapshot.students) as Newcomers;
  return all
    .slice(lowerBound(days, from), lowerBound(days, to + 1))
    .filter(
      ({ seat, firstVisit }) =>
        counts[seat] && (firstVisit ? scope.covers(firstVisit) : filters.seriesId === undefined),
    );
}
