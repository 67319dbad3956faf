import { isHeld } from '../attendance/history';
import { isOnRoll, lowerBound } from '../attendance/roll';
import type { Gathering, Snapshot } from '../attendance/snapshot';
import type { Day } from '../calendar/days';
import type { Dimension, EventStats, Share, Slice } from '../contract/trends';
import { ratioText } from './ratio';
import { Scope } from './scope';
import { countSlices, sliceAt, slicingBy } from './slicings';

const EVENTS_COMPARED = 8;

/** Percentages are of the students marked by name, since nothing is known about a guest. */
function sharesOf(scope: Scope, event: Gathering, by: Dimension): Share[] {
  const slicing = slicingBy(by, scope.snapshot);
  return countSlices(scope, slicing, event)
    .map((count, index) => ({
      ...(slicing.slices[index] as Slice),
      count,
      percent: (100 * count) / event.roll.seats.length,
    }))
    .filter(({ count }) => count > 0);
}

function presentAt(snapshot: Snapshot, event: Gathering): EventStats['present'] {
  const { roll } = event;
  const bySchool = slicingBy('school', snapshot);
  return snapshot.students
    .filter(({ seat }) => isOnRoll(roll, seat))
    .map(({ id, gender, seat }) => {
      const position = lowerBound(roll.seats, seat);
      const school = bySchool.slices[sliceAt(bySchool, event, position)]?.key as string | null;
      return { id, gender, grade: roll.grades[position] || null, school };
    });
}

function previousInSeries(scope: Scope, event: Gathering): EventStats['previous'] {
  if (event.seriesId === null) return null;
  const { gatherings } = scope.snapshot;
  const earlier = gatherings
    .slice(0, gatherings.indexOf(event))
    .filter((other) => other.seriesId === event.seriesId && isHeld(other, scope.today))
    .slice(-EVENTS_COMPARED);
  const average = scope.averageAt(earlier);
  return average === null ? null : { events: earlier.map((other) => scope.counted(other)), average };
}

export function eventStats(snapshot: Snapshot, today: Day, event: Gathering): EventStats {
  const scope = new Scope(snapshot, today);
  const { students, guests, staff } = scope.counted(event);
  const noSchoolLast = (a: Share, b: Share): number => Number(a.key === null) - Number(b.key === null);
  return {
    students,
    guests,
    staff,
    ratio: ratioText(students, staff),
    gender: sharesOf(scope, event, 'gender'),
    grade: sharesOf(scope, event, 'grade'),
    school: sharesOf(scope, event, 'school').sort((a, b) => noSchoolLast(a, b) || b.count - a.count),
    present: presentAt(snapshot, event),
    previous: previousInSeries(scope, event),
  };
}
