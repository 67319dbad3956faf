import type { DayRange } from '../attendance/history';
import type { Gathering } from '../attendance/snapshot';
import { type BreakdownLine, type Dimension, GUESTS, type Slice, type SliceChange } from '../contract/trends';
import { memo } from '../memo';
import { comparedRanges, mondaysOf, weekWithin } from './ranges';
import type { Scope } from './scope';
import { countSlices, slicingBy } from './slicings';

interface Part extends Slice {
  visitsAt(event: Gathering): number;
  /** Whether an event belongs in the divisor of this part's row. */
  meets(event: Gathering): boolean;
}

function partsOf(scope: Scope, by: Dimension): Part[] {
  const slicing = slicingBy(by, scope.snapshot);
  const countsAt = memo((event: Gathering) => countSlices(slicing, event, scope.counts));
  return [
    ...slicing.slices.map((slice, index): Part => ({
      ...slice,
      visitsAt: (event) => countsAt(event)[index] as number,
      // Shared out over every event, Wednesdays would seem to halve on the day that Sundays began.
      meets: (event) => by !== 'series' || event.seriesId === slice.key,
    })),
    { key: GUESTS, label: 'Guests', visitsAt: (event) => scope.guestsAt(event), meets: () => true },
  ];
}

function averageOf(part: Part, events: readonly Gathering[]): number | null {
  if (events.length === 0) return null;
  return events.reduce((sum, event) => sum + part.visitsAt(event), 0) / events.length;
}

/** Lines that add up to each week's attendance, and each part's change on the period before. Empty parts are left out. */
export function breakDown(
  scope: Scope,
  range: DayRange,
  by: Dimension,
): { breakdown: BreakdownLine[]; changes: SliceChange[] } {
  const parts = partsOf(scope, by);
  const weeks = mondaysOf(range).map((monday) => scope.held(weekWithin(monday, range)));
  const breakdown = parts
    .map((part) => ({
      key: part.key,
      label: part.label,
      attendance: weeks.map((held) => averageOf(part, held)),
    }))
    .filter(({ attendance }) => attendance.some(Boolean));

  const compared = comparedRanges(range, scope.today);
  const [now, before] = compared ? [scope.held(compared.current), scope.held(compared.previous)] : [[], []];
  const changes = parts
    .map((part): SliceChange => {
      const average = averageOf(part, now.filter(part.meets));
      const previous = averageOf(part, before.filter(part.meets));
      const change = average === null || previous === null ? null : average - previous;
      return { key: part.key, label: part.label, average, previous, change };
    })
    .filter(({ key, previous }) => previous || breakdown.some((line) => line.key === key))
    .sort((a, b) => (a.change ?? Number.MAX_VALUE) - (b.change ?? Number.MAX_VALUE));
  return { breakdown, changes };
}
