import { type DayRange, isHeld } from '../attendance/history';
import { lowerBound } from '../attendance/roll';
import type { Gathering, SeatedStudent, Snapshot } from '../attendance/snapshot';
import { type Day, isoDay } from '../calendar/days';
import type { CountedEvent, NamedStudent, Names } from '../contract/trends';
import { memo } from '../memo';
import { studentsPerAdult } from './ratio';
import { addSeats, bitsOf, countShared, noSeats, rollBits, type SeatBits } from './seatBits';

export interface Filters {
  /** Only this series' events; null for only the events that are in no series. */
  seriesId?: string | null;
  /** Only the students with a 1 at their seat, and no guests. It must never change, as counts are kept by it. */
  members?: Uint8Array;
}

const daysOf = memo((gatherings: readonly Gathering[]) => Int32Array.from(gatherings, ({ day }) => day));

function named({ id, firstName, lastName, preferredName }: SeatedStudent): NamedStudent {
  return { id, firstName, lastName, preferredName };
}

/** The events and students that a figure counts. Every figure and every list of names reads through one. */
export class Scope {
  /** 1 for each seat that counts. Adding it up, in place of testing it, keeps the loops free of branches. */
  readonly counts: Uint8Array;
  private readonly bits: SeatBits;
  private readonly scratch: SeatBits;
  private readonly membersAt = new Map<Gathering, number>();

  constructor(
    readonly snapshot: Snapshot,
    readonly today: Day,
    readonly filters: Filters = {},
  ) {
    const { seatCount } = snapshot;
    this.counts = filters.members ?? new Uint8Array(seatCount).fill(1);
    this.bits = filters.members
      ? bitsOf(
          this.seatsWhere(() => true),
          seatCount,
        )
      : noSeats(seatCount).fill(-1);
    this.scratch = noSeats(seatCount);
  }

  held(range: DayRange): Gathering[] {
    return this.eventsIn(range).filter((event) => isHeld(event, this.today));
  }

  /** Tonight's event may still get its roll, so only earlier days are flagged. */
  withoutRoll(range: DayRange): Gathering[] {
    return this.eventsIn(range).filter((event) => event.day < this.today && !isHeld(event, this.today));
  }

  guestsAt(event: Gathering): number {
    return this.filters.members ? 0 : event.guests;
  }

  /** The headcount: students marked present, and guests. */
  studentsAt(event: Gathering): number {
    if (!this.filters.members) return event.roll.seats.length + event.guests;
    let members = this.membersAt.get(event);
    if (members === undefined)
      this.membersAt.set(event, (members = countShared(rollBits(event.roll), this.bits)));
    return members;
  }

  visitsAt(events: readonly Gathering[]): number {
    return events.reduce((sum, event) => sum + this.studentsAt(event), 0);
  }

  /** Each student once, however many of the events they came to. Guests have no seat, so they are not among them. */
  differentStudentsAt(events: readonly Gathering[]): number {
    const came = this.scratch.fill(0);
    for (const { roll } of events) addSeats(came, rollBits(roll));
    return countShared(came, this.bits);
  }

  /** All visits over all events, never an average of averages. */
  averageAt(events: readonly Gathering[]): number | null {
    return events.length === 0 ? null : this.visitsAt(events) / events.length;
  }

  /** Pools the events that had staff: one where nobody marked the adults says nothing about the ratio. */
  ratioAt(events: readonly Gathering[]): number | null {
    const staffed = events.filter(({ roll }) => roll.staff > 0);
    const staff = staffed.reduce((sum, { roll }) => sum + roll.staff, 0);
    return studentsPerAdult(this.visitsAt(staffed), staff);
  }

  counted(event: Gathering): CountedEvent {
    return {
      id: event.id,
      name: event.name,
      date: isoDay(event.day),
      note: event.note,
      students: this.studentsAt(event),
      guests: this.guestsAt(event),
      staff: event.roll.staff,
      ratio: this.ratioAt([event]),
    };
  }

  /** The seats that count and pass a test, those of erased students included. */
  seatsWhere(passes: (seat: number) => boolean): number[] {
    const seats = [];
    for (let seat = 0; seat < this.counts.length; seat++)
      if (this.counts[seat] && passes(seat)) seats.push(seat);
    return seats;
  }

  /** Each seat must come once. */
  namesOf(seats: readonly number[]): Names {
    const wanted = new Uint8Array(this.counts.length);
    for (const seat of seats) wanted[seat] = 1;
    const items = this.snapshot.students.filter(({ seat }) => wanted[seat] === 1).map(named);
    return { items, unnamed: seats.length - items.length };
  }

  private eventsIn({ from, to }: DayRange): Gathering[] {
    const { gatherings } = this.snapshot;
    const days = daysOf(gatherings);
    const { seriesId } = this.filters;
    const events = gatherings.slice(lowerBound(days, from), lowerBound(days, to + 1));
    return seriesId === undefined ? events : events.filter((event) => event.seriesId === seriesId);
  }
}
