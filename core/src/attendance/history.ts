import { type Day, weekOf } from '../calendar/days';
import { memo, memoById, memoForDay } from '../memo';
import { lowerBound } from './roll';
import type { Gathering, SeatedStudent, Snapshot } from './snapshot';
import { NO_VISITS, type Visits, visitsTo } from './visits';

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
  private readonly visits: Visits;
  private readonly days: Int32Array;
  /** For each event, its series as a position in `weeksMet`. Events without a series count as one. */
  private readonly series: Int32Array;
  /** For each series, the Mondays of the weeks in which it met. */
  private readonly weeksMet: Day[][] = [];
  /** By seat. A habit is the dearest thing to read, and rules, their words and reports all want it. */
  private readonly habits: (Habit | undefined)[];

  /** `events` are oldest first. An `older` history changes no answer, but lends what still holds. */
  constructor(
    readonly events: readonly Gathering[],
    private readonly today: Day,
    older?: History,
  ) {
    const rolls = events.map(({ roll }) => roll);
    this.visits = visitsTo(rolls, older?.visits);
    this.days = new Int32Array(events.length);
    this.series = new Int32Array(events.length);
    const numberOf = memoById((_seriesId: string | null) => this.weeksMet.push([]) - 1);
    events.forEach(({ day, seriesId }, position) => {
      this.days[position] = day;
      const weeks = this.weeksMet[(this.series[position] = numberOf(seriesId))] as Day[];
      if (weeks.at(-1) !== weekOf(day)) weeks.push(weekOf(day));
    });
    const changed = older && this.changedSince(older);
    this.habits = changed ? [...older.habits] : new Array<undefined>(this.visits.bySeat.length);
    for (const seat of changed ?? []) this.habits[seat] = undefined;
  }

  /** The seats whose answers may differ from an older history's. Null if anyone's may: the day or the events differ. */
  changedSince(older: History): number[] | null {
    const sameEvents =
      older.events.length === this.events.length &&
      older.events.every((was, at) => {
        const event = this.events[at] as Gathering;
        return (
          was === event || (was.id === event.id && was.day === event.day && was.seriesId === event.seriesId)
        );
      });
    if (older.today !== this.today || !sameEvents) return null;
    const [before, after] = [older.visits.bySeat, this.visits.bySeat];
    const seats = [];
    for (let seat = 0; seat < Math.max(before.length, after.length); seat++)
      if (before[seat] !== after[seat]) seats.push(seat);
    return seats;
  }

  firstVisit(seat: number): Gathering | null {
    return this.eventAt(this.visits.first[seat]);
  }

  lastVisit(seat: number): Gathering | null {
    return this.eventAt(this.visits.last[seat]);
  }

  /** The day of a student's first visit after a day, or Infinity. */
  nextDayAfter(seat: number, day: Day): Day {
    const visits = this.visitsOf(seat);
    for (let visit = 0; visit < visits.length; visit++) {
      const next = this.days[visits[visit] as number] as Day;
      if (next > day) return next;
    }
    return Infinity;
  }

  /** Visits in a range, both ends included; ever, without one. */
  timesAttended(seat: number, range?: DayRange): number {
    const visits = this.visitsOf(seat);
    if (!range) return visits.length;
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
    return (
      this.habits[seat] ?? (this.lastVisit(seat) && (this.habits[seat] = this.habitOf(this.visitsOf(seat))))
    );
  }

  private habitOf(visits: Uint32Array): Habit {
    const dayOf = (visit: number): Day => this.days[visits[visit] as number] as Day;
    let visit = visits.length - 1;
    const weeks = this.weeksMet[this.usualSeries(visits)] as Day[];
    const afterLastVisit = lowerBound(weeks, weekOf(dayOf(visit)) + 1);
    const outOfWeeks = Math.min(HABIT_WEEKS, afterLastVisit);
    let regularWeeks = 0;
    for (let back = 1; back <= outOfWeeks; back++) {
      const monday = weeks[afterLastVisit - back] as Day;
      while (visit >= 0 && dayOf(visit) > monday + 6) visit--;
      if (visit >= 0 && dayOf(visit) >= monday) regularWeeks++;
    }
    return {
      weeksMissed: Math.max(0, lowerBound(weeks, weekOf(this.today)) - afterLastVisit),
      regularWeeks,
      outOfWeeks,
    };
  }

  /** The commonest series among the last 8 visits, and the more recent on a tie. */
  private usualSeries(visits: Uint32Array): number {
    const oldest = Math.max(0, visits.length - HABIT_WEEKS);
    let usual = 0;
    let most = 0;
    for (let visit = visits.length - 1; visit - oldest >= most; visit--) {
      const series = this.series[visits[visit] as number] as number;
      let count = 0;
      for (let other = visit; other >= oldest; other--)
        if (this.series[visits[other] as number] === series) count++;
      if (count <= most) continue;
      usual = series;
      most = count;
    }
    return usual;
  }

  /** A student's visits as ascending positions in `events`. */
  private visitsOf(seat: number): Uint32Array {
    return this.visits.bySeat[seat] ?? NO_VISITS;
  }

  private eventAt(position: number = -1): Gathering | null {
    return position < 0 ? null : (this.events[position] as Gathering);
  }

  private positions({ from, to }: DayRange): [first: number, end: number] {
    return [lowerBound(this.days, from), lowerBound(this.days, to + 1)];
  }
}

/**
 * The history last made for each series, for the next to start from. A mark replaces the list of gatherings but
 * not the oldest one in it, which therefore stands for the ministry here.
 */
const latestHistories = memo((_oldest: object) => new Map<string | null, History>());

const historiesOf = memoForDay((gatherings: readonly Gathering[], today) =>
  memoById((seriesId: string | null) => {
    const events = gatherings.filter(
      (event) =>
        event.day <= today &&
        event.roll.seats.length > 0 &&
        (seriesId === null || event.seriesId === seriesId),
    );
    const latest = latestHistories(gatherings[0] ?? gatherings);
    const history = new History(events, today, latest.get(seriesId));
    latest.set(seriesId, history);
    return history;
  }),
);

/** The history of a snapshot, or of one of its series. It is built once for each day and state of the rolls. */
export function historyOf(
  { gatherings }: Pick<Snapshot, 'gatherings'>,
  today: Day,
  seriesId?: string | null,
): History {
  return historiesOf(gatherings, today)(seriesId ?? null);
}

/** The earlier of the day a student was added and their first held event, of any series. */
export function firstSeenOn(snapshot: Snapshot, student: SeatedStudent, today: Day): Day {
  return Math.min(student.addedOn, historyOf(snapshot, today).firstVisit(student.seat)?.day ?? Infinity);
}
