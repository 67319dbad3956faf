import { type Day, weekOf } from '../calendar/days';
import { memo } from '../memo';
import { lowerBound } from './roll';
import type { Gathering, SeatedStudent, Snapshot } from './snapshot';

/** Held: dated today or earlier, with a student marked present or a guest counted. Only held events count in trends. */
export function isHeld(gathering: Gathering, today: Day): boolean {
  return gathering.day <= today && gathering.roll.seats.length + gathering.guests > 0;
}

/** How many of a student's weeks "regular" looks back over, and how many visits decide their usual series. */
export const HABIT_WEEKS = 8;

export interface DayRange {
  from: Day;
  to: Day;
}

export interface Habit {
  /** How many of their weeks have finished since the week of their last visit. */
  weeksMissed: number;
  /** Of their last 8 weeks up to the week of their last visit, how many they came in. */
  regularWeeks: number;
  /** How many weeks that was out of: fewer than 8 only in a young series. */
  outOfWeeks: number;
}

/**
 * Each student's visits, over the held events at which someone was marked by name: a bare headcount
 * makes nobody absent. With a series, only that series' events count at all.
 */
export class History {
  /** Oldest first. */
  readonly events: readonly Gathering[];
  private readonly days: Int32Array;
  /** `visits[starts[seat]]` up to `visits[starts[seat + 1]]` are a student's positions in `events`, ascending. */
  private readonly starts: Uint32Array;
  private readonly visits: Uint32Array;
  private readonly weeksMet = new Map<string | null, Day[]>();

  constructor(
    gatherings: readonly Gathering[],
    private readonly today: Day,
    seriesId: string | null,
  ) {
    this.events = gatherings.filter(
      (event) =>
        event.day <= today &&
        event.roll.seats.length > 0 &&
        (seriesId === null || event.seriesId === seriesId),
    );
    this.days = Int32Array.from(this.events, (event) => event.day);
    ({ starts: this.starts, visits: this.visits } = invertRolls(this.events));
    for (const event of this.events) {
      const weeks = this.weeksMet.get(event.seriesId) ?? [];
      if (weeks.at(-1) !== weekOf(event.day)) weeks.push(weekOf(event.day));
      this.weeksMet.set(event.seriesId, weeks);
    }
  }

  /** A student's visits as ascending positions in `events`. */
  visitsOf(seat: number): Uint32Array {
    return this.visits.subarray(this.starts[seat] ?? 0, this.starts[seat + 1] ?? 0);
  }

  firstVisit(seat: number): Gathering | null {
    return this.visitCount(seat) === 0 ? null : this.eventOfVisit(this.starts[seat] as number);
  }

  lastVisit(seat: number): Gathering | null {
    return this.visitCount(seat) === 0 ? null : this.eventOfVisit((this.starts[seat + 1] as number) - 1);
  }

  /** Visits in a range, both ends included; ever, without one. */
  timesAttended(seat: number, range?: DayRange): number {
    if (!range) return this.visitCount(seat);
    const visits = this.visitsOf(seat);
    const [first, end] = this.positions(range);
    return Math.max(0, lowerBound(visits, end) - lowerBound(visits, first));
  }

  /** The events of a range, both ends included. */
  eventsIn(range: DayRange): readonly Gathering[] {
    return this.events.slice(...this.positions(range));
  }

  /** Visits as a percentage of the range's events since the student was first seen; null if there were none. */
  attendanceRate(seat: number, firstSeen: Day, range: DayRange): number | null {
    const [first, end] = this.positions({ from: Math.max(range.from, firstSeen), to: range.to });
    return end > first ? (100 * this.timesAttended(seat, range)) / (end - first) : null;
  }

  /**
   * Judged by the student's own weeks: those in which their usual series met. So a break, or a summer
   * in which only another series goes on, is not missed. Null if they never came.
   */
  habit(seat: number): Habit | null {
    if (this.visitCount(seat) === 0) return null;
    const start = this.starts[seat] as number;
    let visit = (this.starts[seat + 1] as number) - 1;
    const weeks = this.weeksMet.get(this.usualSeries(start, visit)) as Day[];
    const afterLastVisit = lowerBound(weeks, weekOf(this.eventOfVisit(visit).day) + 1);
    const outOfWeeks = Math.min(HABIT_WEEKS, afterLastVisit);
    let regularWeeks = 0;
    for (let back = 1; back <= outOfWeeks; back++) {
      const monday = weeks[afterLastVisit - back] as Day;
      while (visit >= start && this.eventOfVisit(visit).day > monday + 6) visit--;
      if (visit >= start && this.eventOfVisit(visit).day >= monday) regularWeeks++;
    }
    return {
      weeksMissed: Math.max(0, lowerBound(weeks, weekOf(this.today)) - afterLastVisit),
      regularWeeks,
      outOfWeeks,
    };
  }

  /** The commonest series among the last 8 visits, and the more recent on a tie. Events without a series count as one. */
  private usualSeries(start: number, last: number): string | null {
    const oldest = Math.max(start, last - HABIT_WEEKS + 1);
    let usual: string | null = null;
    let most = 0;
    for (let visit = last; visit - oldest >= most; visit--) {
      const { seriesId } = this.eventOfVisit(visit);
      let count = 0;
      for (let other = visit; other >= oldest; other--)
        if (this.eventOfVisit(other).seriesId === seriesId) count++;
      if (count > most) [usual, most] = [seriesId, count];
    }
    return usual;
  }

  private visitCount(seat: number): number {
    return seat + 1 < this.starts.length
      ? (this.starts[seat + 1] as number) - (this.starts[seat] as number)
      : 0;
  }

  private eventOfVisit(visit: number): Gathering {
    return this.events[this.visits[visit] as number] as Gathering;
  }

  private positions({ from, to }: DayRange): [first: number, end: number] {
    return [lowerBound(this.days, from), lowerBound(this.days, to + 1)];
  }
}

/** Turns each event's list of seats into each seat's list of events, by a counting sort. */
function invertRolls(events: readonly Gathering[]): { starts: Uint32Array; visits: Uint32Array } {
  const seatCount = events.reduce((most, { roll }) => Math.max(most, (roll.seats.at(-1) as number) + 1), 0);
  const starts = new Uint32Array(seatCount + 1);
  for (const { roll } of events) {
    const { seats } = roll;
    for (let i = 0; i < seats.length; i++) starts[(seats[i] as number) + 1]!++;
  }
  for (let seat = 0; seat < seatCount; seat++) starts[seat + 1]! += starts[seat] as number;
  const next = starts.slice();
  const visits = new Uint32Array(starts[seatCount] as number);
  events.forEach(({ roll: { seats } }, position) => {
    for (let i = 0; i < seats.length; i++) visits[next[seats[i] as number]!++] = position;
  });
  return { starts, visits };
}

const historiesOf = memo((_gatherings: readonly Gathering[]) => ({
  today: NaN,
  bySeries: new Map<string | null, History>(),
}));

/** The history of a snapshot, or of one of its series. It is built once for each day and state of the rolls. */
export function historyOf(
  { gatherings }: Pick<Snapshot, 'gatherings'>,
  today: Day,
  seriesId?: string | null,
): History {
  const known = historiesOf(gatherings);
  if (known.today !== today) Object.assign(known, { today, bySeries: new Map() });
  const key = seriesId ?? null;
  if (!known.bySeries.has(key)) known.bySeries.set(key, new History(gatherings, today, key));
  return known.bySeries.get(key) as History;
}

/** The earlier of the day a student was added and their first held event, of any series. */
export function firstSeenOn(snapshot: Snapshot, student: SeatedStudent, today: Day): Day {
  return Math.min(student.addedOn, historyOf(snapshot, today).firstVisit(student.seat)?.day ?? Infinity);
}
