import type { DayRange } from '../attendance/history';
import type { Gathering } from '../attendance/snapshot';
import { type BreakdownLine, type Dimension, GUESTS, type SliceChange } from '../contract/trends';
import { comparedRanges, mondaysOf, weekWithin } from './ranges';
import type { Scope } from './scope';
import { countSlices, slicingBy } from './slicings';

const perEvent = (visits: number | undefined, events: number): number | null =>
  events === 0 ? null : (visits as number) / events;

/** Lines that add up to each week's attendance, and each part's change on the period before. Empty parts are left out. */
export function breakDown(
  scope: Scope,
  range: DayRange,
  by: Dimension,
): { breakdown: BreakdownLine[]; changes: SliceChange[] } {
  const slicing = slicingBy(by, scope.snapshot);
  const parts = [...slicing.slices, { key: GUESTS, label: 'Guests' }];

  /** The held events of some days, and each part's visits to them. */
  const totalsIn = (days?: DayRange): { held: Gathering[]; visits: number[] } => {
    const held = days ? scope.held(days) : [];
    const visits = parts.map(() => 0);
    for (const event of held) {
      const counts = countSlices(scope, slicing, event);
      for (let part = 0; part < counts.length; part++) visits[part]! += counts[part] as number;
      visits[counts.length]! += scope.guestsAt(event);
    }
    return { held, visits };
  };

  const weeks = mondaysOf(range).map((monday) => totalsIn(weekWithin(monday, range)));
  const breakdown = parts
    .map((part, index) => ({
      ...part,
      attendance: weeks.map(({ held, visits }) => perEvent(visits[index], held.length)),
    }))
    .filter(({ attendance }) => attendance.some(Boolean));

  const compared = comparedRanges(range, scope.today);
  const periods = [totalsIn(compared?.current), totalsIn(compared?.previous)];
  const changes = parts
    .map((part, index): SliceChange => {
      // Shared out over every event, Wednesdays would seem to halve on the day that Sundays began.
      const ownEvents = by === 'series' && part.key !== GUESTS;
      const [average = null, previous = null] = periods.map(({ held, visits }) =>
        perEvent(
          visits[index],
          (ownEvents ? held.filter(({ seriesId }) => seriesId === part.key) : held).length,
        ),
      );
      return {
        ...part,
        average,
        previous,
        change: average === null || previous === null ? null : average - previous,
      };
    })
    .filter(({ key, previous }) => previous || breakdown.some((line) => line.key === key))
    .sort((a, b) => (a.change ?? Number.MAX_VALUE) - (b.change ?? Number.MAX_VALUE));
  return { breakdown, changes };
}
