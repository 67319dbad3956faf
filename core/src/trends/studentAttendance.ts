import { firstSeenOn, historyOf } from '../attendance/history';
import { isOnRoll } from '../attendance/roll';
import type { SeatedStudent, Snapshot } from '../attendance/snapshot';
import { type Day, isoDay } from '../calendar/days';
import type { StudentAttendance } from '../contract/trends';
import { lastWeeks, mondaysOf, weekWithin } from './ranges';

const RECENT_EVENTS = 20;
const STRIP_WEEKS = 52;

/** Nothing before a student was first seen counts against them. */
export function studentAttendance(snapshot: Snapshot, today: Day, student: SeatedStudent): StudentAttendance {
  const history = historyOf(snapshot, today);
  const { seat } = student;
  const known = { from: firstSeenOn(snapshot, student, today), to: today };
  const recent = history
    .eventsIn(known)
    .slice(-RECENT_EVENTS)
    .reverse()
    .map(({ id, name, day, roll }) => ({
      eventId: id,
      name,
      date: isoDay(day),
      present: isOnRoll(roll, seat),
    }));
  const lastVisit = history.lastVisit(seat);
  return {
    recent,
    rate: recent.length === 0 ? null : (100 * recent.filter(({ present }) => present).length) / recent.length,
    weeks: mondaysOf(lastWeeks(STRIP_WEEKS, today)).map((monday) => {
      const days = weekWithin(monday, known);
      return {
        weekStart: isoDay(monday),
        events: history.eventsIn(days).length,
        visits: history.timesAttended(seat, days),
      };
    }),
    firstSeenOn: isoDay(known.from),
    lastAttendedOn: lastVisit && isoDay(lastVisit.day),
  };
}
